/**
 * What crosses to SQLite and back. Some values change on the way, so statements move them in another form:
 * - an integer past 2^53 is rounded: move it as text, with CAST;
 * - text ends at its first U+0000: move it as bytes, with CAST;
 * - empty bytes may be bound as NULL: bind '' and CAST it;
 * - Android binds a whole number as a 64-bit integer, which a larger one does not fit.
 */
export type SqliteValue = string | number | Uint8Array | null;

export interface SqliteReader {
  select(sql: string, values?: SqliteValue[]): SqliteValue[][];
  /** Removes the working copy. */
  close(): void;
}

export interface SqliteWriter {
  execute(sql: string): void;
  /** Runs one statement for each list of values. */
  executeEach(sql: string, valueLists: SqliteValue[][]): void;
  /** Hands over the database's file in pieces. No transaction may be open. */
  copyTo(write: (bytes: Uint8Array) => void): void;
  /** Removes the working copy. */
  close(): void;
}

/** SQLite files. A statement that fails throws SQLite's own error, which the caller has to word. */
export interface Sqlite {
  create(): Promise<SqliteWriter>;
  /** Opens a copy of a file, read only. Bytes that are no database fail at the first `select`. */
  open(bytes: Uint8Array): Promise<SqliteReader>;
}

/** Nothing is written, and the file's own views and triggers may call only harmless functions. */
export const READ_ONLY = 'PRAGMA query_only = ON; PRAGMA trusted_schema = OFF;';
