import type { Position, SliceMark } from './marks';

/** Between slices, in pixels, so that they part without relying on colour. */
const SLICE_GAP = 1.5;

/** To a hundredth of a pixel. */
export function rounded(pixels: number): number {
  return Math.round(pixels * 100) / 100;
}

function pair({ x, y }: Position): string {
  return `${rounded(x)} ${rounded(y)}`;
}

/** `turn` is a share of a whole turn, clockwise from the top. */
export function onRing(centre: Position, radius: number, turn: number): Position {
  const angle = 2 * Math.PI * turn;
  return { x: centre.x + radius * Math.sin(angle), y: centre.y - radius * Math.cos(angle) };
}

export function linePath(points: Position[]): string {
  return `M${points.map(pair).join('L')}`;
}

export function slicePath(slice: SliceMark): string {
  return `M${arc(slice, slice.radius, true)}L${arc(slice, slice.innerRadius, false)}Z`;
}

/** In two halves, because SVG draws nothing for an arc that ends where it began. */
function arc(slice: SliceMark, radius: number, clockwise: boolean): string {
  const share = slice.end - slice.start;
  const margin = share < 1 ? Math.min(SLICE_GAP / (4 * Math.PI * radius), share / 4) : 0;
  const turns = [slice.start + margin, slice.start + share / 2, slice.end - margin];
  const stops = (clockwise ? turns : turns.reverse()).map((turn) => pair(onRing(slice, radius, turn)));
  return stops.join(`A${rounded(radius)} ${rounded(radius)} 0 0 ${Number(clockwise)} `);
}
