import { RepeatGuard } from '@core/async/RepeatGuard';
import { CulvertError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { Unsubscribe, Watched } from '@core/ports/watched';
import type { ConnectionService } from '../connections/ConnectionService';
import type { LinkService } from '../links/LinkService';
import type { QueryService } from '../queries/QueryService';
import { nameForCopy } from '../storage/nameForCopy';
import type { HoldsUnreadable, RecordList } from '../storage/RecordStore';
import { BackgroundAccess } from './BackgroundAccess';
import { ChartRefresher } from './ChartRefresher';
import { ChartStore } from './ChartStore';
import { type Chart, type ChartDraft, type ChartRows, type ChartSource, isWhole, sourceOf } from './chart';
import { queryGone } from './chartErrors';
import { isDueInBackground, isStaleOnOpening } from './schedule';

interface Needs extends Pick<Ports, 'storage' | 'backgroundTask' | 'inForeground' | 'newId' | 'now'> {
  connections: ConnectionService;
  links: LinkService;
  queries: QueryService;
}

/** Saved charts and their data. A refresh does not reject for a chart that fails: the failure is kept on the chart. */
export class ChartService {
  /** Rises with any change to a chart, its data, its query or its connection. */
  readonly revision: Watched<number>;
  /** The ids of the charts that are being refreshed. */
  readonly refreshing: Watched<ReadonlySet<string>>;
  readonly unreadable: HoldsUnreadable;
  readonly unreadableCaches: HoldsUnreadable;
  private readonly store: ChartStore;
  private readonly refresher: ChartRefresher;
  private readonly access: BackgroundAccess;
  private readonly saves = new RepeatGuard<Chart>();

  constructor(private readonly needs: Needs) {
    this.store = new ChartStore(needs);
    this.refresher = new ChartRefresher(needs, this.store);
    this.access = new BackgroundAccess(needs, this.store);
    this.revision = this.store.revision;
    this.refreshing = this.refresher.refreshing;
    needs.queries.revision.subscribe(() => this.access.tidyQuietly());
    this.unreadable = this.store.records;
    this.unreadableCaches = this.store.cache.unreadable;
  }

  /** In the user's order. */
  list(): Promise<RecordList<Chart>> {
    return this.store.list();
  }

  async get(id: string): Promise<Chart> {
    const chart = await this.store.find(id);
    if (!chart) throw new CulvertError('notFound', 'This chart has been deleted.');
    return chart;
  }

  /** It needs no network. A chart that comes back without `data` is waiting for a refresh. */
  save({ rows, ...draft }: ChartDraft): Promise<Chart> {
    return this.saves.run([draft, rows?.fetchedAt], () => this.store.turns.run(() => this.write({ ...draft, rows })));
  }

  /** The copy comes right after the chart, unpinned and without background refresh. */
  duplicate(id: string): Promise<Chart> {
    return this.store.turns.run(async () => {
      const chart = await this.get(id);
      const charts = (await this.list()).records;
      const title = nameForCopy(
        chart.title,
        charts.map((other) => other.title),
      );
      const copy = await this.store.records.put({ ...chart, id: this.needs.newId(), title, isPinned: false });
      const order = charts.flatMap((other) => (other.id === id ? [id, copy.id] : other.id));
      // The copy exists by now, and a failure would have the user make a second one.
      await Promise.allSettled([this.store.cache.copy(chart, copy.id), this.arrange(order)]);
      return this.get(copy.id);
    });
  }

  /** Takes the ids in their new order. Charts that it does not name go last. */
  reorder(ids: string[]): Promise<void> {
    return this.store.turns.run(() => this.arrange(ids));
  }

  async setPinned(id: string, isPinned: boolean): Promise<void> {
    await this.store.records.update(id, (record) => ({ ...record, isPinned }));
  }

  async remove(id: string): Promise<void> {
    await this.store.turns.run(async () => {
      await this.store.cache.remove(id);
      await this.store.records.remove(id);
    });
    await this.access.tidy();
  }

  /** Turning it on makes the connection's secrets readable after the first unlock, so ask the user before. */
  async setBackground(id: string, minutes: number | undefined): Promise<void> {
    if (minutes === undefined) return this.access.withdraw(id);
    const { query, setIndex } = await this.get(id);
    if (!query) throw queryGone();
    const { connectionId } = await this.refresher.clear(sourceOf(query, setIndex), 'background');
    await this.access.grant(id, { minutes, connectionId });
  }

  /** Rows for the builder, under the rules of a refresh. */
  readRows(source: ChartSource, trigger: 'tap' | 'link', signal?: AbortSignal): Promise<ChartRows> {
    return this.refresher.readRows(source, trigger, signal);
  }

  /** The rows of a chart's last refresh, if they were few enough to keep. */
  async cachedRows(id: string): Promise<ChartRows | undefined> {
    const chart = await this.get(id);
    const cached = await this.store.cache.readRows(chart);
    return cached && chart.query && { ...cached, source: sourceOf(chart.query, chart.setIndex) };
  }

  async refresh(id: string, trigger: 'tap' | 'link' = 'tap'): Promise<void> {
    await this.refresher.refresh([await this.get(id)], trigger);
  }

  async refreshAll(): Promise<void> {
    await this.refresher.refresh((await this.list()).records, 'tap');
  }

  /** The background task's work. */
  async refreshDue(signal?: AbortSignal): Promise<void> {
    const due = (await this.list()).records.filter((chart) => isDueInBackground(chart, this.needs.now()));
    await this.refresher.refresh(due, 'background', signal);
  }

  async refreshStale(): Promise<void> {
    const stale = (await this.list()).records.filter((chart) => isStaleOnOpening(chart, this.needs.now()));
    await this.refresher.refresh(stale, 'opening');
  }

  /** Refreshes stale pinned charts whenever the app is opened, which includes now. */
  watchOpenings(): Unsubscribe {
    const onChange = (isOpen: boolean) => {
      if (isOpen) Promise.allSettled([this.refreshStale(), this.access.resume()]);
    };
    onChange(this.needs.inForeground.current());
    return this.needs.inForeground.subscribe(onChange);
  }

  private async write({ id, rows, ...draft }: ChartDraft): Promise<Chart> {
    const { records, cache } = this.store;
    const title = draft.title.trim();
    if (title === '') throw new CulvertError('invalid', 'A chart needs a title.');
    const content = (setIndex = 0) => ({ ...draft, title, setIndex: draft.setIndex ?? setIndex });
    const record = await (id
      ? records.update(id, (before) => ({ ...before, ...content(before.setIndex) }))
      : records.put({ ...content(), id: this.needs.newId(), position: await this.nextPosition(), isPinned: false }));

    const chart = await this.get(record.id);
    const known = rows && areRowsOf(chart, rows) ? rows : await cache.readRows(chart);
    const isNews = known && (!chart.data || known.fetchedAt > chart.data.fetchedAt);
    // The chart is saved by now, and rows that the phone has no room for still show.
    if (isNews) await Promise.allSettled([cache.keepRows(chart, known.set, known.fetchedAt)]);
    return this.get(chart.id);
  }

  private async nextPosition(): Promise<number> {
    const { records } = await this.store.records.list();
    return Math.max(-1, ...records.map(({ position }) => position)) + 1;
  }

  private async arrange(ids: string[]): Promise<void> {
    const charts = (await this.list()).records;
    const order = [...new Set([...ids, ...charts.map(({ id }) => id)])];
    for (const chart of charts) {
      const position = order.indexOf(chart.id);
      if (position !== chart.position) await this.store.records.update(chart.id, (record) => ({ ...record, position }));
    }
  }
}

function areRowsOf({ query, setIndex }: Chart, { source, set }: ChartRows): boolean {
  return (
    isWhole(set) &&
    source.sql === query?.sql &&
    source.connectionId === query.connectionId &&
    source.setIndex === setIndex
  );
}
