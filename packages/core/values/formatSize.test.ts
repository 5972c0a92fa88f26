import { formatSize } from './formatSize';

it.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1023, '1,023 bytes'],
  [1536, '1.5 KB'],
  [52_428_800, '50 MB'],
])('words %i bytes as %s', (bytes, text) => {
  expect(formatSize(bytes)).toBe(text);
});
