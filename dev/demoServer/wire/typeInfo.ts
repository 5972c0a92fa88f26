import { familyOf, isSqlTypeName, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { unsupported } from '../errors';
import { SHOP } from '../product';
import { isUnicode } from '../values/types';
import { bVarchar, join, type Reader, u8, u16, u32, usVarchar } from './bytes';

/** SQL_Latin1_General_CP1_CI_AS */
export const COLLATION = u8(0x09, 0x04, 0xd0, 0x00, 0x34);

const MAX = 0xffff;
const LONGEST = 0x7ffffffe;
const VARIANT_SIZE = 8009;

interface WireType {
  id: number;
  /** What follows the id in TYPE_INFO. */
  layout: 'sized' | 'decimal' | 'bare' | 'scaled' | 'short' | 'long' | 'xml' | 'udt' | 'variant';
  size?: number;
}

/** [MS-TDS] 2.2.5.4.3 */
export const WIRE_TYPES: Record<SqlTypeName, WireType> = {
  bit: { id: 0x68, layout: 'sized', size: 1 },
  tinyint: { id: 0x26, layout: 'sized', size: 1 },
  smallint: { id: 0x26, layout: 'sized', size: 2 },
  int: { id: 0x26, layout: 'sized', size: 4 },
  bigint: { id: 0x26, layout: 'sized', size: 8 },
  real: { id: 0x6d, layout: 'sized', size: 4 },
  float: { id: 0x6d, layout: 'sized', size: 8 },
  smallmoney: { id: 0x6e, layout: 'sized', size: 4 },
  money: { id: 0x6e, layout: 'sized', size: 8 },
  smalldatetime: { id: 0x6f, layout: 'sized', size: 4 },
  datetime: { id: 0x6f, layout: 'sized', size: 8 },
  uniqueidentifier: { id: 0x24, layout: 'sized', size: 16 },
  decimal: { id: 0x6a, layout: 'decimal' },
  numeric: { id: 0x6c, layout: 'decimal' },
  date: { id: 0x28, layout: 'bare' },
  time: { id: 0x29, layout: 'scaled' },
  datetime2: { id: 0x2a, layout: 'scaled' },
  datetimeoffset: { id: 0x2b, layout: 'scaled' },
  varbinary: { id: 0xa5, layout: 'short' },
  varchar: { id: 0xa7, layout: 'short' },
  binary: { id: 0xad, layout: 'short' },
  char: { id: 0xaf, layout: 'short' },
  nvarchar: { id: 0xe7, layout: 'short' },
  nchar: { id: 0xef, layout: 'short' },
  image: { id: 0x22, layout: 'long' },
  text: { id: 0x23, layout: 'long' },
  ntext: { id: 0x63, layout: 'long' },
  xml: { id: 0xf1, layout: 'xml' },
  sql_variant: { id: 0x62, layout: 'variant' },
  udt: { id: 0xf0, layout: 'udt' },
  geometry: { id: 0xf0, layout: 'udt' },
  geography: { id: 0xf0, layout: 'udt' },
  hierarchyid: { id: 0xf0, layout: 'udt' },
};

const TYPE_NAMES = Object.keys(WIRE_TYPES).filter(isSqlTypeName);

export const collationOf = (type: SqlType) => (familyOf(type) === 'text' ? COLLATION : u8());
const unitSize = (type: SqlType) => (isUnicode(type) ? 2 : 1);

/** A sign byte, then 4, 8, 12 or 16 bytes. */
export function decimalSize({ precision = 18 }: SqlType): number {
  return 5 + 4 * [9, 19, 28].filter((digits) => precision > digits).length;
}

export function maxByteLength(type: SqlType): Buffer {
  return u16(typeof type.length === 'number' ? type.length * unitSize(type) : MAX);
}

/** [MS-TDS] 2.2.5.6 */
export function writeTypeInfo(type: SqlType): Buffer {
  const { id, layout, size = 0 } = WIRE_TYPES[type.name];
  switch (layout) {
    case 'bare':
      return u8(id);
    case 'sized':
      return u8(id, size);
    case 'scaled':
      return u8(id, type.scale ?? 7);
    case 'decimal':
      return u8(id, decimalSize(type), type.precision ?? 18, type.scale ?? 0);
    case 'short':
      return join(u8(id), maxByteLength(type), collationOf(type));
    case 'long':
      return join(u8(id), u32(LONGEST), collationOf(type));
    case 'xml':
      return u8(id, 0);
    case 'variant':
      return join(u8(id), u32(VARIANT_SIZE));
    case 'udt':
      return join(u8(id), u16(MAX), ...[SHOP, 'sys', type.name].map(bVarchar), usVarchar('Microsoft.SqlServer.Types'));
  }
}

export function typeNameOf(id: number, size?: number): SqlTypeName {
  const names = TYPE_NAMES.filter((name) => WIRE_TYPES[name].id === id);
  const found = size === undefined ? names[0] : names.find((name) => WIRE_TYPES[name].size === size);
  if (!found) throw unsupported(`parameters of TDS type 0x${id.toString(16)}`);
  return found;
}

/** The TYPE_INFO of an RPC parameter. */
export function readTypeInfo(reader: Reader): SqlType {
  const id = reader.u8();
  const name = typeNameOf(id);
  switch (WIRE_TYPES[name].layout) {
    case 'bare':
      return { name };
    case 'sized':
      return { name: typeNameOf(id, reader.u8()) };
    case 'scaled':
      return { name, scale: reader.u8() };
    case 'decimal': {
      const [, precision, scale] = reader.bytes(3);
      return { name, precision, scale };
    }
    case 'short': {
      const size = reader.u16();
      reader.bytes(collationOf({ name }).length);
      return { name, length: size === MAX ? 'max' : size / unitSize({ name }) };
    }
    case 'long':
    case 'variant':
      reader.u32();
      reader.bytes(collationOf({ name }).length);
      return { name };
    case 'xml':
      if (reader.u8()) throw unsupported('typed XML');
      return { name };
    case 'udt': {
      const [, , typeName] = [reader.bVarchar(), reader.bVarchar(), reader.bVarchar()];
      return { name: isSqlTypeName(typeName) ? typeName : name };
    }
  }
}
