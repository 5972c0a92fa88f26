import type { Box, Domain, RectMark, Target } from '../marks';
import type { ChartPlot } from '../model';
import { barsOf } from '../plot';
import { clamp, type Frame } from './frame';

export function gridLine(plot: ChartPlot, at: number, box: Box): RectMark {
  return { kind: 'rect', ...box, radius: 0, ink: at === 0 && plot.y.origin === '0' ? 'axis' : 'grid' };
}

export function targetsOf(plot: ChartPlot, frame: Frame, yDomain: Domain): Target[] {
  const stackTops = new Map(plot.stacked ? barsOf(plot).map(({ point, to }) => [point, to]) : []);
  return plot.series.flatMap(({ ink, points }, seriesIndex) =>
    points.map((point) => {
      const y = stackTops.get(point) ?? point.y ?? clamp(0, ...yDomain);
      return { x: frame.x(point.x), y: frame.y(y), seriesIndex, ink, point };
    }),
  );
}
