import { hashKey } from '@tanstack/react-query';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { LinkNotice } from '@ui/modules/LinkNotice';
import type { PageProps } from '@ui/router/routes';
import { useOpenTable } from '@ui/service/rows';
import { TableScreen } from './TableScreen';

export function TablePage({ route: { params } }: PageProps<'Table'>) {
  const table = useOpenTable(params.connectionId, params);
  if (table.data) {
    // Filters and the sort name columns, so they start afresh when one is renamed or dropped.
    return <TableScreen key={hashKey(table.data.columns)} table={table.data} describeAgain={table.refetch} />;
  }
  return (
    <Screen title={params.name} subtitle={params.schema}>
      <LinkNotice connectionId={params.connectionId} />
      <Loaded query={table}>{() => null}</Loaded>
    </Screen>
  );
}
