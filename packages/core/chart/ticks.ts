import { nice, range, ticks as roundNumbers } from 'd3-array';
import type { NumberFormat } from './design';
import { formatShort, PLAIN } from './formatNumber';
import type { ChartPlot } from './model';
import { placesOf } from './plot';
import { labelEnds, labelTimes, roundTimes, type Tick } from './timeTicks';

export type { Tick };

export interface ValueAxis {
  min: number;
  max: number;
  ticks: Tick[];
}

/** Enough for any round number on a scale that needs no origin. */
const TICK_DIGITS = 10;
/** The share of an axis that its data should take up. */
const MIN_FILL = 0.6;
const FINE_STEPS = 8;
/** Round numbers cannot be worked out for a smaller one. */
const MIN_SPAN = 1e-290;
/** Smaller whole numbers on x may be years, and 2026 must not read 2.026K. */
const MIN_ABBREVIATED_X = 10_000;
/** Up to this many evenly spaced dates carry the labels themselves, in place of round dates between them. */
const MAX_LABELLED_PLACES = 16;
/** The longest month over the shortest, and a little more. */
const EVEN_ENOUGH = 1.2;

/** The y scale, widened to round numbers, with about `count` steps. */
export function valueAxis(plot: ChartPlot, count: number): ValueAxis {
  const isWhole = plot.format.style !== 'percent' && everyPoint(plot, ({ y }) => Number.isInteger(y ?? 0));
  const places = placesAround(...spanOf(plot), Math.max(2, count));
  const ticks = places
    .filter((at) => !isWhole || Number.isInteger(at))
    .map((at) => ({ at, label: numberLabel(at, plot.y.origin, plot.format) }));
  return { min: places[0], max: places[places.length - 1], ticks };
}

/** Even steps or, where so few of them would squash the data, just a round number at each end, and zero. */
function placesAround(low: number, high: number, count: number): number[] {
  const even = roundNumbers(...nice(low, high, count), count);
  const [first, last] = [even[0], even[even.length - 1]];
  if (first <= low && last >= high && high - low >= MIN_FILL * (last - first)) return even;
  const [min, max] = nice(low, high, FINE_STEPS);
  return min < 0 && max > 0 ? [min, 0, max] : [min, max];
}

/** What y must span. A constant has no span of its own, so it goes halfway along an axis from zero. */
export function spanOf({ y: { min, max } }: ChartPlot): [number, number] {
  if (max - min >= MIN_SPAN) return [min, max];
  return Math.abs(max) < MIN_SPAN ? [0, 1] : [Math.min(0, 2 * min), Math.max(0, 2 * max)];
}

/** About `count` labelled places on the x scale. */
export function xTicks(plot: ChartPlot, count: number): Tick[] {
  return xTicker(plot)(count);
}

/** `xTicks` for trying several counts on one plot. */
export function xTicker(plot: ChartPlot): (count: number) => Tick[] {
  const { kind, min, max, origin } = plot.x;
  const labels = new Map(placesOf(plot).map(({ x, label }) => [x, label]));
  const own = Array.from(labels, ([at, label]) => ({ at, label }));
  const stride = (count: number) => Math.ceil(own.length / count);
  if (kind === 'category' || max - min < MIN_SPAN)
    return (count) => own.filter((_, index) => index % stride(count) === 0);

  if (kind === 'number') {
    const isWhole = own.every(({ at }) => Number.isInteger(at));
    const mayBeYears = isWhole && origin === '0' && min >= 0 && max < MIN_ABBREVIATED_X;
    return (count) =>
      roundNumbers(min, max, count)
        .filter((at) => !isWhole || Number.isInteger(at))
        .map((at) => ({ at, label: mayBeYears ? String(at) : numberLabel(at, origin, PLAIN) }));
  }

  const places = own.map(({ at }) => at);
  if (places.length > MAX_LABELLED_PLACES || !areEven(places))
    return (count) => labelTimes(roundTimes(plot.x, count), plot.x);
  const endingOnLatest = (count: number) =>
    places.filter((_, index) => (places.length - 1 - index) % stride(count) === 0);
  return (count) => labelTimes(endingOnLatest(count), plot.x);
}

/** The first and last moment of a time scale. */
export function endTicks({ x }: ChartPlot): Tick[] {
  if (x.kind === 'category' || x.kind === 'number' || x.min === x.max) return [];
  return labelEnds(x);
}

function areEven(places: number[]): boolean {
  const gaps = range(1, places.length).map((index) => places[index] - places[index - 1]);
  return Math.max(...gaps) <= EVEN_ENOUGH * Math.min(...gaps);
}

function everyPoint({ series }: ChartPlot, test: (point: { y: number | null }) => boolean): boolean {
  return series.every(({ points }) => points.every(test));
}

function numberLabel(at: number, origin: string, format: NumberFormat): string {
  return (origin !== '0' && at >= 0 ? '+' : '') + formatShort(at, format, TICK_DIGITS);
}
