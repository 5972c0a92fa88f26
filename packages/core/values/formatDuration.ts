import { formatSeconds } from './formatSeconds';

/** How long something took, such as `42 ms`, `1.5 s` or `2 min 5 s`. */
export function formatDuration(milliseconds: number): string {
  if (milliseconds < 1000) return `${Math.max(0, Math.floor(milliseconds))} ms`;
  if (milliseconds < 60_000) return `${(Math.floor(milliseconds / 100) / 10).toFixed(1)} s`;
  return formatSeconds(Math.floor(milliseconds / 1000));
}
