import type Decimal from 'decimal.js';
import { DEFAULT_DESIGN, type NumberFormat } from './design';
import { decimalsOf, Exact, hasExponent } from './exact';

// Intl.NumberFormat would do this, but on Hermes it takes only a `number`, which loses digits.

export const PLAIN = DEFAULT_DESIGN.format;
export const PERCENT: NumberFormat = { ...PLAIN, style: 'percent' };

const SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const SHORT_DIGITS = 3;
/** As many as a bigint has. */
const MAX_WHOLE_DIGITS = 19;
const SMALLEST_PLAIN_EXPONENT = -5;
const SYMBOLS: Record<string, string> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥', INR: '₹', KRW: '₩' };
const CENT_DIGITS = 2;

/** Every digit of a value, for a touched point or a table. */
export function formatExact(exact: string | null, format: NumberFormat): string {
  if (exact === null) return 'NULL';
  const value = inUnits(exact, format);
  if (hasExponent(exact)) return dress(value.toString(), format);
  const decimals = decimalsOf(exact) - (format.style === 'percent' ? 2 : 0);
  return dress(value.toFixed(Math.max(0, decimals)), format);
}

/** A value to read at a glance: whole, with about two decimals, and never rounded to zero. */
export function formatRounded(exact: string, format: NumberFormat): string {
  const value = inUnits(exact, format);
  if (format.style === 'compact' || needsExponent(value, MAX_WHOLE_DIGITS)) return formatShort(exact, format);
  const rounded = round(value, Math.max(SHORT_DIGITS, value.e + 1 + CENT_DIGITS), format);
  const showsCents = format.style === 'currency' && !value.isInteger();
  return dress(rounded.toFixed(Math.max(rounded.decimalPlaces(), showsCents ? CENT_DIGITS : 0)), format);
}

/** Such as `1.23M`. */
export function formatShort(exact: Decimal.Value, format: NumberFormat, digits = SHORT_DIGITS): string {
  const value = round(inUnits(exact, format), digits, format);
  if (needsExponent(value, 3 * SUFFIXES.length)) return dress(value.toExponential().replace('+', ''), format);
  const thousands = Math.max(0, Math.floor(value.e / 3));
  return dress(value.dividedBy(1000 ** thousands).toFixed() + SUFFIXES[thousands], format);
}

/** An uptime of 99.97% must not read 100%. */
function round(value: Decimal, digits: number, format: NumberFormat): Decimal {
  const rounded = value.toSignificantDigits(digits);
  const passesForAll = format.style === 'percent' && rounded.abs().equals(100) && value.abs().lessThan(100);
  return passesForAll ? round(value, digits + 1, format) : rounded;
}

function needsExponent(value: Decimal, wholeDigits: number): boolean {
  return value.e >= wholeDigits || value.e < SMALLEST_PLAIN_EXPONENT;
}

function inUnits(exact: Decimal.Value, { style }: NumberFormat): Decimal {
  return style === 'percent' ? Exact.mul(exact, 100) : new Exact(exact);
}

/** Groups the thousands and adds the unit. */
function dress(number: string, { style, currency }: NumberFormat): string {
  const sign = number.startsWith('-') ? '−' : '';
  const digits = number.replace(/^-?(\d+)/, (_, whole: string) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  if (style === 'currency') return `${sign}${SYMBOLS[currency] ?? `${currency} `}${digits}`;
  return `${sign}${digits}${style === 'percent' ? '%' : ''}`;
}
