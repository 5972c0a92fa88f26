import type { SqlColumn } from '@core/ports/sqlClient';
import { familyOf, isNumeric } from '@core/ports/sqlType';
import { z } from 'zod';

export const CHART_TYPES = ['line', 'bar', 'pie', 'scatter', 'number'] as const;
/** The order of categories. Dates and times always run in time order. */
export const CHART_SORTS = ['query', 'label', 'largest', 'smallest'] as const;
export const NUMBER_STYLES = ['plain', 'compact', 'percent', 'currency'] as const;

/** As many as colour-blind readers can tell apart. */
export const MAX_SERIES = 7;
export const CHART_ROW_LIMIT = 100_000;

/** Names may repeat or be empty, and positions move when the query is edited, so a column is the nth of its name. */
const columnRefSchema = z.object({ name: z.string(), occurrence: z.int().min(0) });

export const numberFormatSchema = z.object({
  /** `percent` reads 0.25 as 25%. */
  style: z.enum(NUMBER_STYLES),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR.'),
});

export const chartDesignSchema = z.object({
  type: z.enum(CHART_TYPES),
  /** Null numbers the rows instead. */
  x: columnRefSchema.nullable(),
  ys: z.array(columnRefSchema).max(MAX_SERIES),
  /** Makes a series of each of its values. See `canSplit`. */
  split: columnRefSchema.nullable(),
  stacked: z.boolean(),
  sort: z.enum(CHART_SORTS),
  format: numberFormatSchema,
});

export type ColumnRef = z.infer<typeof columnRefSchema>;
export type NumberFormat = z.infer<typeof numberFormatSchema>;
export type ChartDesign = z.infer<typeof chartDesignSchema>;
export type ChartType = ChartDesign['type'];

export const DEFAULT_DESIGN: ChartDesign = {
  type: 'bar',
  x: null,
  ys: [],
  split: null,
  stacked: false,
  sort: 'query',
  format: { style: 'plain', currency: 'USD' },
};

/** A pie and a single number draw only the first y column. */
export function takesSeveralSeries(type: ChartType): boolean {
  return type !== 'pie' && type !== 'number';
}

export function canSplit({ type, ys }: Pick<ChartDesign, 'type' | 'ys'>): boolean {
  return takesSeveralSeries(type) && ys.length === 1;
}

export function canStack({ type, ys, split }: ChartDesign): boolean {
  return type === 'bar' && (ys.length > 1 || split !== null);
}

export function isTemporal({ type }: SqlColumn): boolean {
  return ['date', 'time'].includes(familyOf(type));
}

export function canBeX(type: ChartType, column: SqlColumn): boolean {
  return type !== 'scatter' || isNumeric(column.type) || isTemporal(column);
}

export function canBeY({ type }: SqlColumn): boolean {
  return isNumeric(type) || ['bit', 'variant'].includes(familyOf(type));
}

export interface ColumnChoice extends SqlColumn {
  ref: ColumnRef;
  /** Its place in a row. */
  index: number;
  /** Tells it from its namesakes: `id`, `id (2)`, `Column 3`. */
  label: string;
}

export function columnChoices(columns: SqlColumn[]): ColumnChoice[] {
  const seen = new Map<string, number>();
  return columns.map(({ name, type }, index) => {
    const occurrence = seen.get(name) ?? 0;
    seen.set(name, occurrence + 1);
    const numbered = occurrence === 0 ? name : `${name} (${occurrence + 1})`;
    return { name, type, index, ref: { name, occurrence }, label: name === '' ? `Column ${index + 1}` : numbered };
  });
}

export function isSameColumn(first: ColumnRef | null, second: ColumnRef | null): boolean {
  return first?.name === second?.name && first?.occurrence === second?.occurrence;
}
