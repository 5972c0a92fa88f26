import { colorOf, type Ink, type SliceMark } from '@core/chart/marks';
import { useChartColors } from '@ui/theme/useChartColors';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { CLEAR_THEME } from './kitTheme';

/** What chart-kit leaves around a ring with these options, and the least height that it draws in. */
const KIT_MARGIN = 9;
const KIT_MIN_HEIGHT = 120;
const FADE_THE_REST = { inactiveOpacity: 0.25, activeOffset: 0, activeScale: 1 };
const SEPARATOR_WIDTH = 1.5;

/** The kit is given shares, not values, because it drops a negative value without a word. */
export function Ring({ slices, touched }: { slices: SliceMark[]; touched?: Ink }) {
  const { surface } = useColors();
  const colors = useChartColors();
  const { x, y, radius, innerRadius } = slices[0];
  const width = 2 * (radius + KIT_MARGIN);
  const height = Math.max(width, KIT_MIN_HEIGHT);
  // A separator would paint over a slice that is hardly wider than itself.
  const hasSliver = slices.some(({ start, end }) => (end - start) * 2 * Math.PI * radius < 2 * SEPARATOR_WIDTH);
  const touchedIndex = slices.findIndex(({ ink }) => ink === touched);

  return (
    <View style={[styles.frame, { left: x - width / 2, top: y - height / 2 }]}>
      <DonutChart
        data={slices.map(({ start, end, ink }) => ({ share: end - start, color: colorOf(ink, colors) }))}
        valueKey="share"
        width={width}
        height={height}
        innerRadius={innerRadius}
        selectedIndex={touchedIndex < 0 ? undefined : touchedIndex}
        activeSlice={FADE_THE_REST}
        sliceSeparator={{ color: surface, width: SEPARATOR_WIDTH, opacity: slices.length === 1 || hasSliver ? 0 : 1 }}
        legend={false}
        theme={CLEAR_THEME}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
});
