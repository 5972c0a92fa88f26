import type { Chart } from '@core/services/charts/chart';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Row';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { usePullToRefresh } from '@ui/hooks/usePullToRefresh';
import { usePinChart } from '@ui/modules/PinChart';
import { useChartActions } from '@ui/modules/SavedChart/useChartActions';
import { useConnectionName } from '@ui/modules/SavedChart/useConnectionName';
import { useIsRefreshing, useRefreshChart } from '@ui/service/charts';
import Code from 'lucide-react-native/icons/code';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { BackgroundRow } from './BackgroundRow';
import { ChartPanel } from './ChartPanel';
import { DataRows } from './DataRows';
import { RefreshNotice } from './RefreshNotice';
import { useShownSeries } from './useShownSeries';

export function ChartScreen({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const { id, title, queryId, query, data, isPinned } = chart;
  const navigation = useNavigation();
  const openMenu = useMenu();
  const openPin = usePinChart();
  const { edit, duplicate, copyLink, remove } = useChartActions(chart, navigation.goBack);
  const connectionName = useConnectionName(query);
  const series = useShownSeries(data?.model);
  const isRefreshing = useIsRefreshing(id);
  const refreshing = useRefreshChart();
  const pulling = useRefreshChart();
  const refreshControl = usePullToRefresh(pulling.isPending, () => pulling.mutate({ id }));

  const refresh = () => refreshing.mutate({ id });
  const showMore = () => openMenu(title, [edit, duplicate, copyLink, remove]);
  const openQuery = () => navigation.navigate('QueryEditor', { queryId });

  const footer = (
    <>
      <Button
        grow
        icon={RefreshCw}
        label={t('charts.refresh')}
        busy={isRefreshing}
        disabled={!query?.isSeen}
        onPress={refresh}
      />
      <Button
        grow
        kind={isPinned ? 'outlined' : 'primary'}
        icon={Pin}
        label={t(isPinned ? 'charts.pinned' : 'charts.pin')}
        onPress={() => openPin(chart)}
      />
    </>
  );

  return (
    <ScrollScreen
      title={title}
      subtitle={connectionName}
      actions={<IconButton outlined icon={Ellipsis} label={t('common.more')} onPress={showMore} />}
      footer={footer}
      refreshControl={refreshControl}
    >
      <Block>
        {!isRefreshing && <RefreshNotice chart={chart} onRefresh={refresh} />}
        <ChartPanel chart={chart} series={series} />
      </Block>
      {data && series && <DataRows title={title} plot={series.shown} fetchedAt={data.fetchedAt} />}
      {query && (
        <>
          <BackgroundRow chart={chart} />
          <Row icon={edit.icon} title={t('charts.edit')} onPress={edit.onPress} />
          <Row icon={Code} title={t('charts.openQuery')} detail={query.title} onPress={openQuery} />
        </>
      )}
    </ScrollScreen>
  );
}
