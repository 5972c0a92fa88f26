import { familyOf, type SqlTypeName } from '@core/ports/sqlType';
import { quoteName } from '@core/tsql/quoteName';
import type { TableColumn } from '../../catalog/tableDescription';

/** A large value of more bytes than this is cut. Its prefix has this many characters or bytes. */
export const PREFIX_LENGTH = 512;

const SERIALIZED_AS: Partial<Record<SqlTypeName, string>> = {
  xml: 'nvarchar(max)',
  geometry: 'varbinary(max)',
  geography: 'varbinary(max)',
  udt: 'varbinary(max)',
};

const COMPARED_AS: Partial<Record<SqlTypeName, string>> = {
  ...SERIALIZED_AS,
  text: 'varchar(max)',
  ntext: 'nvarchar(max)',
  image: 'varbinary(max)',
};

/** These count as nvarchar(max), but the server neither cuts nor compares them without a cast. */
const SENT_AS_TEXT = ['json', 'vector'];

/** The CONVERT styles that write a type as the grid shows it, where the default one does not. */
const TEXT_STYLES: Partial<Record<SqlTypeName, number>> = {
  money: 2,
  smallmoney: 2,
  smalldatetime: 120,
  datetime: 121,
  sql_variant: 121,
};

export function isLarge({ type }: TableColumn): boolean {
  return type.length === 'max' || type.name in COMPARED_AS;
}

/** The column in a type that can be compared and sorted. */
export function comparable(column: TableColumn): string {
  return castBy(COMPARED_AS, column);
}

export function prefixOf(column: TableColumn): string {
  return `SUBSTRING(${castBy(SERIALIZED_AS, column)}, 1, ${PREFIX_LENGTH})`;
}

export function sizeOf(column: TableColumn): string {
  return `DATALENGTH(${castBy(SERIALIZED_AS, column)})`;
}

export function textOf(column: TableColumn): string {
  if (['text', 'xml'].includes(familyOf(column.type))) return comparable(column);
  const style = TEXT_STYLES[column.type.name];
  const name = quoteName(column.name);
  return style ? `CONVERT(nvarchar(4000), ${name}, ${style})` : `CAST(${name} AS nvarchar(4000))`;
}

export function whereAll(conditions: string[]): string {
  return conditions.length === 0 ? '' : `WHERE ${conditions.join(' AND ')}`;
}

function castBy(types: Partial<Record<SqlTypeName, string>>, { name, type, declaredType }: TableColumn): string {
  const target = type.name === 'nvarchar' && SENT_AS_TEXT.includes(declaredType) ? 'nvarchar(max)' : types[type.name];
  return target ? `CAST(${quoteName(name)} AS ${target})` : quoteName(name);
}
