import type { TableDescription } from '../catalog/tableDescription';
import { shownColumns } from './columns';
import { isCut, type Row } from './row';
import type { RowQuery } from './rowQuery';

// A page is counted from the first row. When a row leaves it, another moves in, and turning the page would skip that one.

/** Whether the edits that made `shown` of `asRead` can have changed which rows the page holds. */
export function mayHaveShifted(table: TableDescription, query: RowQuery, asRead: Row[], shown: Row[]): boolean {
  const { filters = [], sort } = query;
  const placing = [...(table.key ?? []), ...filters.map(({ column }) => column), sort?.column];
  const isPlacing = shownColumns(table).map(({ name }) => placing.includes(name));
  const placingCells = (rows: Row[]) => rows.flatMap(({ cells }) => cells.filter((_, index) => isPlacing[index]));
  const now = placingCells(shown);
  return now.some(isCut) || JSON.stringify(now) !== JSON.stringify(placingCells(asRead));
}

export function countUnseen(shown: Row[], current: Row[]): number {
  const seen = new Set(shown.map(({ ref }) => JSON.stringify(ref)));
  return current.filter(({ ref }) => !seen.has(JSON.stringify(ref))).length;
}
