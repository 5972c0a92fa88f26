import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.field }]}>
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: space.xs, borderRadius: radius.control, overflow: 'hidden' },
  done: { height: '100%' },
});
