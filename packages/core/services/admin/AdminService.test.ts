import { TdsClient } from '@modules/sql-driver';
import { connectStranger } from '@test/support/admin/connectStranger';
import { setUpDemoServer } from '@test/support/demoServer';
import { rowsOf } from '@test/support/tds/events';
import { createServices } from '../createServices';

const demo = setUpDemoServer();

const HOLD_LOCK = 'BEGIN TRAN; UPDATE retail.Stock SET Quantity = 0';

async function connect() {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);

  async function find({ server }) {
    const { blocking, others } = await services.admin.listSessions(id);
    return [...blocking.map(({ session }) => session), ...others].find((session) => session.id === server.sessionId);
  }

  return { ...services, id, find, other: await services.links.open(id) };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['databaseInfo', undefined],
  ['tableInfo', { schema: 'dbo', name: 'Orders' }],
  ['listSessions', undefined],
  ['lastSql', { id: 161, loginTime: '' }],
  ['listJobs', undefined],
  ['jobHistory', '5A1E0000-0000-4000-8000-000000000001'],
  ['listPrincipals', undefined],
  ['privileges', { scope: 'server', name: 'reports' }],
  ['privileges', { scope: 'database', name: 'reports' }],
])('takes one round trip for %s of %j', async (method, subject) => {
  const { admin, id } = await connect();
  const query = jest.spyOn(TdsClient.prototype, 'query');
  await admin[method](id, subject);
  expect(query).toHaveBeenCalledTimes(1);
});

it('frees the blocked browse lane by killing its blocker', async () => {
  const { admin, links, id, find, other } = await connect();
  await rowsOf(other, HOLD_LOCK);
  const blocked = rowsOf(await links.client(id, 'browse'), 'DELETE ops.EventLog; SELECT 7');
  await admin.kill(id, await find(other));
  expect(await blocked).toEqual([['7']]);
});

it('gives the last SQL of a session that sleeps', async () => {
  const { admin, id, find, other } = await connect();
  await rowsOf(other, HOLD_LOCK);
  expect(await admin.lastSql(id, await find(other))).toEqual({ sql: HOLD_LOCK, isCut: false });
});

it('marks the other sessions that this phone has open', async () => {
  const { find, other } = await connect();
  expect(await find(other)).toMatchObject({ isOwn: true, isMonitor: false });
});

it('spares a newcomer that was given the id of the session to kill', async () => {
  const { admin, id, find } = await connect();
  const stranger = await connectStranger(demo);
  const gone = await find(stranger);
  await admin.kill(id, gone);
  // The lowest free id goes first.
  let newcomer = await connectStranger(demo);
  while (newcomer.server.sessionId < gone.id) newcomer = await connectStranger(demo);

  await expect(admin.kill(id, gone)).rejects.toThrow('nothing was killed');
  expect(await rowsOf(newcomer, 'SELECT @@SPID')).toEqual([[`${gone.id}`]]);
});

it('says that a table is gone', async () => {
  const { admin, id } = await connect();
  await expect(admin.tableInfo(id, { schema: 'dbo', name: 'Gone' })).rejects.toMatchObject({ code: 'notFound' });
});
