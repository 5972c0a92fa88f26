import { parseMoment } from '@core/ports/values/dates';
import { scaleOf } from '@core/ports/values/typeSizes';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { DATE } from './date';
import { writeNullable } from './lengths/byteLength';
import { time, timeSize, writeTimeOfDay } from './time';

// [MS-TDS] 2.2.5.5.1.8: a time, then a date.

const sizeAt = (scale: number) => timeSize(scale) + DATE.size;

export function dateTime2(scale: number): Scalar {
  const timeOfDay = time(scale);
  return {
    type: { name: 'datetime2', scale },
    size: sizeAt(scale),
    text: (view, at) => `${DATE.text(view, at + timeOfDay.size)} ${timeOfDay.text(view, at)}`,
  };
}

export const writeDateTime2: ValueWriter = (out, type, value) => {
  const scale = scaleOf(type);
  out.uint8(DataType.DATETIME2N).uint8(scale);
  writeNullable(out, value, sizeAt(scale), (text) => {
    const moment = parseMoment(type, text);
    writeTimeOfDay(out, moment, scale).integer(moment.days, DATE.size);
  });
};
