import { CulvertError } from '@core/ports/errors';

/** `detail` finishes the sentence, and is for whoever has to report the fault. */
export function malformed(detail: string): CulvertError {
  return new CulvertError('protocol', `The server's reply is damaged: ${detail}.`, {
    hint: 'Connect again. If it keeps happening, check any proxy or firewall on the way to the server.',
  });
}

export function connectionClosed(message = 'The server closed the connection.'): CulvertError {
  return new CulvertError('linkLost', message, { hint: 'Connect again.' });
}

export function cancelled(): CulvertError {
  return new CulvertError('cancelled', 'Cancelled.');
}
