import { CulvertError } from '@core/ports/errors';
import type { TableColumn, TableDescription } from '../catalog/tableDescription';
import type { VariantBase } from './row';

/** The columns of the grid and the record editor. */
export function shownColumns(table: TableDescription): TableColumn[] {
  return table.columns.filter(({ isHidden }) => !isHidden);
}

/** With a row's `variants`, a sql_variant column comes as the base type that it has in that row. */
export function columnNamed(table: TableDescription, name: string, variants: VariantBase[] = []): TableColumn {
  const column = table.columns.find((candidate) => candidate.name === name);
  if (column) return { ...column, ...variants.find((variant) => variant.name === name) };
  throw new CulvertError('notFound', `${table.name} has no column named ${name}.`, {
    hint: 'It may have been renamed or dropped.',
  });
}
