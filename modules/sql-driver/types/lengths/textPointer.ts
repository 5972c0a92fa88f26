import type { Decode, ValueReader } from '../dataType';
import { LargeValue } from './largeValue';

const TIMESTAMP_LENGTH = 8;

/** In a row, text, ntext and image come after a pointer, which is empty for NULL ([MS-TDS] 2.2.7.20). */
export function textPointerReader(decode: Decode): ValueReader {
  let value: LargeValue | undefined;

  return (input) => {
    if (!value) {
      const pointerLength = input.uint8();
      if (pointerLength === 0) return null;
      input.skip(pointerLength + TIMESTAMP_LENGTH);
      const length = input.uint32();
      input.reserve(length);
      value = new LargeValue();
      value.expect(length);
    }
    value.gather(input);
    const bytes = value.bytes();
    value = undefined;
    return decode(bytes);
  };
}
