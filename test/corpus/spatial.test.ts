import { decodeSpatial } from '@core/spatial/decodeSpatial';
import { exactText } from '@core/values/exactText';
import { hierarchyBytes } from '@core/values/hierarchyId';
import { fromHex } from '@exodus/bytes/hex.js';
import { readCorpusJson } from '@test/support/corpus';

/** The sources differ in spacing, in trailing zeros, in Z tags and in how they write an absent ordinate. */
function termsOf(wkt: string) {
  const plain = wkt.replace(/ ZM?\(/, '(').replace(/( NULL| NaN)+(?= *[,)])/g, '');
  return plain.match(/[(),]|[^\s(),]+/g).map((term) => (/\d/.test(term) ? Number(term) : term));
}

describe.each(readCorpusJson('spatial', 'vectors.json'))('$type from $source, $where', ({ type, hex, wkt, srid }) => {
  it('reads as the text that its source gives', () => {
    expect(termsOf(exactText({ name: type }, fromHex(hex)))).toEqual(termsOf(wkt));
  });

  it('keeps its SRID', () => {
    expect(decodeSpatial({ name: type }, fromHex(hex)).srid).toBe(srid);
  });
});

describe.each(readCorpusJson('spatial', 'hierarchyid.json'))('hierarchyid $path', ({ path, hex }) => {
  it('reads as its path', () => {
    expect(exactText({ name: 'hierarchyid' }, fromHex(hex))).toBe(path);
  });

  it('is written as the same bytes', () => {
    expect(hierarchyBytes(path)).toEqual(Uint8Array.from(fromHex(hex)));
  });
});
