import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileInput from 'lucide-react-native/icons/file-input';
import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

/** The screens that concern the whole database. */
export function useDatabaseActions(connectionId: string): MenuAction[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return [
    { label: t('admin.info.title'), icon: Info, onPress: () => navigate('DatabaseInfo', { connectionId }) },
    { label: t('admin.sessions.title'), icon: Activity, onPress: () => navigate('Sessions', { connectionId }) },
    { label: t('admin.jobs.title'), icon: CalendarClock, onPress: () => navigate('Jobs', { connectionId }) },
    { label: t('admin.users.title'), icon: Users, onPress: () => navigate('Users', { connectionId }) },
    { label: t('diagram.title'), icon: Network, onPress: () => navigate('Diagram', { connectionId }) },
    { label: t('importing.title'), icon: FileInput, onPress: () => navigate('Import', { connectionId }) },
  ];
}
