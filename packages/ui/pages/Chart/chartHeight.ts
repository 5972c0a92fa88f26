import type { ChartPlot } from '@core/chart/model';

const HEIGHTS = { line: 240, bar: 240, scatter: 260, pie: 200, number: 120 };
const ROW_HEIGHT = 22;

/** Many named bars get the room to lie on their side, a row each, so that none goes without its name. */
export function chartHeight({ type, x }: ChartPlot): number {
  const rows = type === 'bar' && x.kind === 'category' ? x.max - x.min + 1 : 0;
  return Math.max(HEIGHTS[type], rows * ROW_HEIGHT);
}
