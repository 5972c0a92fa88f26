import type { ByteWriter } from '../../bytes/byteWriter';
import { malformed } from '../../errors';
import type { Decode, ValueReader } from '../dataType';
import { LargeValue } from './largeValue';

// Partially length-prefixed values, [MS-TDS] 2.2.5.2.3: a total length, then chunks up to an empty one.

const PLP_NULL = -1;
const UNKNOWN_PLP_LEN = -2;
const PLP_TERMINATOR = 0;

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
