import { CulvertError } from '@core/ports/errors';
import type { SqlClient, SqlRow } from '@core/ports/sqlClient';
import { shownColumns } from '../rows/columns';
import type { OpenTable } from '../rows/RowService';
import { isCut, type Row } from '../rows/row';
import { readCall } from '../rows/statements/calls';
import { RowLayout } from '../rows/statements/RowLayout';
import { selectWholeValues } from '../rows/statements/reads';
import type { ExportFile } from './ExportFile';
import { copyReply } from './sources';

/** Writes the rows that the grid holds, each as soon as the server has sent its cut values whole. One round trip. */
export async function copyCutPage(
  session: SqlClient,
  { table, rows }: { table: OpenTable; rows: Row[] },
  file: ExportFile,
  signal?: AbortSignal,
) {
  const columns = shownColumns(table);
  const cutNames = columns.filter((_, at) => rows.some(({ cells }) => isCut(cells[at]))).map(({ name }) => name);
  const layout = new RowLayout(table);
  const waiting = [...rows];

  function completeNext(values: SqlRow): SqlRow {
    const row = waiting.shift();
    if (!row || !layout.isRow(row.ref, values.slice(cutNames.length))) throw pageChanged();
    return row.cells.map((cell, at) => (isCut(cell) ? values[cutNames.indexOf(columns[at].name)] : cell));
  }

  await file.start(columns);
  const calls = selectWholeValues(table, rows, cutNames).map(readCall);
  await copyReply(session, calls, { add: (found) => file.add(found.map(completeNext)) }, signal);
  if (waiting.length > 0) throw pageChanged();
}

function pageChanged(): CulvertError {
  return new CulvertError('conflict', 'A row of this page is no longer where it was on the server.', {
    hint: 'Refresh the table, then export again.',
  });
}
