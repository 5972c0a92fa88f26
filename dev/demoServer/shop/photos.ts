import { crc32, deflateSync } from 'node:zlib';
import { join, u8, u32 } from '../wire/bytes';

const SIZE = 96;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOUR = 3;

/** Places in the palette. */
const [GROUND, BODY, LABEL, DARK] = [0, 1, 2, 3];

/** Each gives the colour at a point, where x and y run from -1 to 1 and y grows downwards. */
const DRAWINGS = {
  bag(x: number, y: number) {
    if (Math.abs(y) > 0.72 || Math.abs(x) > 0.46 + y * 0.08) return GROUND;
    if (y < -0.56) return DARK;
    return Math.hypot(x, y - 0.14) < 0.26 ? LABEL : BODY;
  },
  tin(x: number, y: number) {
    if (y > -0.66 && y < -0.42 && Math.abs(x) < 0.52) return DARK;
    if (Math.abs(y) > 0.66 || Math.abs(x) > 0.47) return GROUND;
    return Math.abs(x) + Math.abs(y - 0.12) < 0.32 ? LABEL : BODY;
  },
  cup(x: number, y: number) {
    if (y > 0.5 && y < 0.6 && Math.abs(x) < 1.2 - y) return DARK;
    if (y < -0.4 || y > 0.5) return GROUND;
    if (Math.hypot(x / 0.56, y + 0.4) < 1) return y < -0.28 ? LABEL : BODY;
    return Math.abs(Math.hypot(x - 0.54, y + 0.04) - 0.2) < 0.05 ? BODY : GROUND;
  },
};

export type Drawing = keyof typeof DRAWINGS;

const bigEndian = (value: number) => u32(value).reverse();

function chunk(name: string, data: Uint8Array): Buffer {
  const body = join(Buffer.from(name), data);
  return join(bigEndian(data.length), body, bigEndian(crc32(body)));
}

/** Draws once, and gives a function that makes a PNG of the drawing in a colour such as `7a4b2a`. */
export function photographer(drawing: Drawing): (colour: string) => Uint8Array {
  // Each line starts with its filter type, which stays 0.
  const lines = Buffer.alloc((SIZE + 1) * SIZE);
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      lines[y * (SIZE + 1) + x + 1] = DRAWINGS[drawing]((2 * x + 1) / SIZE - 1, (2 * y + 1) / SIZE - 1);
    }
  }
  const header = chunk('IHDR', join(bigEndian(SIZE), bigEndian(SIZE), u8(BIT_DEPTH, INDEXED_COLOUR, 0, 0, 0)));
  const pixels = chunk('IDAT', deflateSync(lines));
  return (colour) => {
    const palette = chunk('PLTE', Buffer.from(['f1ebe1', colour, 'ffffff', '33291f'].join(''), 'hex'));
    return join(SIGNATURE, header, palette, pixels, chunk('IEND', u8()));
  };
}
