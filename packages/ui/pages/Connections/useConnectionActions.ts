import type { Connection } from '@core/services/connections/connection';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useCopyLinkAction } from '@ui/hooks/useCopyLinkAction';
import { useDeleteConnection, useDuplicateConnection } from '@ui/service/connections';
import { useDisconnect, useLinkStatus } from '@ui/service/links';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

export function useConnectionActions({ id, name, keychainScope }: Connection) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyLink = useCopyLinkAction('connection', id);
  const duplicate = useDuplicateConnection();
  const remove = useDeleteConnection();
  const disconnect = useDisconnect(id);
  const { state } = useLinkStatus(id);

  const edit = () => navigation.navigate('ConnectionEditor', { connectionId: id });

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('connections.delete.title', { name }),
      message: t(`connections.delete.${keychainScope}`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(id);
  }

  const actions = [
    { label: t('common.edit'), icon: Pencil, onPress: edit, onSwipe: true },
    { label: t('common.duplicate'), icon: Copy, onPress: () => duplicate.mutate(id), onSwipe: true },
    copyLink,
    { label: t('common.delete'), icon: Trash, onPress: askAndDelete, onSwipe: true, destructive: true },
  ];
  if (state === 'disconnected') return actions;
  return [{ label: t('connections.disconnect'), icon: Unplug, onPress: disconnect }, ...actions];
}
