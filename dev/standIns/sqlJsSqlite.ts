import { READ_ONLY, type Sqlite, type SqliteReader, type SqliteWriter } from '@core/ports/sqlite';
import type { Database, InitSqlJsStatic } from 'sql.js';

/** SQLite in memory, for the preview, the probe and tests. */
export const sqlJsSqlite: Sqlite = {
  create: async () => asPort(await openInMemory()),
  // sql.js would keep the very bytes as its file.
  open: async (bytes) => asPort((await openInMemory(new Uint8Array(bytes))).run(READ_ONLY)),
};

async function openInMemory(bytes?: Uint8Array): Promise<Database> {
  // This build carries its WebAssembly inside, so a browser has no second file to find.
  const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');
  return new (await initSqlJs()).Database(bytes);
}

function asPort(database: Database): SqliteReader & SqliteWriter {
  return {
    select: (sql, values) => database.exec(sql, values)[0]?.values ?? [],
    execute: (sql) => database.run(sql),
    executeEach(sql, valueLists) {
      const statement = database.prepare(sql);
      for (const values of valueLists) statement.run(values);
      statement.free();
    },
    copyTo: (write) => write(database.export()),
    close: () => database.close(),
  };
}
