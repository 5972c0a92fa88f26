import type { Box, Domain } from '../marks';

export interface LayoutSettings {
  width: number;
  height: number;
  fontSize: number;
  /** Without them there is no grid and no label. */
  axes: boolean;
  legend: boolean;
  /** About how many segments, bars and dots the renderer can afford. */
  maxShapes: number;
}

/** Turns a position on a scale into pixels. */
export type Scale = (at: number) => number;

/** Where the data goes. `x` is the chart's x scale, also when bars lie on their side. */
export interface Frame {
  area: Box;
  x: Scale;
  y: Scale;
  /** In pixels, along the x scale. */
  length: number;
}

export function scaleOf([min, max]: Domain, from: number, to: number): Scale {
  return (at) => from + ((at - min) / (max - min)) * (to - from);
}

export function inset(box: Box, { left = 0, top = 0, right = 0, bottom = 0 }): Box {
  return { x: box.x + left, y: box.y + top, width: box.width - left - right, height: box.height - top - bottom };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
