import { contrast } from '@test/support/contrast';
import { darkColors, lightColors, tones } from './colors';

const inksOnGrounds = [
  ...['text', 'textMuted', 'accent', 'danger'].flatMap((ink) =>
    ['background', 'surface', 'field'].map((ground) => ({ ink, ground })),
  ),
  ...Object.values(tones),
  { ink: 'onAccent', ground: 'accent' },
  { ink: 'onAccent', ground: 'danger' },
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each(inksOnGrounds)('keeps $ink readable on $ground', ({ ink, ground }) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
