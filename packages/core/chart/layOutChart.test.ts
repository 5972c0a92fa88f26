import { dailyRows, modelOf, plotOf, rowsFrom } from '@test/support/charts';
import { pairs, range, sum } from 'd3-array';
import { layOutChart } from './layOutChart';
import { type Drawing, isSeriesInk } from './marks';
import { nearestTarget } from './nearestTarget';

const SIZE = { width: 320, height: 200 };
const NAMED = { name: 'nvarchar(50)', total: 'int' };
const DAILY = { day: 'date', total: 'int' };

const textsOf = ({ marks }: Drawing) => marks.filter((mark) => mark.kind === 'label').map(({ text }) => text);
const linesOf = ({ marks }: Drawing) => marks.filter((mark) => mark.kind === 'line');
const barsIn = ({ marks }: Drawing) =>
  marks.filter((mark) => mark.kind === 'rect').filter(({ ink }) => isSeriesInk(ink));
const solidBarsIn = (drawing: Drawing) => barsIn(drawing).filter(({ opacity }) => opacity === 1);

it('breaks a line at NULL', () => {
  const plot = plotOf(NAMED, rowsFrom('a, 1; b, 2; c, NULL; d, 3; e, 4'), { type: 'line' });
  expect(linesOf(layOutChart(plot, SIZE)).map(({ points }) => points.length)).toEqual([2, 2]);
});

it('draws a value between two gaps as a dot', () => {
  const plot = plotOf(NAMED, rowsFrom('a, NULL; b, 2; c, NULL'), { type: 'number' });
  expect(layOutChart(plot, SIZE).marks).toMatchObject([{ kind: 'dot' }]);
});

it('draws all series on one scale', () => {
  const plot = plotOf({ ...NAMED, other: 'int' }, rowsFrom('a, 5, 5; b, 900, 6'), { type: 'line' });
  const [first, second] = linesOf(layOutChart(plot, SIZE));
  expect(first.points[0]).toEqual(second.points[0]);
});

it('draws bars in proportion, on both sides of zero', () => {
  const [up, down] = barsIn(layOutChart(plotOf(NAMED, rowsFrom('a, 100; b, -50')), SIZE));
  expect(up.height).toBeCloseTo(2 * down.height);
  expect(up.y + up.height).toBeCloseTo(down.y);
});

it('draws a sliver for zero and nothing for NULL', () => {
  const bars = barsIn(layOutChart(plotOf(NAMED, rowsFrom('a, 0; b, NULL')), SIZE));
  expect(bars).toMatchObject([{ height: 1 }]);
});

it('spaces bars by time', () => {
  const plot = plotOf(DAILY, rowsFrom('2026-01-01, 1; 2026-01-02, 1; 2026-01-06, 1'));
  const [first, second, third] = barsIn(layOutChart(plot, SIZE));
  expect(third.x - second.x).toBeCloseTo(4 * (second.x - first.x));
});

it('leaves no false gap among thinned bars', () => {
  const plot = plotOf(
    DAILY,
    dailyRows(20_000, (index) => String(1 + ((index * 7919) % 997))),
  );
  const steps = pairs(solidBarsIn(layOutChart(plot, SIZE)), (left, right) => right.x - left.x);
  expect(Math.max(...steps)).toBeCloseTo(Math.min(...steps));
});

describe.each([800, 20_000])('among %i crowded bars', (count) => {
  const drawnWith = (odd: string | null) =>
    layOutChart(
      plotOf(
        DAILY,
        dailyRows(count, (day) => (day % (count / 4) === count / 8 + 1 ? odd : '100')),
      ),
      SIZE,
    );

  it('shows each dip', () => {
    expect(solidBarsIn(drawnWith('1')).filter(({ height }) => height < 5)).toHaveLength(4);
  });

  it('shows each spike', () => {
    expect(barsIn(drawnWith('9000')).filter(({ height }) => height > 100)).toHaveLength(4);
  });

  it('leaves no solid bar over a NULL', () => {
    const drawing = drawnWith(null);
    const solid = solidBarsIn(drawing).map(({ x }) => x);
    expect(barsIn(drawing).filter(({ x }) => !solid.includes(x))).toHaveLength(4);
  });

  it('says that they are merged', () => {
    expect(textsOf(drawnWith('1')).at(-1)).toMatch(/^Merged bars/);
  });
});

describe('an Other that is far longer than the named bars', () => {
  const drawing = layOutChart(
    plotOf(
      NAMED,
      range(500).map((at) => [`Name ${at}`, '100']),
    ),
    { ...SIZE, height: 300 },
  );

  it('leaves them most of the room', () => {
    expect(barsIn(drawing)[0].width).toBeGreaterThan(0.8 * drawing.area.width);
  });

  it('is drawn in pieces', () => {
    expect(barsIn(drawing).filter(({ ink }) => ink === 'other')).toHaveLength(3);
  });

  it('keeps its value, and says that it is not to scale', () => {
    expect(textsOf(drawing).slice(-2)).toEqual(['48.5K', '“Other” is cut short: it reaches 48.5K']);
  });
});

it('lays bars on their side when their names are long', () => {
  const plot = plotOf(
    NAMED,
    rowsFrom('Cast iron skillet, 1200; Merino wool throw, NULL; Ceramic dripper, -3; Linen apron, 4'),
  );
  expect(textsOf(layOutChart(plot, SIZE)).join(' | ')).toBe(
    'Cast iron skillet | Merino wool throw | Ceramic dripper | Linen apron | 1.2K | NULL | −3 | 4',
  );
});

it.each(['bar', 'pie', 'line'] as const)('keeps apart long names that begin alike in a %s', (type) => {
  const rows = ['North', 'South'].map((side) => [
    `Regional distribution and returns centre for the district ${side}`,
    '1',
  ]);
  const names = textsOf(layOutChart(plotOf(NAMED, rows, { type }), SIZE)).filter((text) => text.startsWith('Reg'));
  expect(names).toEqual([expect.stringMatching(/….*North$/), expect.stringMatching(/….*South$/)]);
});

it('labels negative slices with their signs', () => {
  const plot = plotOf(NAMED, rowsFrom('a, -30; b, -70'), { type: 'pie' });
  expect(textsOf(layOutChart(plot, SIZE))).toEqual(['a', '−30 · 30%', 'b', '−70 · 70%']);
});

it('draws a state as its words', () => {
  expect(textsOf(layOutChart(modelOf(NAMED, []), { width: 100, height: 60 })).join(' ')).toBe(
    'The query returned no rows.',
  );
});

it.each(['line', 'bar', 'scatter'] as const)('draws a %s of 1,000 points within a budget of shapes', (type) => {
  const plot = plotOf(
    DAILY,
    dailyRows(1000, (index) => String(((index * 7919) % 997) - 300)),
    { type },
  );
  const shapes = layOutChart(plot, { ...SIZE, maxShapes: 100 }).marks.filter(
    ({ kind, ink }) => isSeriesInk(ink) && kind !== 'area',
  );
  expect(sum(shapes, (mark) => (mark.kind === 'line' ? mark.points.length - 1 : 1))).toBeLessThanOrEqual(100);
});

describe('a touch', () => {
  it.each([{ stacked: false }, { stacked: true }])('finds the series whose bar it is on with %j', (design) => {
    const layout = layOutChart(plotOf({ ...NAMED, other: 'int' }, rowsFrom('a, 5, 90; b, 5, 90'), design), SIZE);
    const { x, y, height } = barsIn(layout).filter(({ ink }) => ink === 1)[0];
    expect(nearestTarget(layout, { x: x + 2, y: y + height - 2 })?.seriesIndex).toBe(1);
  });

  it('finds the bar that it is above, though a taller one is nearer', () => {
    const layout = layOutChart(plotOf(NAMED, rowsFrom('a, 100; b, 1; c, 100')), SIZE);
    expect(nearestTarget(layout, { x: layout.targets[1].x, y: 0 })?.point.label).toBe('b');
  });

  it('finds the slice that it is on, though the middle of another is nearer', () => {
    const layout = layOutChart(plotOf(NAMED, rowsFrom('a, 95; b, 5'), { type: 'pie' }), { ...SIZE, legend: false });
    expect(nearestTarget(layout, { x: SIZE.width / 2 + 5, y: 10 })?.point.label).toBe('a');
  });
});
