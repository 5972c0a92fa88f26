import { greatest, least } from 'd3-array';
import type { ChartType } from '../design';
import { formatRounded } from '../formatNumber';
import type { ChartChange, ChartHeadline, ChartPlot, ChartPoint, ChartSeries } from '../model';
import { placesOf, sharesOf } from '../plot';
import { hasValue } from '../thin';

type Plot = Omit<ChartPlot, 'summary'>;

const TYPE_NAMES: Record<ChartType, string> = {
  line: 'Line chart',
  bar: 'Bar chart',
  pie: 'Pie chart',
  scatter: 'Scatter chart',
  number: 'Latest value',
};

export function summaryOf(plot: Plot): string {
  const details = plot.type === 'pie' ? sliceSentences(plot) : plot.series.map((series) => rangeSentence(series, plot));
  const sentences = [subjectSentence(plot), headlineSentence(plot.headline), ...details];
  return [...sentences, ...plot.notes.map(({ text }) => text)].filter(Boolean).join(' ');
}

function subjectSentence(plot: Plot): string {
  const subject = `${plot.stacked ? 'Stacked bar chart' : TYPE_NAMES[plot.type]} of ${plot.y.name}`;
  const places = placesOf(plot);
  if (places.length === 1) return `${subject}.`;
  const span = plot.x.kind === 'category' ? '' : `, from ${places[0].label} to ${places[places.length - 1].label}`;
  return `${subject} by ${plot.x.name}${span}.`;
}

function headlineSentence({ label, text, change }: ChartHeadline): string {
  return `${label.replaceAll(' · ', ', ')}: ${text}${change ? `, ${changePhrase(change)}` : ''}.`;
}

function changePhrase({ direction, text, since }: ChartChange): string {
  return direction === 'flat' ? `unchanged since ${since}` : `${direction} ${text.slice(1)} since ${since}`;
}

function sliceSentences(plot: Plot): string[] {
  const shares = sharesOf(plot);
  return plot.series.map(({ name, points }, at) => `${name}: ${spoken(points[0], plot)}, ${shares[at].text}.`);
}

function rangeSentence({ name, points }: ChartSeries, plot: Plot): string {
  const valued = points.filter(hasValue);
  const [low, high] = [least(valued, ({ y }) => y), greatest(valued, ({ y }) => y)];
  if (!low || !high) return `${name} has no values.`;
  if (points.length === 1 && plot.series.length === 1) return '';
  const gaps = valued.length < points.length ? ', with gaps' : '';
  if (low === high) return `${name} is ${spoken(low, plot)}${gaps}.`;
  return `${name} ranges from ${spoken(low, plot)} (${low.label}) to ${spoken(high, plot)} (${high.label})${gaps}.`;
}

function spoken({ exact }: ChartPoint, { format }: Plot): string {
  return exact === null ? 'NULL' : formatRounded(exact, format);
}
