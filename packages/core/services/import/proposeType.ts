import type { SqlValue } from '@core/ports/sqlClient';
import type { SqlType, SqlTypeName } from '@core/ports/sqlType';
import { checkValue } from '@core/ports/values/checkValue';
import { MAX_PRECISION, MAX_TIME_SCALE } from '@core/ports/values/typeSizes';
import { max } from 'd3-array';
import { LONGEST_NVARCHAR } from '../rows/statements/Parameters';
import { everyInSlices, type Pause } from './inSlices';
import { type Notation, respell } from './spelling/notation';
import { SHORTENED } from './spelling/spreadsheet';

/** Sizes are rounded up, to leave room for the rows that come later. */
const TEXT_LENGTHS = [50, 255, LONGEST_NVARCHAR];
const USUAL_PRECISION = 18;
const SURE_INT_DIGITS = 9;

// A leading zero or plus marks a code or a phone number, and so does the E in 12E3.
const WHOLE = /^-?(0|[1-9]\d*)$/;
const DECIMAL = /^-?(0|[1-9]\d*)(\.\d+)?$/;
const SCIENTIFIC = /^(?!\d+e\d)-?(0|[1-9]\d*)(\.\d+)?(e[+-]?\d+)?$/i;
/** Phone numbers and IP addresses can look like thousands, and area codes like negatives. */
const CODE = /^(\d{3}( \d{3}){2,}|\d+(\.\d+){3}|\(\d+\)|\d+-)$/;
const ZONED = /:\d\d.*(Z|[+-]\d\d:\d\d)$/;
const BINARY = /^0x[\dA-F]*$/;

const holds = (name: SqlTypeName, text: string, scale?: number) => !checkValue({ name, scale }, text);

/** Narrowest first. */
const CANDIDATES: { name: SqlTypeName; fits(text: string): boolean }[] = [
  { name: 'int', fits: (text) => WHOLE.test(text) && (text.length <= SURE_INT_DIGITS || holds('int', text)) },
  { name: 'bigint', fits: (text) => WHOLE.test(text) && holds('bigint', text) },
  { name: 'decimal', fits: (text) => DECIMAL.test(text) },
  { name: 'float', fits: (text) => SCIENTIFIC.test(text) && holds('float', text) },
  { name: 'bit', fits: (text) => /^(true|false)$/i.test(text) },
  { name: 'date', fits: (text) => !text.includes(':') && holds('date', text) },
  { name: 'datetime2', fits: (text) => holds('datetime2', text, MAX_TIME_SCALE) },
  { name: 'datetimeoffset', fits: (text) => ZONED.test(text) && holds('datetimeoffset', text, MAX_TIME_SCALE) },
  { name: 'time', fits: (text) => holds('time', text, MAX_TIME_SCALE) },
  { name: 'uniqueidentifier', fits: (text) => holds('uniqueidentifier', text) },
  { name: 'varbinary', fits: (text) => BINARY.test(text) && text.length % 2 === 0 },
];

/** The narrowest usual type that holds every one of a column's values exactly. */
export async function proposeType(values: SqlValue[], notation: Notation | undefined, pause: Pause): Promise<SqlType> {
  if (values.some((value) => value instanceof Uint8Array)) return { name: 'varbinary', length: 'max' };
  if (values.every((value) => value === null || CODE.test(String(value)))) return textType(values);
  if (notation && areShortenedIds(values)) return textType(values);

  for (const { name, fits } of CANDIDATES) {
    const digits = { whole: 0, fraction: 0 };
    const allFit = await everyInSlices(values, pause, (value) => {
      const text = respell({ name }, value, notation);
      if (typeof text !== 'string') return text === null;
      countDigits(text, digits);
      return fits(text);
    });
    const type = allFit && digits.whole > 0 && sized(name, digits);
    if (type) return type;
  }
  return textType(values);
}

/** A float would fill their lost digits with zeros. */
function areShortenedIds(values: SqlValue[]): boolean {
  const isShortened = (value: SqlValue) => SHORTENED.test(String(value));
  return (
    values.every((value) => !value || /^(\d+|NULL)$/.test(String(value)) || isShortened(value)) &&
    values.some(isShortened)
  );
}

function textType(values: SqlValue[]): SqlType {
  const longest = max(values, (value) => value?.length) ?? 0;
  return { name: 'nvarchar', length: TEXT_LENGTHS.find((length) => length >= longest) ?? 'max' };
}

/** The most digits seen before and after a point. */
interface Digits {
  whole: number;
  fraction: number;
}

function countDigits(text: string, digits: Digits): void {
  const [, whole = '', fraction = ''] = /^-?([^.]*)\.?(\d*)/.exec(text) ?? [];
  digits.whole = Math.max(digits.whole, whole.length);
  digits.fraction = Math.max(digits.fraction, fraction.length);
}

function sized(name: SqlTypeName, { whole, fraction }: Digits): SqlType | undefined {
  if (name === 'varbinary') return { name, length: 'max' };
  if (name === 'time' || name === 'datetime2' || name === 'datetimeoffset') return { name, scale: fraction };
  if (name !== 'decimal') return { name };
  const precision = Math.max(USUAL_PRECISION, whole + fraction);
  return precision <= MAX_PRECISION ? { name, precision, scale: fraction } : undefined;
}
