import { valueText } from '@core/values/valueText';
import { countPages, pageText } from './valuePages';

const pagesOf = (value) => Array.from({ length: countPages(value) }, (_, page) => pageText(value, page));
const faces = `a${'😀'.repeat(10_000)}`;

it.each([
  ['text', faces],
  ['bytes', Uint8Array.from({ length: 20_000 }, (_, at) => at)],
])('makes up the whole of long %s', (_, value) => {
  expect(pagesOf(value).join('')).toBe(valueText(value));
});

it('ends each page with a whole character', () => {
  expect(pagesOf(faces).map((page) => page.slice(-2))).toEqual(['😀', '😀', '😀']);
});
