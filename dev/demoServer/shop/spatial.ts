import { join, u8, u32 } from '../wire/bytes';

/** A latitude and a longitude for geography, or x and y for geometry. */
export type Point = [number, number];

export const WGS84 = 4326;
export const NO_SRID = 0;

/** [MS-SSCLRT] 2.1 */
const VERSION = 1;
const IS_VALID = 0x04;
const IS_SINGLE_POINT = 0x08;
const EXTERIOR_RING = 2;
const POLYGON = 3;
const NO_PARENT = -1;

const coordinates = (points: Point[]) => Buffer.from(Float64Array.from(points.flat()).buffer);

export function point(srid: number, place: Point): Uint8Array {
  return join(u32(srid), u8(VERSION, IS_VALID | IS_SINGLE_POINT), coordinates([place]));
}

/** The corners go anticlockwise. */
export function polygon(srid: number, corners: Point[]): Uint8Array {
  const ring = [...corners, corners[0]];
  const figures = join(u32(1), u8(EXTERIOR_RING), u32(0));
  const shapes = join(u32(1), u32(NO_PARENT), u32(0), u8(POLYGON));
  return join(u32(srid), u8(VERSION, IS_VALID), u32(ring.length), coordinates(ring), figures, shapes);
}
