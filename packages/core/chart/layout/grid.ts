import type { Box, RectMark } from '../marks';
import type { ChartPlot } from '../model';

export function gridLine(plot: ChartPlot, at: number, box: Box): RectMark {
  return { kind: 'rect', ...box, radius: 0, ink: at === 0 && plot.y.origin === '0' ? 'axis' : 'grid' };
}
