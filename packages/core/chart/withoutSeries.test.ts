import { dayAt, noteTexts, plotOf, rowsFrom } from '@test/support/charts';
import { range } from 'd3-array';
import { withoutSeries } from './withoutSeries';

const VALUES = { web: 'int', shop: 'int', phone: 'int' };
const DAILY = { day: 'date', ...VALUES };
const DAYS = rowsFrom('2026-01-01, 900, 3, 1; 2026-01-02, 800, 6, 2');

it('rescales, and the other series keep their colours', () => {
  expect(withoutSeries(plotOf(DAILY, DAYS), [0])).toMatchObject({ y: { max: 6 }, series: [{ ink: 1 }, { ink: 2 }] });
});

it.each([
  [{ type: 'line' }, 'shop · 2 Jan 2026', '6'],
  [{ stacked: true }, 'Total of those shown · 2 Jan 2026', '8'],
  [{ type: 'scatter' }, 'Highest · shop · 2 Jan 2026', '6'],
  [{ type: 'pie' }, 'Total of those shown', '800'],
] as const)('takes the headline of %j from the series that show', (design, label, text) => {
  expect(withoutSeries(plotOf(DAILY, DAYS, design), [0]).headline).toMatchObject({ label, text });
});

it.each(['line', 'bar'] as const)('compares the latest of a thinned %s with the day before it', (type) => {
  const rows = range(5000).map((day) => [dayAt(day), '1', String(day), '1']);
  expect(withoutSeries(plotOf(DAILY, rows, { type }), [0]).headline.change?.text).toBe('+1');
});

it('shows no change for a truncated result', () => {
  expect(withoutSeries(plotOf(DAILY, DAYS, { truncated: true }), [0]).headline.change).toBeUndefined();
});

it('names the hidden series in a note', () => {
  expect(noteTexts(withoutSeries(plotOf(DAILY, DAYS), [0, 2]))).toEqual(['Hidden: web, phone.']);
});
