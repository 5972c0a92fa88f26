import type { SqlColumn, SqlValue } from '@core/ports/sqlClient';
import { valueText } from '@core/values/valueText';

/** Enough for any decimal, date or uniqueidentifier. */
export const MAX_CELL_CHARACTERS = 41;

export interface GridCell {
  value: SqlValue;
  column: SqlColumn;
  rowIndex: number;
  columnIndex: number;
}

/** The caller's own words for a cell, or undefined to show its value. */
export type WordCell = (cell: GridCell) => string | undefined;

/** What a cell shows, on one line. Its cost does not depend on the size of the value. */
export function cellText(cell: GridCell, wordCell?: WordCell): string {
  const value = wordCell?.(cell) ?? cell.value;
  if (value === null) return 'NULL';
  const start = valueText(value.slice(0, MAX_CELL_CHARACTERS + 1));
  const text =
    start.length > MAX_CELL_CHARACTERS ? `${withoutHalfCharacter(start.slice(0, MAX_CELL_CHARACTERS - 1))}…` : start;
  return text.replace(/\r\n|[\r\n]/g, '↵').replace(/\t/g, '→');
}

function withoutHalfCharacter(text: string): string {
  return text.replace(/[\uD800-\uDBFF]$/, '');
}
