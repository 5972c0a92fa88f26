import { buildModel } from '@core/chart/buildModel';
import {
  type ChartDesign,
  type ChartType,
  type ColumnRef,
  columnChoices,
  DEFAULT_DESIGN,
  isSameColumn,
} from '@core/chart/design';
import { proposeDesign, withType } from '@core/chart/proposeDesign';
import { type Chart, type ChartRows, type ChartSource, isWhole } from '@core/services/charts/chart';
import type { Query } from '@core/services/queries/savedQuery';
import { useChartRows } from '@ui/service/charts';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface BuilderStart {
  source: ChartSource;
  /** Absent while the SQL is not saved as a query. */
  query?: Query;
  saved?: Chart;
  /** The editor's rows. If its row limit cut them short, they stand in until the rest has been read. */
  givenRows?: ChartRows;
}

export type Draft = ReturnType<typeof useDraft>;

/** The chart as it stands in the builder: what the user has chosen, over what was saved or proposed. */
export function useDraft({ source, query, saved, givenRows }: BuilderStart) {
  const { t } = useTranslation();
  const [chosenDesign, setChosenDesign] = useState<ChartDesign>();
  const [typedTitle, setTitle] = useState<string>();

  const needsRows = source.isSeen && !(givenRows && isWhole(givenRows.set));
  const reading = useChartRows(needsRows ? source : undefined, saved?.id);
  const rows = reading.data ?? givenRows;
  const set = rows?.set;
  const columns = columnChoices(set?.columns ?? saved?.columns ?? []);

  const proposal = useMemo(() => (set ? proposeDesign(set) : DEFAULT_DESIGN), [set]);
  const design = chosenDesign ?? saved?.design ?? proposal;

  // Modelling many rows takes a while, so a control shows its new choice first, and typing never sets it off.
  const drawnDesign = useDeferredValue(chosenDesign) ?? saved?.design ?? proposal;
  const built = useMemo(() => set && buildModel(drawnDesign, set), [drawnDesign, set]);

  function suggestTitle(): string {
    const labelOf = (ref: ColumnRef | null) => columns.find((column) => isSameColumn(column.ref, ref))?.label;
    const [x, y] = [labelOf(design.x), labelOf(design.ys[0])];
    return x && y ? t('charts.yByX', { x, y }) : (y ?? t('charts.chart'));
  }

  return {
    reading,
    rows,
    columns,
    design,
    model: built ?? (chosenDesign ? undefined : saved?.data?.model),
    title: typedTitle ?? saved?.title ?? query?.title ?? suggestTitle(),
    hasChanges: chosenDesign !== undefined || typedTitle !== undefined,
    setTitle,
    change: (changes: Partial<ChartDesign>) => setChosenDesign({ ...design, ...changes }),
    changeType: (type: ChartType) => setChosenDesign(withType(design, type, { columns, rows: [] })),
  };
}
