import { useNavigation } from '@react-navigation/native';
import { List } from '@ui/components/List';
import { ListScreen } from '@ui/components/Screen/ListScreen';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { KeyRow } from '@ui/modules/KeyPicker/KeyRow';
import { useWaysToAddKey } from '@ui/modules/KeyPicker/useWaysToAddKey';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useSshKeys } from '@ui/service/sshKeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

export function SshKeysPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const ways = useWaysToAddKey().all;
  const keys = useSshKeys();

  return (
    <ListScreen
      title={t('sshKeys.title')}
      query={keys}
      notice={<UnreadableNotice group="sshKeys" count={keys.data?.unreadable} />}
      add={{ label: t('sshKeys.add'), onPress: () => openMenu(t('sshKeys.add'), ways) }}
      empty={{ icon: KeyRound, title: t('sshKeys.empty.title'), message: t('sshKeys.empty.message') }}
    >
      {(records) => (
        <List
          data={records}
          renderItem={({ item }) => (
            <KeyRow sshKey={item} onPress={() => navigation.navigate('SshKey', { keyId: item.id })} />
          )}
        />
      )}
    </ListScreen>
  );
}
