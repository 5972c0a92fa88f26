import { csvOf } from '@test/support/importing';
import iconv from 'iconv-lite';
import { decode, proposeEncoding } from './encoding';

function textOf(text, encoding, locale) {
  const bytes = iconv.encode(text, encoding);
  return decode(bytes, proposeEncoding(bytes, locale));
}

it.each([
  ['Søren', 'windows-1252', 'en-US'],
  ['Søren', 'windows-1252', 'da-DK'],
  ['Dvořák', 'windows-1250', 'cs-CZ'],
  ['Bąk', 'windows-1250', 'pl-PL'],
])('reads %s from a short %s file on a phone set to %s', (name, encoding, locale) => {
  expect(textOf(`id,name\n1,${name}`, encoding, locale)).toBe(`id,name\n1,${name}`);
});

it.each([
  ['Иван Петров и Ольга Кузнецова', 'windows-1251'],
  ['το όνομα του πελάτη και της εταιρείας', 'windows-1253'],
  ['田中さんのおみせ', 'shift_jis'],
])('reads %s from a long %s file on an English phone', (name, encoding) => {
  const text = csvOf('id,name', 100, (id) => `${id},${name}`);
  expect(textOf(text, encoding, 'en-US')).toBe(text);
});

it.each([
  ['Иван Петров', 'windows-1251', 'Иван'],
  ['Işık Şahin', 'windows-1254', 'Işık'],
  ['Αθηνά Παππά', 'windows-1253', 'Αθηνά'],
  ['Dvořák\n2,Łukasz Żółć', 'windows-1250', 'Dvořák'],
])('asks about %j in a short %s file on an English phone', (name, encoding, word) => {
  const hint = expect.stringContaining(`${word} in ${encoding}`);
  expect(() => textOf(`id,name\n1,${name}`, encoding, 'en-US')).toThrow(expect.objectContaining({ hint }));
});

it('asks about one Chinese word among English ones', () => {
  expect(() => textOf('the name of the town\n北京', 'gb18030', 'en-US')).toThrow('not text in the encoding UTF-8');
});
