import { formatSqlType } from '@core/ports/sqlType';
import { quoteName } from '@core/tsql/quoteName';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { columnNamed } from '../columns';
import { whereAll } from './expressions';
import { matches } from './key';
import { collateClause, variableType } from './Parameters';
import { RowLayout } from './RowLayout';

/** A column of the key as it is after a change. It has no condition when only the server knows its value. */
export interface SavedKeyPart {
  column: TableColumn;
  condition?: string;
}

/**
 * The pieces of a batch that read its row again. Values that the server made are caught with OUTPUT INTO, because a
 * table with a trigger refuses a bare OUTPUT. The row itself is then selected, so it shows what triggers did to it.
 */
export function savedRow(table: TableDescription, key: SavedKeyPart[]) {
  const made = key.filter(({ condition }) => !condition).map(({ column }) => columnNamed(table, column.name));
  const select = `
    SELECT ${new RowLayout(table).selectList}
    FROM ${quoteName(table.schema, table.name)}
    ${whereAll(key.map(({ column, condition }) => condition ?? matchesMade(column)))};`;
  if (made.length === 0) return { declare: '', output: '', select };
  return {
    declare: `DECLARE @made TABLE (${made.map(definition).join(', ')});`,
    output: `OUTPUT ${made.map(({ name }) => `inserted.${quoteName(name)}`).join(', ')} INTO @made`,
    select,
  };
}

function definition(column: TableColumn): string {
  return `${quoteName(column.name)} ${formatSqlType(variableType(column.type))}${collateClause(column)} NULL`;
}

function matchesMade(column: TableColumn): string {
  const made = `(SELECT TOP (1) ${quoteName(column.name)} FROM @made)`;
  if (!column.isNullable) return matches(column, made);
  return `(${matches(column, made)} OR (${matches(column, null)} AND ${made} IS NULL))`;
}
