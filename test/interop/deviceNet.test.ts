import type { Network } from '@core/ports/network';
import { startDemoServer } from '@dev/demoServer';
import { demoLogin } from '@dev/logins';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { HandleNetwork } from '@modules/device-net/src/handleNetwork';
import { TdsClient } from '@modules/sql-driver';
import { type Certificates, createCertificates } from '@test/network/certificates';
import { describeSocketContract } from '@test/network/socketContract';
import { describeTlsContract } from '@test/network/tlsContract';
import { rowsOf } from '@test/support/tds/events';
import { startJvmDeviceNet } from './deviceNet/jvmDeviceNet';

describe('device-net in Kotlin', () => {
  let certificates: Certificates;
  let server: Awaited<ReturnType<typeof startDemoServer>>;
  let jvm: ReturnType<typeof startJvmDeviceNet>;
  let network: Network;

  beforeAll(async () => {
    certificates = await createCertificates();
    server = await startDemoServer();
    jvm = startJvmDeviceNet([certificates.authority, server.certificate]);
    network = new HandleNetwork(jvm.deviceNet);
  });

  afterAll(() => Promise.all([jvm?.stop(), server?.close()]));

  describeSocketContract(() => network);
  describeTlsContract(
    () => network,
    () => certificates,
  );

  async function readOrderLines(over: Network, encrypt: boolean) {
    const client = new TdsClient(over);
    await client.connect({ ...demoLogin, host: 'localhost', port: server.port, encrypt, trustCert: false });
    return rowsOf(client, 'SELECT * FROM dbo.OrderLines').finally(() => client.close());
  }

  it.each([true, false])('gives the driver the same rows as Node does, with Encrypt %s', async (encrypt) => {
    const expected = await readOrderLines(createNodeNetwork({ trustedCertificates: [server.certificate] }), encrypt);

    const rows = await readOrderLines(network, encrypt);

    expect(rows.length).toBeGreaterThan(1000);
    expect(rows).toEqual(expected);
  });
});
