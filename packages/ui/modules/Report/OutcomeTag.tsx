import type { Outcome } from '@core/services/admin/jobs/msdbValues';
import { Tag } from '@ui/components/Tag';
import { useTranslation } from 'react-i18next';

const TONES = {
  failed: 'danger',
  succeeded: 'success',
  retried: 'warning',
  cancelled: 'warning',
  inProgress: 'info',
  unknown: 'neutral',
} as const;

export function OutcomeTag({ outcome, ofLastRun }: { outcome: Outcome; ofLastRun?: boolean }) {
  const { t } = useTranslation();
  const words = t(`admin.jobs.outcomes.${outcome}`);
  return <Tag tone={TONES[outcome]} label={ofLastRun ? t('admin.jobs.lastOutcome', { outcome: words }) : words} />;
}
