import type { SqlColumn } from '@core/ports/sqlClient';
import {
  type ChartDesign,
  type ColumnChoice,
  type ColumnRef,
  canBeY,
  canSplit,
  columnChoices,
  isSameColumn,
  MAX_SERIES,
  takesSeveralSeries,
} from '../design';
import { tidyLabel } from '../text';
import { NoPicture, states } from './words';

export interface ChartColumns {
  x?: ColumnChoice;
  ys: ColumnChoice[];
  split?: ColumnChoice;
}

/** The columns that the design's type uses, as they are in this result. */
export function findColumns(design: ChartDesign, columns: SqlColumn[]): ChartColumns {
  if (design.ys.length === 0) throw new NoPicture(columns.some(canBeY) ? states.noneChosen() : states.noNumbers());
  const choices = columnChoices(columns);

  function find(ref: ColumnRef): ColumnChoice {
    const choice = choices.find((candidate) => isSameColumn(candidate.ref, ref));
    if (!choice) throw new NoPicture(states.columnGone(tidyLabel(ref.name)));
    return { ...choice, label: tidyLabel(choice.label) };
  }

  return {
    x: design.x ? find(design.x) : undefined,
    ys: design.ys.slice(0, takesSeveralSeries(design.type) ? MAX_SERIES : 1).map(find),
    split: design.split && canSplit(design) ? find(design.split) : undefined,
  };
}

export function valuesName({ ys }: ChartColumns): string {
  return ys.map(({ label }) => label).join(', ');
}
