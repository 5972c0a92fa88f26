import { formatCount } from '@core/values/formatCount';
import type { ChartNote, ChartState } from '../model';

type Wording = Pick<ChartState, 'reason' | 'message' | 'hint' | 'offer'>;

/** Ends modelling early, for words in place of a picture. */
export class NoPicture extends Error {
  readonly wording: Wording;

  constructor(wording: Wording) {
    super(wording.message);
    this.wording = wording;
  }
}

function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export const states = {
  noNumbers: () => ({
    reason: 'noColumn',
    message: 'This result has no numbers to chart.',
    hint: 'Add a number to the query, such as COUNT(*).',
  }),
  noneChosen: () => ({ reason: 'noColumn', message: 'No values are chosen.', hint: 'Choose a column of numbers.' }),
  columnGone: (name: string) => ({
    reason: 'columnGone',
    message: `The query no longer returns ${name ? `the column “${name}”` : 'a column that had no name'}.`,
    hint: 'Edit the chart and choose another column.',
  }),
  empty: () => ({
    reason: 'empty',
    message: 'The query returned no rows.',
    hint: 'Refresh later, or check its filters.',
  }),
  stoppedEarly: () => ({ reason: 'empty', message: 'The query stopped before its first row.', hint: 'Run it again.' }),
  allNull: (name: string) => ({
    reason: 'allNull',
    message: `There is only NULL to draw for “${name}”.`,
    hint: 'Choose another column, or check the query’s joins.',
  }),
  unusable: (name: string, problem: string) => ({
    reason: 'unusable',
    message: `“${name}” holds a value that is ${problem}.`,
    hint: 'Choose another column, or convert it in the query.',
  }),
  mixedSigns: () => ({
    reason: 'mixedSigns',
    message: 'A pie cannot show positive and negative values together.',
    hint: 'They are not parts of one whole. Bars show both.',
    offer: 'bar',
  }),
  allZero: () => ({
    reason: 'allZero',
    message: 'Every value is zero, so the pie has no slices.',
    hint: 'Bars can show zeros.',
    offer: 'bar',
  }),
} satisfies Record<string, (...details: string[]) => Wording>;

export const notes = {
  truncated: (rows: number) => ({
    kind: 'truncated',
    text: `Truncated: the chart has only the first ${counted(rows, 'row')} of the result.`,
    badge: 'Truncated',
  }),
  incomplete: (rows: number) => ({
    kind: 'incomplete',
    text: `Incomplete: the query stopped after ${counted(rows, 'row')}.`,
    badge: 'Incomplete',
  }),
  summed: (name: string) => ({ kind: 'summed', text: `Rows with the same ${name} were summed.` }),
  folded: (count: number, things: string) => ({
    kind: 'folded',
    text: `The ${formatCount(count)} smallest ${things} are folded into “Other”.`,
  }),
  largestOnly: (kept: number, total: number) => ({
    kind: 'leftOut',
    text: `Only the ${kept} largest of ${formatCount(total)} series are drawn.`,
    badge: `Top ${kept}`,
  }),
  thinned: (kept: number, total: number, keeping: string) => ({
    kind: 'thinned',
    text: `Thinned to ${formatCount(kept)} of ${formatCount(total)} points, keeping ${keeping}.`,
  }),
  leftOut: (count: number, thing: string, name: string) => ({
    kind: 'leftOut',
    text: `Not drawn: ${counted(count, thing)} whose ${name} is NULL.`,
  }),
  offsets: (offset: string) => ({
    kind: 'offsets',
    text: `The times have different offsets. The axis is in UTC${offset}.`,
  }),
  origin: (name: string, origin: string) => ({
    kind: 'origin',
    text: `The axis of ${name} shows the distance from ${origin}.`,
  }),
  hidden: (names: string[]) => ({ kind: 'hidden', text: `Hidden: ${names.join(', ')}.` }),
  negative: () => ({ kind: 'negative', text: 'The values are negative. Slices show their sizes.' }),
} satisfies Record<string, (...details: never[]) => ChartNote>;
