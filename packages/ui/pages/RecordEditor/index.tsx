import type { OpenTable } from '@core/services/rows/RowService';
import type { RowRef } from '@core/services/rows/row';
import type { UseQueryResult } from '@tanstack/react-query';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { LinkNotice } from '@ui/modules/LinkNotice';
import type { PageProps } from '@ui/router/routes';
import { useOpenTable, useRow } from '@ui/service/rows';
import { Editor } from './Editor';

export function RecordEditorPage({ route: { params } }: PageProps<'RecordEditor'>) {
  const table = useOpenTable(params.connectionId, params);
  if (!table.data) return <Waiting table={params} query={table} />;
  return params.ref ? <SavedRow table={table.data} rowRef={params.ref} /> : <Editor table={table.data} />;
}

/** Reads the row again, since the grid's page may be old. */
function SavedRow({ table, rowRef }: { table: OpenTable; rowRef: RowRef }) {
  const row = useRow(table, rowRef);
  return row.data ? <Editor table={table} row={row.data} /> : <Waiting table={table} query={row} />;
}

function Waiting({ table, query }: { table: Pick<OpenTable, 'connectionId' | 'name'>; query: UseQueryResult }) {
  return (
    <Screen title={table.name}>
      <LinkNotice connectionId={table.connectionId} />
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
