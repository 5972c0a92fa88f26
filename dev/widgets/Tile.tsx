import { lightColors } from '@ui/theme/colors';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/** A control of the widget page that looks like an app's icon. */
export function Tile({ label, onPress, children }: { label: string; onPress(): void; children: ReactNode }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.tile, pressed && styles.pressed]}>
      <View style={styles.icon}>{children}</View>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 79, alignItems: 'center', gap: 3 },
  pressed: { opacity: 0.6 },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 13,
    backgroundColor: lightColors.surface,
  },
  label: { fontSize: 11, color: lightColors.onAccent },
});
