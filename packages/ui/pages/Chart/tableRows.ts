import { formatExact } from '@core/chart/formatNumber';
import type { ChartPlot, ChartPoint } from '@core/chart/model';
import { placesOf, sharesOf } from '@core/chart/plot';

/** A series that has no row at some x, which is not the same as a NULL there. */
const NO_ROW = '–';

/** Each drawn x with its exact values: one for each series, or for a slice its value and its share. */
export function tableRows(plot: ChartPlot): string[][] {
  const { type, series, format } = plot;
  const cellOf = (point?: ChartPoint) => (point ? formatExact(point.exact, format) : NO_ROW);

  if (type === 'pie') {
    return sharesOf(plot).map((share, at) => [series[at].name, cellOf(series[at].points[0]), share.text]);
  }
  return placesOf(plot).map(({ label, points }) => [label, ...points.map(cellOf)]);
}
