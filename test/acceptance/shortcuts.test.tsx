import { createServices } from '@core/services/createServices';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { openTab, press } from '@test/support/user';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

const demo = setUpDemoServer();

async function setUp() {
  const ports = demo.createPorts();
  const dial = jest.spyOn(ports, 'createSqlClient');
  const services = createServices(ports);
  const connection = await demo.saveConnection(services);
  const query = await services.queries.save({ title: 'Sales', sql: 'SELECT 7', connectionId: connection.id });
  const startFrom = (link: string) => {
    ports.appLinks.open(link);
    return renderApp({ ports });
  };
  return { ports, dial, connection, query, startFrom };
}

it('opens a connection from a cold start', async () => {
  const { connection, startFrom } = await setUp();
  await startFrom(`culvert://connection/${connection.id}`);
  expect(await screen.findByText('dbo')).toBeOnTheScreen();
});

it('opens a saved query from a cold start, and does not even connect', async () => {
  const { dial, query, startFrom } = await setUp();
  await startFrom(`culvert://query/${query.id}`);
  await screen.findByDisplayValue('SELECT 7');
  expect(dial).not.toHaveBeenCalled();
});

it('offers no second try for a link to a query that is gone', async () => {
  const { startFrom } = await setUp();
  await startFrom('culvert://query/gone');
  await screen.findByText('Not found');
  expect(screen.queryByText('Try again')).toBeNull();
});

it('ignores a link that carries more than an id', async () => {
  const { ports, query, startFrom } = await setUp();
  await startFrom('culvert://new-query?sql=SELECT%201');
  await act(async () => ports.appLinks.open(`culvert://query/${query.id}?run=1`));
  expect(screen.getByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
});

it('opens a new query above the editor that is in use', async () => {
  const { ports, query, startFrom } = await setUp();
  await startFrom(`culvert://query/${query.id}`);
  await screen.findByDisplayValue('SELECT 7');
  await act(async () => ports.appLinks.open(ports.appLinks.quickActions.current()[0].link));
  await screen.findByRole('heading', { name: 'New query' });
  await press('Back');
  expect(await screen.findByDisplayValue('SELECT 7')).toBeOnTheScreen();
});

it('offers a connection as a quick action from its opening until its deletion', async () => {
  const { ports, connection } = await setUp();
  const offered = () => ports.appLinks.quickActions.current().map(({ title }) => title);
  const { services } = await renderApp({ ports });
  await press(/^Shop/);
  await waitFor(() => expect(offered()).toEqual(['New query', 'Shop']));
  await act(() => services.connections.remove(connection.id));
  await waitFor(() => expect(offered()).toEqual(['New query']));
});

it('copies a query’s link from its menu', async () => {
  const { ports, query } = await setUp();
  await renderApp({ ports });
  await openTab('Queries');
  await press('More for Sales');
  await press('Copy link');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(`culvert://query/${query.id}`));
});
