import type { SqlType } from '@core/ports/sqlType';
import { SqlError } from '../errors';

export const TICKS_PER_MILLISECOND = 10_000;
export const TICKS_PER_SECOND = 1000 * TICKS_PER_MILLISECOND;
export const TICKS_PER_MINUTE = 60 * TICKS_PER_SECOND;
export const TICKS_PER_DAY = 1440 * TICKS_PER_MINUTE;
export const TICKS_PER_DATETIME_STEP = TICKS_PER_SECOND / 300;
const MILLISECONDS_PER_DAY = 86_400_000;

export const DAY_1900 = 693_595;
const DAY_1753 = 639_905;
const DAY_1970 = 719_162;
const LAST_DAY = 3_652_058;
const DAY_RANGES: Record<string, number[]> = {
  datetime: [DAY_1753, LAST_DAY],
  smalldatetime: [DAY_1900, DAY_1900 + 0xffff],
};

const DATE = /(?:(\d{4})[-/]?(\d\d?)[-/]?(\d\d?))?/;
const TIME = /(?:(\d\d?):([0-5]\d)(?::([0-5]\d)(?:\.(\d+))?)?)?/;
const OFFSET = /(?:Z|([+-])(\d\d):(\d\d))?/;
const MOMENT = new RegExp(`^${DATE.source}[ T]?${TIME.source} ?${OFFSET.source}$`);

/** A wall-clock reading: days since 0001-01-01, 100 ns ticks since midnight, and minutes ahead of UTC. */
export interface Moment {
  days: number;
  ticks: number;
  offset: number;
}

export function addTicks(moment: Moment, added: number): Moment {
  const ticks = moment.ticks + added;
  const carried = Math.floor(ticks / TICKS_PER_DAY);
  return { days: moment.days + carried, ticks: ticks - carried * TICKS_PER_DAY, offset: moment.offset };
}

export function toUtc(moment: Moment): Moment {
  return addTicks({ ...moment, offset: 0 }, -moment.offset * TICKS_PER_MINUTE);
}

export function fromDate(date: Date): Moment {
  const days = Math.floor(date.getTime() / MILLISECONDS_PER_DAY);
  const milliseconds = date.getTime() - days * MILLISECONDS_PER_DAY;
  return { days: DAY_1970 + days, ticks: milliseconds * TICKS_PER_MILLISECOND, offset: 0 };
}

/** The same reading on a UTC clock, cut to milliseconds. */
export function toDate({ days, ticks }: Moment): Date {
  return new Date((days - DAY_1970) * MILLISECONDS_PER_DAY + Math.floor(ticks / TICKS_PER_MILLISECOND));
}

export function parseMoment(text: string): Moment {
  const match = MOMENT.exec(text.trim());
  const [year = 1900, month = 1, day = 1] = match?.slice(1, 4) ?? [];
  const [hours = 0, minutes = 0, seconds = 0, fraction = 0] = match?.slice(4, 8) ?? [];
  const [sign, offsetHours = 0, offsetMinutes = 0] = match?.slice(8) ?? [];
  const date = new Date(0);
  date.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  if (!match || date.getUTCMonth() !== Number(month) - 1 || Number(hours) > 23) {
    throw new SqlError(241, 'Conversion failed when converting date and/or time from character string.');
  }
  const wholeSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return {
    days: fromDate(date).days,
    ticks: wholeSeconds * TICKS_PER_SECOND + Math.round(Number(`0.${fraction}`) * TICKS_PER_SECOND),
    offset: (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === '-' ? -1 : 1),
  };
}

/** The smallest step of time that a type can hold. */
export function ticksPerStep({ name, scale = 7 }: SqlType): number {
  if (name === 'smalldatetime') return TICKS_PER_MINUTE;
  return name === 'datetime' ? TICKS_PER_DATETIME_STEP : 10 ** (7 - scale);
}

/** The type's text form, rounded to what the type can hold. */
export function formatMoment(exact: Moment, type: SqlType): string {
  const digits = type.name === 'datetime' ? 3 : (type.scale ?? 0);
  const roundTo = (step: number, ticks: number) => Math.round(ticks / step) * step;
  const ticks = type.name === 'date' ? 0 : roundTo(10 ** (7 - digits), roundTo(ticksPerStep(type), exact.ticks));
  const moment = addTicks({ ...exact, ticks: 0 }, ticks);
  const [first, last] = DAY_RANGES[type.name] ?? [0, LAST_DAY];
  if (!(moment.days >= first && moment.days <= last)) {
    throw new SqlError(242, `The conversion to a ${type.name} data type resulted in an out-of-range value.`);
  }

  const [date, clock] = toDate(moment).toISOString().split(/[T.]/);
  const fraction = `${moment.ticks % TICKS_PER_SECOND}`.padStart(7, '0').slice(0, digits);
  const time = fraction ? `${clock}.${fraction}` : clock;
  if (type.name === 'date') return date;
  if (type.name === 'time') return time;
  return type.name === 'datetimeoffset' ? `${date} ${time} ${formatOffset(moment.offset)}` : `${date} ${time}`;
}

function formatOffset(offset: number): string {
  const twoDigits = (value: number) => `${Math.trunc(Math.abs(value))}`.padStart(2, '0');
  return `${offset < 0 ? '-' : '+'}${twoDigits(offset / 60)}:${twoDigits(offset % 60)}`;
}
