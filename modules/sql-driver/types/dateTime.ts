import { DAY_1900 } from '@core/ports/values/calendar';
import {
  MILLISECOND_DIGITS,
  parseDateTime,
  parseSmallDateTime,
  TICKS_IN_SECOND,
  tickMilliseconds,
} from '@core/ports/values/dates';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { dateText, timeText } from './dateText';
import { writeNullable } from './lengths/byteLength';

// [MS-TDS] 2.2.5.5.1.8: days since 1900-01-01, then minutes or ticks since midnight.

const FRACTION_OF_TICK = Array.from(
  { length: TICKS_IN_SECOND },
  (_, tick) => `.${String(tickMilliseconds(tick)).padStart(MILLISECOND_DIGITS, '0')}`,
);

export const SMALLDATETIME: Scalar = {
  type: { name: 'smalldatetime' },
  size: 4,
  text(view, at) {
    const date = dateText(DAY_1900 + view.getUint16(at, true));
    return `${date} ${timeText(view.getUint16(at + 2, true) * 60, 0, 0)}`;
  },
};

export const DATETIME: Scalar = {
  type: { name: 'datetime' },
  size: 8,
  text(view, at) {
    const date = dateText(DAY_1900 + view.getInt32(at, true));
    const ticks = view.getUint32(at + 4, true);
    const seconds = (ticks / TICKS_IN_SECOND) | 0;
    return `${date} ${timeText(seconds, 0, 0)}${FRACTION_OF_TICK[ticks % TICKS_IN_SECOND]}`;
  },
};

export const writeSmallDateTime: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.DATETIMN).uint8(SMALLDATETIME.size);
  writeNullable(out, value, SMALLDATETIME.size, (text) => {
    const { daysSince1900, minutes } = parseSmallDateTime(text);
    out.uint16(daysSince1900).uint16(minutes);
  });
};

export const writeDateTime: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.DATETIMN).uint8(DATETIME.size);
  writeNullable(out, value, DATETIME.size, (text) => {
    const { daysSince1900, ticks } = parseDateTime(text);
    out.uint32(daysSince1900).uint32(ticks);
  });
};
