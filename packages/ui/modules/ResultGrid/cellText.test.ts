import { hexToBytes } from '@noble/hashes/utils.js';
import { cellText } from './cellText';

const cellOf = (value, typeName = 'sql_variant') => ({
  value,
  column: { name: 'c', type: { name: typeName } },
  rowIndex: 0,
  columnIndex: 0,
});

it.each([
  '-1234567890123456789.0123456789012345678',
  '-0.12345678901234567890123456789012345678',
  '2026-06-01 09:15:00.7654321 +05:45',
  '00112233-4455-6677-8899-AABBCCDDEEFF',
])('shows %s whole', (value) => {
  expect(cellText(cellOf(value))).toBe(value);
});

it.each([
  ['geometry', 'POINT (5 10)', '00000000010C00000000000014400000000000002440'],
  ['hierarchyid', '/1/', '58'],
])('words a %s as %s', (typeName, text, hex) => {
  expect(cellText(cellOf(hexToBytes(hex), typeName))).toBe(text);
});

it('marks line breaks and tabs', () => {
  expect(cellText(cellOf('a\r\nb\tc'))).toBe('a↵b→c');
});

it('shows the start of a blob that is too large to be one string', () => {
  expect(cellText(cellOf(new Uint8Array(2 ** 29)))).toBe(`0x${'00'.repeat(19)}…`);
});

it('does not cut a character in half', () => {
  expect(cellText(cellOf(`a${'😀'.repeat(30)}`))).toBe(`a${'😀'.repeat(19)}…`);
});
