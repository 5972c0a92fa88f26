import type { Drawing } from '@core/chart/marks';
import { toSvg } from '@core/chart/toSvg';
import { useChartColors } from '@ui/theme/useChartColors';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Marks, exactly as a widget draws them. */
export function Shapes(drawing: Drawing) {
  const colors = useChartColors();
  if (drawing.marks.length === 0) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml xml={toSvg(drawing, colors)} />
    </View>
  );
}
