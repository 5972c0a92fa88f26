import { space } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Tags({ children }: { children: ReactNode }) {
  return <View style={styles.tags}>{children}</View>;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
