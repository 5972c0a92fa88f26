import { formatSize } from '@core/values/formatSize';
import { i18next } from '@ui/assets/i18n';

/** The catalog's `BULK_LOGGED` as `Bulk logged`. New servers bring new words, so there is no list of them. */
export function catalogWords(word: string): string {
  const sentence = word.charAt(0) + word.slice(1).toLowerCase().replaceAll('_', ' ');
  return sentence.replace(/\b(sql|xml|json)\b/gi, (initials) => initials.toUpperCase());
}

export function toTheSecond(serverTime: string): string {
  return serverTime.split('.')[0];
}

export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function sizeWords({ bytes, usedBytes }: { bytes?: number; usedBytes?: number }): string | undefined {
  if (bytes === undefined) return undefined;
  const size = formatSize(bytes);
  return usedBytes === undefined ? size : i18next.t('admin.info.sizeAndUse', { size, used: formatSize(usedBytes) });
}
