import type { ChartModel } from '../chart/model';

export interface WidgetData {
  model: ChartModel;
  fetchedAt: string;
  /** From then on the widget says that it is stale, whether or not the app runs. */
  staleAt: string;
}

export interface WidgetChart {
  kind: 'chart';
  chartId: string;
  title: string;
  /** The last good data. */
  data?: WidgetData;
  /** Only the kind of a failure, because its message can name a host or quote SQL. */
  trouble?: 'failed' | 'needsUser' | 'queryDeleted';
}

/** All that a widget is told. It never holds a secret, a host or SQL. */
export type WidgetContent = WidgetChart | { kind: 'nothingPinned' | 'chartDeleted' | 'unreadable' };

/** The phone's home-screen widgets. */
export interface HomeScreen {
  /** iOS has a fixed set of numbered `slots`. On Android the user adds any number, and picks a chart for each. */
  readonly arrangement: 'slots' | 'picked';
  /** The slots' numbers, or the ids of the widgets that the user has added. */
  widgetIds(): Promise<number[]>;
  /** Replaces all that the widget has stored. */
  show(widgetId: number, content: WidgetContent): Promise<void>;
}
