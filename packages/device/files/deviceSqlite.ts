import { READ_ONLY, type Sqlite, type SqliteReader, type SqliteValue, type SqliteWriter } from '@core/ports/sqlite';
import { File, FileMode } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { createOutgoingFile } from './outgoingFile';

const NAME = 'working.sqlite';
const PIECE_BYTES = 1024 * 1024;

export const deviceSqlite: Sqlite = {
  create: async () => openWorkingCopy(),
  async open(bytes) {
    const copy = openWorkingCopy(bytes);
    copy.execute(READ_ONLY);
    return copy;
  },
};

/** It lies in the outbox, which is swept of what a crash leaves behind. */
function openWorkingCopy(bytes?: Uint8Array): SqliteReader & SqliteWriter {
  const file = createOutgoingFile(NAME, 'application/vnd.sqlite3');
  let database: SQLiteDatabase;
  try {
    if (bytes) file.write(bytes);
    database = openDatabaseSync(NAME, { useNewConnection: true }, file.uri.slice(0, -NAME.length));
  } catch (error) {
    file.discard();
    throw error;
  }

  function withStatement<Result>(sql: string, use: (statement: SQLiteStatement) => Result): Result {
    const statement = database.prepareSync(sql);
    try {
      return use(statement);
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    select: (sql, values = []) =>
      withStatement(sql, (statement) =>
        statement.executeForRawResultSync<Record<string, SqliteValue>>(values).getAllSync(),
      ),
    execute: (sql) => database.execSync(sql),
    executeEach: (sql, valueLists) =>
      withStatement(sql, (statement) => {
        for (const values of valueLists) statement.executeSync(values);
      }),
    copyTo: (write) => readInPieces(new File(file.uri), write),
    close() {
      database.closeSync();
      file.discard();
    },
  };
}

function readInPieces(file: File, write: (bytes: Uint8Array) => void): void {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let left = file.size; left > 0; left -= PIECE_BYTES) write(handle.readBytes(Math.min(left, PIECE_BYTES)));
  } finally {
    handle.close();
  }
}
