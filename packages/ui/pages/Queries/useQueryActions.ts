import type { Chart } from '@core/services/charts/chart';
import type { Query } from '@core/services/queries/savedQuery';
import { useNavigation } from '@react-navigation/native';
import { listNames } from '@ui/assets/i18n/listNames';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRename } from '@ui/components/Sheet/useRename';
import { useCopyLinkAction } from '@ui/hooks/useCopyLinkAction';
import { useChooseConnection } from '@ui/modules/ChooseConnection';
import { useDeleteQuery, useDuplicateQuery, useRenameQuery, useSetQueryConnection } from '@ui/service/queries';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Database from 'lucide-react-native/icons/database';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

export function useQueryActions({ id, title, connectionId }: Query, charts: Chart[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyLink = useCopyLinkAction('query', id);
  const askForName = useRename();
  const chooseConnection = useChooseConnection();
  const rename = useRenameQuery(id);
  const setConnection = useSetQueryConnection(id);
  const duplicate = useDuplicateQuery();
  const remove = useDeleteQuery();

  const makeChart = () => navigation.navigate('ChartBuilder', { queryId: id });

  async function changeConnection() {
    const chosenId = await chooseConnection(connectionId);
    if (chosenId && chosenId !== connectionId) setConnection.mutate(chosenId);
  }

  async function askAndDelete() {
    const titles = charts.map((chart) => chart.title);
    const users = { count: charts.length, charts: listNames(t, titles) };
    const agreed = await confirm({
      title: t('queries.delete.title', { title }),
      message: charts.length > 0 ? t('queries.delete.usedBy', users) : t('queries.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(id);
  }

  return [
    { label: t('queries.makeChart'), icon: ChartColumn, onPress: makeChart },
    { label: t('queries.connection.choose'), icon: Database, onPress: changeConnection },
    { label: t('common.rename'), icon: Pencil, onPress: () => askForName(title, rename), onSwipe: true },
    { label: t('common.duplicate'), icon: Copy, onPress: () => duplicate.mutate(id), onSwipe: true },
    copyLink,
    { label: t('common.delete'), icon: Trash, onPress: askAndDelete, onSwipe: true, destructive: true },
  ];
}
