import { Header } from '@ui/components/Screen/Header';
import { useTranslation } from 'react-i18next';

export function ChartsPage() {
  const { t } = useTranslation();
  return <Header title={t('common.tabs.Charts')} />;
}
