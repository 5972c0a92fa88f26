import { malformed } from '../errors';
import { decodeUtf16 } from '../text/utf16';

/** Reads the basic types of [MS-TDS] 2.2.5.1. Numbers are little-endian unless the name says otherwise. */
export class ByteReader {
  position = 0;
  /** For reading at a position that `skip` gave. */
  view: DataView;
  protected end: number;

  constructor(protected data: Uint8Array) {
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
    this.end = data.length;
  }

  get remaining(): number {
    return this.end - this.position;
  }

  /** Moves past `length` bytes and gives the position of the first. */
  skip(length: number): number {
    const start = this.position;
    if (start + length > this.end) this.runOut();
    this.position = start + length;
    return start;
  }

  /** Moves past a length of one byte and that many bytes, and gives the position of the first of those. */
  skipBVarbyte(): number {
    const start = this.position + 1;
    if (start > this.end) this.runOut();
    const end = start + this.data[start - 1];
    if (end > this.end) this.runOut();
    this.position = end;
    return start;
  }

  uint8(): number {
    if (this.position >= this.end) this.runOut();
    return this.data[this.position++];
  }

  uint16(): number {
    const at = this.skip(2);
    return this.data[at] | (this.data[at + 1] << 8);
  }

  uint16BigEndian(): number {
    return this.view.getUint16(this.skip(2));
  }

  uint32(): number {
    return this.view.getUint32(this.skip(4), true);
  }

  uint64(): bigint {
    return this.view.getBigUint64(this.skip(8), true);
  }

  int32(): number {
    return this.view.getInt32(this.skip(4), true);
  }

  /** Exact up to 2^53, which is enough for a length, and far quicker than a bigint. */
  length64(): number {
    const at = this.skip(8);
    return this.view.getUint32(at, true) + this.view.getInt32(at + 4, true) * 2 ** 32;
  }

  /** A view, not a copy. */
  bytes(length: number): Uint8Array {
    const start = this.skip(length);
    return this.data.subarray(start, start + length);
  }

  bVarchar(): string {
    return decodeUtf16(this.bytes(2 * this.uint8()));
  }

  usVarchar(): string {
    return decodeUtf16(this.bytes(2 * this.uint16()));
  }

  /** A reader for a part that starts with its own length in two bytes. */
  section(): ByteReader {
    return new ByteReader(this.bytes(this.uint16()));
  }

  protected runOut(): never {
    throw malformed('a field runs past the end of its part');
  }
}
