import { Header } from '@ui/components/Screen/Header';
import { useTranslation } from 'react-i18next';

export function ScriptsPage() {
  const { t } = useTranslation();
  return <Header title={t('common.tabs.Scripts')} />;
}
