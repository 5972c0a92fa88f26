import { findNamed, objectName, type RoutineParameter, sameName } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { DATABASES } from '../product';
import type { Request, Variable } from '../request';
import { tooManyArguments } from '../translate/calls';
import { evaluate, readExpression } from '../translate/expression';
import { newScope } from '../translate/newScope';
import { converted } from '../translate/typed';
import { convertValue } from '../values/convert';
import { findHandler, report, runBatch, runStatements } from './batch';
import { readParameters } from './definitions';

/** Gives the return status, and leaves the new value in each output argument. */
export async function callProcedure(request: Request, parts: string[], inputs: Variable[]): Promise<number> {
  const { session, reply } = request;
  const options = new Set(session.options);
  const { lockTimeoutMs, database } = session;
  const transactionCount = () => session.transaction?.depth ?? 0;
  const countBefore = transactionCount();
  reply.procedureDepth++;
  session.database = findNamed(DATABASES, parts.at(-3) ?? database)?.name ?? database;
  try {
    const status = await dispatch(request, parts, inputs);
    if (transactionCount() !== countBefore) report(request, unbalanced(countBefore, transactionCount()));
    return status;
  } finally {
    reply.procedureDepth--;
    session.options = options;
    session.database = database;
    session.lockTimeoutMs = lockTimeoutMs;
  }
}

async function dispatch(request: Request, parts: string[], inputs: Variable[]): Promise<number> {
  const { name } = objectName(parts);
  const call = { ...request, sql: name, variables: inputs };
  const handler = findHandler('procedure', call);
  if (handler) {
    await handler.run(call);
    return 0;
  }
  if (sameName(name, 'sp_executesql')) {
    const [statement, declarations, ...values] = inputs;
    const parameters = readParameters(newScope(request, String(declarations?.value ?? '')));
    return runWith(
      { ...request, sql: String(statement?.value ?? ''), procedure: undefined },
      parameters,
      values,
      runBatch,
    );
  }
  const routine = request.session.find(parts);
  if (routine?.kind === 'procedure') {
    const body = { ...request, sql: routine.body, procedure: routine.name };
    return runWith(body, routine.parameters, inputs, runStatements);
  }
  if (/^[sx]p_/i.test(name)) throw unsupported(name);
  throw new SqlError(2812, `Could not find stored procedure '${parts.join('.')}'.`);
}

async function runWith(request: Request, parameters: RoutineParameter[], inputs: Variable[], run: typeof runBatch) {
  const { procedure = 'sp_executesql' } = request;
  if (inputs.length > parameters.length) throw tooManyArguments(procedure);
  const byName = new Map(inputs.map((input, index) => [(input.name || parameters[index].name).toLowerCase(), input]));
  const matched = parameters.map(({ name }) => byName.get(name.toLowerCase()));
  const stray = inputs.find((input) => !matched.includes(input));
  if (stray) throw new SqlError(8145, `${stray.name} is not a parameter for procedure ${procedure}.`);

  const variables = parameters.map((parameter, index) => bind({ ...request, procedure }, parameter, matched[index]));
  const status = await run({ ...request, variables, caught: undefined });
  matched.forEach((input, index) => {
    if (input?.output) input.value = convertValue(variables[index].value, variables[index].type, input.type);
  });
  return status;
}

function bind(request: Request, parameter: RoutineParameter, input?: Variable): Variable {
  const { name, type } = parameter;
  if (input?.output && !parameter.output) {
    throw new SqlError(
      8162,
      `The formal parameter "${name}" was not declared as an OUTPUT parameter, ` +
        'but the actual parameter passed in requested output.',
    );
  }
  if (input && !input.useDefault) return { name, type, value: convertValue(input.value, input.type, type) };
  if (!parameter.default) {
    const problem = `expects parameter '${name}', which was not supplied`;
    throw new SqlError(201, `Procedure or function '${request.procedure}' ${problem}.`);
  }
  const scope = newScope(request, parameter.default);
  return { name, type, value: evaluate(scope, converted(readExpression(scope), type)) };
}

function unbalanced(before: number, after: number): SqlError {
  return new SqlError(
    266,
    'Transaction count after EXECUTE indicates a mismatching number of BEGIN and COMMIT statements. ' +
      `Previous count = ${before}, current count = ${after}.`,
  );
}
