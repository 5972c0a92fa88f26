import type { SqlRow } from '@core/ports/sqlClient';
import type { StreamReader } from '../bytes/streamReader';
import type { ValueReader } from '../types/dataType';

/** Reads the ROW and NBCROW tokens ([MS-TDS] 2.2.7.20, 2.2.7.15) of one result set. */
export class RowReader {
  /** Where the bytes ran out. The next call goes on from that column. */
  private unfinished?: { row: SqlRow; nullBitmap?: Uint8Array; column: number };
  private readonly nulls: SqlRow;

  constructor(private readonly readers: ValueReader[]) {
    this.nulls = readers.map(() => null);
  }

  read(input: StreamReader, hasNullBitmap: boolean): SqlRow {
    if (this.unfinished) {
      const { row, nullBitmap, column } = this.unfinished;
      this.unfinished = undefined;
      return this.fill(input, row, nullBitmap, column);
    }
    const nullBitmap = hasNullBitmap ? input.bytes(Math.ceil(this.readers.length / 8)) : undefined;
    return this.fill(input, this.nulls.slice(), nullBitmap, 0);
  }

  private fill(input: StreamReader, row: SqlRow, nullBitmap: Uint8Array | undefined, firstColumn: number): SqlRow {
    const { readers } = this;
    const count = readers.length;
    let column = firstColumn;
    try {
      for (; column < count; column++) {
        if (nullBitmap !== undefined && nullBitmap[column >> 3] & (1 << (column & 7))) continue;
        input.checkpoint = input.position;
        row[column] = readers[column](input);
      }
    } catch (error) {
      this.unfinished = { row, nullBitmap, column };
      throw error;
    }
    return row;
  }
}
