import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError, hasCode } from '@core/ports/errors';
import type { HomeScreen, WidgetContent } from '@core/ports/homeScreen';
import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import { z } from 'zod';
import type { ChartService } from '../charts/ChartService';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import { widgetChartOf } from './widgetContent';

/** Which chart a widget was given. */
const choiceSchema = z.object({ id: z.string(), chartId: z.string() });

interface Needs extends Pick<Ports, 'homeScreen' | 'storage' | 'inForeground' | 'now'> {
  charts: ChartService;
}

export interface Widget {
  id: number;
  content: WidgetContent;
}

export function isVacant({ content }: Widget): boolean {
  return content.kind !== 'chart';
}

export function shows({ content }: Widget, chartId: string): boolean {
  return content.kind === 'chart' && content.chartId === chartId;
}

/** Gives pinned charts to the home screen's widgets, and keeps what they show up to date. */
export class WidgetService {
  /** Rises whenever a widget may show something else. */
  readonly revision = new WatchedValue(0);
  readonly arrangement: HomeScreen['arrangement'];
  readonly unreadable: HoldsUnreadable;
  private readonly choices: RecordStore<z.infer<typeof choiceSchema>>;
  private readonly turns = new TaskQueue();
  /** What each widget was last shown, as JSON. */
  private readonly published = new Map<number, string>();
  private waitingPublish?: Promise<void>;

  constructor(private readonly needs: Needs) {
    this.arrangement = needs.homeScreen.arrangement;
    this.choices = new RecordStore(needs.storage, { name: 'widget', version: 1, schema: choiceSchema });
    for (const { revision } of [this.choices, needs.charts]) {
      revision.subscribe(() => this.revision.set(this.revision.current() + 1));
    }
    this.unreadable = this.choices;
  }

  async list(): Promise<Widget[]> {
    const ids = await this.needs.homeScreen.widgetIds();
    return Promise.all(ids.map(async (id) => ({ id, content: await this.contentOf(id) })));
  }

  /** The chart takes the first vacant widget, if there is one. Where there are slots, there has to be. */
  async pin(chartId: string): Promise<void> {
    await this.turns.run(async () => {
      const hasRoom = (await this.list()).some((widget) => isVacant(widget) || shows(widget, chartId));
      if (this.arrangement === 'slots' && !hasRoom) {
        throw new CulvertError('conflict', 'Every widget already shows a chart.', { hint: 'Unpin one of them first.' });
      }
      await this.needs.charts.setPinned(chartId, true);
      await this.seat([chartId]);
    });
    await this.publish();
  }

  /** Pins the chart to that widget. A chart that loses its slot is unpinned. */
  async pinTo(widgetId: number, chartId: string): Promise<void> {
    await this.turns.run(async () => {
      const before = await this.contentOf(widgetId);
      await this.needs.charts.setPinned(chartId, true);
      await this.choices.put({ id: String(widgetId), chartId });
      if (this.arrangement === 'slots' && before.kind === 'chart' && before.chartId !== chartId) {
        await this.needs.charts.setPinned(before.chartId, false);
      }
    });
    await this.redraw(widgetId);
  }

  async unpin(chartId: string): Promise<void> {
    await this.turns.run(() => this.needs.charts.setPinned(chartId, false));
    await this.publish();
  }

  /** For a widget that the user has removed from the home screen. */
  forget(widgetId: number): Promise<void> {
    this.published.delete(widgetId);
    return this.choices.remove(String(widgetId));
  }

  /** Shows a widget its content even if that is unchanged, as when its size or the time has moved on. */
  redraw(widgetId: number): Promise<void> {
    return this.turns.run(async () => {
      this.published.delete(widgetId);
      await this.show({ id: widgetId, content: await this.contentOf(widgetId) });
    });
  }

  /** Brings every widget up to date. Calls that come while one waits its turn share it. */
  publish(): Promise<void> {
    this.waitingPublish ??= this.turns.run(async () => {
      this.waitingPublish = undefined;
      if (this.arrangement === 'slots') {
        const { records } = await this.needs.charts.list();
        await this.seat(records.filter(({ isPinned }) => isPinned).map(({ id }) => id));
      }
      await Promise.all((await this.list()).map((widget) => this.show(widget)));
    });
    return this.waitingPublish;
  }

  /** Publishes now and after every change. A widget that cannot be updated keeps its dated picture until the next. */
  keepPublished(): void {
    const publishQuietly = () => Promise.allSettled([this.publish()]);
    this.revision.subscribe(publishQuietly);
    this.needs.inForeground.subscribe(publishQuietly);
    publishQuietly();
  }

  /** Gives a vacant widget to each of these charts that has none. */
  private async seat(chartIds: string[]): Promise<void> {
    const widgets = await this.list();
    const waiting = chartIds.filter((chartId) => !widgets.some((widget) => shows(widget, chartId)));
    for (const [index, { id }] of widgets.filter(isVacant).slice(0, waiting.length).entries()) {
      await this.choices.put({ id: String(id), chartId: waiting[index] });
    }
  }

  private async show({ id, content }: Widget): Promise<void> {
    // The time of the fetch reads differently in another time zone.
    const json = JSON.stringify([content, this.needs.now().getTimezoneOffset()]);
    if (this.published.get(id) === json) return;
    await this.needs.homeScreen.show(id, content);
    this.published.set(id, json);
  }

  private async contentOf(widgetId: number): Promise<WidgetContent> {
    try {
      const choice = await this.choices.find(String(widgetId));
      const chart = choice && (await this.needs.charts.get(choice.chartId));
      return chart?.isPinned ? widgetChartOf(chart) : { kind: 'nothingPinned' };
    } catch (error) {
      if (hasCode(error, 'notFound')) return { kind: 'chartDeleted' };
      if (hasCode(error, 'damaged')) return { kind: 'unreadable' };
      throw error;
    }
  }
}
