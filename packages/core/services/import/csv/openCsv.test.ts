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
  ['name\nDoe, John\nRoe, Jane', ['name'], [['Doe, John'], ['Roe, Jane']]],
  ['Full name\r\nCher\r\nDoe, John, Jr.', ['Full name'], [['Cher'], ['Doe, John, Jr.']]],
  ['to\nAnn; Bo\n"Doe, J; Roe, K"', ['to'], [['Ann; Bo'], ['Doe, J; Roe, K']]],
  ['address\nVia Roma, 12\nVia Po, 3', ['address'], [['Via Roma, 12'], ['Via Po, 3']]],
  ['Stock\nname, count\noak, 3', ['name', 'count'], [['oak', '3']]],
  ['People\n\nname, city\nAnn, Oslo', ['name', 'city'], [['Ann', 'Oslo']]],
  ['People,\nname,city\nAnn,Oslo', ['name', 'city'], [['Ann', 'Oslo']]],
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

it('says how to read a file that may be one column, or two below a title', async () => {
  const hint = expect.stringContaining('choose None as the separator');
  await expect(tableOf('name\nDoe,John\nRoe,Jane')).rejects.toMatchObject({ hint });
});

describe.each([
  ['totals', 'oak,3,a\nelm,4,b\nTotal,7,', 'Line 4 looks like a row of totals.', 'oak,elm'],
  ['totals', 'oak,0.1,a\nelm,0.2,b\nash,4,c\nSumme,4.3,', 'Line 5 looks like a row of totals.', 'oak,elm,ash'],
  ['totals', 'oak,3,a\noak Total,3,\nGrand Total,3,', 'Lines 3 and 4 look like rows of totals.', 'oak'],
  ['totals', 'oak,3,a\nTotal,3,\nSource: the yard,,', 'Lines 3 and 4 look like rows of totals.', 'oak'],
  ['units', ',m3,\noak,3,a\nelm,4,b', 'Line 2 looks like a row of units.', 'oak,elm'],
])('the %s in %j', (kind, lines, doubt, kept) => {
  const file = `name,volume,note\n${lines}`;

  it('are asked about', async () => {
    expect((await readingOf(file)).doubts).toEqual({ [kind]: doubt });
  });

  it('can be left out', async () => {
    const { rows } = await tableOf(file, { layout: { [kind]: 'leaveOut' } });
    expect(rows.map(([name]) => name).join()).toBe(kept);
  });

  it('can be imported', async () => {
    const { table, doubts } = await readingOf(file, { layout: { [kind]: 'import' } });
    expect([table.rows.length, doubts]).toEqual([lines.split('\n').length, {}]);
  });
});

it.each(['1,oak\n2,elm\n3,ash\n6,', 'oak,1\nelm,2\nash,3\nfir,6', 'oak,n/a\nelm,2\nash,3', 'Total,1\nShell,2\nBP,3'])(
  'takes every row of %j for data',
  async (lines) => {
    expect((await readingOf(`a,b\n${lines}`)).doubts).toEqual({});
  },
);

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
