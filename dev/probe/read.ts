import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { CulvertError } from '@core/ports/errors';
import { openSource } from '@core/services/import/openSource';
import { newColumn } from '@core/services/import/plan';
import { previewOf } from '@core/services/import/preview';
import { interpret } from '@core/services/import/reading';
import type { SourceTable } from '@core/services/import/source';
import { exactText } from '@core/values/exactText';
import { sqlJsSqlite } from '../standIns/sqlJsSqlite';
import type { Command } from './command';

export const read: Command = {
  parameters: ['FILE'],
  async run(path) {
    const file = { name: basename(path), size: (await stat(path)).size, read: () => readFile(path) };
    const source = await openSource(file, sqlJsSqlite);
    const tables = [];
    for (const name of source.tableNames) tables.push(await asNewTable(await source.read(name, {})));
    return { tables };
  },
};

/** It fails where the wizard would ask a question or refuse a value. */
async function asNewTable(table: SourceTable) {
  const reading = await interpret(table);
  const { decimalMark, dateOrder } = reading.doubts;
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
