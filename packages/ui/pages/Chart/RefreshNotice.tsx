import type { Chart } from '@core/services/charts/chart';
import { Banner } from '@ui/components/Banner';
import { failureKey } from '@ui/modules/SavedChart/failureKey';
import { OfflineNotice } from '@ui/modules/SavedChart/OfflineNotice';
import { ReviewNotice } from '@ui/modules/SavedChart/ReviewNotice';
import { useIsOnline } from '@ui/service/network';
import { useTranslation } from 'react-i18next';

/** What stands between a chart and fresh data. A chart without data words its failure in the picture's place. */
export function RefreshNotice({ chart: { query, data, failure }, onRefresh }: { chart: Chart; onRefresh(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query && !query.isSeen) return <ReviewNotice query={query} onAccepted={onRefresh} />;
  if (!isOnline) return <OfflineNotice />;
  if (!failure || !data) return null;
  return (
    <Banner
      tone={failure.needsUser ? 'warning' : 'danger'}
      title={t(failureKey(failure))}
      message={[failure.message, failure.hint].filter(Boolean).join('\n')}
    />
  );
}
