import { unsupported } from '../../errors';
import { Exact } from '../../values/numbers';
import { isMoment, NVARCHAR } from '../../values/types';
import { computed } from '../typed';
import { calendarOf } from './dates';
import type { ScalarFunction } from './scalars';

/** .NET's standard date formats, and the parts of its custom ones that Day.js spells another way. */
const STANDARD_DATES: Record<string, string> = {
  d: 'M/D/YYYY',
  D: 'dddd, MMMM D, YYYY',
  y: 'MMMM YYYY',
  Y: 'MMMM YYYY',
};
const DATE_FIELDS: Record<string, string> = { yyyy: 'YYYY', yy: 'YY', dd: 'DD', d: 'D', fff: 'SSS', tt: 'A' };

export const FORMAT: ScalarFunction = (value, format, ...rest) =>
  computed(NVARCHAR, [value, format, ...rest], (text, pattern, culture = 'en-US') => {
    if (culture.toLowerCase() !== 'en-us') throw unsupported(`the culture ${culture}`);
    return isMoment(value.type) ? formatDate(text, pattern) : formatNumber(text, customPattern(pattern));
  });

function formatDate(text: string, pattern: string): string {
  const custom = pattern.replace(/y+|d+|f+|t+/g, (field) => DATE_FIELDS[field] ?? field);
  return calendarOf(text).format(STANDARD_DATES[pattern] ?? custom);
}

/** Spells out a standard number format, such as `N2`. */
function customPattern(pattern: string): string {
  const [, letter, digits] = /^([CDFNP])(\d*)$/.exec(pattern.toUpperCase()) ?? [];
  if (!letter) return pattern;
  const fixed = `0.${'0'.repeat(Number(digits || 2))}`;
  return (
    { C: `$#,##${fixed}`, D: '0'.repeat(Number(digits || 1)), N: `#,##${fixed}`, P: `#,##${fixed}%` }[letter] ?? fixed
  );
}

function formatNumber(text: string, pattern: string): string {
  const match = /^([^#0]*)([#0,]+)\.?(0*)([^#0]*)$/.exec(pattern);
  if (!match) throw unsupported(`the format '${pattern}'`);
  const [, prefix, wholePattern, decimals, suffix] = match;
  const number = new Exact(text).times(suffix.includes('%') ? 100 : 1);
  const [digits, fraction] = number.abs().toFixed(decimals.length).split('.');
  const padded = digits.padStart(wholePattern.replace(/[#,]/g, '').length, '0');
  const whole = wholePattern.includes(',') ? padded.replace(/\B(?=(\d{3})+$)/g, ',') : padded;
  return `${number.isNegative() ? '-' : ''}${prefix}${whole}${fraction ? `.${fraction}` : ''}${suffix}`;
}
