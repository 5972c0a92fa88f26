import type { SqlColumn } from '@core/ports/sqlClient';
import { pauseFor } from './inSlices';
import { noteOnColumn } from './noteOnColumn';
import { proposeType } from './proposeType';
import { type Doubts, placeOf, type SourceTable } from './source';
import type { Notation } from './spelling/notation';
import { proposeNotation } from './spelling/proposeNotation';

/** A source table, and what its values are taken to mean. */
export interface Reading {
  table: SourceTable;
  /** The source's columns, each with the type that a new table would give it. */
  columns: SqlColumn[];
  notation?: Notation;
  /** The user has to settle these before anything is imported. */
  doubts: Doubts;
  /** What the user should know about the values, a sentence for a column. */
  notes: string[];
}

export async function interpret(
  table: SourceTable,
  chosen: Partial<Notation> = {},
  signal?: AbortSignal,
): Promise<Reading> {
  const pause = pauseFor(signal);
  const { notation, doubts = {} } = (table.csv && (await proposeNotation(table, chosen, pause))) ?? {};
  const distinctAt = (column: number) => [...new Set(table.rows.map((row) => row[column]))];
  const rowWith = (value: string, column: number) => table.rows.findIndex((row) => row[column] === value);
  const columns: SqlColumn[] = [];
  const notes: string[] = [];
  for (const [at, { name, type }] of table.columns.entries()) {
    const values = type ? [] : distinctAt(at);
    const column = { name, type: type ?? (await proposeType(values, notation, pause)) };
    columns.push(column);
    const note = table.csv && (await noteOnColumn(column, values, pause));
    if (note) notes.push(`${placeOf(table, rowWith(note.value, at))}, ${name}: ${note.text}`);
  }
  return { table, columns, notation, doubts: { ...table.csv?.doubts, ...doubts }, notes };
}
