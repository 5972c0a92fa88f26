import { familyOf, type SqlType } from '@core/ports/sqlType';
import { bytesOf, type Present, textOf } from '../values/convert';
import { fromUnits, toUnits } from '../values/numbers';
import { integer, join, u8, unsignedOf } from './bytes';
import { decodeMoment, encodeMoment } from './momentBytes';
import { decimalSize, WIRE_TYPES } from './typeInfo';

const MONEY_SCALE = 4;

/** money sends its high half first. smallmoney has only one half, and is left as it is. */
const swapHalves = (bytes: Buffer) => join(bytes.subarray(4), bytes.subarray(0, 4));

/** The first three groups of a GUID are little-endian. */
const swapGuid = (bytes: Buffer) => join(u8(...[3, 2, 1, 0, 5, 4, 7, 6].map((at) => bytes[at])), bytes.subarray(8));

/** A value's bytes without their length. [MS-TDS] 2.2.5.5.1 */
export function encodeValue(value: Present, type: SqlType): Uint8Array {
  if (typeof value !== 'string') return value;
  const { size = 0 } = WIRE_TYPES[type.name];
  switch (familyOf(type)) {
    case 'bit':
    case 'integer':
      return integer(BigInt(value), size);
    case 'float':
      return Buffer.from((size === 4 ? Float32Array : Float64Array).of(Number(value)).buffer);
    case 'decimal': {
      const units = toUnits(value);
      if (size) return swapHalves(integer(units, size));
      return join(u8(units < 0 ? 0 : 1), integer(units < 0 ? -units : units, decimalSize(type) - 1));
    }
    case 'date':
    case 'time':
      return encodeMoment(value, type);
    case 'guid':
      return swapGuid(Buffer.from(value.replaceAll('-', ''), 'hex'));
    default:
      return bytesOf(value, type);
  }
}

export function decodeValue(bytes: Buffer, type: SqlType): Present {
  const signed = (from: Buffer) => BigInt.asIntN(from.length * 8, unsignedOf(from));
  switch (familyOf(type)) {
    case 'bit':
    case 'integer':
      return String(bytes.length === 1 ? bytes[0] : signed(bytes));
    case 'float':
      return String(bytes.length === 4 ? bytes.readFloatLE() : bytes.readDoubleLE());
    case 'decimal':
      if (type.scale === undefined) return fromUnits(signed(swapHalves(bytes)), MONEY_SCALE);
      return fromUnits(unsignedOf(bytes.subarray(1)) * (bytes[0] ? 1n : -1n), type.scale);
    case 'date':
    case 'time':
      return decodeMoment(bytes, type);
    case 'guid': {
      const hex = swapGuid(bytes).toString('hex').toUpperCase();
      return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    }
    case 'text':
    case 'xml':
      return textOf(bytes, type);
    default:
      return bytes;
  }
}
