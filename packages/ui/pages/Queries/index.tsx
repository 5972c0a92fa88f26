import { useNavigation } from '@react-navigation/native';
import { ListScreen } from '@ui/components/Screen/ListScreen';
import { UnreadableNotice } from '@ui/modules/UnreadableNotice';
import { useSavedQueries } from '@ui/service/queries';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { QueryList } from './QueryList';

export function QueriesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useSavedQueries();
  const add = { label: t('queries.add'), onPress: () => navigation.navigate('QueryEditor', {}) };
  const empty = { icon: SquareTerminal, title: t('queries.empty.title'), message: t('queries.empty.message') };

  return (
    <ListScreen
      title={t('common.tabs.Queries')}
      query={queries}
      notice={<UnreadableNotice group="queries" count={queries.data?.unreadable} />}
      add={add}
      empty={empty}
    >
      {(records) => <QueryList queries={records} />}
    </ListScreen>
  );
}
