import { parseExactNumber } from '@core/ports/values/numbers';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

export const TINYINT: Scalar = { type: { name: 'tinyint' }, size: 1, read: (input) => `${input.uint8()}` };
export const SMALLINT: Scalar = { type: { name: 'smallint' }, size: 2, read: (input) => `${input.int16()}` };
export const INT: Scalar = { type: { name: 'int' }, size: 4, read: (input) => `${input.int32()}` };
export const BIGINT: Scalar = { type: { name: 'bigint' }, size: 8, read: (input) => input.int64().toString() };

export function integerWriter({ size }: Scalar): ValueWriter {
  return (out, type, value) => {
    out.uint8(DataType.INTN).uint8(size);
    writeNullable(out, value, size, (text) => out.integer(parseExactNumber(type, text), size));
  };
}
