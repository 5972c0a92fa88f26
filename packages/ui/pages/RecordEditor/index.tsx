import type { OpenTable } from '@core/services/rows/RowService';
import type { RowRef } from '@core/services/rows/row';
import type { HeaderProps } from '@ui/components/Screen/Header';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import { keyWords } from '@ui/modules/RowForm/cellWords';
import type { PageProps } from '@ui/router/routes';
import { useOpenTable, useRow } from '@ui/service/rows';
import { useTranslation } from 'react-i18next';
import { Editor } from './Editor';

export function RecordEditorPage({ route: { params } }: PageProps<'RecordEditor'>) {
  const { t } = useTranslation();
  const header = { title: params.name, subtitle: params.ref ? keyWords(params.ref) : t('table.record.new') };
  const table = useOpenTable(params.connectionId, params);
  if (!table.data) return <DatabaseScreen connectionId={params.connectionId} query={table} {...header} />;
  if (params.ref) return <SavedRow header={header} table={table.data} rowRef={params.ref} />;
  return <Editor header={header} table={table.data} />;
}

/** Reads the row again, since the grid's page may be old. */
function SavedRow({ header, table, rowRef }: { header: HeaderProps; table: OpenTable; rowRef: RowRef }) {
  const row = useRow(table, rowRef);
  if (!row.data) return <DatabaseScreen connectionId={table.connectionId} query={row} {...header} />;
  return <Editor header={header} table={table} row={row.data} />;
}
