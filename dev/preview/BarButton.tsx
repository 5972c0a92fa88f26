import { darkColors } from '@ui/theme/colors';
import { Pressable, StyleSheet, Text } from 'react-native';

export function BarButton({ label, onPress, disabled }: { label: string; onPress(): void; disabled?: boolean }) {
  return (
    <Pressable role="button" disabled={disabled} onPress={onPress} style={styles.button}>
      <Text style={[styles.label, disabled && styles.disabled]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 12, paddingVertical: 5 },
  label: { fontSize: 12, color: darkColors.accent },
  disabled: { color: darkColors.textMuted },
});
