import type { SqlRow } from '@core/ports/sqlClient';
import type { StreamReader } from '../bytes/streamReader';
import type { ValueReader } from '../types/dataType';

/** Reads the ROW and NBCROW tokens ([MS-TDS] 2.2.7.20, 2.2.7.15) of one result set. */
export class RowReader {
  // When the bytes run out, these keep the place, and the next call goes on from the same column.
  private row?: SqlRow;
  private nullBitmap?: Uint8Array;
  private column = 0;

  constructor(private readonly readers: ValueReader[]) {}

  read(input: StreamReader, hasNullBitmap: boolean): SqlRow {
    const { readers } = this;
    const count = readers.length;
    if (!this.row) {
      this.nullBitmap = hasNullBitmap ? input.bytes(Math.ceil(count / 8)) : undefined;
      this.row = new Array(count);
      this.column = 0;
    }

    const { row, nullBitmap } = this;
    for (let column = this.column; column < count; column++) {
      this.column = column;
      input.checkpoint = input.position;
      const isNull = nullBitmap && nullBitmap[column >> 3] & (1 << (column & 7));
      row[column] = isNull ? null : readers[column](input);
    }
    this.row = undefined;
    return row;
  }
}
