import { greatest, groups } from 'd3-array';
import type { ChartDesign, NumberFormat } from '../design';
import { Exact, subtractExactly } from '../exact';
import { formatRounded, formatShort, PERCENT } from '../formatNumber';
import type { ChartChange, ChartHeadline } from '../model';
import { hasValue } from '../thin';
import { isRanked } from './arrange';
import { compareValues, countSamples, type Draft, type Sample, sumOf, type Track, type XAxis } from './track';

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

function leadOf(design: ChartDesign, { axis, tracks }: Draft, isPartial: boolean): Lead {
  const total = isPartial ? 'Partial total' : 'Total';
  if (design.type === 'pie') return { label: total, exact: sumOf(tracks.flatMap(({ samples }) => samples)).exact };

  const first = tracks.find(({ samples }) => samples.some(hasValue)) ?? tracks[0];
  if (countSamples(tracks) === 1) {
    const [only] = first.samples;
    return { label: design.x ? placeName(only, axis) : first.name, exact: only.exact };
  }
  if (!hasLatest(design, axis)) {
    if (!design.stacked) return highest(tracks, axis);
    return highest([{ name: total, samples: stacksOf(tracks.flatMap(({ samples }) => samples)).map(sumOf) }], axis);
  }
  if (design.stacked) return latest(total, tracks, axis, design);
  return latest(tracks.length > 1 ? first.name : '', [first], axis, design);
}

function hasLatest(design: ChartDesign, { kind, holdsPeriods = false }: XAxis): boolean {
  if (design.type === 'scatter') return false;
  return kind !== 'category' || (!isRanked(design) && (design.type !== 'bar' || holdsPeriods));
}

/** The samples that share each x, in order of x. */
function stacksOf(samples: Sample[]): Sample[][] {
  return groups(samples, ({ x }) => x)
    .sort(([a], [b]) => a - b)
    .map(([, stack]) => stack);
}

/** Other is many categories, so it is not a candidate. */
function highest(tracks: Omit<Track, 'ink'>[], axis: XAxis): Lead {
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
    label: labelled('Highest', tracks.length > 1 ? top.name : '', placeName(top.sample, axis)),
    exact: top.sample.exact,
  };
}

/** A bare number beside the value would read as a second value. */
function placeName(sample: Sample, axis: XAxis): string {
  return axis.kind === 'number' && sample.cell !== null ? `${axis.name} ${axis.label(sample)}` : axis.label(sample);
}

function latest(name: string, parts: Track[], axis: XAxis, { x, format }: ChartDesign): Lead {
  const ends = parts.map(({ samples }) => samples.slice(-3));
  const stacks = parts.length > 1 ? stacksOf(ends.flat()) : ends[0].map((sample) => [sample]);
  // The NULL category has no place in time.
  const timed = x && stacks.length > 1 ? stacks.filter(([{ cell }]) => cell !== null) : stacks;
  const lastTwo = timed.slice(-2).reverse();
  const [now, before] = lastTwo.map(sumOf);
  const lead = { label: labelled(name, placeName(now, axis)), exact: now.exact };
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
