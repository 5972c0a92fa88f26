import { StagedError } from '@core/ports/errors';
import type { SqlClient, SqlRequest } from '@core/ports/sqlClient';
import { fetchReply, type Reply } from '@core/results/fetchReply';
import { isServerError } from '@core/results/isServerError';

const LOCK_TIMEOUT_ERROR = 1222;

/**
 * A connection's screens queue behind a request that waits for a lock, and even the catalog can be locked. Behind a
 * waiting change of structure, so does everyone else who wants the table.
 */
export const LIMIT_LOCK_WAIT = 'SET LOCK_TIMEOUT 5000;';

/** For a request that starts with `LIMIT_LOCK_WAIT`. */
export async function fetchUnlessLocked(client: SqlClient, request: SqlRequest, signal?: AbortSignal): Promise<Reply> {
  try {
    return await fetchReply(client, request, signal);
  } catch (error) {
    if (!isServerError(error, LOCK_TIMEOUT_ERROR)) throw error;
    throw new StagedError('query', 'server', 'Another session holds a lock on this. Nothing was changed.', {
      hint: 'Try again once its transaction has ended. It may be one that is open in the query editor.',
      cause: error,
    });
  }
}
