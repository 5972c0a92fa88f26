import type { Services } from '@core/services/createServices';
import { numbers } from '@test/fakes/replyEvents';
import { createFakeServer } from '@test/support/fakeServer';
import { renderApp } from '@test/support/renderApp';
import { saveChart } from '@test/support/saveChart';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { fill, openTab, press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

const SQL = 'SELECT n FROM sales';

async function openQueries(arrange?: (services: Services, connectionId: string) => Promise<unknown>) {
  const server = createFakeServer({ [SQL]: numbers(2) });
  const { services } = await renderApp({
    ports: server.ports,
    arrange: async (services) => arrange?.(services, (await saveConnection(services)).id),
  });
  await openTab('Queries');
  return { ...server, savedQueries: async () => (await services.queries.list()).records };
}

const saveSales = ({ queries }: Services, connectionId: string) =>
  queries.save({ title: 'Sales', sql: SQL, connectionId });

it('saves a new query with no connection and no network', async () => {
  const ports = createTestPorts();
  ports.networkId.set(null);
  await renderApp({ ports });
  await openTab('Queries');
  await press('New query');
  await fill('SQL', SQL);
  await press('Save');
  await fill('Name', 'Sales');
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Sales' })).toHaveTextContent(/No connection/);
});

it('asks for a connection when the query’s is not on this phone, and runs on it', async () => {
  await openQueries((services) => saveSales(services, 'elsewhere'));
  await press(/^Sales/);
  await press('Choose connection');
  await press(/^Shop/);
  await press('Run');
  expect(await screen.findByLabelText('n: 2')).toBeOnTheScreen();
});

it('marks the query’s connection among the choices', async () => {
  await openQueries(saveSales);
  await press('More for Sales');
  await press('Choose connection');
  expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/^Shop/);
});

it('runs a new query on the only connection without asking for one', async () => {
  await openQueries(saveSales);
  await press('New query');
  await screen.findByRole('button', { name: 'Run' });
  await fill('SQL', SQL);
  await press('Run');
  expect(await screen.findByLabelText('n: 2')).toBeOnTheScreen();
});

it('asks before leaving SQL that the phone could not keep', async () => {
  const { ports } = await openQueries(saveSales);
  await press(/^Sales/);
  ports.storage.isFull = true;
  await fill('SQL', 'SELECT 2');
  await screen.findByText('The phone could not save this.');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('reverts to the saved SQL', async () => {
  await openQueries(saveSales);
  await press(/^Sales/);
  await fill('SQL', 'SELECT 2');
  await press('Query menu');
  await press('Revert to saved');
  await press('Revert');
  expect(await screen.findByDisplayValue(SQL)).toBeOnTheScreen();
});

it('counts SQL from another device as seen once it is opened', async () => {
  const { savedQueries } = await openQueries(async (services, connectionId) =>
    services.queries.receive({ ...(await saveSales(services, connectionId)), sql: 'SELECT 2' }),
  );
  await press(/Changed elsewhere/);
  await waitFor(async () => expect(await savedQueries()).toMatchObject([{ isSeen: true }]));
});

it('names the chart that uses a query before deleting it', async () => {
  await openQueries((services, connectionId) => saveChart(services, connectionId, SQL));
  await press('More for Sales');
  await press('Delete');
  await screen.findByText(/^The chart “Sales” uses this query/);
  await press('Delete');
  expect(await screen.findByText('No saved queries')).toBeOnTheScreen();
});

it('opens the chart builder on a result without running the query again', async () => {
  const { sent } = await openQueries(saveSales);
  await press(/^Sales/);
  await press('Run');
  await press('Chart this');
  await screen.findByRole('heading', { name: 'New chart' });
  expect(sent()).toEqual([SQL]);
});
