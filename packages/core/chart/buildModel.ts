import type { ResultSet } from '@core/results/resultSet';
import { arrangeCategories, arrangementOf, hasLatest } from './build/arrange';
import { findColumns, valuesName } from './build/findColumns';
import { finishPlot } from './build/finishPlot';
import { headlineOf } from './build/headline';
import { readRows } from './build/readRows';
import { cutSlices } from './build/slices';
import { NoPicture, notes, states } from './build/words';
import { type ChartDesign, canStack } from './design';
import type { ChartModel, ChartNote, ChartPlot } from './model';

export interface ChartInput extends ResultSet {
  /** The reply broke off before the set was over. */
  incomplete?: boolean;
}

/** The one model of a result, from which the app and the widgets draw. Data that cannot be drawn gets words. */
export function buildModel(design: ChartDesign, input: ChartInput): ChartModel {
  const warnings: ChartNote[] = [];
  if (input.truncated) warnings.push(notes.truncated(input.rows.length));
  if (input.incomplete) warnings.push(notes.incomplete(input.rows.length));
  try {
    return buildPlot(inEffect(design), input, warnings);
  } catch (error) {
    if (!(error instanceof NoPicture)) throw error;
    const summary = [error.wording.message, ...warnings.map(({ text }) => text)].join(' ');
    return { kind: 'state', ...error.wording, notes: warnings, summary };
  }
}

/** A design remembers options that its present type does not use. */
function inEffect(design: ChartDesign): ChartDesign {
  return {
    ...design,
    stacked: design.stacked && canStack(design),
    sort: design.type === 'number' ? 'query' : design.sort,
  };
}

function buildPlot(design: ChartDesign, input: ChartInput, warnings: ChartNote[]): ChartPlot {
  const columns = findColumns(design, input.columns);
  if (input.rows.length === 0) throw new NoPicture(warnings.length > 0 ? states.stoppedEarly() : states.empty());

  let draft = readRows(design.type, columns, input.rows);
  const arrangement = arrangementOf(design, draft.axis, columns.x);
  if (design.type === 'pie') draft = cutSlices(draft, arrangement);
  else if (draft.axis.kind === 'category') draft = arrangeCategories(draft, arrangement);
  const headline = headlineOf({
    ...design,
    ...draft,
    hasX: design.x !== null,
    hasLatest: hasLatest(design, draft.axis),
    isPartial: warnings.length > 0,
  });
  return finishPlot(design, { ...draft, notes: [...warnings, ...draft.notes] }, valuesName(columns), headline);
}
