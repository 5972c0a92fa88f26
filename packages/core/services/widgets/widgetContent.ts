import { clamp } from '@core/chart/layout/frame';
import { tidyLabel } from '@core/chart/text';
import type { WidgetChart, WidgetContent } from '@core/ports/homeScreen';
import type { Chart } from '../charts/chart';
import { linkTo } from '../shortcuts/appLink';

const STALE_WITHOUT_BACKGROUND_MINUTES = 24 * 60;
/** The system wakes the app when it likes, so a refresh may be late by its own interval, within these bounds. */
const LEAST_GRACE_MINUTES = 45;
const MOST_GRACE_MINUTES = 6 * 60;

/** The part of a chart that its widget may know. */
export function widgetChartOf(chart: Chart): WidgetChart {
  const { id, title, data, backgroundMinutes } = chart;
  return {
    kind: 'chart',
    chartId: id,
    title: tidyLabel(title),
    data: data && { model: data.model, fetchedAt: data.fetchedAt, staleAt: staleAt(data.fetchedAt, backgroundMinutes) },
    trouble: troubleOf(chart),
  };
}

export function isStale(content: WidgetContent, now: Date): boolean {
  return content.kind === 'chart' && content.data !== undefined && now >= new Date(content.data.staleAt);
}

/** What a tap on the widget opens. */
export function linkOf(content: WidgetContent): string {
  return content.kind === 'chart' ? linkTo('chart', content.chartId) : 'culvert://charts';
}

function staleAt(fetchedAt: string, interval: number | undefined): string {
  const minutes = interval
    ? interval + clamp(interval, LEAST_GRACE_MINUTES, MOST_GRACE_MINUTES)
    : STALE_WITHOUT_BACKGROUND_MINUTES;
  return new Date(Date.parse(fetchedAt) + minutes * 60_000).toISOString();
}

function troubleOf({ query, failure }: Chart): WidgetChart['trouble'] {
  if (!query) return 'queryDeleted';
  if (!failure) return undefined;
  return failure.needsUser ? 'needsUser' : 'failed';
}
