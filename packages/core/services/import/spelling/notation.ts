import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { DATE_ORDERS, type DateOrder, respellDate, respellTime } from './dates';
import { DECIMAL_MARKS, type DecimalMark, respellNumber } from './numbers';

/** How a CSV writes its numbers and dates. A database's values are exact, and have none. */
export interface Notation {
  decimalMark: DecimalMark;
  dateOrder: DateOrder;
}

/** East Asian keyboards type these in place of ASCII's digits and signs, which lie this far below them. */
const FULL_WIDTH = /[\uff08-\uff1a]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

const narrow = (character: string) => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);

/** The value without what makes no difference to a number or a date. */
export function asFigure(value: string): string {
  return value.trim().replace(FULL_WIDTH, narrow);
}

/** The value as a column of the type takes it. Undefined if the notation has no such number, date or time. */
export function respell(type: SqlType, value: SqlValue, notation: Notation | undefined): SqlValue | undefined {
  const family = familyOf(type);
  if (typeof value !== 'string' || !notation || family === 'text' || family === 'xml' || family === 'variant') {
    return value;
  }
  const text = asFigure(value);
  // Management Studio saves NULL as the word, and a program that quotes every field saves it as empty text.
  if (text === '' || text === 'NULL') return null;
  switch (family) {
    case 'integer':
    case 'decimal':
    case 'float':
      return respellNumber(text, notation.decimalMark);
    case 'date':
      return respellDate(text, notation.dateOrder);
    case 'time':
      return respellTime(text);
    default:
      return text;
  }
}

/** Whether the text is a number or a date in any notation. */
export function isFigure(value: string): boolean {
  const text = asFigure(value);
  return (
    DECIMAL_MARKS.some((mark) => respellNumber(text, mark)) || DATE_ORDERS.some((order) => respellDate(text, order))
  );
}
