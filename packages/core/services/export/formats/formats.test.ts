import { parseSqlType } from '@core/ports/values/parseSqlType';
import { createServices } from '@core/services/createServices';
import { unguardFormula } from '@core/values/formulaGuard';
import { exportReaders, readXml } from '@test/support/exportReaders';
import { tableOf } from '@test/support/importing';
import { createTestPorts } from '@test/support/testPorts';
import { strFromU8, unzipSync } from 'fflate';
import { FORMATS } from '.';

const ALL = Object.keys(FORMATS);
const TEXT = 'nvarchar(max)';

const column = (name, type = TEXT) => ({ name, type: parseSqlType(type) });
const oneColumn = (type, ...values) => ({ columns: [column('v', type)], rows: values.map((value) => [value]) });

async function write(format, set, { raw = false, name = 'Results' } = {}) {
  const ports = createTestPorts();
  await createServices(ports).exports.shareRows(name, set, { format, raw });
  return ports.files.shared[0].bytes;
}

const writeText = async (...args) => Buffer.from(await write(...args)).toString();
const readBack = async (format, ...args) => exportReaders[format](await write(format, ...args));
const readValue = async (format, type, value) => (await readBack(format, oneColumn(type, value)))[1][0];

describe.each(ALL)('%s', (format) => {
  it('keeps four values under repeated and missing names', async () => {
    const set = { columns: ['id', 'id', '', ''].map((name) => column(name)), rows: [['10', '20', '30', '40']] };
    expect(await readBack(format, set)).toEqual([['id', 'id_2', 'Column3', 'Column4'], set.rows[0]]);
  });

  it.each(['NULL', 'a,"b"\r\nc\rd;\te', ' </td><&amp;]]> ', 'سلام 東京 🙂 \ufffd\u0080'])(
    'keeps the text %j',
    async (text) => {
      expect(await readValue(format, TEXT, text)).toBe(text);
    },
  );

  it.each([
    ['decimal(38,19)', '1234567890123456789.0123456789012345678'],
    ['money', '922337203685477.5807'],
    ['bigint', '-9007199254740993'],
    ['datetime2(7)', '2026-03-08 02:30:00.7654321'],
    ['datetimeoffset(0)', '2026-06-01 09:15:00 +05:45'],
  ])('keeps every digit of a %s', async (type, value) => {
    expect(String(await readValue(format, type, value))).toBe(value);
  });

  it('keeps each value of a sql_variant exact', async () => {
    const set = oneColumn('sql_variant', '007', '1.50', '-1.5e-7', '9007199254740993', '2026-03-08 02:30:00.7654321');
    expect((await readBack(format, set)).slice(1)).toEqual(set.rows);
  });

  it('keeps every row of a grid that takes many writes', async () => {
    const values = Array.from({ length: 21_000 }, (_, at) => `row ${at}`);
    const rows = await readBack(format, { columns: [column('v')], rows: values.map((value) => [value]) });
    expect(rows.slice(1).join()).toBe(values.join());
  });

  it.each(['Q1.Plan]b "<x>"', 'sqlite_master', 'dataroot'])('takes a table named %s', async (name) => {
    expect(await readBack(format, oneColumn(TEXT, 'a'), { name })).toEqual([['v'], ['a']]);
  });
});

it.each(ALL.filter((format) => format !== 'xlsx'))('tells NULL from empty text in %s', async (format) => {
  const set = { columns: [column('a'), column('b')], rows: [[null, '']] };
  expect((await readBack(format, set))[1]).toEqual([null, '']);
});

it.each(ALL.filter((format) => format !== 'xml'))('keeps markup and quotes in a name in %s', async (format) => {
  const name = `<b>"it's", &`;
  expect(await readBack(format, { columns: [column(name)], rows: [['a']] })).toEqual([[name], ['a']]);
});

it.each([
  ['xml', 'x\u0007', 'the character U+0007'],
  ['html', 'x\0', 'the character U+0000'],
  ['csv', 'x\ud83d', 'the character U+D83D'],
  ['sqlite', 'x\ud83d', 'the character U+D83D'],
])('names the cell that %s cannot hold', async (format, text, what) => {
  await expect(write(format, oneColumn(TEXT, 'fine', text))).rejects.toThrow(`Row 2 of the column v has ${what}`);
});

describe('CSV', () => {
  it('spells NULL, empty text, the word and a mixed value apart', async () => {
    const text = await writeText('csv', oneColumn(TEXT, null, '', 'NULL', 'a,"b"\nc'));
    expect(text).toBe('\ufeffv\r\n\r\n""\r\nNULL\r\n"a,""b""\nc"\r\n');
  });

  it.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '\t=1', ' =1', "'=1"])('guards %j reversibly', async (text) => {
    const guarded = await readValue('csv', TEXT, text);
    expect([guarded, unguardFormula(guarded)]).toEqual([`'${text}`, text]);
  });

  it('guards a name', async () => {
    expect(await readBack('csv', { columns: [column('=1+1')], rows: [] })).toEqual([["'=1+1"]]);
  });

  it.each(['decimal(5,2)', TEXT])('leaves a negative number in a %s column alone', async (type) => {
    expect(await readValue('csv', type, '-1.50')).toBe('-1.50');
  });

  it('leaves the mark and the guard out of raw values', async () => {
    expect(await writeText('csv', oneColumn(TEXT, '=1+1'), { raw: true })).toBe('v\r\n=1+1\r\n');
  });
});

it.each([
  ['json', 'int', '7', 7],
  ['json', 'bit', '0', false],
  ['json', 'bigint', '7', '7'],
  ['json', TEXT, '\0\u0007\ud83d', '\0\u0007\ud83d'],
  ['json', 'varbinary(2)', Uint8Array.of(0, 255), '0x00FF'],
  ['sqlite', 'bigint', '9223372036854775807', 2n ** 63n - 1n],
  ['sqlite', 'decimal(5,2)', '1.50', '1.50'],
  ['sqlite', 'float', '-1.7976931348623157e+308', -Number.MAX_VALUE],
  ['sqlite', 'float', '3', 3],
  ['sqlite', 'varbinary(2)', new Uint8Array(), new Uint8Array()],
  ['xlsx', 'bigint', '410000000000001', 410000000000001],
  ['xlsx', 'bigint', '4100000000000017', '4100000000000017'],
  ['xlsx', 'decimal(38,19)', '730450.0000000000000000000', 730450],
  ['xlsx', 'float', '1.5e-7', 1.5e-7],
  ['xlsx', 'bit', '1', true],
  ['xlsx', 'date', '2026-02-01', new Date('2026-02-01')],
  ['xlsx', 'datetime', '2026-03-08 02:30:00.500', new Date('2026-03-08T02:30:00.500Z')],
  ['xlsx', 'date', '1899-12-31', '1899-12-31'],
  ['xlsx', TEXT, '=1+1', '=1+1'],
  ['xlsx', TEXT, '007', '007'],
  ['xml', 'date', '2026-02-01', '2026-02-01T00:00:00'],
  ['xml', 'varbinary(2)', Uint8Array.of(0, 255), 'AP8='],
])('%s stores the %s %j in a type that holds it', async (format, type, value, stored) => {
  expect(await readValue(format, type, value)).toEqual(stored);
});

describe('SQLite', () => {
  it('keeps the text after a U+0000', async () => {
    const bytes = await write('sqlite', oneColumn(TEXT, 'a\0b'));
    expect((await exportReaders.sqlite(bytes, 'SELECT typeof(v), hex(v) FROM Results'))[1]).toEqual(['text', '610062']);
  });

  it('tells the bytes in a sql_variant from text that spells them', async () => {
    const bytes = await write('sqlite', oneColumn('sql_variant', Uint8Array.of(0x1f), new Uint8Array(), '0x1F', null));
    const rows = await exportReaders.sqlite(bytes, 'SELECT quote(v) FROM Results');
    expect(rows.slice(1).flat()).toEqual(["X'1F'", "X''", "'0x1F'", 'NULL']);
  });

  it('declares what each column was on the server', async () => {
    const bytes = await write('sqlite', oneColumn('decimal(19,4)'));
    const [, [declared]] = await exportReaders.sqlite(bytes, "SELECT type FROM pragma_table_info('Results')");
    expect(declared).toBe('decimal(19,4) TEXT');
  });
});

describe('Excel', () => {
  it.each([
    ['x\u0007<&>', 'x_x0007_<&>'],
    ['_x0041_', '_x005F_x0041_'],
    ['', ''],
  ])('stores %j as %j', async (text, stored) => {
    const parts = unzipSync(await write('xlsx', oneColumn(TEXT, text)));
    expect(readXml(strFromU8(parts['xl/sharedStrings.xml']))('t')[1].text).toBe(stored);
  });

  it('places cells past column Z, around NULLs', async () => {
    const row = Array.from({ length: 704 }, (_, at) => (at % 2 ? String(at) : null));
    expect((await readBack('xlsx', { columns: row.map(() => column('')), rows: [row] }))[1]).toEqual(row);
  });

  it('reports a text that is too long for a cell', async () => {
    await expect(write('xlsx', oneColumn(TEXT, 'a'.repeat(32_768)))).rejects.toThrow(/Row 1 .* more than 32,767/);
  });
});

describe('Access XML', () => {
  it('escapes names as Access does', async () => {
    const [names] = await readBack('xml', { columns: ['1st <a>', '_x0020_'].map((name) => column(name)), rows: [] });
    expect(names).toEqual(['_x0031_st_x0020__x003C_a_x003E_', '_x005F_x0020_']);
  });

  it.each([
    ['int', 'longinteger'],
    ['bigint', 'text'],
    ['decimal(28,2)', 'decimal'],
    ['decimal(29,2)', 'text'],
    ['nvarchar(256)', 'memo'],
  ])('declares %s as %s in its schema', async (type, jetType) => {
    const [field] = readXml(await writeText('xml', oneColumn(type)))('xsd:sequence')[1].childNodes;
    expect(field.attributes['od:jetType']).toBe(jetType);
  });
});

it.each([false, true])('keeps a row of NULLs through a CSV and its import when raw is %s', async (raw) => {
  const rows = [
    [null, null],
    ['oak', ''],
    [null, null],
  ];
  const file = await write('csv', { columns: [column('name'), column('note')], rows }, { raw });
  expect((await tableOf(file)).rows).toEqual(rows);
});
