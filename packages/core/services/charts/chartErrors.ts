import { atStage, hasCode, hintOf, messageOf, StagedError } from '@core/ports/errors';
import type { SqlValue } from '@core/ports/sqlClient';
import { waitsForUser } from '../links/linkErrors';
import type { ChartFailure } from './chart';

const MAX_MESSAGE_LENGTH = 400;

export function queryGone(): StagedError {
  return new StagedError('validate', 'notFound', 'This chart’s query has been deleted.', {
    hint: 'Make a new chart from another query.',
  });
}

export function sqlNotSeen(): StagedError {
  return new StagedError('validate', 'needsUser', 'This query was changed on another device.', {
    hint: 'Read its SQL on this phone first.',
  });
}

export class ProcedureNeedsTap extends StagedError {
  constructor() {
    super('validate', 'needsUser', 'This chart calls a procedure, so it never refreshes by itself.', {
      hint: 'Refresh it in Culvert when you want it to run.',
    });
  }
}

export function outOfTime(): StagedError {
  return new StagedError('query', 'timeout', 'The refresh ran out of time.', {
    hint: 'The query may be slow or blocked. A refresh of this chart alone gives it the most time.',
  });
}

class MayHaveWritten extends StagedError {}

export function procedureEscaped(serverFailure: SqlValue): StagedError {
  const message = 'The procedure ended the chart’s transaction, so what it wrote may have been kept.';
  return new MayHaveWritten('query', 'server', message, {
    hint:
      serverFailure === null
        ? 'Look at its COMMIT and ROLLBACK before you run it again.'
        : `It failed: ${serverFailure}`,
  });
}

export function procedureUnchecked(cause: unknown): StagedError {
  const { code, message } = atStage('query', cause);
  return new MayHaveWritten('query', code, message, {
    hint: 'The procedure did not finish, so Culvert could not check that its writes were rolled back.',
    cause,
  });
}

export function noSuchSet(setIndex: number): StagedError {
  const message = setIndex === 0 ? 'The query returned no result.' : `The query returned no result ${setIndex + 1}.`;
  return new StagedError('query', 'notFound', message, { hint: 'A chart needs a SELECT that returns columns.' });
}

export function toFailure(error: unknown, at: Date): ChartFailure {
  const mayHaveWritten = error instanceof MayHaveWritten || undefined;
  const neverDialled = error instanceof StagedError && error.stage === 'validate';
  return {
    message: messageOf(error).slice(0, MAX_MESSAGE_LENGTH),
    hint: hintOf(error)?.slice(0, MAX_MESSAGE_LENGTH),
    at: at.toISOString(),
    needsUser: waitsForUser(error) || hasCode(error, 'deviceLocked'),
    wasCostly: !neverDialled && !hasCode(error, 'offline', 'deviceLocked'),
    mayHaveWritten,
  };
}
