import type { SqlEvent } from '@core/ports/sqlClient';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { createTestPorts } from './testPorts';

export type Replies = Record<string, SqlEvent[] | ((client: FakeSqlClient) => unknown)>;

const TRANSACTIONS: Replies = {
  'BEGIN TRAN': (client) => Object.assign(client, { inTransaction: true }),
  COMMIT: (client) => Object.assign(client, { inTransaction: false }),
};

/** Ports whose server answers a batch by its text: with events, or by acting on the session and then with any events. */
export function createFakeServer(replies: Replies = {}) {
  const clients: FakeSqlClient[] = [];
  const createSqlClient = () => {
    const client: FakeSqlClient = new FakeSqlClient(async (request) => {
      const reply = { ...TRANSACTIONS, ...replies }[String(request)];
      const events = typeof reply === 'function' ? await reply(client) : reply;
      return Array.isArray(events) ? events : [];
    });
    clients.push(client);
    return client;
  };
  return {
    ports: createTestPorts({ createSqlClient }),
    clients,
    sent: () => clients.flatMap((client) => client.requests),
    loseLinks: () => {
      for (const client of [...clients]) client.loseLink();
    },
  };
}
