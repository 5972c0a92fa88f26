import { csvOf, readingOf, tableOf } from '@test/support/importing';
import { newColumn, parseNewType } from './plan';
import { previewOf } from './preview';

const fileOf = (values) => ['key;value', ...values.map((value) => `k;${value}`)].join('\n');

async function columnOf(values, notation?) {
  const { types, rows } = await tableOf(fileOf(values), { notation });
  return [types[1], rows.map((row) => row[1])];
}

it.each([
  [['2147483647', '-5'], 'int'],
  [['9007199254740993', '1'], 'bigint'],
  [['12345678901234567890123'], 'decimal(23,0)'],
  [['1234567890123456789.0123456789012345678'], 'decimal(38,19)'],
  [['1.5e+300', '0.1'], 'float'],
  [['2026-03-08 02:30:00.7654321'], 'datetime2(7)'],
  [['2026-06-01 09:15:00 +05:45'], 'datetimeoffset(0)'],
  [['00112233-4455-6677-8899-AABBCCDDEEFF'], 'uniqueidentifier'],
  [['123', '00420'], 'nvarchar(50)'],
  [['+4712345678'], 'nvarchar(50)'],
  [['612 345 678'], 'nvarchar(50)'],
  [['192.168.100.200'], 'nvarchar(50)'],
  [['(212)'], 'nvarchar(50)'],
  [['12E3'], 'nvarchar(50)'],
  [['1.23457E+15', '4711'], 'nvarchar(50)'],
  [['1.2.10'], 'nvarchar(50)'],
  [['1234567890'.repeat(4)], 'nvarchar(50)'],
  [['2026-02-30'], 'nvarchar(50)'],
  [['2026-06-01 09:15:00', '2026-06-01 09:15:00 +05:45'], 'nvarchar(50)'],
  [['7', 'n/a'], 'nvarchar(50)'],
  [['1,5', '2.5'], 'nvarchar(50)'],
  [['x'.repeat(4001)], 'nvarchar(max)'],
])('keeps the values of column %# exactly, in the type proposed for them', async (values, type) => {
  expect(await columnOf(values)).toEqual([type, values]);
});

it.each([
  ['1,234,567.5', '1234567.5'],
  ['1\u202f234,5', '1234.5'],
  ["1'234.5", '1234.5'],
  ['12,34,567', '1234567'],
  [' −,5 ', '-0.5'],
  ['(42.10)', '-42.10'],
  ['42,10-', '-42.10'],
  ['－１２．５', '-12.5'],
  ['２０２６／４／３', '2026-04-03'],
  ['TRUE', '1'],
  ['4/23/2026', '2026-04-23'],
  ['23/04/26', '2026-04-23'],
  ['2026/4/3', '2026-04-03'],
  ['03-Apr-76', '1976-04-03'],
  ['April 3, 2026', '2026-04-03'],
  ['4/23/2026 12:05 AM', '2026-04-23 00:05:00'],
  ['2026-04-03T09:15:00.25Z', '2026-04-03 09:15:00.25 +00:00'],
  ['1:30 pm', '13:30:00'],
])('reads %j as %s', async (written, stored) => {
  expect((await columnOf([written]))[1]).toEqual([stored]);
});

it('reads the word NULL and empty text as NULL among numbers', async () => {
  expect(await columnOf(['1', 'NULL', '""'])).toEqual(['int', ['1', null, null]]);
});

it('proposes a type from the whole file', async () => {
  const { types } = await tableOf(csvOf('code', 5000, (number) => (number < 5000 ? number : '007')));
  expect(types).toEqual(['nvarchar(50)']);
});

describe.each([
  ['decimalMark', '1,234', '1234 or 1.234', 'comma', '0,5', '1.234'],
  ['decimalMark', '１，２３４', '1234 or 1.234', 'comma', '0,5', '1.234'],
  ['dateOrder', '03/04/2026', '2026-04-03 or 2026-03-04', 'monthFirst', '12/31/2026', '2026-03-04'],
])('the %s of %s', (setting, value, readings, choice, tellingValue, stored) => {
  it('is asked about', async () => {
    expect((await readingOf(fileOf([value]))).doubts).toEqual({
      [setting]: `Line 2: ${value.normalize('NFKC')} can be ${readings}.`,
    });
  });

  it('follows the user’s choice', async () => {
    expect((await columnOf([value], { [setting]: choice }))[1]).toEqual([stored]);
  });

  it('is settled by a value that reads only one way', async () => {
    const { notation, doubts } = await readingOf(fileOf([value, tellingValue]));
    expect([notation[setting], doubts]).toEqual([choice, {}]);
  });
});

it('takes the point for the decimal mark in a file separated by commas', async () => {
  const { notation, doubts } = await readingOf('a,b\nx,1.234');
  expect([notation.decimalMark, doubts]).toEqual(['point', {}]);
});

it.each([
  [['7', '8', '#DIV/0!'], /^Line 4, value: “#DIV\/0!” is not a plain number/],
  [['$7.50', '$8.25'], /^Line 2, value: “\$7.50” is not a plain number/],
  [['4711', '1.23457E+15'], /^Line 3, value: 1.23457E\+15 .* a spreadsheet dropped/],
])('says why %j is read as text', async (values, note) => {
  expect((await readingOf(fileOf(values))).notes).toEqual([expect.stringMatching(note)]);
});

it('says that a column of dates holds serial numbers', async () => {
  const { notes } = await readingOf('OrderDate,Salary\n46115,46115');
  expect(notes).toEqual([expect.stringMatching(/^Line 2, OrderDate: 46115 .* serial number/)]);
});

it.each([[['oak', 'elm', '7']], [['00420', '00421']], [['A17', 'B2']]])('has no note on %j', async (values) => {
  expect((await readingOf(fileOf(values))).notes).toEqual([]);
});

describe('an existing column', () => {
  async function previewIn(type, value) {
    return previewOf(
      await readingOf(fileOf([value])),
      [undefined, newColumn({ name: 'v', type: parseNewType(type) })],
      1,
    );
  }

  it.each([
    ['int', '1.0', '1'],
    ['int', '1.2E+3', '1200'],
    ['bigint', '1.234567890123E+12', '1234567890123'],
    ['float', '1.23457E+15', '1234570000000000'],
    ['nvarchar(9)', '１２', '１２'],
  ])('of %s takes %s as %s', async (type, value, stored) => {
    expect(await previewIn(type, value)).toMatchObject({ rows: [[stored]], refusals: [] });
  });

  it.each([
    ['bigint', '1.23457E+15', 'a spreadsheet dropped'],
    ['decimal(20,0)', '4,1E+15', 'a spreadsheet dropped'],
    ['date', '46115', 'serial number'],
    ['datetime', '46117.3854166667', 'serial number'],
    ['money', '$7.50', 'currency sign'],
  ])('of %s refuses %s, and names the cause', async (type, value, cause) => {
    expect((await previewIn(type, value)).refusals).toMatchObject([{ message: expect.stringContaining(cause) }]);
  });
});
