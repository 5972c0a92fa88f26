import { BIT } from './bit';
import { DataType, type Scalar, type TypeInfo } from './dataType';
import { DATETIME, SMALLDATETIME } from './dateTime';
import { FLOAT, REAL } from './float';
import { BIGINT, INT, SMALLINT, TINYINT } from './integer';
import { MONEY, SMALLMONEY } from './money';

/** FIXEDLENTYPE of [MS-TDS] 2.2.5.4.2: never NULL, and sent with no length. */
export const FIXED_TYPES = new Map<number, Scalar>([
  [DataType.BIT, BIT],
  [DataType.INT1, TINYINT],
  [DataType.INT2, SMALLINT],
  [DataType.INT4, INT],
  [DataType.INT8, BIGINT],
  [DataType.FLT4, REAL],
  [DataType.FLT8, FLOAT],
  [DataType.MONEY4, SMALLMONEY],
  [DataType.MONEY, MONEY],
  [DataType.DATETIM4, SMALLDATETIME],
  [DataType.DATETIME, DATETIME],
]);

export function fixed({ type, size, text }: Scalar): TypeInfo {
  return { type, read: (input) => text(input.view, input.skip(size)) };
}
