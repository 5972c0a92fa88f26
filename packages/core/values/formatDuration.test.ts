import { formatDuration } from './formatDuration';

it.each([
  [0, '0 ms'],
  [999, '999 ms'],
  [1550, '1.5 s'],
  [59_999, '59.9 s'],
  [125_000, '2 min 5 s'],
])('words %i milliseconds as %s', (milliseconds, text) => {
  expect(formatDuration(milliseconds)).toBe(text);
});
