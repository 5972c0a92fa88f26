import { hasCode, messageOf } from '@core/ports/errors';
import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, formatSqlType, type SqlType } from '@core/ports/sqlType';
import { checkValue } from '@core/ports/values/checkValue';
import { codecFor } from '@core/ports/values/codePage';
import { refuse } from '@core/ports/values/refuse';
import { requireLength } from '@core/ports/values/strings';
import { formatSize } from '@core/values/formatSize';
import { hierarchyBytes } from '@core/values/hierarchyId';
import { hexToBytes } from '@noble/hashes/utils.js';
import type { TableColumn } from '../catalog/tableDescription';
import { ColumnError } from './rowErrors';

/** The largest value that is sent or loaded whole. */
export const MAX_VALUE_BYTES = 50 * 1024 * 1024;

const HEX_LITERAL = /^0x[\da-f]*$/i;

type ValueHolder = Pick<TableColumn, 'name' | 'type' | 'codePage'>;

/** The value to send for what was typed. Throws a `ColumnError` if the column would not hold it exactly. */
export function fitToColumn(column: ValueHolder, given: SqlValue): SqlValue {
  try {
    const value = typeof given === 'string' && takesBytes(column.type) ? parseBytes(column.type, given.trim()) : given;
    if (value !== null) requireFit(column, value);
    return value;
  } catch (error) {
    throw hasCode(error, 'invalid') ? new ColumnError(column.name, messageOf(error)) : error;
  }
}

function takesBytes(type: SqlType): boolean {
  return ['binary', 'spatial', 'clr'].includes(familyOf(type));
}

function parseBytes(type: SqlType, text: string): Uint8Array {
  if (HEX_LITERAL.test(text) && text.length % 2 === 0) return hexToBytes(text.slice(2));
  if (type.name === 'hierarchyid') return hierarchyBytes(text) ?? refuse('Enter a path, such as /2/5/.');
  return refuse('Enter 0x and two hex digits for each byte, such as 0x1F2A.');
}

function requireFit({ type, codePage }: ValueHolder, value: string | Uint8Array): void {
  const problem = checkValue(type, value);
  if (problem) refuse(problem);
  if (typeof value !== 'string') requireByteCount(type, value.length);
  else if (codePage) requireLength(type, encode(value, codePage).length);
}

function requireByteCount(type: SqlType, count: number): void {
  if (count > MAX_VALUE_BYTES) refuse(`The value is over the limit of ${formatSize(MAX_VALUE_BYTES)}.`);
  if (type.name === 'binary' && count !== type.length) {
    refuse(`The value would be padded with zeros: ${formatSqlType(type)} takes exactly ${type.length} bytes.`);
  }
}

/** The server would store a question mark or a look-alike for a character that the code page lacks. */
function encode(text: string, codePage: number): Uint8Array {
  try {
    return codecFor(codePage).encode(text);
  } catch {
    return refuse(`The text has characters that this column cannot hold (code page ${codePage}).`);
  }
}
