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

export function OutcomeTag({ outcome }: { outcome: Outcome }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[outcome]} label={t(`admin.jobs.outcomes.${outcome}`)} />;
}
