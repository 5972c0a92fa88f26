import { CulvertError } from '@core/ports/errors';
import { createServices } from '@core/services/createServices';
import { bastion, draftConnection, madeUpPasswords } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';

const oldPair = { host: 'db01', passwords: madeUpPasswords };
const newPair = { host: 'db02', passwords: { dbPassword: 'new', sshPassword: 'new', jumpPassword: 'new' } };
const refusal = new CulvertError('permissionDenied', 'The keychain refused access.');

function startPhone(records = [], secrets = []) {
  const ports = createTestPorts();
  for (const [key, text] of records) ports.storage.items.set(key, text);
  for (const [key, item] of secrets) ports.secrets.items.set(key, item);
  return { ...ports, connections: createServices(ports).connections };
}

const restart = ({ storage, secrets }) => startPhone([...storage.items], [...secrets.items]);

async function setUp(keychainScope = 'local') {
  const phone = startPhone();
  const ssh = { ...bastion, jump: bastion };
  const draftOf = ({ host, passwords }) => draftConnection({ host, keychainScope, ssh }, passwords);
  const { id } = await phone.connections.save(draftOf(oldPair));
  const save = ({ connections }, pair) => connections.save({ ...draftOf(pair), id });
  const pairOn = async ({ connections }) => {
    const { connection, passwords } = await connections.unlock(id);
    return { host: connection.host, passwords };
  };
  return { phone, id, save, pairOn };
}

/** The phone as it would start again after a kill at each write that `work` makes. */
async function killedDuring(phone, work) {
  const restarts = [];
  const watch = (store, method) => {
    const write = store[method].bind(store);
    store[method] = async (...args) => {
      await write(...args);
      restarts.push(restart(phone));
    };
  };
  for (const method of ['setItem', 'removeItem']) watch(phone.storage, method);
  for (const method of ['set', 'delete']) watch(phone.secrets, method);
  await work();
  return restarts;
}

function expectNoMixedPair(pairs, saved) {
  const allowed = [oldPair, saved, { host: expect.any(String), passwords: {} }];
  for (const pair of pairs) expect(allowed).toContainEqual(pair);
  expect(pairs.at(-1)).toEqual(saved);
}

describe('a kill', () => {
  it.each(['local', 'synced'])('in a %s Save never pairs a host with another’s password', async (scope) => {
    const { phone, save, pairOn } = await setUp(scope);

    const restarts = await killedDuring(phone, () => save(phone, newPair));

    expectNoMixedPair(await Promise.all(restarts.map(pairOn)), newPair);
  });

  it.each([
    ['new passwords', newPair],
    ['no passwords', { ...newPair, passwords: {} }],
  ])('as an edit with %s arrives never pairs a host with another’s password', async (_, edit) => {
    const { phone, id, save, pairOn } = await setUp('synced');
    const other = restart(phone);
    for (const kind of Object.keys(madeUpPasswords)) other.secrets.items.delete(`local/${id}/${kind}`);
    await save(other, edit);
    other.secrets.deliverTo(phone.secrets);

    const restarts = await killedDuring(phone, () => phone.connections.receiveSynced());

    expectNoMixedPair(await Promise.all(restarts.map(pairOn)), edit);
  });

  it('leaves no password that a later Save could give to the old host', async () => {
    const { phone, save, pairOn } = await setUp();
    const [, halfWay] = await killedDuring(phone, () => save(phone, newPair));

    await save(halfWay, { ...oldPair, passwords: { dbPassword: 'typed' } });

    expect((await pairOn(halfWay)).passwords).toEqual({ dbPassword: 'typed' });
  });

  it('costs no password when the Save keeps the destination', async () => {
    const { phone, save, pairOn } = await setUp();

    const restarts = await killedDuring(phone, () => save(phone, oldPair));

    for (const restarted of [...restarts, phone]) expect(await pairOn(restarted)).toEqual(oldPair);
  });
});

describe('a failed change of host', () => {
  it('keeps the old pair when the keychain refuses every write', async () => {
    const { phone, save, pairOn } = await setUp();
    jest.spyOn(phone.secrets, 'set').mockRejectedValue(refusal);

    await expect(save(phone, newPair)).rejects.toBe(refusal);

    expect(await pairOn(restart(phone))).toEqual(oldPair);
  });

  it('keeps the old pair when the storage fills half way', async () => {
    const { phone, save, pairOn } = await setUp();
    const setItem = phone.storage.setItem.bind(phone.storage);
    jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(setItem).mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(save(phone, newPair)).rejects.toMatchObject({ code: 'storage' });

    expect(await pairOn(restart(phone))).toEqual(oldPair);
  });

  it('gives out no password when the keychain takes a new one and refuses the old one back', async () => {
    const { phone, save, pairOn } = await setUp();
    const set = phone.secrets.set.bind(phone.secrets);
    jest.spyOn(phone.secrets, 'set').mockImplementationOnce(set).mockRejectedValue(refusal);

    await expect(save(phone, newPair)).rejects.toBe(refusal);

    expect(await pairOn(restart(phone))).toEqual({ ...oldPair, passwords: {} });
  });
});
