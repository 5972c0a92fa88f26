import type { NumberFormat } from './design';
import { formatExact, formatRounded, formatShort } from './formatNumber';

type Case = [exact: string, style: NumberFormat['style'], expected: string];

it.each<Case>([
  ['9007199254740993', 'compact', '9,007,199,254,740,993'],
  ['922337203685477.5807', 'currency', '€922,337,203,685,477.5807'],
  ['-12.5000', 'currency', '−€12.5000'],
  ['0.12345', 'percent', '12.345%'],
  ['2', 'percent', '200%'],
  ['1.5e-7', 'plain', '0.00000015'],
])('shows every digit of %s as %s', (exact, style, expected) => {
  expect(formatExact(exact, { style, currency: 'EUR' })).toBe(expected);
});

it.each<Case>([
  ['1234567.891', 'plain', '1,234,567.89'],
  ['1234567.891', 'compact', '1.23M'],
  ['12.5000', 'currency', '€12.50'],
  ['0.00004', 'plain', '0.00004'],
  ['0.999996', 'percent', '99.9996%'],
])('rounds %s as %s', (exact, style, expected) => {
  expect(formatRounded(exact, { style, currency: 'EUR' })).toBe(expected);
});

it.each<Case>([
  ['999999', 'plain', '1M'],
  ['-1500', 'currency', '−€1.5K'],
  ['9007199254740993', 'plain', '9.01e15'],
  ['0.255', 'percent', '25.5%'],
  ['0.9997', 'percent', '99.97%'],
])('abbreviates %s as %s', (exact, style, expected) => {
  expect(formatShort(exact, { style, currency: 'EUR' })).toBe(expected);
});

it('names a currency that has no symbol of its own', () => {
  expect(formatExact('5', { style: 'currency', currency: 'NOK' })).toBe('NOK 5');
});
