import type { Gap } from '@core/services/admin/gap';
import { Banner } from '@ui/components/Banner';
import { useTranslation } from 'react-i18next';

/** Says what a missing right or feature leaves out, and what would bring it back. */
export function GapBanner({ gap, refusal = '' }: { gap: Gap; refusal?: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.gaps' });
  return <Banner tone="warning" title={t(`${gap}.title`)} message={t(`${gap}.message`, { refusal })} />;
}
