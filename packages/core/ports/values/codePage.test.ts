import iconv from 'iconv-lite';
import { codecFor } from './codePage';

const EVERY_UNIT = Array.from({ length: 0x10000 }, (_, unit) => String.fromCharCode(unit)).join('');

it.each([437, 850, 932, 936, 949, 950])('decodes every character of code page %i as iconv-lite does', (codePage) => {
  const bytes = iconv.encode(EVERY_UNIT, `cp${codePage}`);
  expect(codecFor(codePage).decode(bytes)).toBe(iconv.decode(bytes, `cp${codePage}`));
});

it.each([
  [[0x41, 0x93], 'A\ufffd'],
  [[0x93, 0x20, 0x41], '\ufffd A'],
])('loses only the character that was cut in half in %j', (bytes, text) => {
  expect(codecFor(932).decode(Uint8Array.from(bytes))).toBe(text);
});
