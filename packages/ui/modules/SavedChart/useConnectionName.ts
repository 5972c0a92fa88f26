import type { Query } from '@core/services/queries/savedQuery';
import { useConnections } from '@ui/service/connections';

/** Undefined when the query has no connection on this phone. */
export function useConnectionName(query: Query | undefined): string | undefined {
  return useConnections().data?.records.find(({ id }) => id === query?.connectionId)?.name;
}
