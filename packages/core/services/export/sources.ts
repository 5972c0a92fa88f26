import { StagedError } from '@core/ports/errors';
import { Pacer } from '@core/ports/pacer';
import type { SqlClient, SqlRequest } from '@core/ports/sqlClient';
import { ServerError } from '@core/results/fetchReply';
import type { ResultSet } from '@core/results/resultSet';
import type { ExportFile } from './ExportFile';

/** Between two slices the screen gets its turn, to show progress and take a Cancel. */
const CELLS_IN_A_SLICE = 20_000;

export type LoadedRows = Pick<ResultSet, 'columns' | 'rows'>;

export async function copyLoadedRows({ columns, rows }: LoadedRows, file: ExportFile): Promise<void> {
  await file.start(columns);
  const pacer = new Pacer();
  const step = Math.ceil(CELLS_IN_A_SLICE / columns.length);
  for (let start = 0; start < rows.length; start += step) {
    file.add(rows.slice(start, start + step));
    await pacer.pause();
  }
}

interface RowSink {
  start?: ExportFile['start'];
  add: ExportFile['add'];
}

/** Rows go to the file as they arrive, and none is kept. It fails unless the server sent them all. */
export async function copyReply(session: SqlClient, request: SqlRequest, file: RowSink, signal?: AbortSignal) {
  // The server's reason for breaking off may come later, and is the better error.
  let isBrokenOff = false;
  await session.query(request, {
    signal,
    onEvent(event) {
      if (event.kind === 'columns') return file.start?.(event.columns);
      if (event.kind === 'rows') file.add(event.rows);
      if (event.kind === 'uncountedEnd' && !event.whole) isBrokenOff = true;
      if (event.kind === 'message' && event.message.kind === 'error') throw new ServerError([event.message]);
    },
  });
  if (isBrokenOff) throw new StagedError('query', 'server', 'The server stopped before it had sent every row.');
}
