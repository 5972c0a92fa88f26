import { findNamed } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { type Request, variableOf } from '../request';
import { evaluate, readAssignment, readExpression } from '../translate/expression';
import type { Scope } from '../translate/scope';
import { bound, converted } from '../translate/typed';
import { readType } from '../tsql/typeNames';
import { readTarget } from './changes';

/** Drivers set these as they connect. They are accepted, and change nothing. */
const VALUE_OPTIONS = ['DATEFIRST', 'DATEFORMAT', 'DEADLOCK_PRIORITY', 'LANGUAGE', 'TEXTSIZE', 'TRANSACTION'];

export function declare({ variables }: Request, scope: Scope): void {
  const { cursor } = scope;
  cursor.list(() => {
    const name = cursor.take('variable');
    cursor.accept('AS');
    if (cursor.at('TABLE')) throw unsupported('table variables');
    if (findNamed(variables, name)) {
      const rule = 'Variable names must be unique within a query batch or stored procedure.';
      throw new SqlError(134, `The variable name '${name}' has already been declared. ${rule}`, 15);
    }
    const type = readType(cursor);
    const value = cursor.accept('=') ? evaluate(scope, converted(readExpression(scope), type)) : null;
    variables.push({ name, type, value });
  });
  cursor.expectEnd();
}

export function set(request: Request, scope: Scope): void {
  const { session } = request;
  const { cursor } = scope;
  if (cursor.at(...VALUE_OPTIONS)) return;
  if (cursor.at('ROWCOUNT', 'STATISTICS', 'NOEXEC', 'PARSEONLY', 'FMTONLY', 'SHOWPLAN_ALL', 'SHOWPLAN_TEXT')) {
    throw unsupported(`SET ${cursor.peek().key}`);
  }
  if (cursor.peek().kind === 'variable') {
    const variable = variableOf(request, cursor.next().value);
    const value = readAssignment(scope, bound(variable.value, variable.type));
    variable.value = evaluate(scope, converted(value, variable.type));
  } else if (cursor.accept('LOCK_TIMEOUT')) {
    session.lockTimeoutMs = Number(evaluate(scope, readExpression(scope)));
  } else if (cursor.accept('IDENTITY_INSERT')) {
    const table = readTarget(scope);
    session.identityInsert = cursor.expect('ON', 'OFF') === 'ON' ? table : undefined;
  } else {
    const options = cursor.list(() => cursor.name().toUpperCase());
    const isOn = cursor.expect('ON', 'OFF') === 'ON';
    for (const option of options) session.options[isOn ? 'add' : 'delete'](option);
  }
  cursor.expectEnd();
}
