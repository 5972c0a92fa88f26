import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, isNumeric, type SqlType } from '@core/ports/sqlType';
import iconv from 'iconv-lite';
import { SqlError, unsupported } from '../errors';
import { addTicks, DAY_1900, formatMoment, parseMoment, TICKS_PER_DAY } from './moment';
import { Exact, fitNumber } from './numbers';
import { FLOAT, isBytes, isMoment, isMoney, isText, isUnicode, isWhole, lengthOf, NVARCHAR_MAX } from './types';

export type Present = NonNullable<SqlValue>;

/** A value as it is handy to write in TypeScript. A Date is read in UTC, which is the server's time zone. */
export type Cell = SqlValue | number | boolean | Date | undefined;

const GUID = /^[\dA-F]{8}(-[\dA-F]{4}){3}-[\dA-F]{12}$/i;
const WHOLE_NUMBER = /^[+-]?\d+$/;
const ANY_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,3})?$/i;

const encodingOf = (type: SqlType) => (isUnicode(type) ? 'utf16le' : 'windows1252');
export const bytesOf = (text: string, type: SqlType): Uint8Array => iconv.encode(text, encodingOf(type));

export function textOf(bytes: Uint8Array, type: SqlType): string {
  return iconv.decode(Buffer.from(bytes), encodingOf(type), { stripBOM: type.name === 'xml' });
}

/** A sql_variant is kept as text that also holds its base type. */
export function wrapVariant(value: Present, type: SqlType): string {
  const base = type.length === 'max' ? { ...type, length: 4000 } : type;
  return JSON.stringify([base, typeof value === 'string' ? value : [...value]]);
}

export function unwrapVariant(variant: string): { type: SqlType; value: Present } {
  const [type, value] = JSON.parse(variant);
  return { type, value: typeof value === 'string' ? value : Uint8Array.from(value) };
}

export function fromCell(cell: Cell, type: SqlType): SqlValue {
  // The catalog views hold thousands of ids and flags, which need no decimal arithmetic.
  if (isWhole(type) && (Number.isInteger(cell) || typeof cell === 'boolean')) return `${Number(cell)}`;
  if (typeof cell === 'number' || typeof cell === 'boolean') return convertValue(`${Number(cell)}`, FLOAT, type);
  return convertValue(cell instanceof Date ? cell.toISOString() : (cell ?? null), NVARCHAR_MAX, type);
}

/** What CAST does. The result is in the exact text form of its type. */
export function convertValue(value: SqlValue, from: SqlType, to: SqlType): SqlValue {
  if (value === null) return null;
  if (from.name === 'sql_variant') {
    const base = unwrapVariant(String(value));
    return convertValue(base.value, base.type, to);
  }
  if (to.name === 'sql_variant') return wrapVariant(value, from);
  if (isText(to) || to.name === 'xml') return toText(value, from, to);
  if (isBytes(to) && (isBytes(from) || isText(from))) return toBytes(value, from, to);
  if (typeof value !== 'string' || isBytes(to)) throw unsupported(`converting ${from.name} to ${to.name}`);
  if (isMoment(to)) return toMoment(value, from, to);
  return familyOf(to) === 'guid' ? toGuid(value) : toNumber(value, from, to);
}

function toText(value: Present, from: SqlType, to: SqlType): string {
  let text = typeof value === 'string' ? value : textOf(value, to);
  if (isMoney(from)) text = new Exact(text).toFixed(2);
  if (from.name === 'real') text = new Exact(text).toSignificantDigits(6).toString();
  if (!isUnicode(to)) text = textOf(bytesOf(text, to), to);
  text = text.slice(0, lengthOf(to));
  return to.name === 'char' || to.name === 'nchar' ? text.padEnd(lengthOf(to)) : text;
}

function toBytes(value: Present, from: SqlType, to: SqlType): Uint8Array {
  const bytes = typeof value === 'string' ? bytesOf(value, from) : value;
  return to.name === 'binary' ? Buffer.concat([bytes], lengthOf(to)) : bytes.subarray(0, lengthOf(to));
}

function toMoment(text: string, from: SqlType, to: SqlType): string {
  if (!isNumeric(from)) return formatMoment(parseMoment(text), to);
  if (!to.name.endsWith('datetime')) throw typeClash(from, to);
  return formatMoment(addTicks({ days: DAY_1900, ticks: 0, offset: 0 }, Number(text) * TICKS_PER_DAY), to);
}

function toGuid(text: string): string {
  if (GUID.test(text)) return text.toUpperCase();
  throw new SqlError(8169, 'Conversion failed when converting from a character string to uniqueidentifier.');
}

function toNumber(value: string, from: SqlType, to: SqlType): string {
  if (isNumeric(from) || isWhole(from)) {
    return fitNumber(isMoney(from) && familyOf(to) === 'integer' ? Exact.round(value) : new Exact(value), to);
  }
  if (!isText(from)) throw typeClash(from, to);
  const text = value.trim() || '0';
  if (to.name === 'bit' && /^(true|false)$/i.test(text)) return /true/i.test(text) ? '1' : '0';
  if ((isWhole(to) ? WHOLE_NUMBER : ANY_NUMBER).test(text)) return fitNumber(new Exact(text), to);
  throw isWhole(to)
    ? new SqlError(245, `Conversion failed when converting the ${from.name} value '${value}' to data type ${to.name}.`)
    : new SqlError(8114, `Error converting data type ${from.name} to ${to.precision ? 'numeric' : to.name}.`);
}

export function typeClash(from: SqlType, to: SqlType): SqlError {
  return new SqlError(206, `Operand type clash: ${from.name} is incompatible with ${to.name}`);
}
