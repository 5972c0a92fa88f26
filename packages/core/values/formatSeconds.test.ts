import { formatSeconds } from './formatSeconds';

it.each([
  [0, '0 s'],
  [59, '59 s'],
  [60, '1 min 0 s'],
  [3600, '1 h 0 min 0 s'],
  [93_785, '26 h 3 min 5 s'],
])('words %i seconds as %s', (seconds, text) => {
  expect(formatSeconds(seconds)).toBe(text);
});
