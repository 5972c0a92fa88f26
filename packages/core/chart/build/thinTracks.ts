import { extent, greatest, least } from 'd3-array';
import type { ChartDesign } from '../design';
import { bucketing, hasValue, type Spot, thinLine, thinLines, thinScatter } from '../thin';
import { countSamples, type Track } from './track';

/** About `limit` samples in all. */
export function thinTracks({ type, stacked }: ChartDesign, tracks: Track[], limit: number): Track[] {
  if (countSamples(tracks) <= limit) return tracks;
  const share = Math.floor(limit / tracks.length);
  if (type === 'bar') return thinBars(tracks, stacked, share);
  const whole = tracks.map(({ samples }) => samples);
  const thinned = type === 'scatter' ? whole.map((samples) => thinScatter(samples, share)) : thinLines(whole, limit);
  return tracks.map((track, at) => ({ ...track, samples: thinned[at] }));
}

/** A stack or a group stays whole or goes whole. Those stay that hold a peak, a dip, a gap or a series' ends. */
function thinBars(tracks: Track[], stacked: boolean, limit: number): Track[] {
  const outlines = [1, -1].map((side) => outlineOf(tracks, stacked, side)).filter((spots) => spots.some(({ y }) => y));
  const gaps = gapsOf(tracks, Math.ceil(limit / 4));
  const peaks = outlines.flatMap((outline) => thinLine(outline, (limit - gaps.length) / outlines.length));
  const landmarks = tracks.flatMap(({ samples }) => {
    const valued = samples.filter(hasValue);
    const gap = samples.find(({ y }) => y === null);
    return [samples.at(0), ...samples.slice(-2), gap, least(valued, ({ y }) => y), greatest(valued, ({ y }) => y)];
  });
  const kept = new Set([...peaks, ...gaps, ...landmarks].map((spot) => spot?.x));
  return tracks.map((track) => ({ ...track, samples: track.samples.filter(({ x }) => kept.has(x)) }));
}

/** A NULL from each of `count` stretches of x that has any. */
function gapsOf(tracks: Track[], count: number): Spot[] {
  const gaps = tracks.flatMap(({ samples }) => samples.filter(({ y }) => y === null));
  const [first = 0, last = 0] = extent(gaps, ({ x }) => x);
  const stretchOf = bucketing(first, last, count);
  return [...new Map(gaps.map((gap) => [stretchOf(gap.x), gap])).values()];
}

/** How far the bars reach at each x, on one side of zero. */
function outlineOf(tracks: Track[], stacked: boolean, side: number): Spot[] {
  const reaches = new Map<number, number>();
  for (const { samples } of tracks) {
    for (const { x, y } of samples) {
      if (y === null || y * side < 0) continue;
      const reach = reaches.get(x) ?? 0;
      reaches.set(x, stacked ? reach + y * side : Math.max(reach, y * side));
    }
  }
  return Array.from(reaches, ([x, y]) => ({ x, y })).sort((a, b) => a.x - b.x);
}
