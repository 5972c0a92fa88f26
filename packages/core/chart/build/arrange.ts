import type { SqlColumn } from '@core/ports/sqlClient';
import { isNumeric, type SqlType } from '@core/ports/sqlType';
import { calendarPlace } from '../columnRoles';
import { type ChartDesign, MAX_SERIES } from '../design';
import { MAX_NAMED_BARS, MAX_NUMBERED_BARS } from '../model';
import { numberRepeats } from '../names';
import { compareCategories, otherLabel, unfolded } from './categories';
import { compareValues, type Draft, type Sample, sumByX, sumOf, type XAxis } from './track';
import { notes } from './words';

interface Category {
  /** One for each series that has a row in it. */
  samples: Sample[];
  total: number;
  size: number;
  hasValue: boolean;
}

function isRanked({ sort }: ChartDesign): boolean {
  return sort === 'largest' || sort === 'smallest';
}

export function hasLatest(design: ChartDesign, { kind, holdsPeriods = false }: XAxis): boolean {
  if (design.type === 'scatter') return false;
  return kind !== 'category' || (!isRanked(design) && (design.type !== 'bar' || holdsPeriods));
}

/** Unless they are ranked by value, bars of periods never fold. Only those with a year are put in order. */
export function arrangementOf(design: ChartDesign, axis: XAxis, x?: SqlColumn): Arrangement {
  const type = x?.type;
  const countsPeriods = axis.namesPeriods && !isRanked(design);
  const inTimeOrder = axis.holdsPeriods && !isRanked(design);
  const order = { sort: inTimeOrder ? 'label' : design.sort, type };
  if (design.type === 'pie') return { ...order, places: MAX_SERIES };
  if (design.type !== 'bar' || inTimeOrder || countsPeriods) return { ...order, places: Number.POSITIVE_INFINITY };
  return { ...order, places: !type || isNumeric(type) ? MAX_NUMBERED_BARS : MAX_NAMED_BARS };
}

export interface Arrangement {
  sort: ChartDesign['sort'];
  /** Of the x column, if there is one. */
  type?: SqlType;
  /** Past this many, the smallest fold into Other, which goes last. */
  places: number;
}

/** Sorts and folds the categories, and numbers them anew from 0. */
export function arrangeCategories(draft: Draft, { sort, type, places }: Arrangement): Draft {
  const categories = categoriesOf(draft);
  const sizes = categories.map(({ size }) => size);
  const kept = unfolded(sizes, places)
    .map((index) => categories[index])
    .sort(comparing(categories, sort, type));
  const folded = categories.length - kept.length;
  const otherAt = kept.length;

  const newPlaces = new Map(kept.map(({ samples }, place) => [samples[0].x, place]));
  const move = ({ x, cell, y, exact }: Sample): Sample => ({ x: newPlaces.get(x) ?? otherAt, cell, y, exact });
  const tracks = draft.tracks.map((track) => ({ ...track, samples: sumByX(track.samples.map(move), draft.axis) }));
  const nameOf = ({ samples }: Category) => draft.axis.label(samples[0]);
  // A line may have 100,000 names, of which only the few that are kept need a label.
  const names = numberRepeats(kept.slice(0, MAX_NUMBERED_BARS).map(nameOf));
  const label = ({ x }: Sample) => (x === otherAt ? otherLabel(folded) : (names[x] ?? nameOf(kept[x])));
  if (folded === 0) return { ...draft, tracks, axis: { ...draft.axis, label } };
  return {
    tracks,
    axis: { ...draft.axis, label, otherAt },
    notes: [...draft.notes, notes.folded(folded, 'categories')],
  };
}

function categoriesOf({ tracks }: Draft): Category[] {
  const categories: Category[] = [];
  for (const { samples } of tracks) {
    for (const sample of samples) {
      categories[sample.x] ??= { samples: [], total: 0, size: 0, hasValue: false };
      const category = categories[sample.x];
      category.samples.push(sample);
      if (sample.y === null) continue;
      category.total += sample.y;
      category.size += Math.abs(sample.y);
      category.hasValue = true;
    }
  }
  return Object.values(categories);
}

function comparing(
  categories: Category[],
  sort: Arrangement['sort'],
  type?: SqlType,
): (a: Category, b: Category) => number {
  const nullsLast = (a: Category, b: Category) => Number(b.hasValue) - Number(a.hasValue);
  const byTotal = (a: Category, b: Category) => a.total - b.total || compareValues(sumOf(a.samples), sumOf(b.samples));
  if (sort === 'largest') return (a, b) => nullsLast(a, b) || byTotal(b, a);
  if (sort === 'smallest') return (a, b) => nullsLast(a, b) || byTotal(a, b);
  const inCalendar = ({ samples }: Category) => calendarPlace(samples[0].cell);
  if (
    sort === 'label' &&
    categories.every((category) => inCalendar(category) >= 0 || category.samples[0].cell === null)
  ) {
    return (a, b) => inCalendar(a) - inCalendar(b);
  }
  if (sort === 'label' && type) return (a, b) => compareCategories(a.samples[0].cell, b.samples[0].cell, type);
  return (a, b) => a.samples[0].x - b.samples[0].x;
}
