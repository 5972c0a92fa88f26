import type { Chart } from '@core/services/charts/chart';
import { Tag } from '@ui/components/Tag';
import { FetchTime } from '@ui/modules/SavedChart/FetchTime';
import { failureKey } from '@ui/modules/SavedChart/failureKey';
import { useIsRefreshing } from '@ui/service/charts';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

/** The time of a card's data, and whatever makes it less than it seems. */
export function CardStatus({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isRefreshing = useIsRefreshing(chart.id);
  const { data, failure } = chart;
  if (!data) return null;

  const badges = data.model.notes.flatMap(({ badge }) => badge ?? []);
  return (
    <View style={styles.status}>
      <FetchTime fetchedAt={data.fetchedAt} />
      {isRefreshing && <ActivityIndicator aria-label={t('charts.status.refreshing')} color={colors.accent} />}
      {failure && !isRefreshing && (
        <Tag tone={failure.needsUser ? 'warning' : 'danger'} label={t(failureKey(failure))} />
      )}
      {[...new Set(badges)].map((badge) => (
        <Tag key={badge} tone="warning" label={badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 22, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
