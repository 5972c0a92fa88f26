import { darkColors } from '@ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the app to a phone's size in a larger window, below the preview's own bar. */
export function PhoneFrame({ bar, children }: { bar: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.desk}>
      <View style={styles.phone}>
        <View style={styles.bar}>{bar}</View>
        <View style={styles.screen}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: darkColors.pressed },
  phone: { flex: 1, width: '100%', maxWidth: 390, maxHeight: 844 },
  bar: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: darkColors.field },
  screen: { flex: 1, overflow: 'hidden' },
});
