import { hasCode } from '@core/ports/errors';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { ForeignKey } from '@core/services/catalog/tableDescription';
import { countUnseen, mayHaveShifted } from '@core/services/rows/pageShift';
import type { OpenTable } from '@core/services/rows/RowService';
import type { Change, Row, RowPage, RowRef } from '@core/services/rows/row';
import type { RowQuery } from '@core/services/rows/rowQuery';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useServices } from './useServices';

/** Once edits have changed `rows` in place, `asRead` has them as the server gave them. */
type EditedPage = RowPage & { asRead?: Row[] };

const pagesKey = (table: OpenTable) => ['rows', table];
const pageKey = (table: OpenTable, query: RowQuery, page: number) => [...pagesKey(table), query, page];

/** Described once, for the grid and the screens above it. */
export function useOpenTable(connectionId: string, { schema, name }: ObjectName) {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['table', connectionId, schema, name],
    queryFn: async ({ signal }): Promise<OpenTable> => ({
      ...(await catalog.describe(connectionId, { schema, name }, signal)),
      connectionId,
    }),
    staleTime: Number.POSITIVE_INFINITY,
  });
}

/** The last page stands in while the next one loads, so that the grid keeps its sideways scroll. */
export function useRowPage(table: OpenTable, query: RowQuery, page: number) {
  const { rows } = useServices();
  return useQuery({
    queryKey: pageKey(table, query, page),
    queryFn: ({ signal }) => rows.readPage(table, query, page, signal),
    placeholderData: keepPreviousData,
  });
}

/** Call it before leaving a page. It reads the page again if edits may have moved rows into it, and counts those. */
export function useCatchUpPage(table: OpenTable, query: RowQuery, page: number) {
  const queryClient = useQueryClient();
  const queryKey = pageKey(table, query, page);
  return useMutation({
    async mutationFn() {
      const shown = queryClient.getQueryData<EditedPage>(queryKey);
      if (!shown?.asRead || !mayHaveShifted(table, query, shown.asRead, shown.rows)) return 0;
      await queryClient.refetchQueries({ queryKey, exact: true }, { throwOnError: true });
      return countUnseen(shown.rows, queryClient.getQueryData<RowPage>(queryKey)?.rows ?? []);
    },
    meta: { showsOwnError: true },
  });
}

export function useRow(table: OpenTable, ref: RowRef) {
  const { rows } = useServices();
  return useQuery({ queryKey: ['row', table, ref], queryFn: ({ signal }) => rows.readRow(table, ref, signal) });
}

export function useWholeValue(table: OpenTable, ref: RowRef, column: string) {
  const { rows } = useServices();
  return useQuery({
    queryKey: ['value', table, ref, column],
    queryFn: ({ signal }) => rows.readValue(table, ref, column, signal),
  });
}

export function useChoices(referenced: OpenTable, foreignKey: ForeignKey, search: string) {
  const { rows } = useServices();
  return useInfiniteQuery({
    queryKey: ['choices', referenced, foreignKey, search],
    queryFn: ({ pageParam: page, signal }) => rows.readChoices(referenced, foreignKey, { search, page }, signal),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.hasMore ? pages.length : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.choices),
  });
}

/** Updates the row, or without one inserts. The open page shows a new row first, wherever it belongs. */
export function useSaveRow(table: OpenTable, ref?: RowRef) {
  const { rows } = useServices();
  const page = useOpenPage(table);
  return useMutation({
    mutationFn: (changes: Change[]) => (ref ? rows.update(table, ref, changes) : rows.insert(table, changes)),
    onSuccess(saved) {
      if (!saved) page.reload();
      else page.change((shown) => (ref ? replaceRow(shown, ref, saved) : [saved, ...shown]));
    },
    onError: page.reloadIfOutdated,
    meta: { showsOwnError: true },
  });
}

export function useDeleteRow(table: OpenTable) {
  const { rows } = useServices();
  const page = useOpenPage(table);
  return useMutation({
    mutationFn: (ref: RowRef) => rows.remove(table, ref),
    onSuccess: (kept, ref) => page.change((shown) => replaceRow(shown, ref, kept)),
    onError: page.reloadIfOutdated,
  });
}

function useOpenPage(table: OpenTable) {
  const queryClient = useQueryClient();
  const filter = { queryKey: pagesKey(table) };

  function reload() {
    queryClient.invalidateQueries(filter);
  }

  return {
    reload,
    reloadIfOutdated(error: Error) {
      if (hasCode(error, 'conflict')) reload();
    },
    change(edit: (rows: Row[]) => Row[]) {
      const pages = queryClient.setQueriesData<EditedPage>(
        filter,
        (page) => page && { ...page, rows: edit(page.rows), asRead: page.asRead ?? page.rows },
      );
      if (pages.some(([, page]) => page?.hasMore && page.rows.length === 0)) reload();
    },
  };
}

function replaceRow(rows: Row[], ref: RowRef, saved?: Row): Row[] {
  const wanted = hashKey([ref]);
  return rows.flatMap((row) => (hashKey([row.ref]) === wanted ? (saved ?? []) : row));
}
