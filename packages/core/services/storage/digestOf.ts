import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A short text to store in place of these values, which later tells whether any of them has changed. */
export function digestOf(...values: unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));
}
