import type { SqlTypeName } from '@core/ports/sqlType';
import { writeVarBinary } from './binary';
import { writeBit } from './bit';
import { writeNVarChar, writeVarChar } from './characters';
import type { ValueWriter } from './dataType';
import { writeDate } from './date';
import { writeDateTime, writeSmallDateTime } from './dateTime';
import { writeDateTime2 } from './dateTime2';
import { writeDateTimeOffset } from './dateTimeOffset';
import { writeDecimal } from './decimal';
import { writeFloat, writeReal } from './float';
import { writeGuid } from './guid';
import { BIGINT, INT, integerWriter, SMALLINT, TINYINT } from './integer';
import { writeMoney } from './money';
import { writeTime } from './time';
import { writeSystemUdt } from './udt';
import { writeVariant } from './variant';
import { writeXml } from './xml';

const WRITERS: Record<SqlTypeName, ValueWriter> = {
  bit: writeBit,
  tinyint: integerWriter(TINYINT),
  smallint: integerWriter(SMALLINT),
  int: integerWriter(INT),
  bigint: integerWriter(BIGINT),
  decimal: writeDecimal,
  numeric: writeDecimal,
  smallmoney: writeMoney,
  money: writeMoney,
  real: writeReal,
  float: writeFloat,
  date: writeDate,
  smalldatetime: writeSmallDateTime,
  datetime: writeDateTime,
  datetime2: writeDateTime2,
  datetimeoffset: writeDateTimeOffset,
  time: writeTime,
  char: writeVarChar,
  varchar: writeVarChar,
  text: writeVarChar,
  nchar: writeNVarChar,
  nvarchar: writeNVarChar,
  ntext: writeNVarChar,
  xml: writeXml,
  binary: writeVarBinary,
  varbinary: writeVarBinary,
  image: writeVarBinary,
  uniqueidentifier: writeGuid,
  sql_variant: writeVariant,
  geometry: writeSystemUdt,
  geography: writeSystemUdt,
  hierarchyid: writeSystemUdt,
  udt: writeVarBinary,
};

export const writeValue: ValueWriter = (out, type, value, collation) => WRITERS[type.name](out, type, value, collation);
