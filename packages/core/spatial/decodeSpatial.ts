import type { SqlType } from '@core/ports/sqlType';
import { type Lists, NONE, ownsFigures, readSections, type ShapeEntry } from './readSections';
import { damagedShape, type Figure, type Shape, type Spatial, type Stretch } from './spatial';

/** Far more than real data nests, and few enough for the call stack. */
const MAX_DEPTH = 200;

/**
 * Reads a geometry or geography value in the server's own format, [MS-SSCLRT] 2.1. Fails with `damaged`.
 * Parts that start after `maxPoints` points are left empty or left out, and cost no time.
 */
export function decodeSpatial(type: SqlType, bytes: Uint8Array, maxPoints = Number.POSITIVE_INFINITY): Spatial {
  const isGeography = type.name === 'geography';
  const { lists, ...value } = readSections(bytes, isGeography, maxPoints);
  handOutFigures(lists, joinPoints(lists, value.pointCount, maxPoints));
  return { ...value, isGeography, root: nestShapes(lists.shapes) };
}

function joinPoints({ figures, segments }: Lists, pointCount: number, maxPoints: number): Figure[] {
  const unusedSegments = segments.values();
  const starts = figures.map(({ firstPoint }) => firstPoint);
  const wanted = partition(starts, pointCount).filter(({ start }) => start < maxPoints);
  return wanted.map(({ start, end }, index) => {
    const { kind } = figures[index];
    if (kind === 'compound') return { kind, stretches: followSegments(unusedSegments, start, end, maxPoints) };
    if (kind === 'arcs' && (end - start) % 2 === 0) throw damagedShape();
    return { kind, start, end };
  });
}

/** A line leads on by one point, and an arc by two. */
function followSegments(
  segments: Iterator<Lists['segments'][number]>,
  start: number,
  end: number,
  maxPoints: number,
): Stretch[] {
  const stretches: Stretch[] = [];
  let reached = start;
  while (reached < end - 1 && reached < maxPoints) {
    const { done, value: segment } = segments.next();
    if (done) throw damagedShape();
    if (segment.isFirst) stretches.push({ kind: segment.kind, start: reached, end: reached });
    const stretch = stretches[stretches.length - 1];
    reached += segment.kind === 'arcs' ? 2 : 1;
    if (stretch?.kind !== segment.kind || reached >= end) throw damagedShape();
    stretch.end = reached + 1;
  }
  if (stretches.length === 0) throw damagedShape();
  return stretches;
}

function handOutFigures({ shapes, figureCount }: Lists, figures: Figure[]): void {
  const owners = shapes.filter(ownsFigures);
  const starts = owners.map(({ firstFigure }) => firstFigure);
  const wanted = partition(starts, figureCount).filter(({ start }) => start < figures.length);
  wanted.forEach(({ start, end }, index) => {
    const { shape } = owners[index];
    shape.figures = figures.slice(start, end);
    if (!suitsItsFigures(shape)) throw damagedShape();
  });
}

/** Gives the outermost shape. Every other comes after its parent. */
function nestShapes(entries: ShapeEntry[]): Shape {
  if (entries[0]?.parent !== NONE) throw damagedShape();
  const depths = [0];
  for (const { shape, parent } of entries.slice(1)) {
    const isPlaced = parent >= 0 && parent < depths.length;
    if (!isPlaced || depths[parent] === MAX_DEPTH || !mayHold(entries[parent].shape, shape)) throw damagedShape();
    entries[parent].shape.members.push(shape);
    depths.push(depths[parent] + 1);
  }
  return entries[0].shape;
}

function suitsItsFigures({ type, figures }: Shape): boolean {
  if (type.endsWith('POLYGON')) return true;
  const [figure] = figures;
  const isOnePoint = figure.kind === 'lines' && figure.end === figure.start + 1;
  return figures.length === 1 && (type !== 'POINT' || isOnePoint);
}

function mayHold(parent: Shape, member: Shape): boolean {
  return parent.type === 'GEOMETRYCOLLECTION' || parent.type === `MULTI${member.type}`;
}

/** Each part ends where the next one starts. None may be empty, and together they must cover all the items. */
function partition(starts: number[], itemCount: number): { start: number; end: number }[] {
  const parts = starts.map((start, index) => ({ start, end: starts[index + 1] ?? itemCount }));
  if ((starts[0] ?? itemCount) !== 0 || parts.some(({ start, end }) => start >= end)) throw damagedShape();
  return parts;
}
