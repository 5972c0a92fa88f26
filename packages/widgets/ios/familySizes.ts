import type { Size } from '@core/services/widgets/face/face';
import type { Family } from './snapshot';

/** From the Human Interface Guidelines, "Widgets", in points and largest first. An iPad's are those of its canvas. */
const SCREENS = [
  { screen: [1024, 1366], side: 170, wide: 378.5, tall: 378.5 },
  { screen: [820, 1180], side: 155, wide: 342, tall: 342 },
  { screen: [810, 1080], side: 146, wide: 320.5, tall: 320.5 },
  { screen: [744, 1024], side: 141, wide: 305.5, tall: 305.5 },
  { screen: [428, 926], side: 170, wide: 364, tall: 382 },
  { screen: [414, 896], side: 169, wide: 360, tall: 379 },
  { screen: [414, 736], side: 157, wide: 348, tall: 357 },
  { screen: [390, 844], side: 158, wide: 338, tall: 354 },
  { screen: [360, 780], side: 155, wide: 329, tall: 345 },
  { screen: [375, 667], side: 148, wide: 321, tall: 324 },
];
const SMALLEST = { side: 141, wide: 292, tall: 311 };

/** A layout is not told its size, so it takes that of the largest listed screen that fits inside this one. */
export function familySizes({ width, height }: Size): Record<Family, Size> {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const { side, wide, tall } = SCREENS.find(({ screen }) => screen[0] <= short && screen[1] <= long) ?? SMALLEST;
  return {
    systemSmall: { width: side, height: side },
    systemMedium: { width: wide, height: side },
    systemLarge: { width: wide, height: tall },
  };
}
