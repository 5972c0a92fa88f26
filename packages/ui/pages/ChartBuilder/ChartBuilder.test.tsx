import * as model from '@core/chart/buildModel';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { saveChart } from '@test/support/saveChart';
import { fill, openTab, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

// A module's exports are read only, so the spy needs a copy.
jest.mock('@core/chart/buildModel', () => ({ __esModule: true, ...jest.requireActual('@core/chart/buildModel') }));

const demo = setUpDemoServer();

it('calls a procedure only after a tap on Run procedure', async () => {
  const sql = 'DECLARE @total decimal(12,2); EXEC dbo.GetCustomerOrders 1, @Total = @total OUTPUT';
  const { services } = await renderApp({
    ports: demo.createPorts(),
    async arrange(services) {
      await services.queries.save({ title: 'Orders', sql, connectionId: (await demo.saveConnection(services)).id });
    },
  });
  const connect = jest.spyOn(services.links, 'open');
  await openTab('Charts');
  await press('New chart');
  await press(/^Orders/);
  await screen.findByText('This query calls a procedure');
  expect(connect).not.toHaveBeenCalled();

  await press('Run procedure');

  expect(await screen.findByRole('img', { name: /chart of/ })).toBeOnTheScreen();
});

it('models the rows once for a changed choice, and never for the title', async () => {
  await renderApp({
    ports: demo.createPorts(),
    arrange: async (services) => saveChart(services, (await demo.saveConnection(services)).id, 'SELECT 7 AS n'),
  });
  await openTab('Charts');
  await press('More for Sales');
  await press('Edit');
  await screen.findByRole('img', { name: /^Bar chart/ });
  const buildModel = jest.spyOn(model, 'buildModel');

  await fill('Title', 'S');
  await press('Line', 'radio');
  await screen.findByRole('img', { name: /^Line chart/ });
  await fill('Title', 'Seven');

  expect(buildModel).toHaveBeenCalledTimes(1);
});
