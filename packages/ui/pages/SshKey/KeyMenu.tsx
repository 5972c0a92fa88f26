import type { SshKey } from '@core/services/sshKeys/sshKey';
import { useNavigation } from '@react-navigation/native';
import { listNames } from '@ui/assets/i18n/listNames';
import { IconButton } from '@ui/components/IconButton';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { useRename } from '@ui/components/Sheet/useRename';
import { useConnectionsUsingKey, useDeleteKey, useRenameKey } from '@ui/service/sshKeys';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

export function KeyMenu({ sshKey: { id, name, kind } }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const confirm = useConfirm();
  const askForName = useRename();
  const rename = useRenameKey(id);
  const remove = useDeleteKey(id, () => navigation.goBack());
  const users = useConnectionsUsingKey(id).map((connection) => connection.name);

  async function askAndDelete() {
    const warnings =
      users.length > 0 ? [t('sshKeys.delete.inUse', { count: users.length, names: listNames(t, users) })] : [];
    const agreed = await confirm({
      title: t('sshKeys.delete.title', { name }),
      message: [t(`sshKeys.delete.message.${kind}`), ...warnings].join('\n\n'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate();
  }

  const actions = [
    { label: t('common.rename'), icon: Pencil, onPress: () => askForName(name, rename.mutateAsync) },
    { label: t('common.delete'), icon: Trash, onPress: askAndDelete, destructive: true },
  ];
  return <IconButton outlined icon={Ellipsis} label={t('common.more')} onPress={() => openMenu(name, actions)} />;
}
