import type { Routine } from '@core/services/routines/routine';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

/** A list of lines, because a phone takes seconds to lay out one very long text. */
export function Definition({ definition }: Pick<Routine, 'definition'>) {
  const { t } = useTranslation();
  if ('hidden' in definition) {
    return (
      <Block>
        <Banner tone="info" title={t('routines.hidden.title')} message={t(`routines.hidden.${definition.hidden}`)} />
      </Block>
    );
  }
  return (
    <FlatList
      data={definition.text.trim().split(/\r?\n/)}
      initialNumToRender={40}
      contentContainerStyle={styles.lines}
      renderItem={({ item }) => <Text variant="mono">{item || ' '}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
