import { RowFetch } from '@core/services/charts/RowFetch';
import type { Services } from '@core/services/createServices';
import { saveConnectionFile } from '@dev/probe/connectionFile';
import { createProbeServices } from '@dev/probe/probeServices';
import { saveChart, valuesOf } from '@test/support/saveChart';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchSchema } from './support/scratchSchema';

const schema = setUpScratchSchema('charts');
const numbers = `${schema.quoted}.numbers`;
const log = `${schema.quoted}.log`;
let services: Services;
let connectionId: string;

beforeAll(async () => {
  const values = Array.from({ length: 400 }, (_, at) => `(${at + 1})`).join();
  await schema.run(`CREATE TABLE ${numbers} (n int PRIMARY KEY); CREATE TABLE ${log} (n int)`);
  await schema.run(`INSERT ${numbers} VALUES ${values}`);
});

beforeEach(async () => {
  await schema.run(`DELETE ${log}`);
  services = createProbeServices();
  connectionId = await saveConnectionFile(services, process.env.CULVERT_TEST_SERVER);
});

async function refreshTogether(...queries: string[]) {
  for (const sql of queries) await saveChart(services, connectionId, sql);
  await services.charts.refreshAll();
  return (await services.charts.list()).records;
}

async function callOf(name: string, body: string) {
  await schema.run(`CREATE PROCEDURE ${schema.quoted}.${name} AS BEGIN ${body} END`);
  return `EXEC ${schema.quoted}.${name}`;
}

it('charts what a procedure wrote, and rolls it back before the next chart', async () => {
  const count = `SELECT COUNT(*) AS n FROM ${log}`;
  const call = await callOf('writes', `INSERT ${log} VALUES (1); ${count};`);
  expect((await refreshTogether(call, call)).map(valuesOf)).toEqual([['1'], ['1']]);
  expect(await schema.run(count)).toEqual([['0']]);
});

it.each([
  ['commits a transaction of its own', `BEGIN TRAN; INSERT ${log} VALUES (1); COMMIT;`],
  ['commits once too often', `INSERT ${log} VALUES (1); COMMIT;`],
  ['writes after a rollback', `ROLLBACK; INSERT ${log} VALUES (1);`],
  ['fails after writing', `INSERT ${log} VALUES (1); RAISERROR('no', 16, 1);`],
])('keeps nothing of a procedure that %s', async (name, body) => {
  const [chart] = await refreshTogether(await callOf(name.replaceAll(' ', '_'), `${body} SELECT 1 AS n;`));
  expect(chart.data ?? chart.failure.wasCostly).toBeTruthy();
  expect(await schema.run(`SELECT n FROM ${log}`)).toEqual([]);
});

it.each([
  ['commits every transaction', `INSERT ${log} VALUES (1); WHILE @@TRANCOUNT > 0 COMMIT;`],
  ['commits after a rollback', `ROLLBACK; INSERT ${log} VALUES (1); COMMIT;`],
  ['turns implicit transactions off', `ROLLBACK; SET IMPLICIT_TRANSACTIONS OFF; INSERT ${log} VALUES (1);`],
  ['commits and begins again', `INSERT ${log} VALUES (1); COMMIT; COMMIT; WHILE @@TRANCOUNT < 2 BEGIN TRAN;`],
  [
    'commits and sends too many rows',
    `INSERT ${log} VALUES (1); COMMIT; COMMIT; SELECT a.n FROM ${numbers} a CROSS JOIN ${numbers} b;`,
  ],
])('tells of the write of a procedure that %s', async (name, body) => {
  const [chart] = await refreshTogether(await callOf(name.replaceAll(' ', '_'), `${body} SELECT 1 AS n;`));
  expect(await schema.run(`SELECT n FROM ${log}`)).toEqual([['1']]);
  expect(chart.failure?.message).toContain('may have been kept');
});

it.each([
  ['raises', "RAISERROR('no', 16, 1)"],
  ['throws', "THROW 50000, 'no', 1"],
])('gives only the error that a procedure %s inside the transaction', async (name, statement) => {
  const [chart] = await refreshTogether(await callOf(name, `INSERT ${log} VALUES (1); ${statement};`));
  expect(chart.failure.message).toBe('no');
});

it.each([
  ['SET', 'SET ROWCOUNT 1; SELECT 1 AS n', `SELECT n FROM ${numbers} WHERE n <= 2 ORDER BY n`],
  [
    'temporary table',
    'SELECT 1 AS n INTO #t; SELECT n FROM #t',
    `SELECT n INTO #t FROM ${numbers} WHERE n <= 2; SELECT n FROM #t ORDER BY n`,
  ],
])('keeps one chart’s %s from the next', async (_name, first, second) => {
  expect((await refreshTogether(first, second)).map(valuesOf)).toEqual([['1'], ['1', '2']]);
});

itExceptOn({ Azure: 'has one database' })('keeps one chart’s USE from the next', async () => {
  const charts = await refreshTogether('USE master\nGO\nSELECT 1 AS n', `SELECT n FROM ${numbers} WHERE n = 2`);
  expect(charts.map(valuesOf)).toEqual([['1'], ['2']]);
});

it.each([
  'SELECT FROM',
  'SELECT n FROM missing',
  `SELECT 1 / (n - 300) AS n FROM ${numbers}`,
  "SELECT CAST('x' AS int) AS n",
])('gives the next chart its own rows after %j fails', async (sql) => {
  const [first, second] = await refreshTogether(sql, 'SELECT 7 AS n');
  expect([first.data, first.failure.wasCostly, valuesOf(second)]).toEqual([undefined, true, ['7']]);
});

itExceptOn({ Babelfish: 'has no WAITFOR, and ignores NOWAIT' })(
  'gets a chart’s few rows while the query behind it is still running',
  async () => {
    const stop = new AbortController();
    const settle = jest.fn(() => stop.abort());
    const jobs = ['SELECT 7', "WAITFOR DELAY '00:00:08'"].map((sql) => ({
      sql,
      setIndex: 0,
      callsProcedure: false,
      settle,
    }));
    await new RowFetch({ connect: () => schema.connect(), now: () => new Date() }, jobs).run(6000, stop.signal);
    expect(settle.mock.calls).toMatchObject([[{ set: { rows: [['7']] } }], [{ error: { code: 'timeout' } }]]);
  },
);

it('stops at 100,000 rows and goes on to the next chart', async () => {
  const [first, second] = await refreshTogether(
    `SELECT a.n FROM ${numbers} a CROSS JOIN ${numbers} b`,
    'SELECT 7 AS n',
  );
  expect(first.data.model.notes).toContainEqual(expect.objectContaining({ kind: 'truncated' }));
  expect(valuesOf(second)).toEqual(['7']);
});

itExceptOn({ Babelfish: 'cannot change it inside a transaction' })(
  'runs a query that sets its own isolation level',
  async () => {
    const [chart] = await refreshTogether(
      `SET TRANSACTION ISOLATION LEVEL READ UNCOMMITTED; SELECT MAX(n) AS n FROM ${numbers}`,
    );
    expect(chart.failure ?? valuesOf(chart)).toEqual(['400']);
  },
);
