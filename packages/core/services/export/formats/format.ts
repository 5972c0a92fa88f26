import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import type { Sqlite } from '@core/ports/sqlite';

/** What a format is asked to write, and where to. */
export interface Target {
  /** Of the table or the result. */
  name: string;
  /** Their names are distinct, and none is empty. */
  columns: SqlColumn[];
  /** A CSV is for another program, not for a spreadsheet. */
  raw: boolean;
  write(bytes: Uint8Array): void;
  sqlite: Sqlite;
}

export interface FormatWriter {
  add(rows: SqlRow[]): void;
  finish(): void | Promise<void>;
  /** Frees what it holds, whether or not it finished. */
  close?(): void;
}

export interface Format {
  mimeType: string;
  start(target: Target): FormatWriter | Promise<FormatWriter>;
}
