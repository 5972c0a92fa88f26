import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import { familyOf } from '@core/ports/sqlType';

const KEY_WORDS = ['id', 'key', 'code', 'no'];
const PERIOD_WORDS = ['year', 'quarter', 'month', 'week', 'day', 'date', 'hour'];
/** As queries often write months, weeks and quarters: `2026-02`, `2026/02/01`, `2026-W05`, `2026 Q1`. */
const PERIOD = /^(19|20)\d\d([-/ ][QW]?|[QW])\d\d?\b/;

/** Such as `OrderId`. */
export function isKeyNumber(column: SqlColumn): boolean {
  return isIntegerNamed(column, KEY_WORDS);
}

/** Such as `OrderYear`. */
export function isPeriodNumber(column: SqlColumn): boolean {
  return isIntegerNamed(column, PERIOD_WORDS);
}

export function holdsPeriods(rows: SqlRow[], index: number): boolean {
  const isNull = (row: SqlRow) => row[index] === null;
  return !rows.every(isNull) && rows.every((row) => isNull(row) || PERIOD.test(String(row[index])));
}

function isIntegerNamed({ name, type }: SqlColumn, lastWords: string[]): boolean {
  const words = name.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[ _]/);
  return familyOf(type) === 'integer' && lastWords.includes(words[words.length - 1].toLowerCase());
}
