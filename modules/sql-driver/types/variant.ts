import type { SqlValue } from '@core/ports/sqlClient';
import { requireLength, variantBaseType } from '@core/ports/values/strings';
import { MAX_SIZED_BYTES } from '@core/ports/values/typeSizes';
import { ByteReader } from '../bytes/byteReader';
import { longerThanDeclared, malformed } from '../errors';
import { encodeUtf16 } from '../text/utf16';
import { ownBytes } from './binary';
import { readCodePageDecoder, readUnicodeDecoder } from './characters';
import { DataType, type Decode, type Scalar, type TypeInfo, type ValueWriter } from './dataType';
import { DATE } from './date';
import { dateTime2 } from './dateTime2';
import { dateTimeOffset } from './dateTimeOffset';
import { decimalText, readDecimalDigits } from './decimal';
import { FIXED_TYPES } from './fixedTypes';
import { GUID } from './guid';
import { time } from './time';

// [MS-TDS] 2.2.5.5.4: each value has its own base type, that type's properties, and then its data.

const MAX_LENGTH = 8009;
/** The base type and the count of property bytes. */
const PREFIX_LENGTH = 2;

function scalarOf(baseType: number, properties: ByteReader): Scalar | undefined {
  if (baseType === DataType.GUID) return GUID;
  if (baseType === DataType.DATEN) return DATE;
  if (baseType === DataType.TIMEN) return time(properties.uint8());
  if (baseType === DataType.DATETIME2N) return dateTime2(properties.uint8());
  if (baseType === DataType.DATETIMEOFFSETN) return dateTimeOffset(properties.uint8());
  return FIXED_TYPES.get(baseType);
}

function readSized(decode: Decode, properties: ByteReader, data: ByteReader): SqlValue {
  const maxLength = properties.uint16();
  if (data.remaining > maxLength) throw longerThanDeclared(data.remaining, maxLength);
  return decode(data.bytes(data.remaining));
}

function readData(baseType: number, properties: ByteReader, data: ByteReader): SqlValue {
  const scalar = scalarOf(baseType, properties);
  if (scalar?.size === data.remaining) return scalar.text(data.view, data.position);

  switch (baseType) {
    case DataType.DECIMALN:
    case DataType.NUMERICN:
      return decimalText(data.view, data.position, data.remaining, readDecimalDigits(properties).scale);
    case DataType.BIGBINARY:
    case DataType.BIGVARBINARY:
      return readSized(ownBytes, properties, data);
    case DataType.BIGCHAR:
    case DataType.BIGVARCHAR:
      return readSized(readCodePageDecoder(properties), properties, data);
    case DataType.NCHAR:
    case DataType.NVARCHAR:
      return readSized(readUnicodeDecoder(properties), properties, data);
    default:
      throw malformed(`a sql_variant has the base type ${baseType} and ${data.remaining} bytes`);
  }
}

export function readVariantInfo(input: ByteReader): TypeInfo {
  input.uint32(); // greatest length
  return {
    type: { name: 'sql_variant' },
    read(row) {
      const length = row.uint32();
      if (length === 0) return null;
      if (length > MAX_LENGTH) throw malformed(`a sql_variant has ${length} bytes`);
      const value = new ByteReader(row.bytes(length));
      const baseType = value.uint8();
      return readData(baseType, new ByteReader(value.bytes(value.uint8())), value);
    },
  };
}

export const writeVariant: ValueWriter = (out, _type, value, collation) => {
  out.uint8(DataType.SSVARIANT).uint32(MAX_LENGTH);
  if (value === null) {
    out.uint32(0);
    return;
  }
  requireLength(variantBaseType(value), value.length);
  const isText = typeof value === 'string';
  const data = isText ? encodeUtf16(value) : value;
  const propertiesLength = (isText ? collation.length : 0) + 2;

  out.uint32(PREFIX_LENGTH + propertiesLength + data.length);
  out.uint8(isText ? DataType.NVARCHAR : DataType.BIGVARBINARY).uint8(propertiesLength);
  if (isText) out.bytes(collation);
  out.uint16(MAX_SIZED_BYTES).bytes(data);
};
