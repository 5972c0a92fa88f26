import type { OpenTable } from '@core/services/rows/RowService';
import type { FilterRule, RowQuery, Sort } from '@core/services/rows/rowQuery';
import { hashKey } from '@tanstack/react-query';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useOpenTable } from '@ui/service/rows';
import { useState } from 'react';
import { TableScreen } from './TableScreen';

export function TablePage({ route: { params } }: PageProps<'Table'>) {
  const table = useOpenTable(params.connectionId, params);
  const [query, setQuery] = useState<RowQuery>({});
  if (!table.data) {
    return (
      <DatabaseScreen connectionId={params.connectionId} query={table} title={params.name} subtitle={params.schema} />
    );
  }
  return (
    <TableScreen
      // Rows that were read with other columns must not stand in while the new ones load.
      key={hashKey(table.data.columns)}
      table={table.data}
      query={withoutLostColumns(query, table.data)}
      onQuery={setQuery}
      describeAgain={table.refetch}
    />
  );
}

/** A renamed or dropped column takes its filters and its sort with it. */
function withoutLostColumns({ filters, sort }: RowQuery, { columns }: OpenTable): RowQuery {
  const exists = ({ column }: FilterRule | Sort) => columns.some(({ name }) => name === column);
  return { filters: filters?.filter(exists), sort: sort && exists(sort) ? sort : undefined };
}
