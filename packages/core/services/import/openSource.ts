import { CulvertError } from '@core/ports/errors';
import type { PickedFile } from '@core/ports/files';
import type { Sqlite } from '@core/ports/sqlite';
import { formatSize } from '@core/values/formatSize';
import { formatOf } from '../blobs/formatOf';
import { unsupportedFile } from './fileErrors';
import { openSqlite } from './openSqlite';
import type { Source } from './source';

const MEGABYTE = 1024 * 1024;
export const MAX_CSV_BYTES = 50 * MEGABYTE;
export const MAX_DATABASE_BYTES = 100 * MEGABYTE;

const SIGNATURE_BYTES = 20;
const CSV_NAME = /\.(csv|tsv|tab|txt)$/i;
const DATABASE_NAME = /\.(mdb|accdb|db3?|sqlite3?)$/i;
const OTHER_NAME = /\.(xls[xmb]?|ods|numbers|docx?|rtf|(nd)?json|jsonl|xml|html?|sql|parquet|bak)$/i;
/** An old Office document, JSON, or a web page that was saved in place of a download. */
const OTHER_START = /^(\xd0\xcf.\xe0|(\xef\xbb\xbf)?\s*((\[\s*)?\{\s*"|<(\?xml|!doctype|html|table)))/i;

// Their libraries are large, so each is loaded by the first file that needs it.
const loadAccess = (): typeof import('./openAccess') => require('./openAccess');
const loadCsv = (): typeof import('./csv/openCsv') => require('./csv/openCsv');

/** Reads a picked file, and goes by its first bytes, since a SQLite file may have any name. */
export async function openSource(file: Omit<PickedFile, 'discard'>, sqlite: Sqlite): Promise<Source> {
  checkSize(file, CSV_NAME.test(file.name) ? MAX_CSV_BYTES : MAX_DATABASE_BYTES);
  const source = await openBytes(file.name, await file.read(), sqlite);
  if (source.tableNames.length > 0) return source;
  throw new CulvertError('invalid', `${file.name} holds no tables.`, {
    hint: 'Views, queries and linked tables are not imported.',
  });
}

async function openBytes(name: string, bytes: Uint8Array, sqlite: Sqlite): Promise<Source> {
  if (bytes.length === 0) throw new CulvertError('invalid', `${name} is empty.`);
  const start = bytes.subarray(0, SIGNATURE_BYTES);
  const signature = String.fromCharCode(...start);
  if (signature.startsWith('SQLite format 3\0')) return openSqlite(name, bytes, sqlite);
  if (/Standard (Jet|ACE) DB\0/.test(signature)) return loadAccess().openAccess(name, bytes);

  if (DATABASE_NAME.test(name)) {
    throw unsupportedFile(
      `${name} is encrypted, damaged or not a database.`,
      'Open it in the program that made it, and save a copy without a password.',
    );
  }
  if (OTHER_NAME.test(name) || OTHER_START.test(signature) || !['txt', 'bin'].includes(formatOf(start).extension)) {
    throw unsupportedFile(
      `${name} is not a CSV, SQLite or Access file.`,
      'Save a spreadsheet as CSV, or unpack an archive.',
    );
  }
  checkSize({ name, size: bytes.length }, MAX_CSV_BYTES);
  return loadCsv().openCsv(name, bytes);
}

function checkSize({ name, size }: { name: string; size: number }, limit: number): void {
  if (size <= limit) return;
  throw new CulvertError('tooLarge', `${name} is over the limit of ${formatSize(limit)}.`, {
    hint: 'Split it into smaller files.',
  });
}
