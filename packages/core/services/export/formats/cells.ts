import { CulvertError } from '@core/ports/errors';
import type { SqlColumn, SqlRow, SqlValue } from '@core/ports/sqlClient';
import { formatCount } from '@core/values/formatCount';

export type CellWriter<Cell> = (value: NonNullable<SqlValue>) => Cell;

/** Half of a surrogate pair, which nvarchar can hold and UTF-8 cannot. */
export const NOT_UTF8 = /\p{Cs}/u;

/** A value that the format cannot hold. The export stops, so that no file differs from the data. */
export class UnfitValue extends CulvertError {
  constructor(
    readonly what: string,
    where = 'A name',
  ) {
    super('unsupported', `${where} has ${what}, which this format cannot hold.`, {
      hint: 'JSON and NDJSON hold every value.',
    });
  }
}

/** Four hex digits for a UTF-16 unit. */
function hexCode(character: string): string {
  return character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
}

/** How Office's XML spells a character that cannot stand for itself. */
export function escapeAsHex(character: string): string {
  return `_x${hexCode(character)}_`;
}

export function refusing(unfit: RegExp, text: string): string {
  const found = unfit.exec(text);
  if (found) throw new UnfitValue(`the character U+${hexCode(found[0])}`);
  return text;
}

/** Turns each next row into a format's cells, and says where it was if one does not fit. NULL stays null. */
export function rowConverter<Cell>(columns: SqlColumn[], writerFor: (column: SqlColumn) => CellWriter<Cell>) {
  const writers = columns.map(writerFor);
  let rowNumber = 0;
  return (row: SqlRow): (Cell | null)[] => {
    rowNumber++;
    const cells: (Cell | null)[] = [];
    try {
      for (let at = 0; at < writers.length; at++) {
        const value = row[at];
        cells[at] = value === null ? null : writers[at](value);
      }
      return cells;
    } catch (error) {
      if (!(error instanceof UnfitValue)) throw error;
      throw new UnfitValue(error.what, `Row ${formatCount(rowNumber)} of the column ${columns[cells.length].name}`);
    }
  };
}
