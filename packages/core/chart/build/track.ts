import type { SqlValue } from '@core/ports/sqlClient';
import { Exact, sumExactly } from '../exact';
import type { ChartNote, ChartSeries, XKind } from '../model';

/** A point before it has a label, which only the few that are kept will need. */
export interface Sample {
  x: number;
  /** The x column's value. */
  cell: SqlValue;
  y: number | null;
  exact: string | null;
}

/** A series before it is thinned. */
export interface Track extends Pick<ChartSeries, 'name' | 'ink'> {
  samples: Sample[];
}

/** How the values of the x column lie along their axis. */
export interface XAxis {
  kind: XKind;
  name: string;
  origin: string;
  otherAt?: number;
  /** Its categories are such as `2026-02`. */
  holdsPeriods?: boolean;
  /** Its categories are such as `Feb 2026` or week numbers, which only the query can put in order. */
  namesPeriods?: boolean;
  notes: ChartNote[];
  /** Only an axis of categories has a place for NULL. */
  place(cell: SqlValue, rowIndex: number): number;
  label(sample: Sample): string;
  /** Orders different values whose places a `number` cannot tell apart. Zero means that they are one x. */
  breakTie(first: string, second: string): number;
}

/** What each step of modelling hands to the next. */
export interface Draft {
  axis: XAxis;
  tracks: Track[];
  notes: ChartNote[];
}

function compareCells(axis: XAxis, { cell: first }: Sample, { cell: second }: Sample): number {
  return first === second ? 0 : axis.breakTie(String(first), String(second));
}

export function sortByX(samples: Sample[], axis: XAxis): Sample[] {
  return samples.sort((a, b) => a.x - b.x || compareCells(axis, a, b));
}

/** One sample for each x, in order. As with SQL's SUM, a NULL adds nothing, and NULLs alone stay NULL. */
export function sumByX(samples: Sample[], axis: XAxis): Sample[] {
  const sorted = sortByX(samples, axis);
  const sums: Sample[] = [];
  let start = 0;
  while (start < sorted.length) {
    const first = sorted[start];
    let end = start + 1;
    while (end < sorted.length && sorted[end].x === first.x && compareCells(axis, first, sorted[end]) === 0) end++;
    sums.push(end === start + 1 ? first : sumOf(sorted.slice(start, end)));
    start = end;
  }
  return sums;
}

export function sumOf(samples: Sample[]): Sample {
  if (samples.length === 1) return samples[0];
  const terms = samples.map(({ exact }) => exact).filter((exact) => exact !== null);
  const exact = terms.length === 0 ? null : sumExactly(terms);
  return { x: samples[0].x, cell: samples[0].cell, y: exact === null ? null : Number(exact), exact };
}

/** Exact, also where two values are the same `number`. */
export function compareValues(a: Sample, b: Sample): number {
  if (a.exact === b.exact) return 0;
  return (a.y ?? 0) - (b.y ?? 0) || new Exact(a.exact ?? 0).comparedTo(b.exact ?? 0);
}

export function countSamples(tracks: Track[]): number {
  return tracks.reduce((count, { samples }) => count + samples.length, 0);
}
