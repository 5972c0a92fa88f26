import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useCharts, useRefreshAllCharts } from '@ui/service/charts';
import { useSavedQueries } from '@ui/service/queries';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ChartList } from './ChartList';
import { QuerySheet } from './QuerySheet';

export function ChartsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const charts = useCharts();
  const refreshingAll = useRefreshAllCharts();
  const queries = useSavedQueries().data?.records ?? [];
  const hasCharts = Boolean(charts.data?.records.length);
  const hasQueries = queries.length > 0;

  const writeQuery = () => navigation.navigate('QueryEditor', {});

  async function chooseQuery() {
    const answer = await openSheet<{ queryId: string } | 'write'>((close) => (
      <QuerySheet queries={queries} onChoose={(queryId) => close({ queryId })} onWrite={() => close('write')} />
    ));
    if (answer === 'write') writeQuery();
    else if (answer) navigation.navigate('ChartBuilder', answer);
  }

  const start = hasQueries
    ? { icon: Plus, label: t('charts.new'), onPress: chooseQuery }
    : { icon: Plus, label: t('charts.empty.writeQuery'), onPress: writeQuery };
  const actions = hasCharts && (
    <>
      <IconButton
        outlined
        icon={RefreshCw}
        label={t('charts.refreshAll')}
        disabled={refreshingAll.isPending}
        onPress={refreshingAll.mutate}
      />
      <IconButton outlined {...start} />
    </>
  );

  return (
    <Screen title={t('common.tabs.Charts')} actions={actions}>
      <Loaded query={charts}>
        {({ records, unreadable }) => (
          <>
            <UnreadableNotice group="charts" count={unreadable} />
            {hasCharts ? (
              <ChartList charts={records} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t('charts.empty.title')}
                message={t(hasQueries ? 'charts.empty.message' : 'charts.empty.noQueries')}
                action={start}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
