import { CulvertError, messageOf } from '@core/ports/errors';
import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import type { SqliteValue } from '@core/ports/sqlite';
import { familyOf, formatSqlType, type SqlTypeFamily } from '@core/ports/sqlType';
import { valueText } from '@core/values/valueText';
import { type CellWriter, NOT_UTF8, refusing, rowConverter } from './cells';
import type { Format } from './format';

/** How values reach one of SQLite's storage classes unchanged. The port says what would spoil them. */
interface Storage {
  name: string;
  placeholder: string;
  bind: CellWriter<SqliteValue[]>;
  nulls: null[];
}

/** Scaling by a power of two is exact, and takes a huge whole number out of the range that Android would clamp. */
const SHRINK = 2 ** -1000;

const cast = (name: string, bind: CellWriter<SqliteValue>): Storage => ({
  name,
  placeholder: `CAST(? AS ${name})`,
  bind: (value) => [bind(value)],
  nulls: [null],
});

const INTEGER = cast('INTEGER', valueText);
const BLOB = cast('BLOB', (value) => (value.length === 0 ? '' : value));
const TEXT = cast('TEXT', (value) => {
  const text = refusing(NOT_UTF8, valueText(value));
  return text.includes('\0') ? new TextEncoder().encode(text) : text;
});
const REAL: Storage = {
  name: 'REAL',
  placeholder: '? / ?',
  bind(value) {
    const scale = Math.abs(Number(value)) > Number.MAX_SAFE_INTEGER ? SHRINK : 1;
    return [Number(value) * scale, scale];
  },
  nulls: [null, null],
};
const TEXT_OR_BLOB: Storage = {
  name: TEXT.name,
  placeholder: `COALESCE(${TEXT.placeholder}, ${BLOB.placeholder})`,
  bind: (value) => (typeof value === 'string' ? [...TEXT.bind(value), null] : [null, ...BLOB.bind(value)]),
  nulls: [null, null],
};

const STORAGES: Partial<Record<SqlTypeFamily, Storage>> = {
  bit: INTEGER,
  integer: INTEGER,
  float: REAL,
  binary: BLOB,
  spatial: BLOB,
  clr: BLOB,
  variant: TEXT_OR_BLOB,
};

const storageOf = ({ type }: SqlColumn) => STORAGES[familyOf(type)] ?? TEXT;
const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

/** A type such as `decimal(19,4) TEXT` tells an import what the column was, and keeps SQLite from rounding it. */
function definition(column: SqlColumn): string {
  return `${quoted(column.name)} "${formatSqlType(column.type)} ${storageOf(column).name}"`;
}

function explained(work: () => void): void {
  try {
    work();
  } catch (cause) {
    if (cause instanceof CulvertError) throw cause;
    throw new CulvertError('storage', `The SQLite file could not be written: ${messageOf(cause)}`, {
      hint: 'Check that the phone has free storage, or choose another format.',
      cause,
    });
  }
}

export const sqlite: Format = {
  mimeType: 'application/vnd.sqlite3',
  async start({ name, columns, write, sqlite }) {
    // SQLite keeps names that start with `sqlite_` for itself.
    const table = quoted(name.replace(/^sqlite_/i, '_$&'));
    const storages = columns.map(storageOf);
    const insert = `INSERT INTO ${table} VALUES (${storages.map(({ placeholder }) => placeholder).join(', ')})`;
    const convert = rowConverter(columns, (column) => storageOf(column).bind);
    const valuesOf = (row: SqlRow) => convert(row).flatMap((values, at) => values ?? storages[at].nulls);

    const database = await sqlite.create();
    try {
      explained(() => database.execute(`BEGIN; CREATE TABLE ${table} (${columns.map(definition).join(', ')});`));
    } catch (error) {
      database.close();
      throw error;
    }
    return {
      add: (rows) => explained(() => database.executeEach(insert, rows.map(valuesOf))),
      finish() {
        explained(() => database.execute('COMMIT;'));
        database.copyTo(write);
      },
      close: () => database.close(),
    };
  },
};
