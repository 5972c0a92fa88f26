import type { ByteWriter } from '../../bytes/byteWriter';
import type { StreamReader } from '../../bytes/streamReader';
import { malformed } from '../../errors';
import type { Decode, ValueReader } from '../dataType';
import { LargeValue } from './largeValue';

// Partially length-prefixed values, [MS-TDS] 2.2.5.2.3: a total length, then chunks up to an empty one.

const PLP_NULL = -1;
const UNKNOWN_PLP_LEN = -2;
const PLP_TERMINATOR = 0;
const CHUNK_LENGTH_SIZE = 4;

/** Most values are one chunk that has arrived whole, and need no gathering. Reads nothing of any other. */
function takeOnlyChunk(input: StreamReader, total: number): Uint8Array | undefined {
  const { view, position } = input;
  const start = position + CHUNK_LENGTH_SIZE;
  if (total <= 0 || total + 2 * CHUNK_LENGTH_SIZE > input.remaining) return undefined;
  if (view.getUint32(position, true) !== total || view.getUint32(start + total, true) !== PLP_TERMINATOR)
    return undefined;
  input.position = start;
  const bytes = input.bytes(total);
  input.position += CHUNK_LENGTH_SIZE;
  return bytes;
}

export function plpReader(decode: Decode): ValueReader {
  let value: LargeValue | undefined;
  let total = 0;

  return (input) => {
    if (value) {
      value.gather(input);
    } else {
      total = input.length64();
      if (total === PLP_NULL) return null;
      if (total < UNKNOWN_PLP_LEN) throw malformed('a large value has a negative length');
      if (total !== UNKNOWN_PLP_LEN) input.reserve(total);
      const whole = takeOnlyChunk(input, total);
      if (whole) return decode(whole);
      value = new LargeValue();
      input.checkpoint = input.position;
    }
    for (let chunk = input.uint32(); chunk !== PLP_TERMINATOR; chunk = input.uint32()) {
      if (total === UNKNOWN_PLP_LEN) input.reserve(chunk);
      else if (value.length + chunk > total) throw malformed('a large value is longer than announced');
      value.expect(chunk);
      value.gather(input);
    }
    if (value.length < total) throw malformed('a large value is shorter than announced');
    const bytes = value.bytes();
    value = undefined;
    return decode(bytes);
  };
}

export function writePlp(out: ByteWriter, bytes: Uint8Array | null): void {
  out.integer(bytes?.length ?? PLP_NULL, 8);
  if (bytes === null) return;
  if (bytes.length > 0) out.uint32(bytes.length).bytes(bytes);
  out.uint32(PLP_TERMINATOR);
}
