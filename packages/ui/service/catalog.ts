import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Services } from '@core/services/createServices';
import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices';

export function objectsQuery({ catalog }: Services, connectionId: string) {
  return queryOptions({
    queryKey: ['catalog', connectionId],
    queryFn: ({ signal }) => catalog.listObjects(connectionId, signal),
  });
}

export function useObjects(connectionId: string) {
  return useQuery(objectsQuery(useServices(), connectionId));
}

function descriptionQuery({ catalog }: Services, connectionId: string, { schema, name }: ObjectName) {
  return queryOptions({
    queryKey: ['catalog', connectionId, schema, name],
    queryFn: ({ signal }) => catalog.describe(connectionId, { schema, name }, signal),
  });
}

export function useDescription(connectionId: string, table: ObjectName) {
  return useQuery(descriptionQuery(useServices(), connectionId, table));
}

export function useDescriptions(connectionId: string, tables: ObjectName[]) {
  const services = useServices();
  return useQueries({ queries: tables.map((table) => descriptionQuery(services, connectionId, table)) });
}

/** Loads again whatever screens show of a connection's objects. */
export function useReloadCatalog(connectionId: string) {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: ['catalog', connectionId] });
    queryClient.invalidateQueries({ queryKey: ['table'] });
  };
}
