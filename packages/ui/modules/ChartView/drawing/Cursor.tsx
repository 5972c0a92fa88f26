import type { ChartType } from '@core/chart/design';
import { type ChartLayout, colorOf, type Target } from '@core/chart/marks';
import { useChartColors } from '@ui/theme/useChartColors';
import { useColors } from '@ui/theme/useColors';
import { min } from 'd3-array';
import { StyleSheet, View } from 'react-native';

const DOT_SIZE = 14;
const NARROWEST_SPOTLIGHT = 6;

interface Props {
  layout: ChartLayout;
  target: Target;
}

/** Marks the touched value. It lies over the drawing, so a drag redraws nothing else. */
export function Cursor({ type, ...props }: Props & { type: ChartType }) {
  return type === 'bar' ? <Spotlight {...props} /> : <Crosshair {...props} />;
}

/** Fades the bars on both sides of the touched one. */
function Spotlight({ layout: { area, targets, isHorizontal }, target }: Props) {
  const veil = [styles.veil, { backgroundColor: useColors().surface }];
  const along = isHorizontal ? 'y' : 'x';
  const neighbours = targets.filter((other) => other[along] !== target[along]);
  const spacing = min(neighbours, (other) => Math.abs(other[along] - target[along]));
  if (spacing === undefined) return null;

  const opening = Math.max(spacing, NARROWEST_SPOTLIGHT);
  const place = { left: area.x, top: area.y, width: area.width, height: area.height };
  return (
    <View style={[styles.mark, place, { flexDirection: isHorizontal ? 'column' : 'row' }]}>
      <View style={[veil, { flexBasis: Math.max(0, target[along] - area[along] - opening / 2) }]} />
      <View style={{ flexBasis: opening }} />
      <View style={[veil, styles.rest]} />
    </View>
  );
}

function Crosshair({ layout: { area, targets, touchBy }, target }: Props) {
  const { surface } = useColors();
  const colors = useChartColors();
  const isAlone = touchBy === 'distance';
  const level = isAlone ? [target] : targets.filter(({ point }) => point.x === target.point.x);
  const rule = [styles.mark, { backgroundColor: colors.axis }];
  return (
    <>
      <View style={[rule, { left: target.x - 0.5, top: area.y, width: 1, height: area.height }]} />
      {isAlone && <View style={[rule, { left: area.x, top: target.y - 0.5, width: area.width, height: 1 }]} />}
      {level
        .filter(({ point }) => point.y !== null)
        .map(({ x, y, ink }) => (
          <View
            key={ink}
            style={[
              styles.mark,
              styles.dot,
              { left: x, top: y, backgroundColor: colorOf(ink, colors), borderColor: surface },
            ]}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  veil: { opacity: 0.65 },
  rest: { flex: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, margin: -DOT_SIZE / 2, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
});
