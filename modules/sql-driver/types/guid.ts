import { parseGuid } from '@core/ports/values/strings';
import { DataType, type Scalar, type ValueWriter } from './dataType';
import { writeNullable } from './lengths/byteLength';

const SIZE = 16;
/** The first three groups are little-endian numbers. */
const WIRE_ORDER = [3, 2, 1, 0, 5, 4, 7, 6, 8, 9, 10, 11, 12, 13, 14, 15];
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

export const GUID: Scalar = {
  type: { name: 'uniqueidentifier' },
  size: SIZE,
  read(input) {
    const id = input.bytes(SIZE);
    const first = HEX[id[3]] + HEX[id[2]] + HEX[id[1]] + HEX[id[0]];
    const second = HEX[id[5]] + HEX[id[4]];
    const third = HEX[id[7]] + HEX[id[6]];
    const fourth = HEX[id[8]] + HEX[id[9]];
    const fifth = HEX[id[10]] + HEX[id[11]] + HEX[id[12]] + HEX[id[13]] + HEX[id[14]] + HEX[id[15]];
    return `${first}-${second}-${third}-${fourth}-${fifth}`;
  },
};

export const writeGuid: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.GUID).uint8(SIZE);
  writeNullable(out, value, SIZE, (text) => {
    const bytes = parseGuid(text);
    for (const index of WIRE_ORDER) out.uint8(bytes[index]);
  });
};
