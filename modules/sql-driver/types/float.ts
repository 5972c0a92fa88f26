import { parseApproximateNumber, realText } from '@core/ports/values/numbers';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

export const REAL: Scalar = {
  type: { name: 'real' },
  size: 4,
  text: (view, at) => realText(view.getFloat32(at, true)),
};
export const FLOAT: Scalar = { type: { name: 'float' }, size: 8, text: (view, at) => `${view.getFloat64(at, true)}` };

export const writeReal: ValueWriter = (out, type, value) => {
  out.uint8(DataType.FLTN).uint8(REAL.size);
  writeNullable(out, value, REAL.size, (text) => out.float32(parseApproximateNumber(type, text)));
};

export const writeFloat: ValueWriter = (out, type, value) => {
  out.uint8(DataType.FLTN).uint8(FLOAT.size);
  writeNullable(out, value, FLOAT.size, (text) => out.float64(parseApproximateNumber(type, text)));
};
