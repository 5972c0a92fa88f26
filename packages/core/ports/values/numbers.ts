import Decimal from 'decimal.js';
import { formatSqlType, type SqlType, type SqlTypeName } from '../sqlType';
import { refuse } from './refuse';
import { MAX_PRECISION, MONEY_SCALE, precisionOf, scaleOf } from './typeSizes';

const NUMBER = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d{1,4}))?$/i;

const range = (min: string, max: string, scale = 0) => ({
  min: BigInt(min.replace('.', '')),
  max: BigInt(max.replace('.', '')),
  scale,
  words: `${min} to ${max}`,
});

const RANGES: Partial<Record<SqlTypeName, ReturnType<typeof range>>> = {
  tinyint: range('0', '255'),
  smallint: range('-32768', '32767'),
  int: range('-2147483648', '2147483647'),
  bigint: range('-9223372036854775808', '9223372036854775807'),
  smallmoney: range('-214748.3648', '214748.3647', MONEY_SCALE),
  money: range('-922337203685477.5808', '922337203685477.5807', MONEY_SCALE),
};

/** Every decimal of six digits survives a trip through a real, and nine digits tell any two reals apart. */
const REAL_DIGITS = { safe: 6, enough: 9 };
const FLOAT_SAFE_DIGITS = 15;
const MAX_PRINTABLE_DIGITS = 100;

function matchNumber(text: string): RegExpExecArray {
  return NUMBER.exec(text.trim()) ?? refuse('Enter a number, with a point as its decimal mark and no separators.');
}

export function parseBit(text: string): 0 | 1 {
  const word = text.trim().toLowerCase();
  if (word === '1' || word === 'true') return 1;
  if (word === '0' || word === 'false') return 0;
  return refuse('Enter 1 or 0.');
}

/** An integer, decimal or money value as a count of the type's smallest step: 1.5 in decimal(5,2) is 150. */
export function parseExactNumber(type: SqlType, text: string): bigint {
  const [, sign, whole, fraction = '', exponent = '0'] = matchNumber(text);
  const limits = RANGES[type.name];
  const scale = limits?.scale ?? scaleOf(type);
  const written = whole + fraction;
  const keptCount = Math.max(0, whole.length + Number(exponent) + scale);
  if (/[1-9]/.test(written.slice(keptCount))) {
    if (scale === 0) refuse('Enter a whole number.');
    refuse(`Too many digits after the point: ${formatSqlType(type)} keeps ${scale}.`);
  }
  const digits = written.slice(0, keptCount).padEnd(keptCount, '0').replace(/^0+/, '');
  if (!limits && digits.length > precisionOf(type)) {
    refuse(`Too many digits before the point: ${formatSqlType(type)} holds ${precisionOf(type) - scale}.`);
  }
  // A number that is cut here is still far outside every range.
  const steps = BigInt(`${sign}0${digits.slice(0, MAX_PRECISION)}`);
  if (limits && (steps < limits.min || steps > limits.max)) refuse(`Enter a number from ${limits.words}.`);
  return steps;
}

/** The shortest text that reads back as the same 32-bit value. */
export function realText(value: number): string {
  for (let digits = REAL_DIGITS.safe; digits < REAL_DIGITS.enough; digits++) {
    const shorter = Number(value.toPrecision(digits));
    if (Math.fround(shorter) === value) return String(shorter);
  }
  return String(Number(value.toPrecision(REAL_DIGITS.enough)));
}

/** The nearest real or float, provided that it keeps every digit that was given. */
export function parseApproximateNumber(type: SqlType, text: string): number {
  const number = new Decimal(matchNumber(text)[0]);
  const isReal = type.name === 'real';
  const value = isReal ? Math.fround(number.toNumber()) : number.toNumber();
  if (!Number.isFinite(value)) refuse(`The number is too large for ${type.name}.`);
  if (value === 0 && !number.isZero()) refuse(`The number is too close to zero for ${type.name}.`);

  if (number.equals(isReal ? realText(value) : String(value))) return value;
  if (number.equals(value.toPrecision(Math.min(number.precision(), MAX_PRINTABLE_DIGITS)))) return value;
  const safeDigits = isReal ? REAL_DIGITS.safe : FLOAT_SAFE_DIGITS;
  return refuse(`The number would be rounded: ${type.name} is sure to keep only ${safeDigits} digits.`);
}
