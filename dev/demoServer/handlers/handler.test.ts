import { Request, TYPES } from 'tedious';
import { type DemoServer, startDemoServer } from '..';
import { SqlError } from '../errors';
import { parameterValue, sendRows, setOutput, streamRows } from '../request';
import { connectTedious, type TediousPeer } from '../tediousPeer';
import { parseColumns } from '../tsql/typeNames';
import { handlers, systemViews } from '.';
import type { Handler } from './handler';

let server: DemoServer;
let peer: TediousPeer;

beforeEach(async () => {
  server = await startDemoServer();
  peer = await connectTedious(server);
});
afterEach(() => server.close());

function handle(takes: Handler['takes'], text: string, run: Handler['run']) {
  handlers.unshift({ takes, matches: ({ sql }) => sql === text, run });
}

systemViews.unshift({
  schema: 'test',
  name: 'waits',
  columns: 'blocker int, last_sql nvarchar(max)',
  rows: ({ server: { sessions } }) => [...sessions.values()].map(({ blockedBy, lastSql }) => [blockedBy, lastSql]),
});

it('answers a whole batch with typed rows', async () => {
  handle('batch', 'ECHO; ECHO', (request) =>
    sendRows(request, 'said sysname, day date, price money', [[parameterValue(request, '@word'), new Date(0), 2.5]]),
  );
  const { resultSets } = await peer.execute('ECHO; ECHO', [{ name: 'word', type: TYPES.NVarChar, value: 'hello' }]);
  expect(resultSets).toEqual([[['hello', new Date(0), 2.5]]]);
});

it('fails one statement of a batch, at its line', async () => {
  handle('statement', 'DBCC FAIL', () => Promise.reject(new SqlError(2526, 'Incorrect DBCC statement.')));
  const outcome = await peer.batch('SELECT 1\nDBCC FAIL');
  expect(outcome).toMatchObject({ resultSets: [[[1]]], messages: [{ number: 2526, line: 2 }] });
});

it('sets a procedure’s output parameter', async () => {
  handle('procedure', 'sp_answer', (request) => setOutput(request, '@answer', 42));
  const { outputs } = await peer.call('sys.sp_answer', [{ name: 'answer', type: TYPES.Int, output: true }]);
  expect(outputs).toEqual({ answer: 42 });
});

it('is asked for no more rows while the client is not reading', async () => {
  let made = 0;
  function* endlessRows() {
    for (; ; made++) yield ['x'.repeat(4000)];
  }
  handle('batch', 'ENDLESS', (request) => streamRows(request, parseColumns('filler nvarchar(4000)'), endlessRows()));
  const request = new Request('ENDLESS', () => {});
  request.once('row', () => request.pause());
  (await connectTedious(server)).connection.execSqlBatch(request);

  // Each round trip of another session gives the server turns in which it would send more.
  const madeAfterRoundTrips = async () => {
    for (let trip = 0; trip < 50; trip++) await peer.rows('SELECT 1');
    return made;
  };
  const madeWhenFull = await madeAfterRoundTrips();
  expect(madeWhenFull).toBeGreaterThan(0);
  expect(await madeAfterRoundTrips()).toBeLessThan(madeWhenFull * 1.5);
});

describe('with a write that waits for an open transaction', () => {
  let holderSpid: unknown;
  let waiting: ReturnType<TediousPeer['batch']>;
  let waits: unknown[][];

  beforeEach(async () => {
    const [holder, waiter] = [await connectTedious(server), await connectTedious(server)];
    [[holderSpid]] = await holder.rows('BEGIN TRAN; DELETE retail.Stock; SELECT @@SPID');
    waiting = waiter.batch('DELETE retail.Stock');
    do waits = await peer.rows('SELECT * FROM test.waits WHERE blocker IS NOT NULL');
    while (waits.length === 0);
  });

  it('sees who blocks it', () => {
    expect(waits).toEqual([[holderSpid, 'DELETE retail.Stock']]);
  });

  it('lets it through by ending the session that blocks it', async () => {
    handle('batch', 'EVICT', ({ session }) => session.server.sessions.get(Number(holderSpid))?.end());
    await peer.rows('EVICT');
    expect((await waiting).rowCounts).toEqual([120]);
  });
});
