import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { TdsClient } from '@modules/sql-driver';
import { type Certificates, createCertificates, SERVER_NAME } from '@test/network/certificates';
import { saveConnection } from '@test/support/saveConnection';
import { type ScriptedServer, startScriptedServer } from '@test/support/tds/scriptedServer';
import { loginRedirected } from '@test/support/tds/tokens';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

let certificates: Certificates;
/** By the `host:port` that the driver dials. */
const servers = new Map();

beforeAll(async () => {
  certificates = await createCertificates();
});

afterEach(async () => {
  await Promise.all([...servers.values()].map((server) => server.close()));
  servers.clear();
});

async function serve(address, script = {}) {
  servers.set(address, await startScriptedServer({ tls: certificates.valid, ...script }));
  return servers.get(address);
}

async function setUpPhone(settings) {
  const loopback = createNodeNetwork({ trustedCertificates: [certificates.authority] });
  const network = {
    ...loopback,
    connect: ({ host, port }, signal) => loopback.connect(servers.get(`${host}:${port}`).address, signal),
    exchangeDatagram: jest.fn(),
  };
  const services = createServices(createTestPorts({ createSqlClient: () => new TdsClient(network) }));
  const saved = await saveConnection(services, { host: SERVER_NAME, ...settings });
  const signInAndOut = async () => (await services.links.open(saved.id)).close();
  return { ...services, network, saved, signInAndOut };
}

describe('with a gateway that redirects, as Azure’s does', () => {
  const NODE = 'node7.pool.example.test';
  let gateway: ScriptedServer;
  let node: ScriptedServer;

  beforeEach(async () => {
    gateway = await serve(`${SERVER_NAME}:1433`, { onLogin: () => loginRedirected(NODE, 11_007) });
    node = await serve(`${NODE}:11007`);
  });

  it('goes through the gateway to the node every time', async () => {
    const { signInAndOut } = await setUpPhone();

    await signInAndOut();
    await signInAndOut();

    expect([gateway.logins.length, node.logins.length]).toEqual([2, 2]);
  });

  it('leaves the saved connection unchanged', async () => {
    const { signInAndOut, connections, saved } = await setUpPhone();

    await signInAndOut();

    expect(await connections.get(saved.id)).toEqual(saved);
  });
});

it('asks SQL Browser for the port of an instance in the host field', async () => {
  const instance = await serve(`${SERVER_NAME}:50123`);
  const { signInAndOut, network } = await setUpPhone({ host: `${SERVER_NAME}\\LEDGER`, port: 1433 });
  const description = Buffer.from('ServerName;SALES;InstanceName;LEDGER;IsClustered;No;Version;16.0;tcp;50123;;');
  network.exchangeDatagram.mockResolvedValue(Uint8Array.of(0x05, description.length, 0, ...description));

  await signInAndOut();

  expect(instance.logins).toHaveLength(1);
});

it('sends no login to a server that has only TLS 1.0, with Encrypt off too', async () => {
  // OpenSSL 3 speaks TLS 1.0 only at security level 0.
  const tls = { ...certificates.valid, minVersion: 'TLSv1', maxVersion: 'TLSv1', ciphers: 'DEFAULT@SECLEVEL=0' };
  const server = await serve(`${SERVER_NAME}:1433`, { tls });
  const { signInAndOut } = await setUpPhone({ encrypt: false });

  await expect(signInAndOut()).rejects.toThrow(
    expect.objectContaining({ stage: 'tls', message: expect.stringContaining('TLS 1.2 update') }),
  );

  expect(server.logins).toEqual([]);
});
