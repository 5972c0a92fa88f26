import { CulvertError } from '@core/ports/errors';
import type { SqlValue } from '@core/ports/sqlClient';
import type { Sqlite, SqliteReader, SqliteValue } from '@core/ports/sqlite';
import type { SqlType } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { asDamage } from './fileErrors';
import { type Pause, pauseFor, readInPages } from './inSlices';
import type { Source, SourceTable } from './source';

const LIST_TABLES = `
  SELECT name FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND substr(name, 1, 7) <> 'sqlite_'
  ORDER BY name`;

const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

export async function openSqlite(fileName: string, bytes: Uint8Array, sqlite: Sqlite): Promise<Source> {
  async function withDatabase<Result>(use: (database: SqliteReader) => Promise<Result> | Result): Promise<Result> {
    let database: SqliteReader | undefined;
    try {
      database = await sqlite.open(bytes);
      return await use(database);
    } catch (error) {
      throw asDamage(fileName, error);
    } finally {
      database?.close();
    }
  }

  return {
    fileName,
    tableNames: await withDatabase((database) => database.select(LIST_TABLES).map(([name]) => String(name))),
    read: (name, _layout, signal) => withDatabase((database) => readTable(database, name, pauseFor(signal))),
  };
}

async function readTable(database: SqliteReader, name: string, pause: Pause): Promise<SourceTable> {
  const columns = database
    .select('SELECT name, type FROM pragma_table_xinfo(?)', [name])
    .map(([column, declared]) => ({ name: String(column), type: typeOf(String(declared)) }));
  const [[encoding]] = database.select('PRAGMA encoding');
  const decoder = new TextDecoder(String(encoding), { fatal: true, ignoreBOM: true });
  const select = `SELECT ${columns.map((column) => exactly(quoted(column.name)))} FROM ${quoted(name)} NOT INDEXED`;

  function readValue(column: string, storage: SqliteValue, value: SqliteValue): SqlValue {
    if (storage === 'null') return null;
    if (storage === 'integer' || storage === 'real') return String(value);
    const bytes = value instanceof Uint8Array ? value : new Uint8Array();
    try {
      return storage === 'text' ? decoder.decode(bytes) : bytes;
    } catch (cause) {
      throw new CulvertError('damaged', `The column ${column} holds text that is not ${encoding}.`, { cause });
    }
  }

  const rows = await readInPages(pause, (offset, limit) =>
    database
      .select(`${select} LIMIT ${limit} OFFSET ${offset}`)
      .map((row) => columns.map((column, at) => readValue(column.name, row[2 * at], row[2 * at + 1]))),
  );
  return { name, columns, rows, unreadable: [] };
}

/** Selects a value's storage class, and the value in the form that crosses the port unchanged. */
function exactly(column: string): string {
  return `typeof(${column}),
    CASE typeof(${column})
      WHEN 'integer' THEN CAST(${column} AS TEXT)
      WHEN 'text' THEN CAST(${column} AS BLOB)
      ELSE ${column}
    END`;
}

/** Our own exports declare the SQL Server type, as in `money TEXT`. Other declarations promise little. */
function typeOf(declared: string): SqlType | undefined {
  const [, exported] = /^(.+) (?:TEXT|INTEGER|REAL|BLOB)$/.exec(declared) ?? [];
  if (exported && exported !== 'udt') return parseSqlType(exported);
  return /^(REAL|FLOAT|DOUBLE)/i.test(declared) ? { name: 'float' } : undefined;
}
