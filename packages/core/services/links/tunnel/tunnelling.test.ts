import { SLOW_REACH_MS } from '@test/fakes/FakeTunnelClient';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpFakeLink } from '@test/support/fakeLink';
import { bastion, draftConnection, madeUpPasswords } from '@test/support/saveConnection';
import { createServices } from '../../createServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = jest.advanceTimersByTimeAsync;
const CODE_CHALLENGE = { name: '', instruction: '', prompts: [{ text: 'Code: ', echo: false }] };
const gate = { ...bastion, host: 'gate.example.test', user: 'gate' };
const unattended = { unattended: true };

const outcomeOf = (promise) =>
  promise.then(
    () => 'connected',
    (error) => error,
  );
const afterAMinute = (answer) => () => new Promise((resolve) => setTimeout(resolve, 60_000, answer));

async function setUp(settings = {}, sshServer = {}) {
  const phone = await setUpFakeLink({ ssh: bastion, ...settings });
  const prompts = createAgreeablePrompts();
  phone.links.promptWith(prompts);
  Object.assign(phone.sshServer, sshServer);
  return { ...phone, prompts };
}

describe('opening', () => {
  it('moves through tunnelling and connecting to connected', async () => {
    const { links, id, status } = await setUp();
    const states = new Set([status().state]);
    links.status(id).subscribe(({ state }) => states.add(state));

    await links.connect(id);

    expect([...states]).toEqual(['disconnected', 'tunnelling', 'connecting', 'connected']);
  });

  it('lists each hop’s steps in the order travelled', async () => {
    const { links, id, status } = await setUp({ ssh: { ...bastion, jump: gate } });

    await links.connect(id);

    expect(
      status()
        .steps.map(({ hop = 'sql', stage }) => `${hop} ${stage}`)
        .join(', '),
    ).toBe(
      'jump reach, jump hostKey, jump sshSignIn, bastion reach, bastion hostKey, bastion sshSignIn, sql forward, sql tls, sql login',
    );
  });

  it('gives each hop its own password', async () => {
    const { links, id, sshServer } = await setUp({ ssh: { ...bastion, jump: gate } });

    await links.connect(id);

    expect(sshServer.tunnels[0].hops).toMatchObject([
      { user: 'gate', password: madeUpPasswords.jumpPassword },
      { user: 'ops', password: madeUpPasswords.sshPassword },
    ]);
  });

  it.each([
    ['unreachable', { stage: 'reach', code: 'unreachable' }],
    ['refusing', { stage: 'sshSignIn', code: 'signInRefused' }],
  ])('fails without dialling the database when the bastion is %s', async (state, error) => {
    const { links, id, status, server } = await setUp({}, { state });

    await outcomeOf(links.connect(id));

    expect([status(), server.clients]).toMatchObject([{ state: 'failed', error }, []]);
  });

  it.each([
    ['Test', ({ links, connection }) => links.test(draftConnection(connection), () => undefined)],
    ['Connect', ({ links, id }) => links.connect(id)],
    ['a refresh', ({ links, id }) => links.open(id, unattended)],
  ])('gives %s the connection’s timeout, and names the slow hop', async (_, connect) => {
    const phone = await setUp({ timeoutSec: 7, ssh: { ...bastion, jump: gate } }, { state: 'slow' });

    const outcome = outcomeOf(connect(phone));
    await pass(7000);

    expect(await outcome).toMatchObject({ stage: 'reach', message: 'The jump host did not answer within 7 seconds.' });
  });
});

describe('questions', () => {
  const slowAnswers = [
    ['trustHostKey', true],
    ['answerChallenge', ['1']],
    ['showBanner', undefined],
  ];

  it.each(slowAnswers)('stops the clock and the step’s time during %s', async (prompt, answer) => {
    const { links, id, status, prompts } = await setUp({}, { challenge: CODE_CHALLENGE, banner: 'Staff only' });
    prompts[prompt].mockImplementation(afterAMinute(answer));

    const outcome = outcomeOf(links.connect(id));
    await pass(60_000);

    expect(await outcome).toBe('connected');
    expect(status().steps.filter(({ elapsedMs }) => elapsedMs !== 0)).toEqual([]);
  });

  const PUSH_CHALLENGE = { ...CODE_CHALLENGE, prompts: [{ text: '1. Duo Push\nPasscode or option: ', echo: true }] };

  it.each([
    ['a question', { challenge: PUSH_CHALLENGE }],
    ['a notice', { banner: 'Approve the request on your phone.' }],
  ])('waits past the timeout when %s speaks of approving in another app', async (_, words) => {
    const { links, id } = await setUp({}, { ...words, verdictAfterMs: 60_000 });

    const outcome = outcomeOf(links.connect(id));
    await pass(60_000);

    expect(await outcome).toBe('connected');
  });

  it.each([
    [15, 'a code', CODE_CHALLENGE],
    [90, 'a push', PUSH_CHALLENGE],
  ])('gives up after %i seconds on a bastion that stalls after %s', async (seconds, _, challenge) => {
    const { links, id } = await setUp({}, { challenge, verdictAfterMs: 100_000 });

    const outcome = outcomeOf(links.connect(id));
    await pass(seconds * 1000);

    expect(await outcome).toMatchObject({ message: `The bastion did not answer within ${seconds} seconds.` });
  });

  it('withdraws a question when the network goes', async () => {
    const { links, id, prompts, ports } = await setUp();
    prompts.trustHostKey.mockImplementation(afterAMinute(true));
    outcomeOf(links.connect(id));
    await pass(1);

    ports.networkId.set(null);
    await pass(1);

    expect(prompts.trustHostKey.mock.lastCall[1].aborted).toBe(true);
  });

  it('never lets unattended work trust a new host', async () => {
    const { links, id, prompts, sshServer } = await setUp();

    expect(await outcomeOf(links.open(id, unattended))).toMatchObject({ stage: 'hostKey', code: 'needsUser' });
    expect([...prompts.trustHostKey.mock.calls, ...sshServer.signIns]).toEqual([]);
  });

  it('lets unattended work give up at a one-time code only once', async () => {
    const { links, id, sshServer, ports } = await setUp({}, { challenge: CODE_CHALLENGE });
    await links.test(draftConnection({ ssh: bastion }), () => undefined);
    await outcomeOf(links.open(id, unattended));

    const afterRestart = await outcomeOf(createServices(ports).links.open(id, unattended));

    expect(afterRestart).toMatchObject({ stage: 'sshSignIn', code: 'needsUser' });
    expect(sshServer.signIns).toHaveLength(2);
  });
});

describe('sharing', () => {
  it('signs in once for all the sessions of a connection', async () => {
    const { links, id, sshServer, server } = await setUp();

    await Promise.all([links.connect(id), links.client(id, 'monitor'), links.open(id)]);
    await links.open(id);

    expect([sshServer.signIns.length, server.openClients.length]).toEqual([1, 4]);
  });

  it.each([
    [1, 1],
    [2, 0],
  ])('after %i of two sessions closed, has %i tunnels open', async (closed, open) => {
    const { links, id, sshServer } = await setUp();
    const sessions = [await links.open(id), await links.open(id)];

    for (const session of sessions.slice(0, closed)) session.close();
    await pass(1);

    expect(sshServer.openTunnels).toHaveLength(open);
  });

  it.each(['refusing', 'stalling'])('closes the tunnel when the database is %s', async (state) => {
    const { links, id, sshServer, server } = await setUp();
    server.state = state;

    outcomeOf(links.connect(id));
    await pass(15_000);

    expect(sshServer.tunnels).toMatchObject([{ isOpen: false }]);
  });

  it('sends a refused sign-in once, however many sessions wait for it', async () => {
    const { links, id, sshServer } = await setUp({}, { state: 'refusing' });

    await Promise.allSettled([links.connect(id), links.open(id), links.client(id, 'monitor')]);

    expect(sshServer.signIns).toHaveLength(1);
  });

  it('goes on for a waiting session when the first is cancelled', async () => {
    const { links, id } = await setUp({}, { state: 'slow' });
    const first = new AbortController();
    const outcomes = Promise.all([links.open(id, { signal: first.signal }), links.open(id)].map(outcomeOf));
    await pass(1000);

    first.abort();
    await pass(SLOW_REACH_MS);

    expect(await outcomes).toMatchObject([{ code: 'cancelled' }, 'connected']);
  });

  it('asks the user even though unattended work came first', async () => {
    const { links, id } = await setUp();

    const outcomes = await Promise.all([links.open(id, unattended), links.client(id, 'monitor')].map(outcomeOf));

    expect(outcomes).toMatchObject([{ code: 'needsUser' }, 'connected']);
  });

  it('tests a connected connection on a tunnel of its own', async () => {
    const { links, id, sshServer, connection } = await setUp();
    await links.connect(id);

    await links.test({ id, settings: connection, passwords: {} }, () => undefined);
    await pass(1);

    expect(sshServer.tunnels).toMatchObject([{ isOpen: true }, { isOpen: false }]);
  });
});

describe('rebuilding', () => {
  it('opens a new tunnel and a new session after a drop', async () => {
    const { links, id, sshServer, server } = await setUp();
    await links.connect(id);

    sshServer.tunnels[0].loseLink();
    await pass(1);

    expect([sshServer.openTunnels, server.openClients]).toEqual([[sshServer.tunnels[1]], [server.clients[1]]]);
  });

  it('replaces a tunnel that a change of network silenced, even while a query holds it', async () => {
    const { links, id, sshServer, server, ports } = await setUp();
    await links.connect(id);
    const editor = await links.open(id);
    server.silenceSessions();
    sshServer.tunnels[0].isSilenced = true;
    editor.query('SELECT 7', { onEvent: () => undefined });

    ports.networkId.set('cellular');
    await pass(5000);

    expect([sshServer.openTunnels, server.openClients]).toEqual([[sshServer.tunnels[1]], [server.clients[2]]]);
  });

  it('keeps a tunnel that outlives a change of network', async () => {
    const { links, id, sshServer, ports } = await setUp();
    await links.connect(id);

    ports.networkId.set('cellular');
    await pass(5000);

    expect(sshServer.tunnels).toMatchObject([{ isOpen: true }]);
  });

  it('asks for the code when the user connects during a rebuild', async () => {
    const { links, id, sshServer } = await setUp({}, { challenge: CODE_CHALLENGE });
    await links.connect(id);
    sshServer.state = 'slow';
    sshServer.tunnels[0].loseLink();
    await pass(1);

    const outcome = outcomeOf(links.connect(id));
    await pass(2 * SLOW_REACH_MS);

    expect(await outcome).toBe('connected');
  });

  it('does not repeat a sign-in that the bastion refused', async () => {
    const { links, id, sshServer, ports } = await setUp();
    await links.connect(id);
    sshServer.state = 'refusing';
    sshServer.tunnels[0].loseLink();
    await pass(1);

    ports.networkId.set('cellular');
    const outcome = await outcomeOf(links.client(id, 'browse'));

    expect(outcome).toMatchObject({ stage: 'sshSignIn', code: 'signInRefused' });
    expect(sshServer.signIns).toHaveLength(2);
  });
});
