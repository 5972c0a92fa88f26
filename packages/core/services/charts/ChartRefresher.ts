import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import { group, sort } from 'd3-array';
import type { ConnectionService } from '../connections/ConnectionService';
import type { LinkService } from '../links/LinkService';
import { noConnection } from '../queries/savedQuery';
import type { ChartStore } from './ChartStore';
import { type Chart, type ChartRows, type ChartSource, isUnattended, sourceOf, type Trigger } from './chart';
import { ProcedureNeedsTap, queryGone, sqlNotSeen, toFailure } from './chartErrors';
import { checkChartSql } from './chartSql';
import { type FetchJob, type Outcome, RowFetch } from './RowFetch';

export const BACKGROUND_BUDGET_MS = 25_000;
export const FOREGROUND_BUDGET_MS = 180_000;

interface Needs extends Pick<Ports, 'now'> {
  connections: ConnectionService;
  links: LinkService;
}

/** A source that may run. */
interface Cleared extends Omit<FetchJob, 'settle'> {
  connectionId: string;
}

/** Decides whether a chart's SQL may run, runs it, and stores what came of it. */
export class ChartRefresher {
  readonly refreshing = new WatchedValue<ReadonlySet<string>>(new Set());
  private readonly underWay = new Map<string, Promise<unknown>>();

  constructor(
    private readonly needs: Needs,
    private readonly store: ChartStore,
  ) {}

  /** No chart runs twice at once. */
  async refresh(charts: Chart[], trigger: Trigger, signal?: AbortSignal): Promise<void> {
    const busy = charts.filter(({ id }) => this.underWay.has(id));
    const idle = charts.filter(({ id }) => !this.underWay.has(id));
    const byConnection = [...group(idle, ({ query }) => query?.connectionId).values()];
    const work = byConnection.map((neighbours) => this.track(neighbours, this.run(neighbours, trigger, signal)));
    if (busy.length > 0 && !isUnattended(trigger)) work.push(this.followUp(busy, trigger));
    await Promise.all(work);
  }

  async readRows(source: ChartSource, trigger: Trigger, signal?: AbortSignal): Promise<ChartRows> {
    const cleared = await this.clear(source, trigger);
    const outcome = await new Promise<Outcome>((settle) => {
      this.fetch(cleared.connectionId, [{ ...cleared, settle }], trigger, signal);
    });
    if ('error' in outcome) throw outcome.error;
    return { source, set: outcome.set, fetchedAt: this.needs.now().toISOString() };
  }

  /** A refresh that was under way may have had older SQL, or no leave to ask the user anything. */
  private async followUp(busy: Chart[], trigger: Trigger): Promise<void> {
    await Promise.allSettled(busy.map(({ id }) => this.underWay.get(id)));
    const ids = new Set(busy.map(({ id }) => id));
    const charts = (await this.store.list()).records.filter(({ id }) => ids.has(id));
    await this.refresh(
      charts.filter(({ data, failure }) => (failure ? failure.needsUser : !data)),
      trigger,
    );
  }

  private async track(charts: Chart[], work: Promise<void>): Promise<void> {
    for (const { id } of charts) this.underWay.set(id, work);
    this.refreshing.set(new Set(this.underWay.keys()));
    try {
      await work;
    } finally {
      for (const { id } of charts) this.underWay.delete(id);
      this.refreshing.set(new Set(this.underWay.keys()));
    }
  }

  /** Takes charts of one connection. Those that draw the same rows share one run of their query. */
  private async run(charts: Chart[], trigger: Trigger, signal?: AbortSignal): Promise<void> {
    const jobs: (Cleared & FetchJob)[] = [];
    // The last query gets all the time that is left, and holds no other up.
    const failedLast = sort(charts, ({ failure }) => Number(failure !== undefined));
    for (const alike of group(failedLast, ({ queryId, setIndex }) => `${queryId} ${setIndex}`).values()) {
      const [{ query, setIndex }] = alike;
      const settle = (outcome: Outcome) => this.keep(alike, outcome);
      try {
        if (!query) throw queryGone();
        jobs.push({ ...(await this.clear(sourceOf(query, setIndex), trigger)), settle });
      } catch (error) {
        await settle({ error });
      }
    }
    if (jobs.length > 0) await this.fetch(jobs[0].connectionId, jobs, trigger, signal);
  }

  /** Fails with the reason why this source may not run now, if there is one. */
  async clear({ sql, connectionId, isSeen, setIndex }: ChartSource, trigger: Trigger): Promise<Cleared> {
    if (!isSeen) throw sqlNotSeen();
    const { text, callsProcedure } = checkChartSql(sql);
    if (callsProcedure && trigger !== 'tap') throw new ProcedureNeedsTap();
    const connection = (await this.needs.connections.list()).records.find(({ id }) => id === connectionId);
    if (!connection) throw noConnection();
    return { sql: text, setIndex, connectionId: connection.id, callsProcedure };
  }

  private fetch(connectionId: string, jobs: FetchJob[], trigger: Trigger, signal?: AbortSignal): Promise<void> {
    const { links, now } = this.needs;
    const connect = (stop: AbortSignal) =>
      links.open(connectionId, { signal: stop, unattended: isUnattended(trigger) });
    const budgetMs = trigger === 'background' ? BACKGROUND_BUDGET_MS : FOREGROUND_BUDGET_MS;
    return new RowFetch({ connect, now }, jobs).run(budgetMs, signal);
  }

  /** A chart may have been deleted, redesigned or given other SQL while its query ran. */
  private async keep(charts: Chart[], outcome: Outcome): Promise<void> {
    const { cache, turns } = this.store;
    const now = this.needs.now();
    const keepFor = async ({ id, origin }: Chart) => {
      const chart = await this.store.find(id);
      if (chart?.origin !== origin) return;
      try {
        if ('error' in outcome) throw outcome.error;
        await cache.keepRows(chart, outcome.set, now.toISOString());
      } catch (error) {
        await cache.keepFailure(chart, toFailure(error, now));
      }
    };
    // A failure that cannot be stored still shows, and must not stop the other charts.
    await Promise.allSettled(charts.map((chart) => turns.run(() => keepFor(chart))));
  }
}
