import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { unsupported } from '../../errors';
import type { Cursor } from '../../tsql/cursor';
import {
  addTicks,
  formatMoment,
  fromDate,
  type Moment,
  parseMoment,
  TICKS_PER_DAY,
  TICKS_PER_MILLISECOND,
  TICKS_PER_MINUTE,
  TICKS_PER_SECOND,
  toDate,
  toUtc,
} from '../../values/moment';
import { DATE, DATETIME, DATETIME2, DATETIMEOFFSET, INT, isMoment, SYSNAME } from '../../values/types';
import { computed, constant, converted, type Typed } from '../typed';
import type { ScalarFunction } from './scalars';

dayjs.extend(utc);

interface DatePart {
  read(date: Dayjs): number;
  /** How DATENAME writes it, where that is not a number. */
  nameFormat?: string;
  add(moment: Moment, count: number): Moment;
  /** How many of its boundaries lie before the moment. */
  count(moment: Moment): number;
}

const calendar = (moment: Moment) => dayjs.utc(toDate(moment));
export const calendarOf = (text: string) => calendar(parseMoment(text));

function inMonths(months: number, read: DatePart['read']): DatePart {
  return {
    read,
    add(moment, count) {
      const later = calendar(moment).add(count * months, 'month');
      return { ...moment, days: fromDate(later.toDate()).days };
    },
    count: (moment) => Math.floor((calendar(moment).year() * 12 + calendar(moment).month()) / months),
  };
}

function inDays(days: number, read: DatePart['read']): DatePart {
  return {
    read,
    add: (moment, count) => ({ ...moment, days: moment.days + count * days }),
    // Day 0 is a Monday, and weeks start on Sunday.
    count: (moment) => Math.floor((moment.days + 1) / days),
  };
}

function inTicks(ticks: number, read: DatePart['read']): DatePart {
  const perDay = TICKS_PER_DAY / ticks;
  return {
    read,
    add: (moment, count) =>
      addTicks({ ...moment, days: moment.days + Math.trunc(count / perDay) }, (count % perDay) * ticks),
    count: (moment) => moment.days * perDay + Math.floor(moment.ticks / ticks),
  };
}

const dayOfYear = (date: Dayjs) => date.diff(date.startOf('year'), 'day') + 1;
const YEAR = inMonths(12, (date) => date.year());
const MONTH = { ...inMonths(1, (date) => date.month() + 1), nameFormat: 'MMMM' };
const DAY = inDays(1, (date) => date.date());

const DATE_PARTS: [names: string, DatePart][] = [
  ['YEAR YY YYYY', YEAR],
  ['QUARTER QQ Q', inMonths(3, (date) => Math.floor(date.month() / 3) + 1)],
  ['MONTH MM M', MONTH],
  ['WEEK WK WW', inDays(7, (date) => Math.ceil((dayOfYear(date) + date.startOf('year').day()) / 7))],
  ['DAY DD D', DAY],
  ['DAYOFYEAR DY Y', inDays(1, dayOfYear)],
  ['WEEKDAY DW', { ...inDays(1, (date) => date.day() + 1), nameFormat: 'dddd' }],
  ['HOUR HH', inTicks(60 * TICKS_PER_MINUTE, (date) => date.hour())],
  ['MINUTE MI N', inTicks(TICKS_PER_MINUTE, (date) => date.minute())],
  ['SECOND SS S', inTicks(TICKS_PER_SECOND, (date) => date.second())],
  ['MILLISECOND MS', inTicks(TICKS_PER_MILLISECOND, (date) => date.millisecond())],
];

export function readDatePart(cursor: Cursor): DatePart {
  const name = cursor.name();
  const found = DATE_PARTS.find(([names]) => names.split(' ').includes(name.toUpperCase()));
  if (!found) throw unsupported(`the date part ${name}`);
  return found[1];
}

/** Text and numbers stand for datetime values. */
const asMoment = (value: Typed) => (isMoment(value.type) ? value : converted(value, DATETIME));

function datePart(part: DatePart): ScalarFunction {
  return (date) => computed(INT, [asMoment(date)], (text) => part.read(calendarOf(text)));
}

/** The functions whose first argument names a part of a date. */
export const DATE_PART_FUNCTIONS: Record<string, (part: DatePart) => ScalarFunction> = {
  DATEPART: datePart,
  DATENAME: (part) => (date) =>
    computed(SYSNAME, [asMoment(date)], (text) =>
      part.nameFormat ? calendarOf(text).format(part.nameFormat) : part.read(calendarOf(text)),
    ),
  DATEADD: (part) => (number, date) => {
    const start = asMoment(date);
    return computed(start.type, [converted(number, INT), start], (count, text) =>
      formatMoment(part.add(parseMoment(text), Number(count)), start.type),
    );
  },
  DATEDIFF: (part) => (start, end) => {
    const count = (text: string) => part.count(toUtc(parseMoment(text)));
    return computed(INT, [asMoment(start), asMoment(end)], (from, to) => count(to) - count(from));
  },
};

export const DATE_FUNCTIONS: Record<string, ScalarFunction> = {
  GETDATE: () => constant(new Date(), DATETIME),
  GETUTCDATE: () => constant(new Date(), DATETIME),
  SYSDATETIME: () => constant(new Date(), DATETIME2),
  SYSUTCDATETIME: () => constant(new Date(), DATETIME2),
  SYSDATETIMEOFFSET: () => constant(new Date(), DATETIMEOFFSET),
  YEAR: datePart(YEAR),
  MONTH: datePart(MONTH),
  DAY: datePart(DAY),
  DATEFROMPARTS: (year, month, day) =>
    computed(DATE, [year, month, day], (first, ...rest) => [first.padStart(4, '0'), ...rest].join('-')),
  EOMONTH: (date, ...added) =>
    computed(DATE, [asMoment(date), ...added], (text, months = '0') =>
      calendarOf(text).add(Number(months), 'month').endOf('month').toDate(),
    ),
};
