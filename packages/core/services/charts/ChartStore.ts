import { TaskQueue } from '@core/async/TaskQueue';
import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import type { ConnectionService } from '../connections/ConnectionService';
import type { Connection } from '../connections/connection';
import type { QueryService } from '../queries/QueryService';
import type { Query } from '../queries/savedQuery';
import { digestOf } from '../storage/digestOf';
import { type RecordList, RecordStore } from '../storage/RecordStore';
import { ChartCache } from './ChartCache';
import { type Chart, type ChartRecord, chartRecordSchema } from './chart';
import { queryGone, toFailure } from './chartErrors';

interface Needs extends Pick<Ports, 'storage' | 'now'> {
  connections: ConnectionService;
  queries: QueryService;
}

/** Charts' records and caches, read together with the queries and connections that they draw on. */
export class ChartStore {
  /** Rises whenever a chart may read differently. */
  readonly revision = new WatchedValue(0);
  readonly records: RecordStore<ChartRecord>;
  readonly cache: ChartCache;
  /** For changes that read before they write. */
  readonly turns = new TaskQueue();

  constructor(private readonly needs: Needs) {
    this.records = new RecordStore(needs.storage, {
      name: 'chart',
      version: 1,
      schema: chartRecordSchema,
      release: (id) => this.cache.remove(id),
    });
    this.cache = new ChartCache(needs.storage);
    for (const { revision } of [this.records, this.cache, needs.queries, needs.connections]) {
      revision.subscribe(() => this.revision.set(this.revision.current() + 1));
    }
    needs.queries.onDeleted((queryId) => this.turns.run(() => this.removeCachesOf(queryId)));
  }

  async list(): Promise<RecordList<Chart>> {
    const [{ records, unreadable }, queries, connections] = await Promise.all([
      this.records.list(),
      this.needs.queries.list(),
      this.needs.connections.list(),
    ]);
    const queriesById = new Map(queries.records.map((query) => [query.id, query]));
    const charts = records
      .sort((first, second) => first.position - second.position)
      .map((record) => this.toChart(record, queriesById.get(record.queryId), connections.records));
    return { records: await Promise.all(charts), unreadable };
  }

  async find(id: string): Promise<Chart | undefined> {
    const { queries, connections } = this.needs;
    const record = await this.records.find(id);
    return record && this.toChart(record, await queries.find(record.queryId), (await connections.list()).records);
  }

  private async removeCachesOf(queryId: string): Promise<void> {
    for (const chart of (await this.records.list()).records) {
      if (chart.queryId === queryId) await this.cache.remove(chart.id);
    }
  }

  private async toChart(stored: ChartRecord, query: Query | undefined, connections: Connection[]): Promise<Chart> {
    const { background, ...record } = stored;
    const connection = connections.find(({ id }) => id === query?.connectionId);
    const chart = {
      ...record,
      query,
      origin: digestOf(query?.sql, record.setIndex, connection && placeOf(connection)),
    };
    if (!query) return { ...chart, failure: toFailure(queryGone(), this.needs.now()) };
    const backgroundMinutes = background?.connectionId === connection?.id ? background?.minutes : undefined;
    return { ...chart, backgroundMinutes, ...(await this.cache.read(chart)) };
  }
}

/** The settings that decide whose data a query reads. */
function placeOf({ host, port, instance, database, user, ssh }: Connection): unknown[] {
  return [host, port, instance, database, user, ssh?.host, ssh?.port, ssh?.jump?.host, ssh?.jump?.port];
}
