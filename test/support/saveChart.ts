import { type ChartDesign, DEFAULT_DESIGN } from '@core/chart/design';
import type { Chart } from '@core/services/charts/chart';
import type { Services } from '@core/services/createServices';

/** Saves a query and a chart of it: unless told otherwise, a bar for each row of its column `n`. */
export async function saveChart(
  { queries, charts }: Pick<Services, 'queries' | 'charts'>,
  connectionId: string | undefined,
  sql: string,
  { title = 'Sales', design }: { title?: string; design?: Partial<ChartDesign> } = {},
) {
  const query = await queries.save({ title, sql, connectionId });
  return charts.save({
    title,
    queryId: query.id,
    design: { ...DEFAULT_DESIGN, ys: [{ name: 'n', occurrence: 0 }], ...design },
  });
}

/** The exact values that a chart draws, or undefined if it draws none. */
export function valuesOf({ data }: Chart) {
  if (data?.model.kind !== 'plot') return undefined;
  return data.model.series.flatMap(({ points }) => points.map(({ exact }) => exact));
}
