import { parseExactNumber } from '@core/ports/values/numbers';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

export const TINYINT: Scalar = { type: { name: 'tinyint' }, size: 1, text: (view, at) => `${view.getUint8(at)}` };
export const SMALLINT: Scalar = {
  type: { name: 'smallint' },
  size: 2,
  text: (view, at) => `${view.getInt16(at, true)}`,
};
export const INT: Scalar = { type: { name: 'int' }, size: 4, text: (view, at) => `${view.getInt32(at, true)}` };
export const BIGINT: Scalar = {
  type: { name: 'bigint' },
  size: 8,
  text: (view, at) => view.getBigInt64(at, true).toString(),
};

export function integerWriter({ size }: Scalar): ValueWriter {
  return (out, type, value) => {
    out.uint8(DataType.INTN).uint8(size);
    writeNullable(out, value, size, (text) => out.integer(parseExactNumber(type, text), size));
  };
}
