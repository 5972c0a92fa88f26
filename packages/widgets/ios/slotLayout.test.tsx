import { CHART_TYPES } from '@core/chart/design';
import type { ChartModel } from '@core/chart/model';
import { layOutFace } from '@core/services/widgets/face/layOutFace';
import { anyModel } from '@test/support/anyChart';
import { dailyRows, modelOf } from '@test/support/charts';
import { evaluateLayout, modifierOf, textsOf, viewsOf } from '@test/support/widgets/iosExtension';
import { MONDAY, widgetChart } from '@test/support/widgets/widgetChart';
import { darkColors, lightColors } from '@ui/theme/colors';
import fc from 'fast-check';
import { familySizes } from './familySizes';
import { slotLayout } from './slotLayout';
import { snapshotOf } from './snapshotOf';

// The compiled layout gets these from the extension, not from its imports.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const SIZES = familySizes({ width: 390, height: 844 });
const DAILY = { day: 'date', total: 'int' };

const chartOf = (values: (string | null)[], type = 'line') =>
  modelOf(
    DAILY,
    dailyRows(values.length, (at) => values[at]),
    { type },
  );
const jsonOf = (model: ChartModel) => snapshotOf(widgetChart(model), SIZES, MONDAY);
const draw = (model: ChartModel, environment = {}) => evaluateLayout(slotLayout, { json: jsonOf(model) }, environment);
const segmentsOf = (root) => viewsOf(root).filter((view) => modifierOf(view, 'rotationEffect')?.angle);

it.each([
  ['missing', undefined],
  ['cut short', jsonOf(chartOf(['1'])).slice(0, 900)],
  ['null', 'null'],
  ['without pictures', '{"version":1}'],
  ['of a newer release', jsonOf(chartOf(['1'])).replace('"version":1', '"version":2')],
])('words a snapshot that is %s', (_, json) => {
  expect(textsOf(evaluateLayout(slotLayout, { json }))).toEqual(['Open Culvert to show a chart here.']);
});

it('draws any chart in every family, with a number for every measure', () => {
  const property = fc.property(anyModel, fc.constantFrom(...Object.keys(SIZES)), (model, widgetFamily) => {
    const root = draw(model, { widgetFamily });
    expect(textsOf(root)).toContain('Sales');
    expect(JSON.stringify(root)).not.toMatch(/"(x|y|width|height|angle|size|cornerRadius)":null/);
  });
  fc.assert(property, { seed: 2027, numRuns: 60, endOnFailure: true });
});

it('ends a segment where the core put its point', () => {
  const model = chartOf(['10', '90']);
  const { width, height, values } = layOutFace(widgetChart(model), { ...SIZES.systemMedium, now: MONDAY });
  const [segment] = segmentsOf(draw(model));
  const [size, middle] = [modifierOf(segment, 'frame'), modifierOf(segment, 'offset')];
  const [reach, angle] = [
    (size.width - size.height) / 2,
    (modifierOf(segment, 'rotationEffect').angle * Math.PI) / 180,
  ];

  expect(values.find(({ kind }) => kind === 'line').points[1]).toEqual({
    x: expect.closeTo(width / 2 + middle.x + reach * Math.cos(angle), 1),
    y: expect.closeTo(height / 2 + middle.y + reach * Math.sin(angle), 1),
  });
});

it('draws no segment across a NULL', () => {
  expect(segmentsOf(draw(chartOf(['1', '2', null, '4', '5'])))).toHaveLength(2);
});

it('gives a pie its shares', () => {
  const pie = viewsOf(draw(chartOf(['30', '70'], 'pie'))).find(({ type }) => type === 'ChartView');
  expect(pie.props.data.map(({ y }) => y)).toEqual([30, 70]);
});

it('uses no pie on iOS 16, which would leave it out', () => {
  const root = draw(chartOf(['30', '70'], 'pie'), { widgetContentMargins: undefined });
  expect([...new Set(viewsOf(root).map(({ type }) => type))].sort()).toEqual([
    'RoundedRectangleView',
    'TextView',
    'ZStackView',
  ]);
});

it.each(CHART_TYPES)('keeps a %s chart of 1,000 points under 250 views', (type) => {
  const model = modelOf(
    DAILY,
    dailyRows(1000, (at) => String((at * 7919) % 1000)),
    { type },
  );
  expect(viewsOf(draw(model, { widgetFamily: 'systemLarge' })).length).toBeLessThan(250);
});

it('marks all but the title and the time as private', () => {
  const { children } = draw(chartOf(['10', '90'])).props;
  const open = children.filter((view) => !modifierOf(view, 'privacySensitive'));
  expect(open.map(textsOf)).toEqual([['Sales'], ['Fetched Mon 4 Jan, 08:00']]);
});

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('has a %s ground', (colorScheme, { surface }) => {
  expect(modifierOf(draw(chartOf(['1']), { colorScheme }), 'containerBackground').style.color).toBe(surface);
});

it.each([
  ['an iPhone SE', { width: 375, height: 667 }, { width: 321, height: 148 }],
  ['a phone on its side', { width: 932, height: 430 }, { width: 364, height: 170 }],
  ['a phone that is not listed', { width: 402, height: 874 }, { width: 338, height: 158 }],
  ['an iPad mini', { width: 744, height: 1133 }, { width: 305.5, height: 141 }],
])('sizes a medium widget for %s', (_, screen, size) => {
  expect(familySizes(screen).systemMedium).toEqual(size);
});
