import { messageOf } from '@core/ports/errors';
import type { SqlValue } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';
import { realText } from '@core/ports/values/numbers';
import MdbReader, { type Column, type ColumnType, type Value } from 'mdb-reader';
import { asDamage, unsupportedFile } from './fileErrors';
import { type Pause, pauseFor, readInPages } from './inSlices';
import type { Source, SourceTable } from './source';

const SMALLEST_PAGE_BYTES = 2048;
const VERSION_OFFSET = 0x14;
const ACCESS_97 = 0;
const CODE_PAGE_OFFSET = 0x3c;
/** The number 1252 under the fixed mask that covers every Access file's header. */
const MASKED_WESTERN_CODE_PAGE = 0x469f;

const DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

const TYPES: Partial<Record<ColumnType, SqlType>> = {
  boolean: { name: 'bit' },
  byte: { name: 'tinyint' },
  integer: { name: 'smallint' },
  long: { name: 'int' },
  bigint: { name: 'bigint' },
  currency: { name: 'money' },
  float: { name: 'real' },
  double: { name: 'float' },
  datetime: { name: 'datetime2', scale: 3 },
  datetimextended: { name: 'datetime2', scale: 7 },
  text: { name: 'nvarchar', length: 255 },
  memo: { name: 'nvarchar', length: 'max' },
  binary: { name: 'varbinary', length: 'max' },
  ole: { name: 'varbinary', length: 'max' },
  repid: { name: 'uniqueidentifier' },
};

export function openAccess(fileName: string, bytes: Uint8Array): Source {
  if (bytes.length % SMALLEST_PAGE_BYTES !== 0) throw asDamage(fileName);
  return {
    fileName,
    tableNames: openReader(fileName, bytes).getTableNames(),
    read: (name, _layout, signal) =>
      readTable(openReader(fileName, bytes), name, pauseFor(signal)).catch((error) => {
        throw asDamage(fileName, error);
      }),
  };
}

function openReader(fileName: string, bytes: Uint8Array): MdbReader {
  // The reader overwrites GUIDs and negative amounts as it reads them, so each reading gets its own copy.
  const copy = Buffer.from(bytes);
  const locked = unsupportedFile(`${fileName} is protected by a password.`, 'Save a copy without one in Access.');
  try {
    const reader = new MdbReader(copy);
    if (reader.getPassword()) throw locked;
    if (copy[VERSION_OFFSET] !== ACCESS_97 || copy.readUInt16LE(CODE_PAGE_OFFSET) === MASKED_WESTERN_CODE_PAGE) {
      return reader;
    }
  } catch (error) {
    throw messageOf(error) === 'Wrong password' ? locked : asDamage(fileName, error);
  }
  throw unsupportedFile(
    `${fileName} is an Access 97 file whose text is not Western European.`,
    'Convert it to a newer format in Access.',
  );
}

async function readTable(reader: MdbReader, name: string, pause: Pause): Promise<SourceTable> {
  const table = reader.getTable(name);
  const readable = table.getColumns().filter((column) => !column.calculated && typeOf(column));
  const names = readable.map((column) => column.name);
  const rows = await readInPages(pause, (rowOffset, rowLimit) =>
    table
      .getData({ columns: names, rowOffset, rowLimit })
      .map((record) => readable.map((column) => exactValue(column.type, record[column.name]))),
  );
  return {
    name,
    columns: readable.map((column) => ({ name: column.name, type: typeOf(column) })),
    rows,
    unreadable: table.getColumnNames().filter((column) => !names.includes(column)),
  };
}

function typeOf({ type, precision, scale }: Column): SqlType | undefined {
  return type === 'numeric' ? { name: 'decimal', precision, scale } : TYPES[type];
}

export function exactValue(type: ColumnType, value: Value): SqlValue {
  if (value === null) return null;
  if (value instanceof Uint8Array) return new Uint8Array(value);
  if (value instanceof Date) return dateText(value);
  if (type === 'boolean') return value ? '1' : '0';
  if (type === 'float') return realText(Number(value));
  if (type === 'datetimextended') return String(value).replace(/^(\d+)\.(\d+)\.(.+)00$/, '$1-$2-$3');
  return String(value);
}

/** Before day zero, Access counts days backwards and the time of day forwards. The reader counts both backwards. */
function dateText(date: Date): string {
  const backwardsTime = Math.min(0, (date.getTime() - DAY_ZERO) % DAY_MS);
  return new Date(date.getTime() - 2 * backwardsTime).toISOString().replace('T', ' ').replace('Z', '');
}
