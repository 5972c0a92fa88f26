import { CulvertError } from '@core/ports/errors';

export function explainFailedWrite(cause: unknown): never {
  throw new CulvertError('storage', 'The phone could not save this.', {
    hint: 'Free some storage and try again.',
    cause,
  });
}
