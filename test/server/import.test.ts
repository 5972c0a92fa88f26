import { describeImporting, importsIn } from '@test/import/importingContract';
import { csvOf } from '@test/support/importing';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const tables = setUpScratchTables('imports');
const { create, schema } = tables;
const { run, prepare, exported } = importsIn(tables);

describeImporting(tables, itExceptOn);

// What the demo server cannot run.

/** The first batch takes two statements, and its seventh row has n = 0. */
const FILE = csvOf('id,n,a,b,c', 501, (id) => `${id},${id === 7 ? 0 : 1},1,1,1`);
const columnsWith = (rule = '') => `id int PRIMARY KEY, n int ${rule}, a int, b int, c int`;

it('keeps a check constraint in force', async () => {
  const { plan, count } = await prepare(columnsWith('CHECK (n > 0)'), FILE);
  expect(await run(plan)).toMatchObject({ inserted: 1, failed: 500 });
  expect(await count()).toBe(1);
});

it('fires a trigger, and does not count its rows', async () => {
  const audit = await create('id int');
  const { plan, quoted } = await prepare(columnsWith(), FILE);
  await schema.run(`
    CREATE TRIGGER ${schema.quoted}.audited ON ${quoted} AFTER INSERT
    AS INSERT INTO ${audit.quoted} SELECT id FROM inserted UNION ALL SELECT id FROM inserted`);
  expect(await run(plan)).toMatchObject({ inserted: 501, failed: 0 });
  expect(await schema.run(`SELECT COUNT(*) FROM ${audit.quoted}`)).toEqual([['1002']]);
});

it.each([
  ['throws', "THROW 50000, 'No zeros.', 1;"],
  ['raises', "RAISERROR ('No zeros.', 16, 1);"],
  ['rolls back', "RAISERROR ('No zeros.', 16, 1); ROLLBACK TRANSACTION;"],
])('leaves no row of a batch whose trigger %s', async (name, refusal) => {
  const { plan, quoted, count } = await prepare(columnsWith(), FILE);
  await schema.run(`
    CREATE TRIGGER ${schema.quoted}.[${name}] ON ${quoted} AFTER INSERT
    AS IF EXISTS (SELECT * FROM inserted WHERE n = 0) BEGIN ${refusal} END`);
  expect(await run(plan)).toMatchObject({ inserted: 1, failures: [{ message: expect.stringContaining('No zeros.') }] });
  expect(await count()).toBe(1);
});

itExceptOn({ Babelfish: 'has no IGNORE_DUP_KEY' })('fails a batch from which an index drops rows', async () => {
  const { plan } = await prepare('id int PRIMARY KEY WITH (IGNORE_DUP_KEY = ON)', 'id\n1\n1');
  expect(await run(plan)).toMatchObject({ inserted: 0, failed: 2 });
});

const EVERY_TYPE = {
  bit: '1',
  tinyint: '255',
  smallint: '-32768',
  int: '2147483647',
  bigint: '9007199254740993',
  'decimal(38,19)': '1234567890123456789.0123456789012345678',
  'numeric(5,3)': '1.234',
  money: "'922337203685477.5807'",
  smallmoney: '-7.0049',
  real: '0.1',
  float: '0.30000000000000004',
  date: "'0001-01-01'",
  'time(6)': "'23:59:59.999999'",
  smalldatetime: "'2026-04-03T09:15:00'",
  datetime: "'2026-04-03T09:15:07'",
  'datetime2(6)': "'2026-03-08 02:30:00.765432'",
  'datetimeoffset(0)': "'2026-06-01 09:15:00 +05:45'",
  'char(3)': "'a'",
  'varchar(9)': "N'é €'",
  text: "'it''s'",
  'nchar(3)': "N'東'",
  'nvarchar(max)': "N'سلام 🌲'",
  ntext: "N'=1'",
  xml: "'<a>1</a>'",
  'binary(2)': '0x00FF',
  'varbinary(max)': '0x',
  image: '0x01',
  uniqueidentifier: "'00112233-4455-6677-8899-AABBCCDDEEFF'",
  geometry: 'geometry::Point(1, 2, 4326)',
  geography: 'geography::Point(60, 10, 4326)',
};

it.each([
  ['csv', true],
  ['sqlite', false],
])('brings every type back unchanged from a %s export', async (format, raw) => {
  const types = Object.keys(EVERY_TYPE);
  const columns = `id int PRIMARY KEY, ${types.map((type, at) => `c${at} ${type} NULL`)}`;
  const original = await create(columns, `(1, ${Object.values(EVERY_TYPE)})`);
  await original.insert({ id: '2' });

  const copy = await prepare(columns, await exported(original.table, { format, raw }));
  expect((await run(copy.plan)).failures).toEqual([]);

  const rowsIn = ({ quoted }) => schema.run(`SELECT * FROM ${quoted} ORDER BY id`);
  expect(await rowsIn(copy)).toEqual(await rowsIn(original));
});
