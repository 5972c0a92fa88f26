import { colorOf, type LabelMark } from '@core/chart/marks';
import { Text } from '@ui/components/Text';
import { useChartColors } from '@ui/theme/useChartColors';
import { StyleSheet } from 'react-native';

const ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;
/** Spare room, away from the aligned edge. The layout's widths are estimates, and a number must never be cut short. */
const SLACK = 8;
const SLACK_BEFORE = { start: 0, middle: SLACK / 2, end: SLACK };

/** The layout has already allowed for the phone's text size. */
export function Label({ label: { text, x, y, width, height, fontSize, align, ink } }: { label: LabelMark }) {
  const color = colorOf(ink, useChartColors());
  const place = { left: x - SLACK_BEFORE[align], top: y, width: width + SLACK, textAlign: ALIGNMENTS[align] };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, place, { color, fontSize, lineHeight: height }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', userSelect: 'none' },
});
