import { csvOf } from '@test/support/importing';
import iconv from 'iconv-lite';
import { decode, proposeEncoding } from './encoding';

function textOf(text, encoding) {
  const bytes = iconv.encode(text, encoding);
  return decode(bytes, proposeEncoding(bytes));
}

it.each(['Søren', 'São Paulo', 'Zürich', 'Crème brûlée'])('reads %s from a short Western file', (name) => {
  const text = `id,name,city,amount,date\n1,${name},London,12.50,2026-01-15\n2,Green tea,Berlin,7.25,2026-02-11`;
  expect(textOf(text, 'windows-1252')).toBe(text);
});

it.each([
  ['Иван Петров и Ольга Кузнецова', 'windows-1251'],
  ['το όνομα του πελάτη και της εταιρείας', 'windows-1253'],
  ['田中さんのおみせ', 'shift_jis'],
])('reads %s from a long %s file', (name, encoding) => {
  const text = csvOf('id,name', 100, (id) => `${id},${name}`);
  expect(textOf(text, encoding)).toBe(text);
});

it.each([
  ['Søren Kowalski', 'windows-1252', 'Søren'],
  ['Иван Петров', 'windows-1251', 'Иван'],
  ['Işık Şahin', 'windows-1254', 'Işık'],
  ['Αθηνά Παππά', 'windows-1253', 'Αθηνά'],
  ['Dvořák\n2,Łukasz Żółć', 'windows-1250', 'Dvořák'],
])('asks about %j in a short %s file', (name, encoding, word) => {
  const hint = expect.stringContaining(`${word} in ${encoding}`);
  expect(() => textOf(`id,name\n1,${name}`, encoding)).toThrow(expect.objectContaining({ hint }));
});

it('asks about one Chinese word among English ones', () => {
  expect(() => textOf('the name of the town\n北京', 'gb18030')).toThrow('not text in the encoding UTF-8');
});
