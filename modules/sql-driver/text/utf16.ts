import { malformed } from '../errors';

// nvarchar may hold half of a surrogate pair, which a Unicode codec would replace. Code units go across as they are.

/** A reply's text may start at an odd address, so it is copied here to be seen as 16-bit units. */
const units = new Uint16Array(4096);
const unitBytes = new Uint8Array(units.buffer);
const PIECE_BYTES = unitBytes.length;

export function decodeUtf16(bytes: Uint8Array): string {
  const { length } = bytes;
  if (length % 2 !== 0) throw malformed('Unicode text has an odd number of bytes');
  if (length > PIECE_BYTES) return decodeInPieces(bytes);
  unitBytes.set(bytes);
  return Reflect.apply(String.fromCharCode, null, units.subarray(0, length / 2));
}

function decodeInPieces(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) pieces.push(decodeUtf16(bytes.subarray(at, at + PIECE_BYTES)));
  return pieces.join('');
}

export function encodeUtf16(text: string): Uint8Array {
  const encoded = new Uint16Array(text.length);
  for (let index = 0; index < text.length; index++) encoded[index] = text.charCodeAt(index);
  return new Uint8Array(encoded.buffer);
}
