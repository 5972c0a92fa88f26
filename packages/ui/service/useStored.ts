import type { Watched } from '@core/ports/watched';
import { hashKey, type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Reads records saved on the phone, and again whenever their store changes, whoever changed it. */
export function useStored<Data>(revision: Watched<unknown>, queryKey: QueryKey, read: () => Promise<Data>) {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useEffect(() => {
    const filter = { predicate: (query: { queryHash: string }) => query.queryHash === queryHash };
    return revision.subscribe(async () => {
      // A first read that is still under way would otherwise be kept, and miss the change.
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    });
  }, [revision, queryClient, queryHash]);

  return useQuery({ queryKey, queryFn: read, staleTime: Number.POSITIVE_INFINITY });
}
