import type { ChartColors } from '@core/chart/marks';
import { darkChartColors, lightChartColors } from './chartColors';
import { darkColors, lightColors } from './colors';

export interface WidgetColors extends ChartColors {
  ground: string;
}

export const lightWidgetColors: WidgetColors = { ...lightChartColors, ground: lightColors.surface };
export const darkWidgetColors: WidgetColors = { ...darkChartColors, ground: darkColors.surface };

/** A tinted iOS home screen keeps nothing of a colour but its opacity. */
export const tintedWidgetColors: WidgetColors = {
  ground: darkColors.surface,
  series: ['#FFFFFFFF', '#FFFFFF80', '#FFFFFFBF', '#FFFFFF4D', '#FFFFFFE0', '#FFFFFF66', '#FFFFFFA0'],
  other: '#FFFFFF33',
  text: '#FFFFFFFF',
  muted: '#FFFFFFB3',
  warning: '#FFFFFFFF',
  grid: '#FFFFFF1F',
  axis: '#FFFFFF59',
};
