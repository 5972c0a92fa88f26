import type { ForeignKey, TableColumn, TableDescription } from '@core/services/catalog/tableDescription';
import { fitToColumn } from '@core/services/rows/columnValue';
import { type Cell, type Change, DEFAULT, isCut } from '@core/services/rows/row';
import { ColumnError } from '@core/services/rows/rowErrors';
import { i18next } from '@ui/assets/i18n';
import { type Entry, MISSING_ENTRY, shownText } from '@ui/modules/ValueField/entry';
import { least } from 'd3-array';

/** A phone's text box lays its whole text out again at each key. */
export const MAX_EDITED_BYTES = 256 * 1024;

export function isTooLongToEdit(cell: Cell): boolean {
  return isCut(cell) && cell.size > MAX_EDITED_BYTES;
}

/** A view does not say which of its columns have defaults, so it offers one for each. */
export function offersOf(table: TableDescription, column: TableColumn): ('null' | 'default')[] {
  const offered = { null: column.isNullable, default: column.hasDefault || table.kind === 'view' };
  return (['null', 'default'] as const).filter((choice) => offered[choice]);
}

/** What a new row gets if the column is left out of the INSERT. */
export function newEntry(table: TableDescription, column: TableColumn): Entry {
  const choice = offersOf(table, column).at(-1);
  return choice ? { choice, text: '' } : MISSING_ENTRY;
}

/** Of several, the one whose picker changes the fewest other columns. */
export function foreignKeyOf(table: TableDescription, column: TableColumn): ForeignKey | undefined {
  const keys = table.foreignKeys.filter(({ columns }) => columns.includes(column.name));
  return least(keys, ({ columns }) => columns.length);
}

export function changeOf(column: TableColumn, entry: Entry): Change {
  if (entry.choice === 'default') return { column: column.name, value: DEFAULT };
  return { column: column.name, value: entry.choice === 'null' ? null : shownText(entry) };
}

/** Why the column cannot take the entry, as a sentence, or nothing if it can. */
export function checkEntry(column: TableColumn, entry: Entry): string | undefined {
  if (entry.choice === 'missing') return i18next.t('table.record.required');
  const { value } = changeOf(column, entry);
  try {
    if (value !== DEFAULT) fitToColumn(column, value);
    return undefined;
  } catch (error) {
    if (error instanceof ColumnError) return error.message;
    throw error;
  }
}
