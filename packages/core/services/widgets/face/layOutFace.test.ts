import { CHART_TYPES } from '@core/chart/design';
import type { Drawing } from '@core/chart/marks';
import type { WidgetContent } from '@core/ports/homeScreen';
import { anyModel } from '@test/support/anyChart';
import { modelOf } from '@test/support/charts';
import { collidingLabels, labelsOf, strayMarks } from '@test/support/drawings';
import { MONDAY, WEDNESDAY, widgetChart } from '@test/support/widgets/widgetChart';
import fc from 'fast-check';
import { drawingOf, SIZE_NAMES, USUAL_SIZES } from './face';
import { layOutFace } from './layOutFace';

const DAILY = { day: 'date', total: 'bigint' };
const ROWS = [
  ['2026-01-31', '1000'],
  ['2026-02-01', '1250'],
];

const wordsOf = (drawing: Drawing) => labelsOf(drawing).flatMap(({ text }) => text.split(' · '));

describe.each(SIZE_NAMES)('a %s widget', (size) => {
  const wordsOn = (content: WidgetContent, now = MONDAY) =>
    wordsOf(drawingOf(layOutFace(content, { ...USUAL_SIZES[size], now })));

  it.each(CHART_TYPES)('shows the title, value and fetch time of a %s chart', (type) => {
    const wanted = ['Sales', type === 'pie' ? '2,250' : '1,250', expect.stringContaining('Mon 4 Jan, 08:00')];
    expect(wordsOn(widgetChart(modelOf(DAILY, ROWS, { type })))).toEqual(expect.arrayContaining(wanted));
  });

  it('is not stale before its time', () => {
    expect(wordsOn(widgetChart(modelOf(DAILY, ROWS)))).not.toContain('Stale');
  });

  it('abbreviates a value that does not fit, and never cuts it', () => {
    const words = wordsOn(
      widgetChart(modelOf({ day: 'date', total: 'money' }, [['2026-02-01', '922337203685477.58']], { type: 'number' })),
    );
    expect(words).toContainEqual(expect.stringMatching(/^(922T|922,337,203,685,477\.58)$/));
  });

  it('says NULL, not an older value, when the latest is missing', () => {
    expect(wordsOn(widgetChart(modelOf(DAILY, [...ROWS, ['2026-02-02', null]], { type: 'line' })))).toContain('NULL');
  });

  it('keeps the value’s date beside a series’ long name', () => {
    const columns = { day: 'date', 'Revenue before tax, refunds and rebates': 'int', costs: 'int' };
    const { values } = layOutFace(widgetChart(modelOf(columns, [['2026-02-01', '5', '3']])), {
      ...USUAL_SIZES[size],
      now: MONDAY,
    });
    expect(values).toContainEqual(expect.objectContaining({ text: expect.stringMatching(/^Rev.*… · 1 Feb 2026$/) }));
  });

  it('words an empty result, and shows no 0', () => {
    expect(wordsOn(widgetChart(modelOf(DAILY, []))).join(' ')).toMatch(/^Sales .* 08:00 The query returned no rows\.$/);
  });

  it.each<[string, Partial<WidgetContent>]>([
    ['Nothing pinned', { kind: 'nothingPinned' }],
    ['Chart deleted', { kind: 'chartDeleted' }],
    ['Cannot be read', { kind: 'unreadable' }],
    ['No data yet', {}],
    ['Refresh failed', { trouble: 'failed' }],
    ['Query deleted', { trouble: 'queryDeleted' }],
  ])('can say “%s”', (heading, content) => {
    expect(wordsOn({ kind: 'chart', chartId: 'sales', title: 'Sales', ...content })).toContain(heading);
  });
});

describe('a stale widget of any size, with any data', () => {
  const side = fc.integer({ min: 90, max: 500 });
  const extras = fc.record({
    title: fc.lorem({ maxCount: 12 }),
    trouble: fc.constantFrom(undefined, 'failed', 'needsUser'),
  });
  const faces = fc
    .sample(fc.tuple(anyModel, extras, side, side), { seed: 2027, numRuns: 300 })
    .map(([model, extra, width, height]) => ({
      model,
      drawing: drawingOf(layOutFace(widgetChart(model, extra), { width, height, now: WEDNESDAY })),
    }));

  it('keeps every mark inside itself', () => {
    expect(faces.flatMap(({ drawing }) => strayMarks(drawing))).toEqual([]);
  });

  it('lets no two labels collide', () => {
    expect(faces.flatMap(({ drawing }) => collidingLabels(drawing))).toEqual([]);
  });

  it('has room for the whole time and the stale mark', () => {
    const wanted = expect.arrayContaining(['Stale', expect.stringContaining('Mon 4 Jan, 08:00')]);
    for (const { drawing } of faces) expect(wordsOf(drawing)).toEqual(wanted);
  });

  it('says Truncated exactly when its rows were cut off', () => {
    expect(faces.map(({ drawing }) => wordsOf(drawing).includes('Truncated'))).toEqual(
      faces.map(({ model }) => model.notes.some(({ kind }) => kind === 'truncated')),
    );
  });
});
