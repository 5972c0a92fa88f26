import type { ChartColors } from '@core/chart/marks';
import { type Colors, darkColors, lightColors } from './colors';

function frameColors({ text, textMuted, divider, switchTrack, warning }: Colors) {
  return { text, muted: textMuted, grid: divider, axis: switchTrack, warning };
}

// A series keeps its hue in both themes. They differ in lightness too, which is what colour-blind readers go by.

export const lightChartColors: ChartColors = {
  ...frameColors(lightColors),
  series: ['#177C71', '#D9730B', '#4E3DBF', '#B673E2', '#7D1940', '#7B510D', '#1F2B75'],
  other: '#7B949A',
};

export const darkChartColors: ChartColors = {
  ...frameColors(darkColors),
  series: ['#52CFC4', '#F5A040', '#5582F4', '#B79CFF', '#E1364C', '#F3E88B', '#C1E4FF'],
  other: '#707E81',
};
