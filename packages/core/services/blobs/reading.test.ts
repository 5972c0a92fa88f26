import { formatOf } from './formatOf';
import { HEX_PAGES, TEXT_PAGES } from './pages';

it.each([
  ['png', 'image', '\x89PNG\r\n\x1a\n'],
  ['jpg', 'image', '\xff\xd8\xff\xe0'],
  ['gif', 'image', 'GIF89a'],
  ['webp', 'image', 'RIFF\x10\0\0\0WEBP'],
  ['heic', 'image', '\0\0\0\x18ftypheic'],
  ['pdf', 'other', '%PDF-1.7'],
  ['txt', 'text', 'BMW parts list\r\n'],
  ['bin', 'other', 'a\0b'],
  ['bin', 'other', 'caf\xe9'],
])('exports as .%s and shows as %s a value that starts with %j', (extension, kind, start) => {
  expect(formatOf(Buffer.from(start, 'latin1'))).toMatchObject({ extension, kind });
});

it('splits no character between two pages of text', () => {
  const text = `a${'😀'.repeat(5000)}`;

  expect([0, 1, 2].map((page) => TEXT_PAGES.read(Buffer.from(text), page)).join('')).toBe(text);
});

it('lines up the offsets, bytes and characters of a page of hex', () => {
  const bytes = Buffer.concat([Buffer.alloc(1024), Buffer.from('Culvert\0\xffA', 'latin1')]);

  expect(HEX_PAGES.read(bytes, 1).split('\n')).toEqual([
    '0400 43 75 6C 76 65 72 74 00 Culvert·',
    '0408 FF 41                   ·A',
  ]);
});
