import { colorOf, type Ink } from '@core/chart/marks';
import { useChartColors } from '@ui/theme/useChartColors';
import { StyleSheet, View } from 'react-native';

export function Swatch({ ink, hollow }: { ink: Ink; hollow?: boolean }) {
  const color = colorOf(ink, useChartColors());
  return <View style={[styles.swatch, { borderColor: color }, !hollow && { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
});
