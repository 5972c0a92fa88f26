import { setUpDemoServer } from '@test/support/demoServer';
import { edgeNames } from '@test/support/edgeNames';
import { createServices } from '../createServices';
import { chooseTables, EVERY_TABLE } from './chooseTables';

const demo = setUpDemoServer();

async function load(choice = {}) {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);
  const query = jest.spyOn(await services.links.client(id, 'browse'), 'query');
  const tables = chooseTables(await services.catalog.listObjects(id), { ...EVERY_TABLE, ...choice });
  const diagram = await services.diagrams.load(id, tables);
  return { boxes: Object.values(diagram.boxes), edges: edgeNames(diagram), roundTrips: query.mock.calls.length };
}

it.each([
  ['to its own table', 'dbo.Categories.ParentId → dbo.Categories.CategoryId'],
  ['of two columns', 'dbo.Refunds.OrderId → dbo.OrderLines.OrderId'],
  ['to another schema', 'dbo.Orders.StoreId → retail.Stores.StoreId'],
])('has one edge for a foreign key %s', async (_, name) => {
  expect((await load()).edges.filter((edge) => edge === name)).toHaveLength(1);
});

it('lists columns with their types and keys, also where the referenced table is left out', async () => {
  const { boxes, edges } = await load({ nameContains: ' STOCK' });
  expect(edges).toEqual([]);
  expect(boxes.flatMap(({ columns }) => columns)).toEqual([
    { name: 'StoreId', type: 'int', keys: ['PK', 'FK'] },
    { name: 'ProductId', type: 'int', keys: ['PK', 'FK'] },
    { name: 'Quantity', type: 'int', keys: [] },
  ]);
});

it('draws only the chosen schemas', async () => {
  const { boxes } = await load({ leftOutSchemas: ['dbo', 'ops'] });
  expect(boxes.map(({ title }) => title).sort()).toEqual(['retail.FloorZones', 'retail.Stock', 'retail.Stores']);
});

it('takes two round trips, the list of tables included', async () => {
  expect((await load()).roundTrips).toBe(2);
});
