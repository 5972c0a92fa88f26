import { readFileSync } from 'node:fs';
import keychainSample from '@dev/keys/release1Keychain.json';
import { FakeAiClient } from '@test/fakes/FakeAiClient';
import { valuesOf } from '@test/support/saveChart';
import { rowsOf } from '@test/support/tds/events';
import records from './release1/records.json';
import { setUpSamplePhone } from './samplePhone';

// The samples are what users' phones hold. When one stops opening, mend the code or add a migration, never the sample.

const mockFormats = new Map();
jest.mock('@core/services/storage/RecordStore', () => ({
  RecordStore: class extends jest.requireActual('@core/services/storage/RecordStore').RecordStore {
    constructor(storage, format) {
      super(storage, format);
      mockFormats.set(format.name, { ...format, store: this });
    }
  },
}));

const openPhone = setUpSamplePhone();
const aiClient = new FakeAiClient();
const samplesOf = (name) => Object.entries(records).flatMap(([key, item]) => (key.startsWith(`${name}:`) ? item : []));
let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
  phone = await openPhone({ createAiClient: aiClient.create });
});

describe('there is a sample of', () => {
  it('every kind of record, in its present version', () => {
    const formats = [...mockFormats.values()].map(({ name, version }) => `${name} ${version}`);
    const sampled = Object.entries(records).map(([key, { version }]) => `${key.split(':')[0]} ${version}`);

    expect(new Set(sampled)).toEqual(new Set(formats));
  });

  it('every field of a record', () => {
    const unsampled = [...mockFormats.values()].flatMap(({ name, schema }) =>
      Object.keys(schema.shape)
        .filter((field) => !samplesOf(name).some(({ record }) => field in record))
        .map((field) => `${name}.${field}`),
    );

    expect(unsampled).toEqual([]);
  });

  it('every kind of keychain item', () => {
    const [, union] = /type SecretKind =([^;]+);/.exec(
      readFileSync(require.resolve('@core/ports/secretStore'), 'utf8'),
    );

    expect(new Set(Object.keys(keychainSample).map((name) => name.split('.')[2]))).toEqual(
      new Set(union.match(/\w+/g)),
    );
  });
});

it.each(Object.entries(records))('opens %s whole', async (key, { record }) => {
  expect(await mockFormats.get(key.split(':')[0]).store.get(record.id)).toMatchObject(record);
});

it.each(['direct', 'tunnelled', 'synced'])('signs in to the %s connection without a question', async (id) => {
  expect(await rowsOf(await phone.links.open(id, { unattended: true }), 'SELECT 1')).toEqual([['1']]);
});

it('still holds a refused login back', async () => {
  await expect(phone.links.open('refused', { unattended: true })).rejects.toMatchObject({
    hint: expect.stringContaining('has not tried again'),
  });
});

it.each(['Laptop', 'Locked', 'Token'])('loads the key %s as it was imported', async (name) => {
  const key = (await phone.sshKeys.list()).records.find((record) => record.name === name);
  await phone.sshKeys.forgetPassphrase(key.id);

  const signer = await phone.sshKeys.signer(key.id, phone.prompts);

  expect(Buffer.from(signer.publicKey).toString('base64')).toBe(key.publicKey);
});

it('finds the assistant’s key', async () => {
  await phone.ai.suggest('Count the orders');

  const [, key] = Object.entries(keychainSample).find(([name]) => name.includes('.aiKey.'));
  expect(aiClient.requests).toMatchObject([{ endpoint: { key } }]);
});

it('finds the secrets of keys whose records are destroyed', async () => {
  for (const key of phone.stored.keys()) if (key.startsWith('sshKey:')) phone.stored.set(key, '{');

  await phone.unreadable.remove('sshKeys');

  expect([...phone.keychain.keys()].filter((name) => name.includes('.sshKey.'))).toEqual([]);
});

it('knows that the user has seen a query', async () => {
  expect(await phone.queries.get('stock')).toMatchObject({ isSeen: true });
});

it('opens a draft as a change to its saved query', async () => {
  const draft = await phone.editor.openDraft({ queryId: 'stock' });

  expect([draft.text, await draft.isOvertaken()]).toEqual([records['draft:stock'].record.text, false]);
});

it('draws a chart from its cache', async () => {
  expect(valuesOf(await phone.charts.get('stockChart'))).toEqual(['24', '24']);
});

it('gives a widget its chart', async () => {
  expect((await phone.widgets.list())[0].content).toMatchObject({ title: 'Stock', data: { model: { kind: 'plot' } } });
});

it('makes no conflict copy of a version that the sync file’s history names', async () => {
  const updatedAt = '2026-03-02T10:00:00.000Z';
  await phone.queries.receive({
    id: 'deleted',
    title: 'Old',
    sql: 'SELECT 1',
    updatedAt,
    deleted: false,
    replaces: [],
    synced: true,
  });

  await phone.querySync.sync();

  expect((await phone.queries.list()).records.map(({ title }) => title)).toEqual(['Broken', 'Stock']);
});

describe('on another device', () => {
  beforeEach(() => {
    phone.stored.clear();
    for (const name of phone.keychain.keys()) if (name.startsWith('local.')) phone.keychain.delete(name);
  });

  it('signs in with the synced item alone', async () => {
    await phone.connections.receiveSynced();

    expect(await rowsOf(await phone.links.open('synced'), 'SELECT 1')).toEqual([['1']]);
  });

  it('takes the queries from the sync file', async () => {
    await phone.querySync.turnOn();

    const queries = samplesOf('query').map(({ record }) => ({ ...record, seen: undefined }));
    expect(await phone.queries.listWithTombstones()).toEqual(expect.arrayContaining(queries));
  });
});
