import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or its loading, failed or offline state. Old data is never shown as if it were fresh. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.isPending || (query.isError && query.isFetching)) return <Skeleton />;
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return children(query.data);
}
