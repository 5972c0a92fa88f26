/**
 * A Buffer's bytes as a plain Uint8Array, uncopied. Expo's native modules tell a typed array by its constructor's
 * name, so they refuse a Buffer. It takes anything, since quick-crypto declares some results as text or void too.
 */
export function plainBytes(buffer: unknown): Uint8Array {
  if (!ArrayBuffer.isView(buffer)) throw new TypeError('Expected bytes.');
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}
