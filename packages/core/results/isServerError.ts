import { ServerError } from './fetchReply';

export function isServerError(error: unknown, errorNumber: number): boolean {
  return error instanceof ServerError && error.errors.some(({ number }) => number === errorNumber);
}
