import { textWidth } from '@core/chart/text';
import { Text } from '@ui/components/Text';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWidth } from './useWidth';

const SMALLEST_FONT_SIZE = 13;
const LINE_HEIGHT = 1.3;
/** `textWidth` measures the regular weight. */
const BOLD_WIDENING = 1.1;

interface Props {
  label: string;
  value: string;
  fontSize: number;
  children?: ReactNode;
}

/** A large number under its label. A long one shrinks and then wraps, because a number cut short is another number. */
export function Figure({ label, value, fontSize, children }: Props) {
  const { width, onLayout } = useWidth();
  const wanted = fontSize * useWindowDimensions().fontScale;
  const fitting = width === undefined ? wanted : (wanted * width) / (textWidth(value, wanted) * BOLD_WIDENING);
  const size = Math.max(SMALLEST_FONT_SIZE, Math.min(wanted, fitting));
  return (
    <View accessible onLayout={onLayout}>
      <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.value, { minHeight: wanted * LINE_HEIGHT }]}>
        <Text variant="largeTitle" allowFontScaling={false} style={{ fontSize: size, lineHeight: size * LINE_HEIGHT }}>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { textAlign: 'left' },
  value: { justifyContent: 'center' },
});
