import type { Services } from '@core/services/createServices';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';
import { renderApp } from '@test/support/renderApp';
import { passphrase, publicKeyOf, sample } from '@test/support/sampleKeys';
import { bastion, saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { fill, openTab, press, toggle } from '@test/support/user';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

async function openLibrary(options = {}) {
  const app = await renderApp(options);
  await openTab('Settings');
  await press(/^SSH keys/);
  return app;
}

async function paste(text: string) {
  await press('Add key');
  await press(/^Paste a key/);
  await fill('Private key text', text);
  await press('Continue');
}

async function openKeyInUse() {
  async function arrange(services: Services) {
    const key = await services.sshKeys.importText(sample('ed25519.encrypted.ppk3'), { name: 'Work' });
    await saveConnection(services, { ssh: { ...bastion, method: 'keyFile', keyRef: key.id } });
  }
  await openLibrary({ arrange });
  await press(/^Work/);
}

it('shows the type and fingerprint of a plain key, and asks for no passphrase', async () => {
  const { ports } = await openLibrary();
  ports.files.offer('id_ed25519', sample('ed25519.openssh'));
  await press('Add key');
  await press(/^Import a file/);
  await screen.findByText('Ed25519 fingerprint');
  expect(screen.getByText(/^SHA256:/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
});

it('says so when a public key is pasted', async () => {
  await openLibrary();
  await paste(sample('ed25519.pub'));
  expect(await screen.findByText('This is a public key, not a private key.')).toBeOnTheScreen();
});

it('imports a key at the second try of its passphrase', async () => {
  await openLibrary();
  await paste(sample('ecdsa.encrypted.pkcs8'));
  await fill('Passphrase', 'wrong');
  await press('Import');
  await screen.findByRole('alert', { name: 'The passphrase is wrong. Try again.' });
  await fill('Passphrase', passphrase);
  await press('Import');
  expect(await screen.findByRole('button', { name: /^ECDSA P-256/ })).toBeOnTheScreen();
});

it('keeps the typing when a slow unlock is cancelled', async () => {
  const keyFiles = createKeyFiles(nodeCrypto, { argon2: () => new Promise(() => undefined) });
  await openLibrary({ ports: createTestPorts({ keyFiles }) });
  await paste(sample('ed25519.encrypted.ppk3'));
  await fill('Passphrase', passphrase);
  await press('Import');
  await screen.findByRole('progressbar', { name: 'Unlocking the key' });
  await press('Cancel');
  await screen.findByRole('button', { name: 'Import', disabled: false });
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(passphrase);
});

it('copies the authorized_keys line', async () => {
  await openKeyInUse();
  await press('Copy line');
  expect(setStringAsync).toHaveBeenLastCalledWith(`ssh-ed25519 ${publicKeyOf('ed25519')} Work`);
});

it('remembers a passphrase from the key’s page', async () => {
  await openKeyInUse();
  await toggle('Remember passphrase');
  await fill('Passphrase', passphrase);
  await press('Unlock');
  expect(await screen.findByRole('switch', { name: 'Remember passphrase', checked: true })).toBeOnTheScreen();
});

it('names the connections that use a key before deleting it', async () => {
  await openKeyInUse();
  await press('More');
  await press('Delete');
  await screen.findByText(/“Shop” signs in with this key/);
  await press('Delete');
  expect(await screen.findByText('No SSH keys yet')).toBeOnTheScreen();
});
