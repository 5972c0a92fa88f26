import { Touchable } from '@ui/components/Touchable';
import { radius, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

/** A filled choice that is outlined once chosen. */
export function Tile({ chosen, style, ...props }: ComponentProps<typeof Touchable> & { chosen: boolean }) {
  const colors = useColors();
  const paint = chosen
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.field, borderColor: colors.field };
  return <Touchable aria-checked={chosen} style={[styles.tile, paint, style]} {...props} />;
}

const styles = StyleSheet.create({
  tile: { minHeight: TOUCH_TARGET, alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
});
