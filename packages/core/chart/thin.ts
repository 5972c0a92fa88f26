import { bisector, extent, greatest, least, range, sort, sum } from 'd3-array';

export interface Spot {
  x: number;
  y: number | null;
}

export type Valued<Point extends Spot> = Point & { y: number };

const COARSER = 0.8;

export function hasValue<Point extends Spot>(point: Point): point is Valued<Point> {
  return point.y !== null;
}

/** Tells which of `count` equal stretches a position falls in. */
export function bucketing(min: number, max: number, count: number): (at: number) => number {
  const span = max - min;
  return (at) => (at === max ? count - 1 : (((at - min) / span) * count) | 0);
}

/**
 * About `limit` points in all, with each line's ends and peaks. Where one line has a peak the others keep their points
 * too, so that they can be read together. Two points that had a gap between them are never joined.
 */
export function thinLines<Point extends Spot>(lines: Point[][], limit: number): Point[][] {
  let kept = lines;
  let buckets = Math.max(1, Math.floor(limit / lines.length / 2) - 2);
  while (sum(kept, ({ length }) => length) > limit && buckets > 0) {
    const peaks = kept.flatMap((points) => peakIndexes(points, buckets).map((index) => points[index].x));
    const places = sort(new Set(peaks));
    kept = kept.map((points) => withGaps(points, indexesAt(places, points)));
    buckets = Math.floor(buckets * COARSER);
  }
  return kept;
}

export function thinLine<Point extends Spot>(points: Point[], limit: number): Point[] {
  return thinLines([points], limit)[0];
}

function indexesAt(places: number[], points: Spot[]): number[] {
  const { left, right } = bisector(({ x }: Spot) => x);
  return places.flatMap((x) => range(left(points, x), right(points, x)));
}

/** Both ends, the point that the latest is compared with, and the lowest and highest point of each stretch of x. */
function peakIndexes(points: Spot[], buckets: number): number[] {
  const last = points.length - 1;
  const bucketOf = bucketing(points[0].x, points[last].x, buckets);
  const peaks: { low: number; lowAt: number; high: number; highAt: number }[] = [];
  points.forEach(({ x, y }, index) => {
    if (y === null) return;
    const bucket = bucketOf(x);
    const peak = peaks[bucket];
    if (!peak) {
      peaks[bucket] = { low: y, lowAt: index, high: y, highAt: index };
    } else if (y < peak.low) {
      peak.low = y;
      peak.lowAt = index;
    } else if (y > peak.high) {
      peak.high = y;
      peak.highAt = index;
    }
  });
  return [0, ...peaks.flatMap(({ lowAt, highAt }) => [lowAt, highAt]), Math.max(0, last - 1), last];
}

/** The points at `indexes`. Where NULLs lie between two of them, one NULL and the points at its edges stay too. */
function withGaps<Point extends Spot>(points: Point[], indexes: number[]): Point[] {
  const kept = new Set([0]);
  let from = 0;
  for (const to of indexes) {
    let firstGap = from;
    while (firstGap <= to && points[firstGap].y !== null) firstGap++;
    if (firstGap <= to) {
      let lastGap = to;
      while (points[lastGap].y !== null) lastGap--;
      for (const index of [Math.max(from, firstGap - 1), firstGap, Math.min(to, lastGap + 1)]) kept.add(index);
    }
    kept.add(to);
    from = to;
  }
  return [...kept].map((index) => points[index]);
}

/** About `limit` points of a scatter: the outermost, and one for each cell of a grid, so that no outlier is lost. */
export function thinScatter<Point extends Spot>(points: Point[], limit: number): Point[] {
  if (points.length <= limit) return points;
  let kept = points.filter(hasValue);
  const outermost = [kept[0], kept.at(-1), least(kept, ({ y }) => y), greatest(kept, ({ y }) => y)];
  const [left = 0, right = 0] = extent(kept, ({ x }) => x);
  const [bottom = 0, top = 0] = extent(kept, ({ y }) => y);
  for (let side = Math.ceil(4 * Math.sqrt(limit)); kept.length > limit && side > 0; side = Math.floor(side * COARSER)) {
    const [columnOf, rowOf] = [bucketing(left, right, side), bucketing(bottom, top, side)];
    const taken = new Uint8Array(side * side);
    kept = kept.filter((point) => {
      const cell = rowOf(point.y) * side + columnOf(point.x);
      const isFirst = !taken[cell];
      taken[cell] = 1;
      return isFirst || outermost.includes(point);
    });
  }
  return kept;
}
