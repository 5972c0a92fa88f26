import { CulvertError } from '@core/ports/errors';

/** In the order of their numbers in [MS-SSCLRT] 2.1.4, which start at 1. */
export const SHAPE_TYPES = [
  'POINT',
  'LINESTRING',
  'POLYGON',
  'MULTIPOINT',
  'MULTILINESTRING',
  'MULTIPOLYGON',
  'GEOMETRYCOLLECTION',
  'CIRCULARSTRING',
  'COMPOUNDCURVE',
  'CURVEPOLYGON',
  'FULLGLOBE',
] as const;

export type ShapeType = (typeof SHAPE_TYPES)[number];

/** In geography, x is the longitude and y the latitude. */
export interface Position {
  x: number;
  y: number;
}

/** An elevation or a measure that the point does not have is NaN. */
export interface Point extends Position {
  z: number;
  m: number;
}

/** The points from `start` up to but not including `end`, joined by lines or by arcs. */
export interface Stretch {
  kind: 'lines' | 'arcs';
  start: number;
  end: number;
}

/** A point, a curve or a ring. Each stretch of a compound one starts on the last point of the stretch before. */
export type Figure = Stretch | { kind: 'compound'; stretches: Stretch[] };

/** A collection has members, any other shape has figures, and an empty one has neither. */
export interface Shape {
  type: ShapeType;
  figures: Figure[];
  members: Shape[];
}

/** A geometry or geography value. Its points stay in the bytes until they are asked for. */
export interface Spatial {
  srid: number;
  isGeography: boolean;
  isLargerThanHemisphere: boolean;
  root: Shape;
  pointCount: number;
  pointAt(index: number): Point;
}

export function damagedShape(): CulvertError {
  return new CulvertError('damaged', 'This value is not a shape that Culvert can read.', {
    hint: 'Select its STAsText() in the query editor to see what the server makes of it.',
  });
}
