import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { encryptedDemoKey, plainDemoKey } from '@dev/keys';
import keychainSample from '@dev/keys/release1Keychain.json';
import { bastionLogin } from '@dev/logins';
import { setUpSamplePhone } from '@test/formats/samplePhone';
import { intoNewTable, readingOf } from '@test/support/importing';
import { sample } from '@test/support/sampleKeys';
import { i18next } from '@ui/assets/i18n';
import { wordFailure } from '@ui/modules/ConnectProgress/stepWords';

const openPhone = setUpSamplePhone();

const MISTYPED = randomUUID();
/** The line of the key file that holds its private half. */
const PRIVATE_LINE = plainDemoKey.text.split('\n')[4];
const SECRETS = [...Object.values(keychainSample), PRIVATE_LINE, encryptedDemoKey.passphrase, MISTYPED];

/** As text, and as UTF-8 and UTF-16 bytes in hex and base64. */
function spellingsOf(secret: string) {
  const bytes = [Buffer.from(secret), Buffer.from(secret, 'utf16le')];
  return [secret, ...bytes.flatMap((encoded) => [encoded.toString('hex'), encoded.toString('base64').slice(0, -4)])];
}

function secretsIn(value: unknown) {
  const text = inspect(value, { depth: null, showHidden: true, maxArrayLength: null, maxStringLength: null });
  const oneTimeCodes = text.match(`\\b${bastionLogin.code}\\b`) ?? [];
  return [...SECRETS.flatMap(spellingsOf).filter((spelling) => text.includes(spelling)), ...oneTimeCodes];
}

async function tourEveryFeature(phone) {
  const { connections, catalog, rows, admin, routines, editor, sshKeys } = phone;
  const id = 'synced';
  const saved = await connections.get(id);
  await connections.save({
    id,
    settings: { ...saved, ssh: { ...saved.ssh, user: bastionLogin.codeUser } },
    passwords: {},
  });
  await connections.duplicate(id);
  await phone.links.connect(id);
  await catalog.listObjects(id);
  const table = { ...(await catalog.describe(id, { schema: 'dbo', name: 'Products' })), connectionId: id };
  const [{ ref }] = (await rows.readPage(table)).rows;
  await rows.update(table, ref, [{ column: 'Name', value: 'Kettle' }]);
  await phone.exports.shareTable(table, { format: 'csv' });
  await phone.imports.run(id, intoNewTable(await readingOf('a,b\n1,2'), { schema: 'dbo', name: 'Imported' }));
  await phone.structure.dropTable(id, { schema: 'dbo', name: 'Imported' });
  await phone.diagrams.load(id, [table]);
  await routines.describe(id, { schema: 'dbo', name: 'GetCustomerOrders' });
  await Promise.all([admin.listSessions(id), admin.listJobs(id), admin.listPrincipals(id), admin.databaseInfo(id)]);
  const session = editor.openSession(id);
  await session.run('SELECT 1 AS n');
  await session.plan('SELECT 1 AS n');
  await (await editor.openDraft({ connectionId: id, sql: 'SELECT 1 AS n' })).saveAs('One');
  await phone.ai.suggest('Count the orders', id);
  await phone.charts.refreshAll();
  await phone.widgets.pin('brokenChart');
  const key = await sshKeys.importText(sample('ecdsa.encrypted.sec1'), { ...encryptedDemoKey, remember: true });
  await sshKeys.sharePublicKey(key.id);
  await phone.querySync.sync();
}

async function mistypeEverySecret({ connections, links, charts, widgets, sshKeys, ai }) {
  const errors = [];
  const details = [];
  const fail = (work) =>
    work.then(
      () => Promise.reject(new Error('This was meant to fail.')),
      (error) => errors.push(error),
    );

  await fail(sshKeys.importText(sample('ecdsa.encrypted.sec1'), { passphrase: MISTYPED }));
  await fail(sshKeys.importText(plainDemoKey.text.replace('b3Bl', '')));
  await fail(sshKeys.importText(PRIVATE_LINE));
  await fail(ai.save({ provider: 'hosted', serverUrl: '', model: 'any', key: `${MISTYPED} é` }));
  await fail(
    ai.save({ provider: 'selfHosted', serverUrl: `https://me:${MISTYPED}@ai.shop.test`, model: 'any', key: '' }),
  );
  for (const [id, kind] of Object.entries({ direct: 'dbPassword', tunnelled: 'sshPassword', synced: 'jumpPassword' })) {
    const settings = await connections.get(id);
    await fail(
      connections.save({ id, settings: { ...settings, host: `Server=db;Password=${MISTYPED}` }, passwords: {} }),
    );
    await connections.save({ id, settings: { ...settings, [kind]: MISTYPED }, passwords: { [kind]: MISTYPED } });
    await fail(links.connect(id));
    details.push(wordFailure(i18next.t, settings, links.status(id).current().steps, errors.at(-1)));
  }
  await charts.refreshAll();
  await widgets.publish();
  return { errors, details };
}

describe('after every feature has been used and every secret mistyped', () => {
  const places = {};

  beforeAll(async () => {
    const phone = await openPhone();
    const { storage, cloudFile, homeScreen, files } = phone.ports;
    const writes = [jest.spyOn(storage, 'setItem'), jest.spyOn(cloudFile, 'write'), jest.spyOn(homeScreen, 'show')];
    await tourEveryFeature(phone);
    const { errors, details } = await mistypeEverySecret(phone);
    Object.assign(places, {
      storage: writes[0].mock.calls,
      'the sync file': writes[1].mock.calls,
      'widget data': writes[2].mock.calls,
      'a shared file': files.shared.map(({ bytes }) => Buffer.from(bytes).toString()),
      'an error or its causes': errors,
      'copied details': details,
      keychain: phone.keychain,
    });
  });

  it.each(['storage', 'the sync file', 'widget data', 'a shared file', 'an error or its causes', 'copied details'])(
    'no secret has been in %s',
    (place) => {
      expect(places[place]).not.toHaveLength(0);
      expect(secretsIn(places[place])).toEqual([]);
    },
  );

  it('no host, login or SQL has been in widget data', () => {
    expect(JSON.stringify(places['widget data'])).not.toMatch(/shop\.test|demo|SELECT|dbo\./);
  });

  it('the same search does find secrets in the keychain', () => {
    expect(secretsIn(places.keychain)).toContain(MISTYPED);
  });
});
