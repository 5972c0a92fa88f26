import { renderApp } from '@test/support/renderApp';
import { bastion, saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { expectToGo, fill, press, toggle } from '@test/support/user';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function startNew(ports) {
  const app = await renderApp({ ports });
  await press('Add connection');
  await fill('Host', 'db01');
  await fill('User', 'reader');
  return app;
}

async function editSaved(settings) {
  const app = await renderApp({ arrange: (services) => saveConnection(services, settings) });
  await press('More for Shop');
  await press('Edit');
  return app;
}

const serverFields = () => ['Host', 'Port', 'Instance name'].map((label) => screen.getByLabelText(label).props.value);

it('saves a new connection with Encrypt on and Trust certificate off', async () => {
  const { services } = await startNew();
  await press('Red', 'radio');

  await press('Save');
  await screen.findByRole('button', { name: 'More for db01' });

  expect((await services.connections.list()).records).toMatchObject([
    { host: 'db01', user: 'reader', colorTag: 'red', encrypt: true, trustCert: false, keychainScope: 'local' },
  ]);
});

it('changes only what was edited', async () => {
  const { services } = await editSaved({ port: 14_330, timeoutSec: 30, ssh: { ...bastion, jump: bastion } });
  const [{ id }] = (await services.connections.list()).records;
  const before = await services.connections.unlock(id);
  await fill('Name', 'Sales');

  await press('Save');
  await screen.findByRole('button', { name: 'More for Sales' });

  expect(await services.connections.unlock(id)).toEqual({
    ...before,
    connection: { ...before.connection, name: 'Sales' },
  });
});

it('says that a password is saved without showing it', async () => {
  await editSaved();

  expect(await screen.findByPlaceholderText('Saved in the keychain')).toHaveDisplayValue('');
});

it('shows every broken rule at once', async () => {
  await startNew();
  await fill('Host', '');
  await fill('Port', '1e3');
  await fill('Timeout in seconds', '');

  await press('Save');

  expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
    'Enter the host.',
    'Enter a port from 1 to 65535.',
    'Enter a timeout from 5 to 120 seconds.',
  ]);
});

it('clears the dynamic-port error when the tunnel is turned off', async () => {
  await startNew();
  await fill('Instance name', 'LEDGER');
  await toggle('Use an SSH tunnel');
  await press('Save');
  await screen.findByText(/^Dynamic port/);

  await toggle('Use an SSH tunnel');

  await expectToGo(/^Dynamic port/);
});

it.each([
  ['db01\\LEDGER', ['db01', '', 'LEDGER']],
  ['db01\\LEDGER,14330', ['db01', '14330', '']],
])('spreads a pasted %s over its fields', async (text, fields) => {
  await startNew();
  await fill('Port', '1433');
  await fill('Instance name', 'OLD');

  await fill('Host', text);

  expect(serverFields()).toEqual(fields);
});

it('spreads a typed server name only on leaving the field', async () => {
  await startNew();
  for (const key of ',14') await fill('Host', serverFields()[0] + key);

  await fireEventAsync(screen.getByLabelText('Host'), 'blur');

  expect(serverFields()).toEqual(['db01', '14', '']);
});

it('keeps the typing and points to Settings when the keychain refuses', async () => {
  const { ports } = await startNew();
  await fill('Password', 'typed');
  ports.secrets.state = 'refusing';

  await press('Save');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('typed');
});

it('says so on a phone that has no synced keychain', async () => {
  const ports = createTestPorts();
  ports.secrets.canSync = false;

  await startNew(ports);

  expect(screen.getByText(/has no synced keychain/)).toBeOnTheScreen();
});

it('asks before it discards what was typed', async () => {
  await startNew();

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
