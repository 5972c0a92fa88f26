import { anyLayoutOptions, anyModel } from '@test/support/anyChart';
import { collidingLabels, labelsOf, strayMarks } from '@test/support/drawings';
import { lightChartColors } from '@ui/theme/chartColors';
import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { layOutChart } from './layOutChart';
import type { Drawing } from './marks';
import { chartModelSchema } from './model';
import { toSvg } from './toSvg';

const SEEDED = { seed: 2026, numRuns: 300, endOnFailure: true };

function inEveryDrawing(check: (drawing: Drawing) => void) {
  fc.assert(
    fc.property(anyModel, anyLayoutOptions, (model, options) => check(layOutChart(model, options))),
    SEEDED,
  );
}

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
  inEveryDrawing((drawing) => expect(strayMarks(drawing)).toEqual([]));
});

it('lets no two labels collide', () => {
  inEveryDrawing((drawing) => expect(collidingLabels(drawing)).toEqual([]));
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
