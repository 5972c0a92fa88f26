import { Deferred } from '@core/ports/deferred';
import { StagedError } from '@core/ports/errors';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { numberRows, numbers, printed, serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { ScriptRun } from './ScriptRun';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.advanceTimersByTimeAsync(0);

/** A run in which the test plays the sandbox page. */
async function startRun(answer?: ConstructorParameters<typeof FakeSqlClient>[0]) {
  const session = Object.assign(new FakeSqlClient(answer), { isOpen: true });
  const run = new ScriptRun('log(1)', async () => session);
  const received = [];
  const tell = (message: object) => {
    run.sandbox.onMessage(JSON.stringify(message), (reply) => received.push(JSON.parse(reply)));
  };
  const query = (sql: string) => {
    tell({ kind: 'query', sql, parameters: [] });
    return settle();
  };
  await settle();
  tell({ kind: 'ready' });
  return { run, session, received, tell, query, state: run.state.current };
}

it('sends a query without parameters as a plain batch, so that its transaction outlives it', async () => {
  const { query, session } = await startRun();
  await query('BEGIN TRAN');
  expect(session.requests).toEqual(['BEGIN TRAN']);
});

it('answers a result of exactly 100,000 rows', async () => {
  const { query, received } = await startRun(() => numbers(100_000));
  await query('SELECT');
  expect(received.at(-1)).toEqual({ kind: 'answered' });
});

it.each([
  ['is one row over the limit', [...numbers(100_000), ...numbers(1)], /more than 100,000 rows/],
  ['ends in an error', [startOfNumbers, numberRows(2), serverError()], /Divide by zero/],
  ['is broken off in silence', [startOfNumbers, numberRows(2), { kind: 'uncountedEnd', whole: false }], /broke/],
])('refuses a result that %s', async (_, events, message) => {
  const { query, received } = await startRun(() => events);
  await query('SELECT');
  expect(received.at(-1)).toMatchObject({ kind: 'refused', message: expect.stringMatching(message) });
});

it('gives repeated and unnamed columns names of their own', async () => {
  const columns = ['id', 'id', '', 'id_2'].map((name) => ({ name, type: { name: 'int' } }));
  const { query, received } = await startRun(() => [{ kind: 'columns', columns }]);
  await query('SELECT');
  expect(received[1].names).toEqual(['id', 'id_3', 'Column3', 'id_2']);
});

it('logs what the server prints', async () => {
  const { query, state } = await startRun(() => [printed('half')]);
  await query('PRINT');
  await jest.advanceTimersToNextTimerAsync();
  expect(state().log).toEqual(['half']);
});

it('keeps the first 1,000 lines of the log, and says that there were more', async () => {
  const { tell, state } = await startRun();
  for (let line = 1; line <= 1001; line++) tell({ kind: 'log', text: String(line) });
  await jest.advanceTimersToNextTimerAsync();
  expect([state().log.at(-1), state().isLogCut]).toEqual(['1000', true]);
});

it('redraws once for a burst of lines', async () => {
  const { run, tell } = await startRun();
  const redraw = jest.fn();
  run.state.subscribe(redraw);
  for (let line = 0; line < 500; line++) tell({ kind: 'log', text: 'again' });
  await jest.advanceTimersToNextTimerAsync();
  expect(redraw).toHaveBeenCalledTimes(1);
});

it('ends a script after 60 s', async () => {
  const { state, received } = await startRun();
  await jest.advanceTimersByTimeAsync(59_999);
  expect(state().activity).toBe('running');
  await jest.advanceTimersByTimeAsync(1);
  expect([state().ending, received.at(-1)]).toEqual([{ kind: 'timedOut' }, { kind: 'stop' }]);
});

it('sends no query after 60 s in which no timer ran', async () => {
  const { state, query, session } = await startRun();
  jest.setSystemTime(Date.now() + 61_000);
  await query('UPDATE');
  expect([state().ending, session.requests]).toEqual([{ kind: 'timedOut' }, []]);
});

it('cancels the running query on Stop', async () => {
  const { run, query, session } = await startRun(() => new Deferred().promise);
  const sent = jest.spyOn(session, 'query');
  await query('WAITFOR');
  run.stop();
  expect(sent.mock.calls[0][1].signal.aborted).toBe(true);
});

it('closes the session of a script that leaves a transaction open, and says so', async () => {
  const { tell, session, state } = await startRun();
  session.inTransaction = true;
  tell({ kind: 'finished' });
  await settle();
  expect([session.isOpen, state().changes]).toEqual([false, 'rolledBack']);
});

it('claims no rollback when the link was lost under a COMMIT', async () => {
  const { run, query, session, state } = await startRun(() => {
    session.loseLink();
    return [];
  });
  session.inTransaction = true;
  await query('COMMIT');
  await run.stop();
  expect(state().changes).toBe('unknown');
});

it('does not start the script again when its page is loaded a second time', async () => {
  const { tell, received } = await startRun();
  tell({ kind: 'ready' });
  expect(received.map(({ kind }) => kind)).toEqual(['start', 'stop']);
});

it('fails a script whose message cannot be read', async () => {
  const { tell, state } = await startRun();
  tell({ kind: 'query', sql: 7 });
  await settle();
  expect(state().ending).toMatchObject({ kind: 'failed' });
});

it('runs nothing when it cannot connect', async () => {
  const error = new StagedError('reach', 'offline', 'No network');
  const run = new ScriptRun('log(1)', () => Promise.reject(error));
  await settle();
  expect(run.state.current()).toMatchObject({ activity: 'over', ending: { kind: 'notConnected', error } });
});
