import type { TFunction } from 'i18next';
import { counted } from './counted';

const MOST_NAMED = 3;

/** The first few names, quoted, and a count of the rest, so that they push no warning out of sight. */
export function listNames(t: TFunction, names: string[]): string {
  const named = names
    .slice(0, MOST_NAMED)
    .map((name) => `“${name}”`)
    .join(', ');
  if (names.length <= MOST_NAMED) return named;
  return t('common.andMore', { named, ...counted(names.length - MOST_NAMED) });
}
