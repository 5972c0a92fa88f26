import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useSinglePress } from './useSinglePress';

const SINK_DEPTH = 3;

const KINDS = {
  outlined: { face: 'surface', edge: 'outline', ink: 'text' },
  primary: { face: 'accent', edge: 'accentEdge', ink: 'onAccent' },
  destructive: { face: 'danger', edge: 'dangerEdge', ink: 'onAccent' },
} as const;

const DISABLED = { face: 'field', edge: 'outlineMuted', ink: 'textMuted' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'outlined', icon, disabled, busy, grow }: ButtonProps) {
  const colors = useColors();
  const press = useSinglePress(onPress, disabled || busy);
  const { face, edge, ink } = disabled ? DISABLED : KINDS[kind];
  return (
    <Pressable role="button" aria-label={label} aria-busy={busy} {...press} style={grow && styles.grow}>
      {({ pressed }) => (
        <View
          style={[styles.face, { backgroundColor: colors[face], borderColor: colors[edge] }, pressed && styles.sunk]}
        >
          {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
          {icon && !busy && <Icon glyph={icon} color={ink} size={18} />}
          <Text variant="strong" color={ink} style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    minHeight: TOUCH_TARGET + 2 * SINK_DEPTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderBottomWidth: 1 + SINK_DEPTH,
  },
  sunk: { minHeight: TOUCH_TARGET + SINK_DEPTH, marginTop: SINK_DEPTH, borderBottomWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
