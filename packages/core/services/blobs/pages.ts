import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { range } from 'd3-array';

/** A way to read a value a page at a time. A page's cost does not depend on the value's size. */
export interface Paging {
  pageSize: number;
  read(bytes: Uint8Array, page: number): string;
}

const TEXT_PAGE_SIZE = 8192;
const HEX_PAGE_SIZE = 1024;
/** As many as fit a narrow phone. */
const BYTES_PER_LINE = 8;
const MAX_CONTINUATION_BYTES = 3;

/** As UTF-8. No character is split between two pages. */
export const TEXT_PAGES: Paging = {
  pageSize: TEXT_PAGE_SIZE,
  read(bytes, page) {
    const start = startOfCharacter(bytes, page * TEXT_PAGE_SIZE);
    return utf8toStringLoose(bytes.subarray(start, startOfCharacter(bytes, (page + 1) * TEXT_PAGE_SIZE)));
  },
};

/** Each line has its offset, its bytes, and those of them that are printable ASCII. */
export const HEX_PAGES: Paging = {
  pageSize: HEX_PAGE_SIZE,
  read(bytes, page) {
    const offsetDigits = Math.max(4, (bytes.length - 1).toString(16).length);
    const end = Math.min(bytes.length, (page + 1) * HEX_PAGE_SIZE);
    return range(page * HEX_PAGE_SIZE, end, BYTES_PER_LINE)
      .map((offset) => `${hex(offset, offsetDigits)} ${hexLine([...bytes.subarray(offset, offset + BYTES_PER_LINE)])}`)
      .join('\n');
  },
};

/** Whether the first page is valid UTF-8, with no control characters but tabs and line ends. */
export function isText(bytes: Uint8Array): boolean {
  return !/[^\P{Cc}\t\r\n]|\uFFFD/u.test(TEXT_PAGES.read(bytes, 0));
}

function startOfCharacter(bytes: Uint8Array, offset: number): number {
  let start = offset;
  while (start > Math.max(0, offset - MAX_CONTINUATION_BYTES) && bytes[start] >> 6 === 0b10) start--;
  return start;
}

function hexLine(bytes: number[]): string {
  const pairs = bytes.map((byte) => hex(byte, 2)).join(' ');
  return pairs.padEnd(3 * BYTES_PER_LINE) + String.fromCharCode(...bytes).replace(/[^ -~]/g, '·');
}

function hex(number: number, digits: number): string {
  return number.toString(16).toUpperCase().padStart(digits, '0');
}
