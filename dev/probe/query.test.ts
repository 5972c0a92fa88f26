import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpDemoServer } from '@test/support/demoServer';
import { sqlOf } from '@test/support/tds/requests';
import { type Script, startScriptedServer } from '@test/support/tds/scriptedServer';
import { selectInts } from '@test/support/tds/tokens';
import { demoLogin } from '../logins';
import { LOOPBACK } from '../network/listenOnLoopback';
import { runProbe } from './runProbe';

const demo = setUpDemoServer();
const folder = mkdtempSync(path.join(tmpdir(), 'culvert-probe-'));
const file = path.join(folder, 'connection.json');

afterAll(() => rmSync(folder, { recursive: true }));

function query(sql: string, settings = {}) {
  writeFileSync(file, JSON.stringify({ host: LOOPBACK, port: demo.port, trustCert: true, ...demoLogin, ...settings }));
  return runProbe(['query', file, sql]);
}

async function queryScriptedServer(sql: string, script?: Script) {
  const server = await startScriptedServer(script);
  const outcome = await query(sql, { ...server.address, encrypt: false });
  await server.close();
  return { ...outcome, requests: server.requests };
}

it('prints every result set and message', async () => {
  expect(await query("SELECT 1 a; PRINT 'half'; SELECT 2 b WHERE 1=0; SELECT NULL c, 0xFF d")).toEqual({
    exitCode: 0,
    document: {
      resultSets: [
        { columns: ['a'], rows: [['1']], truncated: false },
        { columns: ['b'], rows: [], truncated: false },
        { columns: ['c', 'd'], rows: [[null, '0xFF']], truncated: false },
      ],
      messages: [{ kind: 'info', text: 'half' }],
    },
  });
});

it('keeps columns whose names repeat or are missing', async () => {
  const { document } = await query('SELECT 10 id, 20 id, 30, 40');
  expect(document.resultSets).toMatchObject([{ columns: ['id', 'id', '', ''], rows: [['10', '20', '30', '40']] }]);
});

it('stops an endless SELECT at the file’s row limit', async () => {
  const { document } = await query('SELECT 1 n FROM dbo.Orders a, dbo.Orders b, dbo.Orders c', { rowLimit: 2 });
  expect(document.resultSets).toEqual([{ columns: ['n'], rows: [['1'], ['1']], truncated: true }]);
});

it('counts all the rows of a copy that is larger than the row limit', async () => {
  const { document } = await query('SELECT TOP 1500 OrderId INTO #copy FROM dbo.Orders; SELECT COUNT(*) FROM #copy');
  expect(document.resultSets[0].rows).toEqual([['1500']]);
});

it('gives an error from the server as a message', async () => {
  expect(await query('SELECT * FROM dbo.Missing')).toMatchObject({
    exitCode: 0,
    document: { messages: [{ kind: 'error' }] },
  });
});

it('sends nothing but the SQL', async () => {
  expect((await queryScriptedServer('SELECT 1 AS n')).requests.map(sqlOf)).toEqual(['SELECT 1 AS n']);
});

it('fails with no rows when the reply is cut', async () => {
  const { document } = await queryScriptedServer('SELECT n FROM t', {
    onRequest: () => selectInts([1, 2]).subarray(0, -15),
  });
  expect(document).toEqual({ error: { stage: 'query', message: expect.any(String) } });
});

it.each([
  ['validate', { port: 70_000 }],
  ['validate', { encrypt: 'yes' }],
  ['tls', { trustCert: false }],
  ['login', { user: 'nobody' }],
])('fails at the %s stage with %j', async (stage, settings) => {
  expect(await query('SELECT 1', settings)).toMatchObject({ exitCode: 1, document: { error: { stage } } });
});

it('explains its usage when an argument is missing', async () => {
  expect((await runProbe(['query'])).document.error.message).toContain('query CONNECTION.json SQL');
});
