import fc from 'fast-check';
import { termsOf, tokenize } from './tokenize';

it.each([
  ['word', 'Größe_1$'],
  ['word', '##shared'],
  ['variable', '@@ROWCOUNT'],
  ['string', "'it''s -- here'"],
  ['string', "N'東京'"],
  ['string', "''"],
  ['quotedName', '[Q1.Plan]]b]'],
  ['quotedName', '"say ""hi"""'],
  ['number', '1.5e-3'],
  ['number', '0xFF'],
  ['comment', "-- it's"],
  ['comment', '/* outer /* inner */ still */'],
  ['symbol', ';'],
])('reads one %s in %s', (kind, text) => {
  expect(tokenize(` ${text}\nx`)[0]).toEqual({ kind, text, start: 1, end: 1 + text.length });
});

it.each(["'open", '[open]] x', '/* open /* */ x'])('lets the unfinished %s run to the end', (text) => {
  expect(tokenize(text).map((token) => token.text)).toEqual([text]);
});

it('ends a line comment at a lone carriage return', () => {
  expect(termsOf(tokenize('-- note\rdelete'))).toEqual(['DELETE']);
});

it('finds a keyword that touches a number', () => {
  expect(termsOf(tokenize('select 1update'))).toEqual(['SELECT', '1', 'UPDATE']);
});

it('loses nothing but white space', () => {
  const withoutSpace = (text: string) => text.replace(/\s/g, '');
  const keepsAll = fc.property(fc.string({ unit: fc.constantFrom(...`[]'"-/*@#.\n Ne10x😀`) }), (sql) => {
    const texts = tokenize(sql).map((token) => token.text);
    expect(withoutSpace(texts.join(''))).toBe(withoutSpace(sql));
  });
  fc.assert(keepsAll, { seed: 1, numRuns: 500 });
});
