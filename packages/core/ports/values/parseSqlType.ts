import { isSqlTypeName, type SqlType, type SqlTypeName } from '../sqlType';
import { isUnicode, MAX_PRECISION, MAX_SIZED_BYTES, MAX_TIME_SCALE, precisionOf } from './typeSizes';

const DECLARATION = /^(\w+)\s*(?:\(\s*(max|\d+)\s*(?:,\s*(\d+)\s*)?\))?$/;
const MANTISSA_BITS = { real: 24, float: 53 };

const SYNONYMS = new Map([
  ['integer', 'int'],
  ['rowversion', 'binary(8)'],
  ['timestamp', 'binary(8)'],
  ['sysname', 'nvarchar(128)'],
]);

const isBetween = (size: number, min: number, max: number) => size >= min && size <= max;

function withLength(name: SqlTypeName, size?: string): SqlType | undefined {
  if (size === undefined) return { name };
  if (size === 'max') return name.includes('var') ? { name, length: 'max' } : undefined;
  const longest = isUnicode({ name }) ? MAX_SIZED_BYTES / 2 : MAX_SIZED_BYTES;
  return isBetween(Number(size), 1, longest) ? { name, length: Number(size) } : undefined;
}

function withPrecision(name: SqlTypeName, precision: number, scale: number): SqlType | undefined {
  return isBetween(precision, 1, MAX_PRECISION) && scale <= precision ? { name, precision, scale } : undefined;
}

function withScale(name: SqlTypeName, scale: number): SqlType | undefined {
  return scale <= MAX_TIME_SCALE ? { name, scale } : undefined;
}

function withMantissa(bits: number): SqlType | undefined {
  if (!isBetween(bits, 1, MANTISSA_BITS.float)) return undefined;
  return { name: bits <= MANTISSA_BITS.real ? 'real' : 'float' };
}

/** Reads a declaration such as `decimal(19, 4)`. Gives nothing for one that T-SQL would not accept. */
export function parseSqlType(text: string): SqlType | undefined {
  const declaration = text.trim().toLowerCase();
  const [, name = '', first, second] = DECLARATION.exec(SYNONYMS.get(declaration) ?? declaration) ?? [];
  if (!isSqlTypeName(name)) return undefined;
  if (name === 'decimal' || name === 'numeric') {
    return withPrecision(name, Number(first ?? precisionOf({ name })), Number(second ?? 0));
  }
  if (second !== undefined) return undefined;

  switch (name) {
    case 'char':
    case 'varchar':
    case 'nchar':
    case 'nvarchar':
    case 'binary':
    case 'varbinary':
      return withLength(name, first);
    case 'time':
    case 'datetime2':
    case 'datetimeoffset':
      return withScale(name, Number(first ?? MAX_TIME_SCALE));
    case 'float':
      return withMantissa(Number(first ?? MANTISSA_BITS.float));
    default:
      return first === undefined ? { name } : undefined;
  }
}
