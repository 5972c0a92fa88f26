import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, isNumeric, type SqlType } from '@core/ports/sqlType';
import { compareNames } from '@core/values/compareNames';
import { formatCount } from '@core/values/formatCount';
import { valueText } from '@core/values/valueText';
import { Exact } from '../exact';
import { tidyLabel } from '../text';
import { dateLabel, momentOf } from './timeAxis';

/** Text that reads like one of our own labels goes in quotes. */
const OUR_LABELS = /^(NULL|\(blank\)|Other \([\d,]+\))$/;

export function otherLabel(count: number): string {
  return `Other (${formatCount(count)})`;
}

export function categoryLabel(cell: SqlValue, type: SqlType): string {
  if (cell === null) return 'NULL';
  if (familyOf(type) === 'date') return dateLabel(String(cell));
  const label = tidyLabel(valueText(cell));
  if (label === '') return '(blank)';
  return OUR_LABELS.test(label) ? `“${label}”` : label;
}

/** Numbers each distinct value from 0, in the order of first sight. As in T-SQL, offsets and end spaces do not count. */
export function numbering(type: SqlType): (cell: SqlValue) => number {
  const keyOf = (text: string) => (type.name === 'datetimeoffset' ? momentOf(text).join() : text.trimEnd());
  const numbers = new Map<string | null, number>();
  return (cell) => {
    const key = cell === null ? null : keyOf(valueText(cell));
    const known = numbers.get(key);
    if (known !== undefined) return known;
    numbers.set(key, numbers.size);
    return numbers.size - 1;
  };
}

/** Numbers by size, other values as people sort them, and NULL last. */
export function compareCategories(first: SqlValue, second: SqlValue, type: SqlType): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  const [a, b] = [valueText(first), valueText(second)];
  if (type.name === 'datetimeoffset') return momentOf(a)[0] - momentOf(b)[0];
  return isNumeric(type) ? Number(a) - Number(b) || new Exact(a).comparedTo(b) : compareNames(a, b);
}

/** The indexes that keep a place of their own, in order: all if they fit, or else the largest, with room for Other. */
export function unfolded(sizes: number[], places: number): number[] {
  const indexes = sizes.map((_, index) => index);
  if (sizes.length <= places) return indexes;
  const largest = indexes.sort((a, b) => sizes[b] - sizes[a]).slice(0, places - 1);
  return largest.sort((a, b) => a - b);
}
