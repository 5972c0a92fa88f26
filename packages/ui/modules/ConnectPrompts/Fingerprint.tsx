import type { HostKey } from '@core/ports/tunnelClient';
import { Text } from '@ui/components/Text';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';

export function Fingerprint({ label, hostKey }: { label: string; hostKey: HostKey }) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.field }]}>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textMuted">
          {hostKey.type}
        </Text>
      </View>
      <Text selectable variant="mono">
        {hostKey.fingerprint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, borderRadius: radius.control },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
