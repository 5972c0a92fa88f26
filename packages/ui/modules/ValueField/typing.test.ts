import { keypadFor, needsSeveralLines } from './typing';

it.each([
  ['tinyint', 'number-pad', 'number-pad'],
  ['int', 'numbers-and-punctuation', 'numeric'],
  ['money', 'numbers-and-punctuation', 'numeric'],
  ['float', 'numbers-and-punctuation', 'default'],
  ['datetimeoffset', 'numbers-and-punctuation', 'default'],
  ['time', 'numbers-and-punctuation', 'default'],
  ['uniqueidentifier', 'default', 'default'],
])('offers for %s the %s keypad on iOS and the %s one on Android', (name, ios, android) => {
  expect([keypadFor({ name }, 'ios'), keypadFor({ name }, 'android')]).toEqual([ios, android]);
});

it('gives a short text several lines when it holds a line break', () => {
  expect(needsSeveralLines({ name: 'varchar', length: 10 }, 'a\nb')).toBe(true);
});
