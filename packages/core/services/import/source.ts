import type { SqlRow } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';
import { formatCount } from '@core/values/formatCount';
import type { CsvLayout, ExtraRows } from './csv/layout';
import type { WordSample } from './csv/wordSamples';
import type { Notation } from './spelling/notation';

/** For each setting that the file leaves open, a sentence that says why. */
export type Doubts = Partial<Record<'encoding' | ExtraRows | keyof Notation, string>>;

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
    /** Where such rows were found, whatever the user chose for them. */
    extraRows: Pick<Doubts, ExtraRows>;
    doubts: Doubts;
  };
}

/** A file to import from. It holds nothing that needs closing. */
export interface Source {
  fileName: string;
  tableNames: string[];
  /** For a CSV: what was chosen, with a proposal for the rest. It works even where the file cannot be read that way. */
  layout?(chosen: Partial<CsvLayout>): CsvLayout;
  /** For a CSV that is not Unicode, with the likeliest first. */
  wordSamples?: WordSample[];
  read(tableName: string, chosen: Partial<CsvLayout>, signal?: AbortSignal): Promise<SourceTable>;
}

const SAMPLES_SHOWN = 3;

/** The first few that differ. */
export function likeliestSamples({ wordSamples = [] }: Source): WordSample[] {
  const isNew = ({ words }: WordSample, at: number) => wordSamples.findIndex((other) => other.words === words) === at;
  return wordSamples.filter(isNew).slice(0, SAMPLES_SHOWN);
}

/** Where rows are in their file, such as `Line 7` or `Rows 1–500`. */
export function placeOf({ csv }: SourceTable, first: number, last = first): string {
  const unit = csv ? 'Line' : 'Row';
  const numberOf = (row: number) => formatCount(csv ? csv.lines[row] : row + 1);
  return first === last ? `${unit} ${numberOf(first)}` : `${unit}s ${numberOf(first)}–${numberOf(last)}`;
}
