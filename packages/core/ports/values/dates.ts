import { formatSqlType, type SqlType } from '../sqlType';
import { calendarDate, DAY_1900, dayNumber, FIRST_DATETIME_DAY, LAST_DAY, SECONDS_IN_DAY } from './calendar';
import { refuse } from './refuse';
import { scaleOf } from './typeSizes';

const TIME = /^(\d\d?):(\d\d)(?::(\d\d)(?:\.(\d+))?)?$/;
const DATE_TIME_OFFSET = /^(\d{4})-(\d\d?)-(\d\d?)(?:[T ]([\d:.]+))? ?(Z|[+-]\d\d:\d\d)?$/;
export const MAX_OFFSET_MINUTES = 14 * 60;
export const MILLISECOND_DIGITS = 3;
const LAST_SMALLDATETIME_DAY = DAY_1900 + 0xffff;

export interface TimeOfDay {
  seconds: number;
  /** The digits after the seconds' point, as many as the type's scale. */
  fraction: number;
}

const MIDNIGHT: TimeOfDay = { seconds: 0, fraction: 0 };

export interface Moment extends TimeOfDay {
  /** Since 0001-01-01. */
  days: number;
}

function parseDay(year: number, month: number, day: number): number {
  const days = dayNumber({ year, month, day });
  const actual = calendarDate(days);
  if (year === 0 || actual.month !== month || actual.day !== day) refuse('There is no such date.');
  return days;
}

function parseOffset(text: string): number {
  if (text === 'Z') return 0;
  const [hours, minutes] = text.slice(1).split(':').map(Number);
  const offset = hours * 60 + minutes;
  if (minutes > 59 || offset > MAX_OFFSET_MINUTES) refuse('Enter an offset from -14:00 to +14:00.');
  return text.startsWith('-') ? -offset : offset;
}

export function parseTime(type: SqlType, text: string, scale = scaleOf(type)): TimeOfDay {
  const match = TIME.exec(text.trim()) ?? refuse('Enter the time as hh:mm:ss.');
  const [hours, minutes, seconds] = [match[1], match[2], match[3] ?? '0'].map(Number);
  const digits = match[4] ?? '';
  if (hours > 23 || minutes > 59 || seconds > 59) refuse('There is no such time of day.');
  if (/[1-9]/.test(digits.slice(scale))) {
    refuse(`Too many digits after the seconds: ${formatSqlType(type)} keeps ${scale}.`);
  }
  return {
    seconds: hours * 3600 + minutes * 60 + seconds,
    fraction: Number(digits.slice(0, scale).padEnd(scale, '0')),
  };
}

/** The date and time as written, and the offset in minutes. */
export function parseMoment(type: SqlType, text: string, scale = scaleOf(type)): Moment & { offset: number } {
  const [, year, month, day, time, offset] =
    DATE_TIME_OFFSET.exec(text.trim()) ??
    refuse(type.name === 'date' ? 'Enter the date as YYYY-MM-DD.' : 'Enter the date and time as YYYY-MM-DD hh:mm:ss.');
  if (offset && type.name !== 'datetimeoffset') refuse(`The time zone would be lost: ${type.name} keeps none.`);
  const days = parseDay(Number(year), Number(month), Number(day));
  const { seconds, fraction } = time ? parseTime(type, time, scale) : MIDNIGHT;
  return { days, seconds, fraction, offset: offset ? parseOffset(offset) : 0 };
}

/** Days since 0001-01-01. */
export function parseDate(text: string): number {
  const { days, seconds, fraction } = parseMoment({ name: 'date' }, text);
  if (seconds > 0 || fraction > 0) refuse('The time would be lost: date keeps none.');
  return days;
}

/** The moment in UTC, and the offset in minutes. */
export function parseDateTimeOffset(type: SqlType, text: string): Moment & { offset: number } {
  const local = parseMoment(type, text);
  const utc = local.days * SECONDS_IN_DAY + local.seconds - local.offset * 60;
  const days = Math.floor(utc / SECONDS_IN_DAY);
  if (days < 0 || days > LAST_DAY) refuse('In UTC, this falls outside the years 0001 to 9999.');
  return { ...local, days, seconds: utc % SECONDS_IN_DAY };
}

/** A datetime's clock ticks 300 times a second. */
export const TICKS_IN_SECOND = 300;

export function tickMilliseconds(ticks: number): number {
  return Math.round((ticks * 1000) / TICKS_IN_SECOND);
}

export function parseDateTime(text: string): { daysSince1900: number; ticks: number } {
  const { days, seconds, fraction } = parseMoment({ name: 'datetime' }, text, MILLISECOND_DIGITS);
  if (days < FIRST_DATETIME_DAY) refuse('Enter a date from 1753-01-01 on.');
  const ticks = Math.round((fraction * TICKS_IN_SECOND) / 1000);
  if (tickMilliseconds(ticks) !== fraction) {
    refuse('The time would be rounded: the milliseconds of a datetime end in 0, 3 or 7.');
  }
  return { daysSince1900: days - DAY_1900, ticks: seconds * TICKS_IN_SECOND + ticks };
}

export function parseSmallDateTime(text: string): { daysSince1900: number; minutes: number } {
  const { days, seconds, fraction } = parseMoment({ name: 'smalldatetime' }, text);
  if (days < DAY_1900 || days > LAST_SMALLDATETIME_DAY) refuse('Enter a date from 1900-01-01 to 2079-06-06.');
  if (seconds % 60 > 0 || fraction > 0) refuse('The seconds would be lost: smalldatetime keeps whole minutes.');
  return { daysSince1900: days - DAY_1900, minutes: seconds / 60 };
}
