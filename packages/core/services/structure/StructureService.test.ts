import { fetchReply } from '@core/results/fetchReply';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { serverError } from '@test/fakes/replyEvents';
import { setUpDemoServer } from '@test/support/demoServer';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

const demo = setUpDemoServer();
const orders = { schema: 'dbo', name: 'Orders' };

async function open(ports = demo.createPorts()) {
  const services = createServices(ports);
  const { id } = await demo.saveConnection(services);
  const session = await services.links.client(id, 'browse');
  return { ...services, id, run: (sql: string) => fetchReply(session, sql) };
}

const openFake = (client: FakeSqlClient) => open(createTestPorts({ createSqlClient: () => client }));

it('renames a table whose old and new names need quoting', async () => {
  const { structure, catalog, id, run } = await open();
  await run('CREATE SCHEMA [Old Sales]');
  await run('CREATE TABLE [Old Sales].[Q1.Plan]]b] (n int)');
  await structure.renameTable(id, { schema: 'Old Sales', name: 'Q1.Plan]b' }, "[Q2].it's");
  expect(await catalog.listObjects(id)).toContainEqual({ schema: 'Old Sales', name: "[Q2].it's", kind: 'table' });
});

it('keeps a renamed column in its key', async () => {
  const { structure, catalog, id, run } = await open();
  const table = { schema: 'dbo', name: 'Keyed' };
  await run("CREATE TABLE Keyed ([it's] int PRIMARY KEY)");
  await structure.renameColumn(id, table, "it's", 'a.b]');
  expect(await catalog.describe(id, table)).toMatchObject({ key: ['a.b]'] });
});

it('keeps the default of a column that something else holds', async () => {
  const { structure, catalog, id, run } = await open();
  const table = { schema: 'dbo', name: 'Held' };
  await run('CREATE TABLE Held (code int DEFAULT 7 CONSTRAINT one_code UNIQUE, n int)');
  await expect(structure.dropColumn(id, table, 'code')).rejects.toThrow("'one_code' is dependent on column 'code'");
  expect((await catalog.describe(id, table)).columns[0].default).toBe('(7)');
});

it.each([
  [' ', 'Enter a name.'],
  ['x'.repeat(129), 'A name can have at most 128 characters.'],
  ['#Orders', 'Only a temporary table’s name can start with #.'],
])('refuses a table name without asking the server (%#)', async (name, problem) => {
  const client = new FakeSqlClient();
  const { structure, id } = await openFake(client);
  await expect(structure.renameTable(id, orders, name)).rejects.toThrow(problem);
  expect(client.requests).toEqual([]);
});

it('says that nothing changed when the table stayed locked', async () => {
  const { structure, id } = await openFake(new FakeSqlClient(() => [serverError({ number: 1222 })]));
  await expect(structure.dropTable(id, orders)).rejects.toThrow('holds a lock on this. Nothing was changed.');
});

it('says that the outcome is unknown when the link is lost', async () => {
  const client = new FakeSqlClient(() => {
    client.loseLink();
    return [];
  });
  const { structure, id } = await openFake(client);
  await expect(structure.dropTable(id, orders)).rejects.toThrow('may or may not have been made');
});
