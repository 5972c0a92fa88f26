import { least } from 'd3-array';
import type { ChartLayout, Position, Target } from './marks';

/** The point that a touch means. */
export function nearestTarget(layout: ChartLayout, touch: Position): Target | undefined {
  const { targets, touchBy } = layout;
  const distance = (target: Target) => distanceTo(target, touch);
  if (touchBy === 'angle') return sliceTarget(layout, touch);
  if (touchBy === 'distance') return least(targets, distance);
  const offset = (target: Target) => Math.abs(target[touchBy] - touch[touchBy]);
  return least(targets, (a, b) => offset(a) - offset(b) || distance(a) - distance(b));
}

/** A bar is as near as its nearest part. */
function distanceTo({ x, y, foot = { x, y } }: Target, touch: Position): number {
  const beyond = (at: number, from: number, to: number) =>
    Math.max(0, Math.min(from, to) - at, at - Math.max(from, to));
  return Math.hypot(beyond(touch.x, foot.x, x), beyond(touch.y, foot.y, y));
}

function sliceTarget({ area, marks, targets }: ChartLayout, touch: Position): Target | undefined {
  const angle = Math.atan2(touch.x - (area.x + area.width / 2), area.y + area.height / 2 - touch.y);
  const turn = (angle / (2 * Math.PI) + 1) % 1;
  const slice = marks.find((mark) => mark.kind === 'slice' && turn <= mark.end);
  return targets.find(({ ink }) => ink === slice?.ink);
}
