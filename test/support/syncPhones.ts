import type { Ports } from '@core/ports/ports';
import { QueryService } from '@core/services/queries/QueryService';
import { QuerySyncService } from '@core/services/sync/QuerySyncService';
import { createTestPorts } from './testPorts';

/** A phone with query sync on, and a clock that a test sets. It syncs only when told to. */
export async function setUpSyncPhone(overrides: Partial<Ports>) {
  const clock = { time: Date.parse('2026-03-02T10:00:00Z') };
  const ports = createTestPorts({ now: () => new Date(clock.time), ...overrides });
  const queries = new QueryService(ports);
  const querySync = new QuerySyncService({ ...ports, queries });
  await querySync.turnOn();
  return {
    clock,
    ports,
    queries,
    querySync,
    sync: () => querySync.sync(),
    /** The query's id is its title. */
    save: (id: string, sql = 'SELECT 1') => queries.save({ id, title: id, sql }),
    listed: async () => (await queries.list()).records.map(({ title, sql }) => `${title}: ${sql}`),
  };
}

export type SyncPhone = Awaited<ReturnType<typeof setUpSyncPhone>>;

export async function syncInTurn(...phones: SyncPhone[]) {
  for (const phone of phones) await phone.sync();
}
