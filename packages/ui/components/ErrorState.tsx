import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Fills a screen whose content could not be loaded. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const words = hasCode(error, 'offline')
    ? { icon: WifiOff, title: t('common.error.offline'), message: t('common.error.offlineHint') }
    : {
        icon: TriangleAlert,
        title: t('common.error.title'),
        message: [messageOf(error), hintOf(error)].filter(Boolean).join('\n\n'),
      };
  return <EmptyState failed {...words} action={{ label: t('common.tryAgain'), onPress: onRetry }} />;
}
