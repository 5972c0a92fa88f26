import { csvOf, openFile, readingOf, tableOf } from '@test/support/importing';
import iconv from 'iconv-lite';

const CLEAN = 'id,city,price,sold\n1,Besançon,1219.95,2026-04-03\n2,Orléans,7.50,2026-04-23\n';
const SEMICOLONS = 'id;city;price;sold\n1;Besançon;1.219,95;03.04.2026\n2;Orléans;7,5;23.04.2026\n';

it.each([
  ['nothing unusual', CLEAN],
  ['semicolons, decimal commas and days first', SEMICOLONS],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', iconv.encode(CLEAN, 'utf-16le', { addBOM: true })],
  ['big-endian UTF-16', iconv.encode(CLEAN, 'utf-16be', { addBOM: true })],
  ['a Windows code page', iconv.encode(CLEAN, 'windows-1252')],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['no last line end', CLEAN.trimEnd()],
  ['blank rows', `\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`],
  ['a title', `Sales, April\n\n${SEMICOLONS}`],
  ['a title padded with separators', `Sales,,,\nPrinted,2026-05-01,,\n${CLEAN}`],
  ['a sep= line', `sep=;\r\n${SEMICOLONS}`],
  ['a separator at each line’s end', CLEAN.replaceAll('\n', ',\n')],
  ['every field quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['a space after each separator', CLEAN.replaceAll(',', ', ')],
  ['spaces before quotes', CLEAN.replace(/[^,\n]+/g, ' "$&"')],
])('reads the same table from a file with %s', async (_, content) => {
  expect(await tableOf(content)).toEqual({
    names: ['id', 'city', 'price', 'sold'],
    types: ['int', 'nvarchar(50)', 'decimal(18,2)', 'date'],
    rows: [
      ['1', 'Besançon', '1219.95', '2026-04-03'],
      ['2', 'Orléans', '7.50', '2026-04-23'],
    ],
  });
});

it.each([
  ['\ufeffid,city\n1,Αθήνα', ['id', 'city'], [['1', 'Αθήνα']]],
  ['sku;price\nA1;19,95', ['sku', 'price'], [['A1', '19.95']]],
  ['a,b,c,d\n,"",NULL,"x,""y""\r\nz"', ['a', 'b', 'c', 'd'], [[null, '', 'NULL', 'x,"y"\r\nz']]],
  ['size,note\n5" nail, two ', ['size', 'note'], [['5" nail', ' two ']]],
  [', id ,ID\n1,2,3', ['Column1', 'id', 'ID_2'], [['1', '2', '3']]],
  ['region,2025,2026\nNorth,1,2', ['region', '2025', '2026'], [['North', '1', '2']]],
  [
    'name,city,\nAnn,Oslo,x\nBo,Rome,y',
    ['name', 'city', 'Column3'],
    [
      ['Ann', 'Oslo', 'x'],
      ['Bo', 'Rome', 'y'],
    ],
  ],
  ['price\n19,95\n7,50', ['price'], [['19.95'], ['7.50']]],
  ['\ufeffid,name\r\n1,oak\r\n,\r\n', ['id', 'name'], [['1', 'oak']]],
  ['id,name', ['id', 'name'], []],
])('reads %j', async (content, names, rows) => {
  expect(await tableOf(content)).toMatchObject({ names, rows });
});

it('finds UTF-8 by one accent in a long English text', async () => {
  const { rows } = await tableOf(csvOf('note', 5000, (row) => (row < 5000 ? 'the thing and the nation' : 'café')));
  expect(rows.at(-1)).toEqual(['café']);
});

it('keeps the first row of a file without a header', async () => {
  expect((await tableOf('1,oak\n2,elm')).rows.join(' ')).toBe('1,oak 2,elm');
});

it('reads an empty line as NULL in a file of one column', async () => {
  expect((await tableOf('note\r\n\r\n""\r\noak\r\n\r\n')).rows).toEqual([[null], [''], ['oak'], [null]]);
});

it('reads quoted line breaks throughout a long file', async () => {
  const { table } = await readingOf(csvOf('id,note', 40_000, (id) => `${id},"a ""b""\r\nc"`));
  expect(table.rows.filter(([id, note], at) => id === String(at + 1) && note === 'a "b"\r\nc')).toHaveLength(40_000);
});

it.each([
  ['a long row', 'a,b\n"x\r\ny",1\nx,2,3\nx,4', 'Line 4 has 3 fields, but the table has 2.'],
  ['a short row', 'sep=;\na;b\nx;1\n\nx', 'Line 5 has 1 field, but the table has 2.'],
  ['an unquoted comma before an empty field', 'a,b\nx,1\nDoe, J,\nx,2', 'Line 3 has 3 fields'],
  ['an unquoted comma in every row', 'name,city\nDoe, J,Oslo\nRoe, K,Rome', 'Line 2 has 3 fields'],
  ['a quote that never closes', 'a,b\nx,1\nx,"2\nx,3', 'Line 3 opens a quote'],
  ['a quote that runs into the next one', 'a,b\nx,"1\nx,"2"\nx,3', 'Line 2 opens a quote'],
])('names the line of %s', async (_, content, message) => {
  await expect(tableOf(content)).rejects.toThrow(message);
});

describe('a choice overrides the proposed', () => {
  it('encoding', async () => {
    const { rows } = await tableOf(iconv.encode('a,b\n1,ř', 'windows-1250'), { layout: { encoding: 'windows-1250' } });
    expect(rows).toEqual([['1', 'ř']]);
  });

  it('separator', async () => {
    expect((await tableOf('a;b,c\nd;e,f', { layout: { separator: ',' } })).rows).toEqual([['d;e', 'f']]);
  });

  it('header row', async () => {
    expect((await tableOf('a,b\nc,d\ne,f', { layout: { headerLine: 2 } })).names).toEqual(['c', 'd']);
  });
});

it('refuses an encoding that would lose characters', async () => {
  const reading = tableOf(iconv.encode(CLEAN, 'windows-1252'), { layout: { encoding: 'utf-8' } });
  await expect(reading).rejects.toThrow('not text in the encoding UTF-8');
});

it('stops reading when it is cancelled', async () => {
  const source = await openFile(CLEAN);
  await expect(source.read('sample', {}, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
});
