import fc from 'fast-check';
import { quoteName } from './quoteName';
import { tokenize } from './tokenize';

it('quotes each part of a name', () => {
  expect(quoteName('Old Sales', 'Q1.Plan]b', "it's")).toBe("[Old Sales].[Q1.Plan]]b].[it's]");
});

it('makes one name of any text', () => {
  const awkwardText = fc.string({ unit: fc.constantFrom(...`[]'"-/*;.\n a`) });
  const staysOneName = fc.property(awkwardText, (name) => {
    expect(tokenize(`${quoteName(name)} x`).map((token) => token.kind)).toEqual(['quotedName', 'word']);
  });
  fc.assert(staysOneName, { seed: 1 });
});
