import type { SqlTypeName } from '@core/ports/sqlType';
import type { ByteReader } from '../bytes/byteReader';
import { malformed } from '../errors';
import { ownBytes } from './binary';
import { BIT } from './bit';
import { readCodePageDecoder, readUnicodeDecoder } from './characters';
import { DataType, type Decode, type TypeInfo } from './dataType';
import { DATE } from './date';
import { DATETIME, SMALLDATETIME } from './dateTime';
import { dateTime2 } from './dateTime2';
import { dateTimeOffset } from './dateTimeOffset';
import { readDecimalInfo } from './decimal';
import { FIXED_TYPES, fixed } from './fixedTypes';
import { FLOAT, REAL } from './float';
import { GUID } from './guid';
import { BIGINT, INT, SMALLINT, TINYINT } from './integer';
import { nullable, nullableOfSize } from './lengths/byteLength';
import { textPointerReader } from './lengths/textPointer';
import { sized } from './lengths/ushortLength';
import { MONEY, SMALLMONEY } from './money';
import { time } from './time';
import { readUdtInfo } from './udt';
import { readVariantInfo } from './variant';
import { readXmlInfo } from './xml';

function readLongInfo(input: ByteReader, name: SqlTypeName, readDecoder: (input: ByteReader) => Decode): TypeInfo {
  input.uint32(); // greatest length
  return { type: { name }, read: textPointerReader(readDecoder(input)) };
}

const VARIABLE_TYPES: Record<number, ((input: ByteReader) => TypeInfo) | undefined> = {
  [DataType.NULL]: () => ({ type: INT.type, read: () => null }),
  [DataType.BITN]: (input) => nullableOfSize(input.uint8(), [BIT]),
  [DataType.INTN]: (input) => nullableOfSize(input.uint8(), [TINYINT, SMALLINT, INT, BIGINT]),
  [DataType.FLTN]: (input) => nullableOfSize(input.uint8(), [REAL, FLOAT]),
  [DataType.MONEYN]: (input) => nullableOfSize(input.uint8(), [SMALLMONEY, MONEY]),
  [DataType.DATETIMN]: (input) => nullableOfSize(input.uint8(), [SMALLDATETIME, DATETIME]),
  [DataType.GUID]: (input) => nullableOfSize(input.uint8(), [GUID]),
  [DataType.DECIMALN]: (input) => readDecimalInfo(input, 'decimal'),
  [DataType.NUMERICN]: (input) => readDecimalInfo(input, 'numeric'),
  [DataType.DATEN]: () => nullable(DATE),
  [DataType.TIMEN]: (input) => nullable(time(input.uint8())),
  [DataType.DATETIME2N]: (input) => nullable(dateTime2(input.uint8())),
  [DataType.DATETIMEOFFSETN]: (input) => nullable(dateTimeOffset(input.uint8())),
  [DataType.BIGBINARY]: (input) => sized('binary', input.uint16(), ownBytes),
  [DataType.BIGVARBINARY]: (input) => sized('varbinary', input.uint16(), ownBytes),
  [DataType.BIGCHAR]: (input) => sized('char', input.uint16(), readCodePageDecoder(input)),
  [DataType.BIGVARCHAR]: (input) => sized('varchar', input.uint16(), readCodePageDecoder(input)),
  [DataType.NCHAR]: (input) => sized('nchar', input.uint16(), readUnicodeDecoder(input)),
  [DataType.NVARCHAR]: (input) => sized('nvarchar', input.uint16(), readUnicodeDecoder(input)),
  [DataType.IMAGE]: (input) => readLongInfo(input, 'image', () => ownBytes),
  [DataType.TEXT]: (input) => readLongInfo(input, 'text', readCodePageDecoder),
  [DataType.NTEXT]: (input) => readLongInfo(input, 'ntext', readUnicodeDecoder),
  [DataType.XML]: readXmlInfo,
  [DataType.UDT]: readUdtInfo,
  [DataType.SSVARIANT]: readVariantInfo,
};

/** Reads TYPE_INFO ([MS-TDS] 2.2.5.6) and chooses the reader for values of that type. */
export function readTypeInfo(input: ByteReader): TypeInfo {
  const id = input.uint8();
  const scalar = FIXED_TYPES.get(id);
  const info = scalar ? fixed(scalar) : VARIABLE_TYPES[id]?.(input);
  if (!info) throw malformed(`a column has the unknown type ${id}`);
  return info;
}
