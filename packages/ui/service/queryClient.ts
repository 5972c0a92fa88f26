import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showError } from '@ui/components/Toast';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows this mutation's failure itself. Any other failure is shown as a toast. */
      showsOwnError?: boolean;
    };
  }
}

/** Nothing is retried or held for the network, since a statement must never be sent unasked. */
const sendOnce = { retry: false, networkMode: 'always' } as const;

/** Nothing outlives the screen that shows it, since rows are large and a mutation's arguments may hold a password. */
export function createQueryClient(): QueryClient {
  const mutationCache: MutationCache = new MutationCache({
    onError(error, _variables, _result, mutation) {
      if (!mutation.meta?.showsOwnError) showError(error);
    },
    onSettled: (_data, _error, _variables, _result, mutation) => mutationCache.remove(mutation),
  });
  return new QueryClient({
    defaultOptions: {
      queries: { ...sendOnce, gcTime: 0, refetchOnWindowFocus: false, refetchOnReconnect: false },
      // With a `gcTime` of 0, the library would poll a running mutation without pause once its screen has closed.
      mutations: { ...sendOnce, gcTime: Infinity },
    },
    mutationCache,
  });
}
