import { greatest, group, groups, least } from 'd3-array';
import type { ChartPlot, ChartPoint } from '../model';
import { type Bar, barsOf, reachOf } from '../plot';

export interface MergedBar extends Bar {
  /** Not every x of its band reaches this far. */
  isPale?: boolean;
}

/**
 * Bars for bands that several xs share. The longest is drawn pale and the shortest solid over it, so both a spike and a
 * dip show. A band that holds a NULL, or values on both sides of zero, has no solid bar.
 */
export function mergeBars(plot: ChartPlot, bandAt: (x: number) => number): MergedBar[] {
  const laneOf = ({ point, seriesIndex }: { point: ChartPoint; seriesIndex: number }) =>
    `${bandAt(point.x)} ${plot.stacked ? 0 : seriesIndex}`;
  const points = plot.series.flatMap(({ points }, seriesIndex) => points.map((point) => ({ point, seriesIndex })));
  const placesByLane = group(points, laneOf, ({ point }) => point.x);

  return groups(barsOf(plot), laneOf, ({ to }) => to < 0).flatMap(([lane, sides]) =>
    sides.flatMap(([, bars]) => extremesOf(bars, placesByLane.get(lane)?.size)),
  );
}

function extremesOf(bars: Bar[], placeCount?: number): MergedBar[] {
  const stacks = [...group(bars, ({ point }) => point.x).values()];
  const longest = greatest(stacks, reachOf) ?? [];
  const pale = longest.map((bar) => ({ ...bar, isPale: true }));
  if (stacks.length !== placeCount) return pale;
  const shortest = least(stacks, reachOf) ?? [];
  return shortest === longest ? shortest : [...pale, ...shortest];
}
