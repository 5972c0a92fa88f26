import type { Domain, Target } from '../marks';
import type { ChartPlot } from '../model';
import { barsOf } from '../plot';
import { bandOf, shiftIn } from './bars';
import { clamp, type Frame } from './frame';

export function targetsOf(plot: ChartPlot, frame: Frame, yDomain: Domain): Target[] {
  const floor = clamp(0, ...yDomain);
  const targets = plot.series.flatMap(({ ink, points }, seriesIndex) =>
    points.map((point) => ({ x: frame.x(point.x), y: frame.y(point.y ?? floor), seriesIndex, ink, point })),
  );
  return plot.type === 'bar' ? movedOntoBars(targets, plot, frame) : targets;
}

function movedOntoBars(targets: Target[], plot: ChartPlot, frame: Frame): Target[] {
  const bars = new Map(barsOf(plot).map((bar) => [bar.point, bar]));
  const band = bandOf(plot, frame.length);
  return targets.map((target) => {
    const x = target.x + shiftIn(band, plot, target.seriesIndex);
    const bar = bars.get(target.point);
    return bar ? { ...target, x, y: frame.y(bar.to), foot: { x, y: frame.y(bar.from) } } : { ...target, x };
  });
}
