import { hasCode, StagedError } from '@core/ports/errors';
import type { SqlClient } from '@core/ports/sqlClient';
import { fetchReply } from '@core/results/fetchReply';
import { isServerError } from '@core/results/isServerError';
import { readRecords } from '@core/services/catalog/readRecords';
import { NotSentError } from '@core/services/links/linkErrors';
import type { SessionIdentity } from './sessionState';
import { killCall } from './statements';

const MAY_NOT_KILL_ERROR = 6102;

export async function killSession(client: SqlClient, session: SessionIdentity): Promise<void> {
  const { resultSets } = await fetchReply(client, [killCall(session)]).catch((error) => {
    throw explained(error);
  });
  const [wasFound] = readRecords(resultSets[0], (fields) => fields.flag('found'));
  if (!wasFound) {
    throw new StagedError('query', 'notFound', `Session ${session.id} had already ended, so nothing was killed.`, {
      hint: 'If its id is still listed, that is now another session.',
    });
  }
}

function explained(error: unknown): unknown {
  if (isServerError(error, MAY_NOT_KILL_ERROR)) {
    return new StagedError('query', 'forbidden', 'This login may not kill sessions.', {
      hint: 'It needs ALTER ANY CONNECTION, or KILL DATABASE CONNECTION on Azure SQL Database.',
      cause: error,
    });
  }
  if (hasCode(error, 'linkLost') && !(error instanceof NotSentError)) {
    const message = 'The connection was lost, so the session may or may not have been killed.';
    return new StagedError('query', 'linkLost', message, { hint: 'Refresh the list to see.', cause: error });
  }
  return error;
}
