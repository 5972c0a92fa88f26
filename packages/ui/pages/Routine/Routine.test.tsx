import { connectStranger } from '@test/support/admin/connectStranger';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { rowsOf } from '@test/support/tds/events';
import { fill, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

/** `description` stands in for the kinds of routine that the demo server cannot hold. */
async function openRoutine(name: string, description?: object) {
  const { services } = await renderApp({ ports: demo.createPorts(), arrange: (each) => demo.saveConnection(each) });
  if (description) {
    const routine = { schema: 'dbo', name, kind: 'procedure', parameters: [], ...description };
    jest.spyOn(services.routines, 'describe').mockResolvedValue(routine);
  }
  await press(/^Shop/);
  await fill('Search the database', name);
  await press(name);
}

it('shows a procedure’s output parameter and return value', async () => {
  await openRoutine('GetCustomerOrders');
  await fill('@CustomerId', '1');
  await fill('@Since', '2999-01-01');
  await press('Run');
  expect(await screen.findByRole('button', { name: '@Total: 0.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return value: 0' })).toBeOnTheScreen();
});

it('keeps what was typed with its parameter when the procedure is altered', async () => {
  await openRoutine('GetCustomerOrders');
  await fill('@CustomerId', '7');
  const colleague = await connectStranger(demo);
  await rowsOf(colleague, 'DROP PROCEDURE dbo.GetCustomerOrders');
  await rowsOf(
    colleague,
    'CREATE PROCEDURE dbo.GetCustomerOrders @Add int = 1, @CustomerId int AS RETURN @CustomerId + @Add',
  );
  colleague.close();
  await press('Run');
  expect(await screen.findByText(/was altered after it was opened/)).toBeOnTheScreen();
  await press('Parameters', 'radio');
  await press('Run');
  expect(await screen.findByRole('button', { name: 'Return value: 8' })).toBeOnTheScreen();
});

it('asks before it drops parameters that were never sent', async () => {
  await openRoutine('GetCustomerOrders');
  await fill('@CustomerId', '1');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks for a parameter that has no default', async () => {
  await openRoutine('GetCustomerOrders');
  await press('Run');
  expect(await screen.findByText('Enter a value, or choose NULL.')).toBeOnTheScreen();
});

it('says why a definition is hidden', async () => {
  await openRoutine('GetCustomerOrders', { definition: { hidden: 'noPermission' } });
  await press('Definition', 'radio');
  expect(await screen.findByText(/VIEW DEFINITION/)).toBeOnTheScreen();
});

it('opens a ready script for a table-valued parameter', async () => {
  const tableType = { schema: 'dbo', name: 'Lines', columns: ['Quantity'] };
  await openRoutine('GetCustomerOrders', { parameters: [{ name: '@Lines', takes: 'table', tableType }] });
  await press('Open script');
  expect(await screen.findByDisplayValue(/DECLARE @Lines \[dbo\]\.\[Lines\]/)).toBeOnTheScreen();
});
