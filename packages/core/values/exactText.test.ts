import { SHAPE, simple, spatialBytes } from '@test/support/spatialBytes';
import { exactText } from './exactText';

describe.each([
  ['nvarchar', 'Zürich', 'Zürich'],
  ['varbinary', '0x6C60', Uint8Array.of(0x6c, 0x60)],
  ['hierarchyid', '/2/5/', Uint8Array.of(0x6c, 0x60)],
  ['hierarchyid', '0xFFFF', Uint8Array.of(0xff, 0xff)],
  ['geography', 'POINT (10 60)', spatialBytes(simple(SHAPE.point, '60 10'))],
  ['geography', '0xE610', Uint8Array.of(0xe6, 0x10)],
])('the %s value %s', (name, text, value) => {
  it('reads as that text', () => {
    expect(exactText({ name }, value)).toBe(text);
  });

  it('can be cut to its start', () => {
    expect(exactText({ name }, value, 3)).toBe(text.slice(0, 3));
  });
});
