import type { SqlCall, SqlValue } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import { fitToColumn } from '../rows/columnValue';
import { DEFAULT } from '../rows/row';
import type { Routine } from './routine';

export type Argument = SqlValue | typeof DEFAULT;

/** Takes an argument for each parameter, in order. Throws a `ColumnError` for one that does not fit its type. */
export function callOf(routine: Routine, values: Argument[]): SqlCall {
  const parameters = routine.parameters.flatMap(({ name, type, isOutput }, at) => {
    const value = values[at];
    return value === DEFAULT ? [] : [{ name, type, value: fitToColumn({ name, type }, value), output: isOutput }];
  });
  if (routine.kind === 'procedure') return { procedure: quoteName(routine.schema, routine.name), parameters };

  const inputs = routine.parameters.map(({ name }, at) => (values[at] === DEFAULT ? 'DEFAULT' : name));
  return { sql: selectFromFunction(routine, inputs), parameters };
}

export function selectFromFunction({ kind, schema, name }: Routine, inputs: string[]): string {
  const call = `${quoteName(schema, name)}(${inputs.join(', ')})`;
  return kind === 'tableFunction' ? `SELECT * FROM ${call};` : `SELECT ${call} AS ${quoteName(name)};`;
}
