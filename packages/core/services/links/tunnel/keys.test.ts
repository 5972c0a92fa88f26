import { generateKeyPairSync } from 'node:crypto';
import { encryptedDemoKey } from '@dev/keys';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpFakeLink } from '@test/support/fakeLink';
import { bastion } from '@test/support/saveConnection';

const { passphrase } = encryptedDemoKey;
/** PKCS#8 unlocks in milliseconds, where OpenSSH's format is slow by design. */
const keyText = generateKeyPairSync('ed25519').privateKey.export({
  type: 'pkcs8',
  format: 'pem',
  cipher: 'aes-256-cbc',
  passphrase,
});

async function setUp({ remember = false } = {}) {
  const phone = await setUpFakeLink();
  const key = await phone.sshKeys.importText(keyText, { passphrase, remember });
  const settings = { ...phone.connection, ssh: { ...bastion, method: 'keyFile', keyRef: key.id } };
  const draft = { id: phone.id, settings, passwords: {} };
  await phone.connections.save(draft);
  await phone.hostKeys.verify(bastion, phone.sshServer.hostKey, async () => true);
  const prompts = createAgreeablePrompts();
  phone.links.promptWith(prompts);
  const refresh = () =>
    phone.links.open(phone.id, { unattended: true }).then(
      () => 'connected',
      ({ code }) => code,
    );
  return { ...phone, key, draft, prompts, refresh };
}

describe('a key that asks each time', () => {
  it('needs no passphrase to rebuild a lost link', async () => {
    const { links, id, sshServer, refresh } = await setUp();
    const session = await links.open(id);

    sshServer.tunnels[0].loseLink();
    await session.ended;

    expect(await refresh()).toBe('connected');
  });

  function stayAway({ ports }) {
    ports.inForeground.set(false);
    jest.useFakeTimers({ now: Date.now() + 301_000 });
    ports.inForeground.set(true);
    jest.useRealTimers();
  }

  it.each([
    ['Disconnect', ({ links, id }) => links.disconnect(id), 'needsUser'],
    ['five minutes away', stayAway, 'needsUser'],
    ['the key is deleted', ({ sshKeys, key }) => sshKeys.remove(key.id), 'notFound'],
  ])('is gone from memory after %s', async (_, act, code) => {
    const phone = await setUp();
    const session = await phone.links.open(phone.id);
    phone.sshServer.tunnels[0].loseLink();
    await session.ended;

    await act(phone);

    expect(await phone.refresh()).toBe(code);
  });

  it('is unlocked for a Test by the editor’s passphrase, and nothing is stored', async () => {
    const { links, draft, prompts, refresh } = await setUp();

    await links.test({ ...draft, passphrases: { bastion: passphrase } }, () => undefined);

    expect(prompts.askPassphrase).not.toHaveBeenCalled();
    expect(await refresh()).toBe('needsUser');
  });

  it('is remembered once the editor’s passphrase is saved', async () => {
    const { connections, draft, refresh } = await setUp();

    await connections.save({ ...draft, passphrases: { bastion: passphrase } });

    expect(await refresh()).toBe('connected');
  });
});

describe('a password beside a key', () => {
  async function setUpWithPassword() {
    const phone = await setUp({ remember: true });
    const { id, settings } = phone.draft;
    const ssh = { ...settings.ssh, withPassword: true };
    await phone.connections.save({ id, settings: { ...settings, ssh }, passwords: { sshPassword: 'second step' } });
    return phone;
  }

  it('is saved, and given to the bastion with the key', async () => {
    const { refresh, sshServer } = await setUpWithPassword();

    await refresh();

    expect(sshServer.tunnels[0].hops).toMatchObject([{ password: 'second step', signer: expect.anything() }]);
  });

  it('is forgotten once it is switched off', async () => {
    const { connections, draft, id, ports } = await setUpWithPassword();

    await connections.save(draft);

    expect(await ports.secrets.get({ ownerId: id, kind: 'sshPassword', scope: 'local' })).toBeNull();
  });
});

describe('on a locked phone', () => {
  it('signs in by key once the connection may be used in the background', async () => {
    const { connections, id, ports, refresh } = await setUp({ remember: true });

    await connections.setSecretAccess(id, 'afterFirstUnlock');
    ports.secrets.state = 'locked';

    expect(await refresh()).toBe('connected');
  });

  it.each([
    ['is taken out of the background', ({ connections, id }) => connections.setSecretAccess(id, 'whenUnlocked')],
    ['is deleted', ({ connections, id }) => connections.remove(id)],
    ['loses its tunnel', ({ connections, draft, connection }) => connections.save({ ...draft, settings: connection })],
  ])('cannot read a key whose last background connection %s', async (_, act) => {
    const phone = await setUp({ remember: true });
    await phone.connections.setSecretAccess(phone.id, 'afterFirstUnlock');

    await act(phone);
    phone.ports.secrets.state = 'locked';

    await expect(phone.sshKeys.signer(phone.key.id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });
});
