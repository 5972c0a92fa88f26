import { passphrase, sample } from '@test/support/sampleKeys';
import { bastion, madeUpPasswords, saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

function createPhone() {
  const ports = createTestPorts();
  const services = createServices(ports);
  const { connections } = services;
  const listed = async () => (await connections.list()).records;
  const edit = async (id, changes, passwords = {}) =>
    connections.save({ id, settings: { ...(await connections.get(id)), ...changes }, passwords });
  const inCloud = () => JSON.stringify([...ports.secrets.items].filter(([key]) => key.startsWith('synced/')));
  return { ...services, secrets: ports.secrets, listed, edit, inCloud };
}

async function deliver(from, to) {
  from.secrets.deliverTo(to.secrets);
  await to.connectionSync.sync();
}

/** Two phones that both have a connection which was saved on the first. */
async function setUp(settings = {}, a = createPhone()) {
  const b = createPhone();
  const { id } = await saveConnection(a, { keychainScope: 'synced', ...settings });
  await deliver(a, b);
  return { a, b, id, itemName: `synced/${id}/connection` };
}

it('brings a connection to the other phone with its passwords', async () => {
  const { a, b, id } = await setUp({ ssh: { ...bastion, jump: bastion } });
  expect(await b.connections.unlock(id)).toEqual({
    connection: await a.connections.get(id),
    passwords: madeUpPasswords,
  });
});

it('puts nothing of a local connection in the synced keychain', async () => {
  const { a } = await setUp({ keychainScope: 'local' });
  expect(a.inCloud()).toBe('[]');
});

it('follows an edit on the other phone', async () => {
  const { a, b, id } = await setUp();
  await b.edit(id, { host: 'db02' }, { dbPassword: 'new' });
  await deliver(b, a);
  expect(await a.connections.unlock(id)).toMatchObject({
    connection: { host: 'db02' },
    passwords: { dbPassword: 'new' },
  });
});

it('never pairs a password that has just arrived with the old host', async () => {
  const { a, b, id } = await setUp();
  const before = await a.connections.unlock(id);
  await b.edit(id, { host: 'db02' }, { dbPassword: 'new' });
  b.secrets.deliverTo(a.secrets);
  expect(await a.connections.unlock(id)).toEqual(before);
});

it.each([
  ['deletes it', (phone, id) => phone.connections.remove(id)],
  ['makes it local', (phone, id) => phone.edit(id, { keychainScope: 'local' })],
])('removes a connection and its password when the other phone %s', async (_, withdraw) => {
  const { a, b, id } = await setUp();
  await withdraw(b, id);
  await deliver(b, a);
  expect(await a.listed()).toEqual([]);
  expect(JSON.stringify([...a.secrets.items])).not.toContain(madeUpPasswords.dbPassword);
});

it('keeps a connection on the phone that made it local', async () => {
  const { a, id } = await setUp();
  await a.edit(id, { keychainScope: 'local' });
  await a.connectionSync.sync();
  expect(await a.listed()).toMatchObject([{ id }]);
});

it('leaves background access to each phone', async () => {
  const { a, b, id } = await setUp();
  await a.connections.setSecretAccess(id, 'afterFirstUnlock');
  await a.edit(id, { name: 'Store' });
  await deliver(a, b);
  expect(await b.listed()).toMatchObject([{ name: 'Store', secretAccess: 'whenUnlocked' }]);
});

it.each([
  ['empty', (secrets, name) => secrets.items.delete(name), undefined],
  ['locked', (secrets) => Object.assign(secrets, { state: 'locked' }), 'deviceLocked'],
  ['refusing', (secrets) => Object.assign(secrets, { state: 'refusing' }), 'permissionDenied'],
  ['damaged', (secrets, name) => secrets.items.set(name, { value: '' }), 'damaged'],
])('keeps a connection usable when the synced keychain is %s', async (_, spoil, problem) => {
  const { b, id, itemName } = await setUp();
  const before = await b.connections.unlock(id);
  spoil(b.secrets, itemName);

  await b.connectionSync.sync();

  b.secrets.state = 'unlocked';
  expect([await b.connections.unlock(id), b.connectionSync.problem.current()?.code]).toEqual([before, problem]);
});

it('receives the other connections when one cannot be read', async () => {
  const { a, b, itemName } = await setUp();
  a.secrets.items.set(itemName, { value: '{' });
  await saveConnection(a, { keychainScope: 'synced', name: 'Stock' });
  await deliver(a, b);
  expect(await b.listed()).toMatchObject([{ name: 'Shop' }, { name: 'Stock' }]);
});

it('does not save over what a newer release wrote', async () => {
  const { b, id, itemName } = await setUp();
  b.secrets.items.set(itemName, { value: '{"version":2}' });
  await expect(b.edit(id, { host: 'db02' })).rejects.toMatchObject({ code: 'unsupported' });
});

describe('a tunnel’s key', () => {
  async function setUpWithKey(name, options?) {
    const a = createPhone();
    const key = await a.sshKeys.importText(sample(name), options);
    return { key, ...(await setUp({ ssh: { ...bastion, method: 'keyFile', keyRef: key.id } }, a)) };
  }

  it('signs on the other phone', async () => {
    const { b, key } = await setUpWithKey('rsa.openssh');
    expect(Buffer.from((await b.sshKeys.signer(key.id)).publicKey).toString('base64')).toBe(key.publicKey);
  });

  it('travels under its passphrase, even when this phone remembers that', async () => {
    const { b, key } = await setUpWithKey('ecdsa.encrypted.pkcs8', { passphrase, remember: true });
    const askPassphrase = jest.fn().mockResolvedValue({ passphrase, remember: false });
    await b.sshKeys.signer(key.id, { askPassphrase });
    expect(askPassphrase).toHaveBeenCalledTimes(1);
  });

  it('stays each phone’s own when it is in the secure chip', async () => {
    const inChip = (keyRef) => ({ ssh: { ...bastion, method: 'secureChip', keyRef } });
    const { a, b, id } = await setUp(inChip('chip-a'));
    await b.edit(id, { name: 'Store', ...inChip('chip-b') });
    await deliver(b, a);
    expect(await a.listed()).toMatchObject([{ name: 'Store', ssh: { keyRef: 'chip-a' } }]);
  });
});
