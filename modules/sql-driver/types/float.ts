import { parseApproximateNumber, realText } from '@core/ports/values/numbers';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

export const REAL: Scalar = { type: { name: 'real' }, size: 4, read: (input) => realText(input.float32()) };
export const FLOAT: Scalar = { type: { name: 'float' }, size: 8, read: (input) => `${input.float64()}` };

export const writeReal: ValueWriter = (out, type, value) => {
  out.uint8(DataType.FLTN).uint8(REAL.size);
  writeNullable(out, value, REAL.size, (text) => out.float32(parseApproximateNumber(type, text)));
};

export const writeFloat: ValueWriter = (out, type, value) => {
  out.uint8(DataType.FLTN).uint8(FLOAT.size);
  writeNullable(out, value, FLOAT.size, (text) => out.float64(parseApproximateNumber(type, text)));
};
