import { dailyRows, plotOf, rowsFrom } from '@test/support/charts';
import { PERCENT } from '../formatNumber';

const DAILY = { day: 'date', total: 'decimal(38,4)' };
const NAMED = { name: 'nvarchar(20)', total: 'int' };
const STACK = { day: 'date', sales: 'int', fees: 'int' };

function headlineOf(values: (string | null)[], options = {}) {
  const rows = dailyRows(values.length, (index) => values[index]);
  return plotOf(DAILY, rows.reverse(), { type: 'number', ...options }).headline;
}

it('gives the latest value and its change, whatever the order of the rows', () => {
  expect(headlineOf(['1000', '1250.50'])).toEqual({
    at: Date.UTC(2026, 0, 2),
    label: '2 Jan 2026',
    text: '1,250.5',
    short: '1.25K',
    change: { direction: 'up', text: '+250.5', percent: '+25.1%', since: '1 Jan 2026' },
  });
});

it.each([
  ['0', '5', 'up', '+5'],
  ['-10', '-5', 'up', '+5'],
  ['10', '-5', 'down', '−15'],
  ['7', '7.00', 'flat', '0'],
  ['9007199254740992', '9007199254740993', 'up', '+1'],
])('gives no percentage from %s to %s', (before, now, direction, text) => {
  expect(headlineOf([before, now]).change).toEqual({ direction, text, since: '1 Jan 2026' });
});

it('gives the change between percentages in points', () => {
  expect(headlineOf(['0.20', '0.25'], { format: PERCENT })).toMatchObject({ text: '25%', change: { text: '+5 pp' } });
});

it('gives no change from NULL', () => {
  expect(headlineOf(['3', null, '5']).change).toBeUndefined();
});

it('does not pass an older value off as the latest', () => {
  expect(headlineOf(['3', null])).toEqual({
    at: Date.UTC(2026, 0, 2),
    label: '2 Jan 2026',
    text: 'NULL',
    short: 'NULL',
  });
});

it('gives no change for a truncated result', () => {
  expect(headlineOf(['3', '5'], { truncated: true }).change).toBeUndefined();
});

it('measures the change from the day before, though thinning drops that day', () => {
  const plot = plotOf(DAILY, dailyRows(5000, String), { type: 'line' });
  expect(plot.headline.change?.text).toBe('+1');
});

it('totals the latest stack', () => {
  const { headline } = plotOf(STACK, rowsFrom('2026-01-01, 10, 1; 2026-01-02, 20, -2'), { stacked: true });
  expect(headline).toMatchObject({ label: 'Total · 2 Jan 2026', text: '18', change: { text: '+7' } });
});

it('does not take a NULL in a stack for a fall', () => {
  const { headline } = plotOf(STACK, rowsFrom('2026-01-01, 10, 1; 2026-01-02, NULL, 2'), { stacked: true });
  expect(headline.change).toBeUndefined();
});

it.each([
  [{ type: 'bar' as const }, 'Highest · b', '9'],
  [{ type: 'line' as const }, 'c', '2'],
  [{ type: 'pie' as const }, 'Total', '16'],
  [{ type: 'pie' as const, truncated: true }, 'Partial total', '16'],
])('says what its value is for categories in %j', (options, label, text) => {
  expect(plotOf(NAMED, rowsFrom('a, 1; b, 9; c, 2; NULL, 4'), options).headline).toMatchObject({ label, text });
});

it('is read aloud with the span and the range', () => {
  const rows = rowsFrom('2026-01-01, 40; 2026-01-02, NULL; 2026-01-03, 45; 2026-01-04, 42');
  expect(plotOf(DAILY, rows, { type: 'line' }).summary).toBe(
    'Line chart of total by day, from 1 Jan 2026 to 4 Jan 2026. 4 Jan 2026: 42, down 3 since 3 Jan 2026. ' +
      'total ranges from 40 (1 Jan 2026) to 45 (3 Jan 2026), with gaps.',
  );
});
