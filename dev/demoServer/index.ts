import { randomUUID } from 'node:crypto';
import { createServer, type Socket } from 'node:net';
import { createSecureContext } from 'node:tls';
import { LOOPBACK, listenOnLoopback } from '@dev/network/listenOnLoopback';
import { generate } from 'selfsigned';
import initSqlJs from 'sql.js';
import { Catalog } from './catalog';
import { serveConnection } from './connection';
import type { ServerState } from './session';
import { createShop } from './shop/createShop';
import { Sqlite } from './storage/sqlite';

export interface DemoServer {
  port: number;
  /** In PEM. It is self-signed, for localhost, 127.0.0.1 and db.shop.test. */
  certificate: string;
  /** Ends every session and stops listening. */
  close(): Promise<void>;
}

/** Starts a stand-in for SQL Server on loopback, with a fresh shop database of its own. */
export async function startDemoServer({ port = 0 } = {}): Promise<DemoServer> {
  const [engine, { cert, private: key }] = await Promise.all([initSqlJs(), createCertificate()]);
  const secureContext = createSecureContext({ cert, key, minVersion: 'TLSv1.2', maxVersion: 'TLSv1.2' });

  // The file is in sql.js's memory, not on disk.
  const file = `/shop-${randomUUID()}`;
  const state: ServerState = {
    catalog: new Catalog(),
    sessions: new Map(),
    startedAt: new Date(),
    openSqlite: () => new Sqlite(engine, file),
  };
  createShop(state);

  const connections = new Map<Socket, Promise<unknown>>();
  const listener = createServer({ noDelay: true }, (socket) => {
    const served = serveConnection(socket, state, secureContext).then(() => connections.delete(socket));
    connections.set(socket, served);
  });

  return {
    port: await listenOnLoopback(listener, port),
    certificate: cert,
    async close() {
      const stopped = new Promise((resolve) => listener.close(resolve));
      for (const socket of connections.keys()) socket.destroy();
      await Promise.all([stopped, ...connections.values()]);
    },
  };
}

function createCertificate() {
  const DNS_NAME = 2;
  const IP_ADDRESS = 7;
  return generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME, value: 'localhost' },
          { type: DNS_NAME, value: 'db.shop.test' },
          { type: IP_ADDRESS, ip: LOOPBACK },
        ],
      },
    ],
  });
}
