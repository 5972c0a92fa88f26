import { MAX_SERIES } from '@core/chart/design';
import { colorDistance, VISIONS } from '@test/support/colorVision';
import { contrast } from '@test/support/contrast';
import { darkChartColors, lightChartColors } from './chartColors';
import { darkColors, lightColors } from './colors';

/** Five times the least difference that can be seen. */
const CLEARLY_APART = 0.1;

describe.each([
  ['light', lightChartColors, lightColors],
  ['dark', darkChartColors, darkColors],
])('the %s chart colours', (_, { series, other }, theme) => {
  const inks = [...series, other];

  it('are enough for every series', () => {
    expect(series).toHaveLength(MAX_SERIES);
  });

  it.each(['surface', 'background'] as const)('keep a contrast of 3 on the %s', (ground) => {
    expect(inks.filter((ink) => contrast(ink, theme[ground]) < 3)).toEqual([]);
  });

  it.each(Object.entries(VISIONS))('stay apart with %s vision', (_name, vision) => {
    const couples = inks.flatMap((ink, at) => inks.slice(at + 1).map((later) => [ink, later]));
    expect(couples.filter(([first, second]) => colorDistance(first, second, vision) < CLEARLY_APART)).toEqual([]);
  });
});
