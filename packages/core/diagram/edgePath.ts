import { pairs } from 'd3-array';
import { columnMiddle } from './boxes';
import type { Box, Edge, Point } from './model';

/** The straight piece at each end, which holds the crow's foot or the bar. */
const STUB = 12;
const MARK = 5;
const LEAST_BEND = 28;

type Side = -1 | 1;
const LEFT = -1;
const RIGHT = 1;

/** Facing sides. Tables above one another, and a table that refers to itself, are joined by a loop at the right. */
function sidesOf(from: Box, to: Box): [Side, Side] {
  if (to.x + to.width + 2 * STUB < from.x) return [LEFT, RIGHT];
  if (from.x + from.width + 2 * STUB < to.x) return [RIGHT, LEFT];
  return [RIGHT, RIGHT];
}

function endAt(box: Box, column: number, side: Side) {
  const x = side === LEFT ? box.x : box.x + box.width;
  const y = box.y + columnMiddle(column);
  return { x, y, tip: { x: x + side * STUB, y } };
}

/** SVG path data from a crow's foot at the referencing column to a bar at the referenced one. */
export function edgePath(edge: Edge, from: Box, to: Box): string {
  const [fromSide, toSide] = sidesOf(from, to);
  const many = endAt(from, edge.from.column, fromSide);
  const one = endAt(to, edge.to.column, toSide);

  function curve(start: Point, end: Point): string {
    const bendX = fromSide === toSide ? Math.max(start.x, end.x) + LEAST_BEND : (start.x + end.x) / 2;
    return `C${bendX} ${start.y} ${bendX} ${end.y} ${end.x} ${end.y}`;
  }

  const crowsFoot = `M${many.x} ${many.y - MARK}L${many.tip.x} ${many.y}L${many.x} ${many.y + MARK}`;
  const line = `M${many.x} ${many.y}H${many.tip.x}${pairs([many.tip, ...edge.via, one.tip], curve).join('')}H${one.x}`;
  const bar = `M${(one.x + one.tip.x) / 2} ${one.y - MARK}v${2 * MARK}`;
  return crowsFoot + line + bar;
}
