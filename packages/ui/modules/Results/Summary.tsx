import type { Run, RunSet } from '@core/results/run';
import { formatCount } from '@core/values/formatCount';
import { formatDuration } from '@core/values/formatDuration';
import { counted } from '@ui/assets/i18n/counted';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** The row count and duration, and every reason not to take what is shown for the whole answer. */
export function Summary({ run, set, errorCount }: { run: Run; set?: RunSet; errorCount: number }) {
  const { t } = useTranslation();
  const duration = formatDuration(run.durationMs);
  const wasCancelled = run.failure?.code === 'cancelled';
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text variant="caption" color="textMuted">
        {set ? `${rowCountOf(set, t)} · ${duration}` : duration}
      </Text>
      {set?.truncated && <Tag tone="warning" label={t('grid.results.truncated')} />}
      {set?.incomplete && <Tag tone="danger" label={t('grid.results.incomplete')} />}
      {wasCancelled && <Tag tone="warning" label={t('grid.results.cancelled')} />}
      {run.failure && !wasCancelled && <Tag tone="danger" label={t('grid.results.failed')} />}
      {errorCount > 0 && <Tag tone="danger" label={t('grid.results.errors', counted(errorCount))} />}
      {!set && !run.failure && errorCount === 0 && <Tag tone="success" label={t('grid.results.finished')} />}
    </View>
  );
}

function rowCountOf({ rows, truncated, totalRows }: RunSet, t: TFunction): string {
  if (!truncated || totalRows === undefined) return t('grid.results.rows', counted(rows.length));
  return t('grid.results.rowsOf', { amount: formatCount(rows.length), total: formatCount(totalRows) });
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 34,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
