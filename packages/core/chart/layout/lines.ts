import type { DotMark, Mark, Position } from '../marks';
import type { ChartPlot, ChartSeries } from '../model';
import { runsOf } from '../plot';
import { hasValue, thinLine, thinScatter } from '../thin';
import { clamp, type Frame } from './frame';

/** How far a dot may reach past the area. */
export const MAX_DOT_RADIUS = 4;
/** Pixels between points from which a line is drawn at full thickness, and from which each point gets a dot. */
const ROOMY = 3;
const DOTTED = 18;

function dot({ x, y }: Position, radius: number, ink: ChartSeries['ink'], opacity = 1): DotMark {
  return { kind: 'dot', x, y, radius, opacity, ink };
}

export function lineMarks({ type, series }: ChartPlot, frame: Frame, maxShapes: number): Mark[] {
  const limit = Math.min(frame.length, maxShapes / series.length);
  const floor = clamp(frame.y(0), frame.area.y, frame.area.y + frame.area.height);

  // The first series is painted last, so that it lies on top.
  return [...series].reverse().flatMap(({ ink, points }) => {
    const kept = thinLine(points, limit);
    const spacing = frame.length / points.length;
    const thickness = spacing >= ROOMY ? 2 : 1.25;
    const isDotted = type === 'line' && spacing >= DOTTED && 2 * kept.length <= limit;
    const runs = runsOf(kept).map((run) => run.map(({ x, y }) => ({ x: frame.x(x), y: frame.y(y) })));

    const marks: Mark[] = [];
    for (const run of runs) {
      if (run.length > 1 && series.length === 1) marks.push({ kind: 'area', points: closedAt(floor, run), ink });
      if (run.length > 1) marks.push({ kind: 'line', points: run, thickness, ink });
      if (run.length === 1 || isDotted) marks.push(...run.map((point) => dot(point, 1.25 * thickness, ink)));
    }
    const latest = kept.at(-1)?.y === null ? undefined : runs.at(-1)?.at(-1);
    return latest ? [...marks, dot(latest, thickness + 1.5, ink)] : marks;
  });
}

function closedAt(floor: number, run: Position[]): Position[] {
  return [...run, { x: run[run.length - 1].x, y: floor }, { x: run[0].x, y: floor }];
}

export function scatterMarks({ series }: ChartPlot, frame: Frame, maxShapes: number): Mark[] {
  const kept = series.flatMap(({ ink, points }) =>
    thinScatter(points.filter(hasValue), maxShapes / series.length).map(({ x, y }) => ({ x, y, ink })),
  );
  const roomForEach = Math.sqrt((frame.area.width * frame.area.height) / kept.length);
  const radius = clamp(roomForEach / 5, 1.5, MAX_DOT_RADIUS);
  return kept.map(({ x, y, ink }) => dot({ x: frame.x(x), y: frame.y(y) }, radius, ink, 0.75));
}
