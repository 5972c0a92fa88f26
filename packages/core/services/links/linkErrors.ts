import { atStage, CulvertError, hasCode, StagedError } from '@core/ports/errors';
import { connectCancelled } from '@core/ports/networkErrors';
import type { PlannedStep } from './linkStatus';

const HOP_NAMES = { jump: 'The jump host', bastion: 'The bastion' };

/** The session had ended before this request's turn came, so the server never saw it. */
export class NotSentError extends StagedError {
  constructor() {
    super('query', 'linkLost', 'The connection was lost before this was sent.', { hint: 'Nothing ran. Try again.' });
  }
}

export function noNetwork(): CulvertError {
  return new CulvertError('offline', 'No network', { hint: 'Turn on Wi-Fi or mobile data, then try again.' });
}

export function timedOut(timeoutSec: number, step?: PlannedStep): CulvertError {
  if (step?.hop) {
    return new CulvertError('timeout', `${HOP_NAMES[step.hop]} did not answer within ${timeoutSec} seconds.`, {
      hint: 'Check its host and port, the VPN, and that its firewall admits this network. On a slow link, raise the timeout.',
    });
  }
  if (step?.stage === 'forward') {
    return new CulvertError('timeout', `The database did not answer the bastion within ${timeoutSec} seconds.`, {
      hint: 'Enter the host and port as the bastion sees them, and check the firewall between the two.',
    });
  }
  return new CulvertError('timeout', `Connecting timed out after ${timeoutSec} seconds.`, {
    hint: 'Check the host, the port and the VPN, or raise the connection’s timeout.',
  });
}

export function stoppedWaiting(): StagedError {
  return atStage('reach', connectCancelled());
}

export function requestCancelled(): StagedError {
  return new StagedError('query', 'cancelled', 'The query was cancelled.');
}

export function closedInBackground(): StagedError {
  return new StagedError('query', 'linkLost', 'The connection was closed after five minutes in the background.');
}

/** Whether another try could succeed with no help from the user, and cannot lock an account. */
export function isNetworkFailure(error: unknown): boolean {
  return hasCode(error, 'linkLost', 'offline', 'timeout', 'unreachable', 'hostNotFound', 'portClosed');
}

/** Whether no new session can be opened until the user reconnects. */
export function waitsForUser(error: unknown): boolean {
  return hasCode(error, 'signInRefused', 'needsUser', 'hostKeyChanged');
}
