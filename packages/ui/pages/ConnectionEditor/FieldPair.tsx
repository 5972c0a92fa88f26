import { space } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A port's field beside a wider one. */
export function FieldPair({ narrow, wide }: { narrow: ReactNode; wide: ReactNode }) {
  return (
    <View style={styles.pair}>
      <View style={styles.narrow}>{narrow}</View>
      <View style={styles.wide}>{wide}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  narrow: { flex: 2 },
  wide: { flex: 3 },
});
