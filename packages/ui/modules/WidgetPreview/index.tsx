import { colorOf, type LabelMark } from '@core/chart/marks';
import { textAnchorOf, toSvg } from '@core/chart/toSvg';
import type { WidgetContent } from '@core/ports/homeScreen';
import { CORNER_RADIUS, drawingOf, type Size } from '@core/services/widgets/face/face';
import { layOutFace } from '@core/services/widgets/face/layOutFace';
import { describeWidget } from '@core/services/widgets/face/words';
import { darkWidgetColors, lightWidgetColors } from '@ui/theme/widgetColors';
import { StyleSheet, View } from 'react-native';
import Svg, { SvgXml, Text } from 'react-native-svg';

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
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {labels.map((label) => (
          <Label key={`${label.x} ${label.y}`} label={label} color={colorOf(label.ink, colors)} />
        ))}
      </Svg>
    </View>
  );
}

function Label({ label, color }: { label: LabelMark; color: string }) {
  const { text, fontSize, align, isBold } = label;
  const font = { fontFamily: 'sans-serif', fontSize, fontWeight: isBold ? 600 : 400 };
  return (
    <Text {...textAnchorOf(label)} {...font} textAnchor={align} fill={color}>
      {text}
    </Text>
  );
}
