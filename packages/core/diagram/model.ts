import { extent, max, sort } from 'd3-array';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export interface DiagramColumn {
  name: string;
  type: string;
  /** The primary, foreign and unique keys that it is part of. */
  keys: ('PK' | 'FK' | 'UK')[];
}

export interface DiagramTable {
  id: string;
  /** With its schema. */
  title: string;
  columns: DiagramColumn[];
}

/** A table, and the position in it of a key's first column. */
export interface KeyEnd {
  table: string;
  column: number;
}

export interface Relation {
  id: string;
  from: KeyEnd;
  /** The referenced end. */
  to: KeyEnd;
}

/** Tables, and the foreign keys that have both ends among them. */
export interface Entities {
  tables: DiagramTable[];
  relations: Relation[];
}

export interface Box extends DiagramTable, Rectangle {
  /** A table that was moved lies above those moved before it. */
  level?: number;
}

export interface Edge extends Relation {
  /** Leads it around the tables between its ends, from the referencing end on. */
  via: Point[];
}

export interface Diagram {
  boxes: Record<string, Box>;
  edges: Edge[];
}

const MARGIN = 48;

/** What holds the whole diagram, with room for the edges that loop out of a table's side. */
export function boundsOf({ boxes, edges }: Diagram): Rectangle {
  const corners = Object.values(boxes).flatMap((box) => [box, { x: box.x + box.width, y: box.y + box.height }]);
  const points = [...corners, ...edges.flatMap(({ via }) => via)];
  const [left = 0, right = 0] = extent(points, ({ x }) => x);
  const [top = 0, bottom = 0] = extent(points, ({ y }) => y);
  return { x: left - MARGIN, y: top - MARGIN, width: right - left + 2 * MARGIN, height: bottom - top + 2 * MARGIN };
}

export function overlap(a: Rectangle, b: Rectangle): boolean {
  return a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;
}

/** The tables, lowest first. */
export function stacked({ boxes }: Diagram): Box[] {
  return sort(Object.values(boxes), ({ level = 0 }) => level);
}

/** The topmost table at a point. */
export function boxAt(diagram: Diagram, point: Point): Box | undefined {
  return stacked(diagram).findLast((box) => overlap(box, { ...point, width: 0, height: 0 }));
}

/** Puts the tables that were moved in an earlier diagram in the same places. Their columns may have changed since. */
export function withMovesOf(earlier: Diagram, diagram: Diagram): Diagram {
  const moved = stacked(earlier).filter(({ id, level }) => level !== undefined && id in diagram.boxes);
  return moved.reduce(
    (last, { id, x, y }) => moveBox(last, id, { x: x - last.boxes[id].x, y: y - last.boxes[id].y }),
    diagram,
  );
}

/** Every other table and edge stays the same object, so that it is not drawn again. */
export function moveBox({ boxes, edges }: Diagram, id: string, by: Point): Diagram {
  const box = boxes[id];
  const level = 1 + (max(Object.values(boxes), (other) => other.level) ?? 0);
  return {
    boxes: { ...boxes, [id]: { ...box, level, x: box.x + by.x, y: box.y + by.y } },
    edges: edges.map((edge) => (edge.from.table === id || edge.to.table === id ? { ...edge, via: [] } : edge)),
  };
}
