import { columnRef, noteTexts, plotOf, pointsOf, rowsFrom } from '@test/support/charts';
import { range } from 'd3-array';
import { barsOf } from '../plot';

const NAMED = { name: 'nvarchar(20)', total: 'int' };
const SPLIT = { name: 'nvarchar(20)', city: 'nvarchar(20)', total: 'int' };
const split = columnRef('city');
const names = (count: number) => range(1, count + 1).map((number) => [`Name ${number}`, String(number)]);

it.each([
  ['query', ['b10: 5', 'NULL: 7', 'a: null', 'b9: 6']],
  ['label', ['a: null', 'b9: 6', 'b10: 5', 'NULL: 7']],
  ['largest', ['NULL: 7', 'b9: 6', 'b10: 5', 'a: null']],
  ['smallest', ['b10: 5', 'b9: 6', 'NULL: 7', 'a: null']],
] as const)('sorts by %s', (sort, expected) => {
  expect(pointsOf(plotOf(NAMED, rowsFrom('b10, 5; NULL, 7; a, NULL; b9, 6'), { sort }))).toEqual(expected);
});

it('tells NULL from the text NULL and from empty text', () => {
  const rows = [null, 'NULL', ''].map((name) => [name, '1']);
  expect(pointsOf(plotOf(NAMED, rows))).toEqual(['NULL: 1', '“NULL”: 1', '(blank): 1']);
});

it('ignores trailing spaces, as the server does', () => {
  expect(pointsOf(plotOf(NAMED, rowsFrom('Oslo, 1; Oslo  , 2')))).toEqual(['Oslo: 3']);
});

it('tells apart names that differ only in a control character', () => {
  expect(pointsOf(plotOf(NAMED, rowsFrom('a b, 1; a\u0001b, 2')))).toEqual(['a b: 1', 'a b #2: 2']);
});

describe('one instant at two offsets', () => {
  const columns = { at: 'datetimeoffset(0)', total: 'int' };
  const rows = rowsFrom('2026-02-01 12:00:00 +00:00, 1; 2026-02-01 13:00:00 +01:00, 2');

  it('is one slice', () => {
    expect(plotOf(columns, rows, { type: 'pie' }).series).toMatchObject([{ points: [{ exact: '3' }] }]);
  });

  it('is one series', () => {
    expect(plotOf(columns, rows, { x: null, split: columnRef('at') }).series).toHaveLength(1);
  });
});

it('sorts the names of months by the calendar', () => {
  const plot = plotOf(NAMED, rowsFrom('April, 4; Feb, 2; January, 1'), { sort: 'label' });
  expect(pointsOf(plot)).toEqual(['January: 1', 'Feb: 2', 'April: 4']);
});

it('puts bars of years in order, and leads with the latest', () => {
  const { headline } = plotOf({ Year: 'int', total: 'int' }, rowsFrom('2026, 3; 2024, 9; 2025, 2'));
  expect(headline).toMatchObject({ label: '2026', change: { since: '2025' } });
});

it('draws no leap from 202512 to 202601', () => {
  const plot = plotOf({ period: 'int', total: 'int' }, rowsFrom('202601, 3; 202511, 1; 202512, 2'), { type: 'line' });
  expect(plot.series[0].points.map(({ x, label }) => `${x} ${label}`)).toEqual(['0 202511', '1 202512', '2 202601']);
});

it.each(['#/01/2026', '# Jan 2026', 'Jan #, 2026'])('folds no bar of days written as %s', (pattern) => {
  const rows = range(1, 32).map((day) => [pattern.replace('#', String(day)), '1']);
  expect(pointsOf(plotOf(NAMED, rows))).toHaveLength(31);
});

it('folds the smallest bars into a grey Other at the end', () => {
  const plot = plotOf(NAMED, names(20));
  expect(barsOf(plot).at(-1)).toMatchObject({ ink: 'other', point: { label: 'Other (5)', exact: '15' } });
  expect(noteTexts(plot)).toEqual(['The 5 smallest categories are folded into “Other”.']);
});

it('does not fold a large negative bar', () => {
  expect(pointsOf(plotOf(NAMED, [...names(20), ['Loss', '-500']]))).toContain('Loss: -500');
});

it('keeps a slice that is really named Other apart from the folded ones', () => {
  const { series } = plotOf(NAMED, [...names(9), ['Other', '50']], { type: 'pie' });
  expect(series.slice(-2)).toMatchObject([
    { name: 'Other', ink: 5, points: [{ exact: '50' }] },
    { name: 'Other (4)', ink: 'other', points: [{ exact: '10' }] },
  ]);
});

it.each([
  ['CustomerId', 60],
  ['BirthYear', 100],
])('draws 100 values of %s as %i bars', (name, bars) => {
  const rows = range(1926, 2026).map((number) => [String(number), '1']);
  expect(pointsOf(plotOf({ [name]: 'int', total: 'int' }, rows))).toHaveLength(bars);
});

it('puts periods written as text in time order, and folds none', () => {
  const quarters = range(2015, 2027).flatMap((year) => range(1, 5).map((quarter) => `${year}-Q${quarter}`));
  const rows = quarters.map((quarter) => [quarter, '1']).reverse();
  expect(pointsOf(plotOf(NAMED, rows))).toEqual(quarters.map((quarter) => `${quarter}: 1`));
});

describe('splitting by a column', () => {
  it('gives each value a series whose colour does not depend on the order of the rows', () => {
    const { series } = plotOf(SPLIT, rowsFrom('a, Oslo, 1; a, Bergen, 2'), { split });
    expect(series).toMatchObject([
      { name: 'Bergen', ink: 0 },
      { name: 'Oslo', ink: 1 },
    ]);
  });

  it('invents no zero where a series has no row', () => {
    expect(pointsOf(plotOf(SPLIT, rowsFrom('a, Oslo, 1; a, Bergen, 2; b, Oslo, 3'), { split }))).toEqual(['a: 2']);
  });

  it('folds the smallest series into Other', () => {
    const rows = names(10).map((row) => ['a', ...row]);
    expect(plotOf(SPLIT, rows, { split }).series.at(-1)).toMatchObject({
      name: 'Other (4)',
      points: [{ exact: '10' }],
    });
  });
});

describe('forty series of like size', () => {
  const rows = range(40).map((team) => ['a', `Team ${team}`, '100']);

  it.each(['line', 'bar'] as const)('are not flattened by their Other in a %s', (type) => {
    expect(plotOf(SPLIT, rows, { type, split }).y.max).toBeLessThan(200);
  });

  it('keep their whole total in a stack', () => {
    expect(plotOf(SPLIT, rows, { split, stacked: true }).y.max).toBe(4000);
  });

  it.each([
    ['line', 'Only the 6 largest of 40 series are drawn.'],
    ['bar', 'The 34 smallest series are folded into “Other”.'],
  ] as const)('have one note in a %s', (type, note) => {
    expect(noteTexts(plotOf(SPLIT, rows, { type, split }))).toEqual([note]);
  });
});
