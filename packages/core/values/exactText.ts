import { hasCode } from '@core/ports/errors';
import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { decodeSpatial } from '@core/spatial/decodeSpatial';
import { toWkt } from '@core/spatial/toWkt';
import { hierarchyPath } from './hierarchyId';
import { valueText } from './valueText';

/**
 * A cell's exact text: WKT for geometry and geography, the path of a hierarchyid, and hex for other bytes and for those
 * that do not decode. `maxLength` gives only the start, without the work of writing the rest.
 */
export function exactText(type: SqlType, value: NonNullable<SqlValue>, maxLength = Number.POSITIVE_INFINITY): string {
  const decoded = typeof value === 'string' ? value : decode(type, value, maxLength);
  return (decoded ?? valueText(value.slice(0, maxLength))).slice(0, maxLength);
}

function decode(type: SqlType, bytes: Uint8Array, maxLength: number): string | undefined {
  if (type.name === 'hierarchyid') return hierarchyPath(bytes);
  if (familyOf(type) !== 'spatial') return undefined;
  try {
    return toWkt(decodeSpatial(type, bytes, maxLength), maxLength);
  } catch (error) {
    if (hasCode(error, 'damaged')) return undefined;
    throw error;
  }
}
