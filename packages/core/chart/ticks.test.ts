import { dailyRows, plotOf, rowsFrom } from '@test/support/charts';
import { valueAxis, xTicks } from './ticks';

it.each([
  ['1', '2', '1 | 2'],
  ['0.1', '0.3', '0.1 | 0.15 | 0.2 | 0.25 | 0.3'],
  ['1000100', '1000400', '1.0001M | 1.0002M | 1.0003M | 1.0004M'],
  ['0', '0', '0 | 1'],
  ['-20', '-20', '−40 | −30 | −20 | −10 | 0'],
])('labels values from %s to %s', (low, high, expected) => {
  const plot = plotOf({ name: 'char', total: 'float' }, rowsFrom(`a, ${low}; b, ${high}`), { type: 'line' });
  expect(valueAxis(plot, 4).ticks.map(({ label }) => label)).toEqual(expected.split(' | '));
});

it.each([
  ['int', '2024 | 2025 | 2026', '2024 | 2025 | 2026'],
  ['date', '2026-02-01 | 2026-03-01 | 2026-04-01', 'Feb 2026 | Mar | Apr'],
  ['date', '2026-12-01 | 2027-01-01 | 2027-02-01', 'Dec | 2027 | Feb'],
  ['date', '2025-06-30 | 2026-06-30', '30 Jun 2025 | 30 Jun 2026'],
  ['date', '0001-01-01 | 2026-01-01 | 9999-12-31', '2000 | 4000 | 6000 | 8000'],
  ['time(0)', '08:10:00 | 08:20:00 | 11:40:00', '09:00 | 10:00 | 11:00'],
  ['datetime2(0)', '2026-02-01 23:00:00 | 2026-02-02 00:00:00 | 2026-02-02 01:00:00', '1 Feb 23:00 | 2 Feb | 01:00'],
])('labels an x of %s at %s', (type, cells, expected) => {
  const rows = cells.split(' | ').map((cell) => [cell, '1']);
  const plot = plotOf({ at: type, total: 'int' }, rows, { type: 'line' });
  expect(xTicks(plot, 5).map(({ label }) => label)).toEqual(expected.split(' | '));
});

it('labels the Mondays of a month of days', () => {
  const plot = plotOf({ day: 'date', total: 'int' }, dailyRows(31, String));
  expect(xTicks(plot, 5).map(({ label }) => label)).toEqual(['5 Jan', '12 Jan', '19 Jan', '26 Jan']);
});
