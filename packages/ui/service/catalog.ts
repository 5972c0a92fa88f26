import type { ObjectName } from '@core/services/catalog/databaseObject';
import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useServices } from './useServices';

/** The database whose names the hooks below it give, if an editor's USE has left the connection's own. */
export const CatalogDatabase = createContext<string | undefined>(undefined);

export function useObjectsQuery(connectionId: string) {
  const { catalog } = useServices();
  const database = useContext(CatalogDatabase);
  return queryOptions({
    queryKey: ['catalog', connectionId, database],
    queryFn: ({ signal }) => catalog.listObjects(connectionId, signal, database),
  });
}

export function useObjects(connectionId: string) {
  return useQuery(useObjectsQuery(connectionId));
}

function useDescriptionQuery(connectionId: string) {
  const { catalog } = useServices();
  const database = useContext(CatalogDatabase);
  return ({ schema, name }: ObjectName) =>
    queryOptions({
      queryKey: ['catalog', connectionId, database, schema, name],
      queryFn: ({ signal }) => catalog.describe(connectionId, { schema, name }, signal, database),
    });
}

export function useDescription(connectionId: string, table: ObjectName) {
  const queryFor = useDescriptionQuery(connectionId);
  return useQuery(queryFor(table));
}

export function useDescriptions(connectionId: string, tables: ObjectName[]) {
  const queryFor = useDescriptionQuery(connectionId);
  return useQueries({ queries: tables.map(queryFor) });
}

/** Loads again whatever screens show of a connection's objects. */
export function useReloadCatalog(connectionId: string) {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: ['catalog', connectionId] });
    queryClient.invalidateQueries({ queryKey: ['table'] });
  };
}
