import { parseSqlType } from '@core/ports/values/parseSqlType';
import { entryOf, isSameEntry, readText } from './entry';

it.each([
  ['nvarchar(20)', ''],
  ['nvarchar(20)', 'NULL'],
  ['nvarchar(20)', " 'Oslo' -- note "],
  ['decimal(38,19)', '1234567890123456789.0123456789012345678'],
  ['datetimeoffset(0)', '2026-06-01 09:15:00 +05:45'],
  ['varbinary(4)', Uint8Array.of(0, 255)],
  ['varbinary(4)', new Uint8Array()],
  ['hierarchyid', Uint8Array.of(0x6c, 0x60)],
])('reads a shown %s of "%s" back unchanged', (typeName, value) => {
  const type = parseSqlType(typeName);

  expect(readText(type, entryOf(type, value).text)).toEqual({ value });
});

it.each([
  ['int', ' ', /Enter a value/],
  ['decimal(5,2)', '1.234', /after the point/],
  ['nvarchar(2)', 'abc', /too long/],
  ['varbinary(4)', '0xABC', /pairs of hex digits/],
  ['varbinary(1)', '0xABCD', /too long/],
  ['hierarchyid', '2/5', /Enter a path/],
])('says why a %s cannot hold "%s"', (typeName, text, problem) => {
  expect(readText(parseSqlType(typeName), text).problem).toMatch(problem);
});

it('tells NULL from empty text', () => {
  expect(isSameEntry({ choice: 'null', text: '' }, { choice: 'text', text: '' })).toBe(false);
});

it('sees no change in text that NULL has set aside', () => {
  expect(isSameEntry({ choice: 'null', text: '' }, { choice: 'null', text: 'Oslo' })).toBe(true);
});
