import type { Drawing, Mark } from '@core/chart/marks';

export interface Size {
  width: number;
  height: number;
}

/** A whole widget as positioned marks, on a clear ground and without a theme. */
export interface Face extends Size {
  /** The title, the time and the warnings. */
  frame: Mark[];
  /** What comes from the data, which a locked phone may hide. */
  values: Mark[];
}

/** Those of a phone 390 points wide. */
export const USUAL_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export type SizeName = keyof typeof USUAL_SIZES;
export const SIZE_NAMES: SizeName[] = ['small', 'medium', 'large'];

export const CORNER_RADIUS = 22;

export function drawingOf({ width, height, frame, values }: Face): Drawing {
  return { width, height, marks: [...frame, ...values] };
}
