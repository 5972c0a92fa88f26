import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { UnreadableNotice } from '@ui/components/UnreadableNotice';
import { KeyRow } from '@ui/modules/KeyPicker/KeyRow';
import { useWaysToAddKey } from '@ui/modules/KeyPicker/useWaysToAddKey';
import { useSshKeys } from '@ui/service/sshKeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

export function SshKeysPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const ways = useWaysToAddKey();
  const keys = useSshKeys();
  const hasAny = Boolean(keys.data?.records.length);
  const add = { icon: Plus, label: t('sshKeys.add'), onPress: () => openMenu(t('sshKeys.add'), ways) };

  return (
    <Screen title={t('sshKeys.title')} actions={hasAny && <IconButton outlined {...add} />}>
      <Loaded query={keys}>
        {({ records, unreadable }) => (
          <>
            <UnreadableNotice count={unreadable} />
            {hasAny ? (
              <FlatList
                data={records}
                renderItem={({ item }) => (
                  <KeyRow sshKey={item} onPress={() => navigation.navigate('SshKey', { keyId: item.id })} />
                )}
              />
            ) : (
              <EmptyState
                icon={KeyRound}
                title={t('sshKeys.empty.title')}
                message={t('sshKeys.empty.message')}
                action={add}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
