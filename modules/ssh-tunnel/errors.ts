import { atStage, CulvertError, hasCode, type Stage, StagedError } from '@core/ports/errors';
import { printable } from './wire/printable';
import { MalformedError } from './wire/sshReader';

const MAX_QUOTE_LENGTH = 200;

/** Something that a hop did or would not do. Its message is the rest of a sentence that starts with the hop's name. */
export class HopError extends CulvertError {}

/** The server hung up, with a reason or without, as opposed to a link that broke. */
export class Disconnected extends HopError {
  constructor(readonly description = '') {
    super('linkLost', `ended the connection.${itSaid(description)}`, { hint: 'Connect again.' });
  }
}

/** The server's own words as a sentence to append, or nothing if it gave none. */
export function itSaid(text: string): string {
  const words = printable(text).trim().slice(0, MAX_QUOTE_LENGTH);
  return words && ` It said: “${words}”.`;
}

/** Gives a failure its stage and the name of its hop, such as `bastion gate.example.com`. */
export function explain(error: unknown, hopName: string, stage: Stage): StagedError {
  if (error instanceof StagedError) return error;
  if (error instanceof HopError) {
    return new StagedError(stage, error.code, `The ${hopName} ${error.message}`, { hint: error.hint, cause: error });
  }
  if (error instanceof MalformedError) {
    return new StagedError(stage, 'protocol', `The ${hopName} sent what SSH does not allow: ${error.message}.`, {
      hint: 'Connect again. If it keeps happening, something on this network may be altering the traffic.',
      cause: error,
    });
  }
  if (hasCode(error, 'linkLost')) {
    return new StagedError(stage, 'linkLost', `The connection to the ${hopName} was lost.`, {
      hint: 'Check the network, then connect again.',
      cause: error,
    });
  }
  return atStage(stage, error);
}
