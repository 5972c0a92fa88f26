import { parseGuid } from '@core/ports/values/strings';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

const SIZE = 16;
/** The first three groups are little-endian numbers. */
const WIRE_ORDER = [3, 2, 1, 0, 5, 4, 7, 6, 8, 9, 10, 11, 12, 13, 14, 15];

const hex = (half: bigint) => half.toString(16).padStart(16, '0');

export const GUID: Scalar = {
  type: { name: 'uniqueidentifier' },
  size: SIZE,
  text(view, at) {
    const front = hex(view.getBigUint64(at, true));
    const back = hex(view.getBigUint64(at + 8));
    const text = `${front.slice(8)}-${front.slice(4, 8)}-${front.slice(0, 4)}-${back.slice(0, 4)}-${back.slice(4)}`;
    return text.toUpperCase();
  },
};

export const writeGuid: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.GUID).uint8(SIZE);
  writeNullable(out, value, SIZE, (text) => {
    const bytes = parseGuid(text);
    for (const index of WIRE_ORDER) out.uint8(bytes[index]);
  });
};
