import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';

/** The screens that concern the whole database. */
export function useDatabaseActions(connectionId: string): MenuAction[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return [{ label: t('diagram.title'), icon: Network, onPress: () => navigate('Diagram', { connectionId }) }];
}
