import type { SqlColumn, SqlParameter, SqlRow, SqlValue } from '@core/ports/sqlClient';
import { findNamed } from './catalog';
import { SqlError } from './errors';
import type { Session } from './session';
import { parseColumns } from './tsql/typeNames';
import { type Cell, fromCell } from './values/convert';
import type { Command, Reply } from './wire/reply';

const ROWS_BETWEEN_PAUSES = 250;

/** A parameter or a declared variable. An argument that is given by position has an empty name. */
export interface Variable extends SqlParameter {
  useDefault?: boolean;
}

/** Some SQL to answer, and all that answering it takes. */
export interface Request {
  sql: string;
  /** Its parameters, then the variables that it has declared. */
  variables: Variable[];
  session: Session;
  reply: Reply;
  /** Aborted by an attention, or by the end of the session. */
  signal: AbortSignal;
  /** Handed in, since a procedure's statements may themselves call one. */
  callProcedure(request: Request, name: string[], inputs: Variable[]): Promise<number>;
  /** The procedure whose body this is. */
  procedure?: string;
  /** Set inside TRY, where an error goes to CATCH and not to the client. */
  isTrying?: boolean;
  /** Set inside CATCH. */
  caught?: SqlError;
}

export function variableOf({ variables }: Pick<Request, 'variables'>, name: string): Variable {
  const variable = findNamed(variables, name);
  if (!variable) throw new SqlError(137, `Must declare the scalar variable "${name}".`, 15);
  return variable;
}

export function parameterValue(request: Request, name: string): SqlValue {
  return variableOf(request, name).value;
}

export function setOutput(request: Request, name: string, cell: Cell): void {
  const variable = variableOf(request, name);
  variable.value = fromCell(cell, variable.type);
}

/** Ends a statement that read or changed `count` rows. */
export function sendRowCount({ session, reply }: Request, count: number, command: Command = 'update'): void {
  session.rowCount = count;
  reply.statementDone(command, count, !session.options.has('NOCOUNT'));
}

/** Sends a result set whose columns are a list such as `id int, name nvarchar(128)`. */
export function sendRows(request: Request, columnList: string, rows: Cell[][]): Promise<void> {
  const columns = parseColumns(columnList);
  const exactRows = rows.map((row) => columns.map(({ type }, index) => fromCell(row[index], type)));
  return streamRows(request, columns, exactRows);
}

/** Sends rows no faster than the client reads. Nothing is sent before the first is read, which may meet a lock. */
export async function streamRows(request: Request, columns: SqlColumn[], rows: Iterable<SqlRow>): Promise<void> {
  const { reply, signal } = request;
  let count = 0;
  for (const row of rows) {
    if (count === 0) reply.columns(columns);
    reply.row(columns, row);
    if (++count % ROWS_BETWEEN_PAUSES === 0) await reply.drain(signal);
  }
  if (count === 0) reply.columns(columns);
  sendRowCount(request, count, 'select');
}
