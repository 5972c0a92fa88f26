import { familyOf, type SqlType } from '@core/ports/sqlType';

/** Excel saves a number of 12 digits or more as it shows it: 1234567890123456 becomes 1.23457E+15. */
export const SHORTENED = /^\s*-?\d([.,]\d{1,5})?E\+(1[1-9]|2[01])\s*$/;

/** A number with a short sign or word beside it, such as `$12.50`, `7 kg` or `15%`. */
export const AMOUNT = /^\D{0,5}\d[\d.,\s]{0,30}\D{0,5}$/;

/** Days since 1900, and the time as a fraction of a day. */
const SERIAL_DATE = /^\d{5}([.,]\d+)?$|^0[.,]\d+$/;

export function explainShortened(value: string): string {
  return `${value} looks like a long number whose last digits a spreadsheet dropped. Format its column as a number or as text, and save the file again.`;
}

export function explainSerialDate(value: string): string {
  return `${value} looks like a spreadsheet’s serial number. Format its column as a date or a time, and save the file again.`;
}

/** The likely reason why the type cannot read a value, if a spreadsheet's formatting is to blame. */
export function explainUnread(type: SqlType, value: string): string | undefined {
  const isMoment = ['date', 'time'].includes(familyOf(type));
  if (isMoment && SERIAL_DATE.test(value)) return explainSerialDate(value);
  if (!isMoment && AMOUNT.test(value) && /[^\d.,\s-]/.test(value))
    return `${value} has more than a number, such as a unit or a currency sign.`;
  return undefined;
}
