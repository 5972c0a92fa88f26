import type { SqlColumn } from '@core/ports/sqlClient';
import { pauseFor } from './inSlices';
import { proposeType } from './proposeType';
import type { SourceTable } from './source';
import type { Notation } from './spelling/notation';
import { type Doubts, proposeNotation } from './spelling/proposeNotation';

/** A source table, and what its values are taken to mean. */
export interface Reading {
  table: SourceTable;
  /** The source's columns, each with the type that a new table would give it. */
  columns: SqlColumn[];
  notation?: Notation;
  /** The user has to settle these before anything is imported. */
  doubts: Doubts;
}

export async function interpret(
  table: SourceTable,
  chosen: Partial<Notation> = {},
  signal?: AbortSignal,
): Promise<Reading> {
  const pause = pauseFor(signal);
  const { notation, doubts = {} } = (table.csv && (await proposeNotation(table, chosen, pause))) ?? {};
  const distinctAt = (column: number) => [...new Set(table.rows.map((row) => row[column]))];
  const columns: SqlColumn[] = [];
  for (const [at, { name, type }] of table.columns.entries()) {
    columns.push({ name, type: type ?? (await proposeType(distinctAt(at), notation, pause)) });
  }
  return { table, columns, notation, doubts };
}
