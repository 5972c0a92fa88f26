import { type Request, setOutput, type Variable, variableOf } from '../request';
import { evaluate, readExpression } from '../translate/expression';
import type { Scope } from '../translate/scope';
import { INT, SYSNAME } from '../values/types';

/** Runs what follows EXEC. */
export async function execute(request: Request, scope: Scope): Promise<void> {
  const { cursor } = scope;
  const { reply } = request;
  const statusVariable = readAssignedName(scope);
  const isDynamic = cursor.at('(');
  const name = isDynamic ? ['sp_executesql'] : cursor.dottedName();
  const inputs = cursor.atEnd ? [] : cursor.list(() => readArgument(request, scope));
  cursor.expectEnd();

  const status = await request.callProcedure(request, name, inputs);
  if (statusVariable) setOutput(request, statusVariable, status);
  for (const { receiver, value } of inputs) {
    if (receiver) receiver.value = value;
  }
  if (reply.procedureDepth > 0) return;
  reply.returnStatus(status);
  reply.procedureDone();
}

/** Reads `@name =`, if that comes next. */
function readAssignedName({ cursor }: Scope): string {
  if (cursor.peek(1).key !== '=') return '';
  const name = cursor.take('variable');
  cursor.next();
  return name;
}

function readArgument(request: Request, scope: Scope): Variable & { receiver?: Variable } {
  const { cursor } = scope;
  const name = readAssignedName(scope);
  if (cursor.accept('DEFAULT')) return { name, type: INT, value: null, useDefault: true };
  if (cursor.atName) return { name, type: SYSNAME, value: cursor.name() };
  const first = cursor.peek();
  const input = readExpression(scope);
  const receiver = cursor.accept('OUTPUT', 'OUT') ? variableOf(request, first.value) : undefined;
  return { name, type: input.type, value: evaluate(scope, input), output: Boolean(receiver), receiver };
}
