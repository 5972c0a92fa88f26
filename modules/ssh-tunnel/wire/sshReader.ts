import { CulvertError } from '@core/ports/errors';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { withoutLeadingZeros } from './magnitude';

/** Bytes that SSH does not allow. Its message is a clause, for a sentence that says whose bytes they were. */
export class MalformedError extends CulvertError {
  constructor(clause: string, cause?: unknown) {
    super('protocol', clause, { cause });
  }
}

/** Reads the types of RFC 4251 section 5. Bytes come back as views. A read past the end throws `MalformedError`. */
export class SshReader {
  private position = 0;

  constructor(private readonly data: Uint8Array) {}

  get remaining(): number {
    return this.data.length - this.position;
  }

  byte(): number {
    return this.data[this.advance(1)];
  }

  boolean(): boolean {
    return this.byte() !== 0;
  }

  uint32(): number {
    const { data } = this;
    const at = this.advance(4);
    return ((data[at] << 24) | (data[at + 1] << 16) | (data[at + 2] << 8) | data[at + 3]) >>> 0;
  }

  /** Bytes with no length before them. */
  raw(length: number): Uint8Array {
    const start = this.advance(length);
    return this.data.subarray(start, start + length);
  }

  string(): Uint8Array {
    return this.raw(this.uint32());
  }

  text(): string {
    return utf8toStringLoose(this.string());
  }

  nameList(): string[] {
    const names = this.text();
    return names === '' ? [] : names.split(',');
  }

  /** The number as big-endian bytes without leading zeros. Nothing in SSH needs a negative one. */
  mpint(): Uint8Array {
    const bytes = this.string();
    if (bytes[0] >= 0x80) throw new MalformedError('a number is negative');
    return withoutLeadingZeros(bytes);
  }

  private advance(length: number): number {
    if (length > this.remaining) throw new MalformedError('a message ends too early');
    this.position += length;
    return this.position - length;
  }
}
