import type { SqlRow } from '@core/ports/sqlClient';
import type { StreamReader } from '../bytes/streamReader';
import type { ValueReader } from '../types/dataType';
import { TokenType } from './token';

const { ROW, NBCROW } = TokenType;
const BITS = [0, 1, 2, 3, 4, 5, 6, 7];
/** For each byte of a null bitmap, which of its eight columns have a value. */
const CLEAR_BITS = Array.from({ length: 0x100 }, (_, byte) => BITS.filter((bit) => (byte & (1 << bit)) === 0));

/** Reads the ROW and NBCROW tokens ([MS-TDS] 2.2.7.20, 2.2.7.15) of one result set. */
export class RowReader {
  /** Where the bytes ran out. The next call goes on from that cell. */
  private unfinished?: { row: SqlRow; columns: number[]; at: number };
  private readonly nulls: SqlRow;
  private readonly allColumns: number[];

  constructor(private readonly readers: ValueReader[]) {
    this.nulls = readers.map(() => null);
    this.allColumns = [...readers.keys()];
  }

  get isInsideRow(): boolean {
    return this.unfinished !== undefined;
  }

  /** Reads rows until another token comes, or the bytes run out. */
  readInto(rows: SqlRow[], input: StreamReader): void {
    const { readers, nulls, allColumns } = this;
    let { row, columns = allColumns, at = 0 } = this.unfinished ?? {};
    try {
      for (;;) {
        if (row === undefined) {
          const type = input.startToken();
          if (type !== ROW && type !== NBCROW) break;
          columns = type === ROW ? allColumns : this.readColumnsWithValues(input);
          row = nulls.slice();
          at = 0;
        }
        for (const count = columns.length; at < count; at++) {
          const column = columns[at];
          input.checkpoint = input.position;
          row[column] = readers[column](input);
        }
        rows.push(row);
        row = undefined;
      }
      input.position = input.checkpoint;
    } finally {
      this.unfinished = row && { row, columns, at };
    }
  }

  private readColumnsWithValues(input: StreamReader): number[] {
    const count = this.readers.length;
    const columns: number[] = [];
    for (let first = 0; first < count; first += 8) {
      const bits = CLEAR_BITS[input.uint8()];
      for (let at = 0; at < bits.length && first + bits[at] < count; at++) columns.push(first + bits[at]);
    }
    return columns;
  }
}
