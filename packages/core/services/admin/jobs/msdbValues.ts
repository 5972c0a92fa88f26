import type { ResultSet } from '@core/results/resultSet';
import { readRecords } from '@core/services/catalog/readRecords';
import type { Gap } from '../gap';

/** In the order of msdb's codes. */
const OUTCOMES = ['failed', 'succeeded', 'retried', 'cancelled', 'inProgress', 'unknown'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const SOURCE_GAPS: Record<string, Gap | undefined> = {
  azure: 'noAgentOnAzure',
  express: 'noAgentOnExpress',
  denied: 'noMsdbAccess',
};

/** Why the reply holds nothing from msdb, if that is so. */
export function readSourceGap(source: ResultSet): Gap | undefined {
  return readRecords(source, (fields) => SOURCE_GAPS[fields.text('source')])[0];
}

export function decodeOutcome(code: number): Outcome {
  return OUTCOMES[code] ?? 'unknown';
}

/** 20260308 and 23000 are `2026-03-08 02:30:00`. That is the server's time, so it never becomes a `Date`. */
export function decodeMoment(date: number, time: number): string {
  const digits = `${date}${String(time).padStart(6, '0')}`;
  return digits.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3 $4:$5:$6');
}

/** The digits are HHMMSS, with as many for the hours as they need. A clock that was set back leaves a negative one. */
export function decodeSeconds(duration: number): number | undefined {
  if (duration < 0) return undefined;
  const hours = Math.floor(duration / 10_000);
  const minutes = Math.floor(duration / 100) % 100;
  return hours * 3600 + minutes * 60 + (duration % 100);
}
