import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Fills a screen whose content could not be loaded. It offers another try only where one can help. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): void }) {
  const { t } = useTranslation();
  const failure = { icon: TriangleAlert, message: [messageOf(error), hintOf(error)].filter(Boolean).join('\n\n') };
  if (hasCode(error, 'tooLarge')) return <EmptyState failed {...failure} title={t('common.error.tooLarge')} />;
  if (hasCode(error, 'notFound')) return <EmptyState failed {...failure} title={t('common.error.notFound')} />;

  const words = hasCode(error, 'offline')
    ? { icon: WifiOff, title: t('common.error.offline'), message: t('common.error.offlineHint') }
    : { ...failure, title: t('common.error.title') };
  return <EmptyState failed {...words} action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }} />;
}
