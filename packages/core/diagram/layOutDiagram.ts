import { Graph, layout } from '@dagrejs/dagre';
import { sum } from 'd3-array';
import { sizeOf } from './boxes';
import {
  type Box,
  boundsOf,
  type Diagram,
  type DiagramTable,
  type Entities,
  type Point,
  type Rectangle,
} from './model';

const RANK_GAP = 80;
const TABLE_GAP = 32;
/** Leaves room for a table's loop to itself. */
const SHELF_GAP = 48;

const byId = (boxes: Box[]) => Object.fromEntries(boxes.map((box) => [box.id, box]));

/** Referenced tables stand to the left of those that refer to them. Tables with no relation follow in rows below. */
export function layOutDiagram({ tables, relations }: Entities): Diagram {
  const between = relations.filter(({ from, to }) => from.table !== to.table);
  const loops = relations.filter(({ from, to }) => from.table === to.table);
  const related = new Set(between.flatMap(({ from, to }) => [from.table, to.table]));
  const ranked = inRanks({ tables: tables.filter(({ id }) => related.has(id)), relations: between });
  const unrelated = tables.filter(({ id }) => !related.has(id));
  return {
    boxes: { ...ranked.boxes, ...byId(inRowsBelow(boundsOf(ranked), unrelated)) },
    edges: [...ranked.edges, ...loops.map((loop) => ({ ...loop, via: [] }))],
  };
}

function inRanks({ tables, relations }: Entities): Diagram {
  const graph = new Graph().setGraph({ rankdir: 'RL', ranksep: RANK_GAP, nodesep: TABLE_GAP });
  for (const table of tables) graph.setNode(table.id, sizeOf(table));
  for (const { from, to } of relations) graph.setEdge(from.table, to.table, {});
  layout(graph);

  const boxes = tables.map((table) => {
    const { x, y, width, height } = graph.node(table.id);
    return { ...table, x: x - width / 2, y: y - height / 2, width, height };
  });
  const edges = relations.map((relation) => ({
    ...relation,
    via: lanesOf(graph.edge(relation.from.table, relation.to.table).points),
  }));
  return { boxes: byId(boxes), edges };
}

/**
 * Between its ends, dagre's points lie by turns in a gap and in a rank that the edge passes. This gives a level lane
 * across each such rank.
 */
function lanesOf(points: Point[]): Point[] {
  const lanes: Point[] = [];
  for (let at = 2; at < points.length - 2; at += 2) {
    const { y } = points[at];
    lanes.push({ x: points[at - 1].x - RANK_GAP / 2, y }, { x: points[at + 1].x + RANK_GAP / 2, y });
  }
  return lanes;
}

/** dagre would stack these in one long column. */
function inRowsBelow(above: Rectangle, tables: DiagramTable[]): Box[] {
  const sized = tables.map((table) => ({ ...table, ...sizeOf(table) }));
  const area = sum(sized, ({ width, height }) => (width + SHELF_GAP) * (height + TABLE_GAP));
  const rowWidth = Math.max(above.width, Math.sqrt(area));
  let next = { x: 0, y: above.y + above.height };
  let bottom = next.y;
  return sized.map((table) => {
    if (next.x > 0 && next.x + table.width > rowWidth) next = { x: 0, y: bottom + TABLE_GAP };
    const box = { ...table, ...next };
    next = { x: box.x + box.width + SHELF_GAP, y: box.y };
    bottom = Math.max(bottom, box.y + box.height);
    return box;
  });
}
