import type { SqlCall } from '@core/ports/sqlClient';
import type { Reply } from '@core/results/fetchReply';
import type { ObjectName } from '../catalog/databaseObject';
import { fetchUnlessLocked } from '../catalog/lockTimeout';
import type { LinkService } from '../links/LinkService';
import { DATABASE_INFO, readDatabaseInfo } from './info/databaseInfo';
import { readTableInfo } from './info/readTableInfo';
import { tableInfoCall } from './info/tableInfoCall';
import { readHistory } from './jobs/readHistory';
import { readJobs } from './jobs/readJobs';
import { historyCall, LIST_JOBS } from './jobs/statements';
import { killSession } from './sessions/killSession';
import { readLastSql, readSessions } from './sessions/readSessions';
import type { SessionIdentity } from './sessions/sessionState';
import { LIST_SESSIONS, lastSqlCall } from './sessions/statements';
import type { PrincipalName } from './users/principal';
import { readPrincipals, readPrivileges } from './users/readPrincipals';
import { LIST_PRINCIPALS, privilegesCall } from './users/statements';

/** What an administrator looks at. Each call is one round trip, and those about sessions never queue behind others. */
export class AdminService {
  constructor(private readonly needs: { links: Pick<LinkService, 'client' | 'sessionIds'> }) {}

  async listSessions(connectionId: string, signal?: AbortSignal) {
    const monitor = await this.needs.links.client(connectionId, 'monitor', signal);
    const reply = await fetchUnlessLocked(monitor, [LIST_SESSIONS], signal);
    return readSessions(reply, monitor.server, this.needs.links.sessionIds(connectionId));
  }

  async lastSql(connectionId: string, session: SessionIdentity, signal?: AbortSignal) {
    const monitor = await this.needs.links.client(connectionId, 'monitor', signal);
    return readLastSql(await fetchUnlessLocked(monitor, [lastSqlCall(session)], signal));
  }

  /** Fails with `notFound`, and kills nothing, if the session has ended or its id has gone to another. */
  async kill(connectionId: string, session: SessionIdentity): Promise<void> {
    await killSession(await this.needs.links.client(connectionId, 'monitor'), session);
  }

  async databaseInfo(connectionId: string, signal?: AbortSignal) {
    return readDatabaseInfo(await this.browse(connectionId, DATABASE_INFO, signal));
  }

  async tableInfo(connectionId: string, table: ObjectName, signal?: AbortSignal) {
    return readTableInfo(table, await this.browse(connectionId, tableInfoCall(table), signal));
  }

  async listJobs(connectionId: string, signal?: AbortSignal) {
    return readJobs(await this.browse(connectionId, LIST_JOBS, signal));
  }

  async jobHistory(connectionId: string, jobId: string, signal?: AbortSignal) {
    return readHistory(await this.browse(connectionId, historyCall(jobId), signal));
  }

  async listPrincipals(connectionId: string, signal?: AbortSignal) {
    return readPrincipals(await this.browse(connectionId, LIST_PRINCIPALS, signal));
  }

  async privileges(connectionId: string, principal: PrincipalName, signal?: AbortSignal) {
    return readPrivileges(principal, await this.browse(connectionId, privilegesCall(principal), signal));
  }

  private async browse(connectionId: string, call: SqlCall, signal?: AbortSignal): Promise<Reply> {
    return fetchUnlessLocked(await this.needs.links.client(connectionId, 'browse', signal), [call], signal);
  }
}
