import { extent, max, sum } from 'd3-array';
import { type ChartPlot, type ChartPoint, type ChartSeries, MAX_OTHER_RATIO } from './model';
import { hasValue, type Spot, type Valued } from './thin';

/** Where an Other that is cut short ends, as a multiple of the longest named bar. */
const OTHER_CUT = 1.2;

/** What every series has at one x. A series that had no row there has no point. */
export interface Place {
  x: number;
  label: string;
  points: (ChartPoint | undefined)[];
}

export interface Bar {
  seriesIndex: number;
  ink: ChartSeries['ink'];
  point: ChartPoint;
  from: number;
  to: number;
  /** It is drawn shorter than its value. */
  isCut?: boolean;
}

type BarPlot = Pick<ChartPlot, 'series' | 'stacked' | 'x'>;

/** In order of x. Where a series has several points at one x, as in a scatter, each gets a place. */
export function placesOf({ series }: Pick<ChartPlot, 'series'>): Place[] {
  const places = new Map<string, Place>();
  series.forEach(({ points }, seriesIndex) => {
    let repeat = 0;
    points.forEach((point, index) => {
      repeat = point.x === points[index - 1]?.x ? repeat + 1 : 0;
      const key = `${point.x} ${repeat}`;
      const place = places.get(key) ?? { x: point.x, label: point.label, points: series.map(() => undefined) };
      place.points[seriesIndex] = point;
      places.set(key, place);
    });
  });
  return [...places.values()].sort((a, b) => a.x - b.x);
}

/** A bar for each value. Other is a sum of many, so it is cut short where it would flatten the named bars. */
export function barsOf(plot: BarPlot): Bar[] {
  const bars = wholeBarsOf(plot);
  const isOther = ({ point, ink }: Bar) => point.x === plot.x.otherAt || (ink === 'other' && !plot.stacked);
  const named = reachOf(bars.filter((bar) => !isOther(bar)));
  const other = reachOf(bars.filter(isOther));
  if (named === 0 || other <= MAX_OTHER_RATIO * named) return bars;
  const scale = (OTHER_CUT * named) / other;
  return bars.map((bar) => (isOther(bar) ? { ...bar, from: bar.from * scale, to: bar.to * scale, isCut: true } : bar));
}

/** How far from zero the longest of the bars ends. */
export function reachOf(bars: Bar[]): number {
  return max(bars, ({ to }) => Math.abs(to)) ?? 0;
}

/** In a stack, positive values pile up from zero and negative ones down, so neither hides the other. */
function wholeBarsOf(plot: BarPlot): Bar[] {
  const ends = { above: new Map<number, number>(), below: new Map<number, number>() };
  return plot.series.flatMap(({ ink, points }, seriesIndex) =>
    points.filter(hasValue).map((point): Bar => {
      const side = point.y < 0 ? ends.below : ends.above;
      const from = plot.stacked ? (side.get(point.x) ?? 0) : 0;
      side.set(point.x, from + point.y);
      const isOther = plot.series.length === 1 && point.x === plot.x.otherAt;
      return { seriesIndex, ink: isOther ? 'other' : ink, point, from, to: from + point.y };
    }),
  );
}

/** The stretches of a line between its gaps. */
export function runsOf<Point extends Spot>(points: Point[]): Valued<Point>[][] {
  const runs: Valued<Point>[][] = [[]];
  for (const point of points) {
    if (hasValue(point)) runs[runs.length - 1].push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Each slice's part of a pie. */
export function sharesOf({ series }: Pick<ChartPlot, 'series'>): { fraction: number; text: string }[] {
  const values = series.map(({ points }) => points[0].y ?? 0);
  const total = sum(values);
  return values.map((value) => {
    const fraction = value === 0 ? 0 : value / total;
    return { fraction, text: shareText(100 * fraction) };
  });
}

/** Only nothing reads 0%, and only the whole 100%. */
function shareText(percent: number): string {
  if (percent > 0 && percent < 1) return '<1%';
  if (percent > 99 && percent < 100) return '>99%';
  return `${Math.round(percent)}%`;
}

/** What the y scale must span. */
export function valueRange(plot: Pick<ChartPlot, 'type' | 'series' | 'stacked' | 'x'>): { min: number; max: number } {
  const values =
    plot.type === 'bar'
      ? barsOf(plot).flatMap(({ from, to }) => [from, to])
      : plot.series.flatMap(({ points }) => points.filter(hasValue).map(({ y }) => y));
  const [min = 0, max = 0] = extent(values);
  return { min, max };
}
