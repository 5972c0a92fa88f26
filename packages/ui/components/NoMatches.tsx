import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState failed icon={SearchX} title={t('common.noMatches.title')} message={t('common.noMatches.message')} />
  );
}
