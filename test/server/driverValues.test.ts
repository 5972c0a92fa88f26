import { parseSqlType } from '@core/ports/values/parseSqlType';
import { bytes } from '@test/support/tds/bytes';
import { eventsOf, rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchSchema } from './support/scratchSchema';

const scratch = setUpScratchSchema();
const binary = (hex: string) => new Uint8Array(bytes(hex));
let tables = 0;

/** Inserts the value as a parameter into a new table's column `c`, and selects an expression from that table. */
async function store(declaration: string, value, { select = 'c', column = declaration } = {}) {
  const table = `${scratch.quoted}.t${tables++}`;
  const parameters = [{ name: '@value', type: parseSqlType(declaration), value }];
  await scratch.run(`CREATE TABLE ${table} (c ${column} NULL)`);
  await scratch.run([{ sql: `INSERT INTO ${table} VALUES (@value)`, parameters }]);
  const [[stored]] = await scratch.run(`SELECT ${select} FROM ${table}`);
  return stored;
}

const COMPARABLE = [
  ['bit', '1'],
  ['tinyint', '255'],
  ['smallint', '-32768'],
  ['int', '-2147483648'],
  ['bigint', '9007199254740993'],
  ['decimal(38,19)', '1234567890123456789.0123456789012345678'],
  ['decimal(38,19)', '730450.0000000000000000000'],
  ['decimal(28,8)', '-12345678901234567890.12345678'],
  ['numeric(5,2)', '-0.01'],
  ['money', '7.0049'],
  ['money', '2.2900'],
  ['money', '922337203685477.5807'],
  ['smallmoney', '-214748.3648'],
  ['real', '0.1'],
  ['float', '-1.7976931348623157e+308'],
  ['date', '0001-01-01'],
  ['time(3)', '23:59:59.999'],
  ['smalldatetime', '2079-06-06 23:59:00'],
  ['datetime', '1753-01-01 12:34:56.003'],
  ['datetime2(6)', '2026-03-08 02:30:00.765432'],
  ['datetimeoffset(0)', '2026-06-01 01:15:00 +05:45'],
  ['uniqueidentifier', '00112233-4455-6677-8899-AABBCCDDEEFF'],
  ['char(4)', 'café'],
  ['varchar(10)', '€ “q”'],
  ['varchar(max)', ''],
  ['nchar(2)', '東京'],
  ['nvarchar(20)', 'سلام 東京 😀'],
  ['nvarchar(max)', 'Αθήνα'],
];

const OTHERS = [
  ['datetime', '9999-12-31 23:59:59.997'], // Babelfish stores this parameter as .996, and the literal as .997
  ['text', 'café'],
  ['ntext', '東京'],
  ['xml', '<a b="1">é</a>'],
  ['binary(2)', binary('00FF')],
  ['varbinary(8)', binary('')],
  ['varbinary(max)', binary('010203')],
  ['image', binary('FFD8')],
  ['geometry', binary('00000000010C000000000000F03F0000000000000040')],
  ['geography', binary('E6100000010C0000000000C047400000000000905EC0')],
];

it.each([...COMPARABLE, ...OTHERS])('reads back the %s that it stored', async (declaration, value) => {
  expect(await store(declaration, value)).toEqual(value);
});

it.each([...COMPARABLE, ...OTHERS])('stores NULL as %s', async (declaration, _value) => {
  expect(await store(declaration, null)).toBeNull();
});

it.each(COMPARABLE)('sends the %s that the server itself makes of %s', async (declaration, value) => {
  const select = `CASE WHEN c = CAST(N'${value}' AS ${declaration}) THEN 'same' ELSE 'different' END`;
  expect(await store(declaration, value, { select })).toBe('same');
});

it.each([
  ['Polish_CI_AS', 'Zażółć gęślą'],
  ['Cyrillic_General_CI_AS', 'Привет'],
  ['Greek_CI_AS', 'Καλημέρα'],
  ['Turkish_CI_AS', 'ığş'],
  ['Hebrew_CI_AS', 'שלום'],
  ['Arabic_CI_AS', 'سلام'],
  ['Estonian_CI_AS', 'šžõ'],
  ['Vietnamese_CI_AS', 'ơưđ'],
  ['Thai_CI_AS', 'สวัสดี'],
  ['Japanese_CI_AS', '日本語ｶﾅ'],
  ['Chinese_PRC_CI_AS', '你好'],
  ['Korean_Wansung_CI_AS', '안녕'],
])('reads varchar in the collation %s', async (collation, text) => {
  expect(await store('nvarchar(40)', text, { column: `varchar(40) COLLATE ${collation}` })).toBe(text);
});

it('stores and reads 50 MB of varbinary(max)', async () => {
  const blob = new Uint8Array(Buffer.alloc(50 * 1024 * 1024, 'a pattern of 29 bytes, or so.'));
  expect(Buffer.compare(await store('varbinary(max)', blob), blob)).toBe(0);
});

it('decodes each cell of a sql_variant column by its own base type', async () => {
  const rows = await scratch.run(`
    SELECT CAST(N'abc' AS sql_variant)
    UNION ALL SELECT CAST(12 AS sql_variant)
    UNION ALL SELECT CAST(CAST(1.50 AS decimal(5, 2)) AS sql_variant)`);
  expect(rows).toEqual([['abc'], ['12'], ['1.50']]);
});

itExceptOn({ Babelfish: 'keeps six digits' })('keeps the seventh digit of a datetime2', async () => {
  expect(await store('datetime2(7)', '2026-03-08 02:30:00.7654321')).toBe('2026-03-08 02:30:00.7654321');
});

itExceptOn({ Babelfish: 'takes no sql_variant parameter' })('stores text in a sql_variant', async () => {
  expect(await store('sql_variant', '東京')).toBe('東京');
});

itExceptOn({ Babelfish: 'has no hierarchyid' })('reads a hierarchyid as bytes, and the column after it', async () => {
  expect(await scratch.run("SELECT hierarchyid::Parse('/2/5/') AS node, 9 AS n")).toEqual([[binary('6C60'), '9']]);
});

itExceptOn({ Babelfish: 'sends a malformed token for it' })('reads an xml output parameter', async () => {
  const parameters = [{ name: '@x', type: { name: 'xml' }, value: null, output: true }];
  const events = await eventsOf(await scratch.connect(), [{ sql: "SET @x = N'<a/>'", parameters }]);
  expect(events).toContainEqual(expect.objectContaining({ kind: 'output', value: '<a/>' }));
});

itExceptOn({ Babelfish: 'speaks only English' })('sends April as April when the language is German', async () => {
  const client = await scratch.connect();
  await rowsOf(client, 'SET LANGUAGE German');
  const calls = ['2026-04-03', '2026-04-23'].map((value) => ({
    sql: 'SELECT MONTH(@day)',
    parameters: [{ name: '@day', type: { name: 'datetime' }, value }],
  }));
  expect(await rowsOf(client, calls)).toEqual([['4'], ['4']]);
});
