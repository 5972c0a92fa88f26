import { requireText } from '@core/ports/values/strings';
import type { ByteReader } from '../bytes/byteReader';
import { decodeUtf16, encodeUtf16 } from '../text/utf16';
import { DataType, type TypeInfo, type ValueWriter } from './dataType';
import { plpReader, writePlp } from './lengths/plp';

// [MS-TDS] 2.2.5.5.3

const NO_SCHEMA = 0;
const BYTE_ORDER_MARK = '\ufeff';

export function readXmlInfo(input: ByteReader): TypeInfo {
  if (input.uint8() !== NO_SCHEMA) {
    input.bVarchar(); // database
    input.bVarchar(); // owning schema
    input.usVarchar(); // schema collection
  }
  return { type: { name: 'xml' }, read: plpReader(decodeUtf16) };
}

/** An xml value names no encoding, and a parser can guess UTF-16 only from a leading `<`. */
function withByteOrderMark(text: string): string {
  return /^[^<\ufeff]/.test(text) ? BYTE_ORDER_MARK + text : text;
}

export const writeXml: ValueWriter = (out, _type, value) => {
  out.uint8(DataType.XML).uint8(NO_SCHEMA);
  writePlp(out, value === null ? null : encodeUtf16(withByteOrderMark(requireText(value))));
};
