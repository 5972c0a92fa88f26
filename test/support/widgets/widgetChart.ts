import type { ChartModel } from '@core/chart/model';
import type { WidgetChart } from '@core/ports/homeScreen';

export const MONDAY = new Date(2027, 0, 4, 8);
export const WEDNESDAY = new Date(2027, 0, 6, 8);

/** A chart fetched on Monday at 08:00, which is stale from Tuesday. */
export function widgetChart(model: ChartModel, overrides: Partial<WidgetChart> = {}): WidgetChart {
  const data = { model, fetchedAt: MONDAY.toISOString(), staleAt: new Date(2027, 0, 5, 8).toISOString() };
  return { kind: 'chart', chartId: 'sales', title: 'Sales', data, ...overrides };
}
