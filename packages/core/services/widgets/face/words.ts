import type { WidgetChart, WidgetContent } from '@core/ports/homeScreen';
import dayjs from 'dayjs';
import { isStale } from '../widgetContent';

export interface Message {
  heading: string;
  hint: string;
}

const MESSAGES = {
  nothingPinned: { heading: 'Nothing pinned', hint: 'Pin a chart in Culvert to show it here.' },
  chartDeleted: { heading: 'Chart deleted', hint: 'Pin a chart in Culvert to show it here.' },
  unreadable: { heading: 'Cannot be read', hint: 'Pin a chart in Culvert to show it here.' },
  noData: { heading: 'No data yet', hint: 'Tap to fetch it.' },
  needsUser: { heading: 'No data yet', hint: 'Open Culvert to refresh.' },
  failed: { heading: 'Refresh failed', hint: 'Tap to see why.' },
  queryDeleted: { heading: 'Query deleted', hint: 'Tap to open the chart.' },
} satisfies Record<string, Message>;

const TROUBLES = { failed: 'Refresh failed', needsUser: 'Open Culvert to refresh', queryDeleted: 'Query deleted' };

/** What a widget says when it has no data to draw. */
export function messageFor(content: WidgetContent): Message {
  return MESSAGES[content.kind === 'chart' ? (content.trouble ?? 'noData') : content.kind];
}

/** Without these, the picture would mislead. */
export function warningsFor(chart: WidgetChart, now: Date): string[] {
  return [
    ...(isStale(chart, now) ? ['Stale'] : []),
    ...(chart.data?.model.notes.flatMap(({ badge }) => badge ?? []) ?? []),
    ...(chart.trouble ? [TROUBLES[chart.trouble]] : []),
  ];
}

/** Longest first. Never "today" or "an hour ago", which would go wrong while the widget stands still. */
export function fetchTimes(fetchedAt: string): string[] {
  const time = dayjs(fetchedAt).format('ddd D MMM, HH:mm');
  return [`Fetched ${time}`, `As of ${time}`, time];
}

/** What a screen reader says. */
export function describeWidget(content: WidgetContent, now: Date): string {
  const title = content.kind === 'chart' ? [content.title] : [];
  if (content.kind !== 'chart' || !content.data) {
    const { heading, hint } = messageFor(content);
    return [...title, heading, hint].join('. ');
  }
  const { model, fetchedAt } = content.data;
  return [...title, ...warningsFor(content, now), fetchTimes(fetchedAt)[0], model.summary].join('. ');
}
