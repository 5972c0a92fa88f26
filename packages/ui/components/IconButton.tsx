import type { ColorName } from '@ui/theme/colors';
import { radius, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface Props {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A square outline, as in a screen's header. */
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', outlined, disabled }: Props) {
  const colors = useColors();
  const press = useSinglePress(onPress, disabled);
  return (
    <Touchable
      aria-label={label}
      {...press}
      style={[styles.button, outlined && { borderWidth: 1, borderColor: colors.outlineMuted }]}
    >
      <Icon glyph={icon} color={disabled ? 'outlineMuted' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
