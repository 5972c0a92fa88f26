import { anyLayoutOptions, anyModel } from '@test/support/anyChart';
import { lightChartColors } from '@ui/theme/chartColors';
import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { layOutChart } from './layOutChart';
import type { Box, Drawing, Mark } from './marks';
import { chartModelSchema } from './model';
import { toSvg } from './toSvg';

const SEEDED = { seed: 2026, numRuns: 300, endOnFailure: true };
const TOLERANCE = 0.01;

function inEveryDrawing(check: (drawing: Drawing) => void) {
  fc.assert(
    fc.property(anyModel, anyLayoutOptions, (model, options) => check(layOutChart(model, options))),
    SEEDED,
  );
}

function boxesOf(mark: Mark): Box[] {
  const around = ({ x, y }: { x: number; y: number }, reach: number) => ({
    x: x - reach,
    y: y - reach,
    width: 2 * reach,
    height: 2 * reach,
  });
  if (mark.kind === 'line') return mark.points.map((point) => around(point, mark.thickness / 2));
  if (mark.kind === 'area') return mark.points.map((point) => around(point, 0));
  return mark.kind === 'dot' || mark.kind === 'slice' ? [around(mark, mark.radius)] : [mark];
}

function overlap(a: Box, b: Box) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return across > TOLERANCE && down > TOLERANCE;
}

const labelsOf = ({ marks }: Drawing) => marks.filter((mark) => mark.kind === 'label');

it('reads any model back from JSON', () => {
  const property = fc.property(anyModel, (model) => {
    const stored = JSON.parse(JSON.stringify(model));
    expect(chartModelSchema.parse(stored)).toEqual(stored);
  });
  fc.assert(property, SEEDED);
});

it('puts no NaN in a drawing', () => {
  inEveryDrawing((drawing) =>
    expect(toSvg(drawing, lightChartColors)).not.toMatch(/NaN|Infinity|undefined|Invalid Date/),
  );
});

it('keeps every mark inside the frame', () => {
  inEveryDrawing(({ width, height, marks }) => {
    const margins = (box: Box) => [
      box.x,
      box.y,
      box.width,
      box.height,
      width - box.x - box.width,
      height - box.y - box.height,
    ];
    expect(marks.filter((mark) => !(Math.min(...boxesOf(mark).flatMap(margins)) >= -TOLERANCE))).toEqual([]);
  });
});

it('lets no two labels collide', () => {
  inEveryDrawing((drawing) => {
    const labels = labelsOf(drawing);
    expect(labels.filter((label) => labels.some((other) => other !== label && overlap(label, other)))).toEqual([]);
  });
});

it('keeps a label that holds markup as text', () => {
  const parser = new XMLParser({ parseTagValue: false, trimValues: false, isArray: (name) => name === 'text' });
  inEveryDrawing((drawing) => {
    const svg = toSvg(drawing, lightChartColors);
    expect(XMLValidator.validate(svg)).toBe(true);
    expect(parser.parse(svg).svg.text ?? []).toEqual(labelsOf(drawing).map(({ text }) => text));
  });
});

it('writes no character that XML forbids', () => {
  inEveryDrawing((drawing) => expect(toSvg(drawing, lightChartColors)).not.toMatch(/[\p{Cc}\p{Cs}\ufffe\uffff]/u));
});
