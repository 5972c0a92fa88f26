import type { SqlValue } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';
import type { ByteWriter } from '../bytes/byteWriter';
import type { StreamReader } from '../bytes/streamReader';
import type { Collation } from '../text/collation';

/** [MS-TDS] 2.2.5.4, without the TYPE at the end of each name. */
export const DataType = {
  NULL: 0x1f,
  IMAGE: 0x22,
  TEXT: 0x23,
  GUID: 0x24,
  INTN: 0x26,
  DATEN: 0x28,
  TIMEN: 0x29,
  DATETIME2N: 0x2a,
  DATETIMEOFFSETN: 0x2b,
  INT1: 0x30,
  BIT: 0x32,
  INT2: 0x34,
  INT4: 0x38,
  DATETIM4: 0x3a,
  FLT4: 0x3b,
  MONEY: 0x3c,
  DATETIME: 0x3d,
  FLT8: 0x3e,
  SSVARIANT: 0x62,
  NTEXT: 0x63,
  BITN: 0x68,
  DECIMALN: 0x6a,
  NUMERICN: 0x6c,
  FLTN: 0x6d,
  MONEYN: 0x6e,
  DATETIMN: 0x6f,
  MONEY4: 0x7a,
  INT8: 0x7f,
  BIGVARBINARY: 0xa5,
  BIGVARCHAR: 0xa7,
  BIGBINARY: 0xad,
  BIGCHAR: 0xaf,
  NVARCHAR: 0xe7,
  NCHAR: 0xef,
  UDT: 0xf0,
  XML: 0xf1,
} as const;

/** Reads one value with its length, if it has one. It is chosen once for a column and called for every row. */
export type ValueReader = (input: StreamReader) => SqlValue;

export interface TypeInfo {
  type: SqlType;
  read: ValueReader;
}

/** A type whose values all have the same size. */
export interface Scalar {
  type: SqlType;
  size: number;
  text(view: DataView, at: number): string;
}

/** Turns the bytes of a text or binary value into the value. */
export type Decode = (bytes: Uint8Array) => NonNullable<SqlValue>;

/** Writes a parameter's TYPE_INFO and its value, or refuses the value. */
export type ValueWriter = (out: ByteWriter, type: SqlType, value: SqlValue, collation: Collation) => void;
