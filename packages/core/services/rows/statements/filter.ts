import { MAX_SIZED_BYTES } from '@core/ports/values/typeSizes';
import { quoteName } from '@core/tsql/quoteName';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { columnNamed } from '../columns';
import { ColumnError } from '../rowErrors';
import { type FilterRule, operatorsFor } from '../rowQuery';
import { comparable, textOf } from './expressions';
import { LONGEST_NVARCHAR, Parameters } from './Parameters';

const SIGNS = { eq: '=', ne: '<>', lt: '<', gt: '>', like: 'LIKE' };

export function filterCondition(table: TableDescription, rule: FilterRule, parameters: Parameters): string {
  const { op, value = '' } = rule;
  const column = columnNamed(table, rule.column);
  if (op === 'isNull') return `${quoteName(column.name)} IS NULL`;
  if (op === 'notNull') return `${quoteName(column.name)} IS NOT NULL`;
  if (!operatorsFor(column).includes(op)) {
    throw new ColumnError(column.name, `${SIGNS[op]} cannot be used on ${column.declaredType}.`);
  }
  // Typed text does not say which base type it means, so a sql_variant is compared by its text.
  if (op === 'like' || column.type.name === 'sql_variant') {
    return `${textOf(column)} ${SIGNS[op]} ${parameters.addFor(asPattern(column), value)}`;
  }
  if (column.type.name === 'xml') {
    return `${textOf(column)} ${SIGNS[op]} ${parameters.add({ name: 'nvarchar', length: 'max' }, value)}`;
  }
  return `${comparable(column)} ${SIGNS[op]} ${parameters.addFor(column, value)}`;
}

/** Why the rule cannot be applied, as a sentence, or nothing if it can. */
export function checkFilter(table: TableDescription, rule: FilterRule): string | undefined {
  try {
    filterCondition(table, rule, new Parameters());
    return undefined;
  } catch (error) {
    if (error instanceof ColumnError) return error.message;
    throw error;
  }
}

/** A pattern may be longer than its column. A varchar column gets a varchar one, so that it can seek by its start. */
function asPattern(column: TableColumn): TableColumn {
  if (column.codePage) return { ...column, type: { name: 'varchar', length: MAX_SIZED_BYTES } };
  return { ...column, type: { name: 'nvarchar', length: LONGEST_NVARCHAR } };
}
