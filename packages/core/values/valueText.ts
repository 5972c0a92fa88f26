import type { SqlValue } from '@core/ports/sqlClient';
import { bytesToHex } from '@noble/hashes/utils.js';

/** A value's whole, exact text. Bytes read as a T-SQL binary literal. */
export function valueText(value: NonNullable<SqlValue>): string {
  return typeof value === 'string' ? value : `0x${bytesToHex(value).toUpperCase()}`;
}
