import { hasCode, messageOf } from '../errors';
import type { SqlValue } from '../sqlClient';
import { familyOf, type SqlType, type SqlTypeFamily } from '../sqlType';
import { parseDate, parseDateTime, parseDateTimeOffset, parseMoment, parseSmallDateTime, parseTime } from './dates';
import { parseApproximateNumber, parseBit, parseExactNumber } from './numbers';
import { parseGuid, requireBytes, requireLength, requireText, variantBaseType } from './strings';

type Check = (type: SqlType, value: NonNullable<SqlValue>) => unknown;

function parseAnyDate(type: SqlType, text: string): unknown {
  if (type.name === 'date') return parseDate(text);
  if (type.name === 'smalldatetime') return parseSmallDateTime(text);
  if (type.name === 'datetime') return parseDateTime(text);
  if (type.name === 'datetimeoffset') return parseDateTimeOffset(type, text);
  return parseMoment(type, text);
}

const checkText: Check = (type, value) => requireLength(type, requireText(value).length);
const checkBytes: Check = (type, value) => requireLength(type, requireBytes(value).length);

const CHECKS: Record<SqlTypeFamily, Check> = {
  bit: (_, value) => parseBit(requireText(value)),
  integer: (type, value) => parseExactNumber(type, requireText(value)),
  decimal: (type, value) => parseExactNumber(type, requireText(value)),
  float: (type, value) => parseApproximateNumber(type, requireText(value)),
  date: (type, value) => parseAnyDate(type, requireText(value)),
  time: (type, value) => parseTime(type, requireText(value)),
  guid: (_, value) => parseGuid(requireText(value)),
  variant: (_, value) => requireLength(variantBaseType(value), value.length),
  text: checkText,
  xml: checkText,
  binary: checkBytes,
  spatial: checkBytes,
  clr: checkBytes,
};

/**
 * Why the type cannot hold the value exactly, as a sentence, or nothing if it can. NULL fits every type.
 * Only a connection knows the code page, so char and varchar count one byte for each character here.
 */
export function checkValue(type: SqlType, value: SqlValue): string | undefined {
  if (value === null) return undefined;
  try {
    CHECKS[familyOf(type)](type, value);
    return undefined;
  } catch (error) {
    if (hasCode(error, 'invalid')) return messageOf(error);
    throw error;
  }
}
