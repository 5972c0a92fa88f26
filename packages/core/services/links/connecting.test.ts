import { setUpFakeLink } from '@test/support/fakeLink';
import { bastion, draftConnection, madeUpPasswords } from '@test/support/saveConnection';
import { createServices } from '../createServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = jest.advanceTimersByTimeAsync;
const failureOf = (promise) =>
  promise.then(
    () => 'no failure',
    (error) => error,
  );

describe('connecting', () => {
  it('moves through connecting to connected', async () => {
    const { links, id, status } = await setUpFakeLink();
    const states = new Set([status().state]);
    links.status(id).subscribe(({ state }) => states.add(state));

    await links.connect(id);

    expect([...states]).toEqual(['disconnected', 'connecting', 'connected']);
  });

  it('signs in with the saved settings and password', async () => {
    const settings = { host: 'db01', instance: 'LEDGER', database: 'books', user: 'clerk', trustCert: true };
    const { links, id, server } = await setUpFakeLink(settings);

    await links.connect(id);

    expect(server.clients[0].connectedWith).toMatchObject({ ...settings, password: madeUpPasswords.dbPassword });
  });

  it('fails with the server’s message', async () => {
    const { links, id, server, status } = await setUpFakeLink();
    server.state = 'refusing';

    await failureOf(links.connect(id));

    expect(status()).toMatchObject({ state: 'failed', error: { message: "Login failed for user 'reader'." } });
  });

  it('leaves a session alone once it is connected, however long it lasts', async () => {
    const { links, id } = await setUpFakeLink({ timeoutSec: 5 });
    const session = await links.open(id);

    await pass(60_000);

    expect(session.isOpen).toBe(true);
  });

  it('goes back to disconnected when it is cancelled', async () => {
    const { links, id, server, status } = await setUpFakeLink();
    server.state = 'stalling';
    const controller = new AbortController();
    failureOf(links.connect(id, controller.signal));
    await pass(1);

    controller.abort();
    await pass(1);

    expect(status().state).toBe('disconnected');
  });

  it('closes a login that completes just after Cancel', async () => {
    const { links, id, server } = await setUpFakeLink();
    const controller = new AbortController();
    links.status(id).subscribe(({ steps }) => steps.at(-1)?.state === 'running' && controller.abort());

    await failureOf(links.open(id, { signal: controller.signal }));
    await pass(1);

    expect(server.clients).toMatchObject([{ connectedWith: { user: 'reader' }, isOpen: false }]);
  });

  it('stops as soon as the network goes', async () => {
    const { links, id, server, ports } = await setUpFakeLink();
    server.state = 'stalling';
    const failure = failureOf(links.connect(id));
    await pass(1);

    ports.networkId.set(null);

    expect(await failure).toMatchObject({ code: 'offline' });
  });
});

describe.each([
  ['Connect', ({ links, id }) => links.connect(id)],
  ['a shared session', ({ links, id }) => links.client(id, 'monitor')],
  ['unattended work', ({ links, id }) => links.open(id, { unattended: true })],
  ['Test', ({ links, id, connection }) => links.test({ id, settings: connection, passwords: {} }, () => undefined)],
])('from a cold start, %s', (_, connect) => {
  it('signs in with the password from the keychain', async () => {
    const phone = await setUpFakeLink();

    await connect({ ...phone, ...createServices(phone.ports) });

    expect(phone.server.clients[0].connectedWith.password).toBe(madeUpPasswords.dbPassword);
  });

  it('times out at the stage that stalled', async () => {
    const phone = await setUpFakeLink({ timeoutSec: 7 });
    phone.server.state = 'stalling';

    const failure = failureOf(connect(phone));
    await pass(7000);

    expect(await failure).toMatchObject({ stage: 'tls', message: 'Connecting timed out after 7 seconds.' });
  });

  it.each([
    ['there is no network', 'offline', {}, ({ ports }) => ports.networkId.set(null)],
    ['the password is missing', 'needsUser', {}, ({ ports }) => ports.secrets.items.clear()],
    ['the keychain is locked', 'deviceLocked', {}, ({ ports }) => Object.assign(ports.secrets, { state: 'locked' })],
    ['nobody is there to trust the bastion', 'needsUser', { ssh: bastion }, () => undefined],
  ])('does not dial the server when %s', async (_, code, settings, arrange) => {
    const phone = await setUpFakeLink(settings);
    arrange(phone);

    expect(await failureOf(connect(phone))).toMatchObject({ code });
    await pass(1);

    expect(phone.server.clients).toEqual([]);
  });
});

describe('Test', () => {
  it('gives the server’s version and leaves no session open', async () => {
    const { links, server } = await setUpFakeLink();

    expect(await links.test(draftConnection(), () => undefined)).toMatchObject({ version: '16.0.1000' });
    expect(server.openClients).toEqual([]);
  });

  it('prefers a typed password to the saved one', async () => {
    const { links, id, server } = await setUpFakeLink();

    await links.test({ id, ...draftConnection({}, { dbPassword: 'typed' }) }, () => undefined);

    expect(server.clients[0].connectedWith.password).toBe('typed');
  });
});

describe('sharing', () => {
  it('gives a lane’s callers one login', async () => {
    const { links, id, server } = await setUpFakeLink();

    await Promise.all([links.connect(id), links.client(id, 'browse')]);
    await links.client(id, 'browse');

    expect(server.clients).toHaveLength(1);
  });

  it('keeps the lanes and each caller’s own session apart', async () => {
    const { links, id, server } = await setUpFakeLink();

    await Promise.all([links.client(id, 'browse'), links.client(id, 'monitor'), links.open(id), links.open(id)]);

    expect(server.openClients).toHaveLength(4);
  });

  it('goes on connecting for the others when one caller cancels', async () => {
    const { links, id } = await setUpFakeLink();
    const controller = new AbortController();
    const cancelled = failureOf(links.client(id, 'browse', controller.signal));
    const waiting = links.client(id, 'browse');

    controller.abort();

    expect([(await cancelled).code, (await waiting).isOpen]).toEqual(['cancelled', true]);
  });
});

describe('after a refused login', () => {
  async function setUpRefused() {
    const phone = await setUpFakeLink();
    phone.server.state = 'refusing';
    await failureOf(phone.links.connect(phone.id));
    phone.server.state = 'accepting';
    return phone;
  }

  it.each([
    ['a screen', ({ links, id }) => links.client(id, 'browse')],
    ['unattended work', ({ links, id }) => links.open(id, { unattended: true })],
    ['unattended work in a new process', ({ ports, id }) => createServices(ports).links.open(id, { unattended: true })],
  ])('does not try again for %s', async (_, connect) => {
    const phone = await setUpRefused();

    expect(await failureOf(connect(phone))).toMatchObject({ code: 'signInRefused' });
    expect(phone.server.clients).toHaveLength(1);
  });

  it.each([
    ['connected', ({ links, id }) => links.connect(id)],
    [
      'changed the password',
      ({ connections, id }) => connections.save({ id, ...draftConnection({}, { dbPassword: 'new' }) }),
    ],
  ])('lets unattended work sign in once the user has %s', async (_, mend) => {
    const phone = await setUpRefused();

    await mend(phone);

    expect((await phone.links.open(phone.id, { unattended: true })).isOpen).toBe(true);
  });
});

describe('changing a connection', () => {
  const edit =
    (settings, passwords) =>
    ({ connections, id }) =>
      connections.save({ id, ...draftConnection(settings, passwords) });

  it.each([
    ['a new host', 0, edit({ host: 'db02' })],
    ['a new password', 0, edit({}, { dbPassword: 'new' })],
    ['a new tunnel', 0, edit({ ssh: bastion })],
    ['a delete', 0, ({ connections, id }) => connections.remove(id)],
    ['a new name and colour', 2, edit({ name: 'Sales', colorTag: 'red' })],
    ['a new keychain access', 2, ({ connections, id }) => connections.setSecretAccess(id, 'afterFirstUnlock')],
  ])('by %s leaves %i of its two sessions open', async (_, count, change) => {
    const phone = await setUpFakeLink();
    await Promise.all([phone.links.connect(phone.id), phone.links.open(phone.id)]);

    await change(phone);
    await pass(1);

    expect(phone.server.openClients).toHaveLength(count);
  });
});
