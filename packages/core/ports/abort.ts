import type { Unsubscribe } from './watched';

/** Calls `listener` when the signal aborts, or at once if it already has. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): Unsubscribe {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Waits for `work`, but rejects with `reason()` as soon as the signal aborts. The work itself goes on. */
export function untilAborted<Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
  reason: () => unknown,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const stopListening = onAbort(signal, () => reject(reason()));
    work.then(resolve, reject).then(stopListening);
  });
}
