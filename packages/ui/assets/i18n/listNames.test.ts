import { i18next } from '.';
import { listNames } from './listNames';

it('names each of a few', () => {
  expect(listNames(i18next.t, ['A', 'B', 'C'])).toBe('“A”, “B”, “C”');
});

it('counts those after the third', () => {
  expect(listNames(i18next.t, ['A', 'B', 'C', 'D', 'E'])).toBe('“A”, “B”, “C” and 2 more');
});
