import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import { max, sum } from 'd3-array';
import { type ChartType, type ColumnChoice, MAX_SERIES } from '../design';
import { MAX_OTHER_RATIO } from '../model';
import { numberRepeats } from '../names';
import { hasValue } from '../thin';
import { categoryLabel, compareCategories, numbering, otherLabel, unfolded } from './categories';
import { type ChartColumns, valuesName } from './findColumns';
import { readNumber } from './numbers';
import { countSamples, type Draft, type Sample, sortByX, sumByX, type Track, type XAxis } from './track';
import { NoPicture, notes, states } from './words';
import { xAxisFor } from './xAxis';

/** A track for each series, in order of x. */
export function readRows(type: ChartType, columns: ChartColumns, allRows: SqlRow[]): Draft {
  const { x, ys, split } = columns;
  const axis = xAxisFor(type, x, allRows);
  const rows = x && axis.kind !== 'category' ? allRows.filter((row) => row[x.index] !== null) : allRows;
  if (rows.length === 0) throw new NoPicture(states.allNull(axis.name));

  const tracks = ys.map((y, ink) => ({ name: y.label, ink, samples: samplesOf(rows, axis, x, y) }));
  if (!tracks.some(({ samples }) => samples.some(hasValue))) throw new NoPicture(states.allNull(valuesName(columns)));

  const leftOut = rows.length < allRows.length ? [notes.leftOut(allRows.length - rows.length, 'row', axis.name)] : [];
  const whole = { axis, tracks, notes: [...axis.notes, ...leftOut] };
  const draft = split ? splitBy(split, rows, whole, type) : whole;
  return type === 'scatter' ? keepEachRow(draft, valuesName(columns)) : sumRepeats(draft);
}

function samplesOf(rows: SqlRow[], axis: XAxis, x: ColumnChoice | undefined, y: ColumnChoice): Sample[] {
  return rows.map((row, rowIndex) => {
    const cell = x ? row[x.index] : null;
    const value = row[y.index];
    return {
      x: axis.place(cell, rowIndex),
      cell,
      y: value === null ? null : readNumber(value, y.label),
      exact: typeof value === 'string' ? value : null,
    };
  });
}

/** Parts the one track by the values of a column. They go by name, so that a refresh does not swap their colours. */
function splitBy({ index, type }: ColumnChoice, rows: SqlRow[], draft: Draft, chartType: ChartType): Draft {
  const numberOf = numbering(type);
  const groups: { cell: SqlValue; samples: Sample[] }[] = [];
  draft.tracks[0].samples.forEach((sample, rowIndex) => {
    const cell = rows[rowIndex][index];
    const number = numberOf(cell);
    groups[number] ??= { cell, samples: [] };
    groups[number].samples.push(sample);
  });

  const sizes = groups.map(sizeOf);
  const kept = unfolded(sizes, MAX_SERIES)
    .map((number) => groups[number])
    .sort((a, b) => compareCategories(a.cell, b.cell, type));
  const names = numberRepeats(kept.map(({ cell }) => categoryLabel(cell, type)));
  const tracks = kept.map(({ samples }, ink): Track => ({ name: names[ink], ink, samples }));
  const rest = groups.filter((group) => !kept.includes(group));
  if (rest.length === 0) return { ...draft, tracks };
  // Unlike a bar, a line cannot be cut short.
  if (chartType === 'line' && sum(rest, sizeOf) > MAX_OTHER_RATIO * (max(sizes) ?? 0)) {
    return { ...draft, tracks, notes: [...draft.notes, notes.largestOnly(kept.length, groups.length)] };
  }

  const other: Track = { name: otherLabel(rest.length), ink: 'other', samples: rest.flatMap(({ samples }) => samples) };
  return { ...draft, tracks: [...tracks, other], notes: [...draft.notes, notes.folded(rest.length, 'series')] };
}

function sizeOf({ samples }: { samples: Sample[] }): number {
  return sum(samples, ({ y }) => Math.abs(y ?? 0));
}

function keepEachRow(draft: Draft, valuesName: string): Draft {
  const tracks = draft.tracks.map((track) => ({
    ...track,
    samples: sortByX(track.samples.filter(hasValue), draft.axis),
  }));
  const nulls = countSamples(draft.tracks) - countSamples(tracks);
  return {
    ...draft,
    tracks,
    notes: nulls > 0 ? [...draft.notes, notes.leftOut(nulls, 'point', valuesName)] : draft.notes,
  };
}

function sumRepeats(draft: Draft): Draft {
  const tracks = draft.tracks.map((track) => ({ ...track, samples: sumByX(track.samples, draft.axis) }));
  // Other is a sum by nature, and has its own note.
  const wereSummed = tracks.some(
    ({ ink, samples }, at) => ink !== 'other' && samples.length < draft.tracks[at].samples.length,
  );
  return { ...draft, tracks, notes: wereSummed ? [...draft.notes, notes.summed(draft.axis.name)] : draft.notes };
}
