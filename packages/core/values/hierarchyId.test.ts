import { fromHex } from '@exodus/bytes/hex.js';
import fc from 'fast-check';
import { hierarchyBytes, hierarchyPath } from './hierarchyId';

fc.configureGlobal({ seed: 1433 });

const anyNumber = fc.oneof(fc.integer({ min: -6000, max: 6000 }), fc.integer({ min: -(2 ** 47), max: 2 ** 47 }));

it.each([
  ['', '/'],
  ['6C60', '/2/5/'],
  ['3F80', '/-1/'],
  ['62C0', '/1.1/'],
])('reads 0x%s as %s', (hex, path) => {
  expect(hierarchyPath(fromHex(hex))).toBe(path);
});

it('reads back any path that it writes', () => {
  fc.assert(
    fc.property(fc.array(fc.array(anyNumber, { minLength: 1, maxLength: 3 })), (labels) => {
      const path = `/${labels.map((label) => `${label.join('.')}/`).join('')}`;

      expect(hierarchyPath(hierarchyBytes(path))).toBe(path);
    }),
  );
});

it('writes siblings as bytes that sort as their numbers do', () => {
  fc.assert(
    fc.property(anyNumber, anyNumber, (one, other) => {
      expect(Buffer.compare(hierarchyBytes(`/${one}/`), hierarchyBytes(`/${other}/`))).toBe(Math.sign(one - other));
    }),
  );
});

it.each(['00', '5800', '50', '01', 'FF'])('finds no path in 0x%s', (hex) => {
  expect(hierarchyPath(fromHex(hex))).toBeUndefined();
});

it.each(['', '1/', '/1', '/1.', '//', '/a/', '/1./', '/999999999999999/'])('finds no hierarchyid in “%s”', (text) => {
  expect(hierarchyBytes(text)).toBeUndefined();
});

it('refuses a path that needs more than the type’s 892 bytes', () => {
  expect(hierarchyBytes(`/${'1/'.repeat(1428)}`)).toBeUndefined();
});
