import { colorOf, type LabelMark } from '@core/chart/marks';
import { toSvg } from '@core/chart/toSvg';
import type { WidgetContent } from '@core/ports/homeScreen';
import { CORNER_RADIUS, drawingOf, type Size } from '@core/services/widgets/face/face';
import { layOutFace } from '@core/services/widgets/face/layOutFace';
import { describeWidget } from '@core/services/widgets/face/words';
import { darkWidgetColors, lightWidgetColors } from '@ui/theme/widgetColors';
import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const ALIGNMENTS = { start: 'flex-start', middle: 'center', end: 'flex-end' } as const;

interface Props {
  content: WidgetContent;
  size: Size;
  isDark: boolean;
  now: Date;
}

/** A widget as the home screen draws it, which is in the system's font. */
export function WidgetPreview({ content, size, isDark, now }: Props) {
  const colors = isDark ? darkWidgetColors : lightWidgetColors;
  const { width, height, marks } = drawingOf(layOutFace(content, { ...size, now }));
  // SvgXml would show a label's `&` as `&amp;`.
  const shapes = marks.filter((mark) => mark.kind !== 'label');
  const labels = marks.filter((mark) => mark.kind === 'label');
  return (
    <View
      accessible
      role="img"
      aria-label={describeWidget(content, now)}
      style={{ width, height, borderRadius: CORNER_RADIUS, backgroundColor: colors.ground }}
    >
      <SvgXml xml={toSvg({ width, height, marks: shapes }, colors)} />
      {labels.map((label) => (
        <Label key={`${label.x} ${label.y}`} label={label} color={colorOf(label.ink, colors)} />
      ))}
    </View>
  );
}

function Label({ label, color }: { label: LabelMark; color: string }) {
  const { text, x, y, width, height, fontSize, align, isBold } = label;
  return (
    <View style={[styles.label, { left: x, top: y, width, height, alignItems: ALIGNMENTS[align] }]}>
      <Text allowFontScaling={false} numberOfLines={1} style={{ color, fontSize, fontWeight: isBold ? '600' : '400' }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center' },
});
