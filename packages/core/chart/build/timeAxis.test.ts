import { noteTexts, plotOf, pointsOf, rowsFrom } from '@test/support/charts';
import { xTicks } from '../ticks';

const HOUR = 3_600_000;

const lineOver = (type: string, rows: string) => plotOf({ at: type, total: 'int' }, rowsFrom(rows), { type: 'line' });

function hoursFromStart(type: string, rows: string) {
  const { points } = lineOver(type, rows).series[0];
  return points.map(({ x }) => (x - points[0].x) / HOUR);
}

it('sorts dates and spaces them by time', () => {
  expect(hoursFromStart('date', '2026-02-11, 1; 2026-02-01, 1; 2026-02-02, 1')).toEqual([0, 24, 240]);
});

it('spaces times of day by the clock', () => {
  expect(hoursFromStart('time(0)', '23:30:00, 1; 08:00:00, 1')).toEqual([0, 15.5]);
});

it.each([
  ['date', '0001-01-01', '1 Jan 0001'],
  ['date', '9999-12-31', '31 Dec 9999'],
  ['datetime', '2026-02-01 10:00:00.000', '1 Feb 2026 10:00'],
  ['datetime', '2026-02-01 10:00:00.500', '1 Feb 2026 10:00:00.5'],
  ['datetime2', '2026-03-08 02:30:00.7654321', '8 Mar 2026 02:30:00.7654321'],
  ['datetimeoffset', '2026-06-01 09:15:00.0000000 +05:45', '1 Jun 2026 09:15 +05:45'],
  ['time', '00:00:30.0000000', '00:00:30'],
])('labels the %s %s as it was written', (type, text, label) => {
  expect(pointsOf(lineOver(type, `${text}, 1`))).toEqual([`${label}: 1`]);
});

it('keeps apart moments that are 100 nanoseconds apart', () => {
  const plot = lineOver('datetime2', '2026-02-01 10:00:00.0000001, 2; 2026-02-01 10:00:00.0000000, 1');
  expect(pointsOf(plot)).toEqual(['1 Feb 2026 10:00: 1', '1 Feb 2026 10:00:00.0000001: 2']);
});

describe('datetimeoffset', () => {
  const mixed = '2026-06-01 09:00:00 +00:00, 2; 2026-06-01 10:00:00 +05:00, 1';

  it('runs in true order, whatever the clocks read', () => {
    expect(pointsOf(lineOver('datetimeoffset', mixed))).toEqual([
      '1 Jun 2026 10:00 +05:00: 1',
      '1 Jun 2026 09:00 +00:00: 2',
    ]);
  });

  it('says which clock the axis shows when offsets differ', () => {
    expect(noteTexts(lineOver('datetimeoffset', mixed))).toEqual([
      'The times have different offsets. The axis is in UTC+05:00.',
    ]);
  });

  it('sums one moment written at two offsets', () => {
    const plot = lineOver('datetimeoffset', '2026-06-01 09:00:00 +00:00, 2; 2026-06-01 14:45:00 +05:45, 1');
    expect(pointsOf(plot)).toEqual(['1 Jun 2026 09:00 +00:00: 3']);
  });

  it('labels the axis on the data’s own clock', () => {
    const plot = lineOver('datetimeoffset', '2026-06-01 00:00:00 +13:00, 1; 2026-06-02 00:00:00 +13:00, 2');
    expect(xTicks(plot, 5).map(({ label }) => label)).toEqual(['1 Jun', '2 Jun']);
  });
});
