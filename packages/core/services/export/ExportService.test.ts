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

  await app.exports.sharePage(table, await app.rows.readPage(table, query), { format });

  const [names, ...rows] = await app.readShared(format);
  expect(rows.map((row) => row[names.indexOf('NText')])).toEqual(['Київ '.repeat(2000), '<&>', null]);
});

describe('a page with cut values', () => {
  const long = (letter) => letter.repeat(600);

  async function openNotes(name, key = 'PRIMARY KEY') {
    const app = await connect();
    const session = await app.links.open(app.connectionId);
    await fetchReply(session, `CREATE TABLE dbo.${name} (Id int ${key}, Body nvarchar(max))`);
    await fetchReply(session, `INSERT dbo.${name} VALUES (1, '${long('a')}'), (2, '${long('b')}')`);
    const table = await app.open('dbo', name);
    return { app, session, table, ...(await app.rows.readPage(table)) };
  }

  it('is written as the grid holds it after an edit and an insert', async () => {
    const { app, session, table, rows } = await openNotes('Edited');
    const edited = await app.rows.update(table, rows[0].ref, [{ column: 'Id', value: '5' }]);
    const added = await app.rows.insert(table, [
      { column: 'Id', value: '9' },
      { column: 'Body', value: 'short' },
    ]);
    await fetchReply(session, "INSERT dbo.Edited VALUES (3, 'not on the screen')");

    await app.exports.sharePage(table, { rows: [added, edited, rows[1]] }, { format: 'csv' });

    expect(app.readShared('csv').slice(1)).toEqual([
      ['9', 'short'],
      ['5', long('a')],
      ['2', long('b')],
    ]);
  });

  it('is written whole from a table without a key', async () => {
    const { app, table, rows } = await openNotes('Keyless', 'NULL');

    await app.exports.sharePage(table, { rows }, { format: 'csv' });

    expect(app.readShared('csv').slice(1)).toEqual([
      ['1', long('a')],
      ['2', long('b')],
    ]);
  });

  it.each([
    ['FirstGone', 'PRIMARY KEY', 1],
    ['LastGone', 'PRIMARY KEY', 2],
    ['KeylessGone', 'NULL', 1],
  ])('leaves no file when a row has left the server: %s', async (name, key, id) => {
    const { app, session, table, rows } = await openNotes(name, key);
    await fetchReply(session, `UPDATE dbo.${name} SET Id = 7 WHERE Id = ${id}`);

    await expect(app.exports.sharePage(table, { rows }, { format: 'csv' })).rejects.toMatchObject({ code: 'conflict' });

    expect([app.files.shared, app.files.leftOver]).toEqual([[], 0]);
  });
});

it('writes a page without large values while offline', async () => {
  const app = await connect();
  const table = await app.open('dbo', 'Categories');
  const { rows } = await app.rows.readPage(table);
  app.networkId.set(null);

  await app.exports.sharePage(table, { rows }, { format: 'csv' });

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
