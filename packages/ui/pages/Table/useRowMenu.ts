import type { OpenTable } from '@core/services/rows/RowService';
import type { RowRef } from '@core/services/rows/row';
import { formatCount } from '@core/values/formatCount';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { showSuccess } from '@ui/components/Toast';
import { keyWords } from '@ui/modules/RowForm/cellWords';
import { useDeleteRow } from '@ui/service/rows';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

export function useRowMenu(table: OpenTable) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useMenu();
  const confirm = useConfirm();
  const deleting = useDeleteRow(table);
  const { connectionId, schema, name } = table;

  async function remove(ref: RowRef, number: string) {
    const agreed = await confirm({
      title: t('table.row.deleteTitle', { number }),
      message: t('table.row.deleteMessage', { key: keyWords(ref), table: name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    deleting.mutate(ref, {
      onSuccess: (kept) => showSuccess(t(kept ? 'table.row.keptByTrigger' : 'table.row.deleted')),
    });
  }

  function showRowMenu(ref: RowRef, position: number) {
    const number = formatCount(position + 1);
    showMenu(t('table.row.title', { number }), [
      {
        label: t('table.row.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('RecordEditor', { connectionId, schema, name, ref }),
      },
      { label: t('common.delete'), icon: Trash, destructive: true, onPress: () => remove(ref, number) },
    ]);
  }

  return { showRowMenu, isDeleting: deleting.isPending };
}
