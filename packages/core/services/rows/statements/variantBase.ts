import type { SqlRow } from '@core/ports/sqlClient';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { isUnicode, MAX_SIZED_BYTES } from '@core/ports/values/typeSizes';
import { quoteName } from '@core/tsql/quoteName';
import type { VariantBase } from '../row';
import { LONGEST_NVARCHAR } from './Parameters';

/** What to select beside a sql_variant column, for `readVariantBase`. */
export function variantProperties(column: string): string[] {
  const property = (name: string) => `SQL_VARIANT_PROPERTY(${quoteName(column)}, '${name}')`;
  return [
    ...['BaseType', 'Precision', 'Scale', 'MaxLength', 'Collation'].map(property),
    `COLLATIONPROPERTY(CAST(${property('Collation')} AS nvarchar(128)), 'CodePage')`,
  ];
}

/** Nothing for NULL. A varying type gets its greatest length, since a cell's own is only that of the last value put in. */
export function readVariantBase(name: string, properties: SqlRow): VariantBase | undefined {
  const [base = '', precision, scale, bytes, collation, codePage] = properties.map((value) => value?.toString());
  const digits = `${precision},${scale}`;
  const sizes: Record<string, string | number | undefined> = {
    char: bytes,
    binary: bytes,
    nchar: Number(bytes) / 2,
    varchar: MAX_SIZED_BYTES,
    varbinary: MAX_SIZED_BYTES,
    nvarchar: LONGEST_NVARCHAR,
    decimal: digits,
    numeric: digits,
    time: scale,
    datetime2: scale,
    datetimeoffset: scale,
  };
  const type = parseSqlType(base in sizes ? `${base}(${sizes[base]})` : base);
  return type && { name, type, collation, codePage: codePage && !isUnicode(type) ? Number(codePage) : undefined };
}
