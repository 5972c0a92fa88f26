import { useNavigation } from '@react-navigation/native';
import { List } from '@ui/components/List';
import { ListScreen } from '@ui/components/Screen/ListScreen';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useConnections } from '@ui/service/connections';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { ConnectionRow } from './ConnectionRow';

export function ConnectionsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  const add = { label: t('connections.add'), onPress: () => navigation.navigate('ConnectionEditor', {}) };
  const empty = { icon: Database, title: t('connections.empty.title'), message: t('connections.empty.message') };

  return (
    <ListScreen
      title={t('common.tabs.Connections')}
      query={connections}
      notice={<UnreadableNotice group="connections" count={connections.data?.unreadable} />}
      add={add}
      empty={empty}
    >
      {(records) => <List data={records} renderItem={({ item }) => <ConnectionRow connection={item} />} />}
    </ListScreen>
  );
}
