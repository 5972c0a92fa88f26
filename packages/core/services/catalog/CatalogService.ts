import { quoteName } from '@core/tsql/quoteName';
import type { LinkService } from '../links/LinkService';
import type { DatabaseObject, ObjectName } from './databaseObject';
import { describeRequest } from './describeRequest';
import { LIST_OBJECTS, readObjects } from './listObjects';
import { fetchUnlessLocked } from './lockTimeout';
import { nestedCall, type Statement } from './nestedCall';
import { readDescription } from './readDescription';
import type { TableDescription } from './tableDescription';

/** What a connection's database holds, or another `database` of its server. Each call is one round trip. */
export class CatalogService {
  constructor(private readonly needs: { links: LinkService }) {}

  /** The tables, views, functions and procedures that the login may see, by schema and then by name. */
  async listObjects(connectionId: string, signal?: AbortSignal, database?: string): Promise<DatabaseObject[]> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const request = isElsewhere(session, database)
      ? [inDatabase(database, { sql: LIST_OBJECTS, parameters: [] })]
      : LIST_OBJECTS;
    const { resultSets } = await fetchUnlessLocked(session, request, signal);
    return readObjects(resultSets);
  }

  async describe(
    connectionId: string,
    object: ObjectName,
    signal?: AbortSignal,
    database?: string,
  ): Promise<TableDescription> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const statement = describeRequest(session.server, object);
    const call = isElsewhere(session, database) ? inDatabase(database, statement) : statement;
    const { resultSets } = await fetchUnlessLocked(session, [call], signal);
    return readDescription(object, resultSets);
  }
}

function isElsewhere(session: { database: string }, database?: string): database is string {
  return database !== undefined && database !== session.database;
}

/** Unlike a USE, this cannot leave the shared session in that database. */
function inDatabase(database: string, statement: Statement): Statement {
  return nestedCall(statement, (call) => `EXEC ${quoteName(database)}.${call};`);
}
