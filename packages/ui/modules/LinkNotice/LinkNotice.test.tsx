import { setUpFakeLink } from '@test/support/fakeLink';
import { renderApp } from '@test/support/renderApp';
import { press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

async function openDatabaseScreen() {
  const { ports, server, id } = await setUpFakeLink();
  const { services } = await renderApp({ ports });
  await press(/^Shop/);
  await screen.findByRole('button', { name: 'Back' });
  return { ...services, ports, server, id };
}

it('says that it is reconnecting, until the network goes too', async () => {
  const { ports, server } = await openDatabaseScreen();
  server.state = 'stalling';
  server.clients[0].loseLink();
  await screen.findByText('Reconnecting…');

  ports.networkId.set(null);

  expect(await screen.findByText('No network')).toBeOnTheScreen();
});

it('says No network once on a screen that could not load', async () => {
  const { ports } = await openDatabaseScreen();
  ports.networkId.set(null);

  await press('Database menu');
  await press('Sessions');

  await screen.findByText('Try again');
  expect(screen.getAllByText('No network')).toHaveLength(1);
});

it('lets the user reconnect a link that could not be rebuilt', async () => {
  const { server } = await openDatabaseScreen();
  server.state = 'unreachable';
  server.clients[0].loseLink();
  await screen.findByText('db.example.test could not be reached.');
  server.state = 'accepting';

  await press('Reconnect');

  await waitFor(() => expect(server.openClients).toHaveLength(1));
  expect(screen.queryByText('Not connected')).toBeNull();
});

it('lets the user reconnect after one lane’s login was refused while another session lives', async () => {
  const { server, links, id } = await openDatabaseScreen();
  server.state = 'refusing';
  await links.client(id, 'monitor').catch(() => undefined);
  await screen.findByText("Login failed for user 'reader'.");
  server.state = 'accepting';

  await press('Reconnect');

  await waitFor(() => expect(links.client(id, 'monitor')).resolves.toMatchObject({ isOpen: true }));
  expect(screen.queryAllByText('Reconnect')).toHaveLength(0);
});
