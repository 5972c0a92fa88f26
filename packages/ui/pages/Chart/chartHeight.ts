import type { ChartPlot } from '@core/chart/model';

const HEIGHTS = { line: 240, bar: 240, scatter: 260, pie: 200, number: 120 };
const ROW_HEIGHT = 22;
const TALLEST = 360;

/** Named bars get the room to lie on their side, a row each, as long as they then fit a small screen. */
export function chartHeight({ type, x }: ChartPlot): number {
  const rowsHeight = type === 'bar' && x.kind === 'category' ? (x.max - x.min + 1) * ROW_HEIGHT : 0;
  return rowsHeight > TALLEST ? HEIGHTS[type] : Math.max(HEIGHTS[type], rowsHeight);
}
