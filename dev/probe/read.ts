import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { CulvertError } from '@core/ports/errors';
import { openSource } from '@core/services/import/openSource';
import { newColumn } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import { interpret, type Reading } from '@core/services/import/reading';
import { likeliestSamples, type Source } from '@core/services/import/source';
import { exactText } from '@core/values/exactText';
import { sqlJsSqlite } from '../standIns/sqlJsSqlite';
import type { Command } from './command';

/** chardet calls most short files with English headers Western. Words with any of these are seldom that. */
const RARE_IN_WESTERN = /[\u0080-\u009fðýþ]|[\u00a1-\u00ff]{3}|[\u0080-\uffff]{4}/i;

export const read: Command = {
  parameters: ['FILE'],
  async run(path) {
    const file = { name: basename(path), size: (await stat(path)).size, read: () => readFile(path) };
    const source = await openSource(file, sqlJsSqlite);
    const tables = [];
    const notes = notesOnEncoding(source);
    for (const name of source.tableNames) {
      const reading = await interpret(await source.read(name, {}));
      tables.push(asNewTable(reading));
      notes.push(...reading.notes);
    }
    return notes.length > 0 ? { tables, notes } : { tables };
  },
};

/** Nobody is here to pick a spelling, so the likeliest is printed and the others are named. */
function notesOnEncoding(source: Source): string[] {
  const samples = likeliestSamples(source);
  if (samples.length === 0) return [];
  const [taken, ...others] = samples.map(({ words, encoding }) => `“${words}” in ${encoding}`);
  const note = `The encoding is a guess: ${taken}. It could also be ${others.join(' or ')}.`;
  const [{ encoding, words }] = samples;
  if (encoding === 'windows-1252' && RARE_IN_WESTERN.test(words)) throw ambiguous(note, 'encoding');
  return [note];
}

/** It fails where the wizard would ask any other question, or refuse a value. */
function asNewTable(reading: Reading) {
  const { table } = reading;
  const { units, totals, decimalMark, dateOrder } = reading.doubts;
  const extraRows = units ?? totals;
  if (extraRows) throw new CulvertError('needsUser', extraRows, { hint: 'The import wizard can leave that out.' });
  if (decimalMark) throw ambiguous(decimalMark, 'decimal mark');
  if (dateOrder) throw ambiguous(dateOrder, 'date order');

  const { columns, rows, refusals } = previewOf(reading, reading.columns.map(newColumn), table.rows.length);
  if (refusals.length > 0) throw new CulvertError('invalid', `${refusals[0].place}, ${refusals[0].message}`);
  return {
    name: table.name,
    columns: columns.map(({ name, declaredType }) => ({ name, sqlType: declaredType })),
    rows: rows.map((row) => row.map((value, at) => (value === null ? null : exactText(columns[at].type, value)))),
  };
}

function ambiguous(doubt: string, setting: string): CulvertError {
  return new CulvertError('needsUser', doubt, { hint: `The ${setting} is ambiguous: choose it in the import wizard.` });
}
