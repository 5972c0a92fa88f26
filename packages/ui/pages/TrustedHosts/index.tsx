import { EmptyState } from '@ui/components/EmptyState';
import { List } from '@ui/components/List';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useTrustedHosts } from '@ui/service/hostKeys';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { TrustedHostRow } from './TrustedHostRow';

export function TrustedHostsPage() {
  const { t } = useTranslation();
  const hosts = useTrustedHosts();
  return (
    <Screen title={t('tunnel.trustedHosts.title')}>
      <Loaded query={hosts}>
        {({ records, unreadable }) => (
          <>
            <UnreadableNotice group="hostKeys" count={unreadable} />
            {records.length > 0 ? (
              <List data={records} renderItem={({ item }) => <TrustedHostRow host={item} />} />
            ) : (
              <EmptyState
                icon={ShieldCheck}
                title={t('tunnel.trustedHosts.empty.title')}
                message={t('tunnel.trustedHosts.empty.message')}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
