import { quoteName } from '@core/tsql/quoteName';
import type { TableColumn, TableDescription } from '../../catalog/tableDescription';
import { columnNamed } from '../columns';
import type { RowRef, VariantBase } from '../row';
import { maskedKey, readOnlyTable, rowMoved } from '../rowErrors';
import type { Parameters } from './Parameters';

/** One column of a row's key, and the condition that matches its value. */
export interface KeyPart {
  column: TableColumn;
  condition: string;
}

export function keyColumns(table: TableDescription, variants?: VariantBase[]): TableColumn[] {
  if (!table.key) throw readOnlyTable();
  return table.key.map((name) => columnNamed(table, name, variants));
}

/** The whole key of a row. One that was read under another key is refused, since its values could match another row. */
export function keyOf(table: TableDescription, ref: RowRef, parameters: Parameters): KeyPart[] {
  if ('key' in ref && ref.isMasked) throw maskedKey();
  const known = 'key' in ref ? ref : { key: [], variants: [] };
  return keyColumns(table, known.variants).map((column) => {
    const part = known.key.find(({ name }) => name === column.name);
    if (!part) throw rowMoved();
    return { column, condition: matches(column, part.value === null ? null : parameters.addFor(column, part.value)) };
  });
}

export function whereKey(key: KeyPart[]): string {
  return `WHERE ${key.map(({ condition }) => condition).join(' AND ')}`;
}

export function matches({ name }: TableColumn, expression: string | null): string {
  return expression === null ? `${quoteName(name)} IS NULL` : `${quoteName(name)} = ${expression}`;
}
