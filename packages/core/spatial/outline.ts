import { CulvertError } from '@core/ports/errors';
import { formatCount } from '@core/values/formatCount';
import { extent, least, range, sort } from 'd3-array';
import { GLOBE, nearestLongitude, PLANE, traceArc, traceLine } from './curves';
import type { Figure, Position, Shape, Spatial } from './spatial';

const MAX_DRAWN_POINTS = 250_000;

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** A value as dots and straight steps, ready to draw. A longitude may pass 180, which keeps a shape in one piece. */
export interface Outline {
  dots: Position[];
  lines: Position[][];
  /** Each is its outer ring, then its holes. */
  areas: Position[][][];
  bounds: Bounds;
}

interface Part {
  shape: Shape;
  paths: Position[][];
}

/** Undefined for a value with no points. Fails with `tooLarge` or `damaged`. */
export function outlineOf(spatial: Spatial): Outline | undefined {
  if (spatial.pointCount === 0) return undefined;
  if (spatial.pointCount > MAX_DRAWN_POINTS) {
    throw new CulvertError('tooLarge', `This shape has more than ${formatCount(MAX_DRAWN_POINTS)} points.`, {
      hint: 'That is too many to draw. A view that selects its Reduce() gives a simpler one.',
    });
  }

  const traced = drawnShapes(spatial.root).map((shape) => ({
    shape,
    paths: shape.figures.map((figure) => traceFigure(spatial, figure)),
  }));
  const parts = spatial.isGeography ? unrollGlobe(traced) : traced;
  const isDot = ({ shape }: Part) => shape.type === 'POINT';
  const isArea = (part: Part) => part.shape.type.endsWith('POLYGON') && canBeFilled(spatial, part);
  return {
    dots: parts.filter(isDot).map(({ paths }) => paths[0][0]),
    lines: parts.filter((part) => !isDot(part) && !isArea(part)).flatMap(({ paths }) => paths),
    areas: parts.filter(isArea).map(({ paths }) => outerRingFirst(paths)),
    bounds: boundsOf(positionsOf(parts)),
  };
}

function drawnShapes(shape: Shape): Shape[] {
  return shape.figures.length > 0 ? [shape] : shape.members.flatMap(drawnShapes);
}

function traceFigure({ isGeography, pointAt, pointCount }: Spatial, figure: Figure): Position[] {
  const surface = isGeography ? GLOBE : PLANE;
  const maxSteps = Math.ceil(MAX_DRAWN_POINTS / pointCount);
  const stretches = figure.kind === 'compound' ? figure.stretches : [figure];
  const path: Position[] = [pointAt(stretches[0].start)];
  for (const { kind, start, end } of stretches) {
    const points = range(start, end).map(pointAt);
    const [trace, stride] = kind === 'arcs' ? [traceArc, 2] : [traceLine, 1];
    for (let at = 0; at + stride < points.length; at += stride) {
      path.push(...trace(surface, points.slice(at, at + stride + 1), maxSteps));
    }
  }
  return path;
}

/** Centres the globe on Greenwich or on the date line, whichever brings the parts closer together. */
function unrollGlobe(parts: Part[]): Part[] {
  const around = (meridian: number) =>
    parts.map(({ shape, paths }) => {
      const anchor = nearestLongitude(paths[0][0].x, meridian);
      return { shape, paths: paths.map((path) => withoutJumps(path, anchor)) };
    });
  const widthOfAll = (all: Part[]) => widthOf(positionsOf(all));
  if (widthOfAll(parts) <= 180) return parts;
  return least([around(0), around(180)], widthOfAll) ?? parts;
}

function withoutJumps(path: Position[], startNear: number): Position[] {
  let longitude = startNear;
  return path.map(({ x, y }) => {
    longitude = nearestLongitude(x, longitude);
    return { x: longitude, y };
  });
}

/** A flat drawing would fill the wrong side of a polygon that holds a pole, or most of the globe. */
function canBeFilled({ isGeography, isLargerThanHemisphere }: Spatial, { paths }: Part): boolean {
  const circlesPole = (ring: Position[]) => Math.abs(ring[0].x - ring[ring.length - 1].x) > 180;
  return !isGeography || !(isLargerThanHemisphere || paths.some(circlesPole));
}

/** Geography lists a polygon's rings in any order. */
function outerRingFirst(rings: Position[][]): Position[][] {
  return sort(rings, (ring) => -widthOf(ring));
}

function positionsOf(parts: Part[]): Position[] {
  return parts.flatMap(({ paths }) => paths.flat());
}

function widthOf(positions: Position[]): number {
  const { left, right } = boundsOf(positions);
  return right - left;
}

function boundsOf(positions: Position[]): Bounds {
  const [left = 0, right = 0] = extent(positions, ({ x }) => x);
  const [bottom = 0, top = 0] = extent(positions, ({ y }) => y);
  return { left, right, bottom, top };
}
