import { setUpDemoServer } from '@test/support/demoServer';
import { rowsOf } from '@test/support/tds/events';
import { createServices } from '../createServices';
import { DEFAULT } from '../rows/row';

const demo = setUpDemoServer();

async function setUp() {
  const services = createServices(demo.createPorts());
  const { id } = await demo.saveConnection(services);
  const browse = await services.links.client(id, 'browse');
  const lookUp = (name: string) => services.routines.describe(id, { schema: 'dbo', name });
  const call = async (name: string, values = []) => services.routines.call(id, await lookUp(name), values);
  return { ...services, id, browse, lookUp, call };
}

it('describes each parameter’s name, type, direction and default', async () => {
  const { lookUp } = await setUp();
  expect((await lookUp('GetCustomerOrders')).parameters).toMatchObject([
    { name: '@CustomerId', type: { name: 'int' }, isOutput: false, hasDefault: false },
    { name: '@Since', type: { name: 'date' }, isOutput: false, default: 'NULL' },
    { name: '@Total', type: { name: 'decimal', precision: 12, scale: 2 }, isOutput: true },
  ]);
});

it('says that a dropped routine was not found', async () => {
  const { lookUp } = await setUp();
  await expect(lookUp('Gone')).rejects.toMatchObject({ code: 'notFound' });
});

it('gives a procedure’s error with its return value', async () => {
  const { call } = await setUp();
  expect(await call('GetCustomerOrders', ['9999', DEFAULT, null])).toMatchObject({
    returnValue: 1,
    run: { messages: [{ kind: 'error', text: 'There is no customer 9999.' }] },
  });
});

it('refuses a value that its parameter would round', async () => {
  const { call } = await setUp();
  await expect(call('PriceWithTax', ['1.005', '25'])).rejects.toMatchObject({ code: 'invalid', column: '@Price' });
});

it('refuses to call a routine that was replaced after it was described', async () => {
  const { routines, id, lookUp, browse } = await setUp();
  await rowsOf(browse, 'CREATE PROCEDURE dbo.Echo @text varchar(9) AS SELECT @text');
  const stale = await lookUp('Echo');
  await rowsOf(browse, 'DROP PROCEDURE dbo.Echo');
  await rowsOf(browse, 'CREATE PROCEDURE dbo.Echo @text varchar(2) AS SELECT @text');
  await expect(routines.call(id, stale, ['abc'])).rejects.toMatchObject({ code: 'conflict' });
});

it('takes parameters with the names of the call’s own variables', async () => {
  const { call, browse } = await setUp();
  const parameters = '@Routine int, @modified_at int, @return_value int OUTPUT';
  await rowsOf(browse, `CREATE PROCEDURE dbo.Sums ${parameters} AS SET @return_value = @Routine + @modified_at`);
  expect(await call('Sums', ['1', '2', null])).toMatchObject({ returnValue: 0, outputs: [{ value: '3' }] });
});

it('shows no output of a procedure that the server did not start', async () => {
  const { call } = await setUp();
  const { outputs, returnValue } = await call('GetCustomerOrders', [DEFAULT, DEFAULT, '1.00']);
  expect([outputs, returnValue]).toEqual([[], undefined]);
});

it('cuts a table function off at the row limit', async () => {
  const { call, settings } = await setUp();
  await settings.change({ rowLimit: 2 });
  const { run } = await call('TopProducts', ['5']);
  expect(run).toMatchObject({ failure: undefined, resultSets: [{ truncated: true, incomplete: false }] });
});

it('runs a procedure to its end past the row limit', async () => {
  const { call, settings, browse } = await setUp();
  await settings.change({ rowLimit: 1 });
  await rowsOf(browse, 'CREATE PROCEDURE dbo.Many AS BEGIN SELECT OrderId FROM dbo.Orders; RETURN 7; END');
  expect((await call('Many')).returnValue).toBe(7);
});

it('gives one error for a transaction that a procedure left open', async () => {
  const { call, browse } = await setUp();
  await rowsOf(browse, 'CREATE PROCEDURE dbo.Unfinished AS BEGIN BEGIN TRANSACTION; END');
  expect((await call('Unfinished')).run.messages).toMatchObject([{ number: 266 }]);
});

it('reports a transaction that a procedure left open, and keeps it from the grid’s session', async () => {
  const { call, browse } = await setUp();
  await rowsOf(browse, 'CREATE PROCEDURE dbo.Careless AS BEGIN BEGIN TRANSACTION; END');
  expect([(await call('Careless')).changes, browse.inTransaction]).toEqual(['rolledBack', false]);
});
