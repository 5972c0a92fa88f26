import { space } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets fields, text and buttons within the screen's margins, evenly spaced: stacked, or side by side with `row`. */
export function Block({ row, children }: { row?: boolean; children: ReactNode }) {
  return <View style={[styles.block, row && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  block: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
