import type { ChartColors } from '@core/chart/marks';
import { useTheme } from '@react-navigation/native';
import { darkChartColors, lightChartColors } from './chartColors';

export function useChartColors(): ChartColors {
  return useTheme().dark ? darkChartColors : lightChartColors;
}
