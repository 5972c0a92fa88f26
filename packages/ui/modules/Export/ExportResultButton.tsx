import type { RunSet } from '@core/results/run';
import { GRID_FORMATS } from '@core/services/export/formats';
import { counted } from '@ui/assets/i18n/counted';
import { IconButton } from '@ui/components/IconButton';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useExportSheet } from './ExportSheet';

export function ExportResultButton({ set }: { set: RunSet }) {
  const { t } = useTranslation();
  const openExportSheet = useExportSheet();
  const offer = () =>
    openExportSheet({
      title: t('exporting.grid'),
      scope: t('exporting.rows', counted(set.rows.length)),
      partial: (['incomplete', 'truncated'] as const).find((flag) => set[flag]),
      formats: GRID_FORMATS,
      job: (service, options) => service.shareRows(t('exporting.resultsName'), set, options),
    });
  return <IconButton icon={Share} color="accent" label={t('exporting.grid')} onPress={offer} />;
}
