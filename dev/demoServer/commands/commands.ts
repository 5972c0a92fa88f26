import { setTimeout } from 'node:timers/promises';
import { findNamed } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { DATABASES } from '../product';
import type { Request } from '../request';
import { evaluate, readExpression } from '../translate/expression';
import type { Scope } from '../translate/scope';
import { parseMoment, TICKS_PER_MILLISECOND } from '../values/moment';
import { remove, truncate, update } from './changes';
import { create, drop } from './definitions';
import { execute } from './execute';
import { insert } from './insert';
import { print, raiseError, throwError } from './messages';
import { select } from './select';
import { declare, set } from './variables';

type Command = (request: Request, scope: Scope) => void | Promise<void>;

/** These read their whole statement, which may start with WITH, and send their own DONE. */
const DATA_COMMANDS: Record<string, Command> = { SELECT: select, INSERT: insert, UPDATE: update, DELETE: remove };

/** These start after their keyword. */
const OTHER_COMMANDS: Record<string, Command> = {
  BEGIN: transaction('begin'),
  COMMIT: transaction('commit'),
  ROLLBACK: transaction('rollback'),
  CREATE: (_request, scope) => create(scope),
  DROP: (_request, scope) => drop(scope),
  TRUNCATE: truncate,
  DECLARE: declare,
  SET: set,
  PRINT: print,
  RAISERROR: raiseError,
  THROW: throwError,
  USE: changeDatabase,
  WAITFOR: wait,
};

const WRITING_VERBS = ['INSERT', 'UPDATE', 'DELETE', 'CREATE', 'DROP', 'TRUNCATE'];

/** Runs the one statement that the scope's cursor holds. */
export async function runCommand(request: Request, scope: Scope): Promise<void> {
  const { cursor } = scope;
  if (request.session.options.has('SHOWPLAN_XML') && !cursor.at('SET')) throw unsupported('a plan of this statement');
  const namesProcedure = cursor.atName && !cursor.at('THROW');
  if (namesProcedure || cursor.accept('EXEC', 'EXECUTE')) return execute(request, scope);

  if (cursor.at('WITH')) cursor.skipTo(...Object.keys(DATA_COMMANDS));
  const verb = cursor.at('(') ? 'SELECT' : cursor.peek().key;
  if (WRITING_VERBS.includes(verb)) beginImplicitTransaction(request);
  if (DATA_COMMANDS[verb]) {
    cursor.position = 0;
    return DATA_COMMANDS[verb](request, scope);
  }
  if (!OTHER_COMMANDS[verb]) throw cursor.error();
  cursor.next();
  const setsVariable = verb === 'SET' && cursor.peek().kind === 'variable';
  await OTHER_COMMANDS[verb](request, scope);
  if (verb !== 'DECLARE') request.session.rowCount = setsVariable ? 1 : 0;
  request.reply.statementDone();
}

function beginImplicitTransaction({ session, reply }: Request): void {
  if (session.options.has('IMPLICIT_TRANSACTIONS') && !session.transaction) session.begin(reply);
}

function transaction(action: 'begin' | 'commit' | 'rollback'): Command {
  return ({ session, reply }, { cursor }) => {
    if (cursor.accept('TRANSACTION', 'TRAN', 'WORK') && cursor.atName) cursor.name();
    cursor.expectEnd();
    session[action](reply);
  };
}

function changeDatabase({ session, reply }: Request, { cursor }: Scope): void {
  const name = cursor.name();
  cursor.expectEnd();
  const database = findNamed(DATABASES, name);
  if (!database) {
    throw new SqlError(911, `Database '${name}' does not exist. Make sure that the name is entered correctly.`);
  }
  reply.databaseChanged(database.name, session.database);
  session.database = database.name;
}

async function wait({ signal }: Request, scope: Scope): Promise<void> {
  if (!scope.cursor.accept('DELAY')) throw unsupported('WAITFOR without DELAY');
  const { ticks } = parseMoment(String(evaluate(scope, readExpression(scope))));
  scope.cursor.expectEnd();
  await setTimeout(ticks / TICKS_PER_MILLISECOND, undefined, { signal });
}
