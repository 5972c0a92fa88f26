import type { QueryContent, SavedQuery } from '@core/services/queries/savedQuery';
import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useSavedQueries() {
  const { queries } = useServices();
  return useStored(queries.revision, ['queries'], () => queries.list());
}

export function useSavedQuery(id: string) {
  const { queries } = useServices();
  return useStored(queries.revision, ['queries', id], () => queries.get(id));
}

export function useSaveQuery() {
  const { queries } = useServices();
  return useMutation({ mutationFn: (query: QueryContent & { id?: string }) => queries.save(query) });
}

export function useRenameQuery(id: string) {
  const { queries } = useServices();
  return (title: string) => queries.rename(id, title);
}

export function useSetQueryConnection(id: string) {
  const { queries } = useServices();
  return useMutation({ mutationFn: (connectionId: string) => queries.setConnection(id, connectionId) });
}

export function useMarkQuerySeen() {
  const { queries } = useServices();
  return useMutation({ mutationFn: (shown: SavedQuery) => queries.markSeen(shown) });
}

export function useDuplicateQuery() {
  const { queries } = useServices();
  return useMutation({ mutationFn: (id: string) => queries.duplicate(id) });
}

export function useDeleteQuery() {
  const { queries } = useServices();
  return useMutation({ mutationFn: (id: string) => queries.remove(id) });
}
