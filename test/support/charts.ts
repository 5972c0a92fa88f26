import { buildModel, type ChartInput } from '@core/chart/buildModel';
import { type ChartDesign, DEFAULT_DESIGN } from '@core/chart/design';
import type { ChartModel, ChartPlot } from '@core/chart/model';
import type { SqlRow } from '@core/ports/sqlClient';
import { parseSqlType } from '@core/ports/values/parseSqlType';

/** Each column's name and its type as T-SQL declares it. */
type Declarations = Record<string, string>;
type Options = Partial<ChartDesign & Pick<ChartInput, 'truncated' | 'incomplete'>>;

export const columnRef = (name: string, occurrence = 0) => ({ name, occurrence });

export function columnsOf(declarations: Declarations) {
  return Object.entries(declarations).map(([name, declaration]) => {
    const type = parseSqlType(declaration);
    if (!type) throw new Error(`${declaration} is not a type.`);
    return { name, type };
  });
}

/** Unless the options say otherwise, x is the first column, and the others but the split column are the ys. */
export function modelOf(declarations: Declarations, rows: SqlRow[], options: Options = {}) {
  const { truncated = false, incomplete, ...design } = options;
  const [x, ...others] = Object.keys(declarations).map((name) => columnRef(name));
  const ys = others.filter(({ name }) => name !== design.split?.name);
  return buildModel(
    { ...DEFAULT_DESIGN, x, ys, ...design },
    { columns: columnsOf(declarations), rows, truncated, incomplete },
  );
}

export function plotOf(declarations: Declarations, rows: SqlRow[], options?: Options) {
  const model = modelOf(declarations, rows, options);
  if (model.kind === 'state') throw new Error(`There is no plot: ${model.message}`);
  return model;
}

/** The date that many days after 1 January 2026. */
export function dayAt(offset: number) {
  return new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);
}

/** A row for each of `count` days from then on. */
export function dailyRows(count: number, valueAt: (index: number) => string | null): SqlRow[] {
  return Array.from({ length: count }, (_, index) => [dayAt(index), valueAt(index)]);
}

/** Rows from `Mon, 40; Tue, NULL`. */
export function rowsFrom(text: string): SqlRow[] {
  return text.split('; ').map((row) => row.split(', ').map((cell) => (cell === 'NULL' ? null : cell)));
}

/** A series' points as `Mon: 40`. */
export function pointsOf({ series }: ChartPlot, seriesIndex = 0) {
  return series[seriesIndex].points.map(({ label, exact }) => `${label}: ${exact}`);
}

export const noteTexts = ({ notes }: ChartModel) => notes.map(({ text }) => text);
