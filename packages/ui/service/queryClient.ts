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

/**
 * Nothing is retried or held for the network, since a statement must never be sent unasked. Nothing outlives the
 * screen that shows it, since rows are large and a mutation's arguments may hold a password.
 */
const sendOnceAndForget = { retry: false, networkMode: 'always', gcTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { ...sendOnceAndForget, refetchOnWindowFocus: false, refetchOnReconnect: false },
      mutations: sendOnceAndForget,
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) showError(error);
      },
    }),
  });
}
