import { GRID_FORMATS, TABLE_FORMATS } from '@core/services/export/formats';
import type { OpenTable } from '@core/services/rows/RowService';
import type { RowPage } from '@core/services/rows/row';
import { counted } from '@ui/assets/i18n/counted';
import type { MenuAction } from '@ui/components/Sheet/useMenu';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useExportSheet } from './ExportSheet';

export type LoadedPage = RowPage & { page: number };

/** The table menu's Export table, and Export grid once a page has loaded. */
export function useExportActions(table: OpenTable, loaded?: LoadedPage): MenuAction[] {
  const { t } = useTranslation();
  const openExportSheet = useExportSheet();

  const exportTable: MenuAction = {
    label: t('exporting.table'),
    detail: t('exporting.everyRow'),
    icon: FileDown,
    onPress: () =>
      openExportSheet({
        title: t('exporting.table'),
        scope: t('exporting.everyRow'),
        formats: TABLE_FORMATS,
        job: (service, options) => service.shareTable(table, options),
      }),
  };
  if (!loaded) return [exportTable];

  const exportGrid: MenuAction = {
    label: t('exporting.grid'),
    detail: t('exporting.thisPage'),
    icon: Share,
    onPress: () =>
      openExportSheet({
        title: t('exporting.grid'),
        scope: t('exporting.rows', counted(loaded.rows.length)),
        partial: loaded.hasMore || loaded.page > 0 ? 'page' : undefined,
        formats: GRID_FORMATS,
        job: (service, options) => service.sharePage(table, loaded, options),
      }),
  };
  return [exportGrid, exportTable];
}
