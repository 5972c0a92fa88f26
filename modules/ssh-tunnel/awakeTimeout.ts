/** A timer that fires later than this was held up, by a suspended app or a blocked thread. */
const LATE_MS = 1000;

/**
 * A timeout that starts again if the app was not running when it fell due, since what it waits for may have arrived
 * and not been read yet. Gives a function that cancels it.
 */
export function awakeTimeout(delayMs: number, onTimeout: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function start(): void {
    const dueAt = Date.now() + delayMs;
    timer = setTimeout(() => (Date.now() - dueAt > LATE_MS ? start() : onTimeout()), delayMs);
  }
  start();
  return () => clearTimeout(timer);
}
