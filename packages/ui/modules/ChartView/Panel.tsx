import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The outlined card that a chart sits on. */
export function Panel({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg, borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
});
