import { once } from 'node:events';
import type net from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Gives the port that the server got, which is a free one unless `port` names one. */
export async function listenOnLoopback(server: net.Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server is not listening on TCP.');
  return address.port;
}
