import type { HomeScreen } from '@core/ports/homeScreen';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** How to add the widget on this phone. */
export function Steps({ arrangement, slot }: { arrangement: HomeScreen['arrangement']; slot?: number }) {
  const { t } = useTranslation();
  const steps = [
    t('widgets.steps.hold'),
    t(`widgets.steps.${arrangement}.find`),
    t(`widgets.steps.${arrangement}.add`, { slot }),
  ];
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <Text variant="strong" color="accent" style={styles.number}>
        {index + 1}
      </Text>
      <Text style={styles.words}>{step}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm },
  number: { minWidth: space.lg },
  words: { flex: 1 },
});
