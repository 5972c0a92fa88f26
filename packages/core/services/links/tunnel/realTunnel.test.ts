import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { BEHIND_BASTION } from '@dev/addresses';
import { plainDemoKey } from '@dev/keys';
import { bastionLogin } from '@dev/logins';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { type Certificates, createCertificates, SERVER_NAME } from '@test/network/certificates';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpDemoBastion } from '@test/support/demoBastion';
import { setUpDemoServer } from '@test/support/demoServer';
import { rowsOf } from '@test/support/tds/events';
import { type ScriptedServer, startScriptedServer } from '@test/support/tds/scriptedServer';
import { loginRedirected } from '@test/support/tds/tokens';
import { createServices } from '../../createServices';

const demo = setUpDemoServer();
const startBastion = setUpDemoBastion(demo);

function createPhone(network = demo.createNetwork()) {
  const dial = jest.spyOn(network, 'connect');
  const ports = demo.createPorts({}, network);
  const services = createServices(ports);
  const prompts = createAgreeablePrompts();
  services.links.promptWith(prompts);
  return { ...services, ports, prompts, dial, bastionSocket: () => dial.mock.results[0].value };
}

async function byKey({ sshKeys }, hop) {
  return { ...hop, method: 'keyFile', keyRef: (await sshKeys.importText(plainDemoKey.text)).id };
}

async function connectByPassword(options?) {
  const bastion = await startBastion(options);
  const phone = createPhone();
  const { id } = await bastion.saveConnection(phone);
  return { ...phone, bastion, id, session: await phone.links.client(id, 'browse') };
}

it('carries two sessions on one sign-in', async () => {
  const { links, id, bastion, session } = await connectByPassword();

  const rows = await Promise.all([rowsOf(session, 'SELECT 1'), rowsOf(await links.open(id), 'SELECT 2')]);

  expect(rows).toEqual([[['1']], [['2']]]);
  expect(bastion.signIns).toHaveLength(1);
});

it('leaves no local port listening once the driver has used it', async () => {
  const { dial } = await connectByPassword();
  const [localAddress] = dial.mock.lastCall;

  await expect(demo.createNetwork().connect(localAddress)).rejects.toMatchObject({ code: 'portClosed' });
});

it('hangs up on the bastion with the last session', async () => {
  const { links, id, bastion } = await connectByPassword();
  const [socket] = bastion.sockets;

  links.disconnect(id);
  await once(socket, 'close');

  expect(bastion.sockets.size).toBe(0);
});

it('asks once for the code that follows a key, and saves it nowhere', async () => {
  const bastion = await startBastion();
  const phone = createPhone();
  const { id } = await bastion.saveConnection(phone, {
    ssh: await byKey(phone, { ...bastion.hop, user: bastionLogin.codeUser }),
  });

  await phone.links.connect(id);

  expect(phone.prompts.answerChallenge.mock.calls.map(([{ prompts }]) => prompts)).toEqual([
    [{ text: 'Verification code: ', echo: false }],
  ]);
  expect(JSON.stringify([...phone.ports.storage.items, ...phone.ports.secrets.items])).not.toContain(bastionLogin.code);
});

it('sends no password to a bastion whose host key changed', async () => {
  const { links, id, bastion, prompts } = await connectByPassword();
  links.disconnect(id);
  await bastion.close();
  const hostKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'sec1', format: 'pem' });
  const rebuilt = await startBastion({ port: bastion.port, hostKey });
  prompts.trustHostKey.mockResolvedValue(false);

  await expect(links.connect(id)).rejects.toMatchObject({ stage: 'hostKey', code: 'hostKeyChanged' });

  expect(rebuilt.requests).toEqual([]);
});

describe('forwarding', () => {
  it('says when the bastion’s policy refuses', async () => {
    await expect(connectByPassword({ routes: [] })).rejects.toMatchObject({ stage: 'forward', code: 'forbidden' });
  });

  it('says when the database does not answer', async () => {
    const stopped = await startScriptedServer();
    await stopped.close();

    const connecting = connectByPassword({ routes: [{ ...BEHIND_BASTION, localPort: stopped.address.port }] });

    await expect(connecting).rejects.toMatchObject({ stage: 'forward', code: 'unreachable' });
  });
});

describe('with a jump host that has its own user', () => {
  async function setUp(passwords?) {
    const inner = { host: 'bastion.internal.test', port: 22 };
    const bastion = await startBastion();
    const gate = await startBastion({ routes: [{ ...inner, localPort: bastion.port }] });
    const phone = createPhone();
    const jump = await byKey(phone, { ...gate.hop, user: bastionLogin.codeUser });
    const { id } = await bastion.saveConnection(phone, { ssh: { ...bastion.hop, ...inner, jump } }, passwords);
    return { ...phone, gate, bastion, connect: () => phone.links.connect(id) };
  }

  it('checks the host key of each hop and signs in to it', async () => {
    const { connect, gate, bastion, prompts } = await setUp();

    await connect();

    expect(prompts.trustHostKey).toHaveBeenCalledTimes(2);
    expect([gate.signIns, bastion.signIns]).toEqual([[bastionLogin.codeUser], [bastionLogin.user]]);
  });

  it('names the hop that refuses', async () => {
    const { connect } = await setUp({ sshPassword: 'wrong' });

    await expect(connect()).rejects.toThrow('bastion.internal.test');
  });
});

describe('with a gateway behind the bastion that redirects, as Azure’s does', () => {
  const NODE = 'node7.pool.example.test';
  let certificates: Certificates;
  let gateway: ScriptedServer;
  let node: ScriptedServer;

  beforeAll(async () => {
    certificates = await createCertificates();
  });
  beforeEach(async () => {
    gateway = await startScriptedServer({ tls: certificates.valid, onLogin: () => loginRedirected(NODE, 11_007) });
    node = await startScriptedServer({ tls: certificates.valid });
  });
  afterEach(() => Promise.all([gateway.close(), node.close()]));

  async function setUp(host = SERVER_NAME) {
    const routes = [
      { host, port: 1433, localPort: gateway.address.port },
      { host: NODE, port: 11_007, localPort: node.address.port },
    ];
    const bastion = await startBastion({ routes });
    const phone = createPhone(createNodeNetwork({ trustedCertificates: [certificates.authority] }));
    return { ...phone, bastion, saved: await bastion.saveConnection(phone, { host }) };
  }

  it('uses the real names for the login and for SNI', async () => {
    const { links, saved } = await setUp();

    await links.open(saved.id);

    expect([...gateway.logins, ...node.logins]).toMatchObject([
      { serverName: SERVER_NAME, sni: SERVER_NAME },
      { serverName: NODE, sni: NODE },
    ]);
  });

  it('checks the certificate against the real name', async () => {
    const { links, saved } = await setUp('other.example.test');

    await expect(links.open(saved.id)).rejects.toThrow('for another name than other.example.test');
  });

  it('follows the redirect every time on the one sign-in, and leaves the saved connection unchanged', async () => {
    const { links, connections, saved, bastion } = await setUp();

    await links.open(saved.id);
    await links.open(saved.id);

    expect([gateway.logins.length, node.logins.length, bastion.signIns.length]).toEqual([2, 2, 1]);
    expect(await connections.get(saved.id)).toEqual(saved);
  });
});

describe('when the link silently discards packets', () => {
  const WRITE = "UPDATE dbo.Customers SET City = N'Atlantis' WHERE CustomerId = 1";

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  async function writeIntoSilence() {
    const phone = await connectByPassword();
    (await phone.bastionSocket()).write = async () => undefined;
    for (const socket of phone.bastion.sockets) socket.cork();
    const failure = rowsOf(phone.session, WRITE).catch((error) => error);
    await jest.advanceTimersByTimeAsync(45_000);
    return { ...phone, failure: await failure };
  }

  it('fails the statement within 45 seconds', async () => {
    expect((await writeIntoSilence()).failure).toMatchObject({ code: 'linkLost' });
  });

  it('rebuilds the tunnel and the session, and does not replay the write', async () => {
    const { links, id, bastion } = await writeIntoSilence();

    const rows = await rowsOf(
      await links.client(id, 'browse'),
      "SELECT COUNT(*) FROM dbo.Customers WHERE City = N'Atlantis'",
    );

    expect([rows, bastion.signIns.length]).toEqual([[['0']], 2]);
  });
});

it('reconnects on return from an app switch that killed the socket', async () => {
  const { links, id, ports, bastionSocket } = await connectByPassword();
  ports.inForeground.set(false);
  const socket = await bastionSocket();
  socket.write = async () => socket.close();

  ports.inForeground.set(true);

  expect(await rowsOf(await links.client(id, 'browse'), 'SELECT 7')).toEqual([['7']]);
});
