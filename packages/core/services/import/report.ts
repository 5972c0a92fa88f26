import { ColumnError } from '../rows/rowErrors';
import { placeOf, type SourceTable } from './source';

export interface RowGroup {
  /** Indexes into the source's rows, in order. */
  rows: number[];
  /** Such as `Lines 2–501`. */
  place: string;
}

/** A batch that the server refused, or a row that was never sent because a value does not fit its column. */
export interface Failure extends RowGroup {
  message: string;
}

/** With the rows of `unknown`, the three counts add up to the source. */
export interface ImportReport {
  inserted: number;
  failed: number;
  notTried: number;
  failures: Failure[];
  /** The batch whose commit was sent and never answered. It is there whole or not at all. */
  unknown?: RowGroup;
  /** Why the import ended early, and the place of the first row that was not tried. */
  stop?: { error: unknown; place?: string };
}

export function groupOf(table: SourceTable, rows: number[]): RowGroup {
  return { rows, place: placeOf(table, rows[0], rows[rows.length - 1]) };
}

/** Rethrows any error that is not a column's refusal. */
export function refusalOf(table: SourceTable, row: number, error: unknown): Failure {
  if (!(error instanceof ColumnError)) throw error;
  return { ...groupOf(table, [row]), message: `${error.column}: ${error.message}` };
}
