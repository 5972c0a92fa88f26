// These builders share no code with the driver, so that a fault in one cannot hide the same fault in the other.

/** Bytes, one byte, or hexadecimal digits with any spaces between them. */
export type Part = Uint8Array | number | string;

function toBytes(part: Part): Uint8Array {
  if (typeof part === 'string') return Buffer.from(part.replaceAll(' ', ''), 'hex');
  return typeof part === 'number' ? Buffer.of(part) : part;
}

export const bytes = (...parts: Part[]): Buffer => Buffer.concat(parts.map(toBytes));

/** A little-endian integer. */
export function integer(value: number | bigint, length: number): Buffer {
  const digits = BigInt.asUintN(length * 8, BigInt(value)).toString(16);
  return Buffer.from(digits.padStart(length * 2, '0'), 'hex').reverse();
}

export const utf16 = (text: string) => Buffer.from(text, 'utf16le');
export const bVarchar = (text: string) => bytes(text.length, utf16(text));
export const usVarchar = (text: string) => bytes(integer(text.length, 2), utf16(text));

/** The parts, after their length in `size` bytes. */
export function withLength(size: number, ...parts: Part[]): Buffer {
  const body = bytes(...parts);
  return bytes(integer(body.length, size), body);
}

export function slices(whole: Uint8Array, size: number): Uint8Array[] {
  const count = Math.ceil(whole.length / size);
  return Array.from({ length: count }, (_, index) => whole.subarray(index * size, (index + 1) * size));
}
