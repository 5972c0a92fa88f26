import { CulvertError } from '@core/ports/errors';
import type { SqlClient, SqlEvent, SqlMessage, SqlRow, SqlValue } from '@core/ports/sqlClient';
import { distinctNames } from '@core/results/distinctNames';
import { ServerError } from '@core/results/fetchReply';
import { formatCount } from '@core/values/formatCount';
import { formatSize } from '@core/values/formatSize';
import { bytesToHex } from '@noble/hashes/utils.js';
import { MAX_RESULT_CHARACTERS, MAX_ROWS } from './limits';
import type { ScriptParameter, ToSandbox } from './sandbox/messages';
import { toSqlParameter } from './toSqlParameter';

export interface ScriptQuery {
  sql: string;
  parameters: ScriptParameter[];
}

interface Receiver {
  send(message: ToSandbox): void;
  log(text: string): void;
  signal: AbortSignal;
}

/** Runs a script's query and hands its rows on. It throws unless every result set came whole. */
export async function answerQuery(client: SqlClient, query: ScriptQuery, { send, log, signal }: Receiver) {
  const errors: SqlMessage[] = [];
  const total = { rows: 0, characters: 0 };
  let isBrokenOff = false;

  function writeCell(value: SqlValue) {
    if (value === null) return null;
    const text = typeof value === 'string' ? value : bytesToHex(value);
    total.characters += text.length;
    if (total.characters > MAX_RESULT_CHARACTERS) throw tooLarge(formatSize(MAX_RESULT_CHARACTERS));
    return typeof value === 'string' ? text : { hex: text };
  }

  function sendRows(rows: SqlRow[]) {
    total.rows += rows.length;
    if (total.rows > MAX_ROWS) throw tooLarge(`${formatCount(MAX_ROWS)} rows`);
    send({ kind: 'rows', rows: rows.map((row) => row.map(writeCell)) });
  }

  function onEvent(event: SqlEvent) {
    if (event.kind === 'columns') {
      const names = distinctNames(event.columns.map(({ name }) => name));
      send({ kind: 'columns', names, types: event.columns.map(({ type }) => type.name) });
    }
    if (event.kind === 'rows') sendRows(event.rows);
    if (event.kind === 'uncountedEnd' && !event.whole) isBrokenOff = true;
    if (event.kind === 'message' && event.message.kind === 'info') log(event.message.text);
    if (event.kind === 'message' && event.message.kind === 'error') errors.push(event.message);
  }

  const parameters = query.parameters.map(toSqlParameter);
  // Only a plain batch leaves its transaction, SET options and temp tables for the next query.
  await client.query(parameters.length === 0 ? query.sql : [{ sql: query.sql, parameters }], { onEvent, signal });
  if (errors.length > 0) throw new ServerError(errors);
  if (isBrokenOff) throw new CulvertError('server', 'The server broke the result off before its last row.');
}

function tooLarge(limit: string): CulvertError {
  return new CulvertError('tooLarge', `The result has more than ${limit}, so the query was cancelled.`, {
    hint: 'Narrow it, or read it in pages.',
  });
}
