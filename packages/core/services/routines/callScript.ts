import { formatSqlType } from '@core/ports/sqlType';
import { quoteName } from '@core/tsql/quoteName';
import { variableType } from '../rows/statements/Parameters';
import { selectFromFunction } from './callOf';
import { type Routine, type RoutineParameter, statusVariable } from './routine';

const keepsDefault = ({ hasDefault, isOutput }: RoutineParameter) => hasDefault && !isOutput;
/** A table whose type the login may not see cannot be declared. DEFAULT passes an empty one. */
const isUnseenTable = ({ takes, tableType }: RoutineParameter) => takes === 'table' && !tableType;
const hasVariable = (parameter: RoutineParameter) => !keepsDefault(parameter) && !isUnseenTable(parameter);
const inputOf = (parameter: RoutineParameter) => (hasVariable(parameter) ? parameter.name : 'DEFAULT');

/** T-SQL that calls the routine, with NULL wherever the user is to fill in a value. */
export function callScript(routine: Routine): string {
  const { kind, parameters } = routine;
  const call = kind === 'procedure' ? execute(routine) : selectFromFunction(routine, parameters.map(inputOf));
  return [...parameters.filter(hasVariable).map(declare), call].join('\n\n');
}

function declare({ name, takes, type, tableType }: RoutineParameter): string {
  if (takes === 'cursor') return `DECLARE ${name} CURSOR;`;
  if (!tableType) return `DECLARE ${name} ${formatSqlType(variableType(type))} = NULL;`;

  const declaration = `DECLARE ${name} ${quoteName(tableType.schema, tableType.name)};`;
  const { columns } = tableType;
  if (columns.length === 0) return declaration;
  return [
    declaration,
    `INSERT INTO ${name} (${columns.map((column) => quoteName(column)).join(', ')})`,
    `VALUES (${columns.map(() => 'NULL').join(', ')});`,
  ].join('\n');
}

function execute(routine: Routine): string {
  const { schema, name, parameters } = routine;
  const status = statusVariable(routine);
  const inputs = parameters.map((each) => `  ${each.name} = ${inputOf(each)}${each.isOutput ? ' OUTPUT' : ''}`);
  const outputs = parameters
    .filter(({ takes, isOutput }) => isOutput && takes === 'value')
    .map((output) => `, ${output.name} AS ${quoteName(output.name)}`);
  return [
    `DECLARE ${status} int;`,
    `EXEC ${status} = ${quoteName(schema, name)}`,
    `${inputs.join(',\n')};`,
    `SELECT ${status} AS [Return value]${outputs.join('')};`,
  ].join('\n');
}
