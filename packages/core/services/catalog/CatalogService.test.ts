import { fetchReply } from '@core/results/fetchReply';
import { setUpDemoServer } from '@test/support/demoServer';
import { createServices } from '../createServices';

const demo = setUpDemoServer();

async function openShop() {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);
  return {
    session: await services.links.client(id, 'browse'),
    listObjects: (database?: string) => services.catalog.listObjects(id, undefined, database),
    describeTable: (name: string, schema = 'dbo', database?: string) =>
      services.catalog.describe(id, { schema, name }, undefined, database),
  };
}

it('lists every kind of object', async () => {
  const { listObjects } = await openShop();
  expect(await listObjects()).toEqual(
    expect.arrayContaining([
      { schema: 'retail', name: 'Stock', kind: 'table' },
      { schema: 'dbo', name: 'MonthlySales', kind: 'view' },
      { schema: 'dbo', name: 'PriceWithTax', kind: 'scalarFunction' },
      { schema: 'dbo', name: 'TopProducts', kind: 'tableFunction' },
      { schema: 'dbo', name: 'GetCustomerOrders', kind: 'procedure' },
    ]),
  );
});

it.each([
  ['lists the objects', (shop) => shop.listObjects()],
  ['describes a table', (shop) => shop.describeTable('Refunds')],
  ['describes a view', (shop) => shop.describeTable('CustomerContacts')],
])('%s in one round trip', async (_, act) => {
  const shop = await openShop();
  const query = jest.spyOn(shop.session, 'query');
  await act(shop);
  expect(query).toHaveBeenCalledTimes(1);
});

it.each([
  ['dbo', 'OrderLines', { key: ['OrderId', 'LineNumber'] }],
  ['ops', 'EventLog', { readOnly: 'noKey' }],
  ['dbo', 'CustomerContacts', { key: ['CustomerId'] }],
  ['dbo', 'MonthlySales', { readOnly: 'viewWithoutBaseTable' }],
])('says how %s.%s can be edited', async (schema, name, editing) => {
  const { describeTable } = await openShop();
  expect(await describeTable(name, schema)).toMatchObject(editing);
});

it('finds a view read only when it leaves out part of the key', async () => {
  const { session, describeTable } = await openShop();
  await fetchReply(session, 'CREATE VIEW dbo.Quantities AS SELECT OrderId, Quantity FROM dbo.OrderLines');
  expect(await describeTable('Quantities')).toMatchObject({ readOnly: 'viewLacksKey' });
});

it('lists the objects of another database', async () => {
  const { listObjects } = await openShop();
  expect(await listObjects('master')).toEqual([]);
});

it('describes a table of another database', async () => {
  const { session, describeTable } = await openShop();
  await fetchReply(session, 'USE master');
  expect(await describeTable('Orders', 'dbo', 'shop')).toMatchObject({ key: ['OrderId'] });
});

it('names a table that is not there', async () => {
  const { describeTable } = await openShop();
  await expect(describeTable('Gone')).rejects.toMatchObject({
    code: 'notFound',
    message: 'There is no table or view named dbo.Gone.',
  });
});
