import { formatCount } from './formatCount';

/** A span of whole seconds, such as `4 s`, `2 min 5 s` or `26 h 3 min 0 s`. */
export function formatSeconds(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours > 0) return `${formatCount(hours)} h ${minutes % 60} min ${seconds % 60} s`;
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}
