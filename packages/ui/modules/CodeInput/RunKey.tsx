import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { useSinglePress } from '@ui/components/useSinglePress';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Play from 'lucide-react-native/icons/play';
import { Pressable, StyleSheet } from 'react-native';

/** Stands in for a screen's Run button at the end of the key row, so that the text keeps the footer's room. */
export function RunKey({ label, disabled, onPress }: { label: string; disabled?: boolean; onPress(): void }) {
  const colors = useColors();
  const press = useSinglePress(onPress, disabled);
  const ink = disabled ? 'textMuted' : 'onAccent';
  const face = disabled ? colors.pressed : colors.accent;
  return (
    <Pressable
      role="button"
      {...press}
      style={({ pressed }) => [styles.key, { backgroundColor: pressed ? colors.accentEdge : face }]}
    >
      <Icon glyph={Play} color={ink} size={16} />
      <Text variant="label" color={ink} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.md },
});
