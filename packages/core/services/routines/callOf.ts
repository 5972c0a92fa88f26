import type { SqlParameter, SqlValue } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import type { Statement } from '../catalog/nestedCall';
import { textParameter } from '../catalog/parameters';
import { fitToColumn } from '../rows/columnValue';
import { DEFAULT } from '../rows/row';
import { ALTERED_ERROR } from '../rows/statements/unaltered';
import { MODIFIED_AT_OF_O } from './describeRoutine';
import { type Routine, statusVariable, unusedVariable } from './routine';

export type Argument = SqlValue | typeof DEFAULT;

/**
 * Takes an argument for each parameter, in order. Throws a `ColumnError` for one that does not fit its type.
 * A procedure's return value comes back in the output `statusVariable`.
 */
export function callOf(routine: Routine, values: Argument[]): Statement {
  const parameters = routine.parameters.flatMap(({ name, type, isOutput }, at) => {
    const value = values[at];
    return value === DEFAULT ? [] : [{ name, type, value: fitToColumn({ name, type }, value), output: isOutput }];
  });
  if (routine.kind === 'procedure') return unlessAltered(routine, execute(routine, parameters));

  const inputs = routine.parameters.map(({ name }, at) => (values[at] === DEFAULT ? 'DEFAULT' : name));
  return unlessAltered(routine, { sql: selectFromFunction(routine, inputs), parameters });
}

export function selectFromFunction({ kind, schema, name }: Routine, inputs: string[]): string {
  const call = `${quoteName(schema, name)}(${inputs.join(', ')})`;
  return kind === 'tableFunction' ? `SELECT * FROM ${call};` : `SELECT ${call} AS ${quoteName(name)};`;
}

function execute(routine: Routine, parameters: SqlParameter[]): Statement {
  const status: SqlParameter = { name: statusVariable(routine), type: { name: 'int' }, value: null, output: true };
  const inputs = parameters.map(({ name, output }) => `${name} = ${name}${output ? ' OUTPUT' : ''}`);
  return {
    sql: `EXEC ${status.name} = ${quoteName(routine.schema, routine.name)} ${inputs.join(', ')};`,
    parameters: [...parameters, status],
  };
}

/** The server converts an argument to its parameter's type of today, and rounds or cuts it without a word. */
function unlessAltered(routine: Routine, { sql, parameters }: Statement): Statement {
  const name = unusedVariable(routine, '@routine');
  const modifiedAt = unusedVariable(routine, '@modified_at');
  return {
    sql: `
      IF EXISTS (SELECT 1 FROM sys.objects AS o
                 WHERE o.object_id = OBJECT_ID(${name}) AND ${MODIFIED_AT_OF_O} <> ${modifiedAt})
        THROW ${ALTERED_ERROR}, N'The routine was altered.', 1;
      ${sql}`,
    parameters: [
      ...parameters,
      textParameter(name, quoteName(routine.schema, routine.name)),
      textParameter(modifiedAt, routine.modifiedAt),
    ],
  };
}
