import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { UnreadableNotice } from '@ui/components/UnreadableNotice';
import { useConnections } from '@ui/service/connections';
import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ConnectionRow } from './ConnectionRow';

export function ConnectionsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  const hasAny = Boolean(connections.data?.records.length);
  const add = { icon: Plus, label: t('connections.add'), onPress: () => navigation.navigate('ConnectionEditor', {}) };

  return (
    <Screen title={t('common.tabs.Connections')} actions={hasAny && <IconButton outlined {...add} />}>
      <Loaded query={connections}>
        {({ records, unreadable }) => (
          <>
            <UnreadableNotice count={unreadable} />
            {hasAny ? (
              <FlatList data={records} renderItem={({ item }) => <ConnectionRow connection={item} />} />
            ) : (
              <EmptyState
                icon={Database}
                title={t('connections.empty.title')}
                message={t('connections.empty.message')}
                action={add}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
