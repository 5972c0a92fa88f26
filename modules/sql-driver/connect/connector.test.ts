import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { createCertificates, SERVER_NAME } from '@test/network/certificates';
import { rowsOf } from '@test/support/tds/events';
import { ANY_LOGIN } from '@test/support/tds/memoryServer';
import { sqlOf } from '@test/support/tds/requests';
import { type Script, startScriptedServer } from '@test/support/tds/scriptedServer';
import { loginRedirected } from '@test/support/tds/tokens';
import { TdsClient } from '../tdsClient';
import { MAX_REDIRECTS } from './connector';

const opened = [];
let certificates: Awaited<ReturnType<typeof createCertificates>>;

beforeAll(async () => {
  certificates = await createCertificates();
});

afterEach(() => Promise.all(opened.splice(0).map((each) => each.close())));

async function serve(script: Script = {}) {
  const server = await startScriptedServer({ tls: certificates.valid, ...script });
  opened.push(server);
  return server;
}

const trustingNetwork = () => createNodeNetwork({ trustedCertificates: [certificates.authority] });

/** Connects to `SERVER_NAME`, with a route that leads every dial to the scripted server. */
async function connect(server, options = {}, network = trustingNetwork()) {
  const client = new TdsClient(network);
  opened.push(client);
  await client.connect({
    ...ANY_LOGIN,
    host: SERVER_NAME,
    encrypt: true,
    route: async () => server.address,
    ...options,
  });
  return client;
}

describe('encryption', () => {
  it.each([
    ['everything with Encrypt on', true, {}, [true, true]],
    ['only the login with Encrypt off', false, {}, [true, false]],
    ['everything when the server forces it', false, { forcesEncryption: true }, [true, true]],
    ['nothing with Encrypt off and a server without TLS', false, { tls: undefined }, [false, false]],
  ])('covers %s', async (_, encrypt, script, encrypted) => {
    const server = await serve(script);
    await rowsOf(await connect(server, { encrypt }), 'SELECT 1');
    expect([server.logins[0].wasEncrypted, server.requests[0].wasEncrypted]).toEqual(encrypted);
  });

  it('carries a request of many packets', async () => {
    const server = await serve();
    const sql = `SELECT 1 -- ${'東'.repeat(50_000)}`;
    await rowsOf(await connect(server), sql);
    expect(sqlOf(server.requests[0])).toBe(sql);
  });

  it('sends no login with Encrypt on to a server without TLS', async () => {
    const server = await serve({ tls: undefined });
    await expect(connect(server)).rejects.toMatchObject({ stage: 'tls', code: 'unsupported' });
    expect(server.logins).toEqual([]);
  });

  it.each([
    ['certificateUntrusted', 'selfSigned', {}],
    ['certificateUntrusted', 'selfSigned', { encrypt: false }],
    ['certificateExpired', 'expired', {}],
    ['certificateName', 'valid', { host: 'other.example.test' }],
  ])('stops with %s at a %s certificate, given %j', async (code, kind, options) => {
    const server = await serve({ tls: certificates[kind], forcesEncryption: true });
    const hint = expect.stringContaining('Trust certificate');
    await expect(connect(server, options)).rejects.toMatchObject({ stage: 'tls', code, hint });
    expect(server.logins).toEqual([]);
  });

  it.each([{ trustCert: true }, { encrypt: false }])('accepts a self-signed certificate given %j', async (options) => {
    const server = await serve({ tls: certificates.selfSigned });
    await connect(server, options);
    expect(server.logins).toMatchObject([{ wasEncrypted: true }]);
  });

  it('does not fall back to TLS 1.0, or to none, with Encrypt off', async () => {
    const onlyTls10 = { minVersion: 'TLSv1', maxVersion: 'TLSv1', ciphers: 'DEFAULT@SECLEVEL=0' };
    const server = await serve({ tls: { ...certificates.valid, ...onlyTls10 } });
    const message = expect.stringContaining('TLS 1.2 update');
    await expect(connect(server, { encrypt: false })).rejects.toMatchObject({ stage: 'tls', message });
    expect(server.logins).toEqual([]);
  });
});

describe('the way to the server', () => {
  it('keeps the real name for TLS and login, wherever it dials', async () => {
    const server = await serve();
    await connect(server);
    expect(server.logins).toMatchObject([{ sni: SERVER_NAME, serverName: SERVER_NAME }]);
  });

  it('reports its stages', async () => {
    const onStage = jest.fn();
    await connect(await serve(), { onStage });
    expect(onStage.mock.calls.flat()).toEqual(['reach', 'tls', 'login']);
  });

  it('takes five round trips to the first result', async () => {
    const network = trustingNetwork();
    let traffic = '';
    const noting = (mark: string) => (result) => {
      traffic += mark;
      return result;
    };
    const watched = (socket) => ({
      read: () => socket.read().then(noting('<')),
      write: (bytes) => socket.write(noting('>')(bytes)),
      close: () => socket.close(),
    });
    const watching = { ...network, connect: (address) => network.connect(address).then(watched) };
    await rowsOf(await connect(await serve(), {}, watching), 'SELECT 1');
    expect(traffic.match(/>+<+/g)).toHaveLength(5);
  });

  it.each(['node7.pool.example.test', 'node7.pool.example.test\\A1'])(
    'follows a redirect to %s',
    async (serverName) => {
      const gateway = await serve({ onLogin: () => loginRedirected(serverName, 11007) });
      const node = await serve();
      const route = jest.fn().mockResolvedValueOnce(gateway.address).mockResolvedValueOnce(node.address);
      await connect(gateway, { route });
      expect(route).toHaveBeenLastCalledWith({ host: 'node7.pool.example.test', port: 11007 });
      expect(node.logins).toMatchObject([{ sni: 'node7.pool.example.test', serverName }]);
    },
  );

  it('gives up on redirects that go round in a circle', async () => {
    const server = await serve({ onLogin: () => loginRedirected(SERVER_NAME, 1433) });
    await expect(connect(server)).rejects.toThrow('redirected the login');
    expect(server.logins).toHaveLength(MAX_REDIRECTS + 1);
  });
});
