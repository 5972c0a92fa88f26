import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { StyleSheet, View } from 'react-native';

/** A line for each label that has a value. */
export function factRows(facts: [label: string, value: string | undefined][]) {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} accessible style={styles.fact}>
        <Text color="textMuted">{label}</Text>
        <Text selectable style={styles.value}>
          {value}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  value: { maxWidth: '100%' },
});
