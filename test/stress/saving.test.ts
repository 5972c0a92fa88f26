import { DEFAULT_DESIGN } from '@core/chart/design';
import { CulvertError } from '@core/ports/errors';
import { plainDemoKey } from '@dev/keys';
import keychainSample from '@dev/keys/release1Keychain.json';
import records from '@test/formats/release1/records.json';
import { setUpSamplePhone } from '@test/formats/samplePhone';
import { sample } from '@test/support/sampleKeys';
import { draftConnection } from '@test/support/saveConnection';

const openPhone = setUpSamplePhone();

const LAPTOP_KEY = records['connection:synced'].record.ssh.keyRef;
const { design } = records['chart:stockChart'].record;
const { sql } = records['query:stock'].record;
const { columns, rows, fetchedAt } = records['chartCache:stockChart'].record.data;
const stockRows = { source: { sql, connectionId: 'synced', setIndex: 0 }, set: { columns, rows }, fetchedAt };
const assistant = { provider: 'selfHosted', serverUrl: 'https://ai.shop.test', model: 'other', key: 'another-key' };
const hostKey = { type: 'ssh-ed25519', fingerprint: 'SHA256:new' };

const SAVES = Object.entries({
  'a new connection': ({ connections }) => connections.save(draftConnection()),
  'a new synced connection': ({ connections }) => connections.save(draftConnection({ keychainScope: 'synced' })),
  'a changed connection': ({ connections }) => connections.save({ ...draftConnection(), id: 'direct' }),
  'a changed synced connection': ({ connections }) =>
    connections.save({
      ...draftConnection(records['connection:synced'].record),
      id: 'synced',
      openedAs: records['connection:synced'].record,
    }),
  'an imported key': ({ sshKeys }) => sshKeys.importText(sample('ecdsa.openssh')),
  'a generated key': ({ sshKeys }) => sshKeys.generate('New'),
  'a chip key': ({ sshKeys }) => sshKeys.generateInChip('New'),
  'a key’s name': ({ sshKeys }) => sshKeys.rename(LAPTOP_KEY, 'New'),
  'a host key': ({ hostKeys }) => hostKeys.verify({ host: 'new.shop.test', port: 22 }, hostKey, async () => true),
  'a new query': ({ queries }) => queries.save({ title: 'New', sql }),
  'a changed query': ({ queries }) => queries.save({ id: 'broken', title: 'New', sql }),
  'a new script': ({ scripts }) => scripts.create({ name: 'New', code: '' }),
  'a changed script': ({ scripts }) => scripts.change('count', { code: 'log(2);' }),
  'a new chart': ({ charts }) => charts.save({ title: 'New', queryId: 'stock', design, rows: stockRows }),
  'a changed chart': ({ charts }) =>
    charts.save({ id: 'stockChart', title: 'New', queryId: 'stock', design: DEFAULT_DESIGN }),
  'the order of charts': ({ charts }) => charts.reorder(['brokenChart', 'stockChart']),
  'background refresh': ({ charts }) => charts.setBackground('brokenChart', 60),
  'a pin': ({ widgets }) => widgets.pin('brokenChart'),
  'a setting': ({ settings }) => settings.change({ rowLimit: 7 }),
  'the assistant’s key': ({ ai }) => ai.save(assistant),
  'the assistant’s server': ({ ai }) => ai.save({ ...assistant, serverUrl: 'https://other.shop.test' }),
  'the sync file’s place': ({ querySync }) => querySync.turnOn(),
  'a recent connection': ({ recentConnections }) => recentConnections.noteOpened('direct'),
});

const COPIES = Object.entries({
  'a connection’s copy': ({ connections }) => connections.duplicate('synced'),
  'a query’s copy': ({ queries }) => queries.duplicate('stock'),
  'a chart’s copy': ({ charts }) => charts.duplicate('stockChart'),
});

const contentsOf = ({ stored, keychain }) => Object.fromEntries([...stored, ...keychain]);

/** The kind of each thing that the phone holds, but for caches. Ids are left out, since new ones are random. */
function inventoryOf({ stored, keychain }) {
  const kinds = [...stored.keys()].map((key) => key.split(':')[0]).filter((kind) => kind !== 'chartCache');
  return [...kinds, ...[...keychain.keys()].map((name) => name.replace(/\.[^.]+/, ''))].sort();
}

async function inventoryAfter(work) {
  const phone = await openPhone();
  await work(phone);
  return inventoryOf(phone);
}

function fillAfter(writes: number, { ports: { storage } }) {
  const setItem = storage.setItem.bind(storage);
  let left = writes;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (--left === 0) storage.isFull = true;
  };
}

describe('with the storage full', () => {
  it.each([...SAVES, ...COPIES])('refuses %s and changes nothing', async (_, save) => {
    const phone = await openPhone();
    const before = contentsOf(phone);
    phone.ports.storage.isFull = true;

    await expect(save(phone)).rejects.toMatchObject({ code: 'storage' });

    expect(contentsOf(phone)).toEqual(before);
  });

  it('still connects and queries', async () => {
    const { editor, ports } = await openPhone();
    ports.storage.isFull = true;

    expect(await editor.openSession('tunnelled').run('SELECT 1')).toMatchObject({ resultSets: [{ rows: [['1']] }] });
  });

  it('keeps typed SQL on the screen, and says that it is not stored', async () => {
    const { editor, ports } = await openPhone();
    const draft = await editor.openDraft({ queryId: 'stock' });
    ports.storage.isFull = true;

    await draft.setText('SELECT 2');

    expect([draft.text, draft.problem.current()]).toMatchObject(['SELECT 2', { code: 'storage' }]);
  });

  it('still shows what a refresh fetched', async () => {
    const { charts, ports } = await openPhone();
    ports.storage.isFull = true;

    await charts.refresh('stockChart');

    expect(Date.parse((await charts.get('stockChart')).data.fetchedAt)).toBeGreaterThan(Date.parse(fetchedAt));
  });

  it('explains a deletion that fails', async () => {
    const { scripts, ports } = await openPhone();
    jest.spyOn(ports.storage, 'removeItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(scripts.remove('count')).rejects.toMatchObject({ code: 'storage' });
  });
});

describe('with room for one more write', () => {
  it.each([...SAVES, ...COPIES])('keeps %s once, if the user tries again after a failure', async (_, save) => {
    const inventory = await inventoryAfter(async (phone) => {
      fillAfter(1, phone);
      await save(phone).catch(() => {
        phone.ports.storage.isFull = false;
        return save(phone);
      });
    });

    expect(inventory).toEqual(await inventoryAfter(save));
  });

  it('leaves no key readable on a locked phone when background refresh could not be turned on', async () => {
    const phone = await openPhone();
    await phone.charts.setBackground('stockChart', undefined);
    fillAfter(1, phone);

    await expect(phone.charts.setBackground('stockChart', 60)).rejects.toMatchObject({ code: 'storage' });

    expect(inventoryOf(phone)).not.toContain('local.sshKey.afterFirstUnlock');
  });
});

describe('with Save tapped twice', () => {
  it.each(SAVES)('keeps %s once', async (_, save) => {
    expect(await inventoryAfter((phone) => Promise.all([save(phone), save(phone)]))).toEqual(
      await inventoryAfter(save),
    );
  });

  it('makes one query of a draft', async () => {
    const { editor, queries } = await openPhone();
    const draft = await editor.openDraft({ connectionId: 'direct' });

    await Promise.all([draft.saveAs('New'), draft.saveAs('New')]);

    expect((await queries.list()).records.map(({ title }) => title)).toEqual(['Broken', 'New', 'Stock']);
  });
});

describe('with damage', () => {
  const RECORD_DAMAGES = [
    (text) => text.slice(0, -9),
    () => 'null',
    (text) => text.replace('"version":1', '"version":99'),
  ];
  const SECRET_DAMAGES = [(text) => text.slice(0, -9), () => ''];

  /** What the app reads as it starts and shows its tabs. */
  function openEveryList(phone) {
    const lists = ['connections', 'sshKeys', 'hostKeys', 'queries', 'scripts', 'charts', 'widgets'];
    return Promise.all([
      ...lists.map((name) => phone[name].list()),
      phone.settings.get(),
      phone.ai.settings(),
      phone.recentConnections.ids(),
      phone.editor.openDraft({ connectionId: 'direct' }),
      phone.widgets.publish(),
      phone.querySync.sync(),
      phone.connectionSync.sync(),
    ]);
  }

  it.each(Object.keys(records))('to %s, opens every list and keeps the record', async (key) => {
    for (const damage of RECORD_DAMAGES) {
      const phone = await openPhone();
      const damaged = damage(phone.stored.get(key));
      phone.stored.set(key, damaged);

      await openEveryList(phone);

      expect([...phone.stored.values()]).toContain(damaged);
    }
  });

  it.each(Object.keys(keychainSample))('to %s, fails only in words of its own', async (name) => {
    const [, owner, kind] = name.split('.');
    for (const damage of SECRET_DAMAGES) {
      const { keychain, sshKeys, links, connections, ai } = await openPhone();
      keychain.set(name, damage(keychain.get(name)));

      const outcomes = await Promise.allSettled([
        ...(await sshKeys.list()).records.flatMap(({ id }) => [sshKeys.signer(id), sshKeys.carry(id)]),
        kind.endsWith('Password') && links.open(owner),
        connections.receiveSynced(),
        ai.suggest('Count the orders'),
      ]);

      const errors = outcomes.flatMap(({ reason }) => reason ?? []);
      expect(errors.filter((error) => !(error instanceof CulvertError) || error.code === 'protocol')).toEqual([]);
    }
  });

  it('to a key in the keychain, connects again once the key is imported anew', async () => {
    const { keychain, sshKeys, links } = await openPhone();
    keychain.set('local.plainKey-0.sshKey.afterFirstUnlock', '?');
    await expect(links.open('synced')).rejects.toMatchObject({ hint: expect.stringContaining('Import the key again') });

    await sshKeys.importText(plainDemoKey.text);

    expect(await links.open('synced')).toMatchObject({ isOpen: true });
  });

  it('to a background key’s record, still closes the key when background refresh is turned off', async () => {
    const phone = await openPhone();
    phone.stored.set(`backgroundSshKey:${LAPTOP_KEY}`, '{');

    await phone.charts.setBackground('stockChart', undefined);

    expect(inventoryOf(phone).join()).not.toContain('afterFirstUnlock');
  });

  it('to a trusted host, does not sign in unasked', async () => {
    const { stored, links } = await openPhone();
    stored.set('trustedHost:bastion.shop.test,22', '{');

    await expect(links.open('tunnelled', { unattended: true })).rejects.toMatchObject({ code: 'hostKeyChanged' });
  });
});
