import type { Chart } from './chart';

const STALE_ON_OPENING_MINUTES = 15;
/** Wake-ups are inexact, and one that comes a little early would otherwise double the wait. */
const EARLY_MINUTES = 5;
const RETRY_MINUTES = 60;

export function isStaleOnOpening({ isPinned, data, failure }: Chart, now: Date): boolean {
  const lastTry = failure?.wasCostly ? failure.at : data?.fetchedAt;
  return isPinned && hasPassed(STALE_ON_OPENING_MINUTES, lastTry, now);
}

export function isDueInBackground({ backgroundMinutes, data, failure }: Chart, now: Date): boolean {
  if (backgroundMinutes === undefined) return false;
  const retryMinutes = Math.min(backgroundMinutes, RETRY_MINUTES);
  if (failure?.wasCostly && !hasPassed(retryMinutes - EARLY_MINUTES, failure.at, now)) return false;
  return hasPassed(backgroundMinutes - EARLY_MINUTES, data?.fetchedAt, now);
}

/** A time in the future means that the clock was set back, and says nothing of the data's age. */
function hasPassed(minutes: number, since: string | undefined, now: Date): boolean {
  if (since === undefined) return true;
  const elapsedMs = now.getTime() - Date.parse(since);
  return elapsedMs < 0 || elapsedMs >= minutes * 60_000;
}
