import { CulvertError } from '@core/ports/errors';
import { malformed } from '../errors';
import { ByteReader } from './byteReader';
import { concat } from './concat';

const MEGABYTE = 1024 * 1024;
export const MAX_ROW_BYTES = 128 * MEGABYTE;
/** The longest stretch that may be read again. Metadata for the 4,096 columns that a SELECT may have fits. */
const MAX_UNFINISHED_BYTES = 4 * MEGABYTE;

/** Thrown by a read whose bytes have not arrived yet. There is only one, since making an error is slow. */
export const NEEDS_MORE = new Error('The rest of the token has not arrived.');

/**
 * Reads a reply that is still arriving, so that decoders can be synchronous. A read past the end throws `NEEDS_MORE`,
 * and after `append` reading starts again at the checkpoint.
 */
export class StreamReader extends ByteReader {
  /** Whoever keeps what it has read so far moves this up to `position`. */
  checkpoint = 0;
  private rowBytes = 0;

  constructor() {
    super(new Uint8Array(0));
  }

  append(parts: Uint8Array[]): void {
    const unfinished = this.data.subarray(this.checkpoint);
    if (unfinished.length > MAX_UNFINISHED_BYTES) throw malformed('a token does not end');
    this.data = concat([unfinished, ...parts]);
    this.view = new DataView(this.data.buffer);
    this.end = this.data.length;
    this.position = 0;
    this.checkpoint = 0;
  }

  /** Leaves the last token behind, and reads the type of the next. */
  startToken(): number {
    const start = this.position;
    this.checkpoint = start;
    this.rowBytes = 0;
    if (start >= this.end) this.runOut();
    this.position = start + 1;
    return this.data[start];
  }

  /** Counts a large value against its row's limit, before the bytes arrive. */
  reserve(length: number): void {
    this.rowBytes += length;
    if (this.rowBytes <= MAX_ROW_BYTES) return;
    throw new CulvertError('tooLarge', `A row of the result is larger than ${MAX_ROW_BYTES / MEGABYTE} MB.`, {
      hint: 'Leave out the large columns, or read them in parts with SUBSTRING.',
    });
  }

  protected override runOut(): never {
    throw NEEDS_MORE;
  }
}
