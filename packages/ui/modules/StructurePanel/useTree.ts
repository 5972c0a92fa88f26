import type { DatabaseObject, ObjectName } from '@core/services/catalog/databaseObject';
import { type Branch, layOutTree, type TreeLine, toObjectLines } from '@core/services/catalog/objectTree';
import type { TableColumn, TableDescription } from '@core/services/catalog/tableDescription';
import { quoteName } from '@core/tsql/quoteName';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDescriptions } from '@ui/service/catalog';
import { useMemo, useState } from 'react';

export type Line =
  | TreeLine
  | { type: 'column'; key: string; column: TableColumn; isInKey: boolean }
  | { type: 'loading'; key: string }
  | { type: 'failure'; key: string; error: unknown; retry(): void };

const keyOf = ({ schema, name }: ObjectName) => quoteName(schema, name);

/** What is searched for and unfolded, and the lines that this leaves in sight. Columns load as a table is unfolded. */
export function useTree(connectionId: string, objects: DatabaseObject[], startAt?: ObjectName) {
  const [search, setSearch] = useState(startAt ? `${startAt.schema}.${startAt.name}` : '');
  const [opened, setOpened] = useState(new Map<string, boolean>());
  const [unfolded, setUnfolded] = useState(startAt ? [startAt] : []);
  const queries = useDescriptions(connectionId, unfolded);
  const descriptions = new Map(unfolded.map((table, index) => [keyOf(table), queries[index]]));

  const objectLines = useMemo(() => toObjectLines(objects), [objects]);
  const treeLines = useMemo(() => layOutTree(objectLines, search, opened), [objectLines, search, opened]);
  const lines = treeLines.flatMap((line): Line | Line[] => {
    const description = descriptions.get(line.key);
    return description ? [line, ...columnLines(line.key, description)] : line;
  });

  const showsColumns = (table: ObjectName) => descriptions.has(keyOf(table));
  return {
    lines,
    search,
    setSearch,
    showsColumns,
    toggleBranch: ({ key, isOpen }: Branch) => setOpened(new Map(opened).set(key, !isOpen)),
    toggleColumns: (table: ObjectName) =>
      setUnfolded(
        showsColumns(table) ? unfolded.filter((other) => keyOf(other) !== keyOf(table)) : [...unfolded, table],
      ),
  };
}

function columnLines(tableKey: string, query: UseQueryResult<TableDescription>): Line[] {
  const key = `${tableKey} columns`;
  if (query.isPending || (query.isError && query.isFetching)) return [{ type: 'loading', key }];
  if (query.isError) return [{ type: 'failure', key, error: query.error, retry: query.refetch }];
  return query.data.columns.map((column) => ({
    type: 'column',
    key: `${key} ${column.name}`,
    column,
    isInKey: query.data.key?.includes(column.name) ?? false,
  }));
}
