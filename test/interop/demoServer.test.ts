import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, formatSqlType, type SqlType } from '@core/ports/sqlType';
import { fetchReply } from '@core/results/fetchReply';
import { type DemoServer, startDemoServer } from '@dev/demoServer';
import { connectTedious } from '@dev/demoServer/tediousPeer';
import { demoLogin } from '@dev/logins';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { TdsClient } from '@modules/sql-driver';

const SAMPLES = 'SELECT * FROM ops.TypeSamples ORDER BY SampleId';

let server: DemoServer;
let client: TdsClient;
let folder: string;

async function connect(encrypt: boolean) {
  const connected = new TdsClient(createNodeNetwork({ trustedCertificates: [server.certificate] }));
  await connected.connect({ ...demoLogin, host: '127.0.0.1', port: server.port, encrypt, trustCert: false });
  return connected;
}

const read = async (sql: string, from = client) => (await fetchReply(from, sql)).resultSets[0];

beforeAll(async () => {
  server = await startDemoServer();
  client = await connect(true);
  folder = mkdtempSync(path.join(tmpdir(), 'culvert-freetds-'));
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

function toDate(text: string, type: SqlType) {
  const [date, time = '00:00', offset = 'Z'] = (type.name === 'time' ? `1970-01-01 ${text}` : text).split(' ');
  return new Date(`${date}T${time}${offset}`);
}

describe('our driver', () => {
  it('logs in with only the login encrypted', async () => {
    expect((await read('SELECT 1 AS n', await connect(false))).rows).toEqual([['1']]);
  });

  it('reads values that no JavaScript number or Date can hold', async () => {
    const { rows } = await read(
      'SELECT BigInt, Decimal, DateTime2, DateTimeOffset FROM ops.TypeSamples WHERE SampleId = 3',
    );
    expect(rows[0]).toEqual([
      '9007199254740993',
      '1234567890123456789.0123456789012345678',
      '2026-03-08 02:30:00.7654321',
      '2026-06-01 09:15:00.0000000 +05:45',
    ]);
  });

  it('gets the types that charts choose their axes from', async () => {
    const { columns } = await read('SELECT Month, Orders, Revenue FROM dbo.MonthlySales');
    expect(columns.map(({ type }) => formatSqlType(type))).toEqual(['date', 'int', 'decimal(38,2)']);
  });

  it('gets every value back that it sends as a parameter, with a call for each row in one request', async () => {
    const { columns, rows } = await read(SAMPLES);
    const sql = `SELECT ${columns.map(({ name }) => `@${name}`).join(', ')}`;
    const calls = rows.map((row) => ({
      sql,
      parameters: columns.map(({ name, type }, index) => ({ name: `@${name}`, type, value: row[index] })),
    }));
    const { resultSets } = await fetchReply(client, calls);
    expect(resultSets.flatMap((resultSet) => resultSet.rows)).toEqual(rows);
  });
});

describe('tedious', () => {
  /** tedious reads decimals as numbers and times as Dates, so our exact text is rounded to match. */
  function asTediousReads(value: SqlValue, type: SqlType) {
    if (typeof value !== 'string') return value && Buffer.from(value);
    const family = familyOf(type);
    if (family === 'bit') return value === '1';
    if (family === 'date' || family === 'time') return toDate(value, type);
    const isNumber = ['integer', 'decimal', 'float', 'variant'].includes(family) && !Number.isNaN(Number(value));
    if (!isNumber || type.name === 'bigint') return value;
    return type.name === 'real' ? Math.fround(Number(value)) : Number(value);
  }

  it.each([SAMPLES, 'SELECT * FROM dbo.Orders', 'SELECT * FROM dbo.Products'])(
    'reads the same values as our driver from %s',
    async (sql) => {
      const { columns, rows } = await read(sql);
      const expected = rows.map((row) => row.map((value, index) => asTediousReads(value, columns[index].type)));
      expect(await (await connectTedious(server)).rows(sql)).toEqual(expected);
    },
  );
});

describe('FreeTDS', () => {
  async function tsql(sql: string, encryption = 'require') {
    const configuration = path.join(folder, 'freetds.conf');
    const settings = ['host = 127.0.0.1', `port = ${server.port}`, 'tds version = 7.4', `encryption = ${encryption}`];
    writeFileSync(configuration, ['[demo]', ...settings, 'client charset = UTF-8', ''].join('\n'));
    const running = promisify(execFile)(
      'tsql',
      ['-S', 'demo', '-U', demoLogin.user, '-P', demoLogin.password, '-o', 'fhq'],
      {
        env: { ...process.env, FREETDSCONF: configuration, LC_ALL: 'C.UTF-8' },
      },
    );
    running.child.stdin?.end(`${sql}\ngo\nexit\n`);
    return (await running).stdout;
  }

  it.each(['require', 'request', 'off'])('logs in with encryption = %s', async (encryption) => {
    expect(await tsql('SELECT DB_NAME()', encryption)).toBe('shop\n');
  });

  it.each([
    'Bit, TinyInt, SmallInt, Int, BigInt',
    'Decimal, Numeric, SmallMoney, Money',
    'Char, VarChar, VarCharMax, Text',
    'NChar, NVarChar, NVarCharMax, NText, Xml',
    'Binary, VarBinary, VarBinaryMax, Image',
    // tsql prints nothing for a CLR type.
    'CAST(Geometry AS varbinary(max)), CAST(Geography AS varbinary(max))',
    'UniqueIdentifier',
  ])('reads the same text as our driver from %s', async (columns) => {
    const sql = SAMPLES.replace('*', columns);
    const printed = (value: SqlValue) =>
      typeof value === 'string' ? value : value && Buffer.from(value).toString('hex');
    const lines = (await read(sql)).rows.map((row) => `${row.map((value) => printed(value) ?? 'NULL').join('\t')}\n`);
    expect(await tsql(sql)).toBe(lines.join(''));
  });

  // One row at a time, because FreeTDS 1.3 garbles a variant that follows one holding text.
  it.each([1, 2, 3])('reads the same sql_variant as our driver from row %i', async (id) => {
    const sql = `SELECT Variant FROM ops.TypeSamples WHERE SampleId = ${id}`;
    expect(await tsql(sql)).toBe(`${(await read(sql)).rows[0][0]}\n`);
  });

  // tsql prints a date as `Feb 29 2024 12:34PM`.
  it.each(['Date', 'SmallDateTime', 'DateTime', 'DateTime2'])(
    'reads the same minute as our driver from %s',
    async (column) => {
      const sql = `SELECT ${column} FROM ops.TypeSamples WHERE SampleId = 3`;
      const { columns, rows } = await read(sql);
      const printed = new Date((await tsql(sql)).replace(/([AP]M)\n/, ' $1 UTC'));
      expect(printed.getTime()).toBe(toDate(String(rows[0][0]), columns[0].type).setUTCSeconds(0, 0));
    },
  );
});
