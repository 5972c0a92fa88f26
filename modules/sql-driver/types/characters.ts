import { codecFor } from '@core/ports/values/codePage';
import { refuse } from '@core/ports/values/refuse';
import { requireText } from '@core/ports/values/strings';
import type { ByteReader } from '../bytes/byteReader';
import { type Collation, codePageOf, readCollation } from '../text/collation';
import { decodeUtf16, encodeUtf16 } from '../text/utf16';
import { DataType, type Decode, type ValueWriter } from './dataType';
import { writeSized } from './lengths/ushortLength';

/** Reads the collation of char, varchar or text, which says how to decode it. */
export function readCodePageDecoder(input: ByteReader): Decode {
  return codecFor(codePageOf(readCollation(input))).decode;
}

/** Reads the collation of nchar, nvarchar or ntext, which does not change how it is decoded. */
export function readUnicodeDecoder(input: ByteReader): Decode {
  readCollation(input);
  return decodeUtf16;
}

function encodeInCodePage(text: string, collation: Collation): Uint8Array {
  const codePage = codePageOf(collation);
  try {
    return codecFor(codePage).encode(text);
  } catch {
    return refuse(`The text has characters that varchar cannot hold in this database (code page ${codePage}).`);
  }
}

export const writeVarChar: ValueWriter = (out, type, value, collation) => {
  out.uint8(DataType.BIGVARCHAR);
  writeSized(out, type, value === null ? null : encodeInCodePage(requireText(value), collation), collation);
};

export const writeNVarChar: ValueWriter = (out, type, value, collation) => {
  out.uint8(DataType.NVARCHAR);
  writeSized(out, type, value === null ? null : encodeUtf16(requireText(value)), collation);
};
