import { RegionRefusal } from '@core/ports/aiClient';
import { CulvertError } from '@core/ports/errors';
import { z } from 'zod';

const UNAUTHORIZED = 401;
const NOT_FOUND = 404;
const TOO_MANY_REQUESTS = 429;
const MAX_REASON_LENGTH = 300;

const detailsSchema = z.object({ message: z.string().optional(), code: z.unknown().optional() });
/** OpenAI's `error` is an object. Some other servers give only its text. */
const refusalSchema = z.object({
  error: z.preprocess((error) => (typeof error === 'string' ? { message: error } : error), detailsSchema),
});

/** Words a reply whose status is not a success. */
export function readRefusal(status: number, body: unknown, key?: string): CulvertError {
  const { code, message } = refusalSchema.safeParse(body).data?.error ?? {};
  const reason = (key ? message?.replaceAll(key, '…') : message)?.slice(0, MAX_REASON_LENGTH);

  if (code === 'unsupported_country_region_territory') return new RegionRefusal();
  if (code === 'insufficient_quota') {
    return new CulvertError('forbidden', 'The key’s account has no credit left.', {
      hint: 'Check its plan and billing with the provider.',
    });
  }
  if (status === UNAUTHORIZED) {
    return new CulvertError('signInRefused', key ? 'The API key was refused.' : 'The server asks for an API key.', {
      hint: 'Enter a valid key in the assistant’s settings.',
    });
  }
  if (status === TOO_MANY_REQUESTS) {
    return new CulvertError('server', 'The rate limit was reached.', { hint: 'Wait a minute, then try again.' });
  }
  if (status === NOT_FOUND) {
    return new CulvertError('notFound', 'The server has no such model or address.', {
      hint: reason ?? 'Check both in the assistant’s settings.',
    });
  }
  if (status >= 300 && status < 400) {
    return new CulvertError('notFound', 'The server redirects to another address.', {
      hint: 'Nothing was sent there. If you trust that address, enter it in the assistant’s settings.',
    });
  }
  return new CulvertError('server', `The AI server answered with error ${status}.`, {
    hint: reason ?? 'Try again later.',
  });
}
