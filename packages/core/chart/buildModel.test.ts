import { columnRef, dailyRows, modelOf, noteTexts, plotOf, pointsOf, rowsFrom } from '@test/support/charts';
import { buildModel } from './buildModel';
import { columnChoices, DEFAULT_DESIGN } from './design';
import { barsOf, placesOf, sharesOf } from './plot';
import { valueAxis } from './ticks';

const NAMED = { name: 'nvarchar(20)', total: 'decimal(38,4)' };
const NUMBERED = { size: 'bigint', total: 'bigint' };

describe('NULL', () => {
  it('is a gap as a value, and a category of its own as a name', () => {
    const plot = plotOf(NAMED, rowsFrom('Mon, 40; Tue, NULL; Wed, 45; NULL, 9'), { type: 'line' });
    expect(plot.series[0].points.map(({ label, y }) => [label, y])).toEqual([
      ['Mon', 40],
      ['Tue', null],
      ['Wed', 45],
      ['NULL', 9],
    ]);
  });

  it('adds nothing to a sum, and stays NULL among other NULLs', () => {
    expect(pointsOf(plotOf(NAMED, rowsFrom('a, 5; a, NULL; b, NULL; b, NULL')))).toEqual(['a: 5', 'b: null']);
  });

  it('has no place on a scale of numbers, which a note says', () => {
    const plot = plotOf(NUMBERED, rowsFrom('1, 5; NULL, 6; 2, 7'), { type: 'line' });
    expect(noteTexts(plot)).toEqual(['Not drawn: 1 row whose size is NULL.']);
  });
});

describe('rows that share an x', () => {
  const rows = rowsFrom('4, 10; 4, 15');

  it.each(['bar', 'pie', 'line', 'number'] as const)('are summed in a %s, with a note', (type) => {
    const plot = plotOf(NUMBERED, rows, { type });
    expect(pointsOf(plot)).toEqual(['4: 25']);
    expect(noteTexts(plot)).toEqual(['Rows with the same size were summed.']);
  });

  it('each get a row in a scatter’s table', () => {
    expect(placesOf(plotOf(NUMBERED, rows, { type: 'scatter' })).map(({ points }) => points[0]?.exact)).toEqual([
      '10',
      '15',
    ]);
  });

  it('stay apart in a scatter', () => {
    expect(pointsOf(plotOf(NUMBERED, rows, { type: 'scatter' }))).toEqual(['4: 10', '4: 15']);
  });
});

describe('numbers past 2^53', () => {
  const rows = rowsFrom('1, 9007199254740992; 2, 9007199254740993');

  it('keep every digit', () => {
    expect(pointsOf(plotOf(NUMBERED, rows))).toEqual(['1: 9007199254740992', '2: 9007199254740993']);
  });

  it('are drawn apart on a line, measured from an origin that a note gives', () => {
    const plot = plotOf(NUMBERED, rows, { type: 'line' });
    expect(plot.series[0].points.map(({ y }) => y)).toEqual([0, 1]);
    expect(valueAxis(plot, 4).ticks.map(({ label }) => label)).toEqual(['+0', '+1']);
    expect(noteTexts(plot)).toEqual(['The axis of total shows the distance from 9,007,199,254,740,992.']);
  });

  it.each(['line', 'bar'] as const)('are not taken for one x in a %s', (type) => {
    const plot = plotOf(NUMBERED, rowsFrom('9007199254740993, 2; 0, 0; 9007199254740992, 1'), { type, sort: 'label' });
    expect(pointsOf(plot)).toEqual(['0: 0', '9007199254740992: 1', '9007199254740993: 2']);
  });

  it('sort by their last digit', () => {
    expect(pointsOf(plotOf(NUMBERED, rows, { sort: 'largest' }))[0]).toBe('2: 9007199254740993');
  });
});

describe('bars', () => {
  it.each([
    ['a, 100; b, 101', 0, 101],
    ['a, -100; b, -101', -101, 0],
    ['a, -5; b, 7', -5, 7],
  ])('start at zero for %s', (rows, min, max) => {
    expect(plotOf(NAMED, rowsFrom(rows)).y).toMatchObject({ min, max });
  });

  it('stack positive values up and negative ones down, past a NULL', () => {
    const columns = { name: 'char', a: 'int', b: 'int', c: 'int', d: 'int' };
    const bars = barsOf(plotOf(columns, rowsFrom('x, 10, -4, NULL, 5'), { stacked: true }));
    expect(bars.map(({ from, to }) => `${from} to ${to}`)).toEqual(['0 to 10', '0 to -4', '10 to 15']);
  });
});

describe('a pie', () => {
  it('shows negative values by their sizes', () => {
    const plot = plotOf(NAMED, rowsFrom('a, -30; b, -70'), { type: 'pie' });
    expect(sharesOf(plot).map(({ text }) => text)).toEqual(['30%', '70%']);
  });

  it('explains mixed signs and offers bars', () => {
    const model = modelOf(NAMED, rowsFrom('a, 80; b, -20; c, 40'), { type: 'pie' });
    expect(model).toMatchObject({ reason: 'mixedSigns', offer: 'bar' });
  });

  it('calls no sliver 0% and no part 100%', () => {
    const plot = plotOf(NAMED, rowsFrom('a, 1; b, 9999; c, 0'), { type: 'pie' });
    expect(sharesOf(plot).map(({ text }) => text)).toEqual(['<1%', '>99%', '0%']);
  });
});

describe('a partial result', () => {
  it.each([
    [{ truncated: true }, 'Truncated'],
    [{ incomplete: true }, 'Incomplete'],
  ])('that is %j leads its notes with a badge', (flags, badge) => {
    const plot = plotOf({ day: 'date', total: 'int' }, dailyRows(1400, String), { type: 'line', ...flags });
    expect(plot.notes[0].badge).toBe(badge);
    expect(plot.summary).toContain(badge);
  });

  it('does not claim that the query returned no rows', () => {
    expect(modelOf(NAMED, [], { incomplete: true })).toMatchObject({
      message: 'The query stopped before its first row.',
    });
  });
});

it.each([
  ['empty', [], {}],
  ['allNull', rowsFrom('a, NULL'), {}],
  ['allZero', rowsFrom('a, 0; b, 0.00'), { type: 'pie' as const }],
  ['unusable', rowsFrom('a, twelve'), {}],
  ['unusable', rowsFrom('a, 1.7e+308'), {}],
  ['unusable', [['a', Uint8Array.of(1)]], {}],
  ['noColumn', rowsFrom('a, 1'), { ys: [] }],
  ['columnGone', rowsFrom('a, 1'), { ys: [columnRef('profit')] }],
  ['columnGone', rowsFrom('a, 1'), { split: columnRef('name', 1) }],
])('words the state %s for %j with %j', (reason, rows, design) => {
  expect(modelOf({ name: 'char', total: 'sql_variant' }, rows, design)).toMatchObject({ kind: 'state', reason });
});

it('charts each of four columns whose names repeat or are empty', () => {
  const columns = ['id', 'id', '', ''].map((name) => ({ name, type: { name: 'int' as const } }));
  const ys = columnChoices(columns).map(({ ref }) => ref);

  const model = buildModel({ ...DEFAULT_DESIGN, ys }, { columns, rows: rowsFrom('10, 20, 30, 40'), truncated: false });

  expect(model).toMatchObject({
    series: [
      { name: 'id', points: [{ exact: '10' }] },
      { name: 'id (2)', points: [{ exact: '20' }] },
      { name: 'Column 3', points: [{ exact: '30' }] },
      { name: 'Column 4', points: [{ exact: '40' }] },
    ],
  });
});
