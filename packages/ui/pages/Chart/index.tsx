import { hasCode } from '@core/ports/errors';
import { EmptyState } from '@ui/components/EmptyState';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import type { PageProps } from '@ui/router/routes';
import { useChart, useRefreshChart } from '@ui/service/charts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartScreen } from './ChartScreen';

export function ChartPage({ route, navigation }: PageProps<'Chart'>) {
  const { t } = useTranslation();
  const { chartId, refresh: isRefreshAsked } = route.params;
  const chart = useChart(chartId);
  const { mutate: refresh } = useRefreshChart();

  // The parameter is cleared, so that the next tap on the widget is a change again.
  useEffect(() => {
    if (!isRefreshAsked || !chart.isSuccess) return;
    navigation.setParams({ refresh: false });
    refresh({ id: chartId, trigger: 'link' });
  }, [isRefreshAsked, chart.isSuccess, chartId, navigation, refresh]);

  if (chart.isSuccess) return <ChartScreen key={chartId} chart={chart.data} />;
  return (
    <Screen title={t('charts.chart')}>
      {hasCode(chart.error, 'notFound') ? (
        <EmptyState
          failed
          icon={ChartColumn}
          title={t('charts.gone.title')}
          message={t('charts.gone.message')}
          action={{ label: t('charts.gone.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Charts' }) }}
        />
      ) : (
        <Loaded query={chart}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
