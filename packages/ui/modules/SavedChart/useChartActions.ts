import type { Chart } from '@core/services/charts/chart';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { showSuccess } from '@ui/components/Toast';
import { useCopyLinkAction } from '@ui/hooks/useCopyLinkAction';
import { useDeleteChart, useDuplicateChart } from '@ui/service/charts';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

/** The menu entries that a chart's card and its own screen share. */
export function useChartActions({ id, title, isPinned }: Chart, onDelete?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyLink = useCopyLinkAction('chart', id);
  const duplicating = useDuplicateChart();
  const deleting = useDeleteChart();

  const edit = () => navigation.navigate('ChartBuilder', { chartId: id });
  const duplicate = () =>
    duplicating.mutate(id, { onSuccess: (copy) => showSuccess(t('charts.duplicated', { title: copy.title })) });

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('charts.delete.title', { title }),
      message: t(isPinned ? 'charts.delete.pinned' : 'charts.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    onDelete?.();
    deleting.mutate(id);
  }

  return {
    edit: { label: t('common.edit'), icon: Pencil, onPress: edit },
    duplicate: { label: t('common.duplicate'), icon: Copy, onPress: duplicate },
    copyLink,
    remove: { label: t('common.delete'), icon: Trash, onPress: askAndDelete, destructive: true },
  };
}
