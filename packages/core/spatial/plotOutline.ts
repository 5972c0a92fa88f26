import { pairs, reverse, sum, tickStep, ticks } from 'd3-array';
import type { Outline } from './outline';
import type { Position } from './spatial';

/** The share of the box that the shapes may take up. */
const FILL = 0.86;
/** What the axes span around a lone point. */
const POINT_SPAN = 1;
/** The least distance between two labels of a few digits. */
const TICK_GAP = 70;
/** More, when a label may be as long as a seven-digit northing. */
const WIDE_TICK_GAP = 130;
const MAX_SHORT_LABEL = 5;

export interface Box {
  width: number;
  height: number;
}

export interface AxisTick {
  /** From the box's left or top edge. */
  offset: number;
  label: string;
}

/** An outline as SVG paths that fit a box, at one scale for both axes and with y upwards. */
export function plotOutline({ dots, lines, areas, bounds }: Outline, { width, height }: Box) {
  const fitted = FILL * Math.min(width / (bounds.right - bounds.left), height / (bounds.top - bounds.bottom));
  const scale = Number.isFinite(fitted) && fitted > 0 ? fitted : width / POINT_SPAN;
  const centre = { x: (bounds.left + bounds.right) / 2, y: (bounds.bottom + bounds.top) / 2 };
  const placeX = (x: number) => width / 2 + (x - centre.x) * scale;
  const placeY = (y: number) => height / 2 - (y - centre.y) * scale;

  const place = ({ x, y }: Position) => `${toQuarter(placeX(x))} ${toQuarter(placeY(y))}`;
  const pathOf = (positions: Position[]) => `M${withoutRepeats(positions.map(place)).join('L')}`;
  return {
    // A tiny step is drawn as its round cap. That makes a dot, and keeps a very short line in sight.
    dots: [...new Set(dots.map((dot) => `M${place(dot)}h.01`))].join(''),
    lines: lines.map((line) => `${pathOf(line)}h.01`).join(''),
    areas: areas
      .flatMap(windRings)
      .map((ring) => `${pathOf(ring)}Z`)
      .join(''),
    xTicks: ticksAround(centre.x, width, scale, placeX),
    yTicks: ticksAround(centre.y, height, scale, placeY),
  };
}

/** In one path, a hole must run against its outer ring, and areas that overlap must run the same way. */
function windRings(rings: Position[][]): Position[][] {
  return rings.map((ring, index) => {
    const isClockwise = sum(pairs(ring), ([from, to]) => (to.x - from.x) * (from.y + to.y)) > 0;
    return isClockwise === (index === 0) ? ring : reverse(ring);
  });
}

function ticksAround(centre: number, length: number, scale: number, place: (value: number) => number): AxisTick[] {
  const [low, high] = [centre - length / 2 / scale, centre + length / 2 / scale];
  const spaced = (gap: number) => {
    const count = Math.max(2, length / gap);
    const decimals = Math.min(20, Math.max(0, -Math.floor(Math.log10(tickStep(low, high, count)))));
    return ticks(low, high, count).map((value) => ({ offset: place(value), label: value.toFixed(decimals) }));
  };
  const close = spaced(TICK_GAP);
  return close.every(({ label }) => label.length <= MAX_SHORT_LABEL) ? close : spaced(WIDE_TICK_GAP);
}

function toQuarter(offset: number): number {
  return Math.round(offset * 4) / 4;
}

function withoutRepeats(places: string[]): string[] {
  return places.filter((place, index) => place !== places[index - 1]);
}
