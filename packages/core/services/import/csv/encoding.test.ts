import { csvOf, intoNewTable, openFile, readingOf } from '@test/support/importing';
import iconv from 'iconv-lite';
import { checkPlan } from '../plan';
import { likeliestSamples } from '../source';

const fileWith = (name, encoding) =>
  iconv.encode(`id,name,city,amount\n1,${name},London,12.50\n2,Green tea,Berlin,7.25`, encoding);
const problemOf = async (file, layout?) =>
  checkPlan(intoNewTable(await readingOf(file, { layout }), { schema: 'dbo', name: 'People' }));

it('imports nothing in a code page that is only guessed', async () => {
  expect(await problemOf(fileWith('Dvořák', 'windows-1250'))).toBe('The file does not name its encoding.');
});

it('imports in the code page that the user picked', async () => {
  expect(await problemOf(fileWith('Dvořák', 'windows-1250'), { encoding: 'windows-1250' })).toBeUndefined();
});

it.each(['Dvořák', 'Smith'])('asks nothing about %s in UTF-8', async (name) => {
  expect(await problemOf(fileWith(name, 'utf-8'))).toBeUndefined();
});

it.each(['Søren', 'São', 'Zürich', 'Þórður', '€12', 'it’s'])('offers %s first for a Western file', async (words) => {
  const [first] = likeliestSamples(await openFile(fileWith(words, 'windows-1252')));
  expect(first).toEqual({ encoding: 'windows-1252', words });
});

it.each([
  ['Dvořák', 'windows-1250'],
  ['Işık', 'windows-1254'],
  ['Иван', 'windows-1251'],
  ['Αθηνά', 'windows-1253'],
  ['Besançon', 'macintosh'],
  ['ポスト', 'shift_jis'],
  ['北京𠮷', 'gb18030'],
])('offers %s for a short %s file', async (words, encoding) => {
  expect((await openFile(fileWith(words, encoding))).wordSamples).toContainEqual({ encoding, words });
});

it.each([
  ['Иван Петров и Ольга Кузнецова', 'windows-1251'],
  ['το όνομα του πελάτη και της εταιρείας', 'windows-1253'],
  ['田中さんのおみせ', 'shift_jis'],
])('previews %s from a long %s file', async (name, encoding) => {
  const { table } = await readingOf(
    iconv.encode(
      csvOf('id,name', 100, (id) => `${id},${name}`),
      encoding,
    ),
  );
  expect(table.rows[0]).toEqual(['1', name]);
});

it('shows the word that tells two code pages apart, however late it comes', async () => {
  const text = csvOf('name', 2000, (row) => (row < 2000 ? 'Zürich' : 'Dvořák'));
  const { wordSamples } = await openFile(iconv.encode(text, 'windows-1250'));
  expect(wordSamples).toContainEqual({ encoding: 'windows-1252', words: 'Zürich, Dvoøák' });
});
