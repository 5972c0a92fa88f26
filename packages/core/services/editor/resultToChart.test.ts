import { numbers } from '@test/fakes/replyEvents';
import { createFakeServer } from '@test/support/fakeServer';
import { saveConnection } from '@test/support/saveConnection';
import { createServices } from '../createServices';
import { resultToChart } from './resultToChart';

const SAVED_SQL = 'SELECT 1 SELECT 2';

async function openSavedQuery() {
  const { ports } = createFakeServer({
    [SAVED_SQL]: [...numbers(1), ...numbers(2)],
    'SELECT 1': numbers(1),
    'USE archive': (client) => Object.assign(client, { database: 'archive' }),
  });
  const services = createServices(ports);
  const { id: connectionId } = await saveConnection(services);
  const { id: queryId } = await services.queries.save({ title: 'Sales', sql: SAVED_SQL, connectionId });
  const draft = await services.editor.openDraft({ queryId });
  const session = services.editor.openSession(connectionId);
  const chartLastSet = () => {
    const { run, origin } = session.state.current();
    return resultToChart(run.resultSets.at(-1), run, origin, draft.state.current());
  };
  return { queryId, session, chartLastSet };
}

it('names the saved query and the result set', async () => {
  const { queryId, session, chartLastSet } = await openSavedQuery();
  await session.run(SAVED_SQL);
  expect(chartLastSet()).toMatchObject({ queryId, setIndex: 1 });
});

it('charts a selection as a query of its own', async () => {
  const { session, chartLastSet } = await openSavedQuery();
  await session.run(SAVED_SQL, { start: 0, end: 8 });
  expect(chartLastSet()).toMatchObject({ sql: 'SELECT 1', queryId: undefined });
});

it('keeps the database that an earlier USE had chosen', async () => {
  const { session, chartLastSet } = await openSavedQuery();
  await session.run('USE archive');
  await session.run('SELECT 1');
  expect(chartLastSet().sql).toBe('USE [archive];\nSELECT 1');
});

it('refuses rows that may not be committed', async () => {
  const { session, chartLastSet } = await openSavedQuery();
  await session.run('BEGIN TRAN');
  await session.run('SELECT 1');
  expect(chartLastSet).toThrow('open transaction');
});
