import { CulvertError } from '@core/ports/errors';
import { bastion, draftConnection, madeUpPasswords } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

const twoHops = { ssh: { ...bastion, jump: { ...bastion, host: 'gate.example.test' } } };
const refusal = new CulvertError('permissionDenied', 'The keychain refused access.');

async function setUp(settings = {}) {
  const ports = createTestPorts();
  const connections = createServices(ports).connections;
  const saved = await connections.save(draftConnection(settings));
  const edit = (changes, passwords = {}) =>
    connections.save({ id: saved.id, settings: { ...saved, ...changes }, passwords });
  const stored = () => ({ records: new Map(ports.storage.items), secrets: new Map(ports.secrets.items) });
  const keychainKeys = () => [...ports.secrets.items.keys()];
  return { ports, connections, saved, id: saved.id, edit, stored, keychainKeys };
}

/** Lets one call of a keychain method through, and refuses the next. */
function refuseSecondCall(secrets, method) {
  const original = secrets[method].bind(secrets);
  jest.spyOn(secrets, method).mockImplementationOnce(original).mockRejectedValueOnce(refusal);
}

describe('saving', () => {
  it('keeps a connection, its hops and their passwords over a restart', async () => {
    const { ports, saved, id } = await setUp(twoHops);

    expect(await createServices(ports).connections.unlock(id)).toEqual({
      connection: saved,
      passwords: madeUpPasswords,
    });
  });

  it.each(Object.keys(madeUpPasswords))('keeps the %s out of storage', async (kind) => {
    const { ports } = await setUp(twoHops);

    expect([...ports.storage.items.values()].join()).not.toContain(madeUpPasswords[kind]);
  });

  it('keeps the spaces around a password', async () => {
    const { connections, id, edit } = await setUp();

    await edit({}, { dbPassword: ' a b ' });

    expect((await connections.unlock(id)).passwords).toEqual({ dbPassword: ' a b ' });
  });

  it('keeps the saved password when none is typed', async () => {
    const { connections, id, edit } = await setUp();

    await edit({ name: 'Sales' }, { dbPassword: '' });

    expect((await connections.unlock(id)).passwords.dbPassword).toBe(madeUpPasswords.dbPassword);
  });

  it('deletes the SSH passwords when the tunnel is turned off', async () => {
    const { id, edit, keychainKeys } = await setUp(twoHops);

    await edit({ ssh: undefined });

    expect(keychainKeys()).toEqual([`local/${id}/dbPassword`]);
  });

  it('lists db2 before db10', async () => {
    const { connections } = await setUp({ name: 'db10' });
    await connections.save(draftConnection({ name: 'db2' }));
    expect((await connections.list()).records).toMatchObject([{ name: 'db2' }, { name: 'db10' }]);
  });

  it('lists connections by name', async () => {
    const { connections } = await setUp();

    await connections.save(draftConnection({ name: 'archive' }));

    expect((await connections.list()).records.map(({ name }) => name)).toEqual(['archive', 'Shop']);
  });
});

describe('the keychain scope', () => {
  it.each([
    ['local', 'synced'],
    ['synced', 'local'],
  ])('keeps the passwords when it goes from %s to %s', async (from, to) => {
    const { connections, id, edit } = await setUp({ keychainScope: from });

    await edit({ keychainScope: to });

    expect((await connections.unlock(id)).passwords.dbPassword).toBe(madeUpPasswords.dbPassword);
  });

  it('stays synced, with its item whole, when the phone cannot save it as local', async () => {
    const { ports, edit, stored } = await setUp({ keychainScope: 'synced' });
    const before = stored();
    ports.storage.isFull = true;

    await expect(edit({ keychainScope: 'local' })).rejects.toMatchObject({ code: 'storage' });

    expect(stored()).toEqual(before);
  });

  it('cannot be synced on a phone without a synced keychain', async () => {
    const ports = createTestPorts();
    ports.secrets.canSync = false;

    const saving = createServices(ports).connections.save(draftConnection({ keychainScope: 'synced' }));

    await expect(saving).rejects.toMatchObject({ code: 'unsupported' });
  });
});

describe('on a locked phone', () => {
  it('gives no password out by default', async () => {
    const { ports, connections, id } = await setUp();
    ports.secrets.state = 'locked';

    await expect(connections.unlock(id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });

  it('gives out the passwords that were opened to background work', async () => {
    const { ports, connections, id } = await setUp(twoHops);

    await connections.setSecretAccess(id, 'afterFirstUnlock');
    ports.secrets.state = 'locked';

    expect((await connections.unlock(id)).passwords).toEqual(madeUpPasswords);
  });

  it('gives a replaced password the access of the old one', async () => {
    const { ports, connections, id, edit } = await setUp();
    await connections.setSecretAccess(id, 'afterFirstUnlock');

    await edit({}, { dbPassword: 'new' });
    ports.secrets.state = 'locked';

    expect((await connections.unlock(id)).passwords).toEqual({ dbPassword: 'new' });
  });

  it('does not open a duplicate’s passwords to background work', async () => {
    const { ports, connections, id } = await setUp();
    await connections.setSecretAccess(id, 'afterFirstUnlock');

    const copy = await connections.duplicate(id);
    ports.secrets.state = 'locked';

    await expect(connections.unlock(copy.id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });
});

describe('duplicating and deleting', () => {
  it('gives a duplicate passwords that outlive the original', async () => {
    const { connections, id } = await setUp(twoHops);

    const copy = await connections.duplicate(id);
    await connections.remove(id);

    expect((await connections.unlock(copy.id)).passwords).toEqual(madeUpPasswords);
  });

  it('gives each duplicate a name of its own', async () => {
    const { connections, id } = await setUp();

    const copies = await Promise.all([connections.duplicate(id), connections.duplicate(id)]);

    expect(copies.map(({ name }) => name)).toEqual(['Shop copy', 'Shop copy 2']);
  });

  it('leaves nothing of a deleted connection', async () => {
    const { connections, id, stored } = await setUp(twoHops);

    await connections.remove(id);

    expect(stored()).toEqual({ records: new Map(), secrets: new Map() });
  });
});

describe('a failure half way', () => {
  const changes = [
    ['new passwords', ({ edit }) => edit({ host: 'db02' }, { dbPassword: 'new', sshPassword: 'new' })],
    ['a new scope', ({ edit }) => edit({ keychainScope: 'synced' })],
    ['a new access', ({ connections, id }) => connections.setSecretAccess(id, 'afterFirstUnlock')],
    ['a duplicate', ({ connections, id }) => connections.duplicate(id)],
  ];

  it.each(changes)('undoes %s when the keychain refuses', async (_, change) => {
    const phone = await setUp(twoHops);
    const before = phone.stored();
    refuseSecondCall(phone.ports.secrets, 'set');

    await expect(change(phone)).rejects.toBe(refusal);

    expect(phone.stored()).toEqual(before);
  });

  it.each(changes)('undoes %s when storage is full', async (_, change) => {
    const phone = await setUp(twoHops);
    const before = phone.stored();
    phone.ports.storage.isFull = true;

    await expect(change(phone)).rejects.toMatchObject({ code: 'storage' });

    expect(phone.stored()).toEqual(before);
  });

  it('undoes a delete when the keychain refuses', async () => {
    const { ports, connections, id, stored } = await setUp(twoHops);
    const before = stored();
    refuseSecondCall(ports.secrets, 'delete');

    await expect(connections.remove(id)).rejects.toBe(refusal);

    expect(stored()).toEqual(before);
  });
});
