import { createTestPorts } from '@test/support/testPorts';
import { QueryService } from './QueryService';
import { markOf, searchQueries } from './savedQuery';

async function setUp() {
  const clock = { time: '2026-03-02T10:00:00.000Z' };
  const ports = createTestPorts({ now: () => new Date(clock.time) });
  const queries = new QueryService(ports);
  const query = await queries.save({ title: 'Sales', sql: 'SELECT total FROM orders', connectionId: 'shop' });
  return { clock, ports, queries, query };
}

it('lists a saved query after a restart', async () => {
  const { ports, query } = await setUp();
  expect((await new QueryService(ports).list()).records).toEqual([{ ...query, isSeen: true, synced: false }]);
});

it('refuses a blank name', async () => {
  const { queries, query } = await setUp();
  await expect(queries.rename(query.id, ' ')).rejects.toMatchObject({ code: 'invalid' });
});

it('stamps an edit later than the version it changed when the clock is behind', async () => {
  const { clock, queries, query } = await setUp();
  clock.time = '2026-03-02T09:05:00.000Z';
  expect((await queries.save({ ...query, sql: 'SELECT 2' })).updatedAt).toBe('2026-03-02T10:00:00.001Z');
});

it('marks an edit of a synced query as not synced', async () => {
  const { queries, query } = await setUp();
  await queries.receive({ ...query, synced: true });
  expect((await queries.rename(query.id, 'Totals')).synced).toBe(false);
});

it('leaves a tombstone without the title or the SQL', async () => {
  const { ports, queries, query } = await setUp();
  await queries.remove(query.id);
  const { record } = JSON.parse(ports.storage.items.get(`query:${query.id}`));
  expect(record).toEqual({
    id: query.id,
    title: '',
    sql: '',
    updatedAt: '2026-03-02T10:00:00.001Z',
    deleted: true,
    replaces: [markOf(query)],
    synced: false,
  });
});

it('does not list a deleted query', async () => {
  const { queries, query } = await setUp();
  await queries.remove(query.id);
  expect((await queries.list()).records).toEqual([]);
});

it.each([
  [{ sql: 'SELECT secret FROM payroll' }, false],
  [{ connectionId: 'production' }, false],
  [{ title: 'Totals' }, true],
])('after another device changes %j, having seen it is %s', async (change, isSeen) => {
  const { queries, query } = await setUp();
  expect((await queries.receive({ ...query, ...change })).isSeen).toBe(isSeen);
});

it.each([
  ['renamed', (queries: QueryService, id: string) => queries.rename(id, 'Totals')],
  ['duplicated', (queries: QueryService, id: string) => queries.duplicate(id)],
  ['given a connection', (queries: QueryService, id: string) => queries.setConnection(id, 'other')],
])('keeps SQL unseen when it is %s', async (_name, act) => {
  const { queries, query } = await setUp();
  await queries.receive({ ...query, sql: 'SELECT 2' });
  expect((await act(queries, query.id)).isSeen).toBe(false);
});

it('does not take a version as seen that arrived after the one on the screen', async () => {
  const { queries, query } = await setUp();
  const shown = await queries.receive({ ...query, sql: 'SELECT 2' });
  await queries.receive({ ...query, sql: 'SELECT 3' });
  await queries.markSeen(shown);
  expect((await queries.get(query.id)).isSeen).toBe(false);
});

it.each([
  ['', 1],
  ['ORDERS sal', 1],
  ['sales stock', 0],
])('searches titles and SQL for every word of %j', async (search, count) => {
  const { query } = await setUp();
  expect(searchQueries([query], search)).toHaveLength(count);
});
