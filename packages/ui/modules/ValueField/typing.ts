import { familyOf, type SqlType, type SqlTypeName } from '@core/ports/sqlType';
import { lengthOf } from '@core/ports/values/typeSizes';
import type { KeyboardTypeOptions, PlatformOSType } from 'react-native';

export const MAX_ONE_LINE_LENGTH = 255;

/** Dates and times are typed, since the system's pickers lose seconds, fractions and offsets. */
export const PATTERNS: Partial<Record<SqlTypeName, string>> = {
  date: 'YYYY-MM-DD',
  time: 'hh:mm:ss',
  smalldatetime: 'YYYY-MM-DD hh:mm',
  datetime: 'YYYY-MM-DD hh:mm:ss',
  datetime2: 'YYYY-MM-DD hh:mm:ss',
  datetimeoffset: 'YYYY-MM-DD hh:mm:ss +hh:mm',
};

/** The smallest keypad that has every character of the type. */
export function keypadFor(type: SqlType, system: PlatformOSType): KeyboardTypeOptions {
  const family = familyOf(type);
  if (type.name === 'tinyint') return 'number-pad';
  if (!['integer', 'decimal', 'float', 'date', 'time'].includes(family)) return 'default';
  // An iPhone's number pads have no minus, and their point is a comma in many regions.
  if (system === 'ios') return 'numbers-and-punctuation';
  // Android's has the minus and the point, but no exponent, colon or space.
  return family === 'integer' || family === 'decimal' ? 'numeric' : 'default';
}

/** A one-line box would drop the line breaks that a value already has. */
export function needsSeveralLines(type: SqlType, text: string): boolean {
  const isProse = ['text', 'xml'].includes(familyOf(type)) && lengthOf(type) > MAX_ONE_LINE_LENGTH;
  return isProse || /[\r\n]/.test(text);
}
