import { concat } from '../../bytes/concat';
import { NEEDS_MORE, type StreamReader } from '../../bytes/streamReader';

/** Gathers a value that spans many reads. It keeps what has arrived, so no byte is looked at twice. */
export class LargeValue {
  length = 0;
  private readonly pieces: Uint8Array[] = [];
  private awaited = 0;

  /** Announces that the next `length` bytes belong to the value. */
  expect(length: number): void {
    this.awaited = length;
    this.length += length;
  }

  /** Takes the announced bytes, and throws `NEEDS_MORE` while some are missing. */
  gather(input: StreamReader): void {
    const available = Math.min(this.awaited, input.remaining);
    if (available > 0) this.pieces.push(input.bytes(available));
    this.awaited -= available;
    input.checkpoint = input.position;
    if (this.awaited > 0) throw NEEDS_MORE;
  }

  /** May be a view of the reply. */
  bytes(): Uint8Array {
    return this.pieces.length === 1 ? this.pieces[0] : concat(this.pieces);
  }
}
