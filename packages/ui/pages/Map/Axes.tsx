import { type Box, plotOutline } from '@core/spatial/plotOutline';
import type { TileMapProps } from '@core/spatial/tileMap';
import { space } from '@ui/theme/metrics';
import { fonts } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';

const LABEL_SIZE = 11;
const DOT_SIZE = 10;

type Props = Omit<TileMapProps, 'isDark'>;

/** A shape on a labelled grid that fills its parent. */
export function Axes(props: Props) {
  const { t } = useTranslation();
  const [box, setBox] = useState<Box>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.axes')}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {box.width > 0 && box.height > 0 && <Plot {...props} box={box} />}
    </View>
  );
}

function Plot({ outline, stroke, fill, box }: Props & { box: Box }) {
  const colors = useColors();
  const { width, height } = box;
  const { dots, lines, areas, xTicks, yTicks } = plotOutline(outline, box);
  const lettering = { fill: colors.textMuted, fontFamily: fonts.mono, fontSize: LABEL_SIZE };
  const xLabels = xTicks.filter(({ offset, label }) => offset + label.length * LABEL_SIZE < width);
  const yLabels = yTicks.filter(({ offset }) => offset > 2 * LABEL_SIZE && offset < height - 2 * LABEL_SIZE);

  return (
    <Svg width={width} height={height}>
      <G stroke={colors.divider}>
        {xTicks.map(({ offset }) => (
          <Line key={offset} x1={offset} x2={offset} y1={0} y2={height} />
        ))}
        {yTicks.map(({ offset }) => (
          <Line key={offset} x1={0} x2={width} y1={offset} y2={offset} />
        ))}
      </G>
      <G stroke={stroke} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
        {areas !== '' && <Path d={areas} fill={fill} />}
        {lines !== '' && <Path d={lines} />}
        {dots !== '' && <Path d={dots} strokeWidth={DOT_SIZE} />}
      </G>
      {xLabels.map(({ offset, label }) => (
        <Text key={offset} x={offset + space.xs} y={height - space.sm} {...lettering}>
          {label}
        </Text>
      ))}
      {yLabels.map(({ offset, label }) => (
        <Text key={offset} x={space.xs} y={offset - space.xs} {...lettering}>
          {label}
        </Text>
      ))}
    </Svg>
  );
}
