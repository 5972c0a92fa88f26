import { nearestLongitude } from './curves';
import type { Bounds, Outline } from './outline';
import type { Spatial } from './spatial';

/** On a map, each dot, line and area is a native view. */
export const MAX_MAP_PARTS = 1000;

/** Map tiles end here. */
const MAX_MAP_LATITUDE = 85;
/** A few streets. */
const MIN_REGION_DEGREES = 0.005;
const REGION_MARGIN = 0.15;

/** What the phone's map view is given. */
export interface TileMapProps {
  /** In degrees of longitude and latitude. */
  outline: Outline;
  stroke: string;
  fill: string;
  isDark: boolean;
}

/** Why a value has to stay on plain axes, if it has to. */
export function whyNotOnMap(spatial: Spatial, outline: Outline): 'noSrid' | 'notDegrees' | 'tooManyParts' | undefined {
  if (spatial.srid === 0) return 'noSrid';
  // The range also holds projected systems, whose metres lie far outside the range of degrees.
  const { left, right, bottom, top } = outline.bounds;
  const fitsDegrees = spatial.isGeography || (left >= -360 && right <= 360 && bottom >= -90 && top <= 90);
  if (!isGreenwichSystem(spatial.srid) || !fitsDegrees) return 'notDegrees';
  return outline.dots.length + outline.lines.length + outline.areas.length > MAX_MAP_PARTS ? 'tooManyParts' : undefined;
}

/** Geography's SRIDs ([MS-SSCLRT] 2.1.1), without those that count from the meridian of Paris, Rome and the like. */
function isGreenwichSystem(srid: number): boolean {
  const isWithin = (first: number, last: number) => srid >= first && srid <= last;
  return isWithin(4120, 4999) && !isWithin(4801, 4821) && !isWithin(4901, 4904);
}

/** The part of a map that shows the bounds with a margin. */
export function regionAround({ left, right, bottom, top }: Bounds) {
  const margin = Math.max(MIN_REGION_DEGREES / 2, REGION_MARGIN * Math.max(right - left, top - bottom));
  const south = Math.max(-MAX_MAP_LATITUDE, Math.min(bottom, MAX_MAP_LATITUDE) - margin);
  const north = Math.min(MAX_MAP_LATITUDE, Math.max(top, -MAX_MAP_LATITUDE) + margin);
  return {
    latitude: (south + north) / 2,
    longitude: nearestLongitude((left + right) / 2, 0),
    latitudeDelta: north - south,
    // At 360 the two edges would be one meridian.
    longitudeDelta: Math.min(359, right - left + 2 * margin),
  };
}
