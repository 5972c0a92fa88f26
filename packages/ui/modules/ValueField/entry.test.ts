import { entryOf, isSameEntry, MISSING_ENTRY } from './entry';

const textEntry = (value) => entryOf({ name: 'nvarchar' }, value);

it.each([
  ['NULL from empty text', textEntry(null), textEntry('')],
  ['NULL from the word NULL', textEntry(null), textEntry('NULL')],
  ['NULL from the default', textEntry(null), { choice: 'default', text: '' }],
  ['an unfilled field from empty text', MISSING_ENTRY, textEntry('')],
  ['a text from the same with a space after it', textEntry('Oslo'), textEntry('Oslo ')],
])('tells %s', (_, a, b) => {
  expect(isSameEntry(a, b)).toBe(false);
});

it.each([
  ['null', null],
  ['empty', ''],
])('sees no change in typing that the %s choice has set aside', (choice, value) => {
  expect(isSameEntry(textEntry(value), { choice, text: 'Oslo' })).toBe(true);
});
