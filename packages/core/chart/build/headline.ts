import { greatest, groups } from 'd3-array';
import type { ChartDesign, NumberFormat } from '../design';
import { Exact, subtractExactly } from '../exact';
import { formatRounded, formatShort, PERCENT } from '../formatNumber';
import type { ChartChange, ChartHeadline } from '../model';
import { hasValue } from '../thin';
import { compareValues, type Draft, type Sample, sumOf, type Track, type XAxis } from './track';

const SMALLEST_RATIO = 0.0001;

interface Lead {
  label: string;
  exact: string | null;
  change?: ChartChange;
}

const labelled = (...parts: string[]) => parts.filter(Boolean).join(' · ');

/**
 * The one value that stands for a chart: the latest where x runs in order, a pie's total, and otherwise the highest.
 * A partial result shows no change, since the rows that it lacks may belong to either side of it.
 */
export function headlineOf(design: ChartDesign, draft: Draft, isPartial: boolean): ChartHeadline {
  const { label, exact, change } = leadOf(design, draft, isPartial);
  if (exact === null) return { label, text: 'NULL', short: 'NULL' };
  const headline = { label, text: formatRounded(exact, design.format), short: formatShort(exact, design.format) };
  return change && !isPartial ? { ...headline, change } : headline;
}

function leadOf({ type, stacked, sort, format, x }: ChartDesign, { axis, tracks }: Draft, isPartial: boolean): Lead {
  const total = isPartial ? 'Partial total' : 'Total';
  if (type === 'pie') return { label: total, exact: sumOf(tracks.flatMap(({ samples }) => samples)).exact };

  const lead = tracks.find(({ samples }) => samples.some(hasValue)) ?? tracks[0];
  if (!x && lead.samples.length === 1 && !stacked) return { label: lead.name, exact: lead.samples[0].exact };

  const seriesName = tracks.length > 1 ? lead.name : '';
  const [name, parts] = stacked ? [total, tracks] : [seriesName, [lead]];
  const isRanked = type === 'bar' || sort === 'largest' || sort === 'smallest';
  const hasNoLatest = type === 'scatter' || (axis.kind === 'category' && isRanked);
  return hasNoLatest ? highest(name, parts, axis) : latest(name, parts, axis, format);
}

/** The samples that share each x, in order of x. */
function stacksOf(samples: Sample[]): Sample[][] {
  return groups(samples, ({ x }) => x)
    .sort(([a], [b]) => a - b)
    .map(([, stack]) => stack);
}

function highest(name: string, parts: Track[], axis: XAxis): Lead {
  const all = parts.length > 1 ? stacksOf(parts.flatMap(({ samples }) => samples)).map(sumOf) : parts[0].samples;
  const named = all.filter((sample) => hasValue(sample) && sample.x !== axis.otherAt);
  const top = greatest(named, compareValues) ?? all[all.length - 1];
  return { label: labelled(`Highest ${name}`.trim(), axis.label(top)), exact: top.exact };
}

function latest(name: string, parts: Track[], axis: XAxis, format: NumberFormat): Lead {
  const ends = parts.map(({ samples }) => samples.slice(-2));
  const stacks = parts.length > 1 ? stacksOf(ends.flat()) : ends[0].map((sample) => [sample]);
  const lastTwo = stacks.slice(-2).reverse();
  const [now, before] = lastTwo.map(sumOf);
  const lead = { label: labelled(name, axis.label(now)), exact: now.exact };
  // A NULL anywhere in either stack would pass for a fall or a rise.
  if (!now.exact || !before?.exact || !lastTwo.flat().every(hasValue)) return lead;
  return { ...lead, change: { ...changeBetween(before.exact, now.exact, format), since: axis.label(before) } };
}

function changeBetween(before: string, now: string, format: NumberFormat): Omit<ChartChange, 'since'> {
  const difference = subtractExactly(now, before);
  const sign = Exact.sign(difference);
  const plus = sign > 0 ? '+' : '';
  const text = plus + formatRounded(difference, format).replace('%', ' pp');
  if (sign === 0) return { direction: 'flat', text };

  const direction = sign > 0 ? 'up' : 'down';
  if (format.style === 'percent' || Exact.sign(before) <= 0 || Exact.sign(now) < 0) return { direction, text };
  const ratio = Exact.div(difference, before);
  if (ratio.abs().lessThan(SMALLEST_RATIO)) return { direction, text };
  return { direction, text, percent: plus + formatShort(ratio, PERCENT, ratio.abs().lessThan(0.1) ? 2 : 3) };
}
