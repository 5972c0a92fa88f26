import { rootCertificates } from 'node:tls';
import { BEHIND_BASTION, type DevPorts, PREVIEW_ORIGIN } from './addresses';
import { startDemoBastion } from './demoBastion';
import { startDemoServer } from './demoServer';
import { createNodeNetwork } from './network/nodeNetwork';
import { startRelay } from './network/relay';

/** Starts, on loopback, all that the preview talks to. A port that is left out is chosen freely. */
export async function startDevServers(wanted: Partial<DevPorts> = {}) {
  const sql = await startDemoServer({ port: wanted.sql });
  const bastion = await startDemoBastion({ port: wanted.ssh, routes: [{ ...BEHIND_BASTION, localPort: sql.port }] });
  const network = createNodeNetwork({ trustedCertificates: [...rootCertificates, sql.certificate] });
  const relay = await startRelay({ network, allowedOrigin: PREVIEW_ORIGIN, port: wanted.relay });
  const ports: DevPorts = { sql: sql.port, ssh: bastion.port, relay: Number(new URL(relay.url).port) };

  return { ports, close: () => Promise.all([relay.close(), bastion.close(), sql.close()]) };
}
