import { sqlJsSqlite } from '@dev/standIns/sqlJsSqlite';
import { openFile, tableOf } from '@test/support/importing';
import { exactValue } from './openAccess';
import { MAX_CSV_BYTES, MAX_DATABASE_BYTES, openSource } from './openSource';

async function sqliteFile(sql) {
  const pieces = [];
  const database = await sqlJsSqlite.create();
  database.execute(sql);
  database.copyTo((bytes) => pieces.push(Buffer.from(bytes)));
  database.close();
  return Buffer.concat(pieces);
}

it.each([
  ['big.csv', MAX_CSV_BYTES, '50 MB'],
  ['big.accdb', MAX_DATABASE_BYTES, '100 MB'],
])('refuses %s past its limit without reading it', async (name, limit, words) => {
  const read = () => Promise.reject(new Error('It was read.'));
  await expect(openSource({ name, size: limit + 1, read }, sqlJsSqlite)).rejects.toThrow(`limit of ${words}`);
});

it.each([
  ['empty.csv', '', 'is empty'],
  ['workbook.csv', 'PK\x03\x04', 'is not a CSV, SQLite or Access file'],
  ['rows.json', '[1, 2]', 'is not a CSV, SQLite or Access file'],
  ['rows.txt', '[\n  {\n    "id": 1\n  }\n]', 'is not a CSV, SQLite or Access file'],
  ['download.csv', '<!DOCTYPE html>\n<p>Sign in</p>', 'is not a CSV, SQLite or Access file'],
  ['old workbook.csv', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'is not a CSV, SQLite or Access file'],
  ['locked.sqlite', 'scrambled', 'is encrypted, damaged or not a database'],
  ['cut.db', 'SQLite format 3\0 and no more', 'is damaged'],
  ['hollow.mdb', '\0\x01\0\0Standard Jet DB'.padEnd(4096, '\0'), 'is damaged'],
])('says what is wrong with %s', async (name, content, problem) => {
  await expect(openFile(content, name)).rejects.toThrow(`${name} ${problem}`);
});

describe('a SQLite file', () => {
  it('offers its own tables, whatever the file is called', async () => {
    const file = await sqliteFile(`
      CREATE TABLE "it""s" (id INTEGER PRIMARY KEY AUTOINCREMENT);
      CREATE TABLE b (n);
      CREATE VIEW v AS SELECT 1`);
    expect((await openFile(file, 'backup')).tableNames).toEqual(['b', 'it"s']);
  });

  it.each([
    ['INTEGER', '9223372036854775807', 'bigint', '9223372036854775807'],
    ['REAL', '0.1 + 0.2', 'float', '0.30000000000000004'],
    ['TEXT', "'a' || char(0) || '東'", 'nvarchar(50)', 'a\0東'],
    ['TEXT', "''", 'nvarchar(50)', ''],
    ['TEXT', "'1,234'", 'nvarchar(50)', '1,234'],
    ['DATETIME', "'2026-04-03T09:15:00'", 'datetime2(0)', '2026-04-03 09:15:00'],
    ['INTEGER', "'seven'", 'nvarchar(50)', 'seven'],
    ['BLOB', "x'00ff'", 'varbinary(max)', Uint8Array.of(0, 255)],
    ['"money TEXT"', "'7.0049'", 'money', '7.0049'],
  ])('gives the %s value %s as %s', async (declared, literal, type, value) => {
    const file = await sqliteFile(`CREATE TABLE t ("a""b" ${declared}); INSERT INTO t VALUES (${literal}), (NULL)`);
    expect(await tableOf(file)).toEqual({ names: ['a"b'], types: [type], rows: [[value], [null]] });
  });

  it('gives text that is stored as UTF-16', async () => {
    const file = await sqliteFile("PRAGMA encoding = 'UTF-16be'; CREATE TABLE t AS SELECT 'Αθήνα' AS city");
    expect((await tableOf(file)).rows).toEqual([['Αθήνα']]);
  });

  it('gives each row of a long table once', async () => {
    const file = await sqliteFile(`
      CREATE TABLE t AS WITH RECURSIVE c(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM c LIMIT 3000) SELECT n FROM c`);
    expect((await tableOf(file)).rows.map(Number)).toEqual([...Array(3000).keys()]);
  });
});

it('reads the Access date -1.25 as six in the morning of the day before day zero', () => {
  const asTheReaderGivesIt = new Date(Date.UTC(1899, 11, 30) - 1.25 * 86_400_000);
  expect(exactValue('datetime', asTheReaderGivesIt)).toBe('1899-12-29 06:00:00.000');
});
