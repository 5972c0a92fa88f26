import { readFileSync } from 'node:fs';
import { DEMO_FINGERPRINT } from '@dev/demoBastion/hostKey';
import { encryptedDemoKey } from '@dev/keys';
import { bastionLogin, demoLogin } from '@dev/logins';
import { setUpDemoBastion } from '@test/support/demoBastion';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, openTab, press, toggle } from '@test/support/user';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

const demo = setUpDemoServer();
const startBastion = setUpDemoBastion(demo);

const trusted = (services, bastion) => bastion.trust(services);
const databaseBrowser = () => screen.findByRole('button', { name: 'Query editor' });

/** Opens the app with a saved connection through a bastion. `ssh` gives the settings that differ. */
async function openApp({ banner, hostKey = trusted, ssh, passwords } = {}) {
  const bastion = await startBastion({ banner });
  async function arrange(services) {
    await hostKey?.(services, bastion);
    await bastion.saveConnection(services, { ssh: { ...bastion.hop, ...(await ssh?.(services)) } }, passwords);
  }
  return { bastion, ...(await renderApp({ ports: demo.createPorts(), arrange })) };
}

it('connects and queries from a cold start, once the fingerprint is trusted', async () => {
  await openApp({ hostKey: null });
  await press(/^Shop/);
  await screen.findByText(DEMO_FINGERPRINT);

  await press('Trust');
  await press('Query editor');
  await fill('SQL', 'SELECT 1 AS n');
  await press('Run');

  expect(await screen.findByRole('button', { name: 'n: 1' })).toBeOnTheScreen();
});

it('copies the steps of a failure without any secret', async () => {
  await openApp({ passwords: { sshPassword: 'not-the-password' } });
  await press(/^Shop/);

  await press('Copy details');

  const [details] = jest.mocked(setStringAsync).mock.lastCall;
  expect(details).toMatch(/^Bastion: ops@.*Reach the bastion, Done, \d.*Sign in to the bastion, Failed, \d/s);
  expect(details).not.toMatch(new RegExp(`not-the-password|${demoLogin.password}`));
});

it('names the failed step above the error, where a long list cannot hide it', async () => {
  await openApp({ passwords: { sshPassword: 'not-the-password' } });

  await press(/^Shop/);

  expect(await screen.findByText('Stopped at: Sign in to the bastion')).toBeOnTheScreen();
});

it('shows the banner, and then asks for the one-time code in the server’s words', async () => {
  await openApp({ banner: 'Staff only', ssh: () => ({ user: bastionLogin.codeUser }) });
  await press(/^Shop/);
  await screen.findByText('Staff only');
  await press('Continue');

  await fill('Verification code', bastionLogin.code);
  await press('Sign in');

  expect(await databaseBrowser()).toBeOnTheScreen();
});

it('asks for a key’s passphrase when connecting, again after a wrong one, and stores nothing', async () => {
  async function ssh({ sshKeys }) {
    return { method: 'keyFile', keyRef: (await sshKeys.importText(readFileSync(encryptedDemoKey.path, 'utf8'))).id };
  }
  const { ports } = await openApp({ ssh });
  const keychain = new Map(ports.secrets.items);
  await press(/^Shop/);
  await fill('Passphrase', 'tulip 41');
  await press('Unlock');

  await screen.findByRole('alert');
  await fill('Passphrase', encryptedDemoKey.passphrase);
  await press('Unlock');
  await databaseBrowser();

  expect(ports.secrets.items).toEqual(keychain);
});

it('says that a transaction was lost with the tunnel', async () => {
  const { bastion } = await openApp();
  await press(/^Shop/);
  await press('Query editor');
  await fill('SQL', 'BEGIN TRANSACTION; SELECT 1 AS n');
  await press('Run');
  await screen.findByRole('button', { name: 'n: 1' });

  bastion.dropClients();

  expect(await screen.findByText(/The open transaction was lost/)).toBeOnTheScreen();
});

describe('when the host key has changed', () => {
  const before = { type: 'ssh-ed25519', fingerprint: 'SHA256:before' };

  beforeEach(async () => {
    await openApp({ hostKey: ({ hostKeys }, { hop }) => hostKeys.verify(hop, before, async () => true) });
    await press(/^Shop/);
  });

  it('shows both fingerprints, and cannot be replaced by one tap', async () => {
    expect(await screen.findByText(before.fingerprint)).toBeOnTheScreen();
    expect(screen.getByText(DEMO_FINGERPRINT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace key' })).toBeDisabled();
  });

  it('connects after a deliberate replacement', async () => {
    await toggle(/confirmed the new fingerprint/);
    await press('Replace key');

    expect(await databaseBrowser()).toBeOnTheScreen();
  });
});

it('forgets a trusted host in Settings', async () => {
  await openApp();
  await openTab('Settings');
  await press('Trusted hosts');
  await press(/^More for 127/);
  await press('Forget');
  await screen.findByRole('heading', { name: /^Forget 127/ });

  await press('Forget');

  expect(await screen.findByText('No trusted hosts yet')).toBeOnTheScreen();
});
