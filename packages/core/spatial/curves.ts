import { range } from 'd3-array';
import type { Position } from './spatial';

type Vector = [number, number, number];

/** Where a value's positions lie in space. One formula then finds an arc on the plane and on the globe. */
export interface Surface {
  toVector(position: Position): Vector;
  toPosition(vector: Vector): Position;
  /** How many straight steps draw the shortest way between two positions. */
  stepsBetween(from: Position, to: Position): number;
}

const DEGREE = Math.PI / 180;
const ARC_STEP = 3 * DEGREE;
/** Three points that bend less than this lie in line. */
const MIN_SINE = 1e-8;

export const PLANE: Surface = {
  toVector: ({ x, y }) => [x, y, 0],
  toPosition: ([x, y]) => ({ x, y }),
  stepsBetween: () => 1,
};

export const GLOBE: Surface = {
  toVector({ x, y }) {
    const reach = Math.cos(y * DEGREE);
    return [reach * Math.cos(x * DEGREE), reach * Math.sin(x * DEGREE), Math.sin(y * DEGREE)];
  },
  toPosition: ([x, y, z]) => ({ x: Math.atan2(y, x) / DEGREE, y: Math.atan2(z, Math.hypot(x, y)) / DEGREE }),
  stepsBetween: (from, to) => Math.ceil(Math.hypot(nearestLongitude(to.x, from.x) - from.x, to.y - from.y)),
};

/** The same meridian, written within 180 degrees of another. */
export function nearestLongitude(longitude: number, other: number): number {
  const gap = longitude - other;
  return Math.abs(gap) <= 180 ? longitude : longitude - 360 * Math.round(gap / 360);
}

/** The positions that lead from `from`, which is left out, to `to` by the shortest way. */
export function traceLine(surface: Surface, [from, to]: Position[], maxSteps: number): Position[] {
  const steps = Math.min(maxSteps, surface.stepsBetween(from, to));
  if (steps <= 1) return [to];
  const start = surface.toVector(from);
  const chord = minus(surface.toVector(to), start);
  return [...range(1, steps).map((step) => surface.toPosition(plus(start, times(chord, step / steps)))), to];
}

/** The positions that lead from `from`, which is left out, to `to` along the circle through all three. */
export function traceArc(surface: Surface, [from, through, to]: Position[], maxSteps: number): Position[] {
  const start = surface.toVector(from);
  const first = minus(surface.toVector(through), start);
  const chord = minus(surface.toVector(to), start);
  const normal = cross(first, chord);
  const bends = lengthOf(normal) > MIN_SINE * lengthOf(first) * lengthOf(chord);
  if (!bends) return [through, to];

  // The circumcentre of the triangle, as seen from its first corner.
  const weighted = minus(times(chord, dot(first, first)), times(first, dot(chord, chord)));
  const inward = times(cross(weighted, normal), 1 / (2 * dot(normal, normal)));
  const forward = times(cross(inward, normal), 1 / lengthOf(normal));
  // An arc sweeps twice the angle between its tangent and its chord.
  const sweep = 2 * Math.atan2(dot(chord, inward), dot(chord, forward));

  const steps = Math.min(maxSteps, Math.ceil(sweep / ARC_STEP) + 1);
  const positionAt = (angle: number) =>
    surface.toPosition(plus(start, plus(times(forward, Math.sin(angle)), times(inward, 1 - Math.cos(angle)))));
  return [...range(1, steps).map((step) => positionAt((sweep * step) / steps)), to];
}

const plus = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
const times = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];
const minus = (a: Vector, b: Vector) => plus(a, times(b, -1));
const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const lengthOf = (a: Vector) => Math.hypot(...a);
const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
