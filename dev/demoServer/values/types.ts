import { familyOf, type SqlType } from '@core/ports/sqlType';

export const BIT: SqlType = { name: 'bit' };
export const INT: SqlType = { name: 'int' };
export const BIGINT: SqlType = { name: 'bigint' };
export const FLOAT: SqlType = { name: 'float' };
export const DATE: SqlType = { name: 'date' };
export const DATETIME: SqlType = { name: 'datetime' };
export const DATETIME2: SqlType = { name: 'datetime2', scale: 7 };
export const DATETIMEOFFSET: SqlType = { name: 'datetimeoffset', scale: 7 };
export const SYSNAME: SqlType = { name: 'nvarchar', length: 128 };
export const NVARCHAR: SqlType = { name: 'nvarchar', length: 4000 };
export const NVARCHAR_MAX: SqlType = { name: 'nvarchar', length: 'max' };

export const MAX_PRECISION = 38;

/** Lowest first, as in "Data type precedence (Transact-SQL)". */
const PRECEDENCE = `binary varbinary char varchar nchar nvarchar uniqueidentifier image text ntext bit tinyint smallint
  int bigint smallmoney money numeric decimal real float time date smalldatetime datetime datetime2 datetimeoffset xml
  sql_variant hierarchyid geometry geography udt`.split(/\s+/);

const PRECISIONS: Record<string, number> = {
  bit: 1,
  tinyint: 3,
  smallint: 5,
  int: 10,
  smallmoney: 10,
  bigint: 19,
  money: 19,
};

export const isUnicode = ({ name }: SqlType) => ['nchar', 'nvarchar', 'ntext', 'xml'].includes(name);
export const isMoney = ({ name }: SqlType) => name.endsWith('money');
export const isText = (type: SqlType) => familyOf(type) === 'text';
export const isMoment = (type: SqlType) => ['date', 'time'].includes(familyOf(type));
export const isWhole = (type: SqlType) => ['bit', 'integer'].includes(familyOf(type));
export const isBytes = (type: SqlType) => ['binary', 'spatial', 'clr'].includes(familyOf(type));
export const lengthOf = ({ length }: SqlType) => (typeof length === 'number' ? length : Number.POSITIVE_INFINITY);

export function digitsOf(type: SqlType): { precision: number; scale: number } {
  return { precision: type.precision ?? PRECISIONS[type.name] ?? 1, scale: isMoney(type) ? 4 : (type.scale ?? 0) };
}

/** Past 38 digits the scale gives way, down to six. See "Precision, scale, and length (Transact-SQL)". */
export function decimalType(precision: number, scale: number): SqlType {
  const excess = Math.max(0, precision - MAX_PRECISION);
  return { name: 'decimal', precision: precision - excess, scale: Math.max(scale - excess, Math.min(scale, 6)) };
}

export function varyingType(name: 'varchar' | 'nvarchar' | 'varbinary', length: number): SqlType {
  return { name, length: length > (name === 'nvarchar' ? 4000 : 8000) ? 'max' : Math.max(1, length) };
}

/** The type that two values take when they meet in a comparison, a CASE or a UNION. */
export function commonType(left: SqlType, right: SqlType): SqlType {
  const higher = PRECEDENCE.indexOf(left.name) >= PRECEDENCE.indexOf(right.name) ? left : right;
  if (higher.length) {
    const length = Math.max(lengthOf(left), lengthOf(right));
    return { name: higher.name, length: length > (isUnicode(higher) ? 4000 : 8000) ? 'max' : length };
  }
  const [a, b] = [digitsOf(left), digitsOf(right)];
  const scale = Math.max(a.scale, b.scale);
  if (higher.precision) return decimalType(Math.max(a.precision - a.scale, b.precision - b.scale) + scale, scale);
  return higher.scale === undefined ? higher : { name: higher.name, scale };
}
