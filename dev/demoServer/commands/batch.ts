import { setTimeout } from 'node:timers/promises';
import { SqlError, unsupported } from '../errors';
import { handlers } from '../handlers';
import type { Handler } from '../handlers/handler';
import type { Request } from '../request';
import { isLocked, messageOf } from '../storage/sqlite';
import { evaluate, readExpression } from '../translate/expression';
import { newScope } from '../translate/newScope';
import type { Cursor } from '../tsql/cursor';
import { type Statement, splitStatements } from '../tsql/statements';
import { runCommand } from './commands';

const LOCK_RETRY_MS = 10;

/** Set once RETURN has run. */
type Returned = { status: number } | undefined;

export function findHandler(takes: Handler['takes'], request: Request): Handler | undefined {
  return handlers.find((handler) => handler.takes === takes && handler.matches(request));
}

/** Runs a text that the client sent, through its handler if it has one. */
export async function runBatch(request: Request): Promise<number> {
  request.session.lastSql = request.sql;
  const handler = findHandler('batch', request);
  if (!handler) return runStatements(request);
  await runStep(request, { line: 1 }, () => handler.run(request));
  return 0;
}

/** Runs the T-SQL of `request.sql`, and gives its return status. */
export async function runStatements(request: Request): Promise<number> {
  return (await runAll(request, splitStatements(request.sql)))?.status ?? 0;
}

export function report({ session, reply }: Request, thrown: unknown): void {
  const error = toSqlError(thrown);
  session.lastErrorNumber = error.number;
  session.rowCount = 0;
  reply.message(error);
}

function toSqlError(thrown: unknown): SqlError {
  return thrown instanceof SqlError ? thrown : unsupported(`this statement (${messageOf(thrown)})`);
}

async function runAll(request: Request, statements: Statement[]): Promise<Returned> {
  for (const statement of statements) {
    const returned = await run(request, statement);
    if (returned) return returned;
  }
  return undefined;
}

async function run(request: Request, statement: Statement): Promise<Returned> {
  if (statement.kind === 'block') return runAll(request, statement.body);
  if (statement.kind === 'try') {
    return runAll({ ...request, isTrying: true }, statement.body).catch((error) => {
      if (request.signal.aborted) throw error;
      return runAll({ ...request, caught: toSqlError(error) }, statement.onError);
    });
  }
  const { cursor } = statement;
  const [first] = cursor.tokens;
  if (statement.kind === 'if') {
    const isTrue = await runStep(request, first, () => readNumber(request, cursor, 0));
    const branch = isTrue ? statement.whenTrue : statement.whenFalse;
    request.session.rowCount = 0;
    return branch && run(request, branch);
  }
  if (first.key === 'RETURN') return { status: cursor.tokens.length > 1 ? readNumber(request, cursor, 1) : 0 };
  await runStep(request, first, () => runSimple({ ...request, sql: cursor.text }, cursor));
  return undefined;
}

function readNumber(request: Request, cursor: Cursor, position: number): number {
  cursor.position = position;
  const scope = newScope(request, cursor);
  const value = readExpression(scope);
  cursor.expectEnd();
  return Number(evaluate(scope, value));
}

async function runSimple(request: Request, cursor: Cursor): Promise<void> {
  cursor.position = 0;
  const handler = findHandler('statement', request);
  await (handler ? handler.run(request) : runCommand(request, newScope(request, cursor)));
  request.session.lastErrorNumber = 0;
}

/** Runs one statement's work under SQL Server's rules for what an error ends. */
async function runStep<T>(request: Request, place: { line: number }, work: () => T): Promise<Awaited<T> | undefined> {
  const { session, reply, signal } = request;
  try {
    return await whenUnlocked(request, work);
  } catch (thrown) {
    const error = toSqlError(thrown).at(place);
    error.procedure ??= request.procedure ?? '';
    if (request.isTrying && !signal.aborted) throw error;
    if (session.options.has('XACT_ABORT')) {
      error.endsBatch = true;
      if (session.transaction) session.rollback(reply);
    }
    if (error.endsBatch || signal.aborted) throw error;
    report(request, error);
    reply.statementDone();
    return undefined;
  }
}

/** SQLite refuses at once where SQL Server would wait, so the work is tried again until the lock has gone. */
async function whenUnlocked<T>({ session, signal }: Request, work: () => T): Promise<Awaited<T>> {
  for (let waitedMs = 0; ; waitedMs += LOCK_RETRY_MS) {
    try {
      return await work();
    } catch (error) {
      if (!isLocked(error)) throw error;
      if (session.lockTimeoutMs >= 0 && waitedMs >= session.lockTimeoutMs) {
        throw new SqlError(1222, 'Lock request time out period exceeded.');
      }
      const others = [...session.server.sessions.values()].filter((other) => other !== session);
      session.blockedBy = others.find((other) => other.transaction?.hasWritten)?.spid;
      await setTimeout(LOCK_RETRY_MS, undefined, { signal });
    } finally {
      session.blockedBy = undefined;
    }
  }
}
