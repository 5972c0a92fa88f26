import { setUpFakeLink } from '@test/support/fakeLink';
import { NotSentError } from './linkErrors';
import { LIVENESS_QUERY, LIVENESS_TIMEOUT_MS } from './Session';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const UPDATE = 'UPDATE dbo.Orders SET Paid = 1';
const pass = jest.advanceTimersByTimeAsync;
const sendUpdate = (session) => session.query(UPDATE, { onEvent: () => undefined }).catch((error) => error);

/** Moves the clock and runs no timer, as a phone does for an app in the background. */
function switchAway({ ports }, seconds) {
  ports.inForeground.set(false);
  jest.setSystemTime(Date.now() + seconds * 1000);
  ports.inForeground.set(true);
}

async function setUpConnected() {
  const phone = await setUpFakeLink();
  return { ...phone, session: await phone.links.client(phone.id, 'browse') };
}

describe.each([
  ['on return to the app', (phone) => switchAway(phone, 40)],
  ['on a change of network', ({ ports }) => ports.networkId.set('cellular')],
])('%s', (_, wake) => {
  it('checks a live session before its next statement, and keeps it', async () => {
    const phone = await setUpConnected();

    wake(phone);
    await sendUpdate(phone.session);

    expect(phone.server.clients).toMatchObject([{ isOpen: true, requests: [LIVENESS_QUERY, UPDATE] }]);
  });

  it('gives a lane’s next caller a new session in place of a silent one', async () => {
    const phone = await setUpConnected();
    phone.server.silenceSessions();

    wake(phone);
    phone.links.client(phone.id, 'browse').then(sendUpdate);
    await pass(LIVENESS_TIMEOUT_MS);

    expect(phone.server.clients).toMatchObject([
      { isOpen: false, requests: [LIVENESS_QUERY] },
      { isOpen: true, requests: [UPDATE] },
    ]);
  });

  it('tells a statement that waited behind a failed check that it was not sent', async () => {
    const phone = await setUpFakeLink();
    const session = await phone.links.open(phone.id);
    phone.server.silenceSessions();

    wake(phone);
    const outcome = sendUpdate(session);
    await pass(LIVENESS_TIMEOUT_MS);

    expect(await outcome).toBeInstanceOf(NotSentError);
    expect(phone.server.clients.flatMap(({ requests }) => requests)).toEqual([LIVENESS_QUERY]);
  });

  it('leaves a session alone that is running a long statement', async () => {
    const phone = await setUpConnected();
    phone.server.silenceSessions();
    sendUpdate(phone.session);

    wake(phone);
    await pass(60_000);

    expect(phone.server.clients).toMatchObject([{ isOpen: true, requests: [UPDATE] }]);
  });
});

describe('while a check is under way', () => {
  it('cancels the waiting statement, not the check', async () => {
    const phone = await setUpConnected();
    switchAway(phone, 40);
    sendUpdate(phone.session);

    phone.session.cancel();
    await pass(1);

    expect(phone.server.clients).toMatchObject([{ isOpen: true, requests: [LIVENESS_QUERY] }]);
  });

  it('stays disconnected when the user disconnects', async () => {
    const phone = await setUpConnected();
    phone.server.silenceSessions();
    switchAway(phone, 40);

    phone.links.disconnect(phone.id);
    await pass(60_000);

    expect(phone.server.openClients).toEqual([]);
  });
});

describe('the five-minute rule', () => {
  it.each([
    [300, [true]],
    [301, [false, true]],
  ])('after %i seconds away leaves these sessions open: %j', async (seconds, open) => {
    const phone = await setUpConnected();

    switchAway(phone, seconds);
    await pass(1);

    expect(phone.server.clients.map(({ isOpen }) => isOpen)).toEqual(open);
  });

  it('tells the owner of a session why it was closed', async () => {
    const phone = await setUpFakeLink();
    const session = await phone.links.open(phone.id);

    switchAway(phone, 301);

    expect((await session.ended).message).toMatch(/five minutes in the background/);
  });

  it('spares a session that background work opened meanwhile', async () => {
    const { links, id, ports } = await setUpFakeLink();
    ports.inForeground.set(false);
    await pass(3_600_000);
    const session = await links.open(id, { unattended: true });

    ports.inForeground.set(true);

    expect(await session.isAlive()).toBe(true);
  });
});

describe('with no network', () => {
  it('refuses a statement without sending it', async () => {
    const { ports, session, server } = await setUpConnected();

    ports.networkId.set(null);

    expect(await sendUpdate(session)).toMatchObject({ code: 'offline' });
    expect(server.clients[0].requests).toEqual([]);
  });

  it('waits for the network before it reconnects', async () => {
    const { ports, server, status } = await setUpConnected();
    ports.networkId.set(null);
    server.clients[0].loseLink();
    await pass(60_000);
    const whileOffline = status().state;

    ports.networkId.set('wifi');
    await pass(1);

    expect([whileOffline, status().state]).toEqual(['failed', 'connected']);
  });
});

describe('when the link drops', () => {
  async function drop(server) {
    server.clients.at(-1).loseLink();
    await pass(1);
  }

  it('says that it is reconnecting', async () => {
    const { server, status } = await setUpConnected();
    server.state = 'stalling';

    await drop(server);

    expect(status()).toMatchObject({ state: 'connecting', isReconnecting: true });
  });

  it('reconnects without resending the statement that was running', async () => {
    const { server, session } = await setUpConnected();
    server.silenceSessions();
    sendUpdate(session);
    await pass(1);

    await drop(server);

    expect(server.clients.map(({ requests }) => requests)).toEqual([[UPDATE], []]);
  });

  it('does not keep dialling a server that drops every session', async () => {
    const { server, status } = await setUpConnected();

    await drop(server);
    await drop(server);

    expect(status()).toMatchObject({ state: 'failed', error: { code: 'linkLost' } });
  });

  it.each([
    ['unreachable', 'connected'],
    ['refusing', 'failed'],
  ])('and the server was %s, the next return leaves it %s', async (serverState, linkState) => {
    const phone = await setUpConnected();
    phone.server.state = serverState;
    await drop(phone.server);
    phone.server.state = 'accepting';

    switchAway(phone, 40);
    await pass(1);

    expect(phone.status().state).toBe(linkState);
  });
});
