import { requireBytes } from '@core/ports/values/strings';
import { DataType, type Decode, type ValueWriter } from './dataType';
import { writeSized } from './lengths/ushortLength';

/** Copies a view, so that a small value does not keep the reply around it alive. */
export const ownBytes: Decode = (bytes) => (bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice());

export const writeVarBinary: ValueWriter = (out, type, value) => {
  out.uint8(DataType.BIGVARBINARY);
  writeSized(out, type, value === null ? null : requireBytes(value));
};
