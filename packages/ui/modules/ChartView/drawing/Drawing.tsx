import { type ChartLayout, colorOf, type Ink } from '@core/chart/marks';
import { useChartColors } from '@ui/theme/useChartColors';
import { groups } from 'd3-array';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from './Label';
import { Ring } from './Ring';
import { SeriesLine } from './SeriesLine';
import { Shapes } from './Shapes';

/**
 * chart-kit draws the lines and the ring. The rest is plain SVG: the kit has no scatter, takes no ticks but its own, and
 * puts bars only on a band scale, which cannot space them by time. It also gives a zero bar no height, like a NULL.
 */
export const Drawing = memo(function Drawing({ layout, touchedSlice }: { layout: ChartLayout; touchedSlice?: Ink }) {
  const colors = useChartColors();
  const { width, height, marks } = layout;
  const lines = marks.filter((mark) => mark.kind === 'line');
  const slices = marks.filter((mark) => mark.kind === 'slice');
  const labels = marks.filter((mark) => mark.kind === 'label');
  const washFloor = marks.find((mark) => mark.kind === 'area')?.points.at(-1)?.y;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
      <Shapes width={width} height={height} marks={marks.filter((mark) => mark.kind === 'rect')} />
      {groups(lines, ({ ink }) => ink).map(([ink, runs]) => (
        <SeriesLine key={ink} runs={runs} color={colorOf(ink, colors)} height={height} washFloor={washFloor} />
      ))}
      {slices.length > 0 && <Ring slices={slices} touched={touchedSlice} />}
      <Shapes width={width} height={height} marks={marks.filter((mark) => mark.kind === 'dot')} />
      {labels.map((label) => (
        <Label key={`${label.x} ${label.y}`} label={label} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
