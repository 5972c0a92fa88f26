import samples from '@test/formats/release1/records.json';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

const HOSTED = { provider: 'hosted', model: 'small', serverUrl: '' } as const;
const fromNewerRelease = (text) => text.replace('"version":1', '"version":2');
const cutShort = (text) => text.slice(0, 16);

function setUp() {
  const ports = createTestPorts();
  const stored = ports.storage.items;
  function spoil(kind, change = fromNewerRelease) {
    for (const [key, text] of stored) if (key.startsWith(`${kind}:`)) stored.set(key, change(text));
  }
  return { ...createServices(ports), ports, stored, keychain: ports.secrets.items, spoil };
}

function setUpWithSamples() {
  const phone = setUp();
  for (const [key, sample] of Object.entries(samples)) phone.stored.set(key, JSON.stringify(sample));
  return { ...phone, keysOf: (kind) => [...phone.stored.keys()].filter((key) => key.startsWith(`${kind}:`)) };
}

it.each([
  ['connection', 'connections'],
  ['sshKey', 'sshKeys'],
  ['trustedHost', 'hostKeys'],
  ['query', 'queries'],
  ['script', 'scripts'],
  ['chart', 'charts'],
  ['ai', 'ai'],
  ...['settings', 'draft', 'recent', 'refusedLogin', 'chartCache', 'widget', 'sync'].map((kind) => [kind, 'settings']),
])('removes an unreadable %s record with the group %s', async (kind, group) => {
  const phone = setUpWithSamples();
  phone.spoil(kind);

  await phone.unreadable.remove(group);

  expect(phone.keysOf(kind)).toEqual([]);
});

it('removes no record that can be read', async () => {
  const phone = setUpWithSamples();
  phone.stored.set('connection:other', '{');

  await phone.unreadable.remove('connections');

  expect([...phone.stored.keys()]).toEqual(Object.keys(samples));
});

it.each([
  ['chart', 'charts'],
  ['query', 'queries'],
])('removes the cached rows of an unreadable %s', async (kind, group) => {
  const phone = setUpWithSamples();
  phone.spoil(kind);

  await phone.unreadable.remove(group);

  expect(phone.keysOf('chartCache')).toEqual([]);
});

describe.each([
  ['connection', 'connections', (phone) => saveConnection(phone)],
  ['sshKey', 'sshKeys', (phone) => phone.sshKeys.generate('Laptop')],
  ['ai', 'ai', (phone) => phone.ai.save({ ...HOSTED, key: 'some-key' })],
])('the secrets of an unreadable %s record', (kind, group, save) => {
  it('go with it, though nothing is left of its text', async () => {
    const phone = setUp();
    await save(phone);
    phone.spoil(kind, cutShort);

    await phone.unreadable.remove(group);

    expect([...phone.keychain.keys(), ...phone.stored.keys()]).toEqual([]);
  });

  it('go with it, though only its text names them', async () => {
    const phone = setUp();
    await save(phone);
    phone.spoil(kind);
    phone.spoil('secretNames', () => '');

    await phone.unreadable.remove(group);

    expect([...phone.keychain.keys()]).toEqual([]);
  });

  it('keep their record when the keychain refuses', async () => {
    const phone = setUp();
    await save(phone);
    phone.spoil(kind);
    phone.ports.secrets.state = 'refusing';

    await expect(phone.unreadable.remove(group)).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(await phone.unreadable.count(group)).toBe(1);
  });
});

it('erases an unreadable key from the secure chip', async () => {
  const phone = setUp();
  const { chipAlias } = await phone.sshKeys.generateInChip('Phone');
  phone.spoil('sshKey', cutShort);

  await phone.unreadable.remove('sshKeys');

  await expect(phone.ports.chipKeys.signer(chipAlias)).rejects.toMatchObject({ code: 'notFound' });
});

it('leaves only the new copy of an unreadable key that was imported again', async () => {
  const phone = setUp();
  const { text } = await phone.sshKeys.carry((await phone.sshKeys.generate('Laptop')).id);
  phone.spoil('sshKey', cutShort);
  const { plain } = await phone.sshKeys.importText(text);

  await phone.unreadable.remove('sshKeys');

  expect([...phone.keychain.keys()]).toEqual([`local/${plain.id}-0/sshKey`]);
});

it('keeps an AI key that new settings hold under the same name', async () => {
  const phone = setUp();
  await phone.ai.save({ ...HOSTED, key: 'old-key' });
  phone.spoil('ai');
  await phone.ai.save({ ...HOSTED, key: 'new-key' });

  await phone.unreadable.remove('ai');

  expect([...phone.keychain.values()]).toMatchObject([{ value: 'new-key' }]);
});

it('takes a synced connection in again once its unreadable record is gone', async () => {
  const phone = setUp();
  const { id } = await saveConnection(phone, { keychainScope: 'synced' });
  phone.spoil('connection', cutShort);
  await phone.unreadable.remove('connections');

  await phone.connections.receiveSynced();

  expect(await phone.connections.savedPasswordKinds(id)).toEqual(['dbPassword']);
});
