import type { ChartColors } from '@core/chart/marks';
import { type Colors, darkColors, lightColors } from './colors';

function frameColors({ text, textMuted, divider, switchTrack }: Colors) {
  return { text, muted: textMuted, grid: divider, axis: switchTrack };
}

// A series keeps its hue in both themes. They differ in lightness too, which is what colour-blind readers go by.

export const lightChartColors: ChartColors = {
  ...frameColors(lightColors),
  series: ['#0B7F7C', '#D1700A', '#3B5BDB', '#9C1F4B', '#9479E0', '#5C4A08', '#1B2F73'],
  other: '#879192',
};

export const darkChartColors: ChartColors = {
  ...frameColors(darkColors),
  series: ['#52CFC4', '#F5A040', '#5B84F5', '#E0587E', '#C9B5FF', '#F2E88A', '#B4E4FF'],
  other: '#707C7D',
};
