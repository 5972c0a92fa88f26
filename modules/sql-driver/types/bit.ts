import { parseBit } from '@core/ports/values/numbers';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

export const BIT: Scalar = { type: { name: 'bit' }, size: 1, text: (view, at) => (view.getUint8(at) ? '1' : '0') };

export const writeBit: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.BITN).uint8(BIT.size);
  writeNullable(out, value, BIT.size, (text) => out.uint8(parseBit(text)));
};
