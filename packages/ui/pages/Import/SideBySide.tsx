import { space } from '@ui/theme/metrics';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const NARROWEST_FIELD = 150;

/** Sets fields two to a line, or one where the text is large or they are `stacked`. */
export function SideBySide({ stacked, children }: { stacked?: boolean; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.lines}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: stacked ? '100%' : NARROWEST_FIELD * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
