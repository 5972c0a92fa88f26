import { familyOf, isNumeric, type SqlType } from '@core/ports/sqlType';

const MAX_DIGITS = 15;
const MAX_SHOWN_DECIMALS = 30;
/** Excel counts a 29 February 1900, so programs disagree about earlier days. */
const FIRST_DAY = '1900-03-01';
const DAY_ZERO = Date.parse('1899-12-30');
const DAY_MS = 24 * 60 * 60 * 1000;
/** A day and a time with no offset, and nothing finer than a millisecond. */
const EXCEL_MOMENT = /^(\S+)(?: ([\d:]+)(?:\.(\d{1,3})0*)?)?$/;

/** To Excel a date too is a number, of days, that is shown in a date's format. */
interface ExcelNumber {
  value: string;
  format: string;
}

/** Undefined unless Excel would hold the value exactly. */
export function excelNumber(type: SqlType, text: string): ExcelNumber | undefined {
  if (isNumeric(type)) return fromNumber(type, text);
  return familyOf(type) === 'date' ? fromDate(text) : undefined;
}

function fromNumber(type: SqlType, text: string): ExcelNumber | undefined {
  const [whole, fraction = ''] = text.replace(/^-|e.*/gi, '').split('.');
  const digits = (whole + fraction.replace(/0+$/, '')).replace(/^0+/, '');
  if (digits.length > MAX_DIGITS) return undefined;
  const decimals = fraction && `.${'0'.repeat(Math.min(fraction.length, MAX_SHOWN_DECIMALS))}`;
  return { value: text, format: familyOf(type) === 'float' ? 'General' : `0${decimals}` };
}

function fromDate(text: string): ExcelNumber | undefined {
  const [, day, time, fraction = ''] = EXCEL_MOMENT.exec(text) ?? [];
  if (!day || day < FIRST_DAY) return undefined;
  const moment = Date.parse(`${day}T${time ?? '00:00:00'}.${fraction.padEnd(3, '0')}Z`);
  return {
    value: String((moment - DAY_ZERO) / DAY_MS),
    format: `yyyy-mm-dd${time ? ' hh:mm:ss' : ''}${fraction && '.000'}`,
  };
}
