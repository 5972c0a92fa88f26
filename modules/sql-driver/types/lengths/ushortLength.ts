import type { SqlType, SqlTypeName } from '@core/ports/sqlType';
import { requireLength } from '@core/ports/values/strings';
import { isUnicode } from '@core/ports/values/typeSizes';
import type { ByteWriter } from '../../bytes/byteWriter';
import { longerThanDeclared } from '../../errors';
import type { Collation } from '../../text/collation';
import type { Decode, TypeInfo } from '../dataType';
import { plpReader, writePlp } from './plp';

// USHORTLEN_TYPE of [MS-TDS] 2.2.5.4.3: two bytes of length. The (max) types share these ids, and are sent as PLP.

const USHORTMAXLEN = 0xffff;
const CHARBIN_NULL = 0xffff;

const unitSize = (type: SqlType) => (isUnicode(type) ? 2 : 1);

export function sized(name: SqlTypeName, maxBytes: number, decode: Decode): TypeInfo {
  if (maxBytes === USHORTMAXLEN) return { type: { name, length: 'max' }, read: plpReader(decode) };
  return {
    type: { name, length: maxBytes / unitSize({ name }) },
    read(input) {
      const length = input.uint16();
      if (length <= maxBytes) return decode(input.bytes(length));
      if (length === CHARBIN_NULL) return null;
      throw longerThanDeclared(length, maxBytes);
    },
  };
}

/** Writes all that follows the type's id: its greatest length, the collation if it is text, and the value. */
export function writeSized(out: ByteWriter, type: SqlType, bytes: Uint8Array | null, collation?: Collation): void {
  if (bytes) requireLength(type, bytes.length / unitSize(type));
  const maxBytes = typeof type.length === 'number' ? type.length * unitSize(type) : USHORTMAXLEN;
  out.uint16(maxBytes);
  if (collation) out.bytes(collation);

  if (maxBytes === USHORTMAXLEN) writePlp(out, bytes);
  else if (bytes) out.uint16(bytes.length).bytes(bytes);
  else out.uint16(CHARBIN_NULL);
}
