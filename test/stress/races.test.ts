import { LIVENESS_QUERY } from '@core/services/links/Session';
import { markOf } from '@core/services/queries/savedQuery';
import { formatSyncFile, parseSyncFile } from '@core/services/sync/syncFile';
import { TdsClient } from '@modules/sql-driver';
import { setUpSamplePhone } from '@test/formats/samplePhone';
import { madeUpPasswords } from '@test/support/saveConnection';
import { rowsOf } from '@test/support/tds/events';

const openPhone = setUpSamplePhone();
let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
  phone = await openPhone();
});

afterEach(() => jest.restoreAllMocks());

const DELETION = { title: '', sql: '', connectionId: undefined, deleted: true };

async function receiveStockQuery(changes) {
  const { cloudFile } = phone.ports;
  const edit = (query) => ({ ...query, ...changes, updatedAt: '2026-03-03T10:00:00.000Z', replaces: [markOf(query)] });
  cloudFile.text = formatSyncFile(
    parseSyncFile(cloudFile.text).map((query) => (query.id === 'stock' ? edit(query) : query)),
  );
  await phone.querySync.sync();
}

async function receiveOtherHost() {
  const name = 'synced.synced.connection.whenUnlocked';
  const item = JSON.parse(phone.keychain.get(name));
  Object.assign(item.parcel.connection, { host: 'other.shop.test', editId: 'edit2' });
  item.parcel.passwords = madeUpPasswords;
  phone.keychain.set(name, JSON.stringify(item));
  await phone.connections.receiveSynced();
}

describe('a connection that another device changes while its editor is open', () => {
  it.each([
    ['Save', (draft) => phone.connections.save(draft)],
    ['Test', (draft) => phone.links.test(draft, () => undefined)],
  ])('refuses %s, which would give the old host the new password', async (_, use) => {
    const openedAs = await phone.connections.get('synced');
    await receiveOtherHost();

    await expect(use({ id: 'synced', openedAs, settings: openedAs, passwords: {} })).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('a query whose editor is open', () => {
  const openDraft = () => phone.editor.openDraft({ queryId: 'stock' });

  it('loses its stored draft when another device deletes it', async () => {
    await openDraft();

    await receiveStockQuery(DELETION);

    expect(phone.stored.has('draft:stock')).toBe(false);
  });

  it('tells of that deletion instead of storing further typing', async () => {
    const draft = await openDraft();
    await receiveStockQuery(DELETION);

    await draft.setText('SELECT 2');

    expect([phone.stored.has('draft:stock'), draft.problem.current()]).toMatchObject([false, { code: 'notFound' }]);
  });

  it('comes back from that deletion with Save', async () => {
    const draft = await openDraft();
    await receiveStockQuery(DELETION);
    await draft.setText('SELECT 2');

    await draft.saveAs('Stock');

    expect([(await phone.queries.get('stock')).sql, draft.problem.current()]).toEqual(['SELECT 2', undefined]);
  });

  it('keeps the name that another device gave it', async () => {
    const draft = await openDraft();
    await receiveStockQuery({ title: 'Inventory' });

    await draft.saveAs('Stock');

    expect(await phone.queries.get('stock')).toMatchObject({ title: 'Inventory', sql: draft.text });
  });
});

it('refuses to rename a query that another device has just deleted', async () => {
  await receiveStockQuery(DELETION);

  await expect(phone.queries.rename('stock', 'Inventory')).rejects.toMatchObject({ code: 'notFound' });
});

describe('during a chart’s refresh', () => {
  /** Makes the change once the query is on its way, and lets the rows arrive afterwards. */
  async function refreshAround(change) {
    const { query } = TdsClient.prototype;
    jest.spyOn(TdsClient.prototype, 'query').mockImplementationOnce(async function (...request) {
      await change();
      return query.apply(this, request);
    });
    await phone.charts.refresh('stockChart');
    await phone.widgets.publish();
  }

  it.each([
    ['other SQL arrives', () => receiveStockQuery({ sql: 'SELECT 1 AS StoreId, 2 AS n' })],
    ['its query’s deletion arrives', () => receiveStockQuery(DELETION)],
    ['another host arrives', receiveOtherHost],
    ['it is unpinned', () => phone.widgets.unpin('stockChart')],
    ['it is deleted', () => phone.charts.remove('stockChart')],
  ])('keeps the rows off the widget when %s', async (_, change) => {
    await refreshAround(change);

    expect(phone.ports.homeScreen.shown.current()[1].data).toBeUndefined();
  });

  it('stores no rows for a chart that is deleted', async () => {
    await refreshAround(() => phone.charts.remove('stockChart'));

    expect(phone.stored.has('chartCache:stockChart')).toBe(false);
  });
});

it('shows no chart data from behind another jump host', async () => {
  const saved = await phone.connections.get('synced');
  const ssh = { ...saved.ssh, jump: { ...saved.ssh.jump, host: 'other.shop.test' } };

  await phone.connections.save({ id: 'synced', settings: { ...saved, ssh }, passwords: {} });

  expect((await phone.charts.get('stockChart')).data).toBeUndefined();
});

it('checks a session that was busy when the network changed, before its next statement', async () => {
  const session = await phone.links.open('direct');
  const query = jest.spyOn(TdsClient.prototype, 'query');
  const running = rowsOf(session, 'SELECT 2');

  phone.ports.networkId.set('cellular');
  await running;
  await rowsOf(session, 'SELECT 3');

  expect(query.mock.calls.map(([sql]) => sql)).toEqual(['SELECT 2', LIVENESS_QUERY, 'SELECT 3']);
});
