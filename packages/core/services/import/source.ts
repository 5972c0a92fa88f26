import type { SqlRow } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';
import { formatCount } from '@core/values/formatCount';
import type { CsvLayout } from './csv/layout';

export interface SourceColumn {
  name: string;
  /** Set where the file says what the column holds. */
  type?: SqlType;
}

export interface SourceTable {
  name: string;
  columns: SourceColumn[];
  rows: SqlRow[];
  /** The names of the columns that cannot be read right, and are not in `columns`. */
  unreadable: string[];
  csv?: {
    layout: CsvLayout;
    /** The line on which each row starts. */
    lines: number[];
    blankRows: number;
    hasGuards: boolean;
  };
}

/** A file to import from. It holds nothing that needs closing. */
export interface Source {
  fileName: string;
  tableNames: string[];
  /** For a CSV: what was chosen, with a proposal for the rest. It works even where the file cannot be read that way. */
  layout?(chosen: Partial<CsvLayout>): CsvLayout;
  read(tableName: string, chosen: Partial<CsvLayout>, signal?: AbortSignal): Promise<SourceTable>;
}

/** Where rows are in their file, such as `Line 7` or `Rows 1–500`. */
export function placeOf({ csv }: SourceTable, first: number, last = first): string {
  const unit = csv ? 'Line' : 'Row';
  const numberOf = (row: number) => formatCount(csv ? csv.lines[row] : row + 1);
  return first === last ? `${unit} ${numberOf(first)}` : `${unit}s ${numberOf(first)}–${numberOf(last)}`;
}
