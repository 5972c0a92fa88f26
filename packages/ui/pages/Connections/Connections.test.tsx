import { setUpFakeLink } from '@test/support/fakeLink';
import { renderApp } from '@test/support/renderApp';
import { bastion } from '@test/support/saveConnection';
import { press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

async function openList(settings, passwords) {
  const { ports, server, id } = await setUpFakeLink(settings, passwords);
  const { services } = await renderApp({ ports });
  return { ports, server, status: services.links.status(id).current };
}

async function pickFromMenu(action) {
  await press('More for Shop');
  await press(action);
}

it('shows a connection’s server, database and tunnel', async () => {
  await openList({ port: 14_330, ssh: bastion });

  expect(await screen.findByText('db.example.test,14330 · shop')).toBeOnTheScreen();
  expect(screen.getByText('SSH tunnel')).toBeOnTheScreen();
});

it('says No network in place of Connected when the network goes', async () => {
  const { ports } = await openList();
  await press(/^Shop/);
  await press('Back');
  await screen.findByText('Connected');

  ports.networkId.set(null);

  expect(await screen.findByText('No network')).toBeOnTheScreen();
  expect(screen.queryByText('Connected')).toBeNull();
});

it('lists a duplicate', async () => {
  await openList();

  await pickFromMenu('Duplicate');

  expect(await screen.findByText('Shop copy')).toBeOnTheScreen();
});

it('deletes a connection once the user has agreed', async () => {
  await openList();
  await pickFromMenu('Delete');
  await screen.findByRole('heading', { name: 'Delete “Shop”?' });

  await press('Delete');

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

it('stops connecting on Cancel', async () => {
  const { server, status } = await openList();
  server.state = 'stalling';
  await press(/^Shop/);
  await screen.findByLabelText('Secure the connection, In progress');

  await press('Cancel');

  await waitFor(() => expect(status().state).toBe('disconnected'));
});

it('opens the browser when a second try connects', async () => {
  const { ports } = await openList();
  ports.networkId.set(null);
  await press(/^Shop/);
  await screen.findByText('No network');
  ports.networkId.set('wifi');

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Query editor' })).toBeOnTheScreen();
});

it('leads to the connection’s editor when its password is missing', async () => {
  await openList({}, {});
  await press(/^Shop/);
  await screen.findByText('The password is missing.');

  await press('Edit connection');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

it('closes the sessions on Disconnect', async () => {
  const { server } = await openList();
  await press(/^Shop/);
  await press('Back');

  await pickFromMenu('Disconnect');

  expect(server.clients).toMatchObject([{ isOpen: false }]);
});

it('deletes an unreadable connection with its password once the user agrees', async () => {
  const { ports, id } = await setUpFakeLink();
  ports.storage.items.set(`connection:${id}`, '{');
  await renderApp({ ports });
  await press('Delete it');
  await screen.findByText(/with its saved passwords/);
  expect(ports.secrets.items.size).toBe(1);

  await press('Delete');

  await waitFor(() => expect(screen.queryByText(/cannot be read/)).not.toBeOnTheScreen());
  expect(ports.secrets.items.size).toBe(0);
});
