import { formatCount } from './formatCount';

const UNITS = ['KB', 'MB', 'GB'];

/** A number of bytes as people say it, such as `512 bytes` or `1.5 MB`. */
export function formatSize(bytes: number): string {
  if (bytes < 1024) return bytes === 1 ? '1 byte' : `${formatCount(bytes)} bytes`;
  const power = Math.min(UNITS.length, Math.floor(Math.log2(bytes) / 10));
  return `${formatCount(Number((bytes / 1024 ** power).toFixed(1)))} ${UNITS[power - 1]}`;
}
