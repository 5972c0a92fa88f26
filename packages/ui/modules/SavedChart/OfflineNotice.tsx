import { Banner } from '@ui/components/Banner';
import { useTranslation } from 'react-i18next';

export function OfflineNotice() {
  const { t } = useTranslation();
  return <Banner tone="warning" title={t('common.error.offline')} message={t('charts.offline')} />;
}
