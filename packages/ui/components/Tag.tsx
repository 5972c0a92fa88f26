import { type Tone, tones } from '@ui/theme/colors';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

/** A word or two of state, such as "Truncated". */
export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {icon && <Icon glyph={icon} color={ink} size={13} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: space.xs,
  },
  label: { flexShrink: 1, minWidth: 0, fontSize: 12 },
});
