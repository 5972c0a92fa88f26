import { fetchReply } from '@core/results/fetchReply';
import { numberRows, numbers, serverError, startOfNumbers } from '@test/fakes/replyEvents';
import { setUpDemoServer } from '@test/support/demoServer';
import { exportReaders } from '@test/support/exportReaders';
import { createFakeServer } from '@test/support/fakeServer';
import { saveConnection } from '@test/support/saveConnection';
import { createServices } from '../createServices';
import { GRID_FORMATS, TABLE_FORMATS } from './formats';

const demo = setUpDemoServer();

async function connect() {
  const ports = demo.createPorts();
  const services = createServices(ports);
  const { id: connectionId } = await demo.saveConnection(services);
  const open = async (schema, name) => ({
    ...(await services.catalog.describe(connectionId, { schema, name })),
    connectionId,
  });
  const readShared = (format) => exportReaders[format](ports.files.shared.at(-1).bytes);
  return { ...services, connectionId, open, readShared };
}

it.each(TABLE_FORMATS)('writes a whole table as %s, past the row limit', async (format) => {
  const app = await connect();
  const session = await app.links.open(app.connectionId);
  const [[count]] = (await fetchReply(session, 'SELECT COUNT(*) FROM dbo.Orders')).resultSets[0].rows;

  await app.exports.shareTable(await app.open('dbo', 'Orders'), { format });

  expect(await app.readShared(format)).toHaveLength(Number(count) + 1);
});

it.each(GRID_FORMATS)('writes a page of every type as %s with its large values whole', async (format) => {
  const app = await connect();
  const table = await app.open('ops', 'TypeSamples');
  const query = { filters: [{ column: 'SampleId', op: 'gt', value: '1' }] };

  await app.exports.sharePage(table, { query, page: 0, ...(await app.rows.readPage(table, query)) }, { format });

  const [names, ...rows] = await app.readShared(format);
  expect(rows.map((row) => row[names.indexOf('NText')])).toEqual(['Київ '.repeat(2000), '<&>', null]);
});

it('writes a page without large values while offline', async () => {
  const app = await connect();
  const table = await app.open('dbo', 'Categories');
  const { rows } = await app.rows.readPage(table);
  app.networkId.set(null);

  await app.exports.sharePage(table, { query: {}, page: 0, rows }, { format: 'csv' });

  expect(app.readShared('csv').slice(1)).toEqual(rows.map(({ cells }) => cells));
});

it.each([
  [false, /^POINT/],
  [true, /^0xE6100000/],
])('with raw values %s, writes geography like %s', async (raw, spelling) => {
  const app = await connect();
  await app.exports.shareTable(await app.open('retail', 'Stores'), { format: 'csv', raw });
  const [names, first] = app.readShared('csv');
  expect(first[names.indexOf('Location')]).toMatch(spelling);
});

it('exports a table with awkward names', async () => {
  const app = await connect();
  const session = await app.links.open(app.connectionId);
  await fetchReply(session, 'CREATE SCHEMA [Old Sales]');
  await fetchReply(session, "CREATE TABLE [Old Sales].[Q1.Plan]]b] ([it's] int)");
  await fetchReply(session, 'INSERT [Old Sales].[Q1.Plan]]b] VALUES (7)');

  await app.exports.shareTable(await app.open('Old Sales', 'Q1.Plan]b'), { format: 'csv' });

  expect(app.readShared('csv')).toEqual([["it's"], ['7']]);
});

it('stops a stream at Cancel and leaves no file', async () => {
  const app = await connect();
  const cancel = new AbortController();
  const options = { format: 'csv', signal: cancel.signal, onProgress: () => cancel.abort() };
  const sql = 'SELECT a.OrderId FROM dbo.Orders AS a CROSS JOIN dbo.Orders AS b';

  await expect(app.exports.shareQuery(app.connectionId, 'Many', sql, options)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect([app.files.shared, app.files.leftOver]).toEqual([[], 0]);
});

it.each([
  ['an error after some rows', [startOfNumbers, numberRows(3), serverError()], 'server'],
  ['a result that is broken off', [startOfNumbers, numberRows(3), { kind: 'uncountedEnd', whole: false }], 'server'],
  ['a lost link', (client) => client.loseLink(), 'linkLost'],
  ['a second result set', [...numbers(1), ...numbers(1)], 'invalid'],
  ['no result set', [], 'invalid'],
])('leaves no file and no session after %s', async (_, reply, code) => {
  const { ports, clients } = createFakeServer({ rows: reply });
  const services = createServices(ports);
  const { id } = await saveConnection(services);

  await expect(services.exports.shareQuery(id, 'Rows', 'rows', { format: 'sqlite' })).rejects.toMatchObject({ code });

  expect([ports.files.shared, ports.files.leftOver, clients[0].isOpen]).toEqual([[], 0, false]);
});
