import type { SqlColumn, SqlRow, SqlValue } from '@core/ports/sqlClient';
import { familyOf } from '@core/ports/sqlType';
import type { ColumnChoice } from './design';

const KEY_WORDS = ['id', 'key', 'code', 'no'];
const YEAR_WORDS = ['year', 'yr', 'fy'];
const PERIOD_WORDS = [...YEAR_WORDS, 'quarter', 'month', 'week', 'day', 'date', 'hour', 'period'];
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const CALENDAR_NAMES = [...MONTHS, ...WEEKDAYS].flatMap((name) => [name, name.slice(0, 3)]);

/** As queries often write months, weeks and quarters: `2026-02`, `2026/02/01`, `2026-W05`, `2026 Q1`. */
const YEAR_FIRST = /^(19|20)\d\d([-/ ][QW]?|[QW])\d\d?(\b|T)/;
/** `202602` or `20260201`. */
const DATE_KEY = /^(19|20)\d\d(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])?$/;
const YEAR = /^(19|20)\d\d$/;
/** `01/02/2026`, `1 Feb 2026`, `Feb 26`, `Q1 2026` or `Monday`. */
const WRITTEN_DATE = new RegExp(
  `^(\\d\\d?[-/.]\\d\\d?[-/.]\\d\\d|Q[1-4][-/ ]\\d\\d|(\\d\\d?[- ])?(${CALENDAR_NAMES.join('|')}))[-\\d ,:]*$`,
  'i',
);

/** Such as `OrderId`. */
export function isKeyNumber(column: SqlColumn): boolean {
  return familyOf(column.type) === 'integer' && isNamed(column, KEY_WORDS);
}

/** Such as `OrderYear`. */
export function isPeriodNumber(column: SqlColumn): boolean {
  return familyOf(column.type) === 'integer' && isNamed(column, PERIOD_WORDS);
}

/** Periods that start with their year, so that sorting puts them in time order. */
export function holdsPeriods(rows: SqlRow[], column: ColumnChoice): boolean {
  if (isNamed(column, YEAR_WORDS) && allMatch(rows, column, YEAR)) return true;
  return allMatch(rows, column, YEAR_FIRST) || holdsDateKeys(rows, column);
}

/** As numbers, these would leap from 202512 to 202601. */
export function holdsDateKeys(rows: SqlRow[], column: ColumnChoice): boolean {
  return allMatch(rows, column, DATE_KEY);
}

/** Dates whose order only the query knows: 01/02 may be in either month, and a year may start in April. */
export function holdsWrittenDates(rows: SqlRow[], column: ColumnChoice): boolean {
  return allMatch(rows, column, WRITTEN_DATE);
}

/** Rises through the English names of months, and of weekdays. It is -1 for any other value. */
export function calendarPlace(cell: SqlValue): number {
  return CALENDAR_NAMES.indexOf(String(cell).trimEnd().toLowerCase());
}

function allMatch(rows: SqlRow[], { index }: ColumnChoice, pattern: RegExp): boolean {
  const isNull = (row: SqlRow) => row[index] === null;
  return !rows.every(isNull) && rows.every((row) => isNull(row) || pattern.test(String(row[index])));
}

function isNamed({ name }: SqlColumn, lastWords: string[]): boolean {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[ _]/);
  return lastWords.includes(words[words.length - 1].toLowerCase());
}
