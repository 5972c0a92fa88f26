import { columnRef, dailyRows, dayAt, plotOf } from '@test/support/charts';
import { extent, pairs, range } from 'd3-array';
import fc from 'fast-check';
import { placesOf, runsOf } from './plot';
import { thinLine } from './thin';

const DAILY = { day: 'date', total: 'int' };

it.each(['line', 'bar', 'scatter'] as const)('keeps the spike and both ends of 100,000 points in a %s', (type) => {
  const rows = dailyRows(100_000, (index) => String(100 + (index % 7)));
  [rows[0][1], rows[61_234][1], rows[99_999][1]] = ['103.1', '9000', '103.9'];

  const values = plotOf(DAILY, rows, { type }).series[0].points.map(({ exact }) => exact);

  expect(values.length).toBeLessThan(1100);
  expect(values).toEqual(expect.arrayContaining(['103.1', '9000', '103.9']));
});

it('leaves 1,000 days whole', () => {
  expect(plotOf(DAILY, dailyRows(1000, String), { type: 'line' }).series[0].points).toHaveLength(1000);
});

it.each(['bar', 'line'] as const)('keeps every series of a %s at each date that stays, and folds none', (type) => {
  const rows = range(6000).map((index) => [dayAt(Math.floor(index / 3)), String(index % 11), `City ${index % 3}`]);
  const plot = plotOf({ ...DAILY, city: 'char(6)' }, rows, { type, split: columnRef('city'), stacked: true });
  expect(plot.notes.map(({ kind }) => kind)).toEqual(['thinned']);
  expect(placesOf(plot).flatMap(({ points }) => points)).not.toContain(undefined);
});

it.each(['line', 'bar', 'scatter'] as const)('keeps a %s of the widest names and values under 100 KB', (type) => {
  const ys = range(7).map((index) => [`${index}${'😀'.repeat(63)}`, 'decimal(38,19)']);
  const valueAt = (row: number, column: number) => `-${(row * 7919 + column) % 9973}23456789012345.0123456789012345678`;
  const rows = range(2000).map((row) => [
    `2026-01 ${row}${'😀'.repeat(200)}`,
    ...ys.map((_, column) => valueAt(row, column)),
  ]);

  const plot = plotOf({ name: 'nvarchar(max)', ...Object.fromEntries(ys) }, rows, { type });

  expect(Buffer.byteLength(JSON.stringify(plot))).toBeLessThan(100_000);
});

describe('thinning any line', () => {
  const values = fc.array(fc.option(fc.integer(), { freq: 12 }), { minLength: 1, maxLength: 400, size: 'max' });
  const lines = values.map((ys) => ys.map((y, x) => ({ x, y })));
  type Line = { x: number; y: number | null }[];

  function always(check: (whole: Line, thinned: Line, limit: number) => void) {
    const limits = fc.integer({ min: 14, max: 120 });
    fc.assert(
      fc.property(lines, limits, (line, limit) => check(line, thinLine(line, limit), limit)),
      { seed: 4 },
    );
  }

  it('keeps within the limit', () => {
    always((_, thinned, limit) => expect(thinned.length).toBeLessThanOrEqual(limit));
  });

  it('keeps the lowest and highest value', () => {
    always((whole, thinned) => expect(extent(thinned, ({ y }) => y)).toEqual(extent(whole, ({ y }) => y)));
  });

  it('draws no segment across a gap', () => {
    always((whole, thinned) => {
      const crossed = runsOf(thinned).flatMap((run) => pairs(run).flatMap(([from, to]) => whole.slice(from.x, to.x)));
      expect(crossed.map(({ y }) => y)).not.toContain(null);
    });
  });
});
