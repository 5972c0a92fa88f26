import type { Random, ShopRows } from './generator';
import { PRODUCTS } from './products';
import { NO_SRID, type Point, point, polygon, WGS84 } from './spatial';

export const STORES: { id: number; name: string; city: string; country: string; place: Point }[] = [
  { id: 1, name: 'Canal Depot', city: 'Amsterdam', country: 'NL', place: [52.3731, 4.8922] },
  { id: 2, name: 'Rhine Depot', city: 'Köln', country: 'DE', place: [50.9384, 6.9599] },
  { id: 3, name: 'Harbour Depot', city: 'København', country: 'DK', place: [55.6761, 12.5683] },
  { id: 4, name: 'Old Town Depot', city: 'Kraków', country: 'PL', place: [50.0617, 19.9373] },
  { id: 5, name: 'Riverside Depot', city: 'Lyon', country: 'FR', place: [45.764, 4.8357] },
];

/** In metres from the door's corner. */
const ZONES = [
  { name: 'Showroom', left: 0, bottom: 0, right: 12, top: 8 },
  { name: 'Tasting bar', left: 12, bottom: 0, right: 18, top: 8 },
  { name: 'Warehouse', left: 0, bottom: 8, right: 18, top: 20 },
];

const DELIVERY_CORNERS = 8;

function deliveryArea([latitude, longitude]: Point, random: Random): Uint8Array {
  const rounded = (degrees: number) => Number(degrees.toFixed(4));
  const corners = Array.from({ length: DELIVERY_CORNERS }, (_, index): Point => {
    const angle = (2 * Math.PI * index) / DELIVERY_CORNERS;
    const reach = 0.05 + 0.03 * random.fraction();
    return [rounded(latitude + reach * Math.sin(angle)), rounded(longitude + 1.6 * reach * Math.cos(angle))];
  });
  return polygon(WGS84, corners);
}

/** A rectangle with one corner cut off. */
function zoneShape({ left, bottom, right, top }: (typeof ZONES)[number], cut: number): Uint8Array {
  return polygon(NO_SRID, [
    [left, bottom],
    [right, bottom],
    [right, top - cut],
    [right - cut, top],
    [left, top],
  ]);
}

export function storeRows(random: Random): ShopRows {
  const zones = STORES.flatMap(({ id }) => ZONES.map((zone) => [id, zone.name, zoneShape(zone, random.between(1, 4))]));
  return {
    'retail.Stores': STORES.map(({ id, name, city, place }) => {
      return [id, name, city, `0${random.between(6, 8)}:30:00`, point(WGS84, place), deliveryArea(place, random)];
    }),
    'retail.FloorZones': zones.map((zone, index) => [index + 1, ...zone]),
    'retail.Stock': STORES.flatMap((store) => PRODUCTS.map(({ id }) => [store.id, id, random.between(0, 240)])),
  };
}
