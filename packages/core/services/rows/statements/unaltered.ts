import { quoteName } from '@core/tsql/quoteName';
import { SHAPE_OF_C } from '../../catalog/columnShape';
import type { TableDescription } from '../../catalog/tableDescription';
import { LONGEST_NVARCHAR, type Parameters } from './Parameters';

export const ALTERED_ERROR = 2_147_480_001;

/**
 * Fails if a key column or a written one is no longer as described, since the server may then have rounded its value.
 * It follows the write, whose lock holds off any further ALTER. The catalog keeps a view's types as they once were.
 */
export function requireUnaltered(
  table: TableDescription,
  written: { column: string }[],
  parameters: Parameters,
): string {
  const text = (value: string) => parameters.add({ name: 'nvarchar', length: LONGEST_NVARCHAR }, value);
  const quoted = quoteName(table.schema, table.name);
  const used = [...(table.key ?? []), ...written.map(({ column }) => column)];
  const isAsDescribed = table.columns
    .filter(({ name }) => used.includes(name))
    .map(({ name, shape = '' }) => `(c.name = ${text(name)} AND ${SHAPE_OF_C} = ${text(shape)})`);
  const columnsWhere =
    table.kind === 'view'
      ? `sys.dm_exec_describe_first_result_set(${text(`SELECT * FROM ${quoted}`)}, NULL, 1) AS c WHERE`
      : `sys.columns AS c WHERE c.object_id = OBJECT_ID(${text(quoted)}) AND`;
  return `
    IF (SELECT COUNT(*) FROM ${columnsWhere} (${isAsDescribed.join(' OR ')})) < ${isAsDescribed.length}
      THROW ${ALTERED_ERROR}, N'A column was altered.', 1;`;
}
