import { CulvertError, StagedError } from '@core/ports/errors';
import type { SqlMessage } from '@core/ports/sqlClient';

/** `detail` finishes the sentence, and is for whoever has to report the fault. */
export function malformed(detail: string): CulvertError {
  return new CulvertError('protocol', `The server's reply is damaged: ${detail}.`, {
    hint: 'Connect again. If it keeps happening, check any proxy or firewall on the way to the server.',
  });
}

/** A false length would take the bytes of the next cells for data. */
export function longerThanDeclared(length: number, maxLength: number): CulvertError {
  return malformed(`a value has ${length} bytes, and its type allows ${maxLength}`);
}

export function connectionClosed(message = 'The server closed the connection.'): CulvertError {
  return new CulvertError('linkLost', message, { hint: 'Connect again.' });
}

export function sessionEnded(): CulvertError {
  return connectionClosed('The server ended the session.');
}

/** Adds what the server last complained of, because many callers show only the failure. */
export function withLastError(failure: StagedError, lastError?: SqlMessage): StagedError {
  if (!lastError) return failure;
  const { stage, code, message, hint } = failure;
  return new StagedError(stage, code, `${message} The last error was: ${lastError.text}`, { hint, cause: failure });
}

export function cancelled(): CulvertError {
  return new CulvertError('cancelled', 'Cancelled.');
}
