import type { SqlColumn, SqlValue } from '@core/ports/sqlClient';
import { exactText } from '@core/values/exactText';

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

/** What a cell shows, on one line. Only the start of a large value is turned into text. */
export function cellText(cell: GridCell, wordCell?: WordCell): string {
  const value = wordCell?.(cell) ?? cell.value;
  if (value === null) return 'NULL';
  const start = exactText(cell.column.type, value, MAX_CELL_CHARACTERS + 1);
  const text =
    start.length > MAX_CELL_CHARACTERS ? `${withoutHalfCharacter(start.slice(0, MAX_CELL_CHARACTERS - 1))}…` : start;
  return text.replace(/\r\n|[\r\n]/g, '↵').replace(/\t/g, '→');
}

function withoutHalfCharacter(text: string): string {
  return text.replace(/[\uD800-\uDBFF]$/, '');
}
