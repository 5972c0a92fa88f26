const FAMILIES = {
  bit: 'bit',
  tinyint: 'integer',
  smallint: 'integer',
  int: 'integer',
  bigint: 'integer',
  decimal: 'decimal',
  numeric: 'decimal',
  smallmoney: 'decimal',
  money: 'decimal',
  real: 'float',
  float: 'float',
  date: 'date',
  smalldatetime: 'date',
  datetime: 'date',
  datetime2: 'date',
  datetimeoffset: 'date',
  time: 'time',
  char: 'text',
  varchar: 'text',
  text: 'text',
  nchar: 'text',
  nvarchar: 'text',
  ntext: 'text',
  xml: 'xml',
  binary: 'binary',
  varbinary: 'binary',
  image: 'binary',
  uniqueidentifier: 'guid',
  sql_variant: 'variant',
  geometry: 'spatial',
  geography: 'spatial',
  hierarchyid: 'clr',
  udt: 'clr', // any other CLR type
} as const;

export type SqlTypeName = keyof typeof FAMILIES;
export type SqlTypeFamily = (typeof FAMILIES)[SqlTypeName];

export interface SqlType {
  name: SqlTypeName;
  /** As declared: UTF-16 units for nchar and nvarchar, bytes for char, varchar, binary and varbinary. */
  length?: number | 'max';
  /** For decimal and numeric. */
  precision?: number;
  /** Digits after the point, for decimal, numeric, time, datetime2 and datetimeoffset. */
  scale?: number;
}

export function isSqlTypeName(name: string): name is SqlTypeName {
  return Object.hasOwn(FAMILIES, name);
}

export function familyOf(type: SqlType): SqlTypeFamily {
  return FAMILIES[type.name];
}

export function isNumeric(type: SqlType): boolean {
  return ['integer', 'decimal', 'float'].includes(familyOf(type));
}

/** The type as T-SQL declares it, such as `decimal(19,4)`. */
export function formatSqlType({ name, length, precision, scale }: SqlType): string {
  const sizes = [length, precision, scale].filter((size) => size !== undefined);
  return sizes.length === 0 ? name : `${name}(${sizes.join(',')})`;
}
