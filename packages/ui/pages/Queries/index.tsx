import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { UnreadableNotice } from '@ui/components/UnreadableNotice';
import { useSavedQueries } from '@ui/service/queries';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { QueryList } from './QueryList';

export function QueriesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useSavedQueries();
  const hasAny = Boolean(queries.data?.records.length);
  const add = { icon: Plus, label: t('queries.add'), onPress: () => navigation.navigate('QueryEditor', {}) };

  return (
    <Screen title={t('common.tabs.Queries')} actions={hasAny && <IconButton outlined {...add} />}>
      <Loaded query={queries}>
        {({ records, unreadable }) => (
          <>
            <UnreadableNotice count={unreadable} />
            {hasAny ? (
              <QueryList queries={records} />
            ) : (
              <EmptyState
                icon={SquareTerminal}
                title={t('queries.empty.title')}
                message={t('queries.empty.message')}
                action={add}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
