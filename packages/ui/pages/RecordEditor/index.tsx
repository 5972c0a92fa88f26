import type { OpenTable } from '@core/services/rows/RowService';
import type { RowRef } from '@core/services/rows/row';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useOpenTable, useRow } from '@ui/service/rows';
import { Editor } from './Editor';

export function RecordEditorPage({ route: { params } }: PageProps<'RecordEditor'>) {
  const table = useOpenTable(params.connectionId, params);
  if (!table.data) return <DatabaseScreen connectionId={params.connectionId} query={table} title={params.name} />;
  return params.ref ? <SavedRow table={table.data} rowRef={params.ref} /> : <Editor table={table.data} />;
}

/** Reads the row again, since the grid's page may be old. */
function SavedRow({ table, rowRef }: { table: OpenTable; rowRef: RowRef }) {
  const row = useRow(table, rowRef);
  if (!row.data) return <DatabaseScreen connectionId={table.connectionId} query={row} title={table.name} />;
  return <Editor table={table} row={row.data} />;
}
