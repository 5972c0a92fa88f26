import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Block } from '../Block';
import { useIsTab } from './useIsTab';

/** The foot of a screen: its buttons, if it has any, and room for the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const colors = useColors();
  const isTab = useIsTab();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.background, paddingBottom: isTab || isTyping ? 0 : bottom }}>
      {children ? (
        <View style={[styles.buttons, { borderTopColor: colors.divider }]}>
          <Block row>{children}</Block>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingVertical: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
});
