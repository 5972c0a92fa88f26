import { demoLogin } from '@dev/logins';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { createNodeNetwork } from '@dev/network/nodeNetwork';
import { TdsClient } from '@modules/sql-driver';

/** A session on the demo server that the app knows nothing of. It ends with the server at the latest. */
export async function connectStranger({ port }: { port: number }) {
  const client = new TdsClient(createNodeNetwork());
  const server = await client.connect({ ...demoLogin, host: LOOPBACK, port, encrypt: true, trustCert: true });
  return Object.assign(client, { server });
}
