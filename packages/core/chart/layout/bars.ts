import { greatest, groups, min, pairs, range } from 'd3-array';
import type { Domain, RectMark } from '../marks';
import { type ChartPlot, MAX_NUMBERED_BARS } from '../model';
import { type Bar, barsOf, placesOf } from '../plot';
import { bucketing } from '../thin';
import { clamp, type Frame } from './frame';

/** The share of its band that a bar or a group fills. */
const FILL = 0.76;
// In pixels.
const MAX_THICKNESS = 44;
const MIN_PITCH = 1.5;
const MAX_THINNED_BAND = 12;
/** A zero keeps a sliver, which tells it from NULL. */
const MIN_LENGTH = 1;
const STACK_GAP = 1;

/** The least distance between two bars on the x scale: one category, or a millisecond or more. */
function stepOf(plot: ChartPlot): number {
  if (plot.x.kind === 'category') return 1;
  return Math.max(1, min(pairs(placesOf(plot), (left, right) => right.x - left.x)) ?? 1);
}

/** The x scale, with half a band of room at each end. */
export function bandDomain(plot: ChartPlot): Domain {
  const half = stepOf(plot) / 2;
  return [plot.x.min - half, plot.x.max + half];
}

/** The pixels that each x has to itself. */
export function bandOf(plot: ChartPlot, frame: Frame): number {
  const step = stepOf(plot);
  return (frame.length * step) / (plot.x.max - plot.x.min + step);
}

function abreastIn({ stacked, series }: ChartPlot): number {
  return stacked ? 1 : series.length;
}

function pitchIn(band: number, plot: ChartPlot): number {
  return Math.min((band * FILL) / abreastIn(plot), MAX_THICKNESS);
}

/** How far a series' bar is from the middle of its group. */
export function shiftIn(band: number, plot: ChartPlot, seriesIndex: number): number {
  return plot.stacked ? 0 : (seriesIndex - (plot.series.length - 1) / 2) * pitchIn(band, plot);
}

interface Columns {
  /** In pixels. */
  band: number;
  bars: (Bar & { centre: number })[];
}

/** Upright bars. For bars on their side, give the frame's scales and swap each mark's sides. */
export function barMarks(plot: ChartPlot, frame: Frame, maxShapes: number): RectMark[] {
  const abreast = abreastIn(plot);
  const { band, bars } = columnsOf(plot, frame, abreast, maxShapes);
  const pitch = pitchIn(band, plot);
  const thickness = abreast > 1 && pitch > 4 ? pitch - 1 : pitch;

  return bars.map(({ centre, seriesIndex, ink, from, to }) => {
    const shift = shiftIn(band, plot, seriesIndex);
    const [foot, tip] = [frame.y(from), frame.y(to)];
    const full = Math.abs(tip - foot);
    const length = from === 0 ? Math.max(full, MIN_LENGTH) : full - Math.min(STACK_GAP, full / 4, thickness / 8);
    const radius = Math.min(plot.stacked ? 1.5 : 3, thickness / 4, length / 2);
    const y = tip < foot ? tip : tip - length;
    return { kind: 'rect', x: centre + shift - thickness / 2, y, width: thickness, height: length, radius, ink };
  });
}

/** Where more dates share a band than can be seen apart, those that reach furthest up and down stand for the rest. */
function columnsOf(plot: ChartPlot, frame: Frame, abreast: number, maxShapes: number): Columns {
  const [first, last] = bandDomain(plot);
  const ownBand = bandOf(plot, frame);
  const bars = barsOf(plot).map((bar) => ({ ...bar, centre: frame.x(bar.point.x) }));
  const sides = plot.y.min < 0 && plot.y.max > 0 ? 2 : 1;
  const affordable = bars.length > maxShapes ? (frame.length * plot.series.length * sides) / maxShapes : 0;
  const narrowest = Math.max(MIN_PITCH * abreast, affordable);
  const areFewNames = plot.x.kind === 'category' && last - first <= MAX_NUMBERED_BARS;
  const isThinned = plot.notes.some(({ kind }) => kind === 'thinned');
  if (areFewNames || (ownBand >= narrowest && !isThinned)) return { band: ownBand, bars };

  // Several places to a band, so that none is empty merely because the model was thinned.
  const roomy = isThinned ? clamp((4 * frame.length) / placesOf(plot).length, narrowest, MAX_THINNED_BAND) : narrowest;
  const count = Math.max(1, Math.floor(frame.length / roomy));
  const band = frame.length / count;
  const centres = range(count).map((index) => frame.x(first) + (index + 0.5) * band);
  const bandAt = bucketing(first, last, count);
  const banded = groups(bars, ({ point }) => bandAt(point.x));
  return {
    band,
    bars: banded.flatMap(([index, crowd]) =>
      furthest(crowd, plot.stacked).map((bar) => ({ ...bar, centre: centres[index] })),
    ),
  };
}

function furthest(crowd: Bar[], stacked: boolean): Bar[] {
  const rivalries = groups(crowd, ({ to, seriesIndex }) => `${to < 0} ${stacked || seriesIndex}`);
  return rivalries.flatMap(([, rivals]) => {
    const winner = greatest(rivals, ({ to }) => Math.abs(to));
    return rivals.filter(({ point }) => point.x === winner?.point.x);
  });
}
