import { cancelled } from './errors';

/** Runs `work`, and calls `stop` if the signal aborts meanwhile. Work that is aborted already does not start. */
export async function stopOnAbort<Result>(
  signal: AbortSignal | undefined,
  stop: () => void,
  work: () => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) throw cancelled();
  signal?.addEventListener('abort', stop);
  try {
    return await work();
  } finally {
    signal?.removeEventListener('abort', stop);
  }
}

/** Waits for work that cannot be stopped, or fails with `cancelled` as soon as the signal aborts. */
export function unlessAborted<Result>(signal: AbortSignal | undefined, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    stopOnAbort(signal, () => reject(cancelled()), work).then(resolve, reject);
  });
}
