import { fetchReply } from '@core/results/fetchReply';
import type { LinkService } from '../links/LinkService';
import type { DatabaseObject, ObjectName } from './databaseObject';
import { describeRequest } from './describeRequest';
import { LIST_OBJECTS, readObjects } from './listObjects';
import { readDescription } from './readDescription';
import type { TableDescription } from './tableDescription';

/** What a connection's database holds. Each call is one round trip, and nothing is remembered. */
export class CatalogService {
  constructor(private readonly needs: { links: LinkService }) {}

  /** The tables, views, functions and procedures that the login may see, by schema and then by name. */
  async listObjects(connectionId: string, signal?: AbortSignal): Promise<DatabaseObject[]> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const { resultSets } = await fetchReply(session, LIST_OBJECTS, signal);
    return readObjects(resultSets);
  }

  async describe(connectionId: string, object: ObjectName, signal?: AbortSignal): Promise<TableDescription> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const { resultSets } = await fetchReply(session, describeRequest(session.server, object), signal);
    return readDescription(object, resultSets);
  }
}
