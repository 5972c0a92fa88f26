import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { withSignByte } from './magnitude';

export function uint32Bytes(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

/** Writes the types of RFC 4251 section 5. */
export class SshWriter {
  /** What has been written, not yet copied into one array. */
  readonly parts: Uint8Array[] = [];

  byte(value: number): this {
    return this.raw(Uint8Array.of(value));
  }

  boolean(value: boolean): this {
    return this.byte(value ? 1 : 0);
  }

  uint32(value: number): this {
    return this.raw(uint32Bytes(value));
  }

  /** Bytes with no length before them. */
  raw(bytes: Uint8Array): this {
    this.parts.push(bytes);
    return this;
  }

  string(bytes: Uint8Array): this {
    return this.uint32(bytes.length).raw(bytes);
  }

  text(text: string): this {
    return this.string(utf8fromStringLoose(text));
  }

  nameList(names: readonly string[]): this {
    return this.text(names.join(','));
  }

  /** Takes an unsigned number as big-endian bytes. */
  mpint(magnitude: Uint8Array): this {
    return this.string(withSignByte(magnitude));
  }

  finish(): Uint8Array {
    return concatBytes(...this.parts);
  }
}
