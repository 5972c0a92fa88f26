import { SHOP } from '../../product';
import type { ServerState, Session } from '../../session';

/** What the views of sessions show of one, whether it is a real connection or staged. */
export type Activity = Pick<
  Session,
  'spid' | 'login' | 'host' | 'program' | 'database' | 'loginTime' | 'lastSql' | 'lastRequestTime' | 'isRunning'
> & { blockedBy?: number; transaction?: { startedAt: Date }; cpuMs?: number; end(): void };

/** A blocking chain. It holds no real lock, and its ids are far above the real ones. */
const STAGED = [
  {
    spid: 161,
    login: 'pricing',
    host: 'OFFICE-07',
    program: 'Microsoft SQL Server Management Studio',
    lastSql: 'BEGIN TRANSACTION;\nUPDATE dbo.Products\nSET Price = Price * 1.05\nWHERE CategoryId = 3;',
    minutesAgo: 42,
    cpuMs: 31,
    isRunning: false,
  },
  {
    spid: 162,
    login: 'webshop',
    host: 'WEB-01',
    program: 'Checkout',
    lastSql: 'UPDATE dbo.Products SET IsActive = 0 WHERE ProductId = @id',
    minutesAgo: 9,
    cpuMs: 4210,
    isRunning: true,
    blockedBy: 161,
  },
  {
    spid: 163,
    login: 'reports',
    host: 'BI-01',
    program: 'Stock report',
    lastSql: 'SELECT ProductId, SUM(Quantity) FROM retail.Stock GROUP BY ProductId',
    minutesAgo: 4,
    cpuMs: 860,
    isRunning: true,
    blockedBy: 162,
  },
];

const stagedByServer = new WeakMap<ServerState, Set<Activity>>();

export function activitiesOn(server: ServerState): Activity[] {
  const staged = stagedByServer.get(server) ?? stage(server);
  stagedByServer.set(server, staged);
  return [...server.sessions.values(), ...staged];
}

function stage({ startedAt }: ServerState): Set<Activity> {
  const staged = new Set<Activity>();

  function releaseWaitersOf({ spid }: Activity): void {
    for (const waiter of [...staged].filter(({ blockedBy }) => blockedBy === spid)) {
      Object.assign(waiter, { blockedBy: undefined, transaction: undefined, isRunning: false });
      releaseWaitersOf(waiter);
    }
  }

  for (const { minutesAgo, ...facts } of STAGED) {
    const since = new Date(startedAt.getTime() - minutesAgo * 60_000);
    const holdsLock = STAGED.some(({ blockedBy }) => blockedBy === facts.spid);
    const activity: Activity = {
      ...facts,
      database: SHOP,
      loginTime: since,
      lastRequestTime: since,
      transaction: holdsLock ? { startedAt: since } : undefined,
      end() {
        staged.delete(activity);
        releaseWaitersOf(activity);
      },
    };
    staged.add(activity);
  }
  return staged;
}
