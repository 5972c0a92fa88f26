import { familyOf, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { isUnicode } from '@core/ports/values/typeSizes';
import { COLLATION_NAME } from '../product';

const CLR_SYSTEM_TYPE = 240;

/** SQL Server's `user_type_id` of each type. */
export const TYPE_IDS: Record<SqlTypeName | 'timestamp', number> = {
  image: 34,
  text: 35,
  uniqueidentifier: 36,
  date: 40,
  time: 41,
  datetime2: 42,
  datetimeoffset: 43,
  tinyint: 48,
  smallint: 52,
  int: 56,
  smalldatetime: 58,
  real: 59,
  money: 60,
  datetime: 61,
  float: 62,
  sql_variant: 98,
  ntext: 99,
  bit: 104,
  decimal: 106,
  numeric: 108,
  smallmoney: 122,
  bigint: 127,
  hierarchyid: 128,
  geometry: 129,
  geography: 130,
  varbinary: 165,
  varchar: 167,
  binary: 173,
  char: 175,
  timestamp: 189,
  nvarchar: 231,
  nchar: 239,
  xml: 241,
  udt: 257,
};

const CLR_TYPE_IDS = [TYPE_IDS.hierarchyid, TYPE_IDS.geometry, TYPE_IDS.geography, TYPE_IDS.udt];

export const systemTypeIdOf = (typeId: number) => (CLR_TYPE_IDS.includes(typeId) ? CLR_SYSTEM_TYPE : typeId);

export const collationOf = (type: SqlType) => (familyOf(type) === 'text' ? COLLATION_NAME : null);

export function typeNameOf(typeId: number): string | undefined {
  return Object.entries(TYPE_IDS).find(([, id]) => id === typeId)?.[0];
}

/** `max_length`, which is 0 here for the types that are declared without a length. */
export function maxLengthOf(type: SqlType): number {
  if (type.length === 'max') return -1;
  return (type.length ?? 0) * (isUnicode(type) ? 2 : 1);
}
