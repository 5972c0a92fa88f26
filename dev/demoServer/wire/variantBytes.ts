import { isSqlTypeName, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { unwrapVariant, wrapVariant } from '../values/convert';
import { isUnicode } from '../values/types';
import { bVarbyte, join, Reader, u8 } from './bytes';
import { collationOf, maxByteLength, typeNameOf, WIRE_TYPES } from './typeInfo';
import { decodeValue, encodeValue } from './valueBytes';

/** Inside a variant these types go by their fixed-length ids. [MS-TDS] 2.2.5.4.2 */
const FIXED_IDS: Partial<Record<SqlTypeName, number>> = {
  tinyint: 0x30,
  bit: 0x32,
  smallint: 0x34,
  int: 0x38,
  smalldatetime: 0x3a,
  real: 0x3b,
  money: 0x3c,
  datetime: 0x3d,
  float: 0x3e,
  smallmoney: 0x7a,
  bigint: 0x7f,
};
const FIXED_NAMES = Object.keys(FIXED_IDS).filter(isSqlTypeName);

/** [MS-TDS] 2.2.5.5.4 */
export function encodeVariant(variant: string): Buffer {
  const { type, value } = unwrapVariant(variant);
  const properties = type.length
    ? join(collationOf(type), maxByteLength(type))
    : u8(...[type.precision, type.scale].filter((size) => size !== undefined));
  return join(u8(FIXED_IDS[type.name] ?? WIRE_TYPES[type.name].id), bVarbyte(properties), encodeValue(value, type));
}

export function decodeVariant(bytes: Buffer): string {
  const reader = new Reader(bytes);
  const id = reader.u8();
  const name = FIXED_NAMES.find((fixed) => FIXED_IDS[fixed] === id) ?? typeNameOf(id);
  const type = withProperties(name, reader.bytes(reader.u8()));
  return wrapVariant(decodeValue(reader.bytes(), type), type);
}

function withProperties(name: SqlTypeName, properties: Buffer): SqlType {
  switch (WIRE_TYPES[name].layout) {
    case 'scaled':
      return { name, scale: properties[0] };
    case 'decimal':
      return { name, precision: properties[0], scale: properties[1] };
    case 'short':
      return { name, length: properties.readUInt16LE(properties.length - 2) / (isUnicode({ name }) ? 2 : 1) };
    default:
      return { name };
  }
}
