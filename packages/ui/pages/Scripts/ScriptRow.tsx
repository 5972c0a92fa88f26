import type { Script } from '@core/services/scripts/ScriptService';
import { useNavigation } from '@react-navigation/native';
import { ActionRow } from '@ui/components/ActionRow';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRename } from '@ui/components/Sheet/useRename';
import { useConnections } from '@ui/service/connections';
import { useChangeScript, useDeleteScript } from '@ui/service/scripts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

export function ScriptRow({ script: { id, name, connectionId } }: { script: Script }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useConnections().data?.records.find((each) => each.id === connectionId);
  const confirm = useConfirm();
  const askForName = useRename();
  const change = useChangeScript(id, { showsOwnError: true });
  const remove = useDeleteScript();

  const rename = () => askForName(name, (newName) => change.mutateAsync({ name: newName }));

  async function askAndDelete() {
    const agreed = await confirm({
      title: t('scripts.delete.title', { name }),
      message: t('scripts.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(id);
  }

  return (
    <ActionRow
      title={name}
      detail={connection?.name ?? t('queries.noConnection')}
      actions={[
        { label: t('common.rename'), icon: Pencil, onPress: rename, onSwipe: true },
        { label: t('common.delete'), icon: Trash, onPress: askAndDelete, onSwipe: true, destructive: true },
      ]}
      onPress={() => navigation.navigate('ScriptEditor', { scriptId: id })}
    />
  );
}
