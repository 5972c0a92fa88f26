import type { SqlType } from '@core/ports/sqlType';
import {
  addTicks,
  DAY_1900,
  formatMoment,
  type Moment,
  parseMoment,
  TICKS_PER_DATETIME_STEP,
  TICKS_PER_MINUTE,
  ticksPerStep,
  toUtc,
} from '../values/moment';
import { integer, join, u16, u32 } from './bytes';

const DATE_SIZE = 3;
const timeSize = ({ scale = 7 }: SqlType) => [3, 3, 3, 4, 4, 5, 5, 5][scale];

/** [MS-TDS] 2.2.5.5.1.8 */
export function encodeMoment(text: string, type: SqlType): Buffer {
  const moment = parseMoment(text);
  const { days, ticks } = toUtc(moment);
  const steps = Math.round(ticks / ticksPerStep(type));
  if (type.name === 'smalldatetime') return join(u16(days - DAY_1900), u16(steps));
  if (type.name === 'datetime') return join(u32(days - DAY_1900), u32(steps));

  const date = integer(days, DATE_SIZE);
  const time = integer(steps, timeSize(type));
  if (type.name === 'date') return date;
  if (type.name === 'time') return time;
  return type.name === 'datetime2' ? join(time, date) : join(time, date, u16(moment.offset));
}

export function decodeMoment(bytes: Buffer, type: SqlType): string {
  return formatMoment(readMoment(bytes, type), type);
}

function readMoment(bytes: Buffer, type: SqlType): Moment {
  if (type.name === 'date') return { days: bytes.readUIntLE(0, DATE_SIZE), ticks: 0, offset: 0 };
  if (type.name === 'smalldatetime') {
    return { days: DAY_1900 + bytes.readUInt16LE(), ticks: bytes.readUInt16LE(2) * TICKS_PER_MINUTE, offset: 0 };
  }
  if (type.name === 'datetime') {
    return { days: DAY_1900 + bytes.readInt32LE(), ticks: bytes.readUInt32LE(4) * TICKS_PER_DATETIME_STEP, offset: 0 };
  }
  const size = timeSize(type);
  const ticks = bytes.readUIntLE(0, size) * ticksPerStep(type);
  const days = type.name === 'time' ? DAY_1900 : bytes.readUIntLE(size, DATE_SIZE);
  const offset = type.name === 'datetimeoffset' ? bytes.readInt16LE(size + DATE_SIZE) : 0;
  return addTicks({ days, ticks, offset }, offset * TICKS_PER_MINUTE);
}
