import type { SqlValue } from '@core/ports/sqlClient';
import type { SqlType } from '@core/ports/sqlType';
import { bVarbyte, integer, join, type Reader, u8, u16, u32, usVarbyte } from './bytes';
import { WIRE_TYPES } from './typeInfo';
import { decodeValue, encodeValue } from './valueBytes';
import { decodeVariant, encodeVariant } from './variantBytes';

const SHORT_NULL = 0xffff;
const LONG_NULL = 0xffffffff;
const PLP_NULL = integer(-1, 8);
/** A text pointer and a timestamp, which clients skip. */
const TEXT_POINTER = join(bVarbyte(Buffer.alloc(16)), Buffer.alloc(8));

/** How a value's length, or its being NULL, is sent. [MS-TDS] 2.2.5.2 */
interface Framing {
  nullBytes: Buffer;
  write(bytes: Uint8Array): Buffer;
  read(reader: Reader): Buffer | null;
}

const longVarbyte = (bytes: Uint8Array) => join(u32(bytes.length), bytes);
const take = (reader: Reader, size: number, nullSize: number) => (size === nullSize ? null : reader.bytes(size));

const FRAMINGS = {
  byte: { nullBytes: u8(0), write: bVarbyte, read: (reader) => take(reader, reader.u8(), 0) },
  short: { nullBytes: u16(SHORT_NULL), write: usVarbyte, read: (reader) => take(reader, reader.u16(), SHORT_NULL) },
  variant: { nullBytes: u32(0), write: longVarbyte, read: (reader) => take(reader, reader.u32(), 0) },
  long: {
    nullBytes: u8(0),
    write: (bytes) => join(TEXT_POINTER, longVarbyte(bytes)),
    read: (reader) => take(reader, reader.u32(), LONG_NULL),
  },
  chunked: {
    nullBytes: PLP_NULL,
    write: (bytes) => join(integer(bytes.length, 8), bytes.length ? longVarbyte(bytes) : u8(), u32(0)),
    read(reader) {
      if (reader.bytes(8).equals(PLP_NULL)) return null;
      const chunks = [];
      for (let size = reader.u32(); size > 0; size = reader.u32()) chunks.push(reader.bytes(size));
      return Buffer.concat(chunks);
    },
  },
} satisfies Record<string, Framing>;

function framingOf(type: SqlType): Framing {
  const { layout } = WIRE_TYPES[type.name];
  if (type.length === 'max' || layout === 'xml' || layout === 'udt') return FRAMINGS.chunked;
  return layout === 'short' || layout === 'long' || layout === 'variant' ? FRAMINGS[layout] : FRAMINGS.byte;
}

export function writeCell(value: SqlValue, type: SqlType): Buffer {
  const framing = framingOf(type);
  if (value === null) return framing.nullBytes;
  return framing.write(type.name === 'sql_variant' ? encodeVariant(String(value)) : encodeValue(value, type));
}

export function readParameterValue(reader: Reader, type: SqlType): SqlValue {
  const bytes = framingOf(type).read(reader);
  if (bytes === null) return null;
  return type.name === 'sql_variant' ? decodeVariant(bytes) : decodeValue(bytes, type);
}
