import type { Chart } from '@core/services/charts/chart';
import { List } from '@ui/components/List';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { usePullToRefresh } from '@ui/hooks/usePullToRefresh';
import { OfflineNotice } from '@ui/modules/SavedChart/OfflineNotice';
import { useRefreshAllCharts } from '@ui/service/charts';
import { useIsOnline } from '@ui/service/network';
import { space } from '@ui/theme/metrics';
import { StyleSheet } from 'react-native';
import { ChartCard } from './ChartCard';
import { ReorderSheet } from './ReorderSheet';

const CARDS_ON_A_SCREEN = 3;

export function ChartList({ charts }: { charts: Chart[] }) {
  const openSheet = useOpenSheet();
  const isOnline = useIsOnline();
  const refreshing = useRefreshAllCharts();
  const refreshControl = usePullToRefresh(refreshing.isPending, refreshing.mutate);
  const reorder = () => openSheet((close) => <ReorderSheet charts={charts} onDone={close} />);

  return (
    <List
      data={charts}
      renderItem={({ item }) => <ChartCard chart={item} onReorder={charts.length > 1 ? reorder : undefined} />}
      ListHeaderComponent={isOnline ? null : <OfflineNotice />}
      initialNumToRender={CARDS_ON_A_SCREEN}
      maxToRenderPerBatch={CARDS_ON_A_SCREEN}
      refreshControl={refreshControl}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
