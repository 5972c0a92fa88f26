import type { Chart } from '@core/services/charts/chart';
import { ChartMessage } from '@ui/modules/ChartView/ChartMessage';
import { useIsRefreshing } from '@ui/service/charts';
import { useTranslation } from 'react-i18next';

/** Why a chart has nothing to draw. */
export function NoData({ chart: { id, query, failure }, height }: { chart: Chart; height: number }) {
  const { t } = useTranslation();
  const isRefreshing = useIsRefreshing(id);
  if (isRefreshing) return <ChartMessage busy height={height} message={t('charts.noData.loading')} />;
  if (query && !query.isSeen) return <ChartMessage height={height} message={t('charts.review.waiting')} />;
  if (failure) return <ChartMessage failed height={height} message={failure.message} hint={failure.hint} />;
  return <ChartMessage height={height} message={t('charts.noData.title')} hint={t('charts.noData.message')} />;
}
