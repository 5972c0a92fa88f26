import { min, pairs } from 'd3-array';
import type { Domain, RectMark } from '../marks';
import { type ChartPlot, MAX_NUMBERED_BARS } from '../model';
import { barsOf, placesOf } from '../plot';
import { bucketing } from '../thin';
import type { Frame, Scale } from './frame';
import { type MergedBar, mergeBars } from './mergeBars';

/** The share of its band that a bar or a group fills. */
const FILL = 0.76;
const PALE = 0.45;
/** The pieces of a bar that is cut short, as shares of its length. */
const BROKEN = [
  [0, 0.76],
  [0.81, 0.88],
  [0.93, 1],
];
// In pixels.
const MAX_THICKNESS = 44;
const MIN_PITCH = 1.5;
const MIN_MERGED_PITCH = 3;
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
export function bandOf(plot: ChartPlot, length: number): number {
  const step = stepOf(plot);
  return (length * step) / (plot.x.max - plot.x.min + step);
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

/** How many bands the bars must share, when there are more of them than can be seen apart or drawn. */
function mergedBandCount(plot: ChartPlot, length: number, maxShapes: number): number | undefined {
  if (plot.x.kind === 'category' && plot.x.max - plot.x.min < MAX_NUMBERED_BARS) return undefined;
  const abreast = abreastIn(plot);
  const areTooMany = barsOf(plot).length > maxShapes;
  const isThinned = plot.notes.some(({ kind }) => kind === 'thinned');
  if (bandOf(plot, length) >= MIN_PITCH * abreast && !areTooMany && !isThinned) return undefined;

  const affordable = areTooMany ? (2 * plot.series.length * length) / maxShapes : 0;
  // Several places to a band, so that none is empty merely because the model was thinned.
  const filled = isThinned ? Math.min((4 * length) / placesOf(plot).length, MAX_THINNED_BAND) : 0;
  return Math.max(1, Math.floor(length / Math.max(MIN_MERGED_PITCH * abreast, affordable, filled)));
}

interface Columns {
  /** In pixels. */
  band: number;
  bars: MergedBar[];
  centreOf: Scale;
}

function columnsOf(plot: ChartPlot, frame: Frame, maxShapes: number): Columns {
  const count = mergedBandCount(plot, frame.length, maxShapes);
  if (!count) return { band: bandOf(plot, frame.length), bars: barsOf(plot), centreOf: frame.x };
  const [first, last] = bandDomain(plot);
  const band = frame.length / count;
  const bandAt = bucketing(first, last, count);
  return { band, bars: mergeBars(plot, bandAt), centreOf: (x) => frame.x(first) + (bandAt(x) + 0.5) * band };
}

/** Upright bars. For bars on their side, give the frame's scales and swap each mark's sides. */
export function barMarks(plot: ChartPlot, frame: Frame, maxShapes: number): RectMark[] {
  const { band, bars, centreOf } = columnsOf(plot, frame, maxShapes);
  const pitch = pitchIn(band, plot);
  const width = abreastIn(plot) > 1 && pitch > 4 ? pitch - 1 : pitch;

  return bars.flatMap(({ point, seriesIndex, ink, from, to, isPale, isCut }) => {
    const x = centreOf(point.x) + shiftIn(band, plot, seriesIndex) - width / 2;
    const [foot, tip] = [frame.y(from), frame.y(to)];
    const full = Math.abs(tip - foot);
    const length = from === 0 ? Math.max(full, MIN_LENGTH) : full - Math.min(STACK_GAP, full / 4, width / 8);
    const opacity = isPale ? PALE : 1;
    return (isCut ? BROKEN : [[0, 1]]).map(([start, end]): RectMark => {
      const height = (end - start) * length;
      const y = tip < foot ? tip + (1 - end) * length : tip - (1 - start) * length;
      const radius = Math.min(plot.stacked ? 1.5 : 3, width / 4, height / 2);
      return { kind: 'rect', x, y, width, height, radius, opacity, ink };
    });
  });
}
