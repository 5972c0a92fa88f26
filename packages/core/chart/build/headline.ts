import { greatest, groups } from 'd3-array';
import type { ChartDesign, NumberFormat } from '../design';
import { Exact, subtractExactly } from '../exact';
import { formatRounded, formatShort, PERCENT } from '../formatNumber';
import type { ChartChange, ChartHeadline } from '../model';
import { hasValue } from '../thin';
import { compareValues, countSamples, type Sample, sumOf, type Track, type XAxis } from './track';

const SMALLEST_RATIO = 0.0001;

interface Lead {
  label: string;
  exact: string | null;
  change?: ChartChange;
  at?: number;
}

type Axis = Pick<XAxis, 'kind' | 'name' | 'otherAt' | 'label'>;

/** What a headline is read from. */
export interface Subject extends Pick<ChartDesign, 'type' | 'stacked' | 'format'> {
  axis: Axis;
  tracks: Track[];
  /** Without an x column, rows are numbered. */
  hasX: boolean;
  hasLatest: boolean;
  /** The result lacks rows. */
  isPartial: boolean;
  /** The legend has turned some tracks off. */
  hasHidden?: boolean;
}

const labelled = (...parts: string[]) => parts.filter(Boolean).join(' · ');

/**
 * The one value that stands for a chart: the latest where x runs in order, a pie's total, and otherwise the highest.
 * A partial result shows no change, since the rows that it lacks may belong to either side of it.
 */
export function headlineOf(subject: Subject): ChartHeadline {
  const { label, exact, change, at } = leadOf(subject);
  if (exact === null) return { label, at, text: 'NULL', short: 'NULL' };
  const headline = { label, at, text: formatRounded(exact, subject.format), short: formatShort(exact, subject.format) };
  return change && !subject.isPartial ? { ...headline, change } : headline;
}

function leadOf(subject: Subject): Lead {
  const { type, axis, tracks, hasX, hasLatest, isPartial, hasHidden } = subject;
  const total = `${isPartial ? 'Partial total' : 'Total'}${hasHidden ? ' of those shown' : ''}`;
  const allSamples = () => tracks.flatMap(({ samples }) => samples);
  if (type === 'pie') return { label: total, exact: sumOf(allSamples()).exact };

  const first = tracks.find(({ samples }) => samples.some(hasValue)) ?? tracks[0];
  if (countSamples(tracks) === 1) {
    const [only] = first.samples;
    return { label: hasX && !hasHidden ? placeName(only, axis) : first.name, exact: only.exact };
  }
  if (subject.stacked && tracks.length > 1) {
    if (hasLatest) return latest(total, tracks, subject);
    return highest([{ name: total, samples: stacksOf(allSamples()).map(sumOf) }], axis, false);
  }
  const namesTrack = tracks.length > 1 || hasHidden === true;
  return hasLatest ? latest(namesTrack ? first.name : '', [first], subject) : highest(tracks, axis, namesTrack);
}

/** The samples that share each x, in order of x. */
function stacksOf(samples: Sample[]): Sample[][] {
  return groups(samples, ({ x }) => x)
    .sort(([a], [b]) => a - b)
    .map(([, stack]) => stack);
}

/** Other is many categories, so it is not a candidate. */
function highest(tracks: Omit<Track, 'ink'>[], axis: Axis, namesTrack: boolean): Lead {
  const tops = tracks.flatMap(({ name, samples }) => {
    const sample = greatest(
      samples.filter(({ x, y }) => y !== null && x !== axis.otherAt),
      compareValues,
    );
    return sample ? [{ name, sample }] : [];
  });
  const top = greatest(tops, (a, b) => compareValues(a.sample, b.sample));
  if (!top) return { label: 'Highest', exact: null };
  return {
    label: labelled('Highest', namesTrack ? top.name : '', placeName(top.sample, axis)),
    exact: top.sample.exact,
  };
}

/** A bare number beside the value would read as a second value. */
function placeName(sample: Sample, axis: Axis): string {
  return axis.kind === 'number' && sample.cell !== null ? `${axis.name} ${axis.label(sample)}` : axis.label(sample);
}

function latest(name: string, parts: Track[], { axis, hasX, format }: Subject): Lead {
  const ends = parts.map(({ samples }) => samples.slice(-3));
  const stacks = parts.length > 1 ? stacksOf(ends.flat()) : ends[0].map((sample) => [sample]);
  // The NULL category has no place in time.
  const timed = hasX && stacks.length > 1 ? stacks.filter(([{ cell }]) => cell !== null) : stacks;
  const lastTwo = timed.slice(-2).reverse();
  const [now, before] = lastTwo.map(sumOf);
  const lead = { label: labelled(name, placeName(now, axis)), exact: now.exact, at: now.x };
  // A NULL anywhere in either stack would pass for a fall or a rise.
  if (!now.exact || !before?.exact || !lastTwo.flat().every(hasValue)) return lead;
  return { ...lead, change: { ...changeBetween(before.exact, now.exact, format), since: placeName(before, axis) } };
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
