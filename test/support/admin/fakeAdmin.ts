import type { SqlEvent } from '@core/ports/sqlClient';
import { WatchedValue } from '@core/ports/watched';
import { AdminService } from '@core/services/admin/AdminService';
import { Session } from '@core/services/links/Session';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';

export type Cells = Record<string, string | number | null>;

/** A result set for each list of rows. */
export function resultSets(...sets: Cells[][]): SqlEvent[] {
  return sets.flatMap((rows): SqlEvent[] => {
    const names = Object.keys(rows[0] ?? {});
    return [
      { kind: 'columns', columns: names.map((name) => ({ name, type: { name: 'nvarchar' } })) },
      { kind: 'rows', rows: rows.map((row) => names.map((name) => row[name]?.toString() ?? null)) },
    ];
  });
}

export function refusal(message: string): SqlEvent {
  return { kind: 'output', name: '@refusal', type: { name: 'nvarchar' }, value: message };
}

/** The service on a server that gives one reply to everything. Any connection id will do. */
export function fakeAdmin(reply: SqlEvent[], { version = '16.0.1000', ownIds = [51] } = {}) {
  const client = Object.assign(new FakeSqlClient(() => reply), { isOpen: true });
  const session = new Session(client, { product: 'SQL Server', version, sessionId: 51 }, new WatchedValue('wifi'));
  return { client, admin: new AdminService({ links: { client: async () => session, sessionIds: () => ownIds } }) };
}
