import { SECONDS_IN_DAY } from '@core/ports/values/calendar';
import { parseDateTimeOffset } from '@core/ports/values/dates';
import { scaleOf } from '@core/ports/values/typeSizes';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { DATE, daysAt } from './date';
import { dateText, offsetText, timeText } from './dateText';
import { writeNullable } from './lengths/byteLength';
import { stepsAt, timeSize, writeTimeOfDay } from './time';

// [MS-TDS] 2.2.5.5.1.8: a time and a date in UTC, then the offset in minutes. The text shows the local time.

const OFFSET_SIZE = 2;

const sizeAt = (scale: number) => timeSize(scale) + DATE.size + OFFSET_SIZE;

export function dateTimeOffset(scale: number): Scalar {
  const stepsSize = timeSize(scale);
  const stepsInSecond = 10 ** scale;
  return {
    type: { name: 'datetimeoffset', scale },
    size: sizeAt(scale),
    text(view, at) {
      const steps = stepsAt(view, at, stepsSize);
      const days = daysAt(view, at + stepsSize);
      const offset = view.getInt16(at + stepsSize + DATE.size, true);
      const utc = (steps / stepsInSecond) | 0;
      const local = utc + offset * 60;
      const daysAhead = Math.floor(local / SECONDS_IN_DAY);
      const time = timeText(local - daysAhead * SECONDS_IN_DAY, (steps - utc * stepsInSecond) | 0, scale);
      return `${dateText(days + daysAhead)} ${time} ${offsetText(offset)}`;
    },
  };
}

export const writeDateTimeOffset: ValueWriter = (out, type, value) => {
  const scale = scaleOf(type);
  out.uint8(DataType.DATETIMEOFFSETN).uint8(scale);
  writeNullable(out, value, sizeAt(scale), (text) => {
    const utc = parseDateTimeOffset(type, text);
    writeTimeOfDay(out, utc, scale).integer(utc.days, DATE.size).integer(utc.offset, OFFSET_SIZE);
  });
};
