import type { SqlClient, SqlColumn, SqlEvent, SqlMessage, SqlRequest, SqlRow } from '@core/ports/sqlClient';

export async function eventsOf(client: SqlClient, request: SqlRequest, signal?: AbortSignal): Promise<SqlEvent[]> {
  const events: SqlEvent[] = [];
  await client.query(request, { onEvent: (event) => void events.push(event), signal });
  return events;
}

export function rowsIn(events: SqlEvent[]): SqlRow[] {
  return events.flatMap((event) => (event.kind === 'rows' ? event.rows : []));
}

export function columnsIn(events: SqlEvent[]): SqlColumn[] {
  return events.flatMap((event) => (event.kind === 'columns' ? event.columns : []));
}

export function messagesIn(events: SqlEvent[]): SqlMessage[] {
  return events.flatMap((event) => (event.kind === 'message' ? [event.message] : []));
}

/** The rows of all the request's result sets. An error from the server is thrown. */
export async function rowsOf(client: SqlClient, request: SqlRequest): Promise<SqlRow[]> {
  const events = await eventsOf(client, request);
  const error = messagesIn(events).find(({ kind }) => kind === 'error');
  if (error) throw new Error(`Error ${error.number}: ${error.text}`);
  return rowsIn(events);
}
