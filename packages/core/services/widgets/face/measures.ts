import type { Size, SizeName } from './face';

/** Font sizes and spacing, in points. */
export interface Measures {
  name: SizeName;
  margin: number;
  gap: number;
  title: number;
  value: number;
  /** A value that has the widget almost to itself. */
  loneValue: number;
  caption: number;
  chart: number;
}

const SMALL: Measures = {
  name: 'small',
  margin: 14,
  gap: 5,
  title: 12,
  value: 23,
  loneValue: 32,
  caption: 10,
  chart: 9,
};
const MEDIUM: Measures = {
  name: 'medium',
  margin: 14,
  gap: 7,
  title: 13,
  value: 20,
  loneValue: 30,
  caption: 10,
  chart: 9,
};
const LARGE: Measures = {
  name: 'large',
  margin: 18,
  gap: 12,
  title: 15,
  value: 32,
  loneValue: 56,
  caption: 12,
  chart: 11,
};

const WIDE = 240;
const TALL = 250;

export function measuresFor({ width, height }: Size): Measures {
  if (width < WIDE) return SMALL;
  return height < TALL ? MEDIUM : LARGE;
}
