import { StagedError } from '@core/ports/errors';
import type { SqlClient, SqlMessage, SqlRequest, SqlValue } from '@core/ports/sqlClient';
import type { ResultSet } from './resultSet';

/** The server refused one of the app's own statements. */
export class ServerError extends StagedError {
  constructor(readonly errors: SqlMessage[]) {
    super('query', 'server', errors.map((error) => error.text).join('\n'));
  }
}

export interface Reply {
  resultSets: ResultSet[];
  /** Output parameters by name. */
  outputs: Map<string, SqlValue>;
}

/** Runs one of the app's own requests, whose reply is known to be small, and fails if the server reports an error. */
export async function fetchReply(client: SqlClient, request: SqlRequest, signal?: AbortSignal): Promise<Reply> {
  const reply: Reply = { resultSets: [], outputs: new Map() };
  const errors: SqlMessage[] = [];
  await client.query(request, {
    signal,
    onEvent(event) {
      if (event.kind === 'columns') reply.resultSets.push({ columns: event.columns, rows: [], truncated: false });
      if (event.kind === 'output') reply.outputs.set(event.name, event.value);
      if (event.kind === 'message' && event.message.kind === 'error') errors.push(event.message);
      if (event.kind === 'rows') {
        const { rows } = reply.resultSets[reply.resultSets.length - 1];
        for (const row of event.rows) rows.push(row);
      }
    },
  });
  if (errors.length > 0) throw new ServerError(errors);
  return reply;
}
