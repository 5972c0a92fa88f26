import { useNavigation } from '@react-navigation/native';
import { List } from '@ui/components/List';
import { ListScreen } from '@ui/components/Screen/ListScreen';
import { useRename } from '@ui/components/Sheet/useRename';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useCreateScript, useScripts } from '@ui/service/scripts';
import Braces from 'lucide-react-native/icons/braces';
import { useTranslation } from 'react-i18next';
import { ScriptRow } from './ScriptRow';

export function ScriptsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scripts = useScripts();
  const askForName = useRename();
  const create = useCreateScript();

  async function createAndOpen(name: string) {
    navigation.navigate('ScriptEditor', { scriptId: (await create(name)).id });
  }

  return (
    <ListScreen
      title={t('common.tabs.Scripts')}
      query={scripts}
      notice={<UnreadableNotice group="scripts" count={scripts.data?.unreadable} />}
      add={{ label: t('scripts.add'), onPress: () => askForName('', createAndOpen, t('scripts.add')) }}
      empty={{ icon: Braces, title: t('scripts.empty.title'), message: t('scripts.empty.message') }}
    >
      {(records) => <List data={records} renderItem={({ item }) => <ScriptRow script={item} />} />}
    </ListScreen>
  );
}
