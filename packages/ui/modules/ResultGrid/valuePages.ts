import type { SqlValue } from '@core/ports/sqlClient';
import { valueText } from '@core/values/valueText';

/** A phone takes seconds to lay out a very long text, so a large value is shown a page at a time. */
const PAGE_LENGTH = 8000;

export function countPages(value: NonNullable<SqlValue>): number {
  return Math.max(1, Math.ceil(value.length / PAGE_LENGTH));
}

/** The pages, in order, make up the value's whole text. */
export function pageText(value: NonNullable<SqlValue>, page: number): string {
  const start = page * PAGE_LENGTH;
  const end = start + PAGE_LENGTH;
  if (typeof value === 'string') return value.slice(startOfCharacter(value, start), startOfCharacter(value, end));
  return valueText(value.subarray(start, end)).slice(page === 0 ? 0 : '0x'.length);
}

function startOfCharacter(text: string, at: number): number {
  return at > 0 && /[\uDC00-\uDFFF]/.test(text.charAt(at)) ? at - 1 : at;
}
