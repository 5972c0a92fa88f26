import { extent } from 'd3-array';
import type { ChartDesign } from '../design';
import { formatExact } from '../formatNumber';
import { type ChartHeadline, type ChartPlot, MAX_MODEL_BYTES } from '../model';
import { valueRange } from '../plot';
import { hasValue } from '../thin';
import { hasLatest } from './arrange';
import { areClose, distanceFrom, originAmong } from './numbers';
import { summaryOf } from './summary';
import { thinTracks } from './thinTracks';
import { countSamples, type Draft, type Track } from './track';
import { notes } from './words';

const MAX_POINTS = 1000;
const FEWER = 0.75;

/** Scales, thins and labels the tracks. Long values take more room, so it thins until the model fits its cache. */
export function finishPlot(design: ChartDesign, draft: Draft, name: string, headline: ChartHeadline): ChartPlot {
  const origin = design.type === 'bar' || design.type === 'pie' ? '0' : originOf(draft.tracks);
  const originNotes = origin === '0' ? [] : [notes.origin(name, formatExact(origin, design.format))];
  const total = countSamples(draft.tracks);
  const keeping = design.type === 'scatter' ? 'their spread and outliers, not their density' : 'peaks and both ends';

  let tracks = origin === '0' ? draft.tracks : measuredFrom(origin, draft.tracks);
  for (let limit = MAX_POINTS; ; limit = Math.floor(limit * FEWER)) {
    tracks = thinTracks(design, tracks, limit);
    const kept = countSamples(tracks);
    const allNotes = [...draft.notes, ...originNotes, ...(kept < total ? [notes.thinned(kept, total, keeping)] : [])];
    const plot = assemble(design, { ...draft, tracks, notes: allNotes }, { name, origin }, headline);
    if (limit === 0 || new TextEncoder().encode(JSON.stringify(plot)).length <= MAX_MODEL_BYTES) return plot;
  }
}

function originOf(tracks: Track[]): string {
  const first = tracks.map(({ samples }) => samples.find(hasValue)).find(Boolean)?.y ?? 0;
  const areAllClose = tracks.every(({ samples }) => samples.every(({ y }) => y === null || areClose(first, y)));
  return areAllClose ? originAmong(tracks.flatMap(({ samples }) => samples.flatMap(({ exact }) => exact ?? []))) : '0';
}

function measuredFrom(origin: string, tracks: Track[]): Track[] {
  return tracks.map((track) => ({
    ...track,
    samples: track.samples.map((sample) => ({
      ...sample,
      y: sample.exact === null ? null : distanceFrom(origin, sample.exact),
    })),
  }));
}

function assemble(
  design: ChartDesign,
  { axis, tracks, notes }: Draft,
  yScale: { name: string; origin: string },
  headline: ChartHeadline,
): ChartPlot {
  const { type, stacked, format } = design;
  const series = tracks.map(({ name, ink, samples }) => ({
    name,
    ink,
    points: samples.map((sample) => ({ x: sample.x, label: axis.label(sample), y: sample.y, exact: sample.exact })),
  }));
  const [min = 0, max = 0] = extent(series.flatMap(({ points }) => points.map(({ x }) => x)));
  const { kind, name, origin, otherAt } = axis;
  const x = { kind, name, origin, otherAt, hasLatest: hasLatest(design, axis), min, max };
  const y = { ...yScale, ...valueRange({ type, stacked, series, x }) };
  const plot = { kind: 'plot' as const, type, stacked, format, x, y, series, headline, notes };
  return { ...plot, summary: summaryOf(plot) };
}
