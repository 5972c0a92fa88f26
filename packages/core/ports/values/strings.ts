import { hexToBytes } from '@noble/hashes/utils.js';
import { formatSqlType, type SqlType } from '../sqlType';
import { refuse } from './refuse';
import { isUnicode, lengthOf, MAX_SIZED_BYTES } from './typeSizes';

const GUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function requireText(value: string | Uint8Array): string {
  return typeof value === 'string' ? value : refuse('This type takes text, not binary data.');
}

export function requireBytes(value: string | Uint8Array): Uint8Array {
  return typeof value === 'string' ? refuse('This type takes binary data, not text.') : value;
}

/** `length` is in the type's own unit: UTF-16 units for nchar and nvarchar, and bytes for the rest. */
export function requireLength(type: SqlType, length: number): void {
  if (length <= lengthOf(type)) return;
  const unit = isUnicode(type) ? 'characters' : 'bytes';
  refuse(`The value is too long for ${formatSqlType(type)}: it takes ${length} ${unit}.`);
}

/** The sixteen bytes in the order in which they are written. */
export function parseGuid(text: string): Uint8Array {
  const bare = text.trim().replace(/^\{(.*)\}$/, '$1');
  if (!GUID.test(bare)) refuse('Enter a GUID, such as 00112233-4455-6677-8899-AABBCCDDEEFF.');
  return hexToBytes(bare.replace(/-/g, ''));
}

/** A value does not say which base type it had, so a sql_variant takes text as nvarchar and bytes as varbinary. */
export function variantBaseType(value: string | Uint8Array): SqlType {
  return typeof value === 'string'
    ? { name: 'nvarchar', length: MAX_SIZED_BYTES / 2 }
    : { name: 'varbinary', length: MAX_SIZED_BYTES };
}
