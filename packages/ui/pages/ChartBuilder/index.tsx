import { sourceOf } from '@core/services/charts/chart';
import { queryGone } from '@core/services/charts/chartErrors';
import { ErrorState } from '@ui/components/ErrorState';
import { Screen } from '@ui/components/Screen/Screen';
import { Skeleton } from '@ui/components/Skeleton';
import { type ResultToChart, useResultToChart } from '@ui/modules/ChartThis';
import type { PageProps } from '@ui/router/routes';
import { useChart } from '@ui/service/charts';
import { useSavedQueries, useSavedQuery } from '@ui/service/queries';
import { useTranslation } from 'react-i18next';
import { Builder } from './Builder';

export function ChartBuilderPage({ route }: PageProps<'ChartBuilder'>) {
  const { chartId, queryId } = route.params;
  const result = useResultToChart();
  if (chartId) return <FromChart id={chartId} />;
  if (queryId) return <FromQuery id={queryId} />;
  return result ? <FromResult result={result} /> : <Waiting error={queryGone()} />;
}

function FromChart({ id }: { id: string }) {
  const { data: chart, error, refetch } = useChart(id);
  if (!chart) return <Waiting error={error} onRetry={refetch} />;
  if (!chart.query) return <Waiting error={queryGone()} />;
  return <Builder saved={chart} query={chart.query} source={sourceOf(chart.query, chart.setIndex)} />;
}

function FromQuery({ id }: { id: string }) {
  const { data: query, error, refetch } = useSavedQuery(id);
  return query ? <Builder query={query} source={sourceOf(query)} /> : <Waiting error={error} onRetry={refetch} />;
}

function FromResult({ result }: { result: ResultToChart }) {
  const { set, setIndex, fetchedAt, sql, connectionId, queryId } = result;
  const { data: queries, error, refetch } = useSavedQueries();
  if (!queries) return <Waiting error={error} onRetry={refetch} />;
  const query = queries.records.find(({ id }) => id === queryId);
  const source = { sql, connectionId, setIndex, isSeen: true };
  return <Builder query={query} source={source} givenRows={{ source, set, fetchedAt }} />;
}

function Waiting({ error, onRetry }: { error: Error | null; onRetry?(): void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('charts.chart')}>{error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />}</Screen>
  );
}
