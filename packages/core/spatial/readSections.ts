import { damagedShape, type Point, SHAPE_TYPES, type Shape, type ShapeType } from './spatial';

/** The serialization properties of [MS-SSCLRT] 2.1.1 and 2.1.2. */
const HAS_Z = 0x01;
const HAS_M = 0x02;
const IS_SINGLE_POINT = 0x08;
const IS_SINGLE_LINE = 0x10;
const IS_LARGER_THAN_HEMISPHERE = 0x20;

const DOUBLE_SIZE = 8;
const POINT_SIZE = 16;
const FIGURE_SIZE = 5;
const SHAPE_SIZE = 9;

/** By a figure's attribute in version 2. Version 1 has only lines, and its attribute tells rings from strokes. */
const FIGURE_KINDS = ['lines', 'lines', 'arcs', 'compound'] as const;

const SEGMENTS = [
  { kind: 'lines', isFirst: false },
  { kind: 'arcs', isFirst: false },
  { kind: 'lines', isFirst: true },
  { kind: 'arcs', isFirst: true },
] as const;

/** The parent of the outermost shape, and the first figure of an empty one. */
export const NONE = -1;

/** Its shape has no figures or members yet. */
export interface ShapeEntry {
  parent: number;
  firstFigure: number;
  shape: Shape;
}

const isCollection = (type: ShapeType) => type.startsWith('MULTI') || type === 'GEOMETRYCOLLECTION';

/** A collection's first figure is that of its first member, so only the other shapes own any. */
export const ownsFigures = ({ shape, firstFigure }: ShapeEntry) => firstFigure !== NONE && !isCollection(shape.type);

/** The flat lists that say how the points make up shapes. Each stops at an item that lies past the points wanted. */
export interface Lists {
  figureCount: number;
  figures: { kind: (typeof FIGURE_KINDS)[number]; firstPoint: number }[];
  shapes: ShapeEntry[];
  segments: (typeof SEGMENTS)[number][];
}

/** Splits a value into the sections of [MS-SSCLRT] 2.1, which must take up its bytes exactly. */
export function readSections(bytes: Uint8Array, isGeography: boolean, maxPoints: number) {
  const cursor = new Cursor(bytes);
  const srid = cursor.view.getInt32(cursor.take(4), true);
  const version = bytes[cursor.take(1)];
  const properties = bytes[cursor.take(1)];
  if (version !== 1 && version !== 2) throw damagedShape();

  const single = singleShapeOf(properties);
  const pointCount = single?.pointCount ?? cursor.count();
  const pointAt = readPoints(cursor, pointCount, properties, isGeography);
  const lists = single ? listsOfSingle(single.type) : readLists(cursor, version, maxPoints);
  if (!cursor.isAtEnd) throw damagedShape();
  return { srid, isLargerThanHemisphere: (properties & IS_LARGER_THAN_HEMISPHERE) !== 0, pointCount, pointAt, lists };
}

function singleShapeOf(properties: number): { type: ShapeType; pointCount: number } | undefined {
  if (properties & IS_SINGLE_POINT) return { type: 'POINT', pointCount: 1 };
  if (properties & IS_SINGLE_LINE) return { type: 'LINESTRING', pointCount: 2 };
  return undefined;
}

function listsOfSingle(type: ShapeType): Lists {
  return {
    figureCount: 1,
    figures: [{ kind: 'lines', firstPoint: 0 }],
    shapes: [{ parent: NONE, firstFigure: 0, shape: emptyShape(type) }],
    segments: [],
  };
}

function readPoints(cursor: Cursor, count: number, properties: number, isGeography: boolean) {
  const pairs = cursor.take(count * POINT_SIZE);
  const elevations = properties & HAS_Z ? cursor.take(count * DOUBLE_SIZE) : undefined;
  const measures = properties & HAS_M ? cursor.take(count * DOUBLE_SIZE) : undefined;
  const double = (section: number | undefined, index: number) =>
    section === undefined ? Number.NaN : cursor.view.getFloat64(section + index * DOUBLE_SIZE, true);
  // Geography stores the latitude first.
  const [xPlace, yPlace] = isGeography ? [1, 0] : [0, 1];

  return (index: number): Point => {
    const x = double(pairs, 2 * index + xPlace);
    const y = double(pairs, 2 * index + yPlace);
    if (!Number.isFinite(x) || !Number.isFinite(y)) throw damagedShape();
    return { x, y, z: double(elevations, index), m: double(measures, index) };
  };
}

function readLists(cursor: Cursor, version: number, maxPoints: number): Lists {
  const { view } = cursor;
  const figureAt = (at: number) => ({
    kind: version === 1 ? 'lines' : known(FIGURE_KINDS[view.getUint8(at)]),
    firstPoint: view.getInt32(at + 1, true),
  });
  const shapeAt = (at: number) => ({
    parent: view.getInt32(at, true),
    firstFigure: view.getInt32(at + 4, true),
    shape: emptyShape(known(SHAPE_TYPES[view.getUint8(at + 8) - 1])),
  });
  const segmentAt = (at: number) => known(SEGMENTS[view.getUint8(at)]);

  const figureCount = cursor.count();
  const figures = cursor.list(figureCount, FIGURE_SIZE, figureAt, ({ firstPoint }) => firstPoint >= maxPoints);
  // Each figure and each segment adds at least one point.
  const shapes = cursor.list(
    cursor.count(),
    SHAPE_SIZE,
    shapeAt,
    (entry) => entry.firstFigure >= maxPoints && ownsFigures(entry),
  );
  // A value with no compound curve leaves out even the number of segments.
  const segmentCount = version === 2 && !cursor.isAtEnd ? cursor.count() : 0;
  const segments = cursor.list(segmentCount, 1, segmentAt, (_, index) => index >= maxPoints);
  return { figureCount, figures, shapes, segments };
}

function emptyShape(type: ShapeType): Shape {
  return { type, figures: [], members: [] };
}

function known<Meaning>(meaning: Meaning | undefined): Meaning {
  if (meaning === undefined) throw damagedShape();
  return meaning;
}

class Cursor {
  readonly view: DataView;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get isAtEnd(): boolean {
    return this.offset === this.view.byteLength;
  }

  /** Steps over that many bytes, and gives the offset of the first. */
  take(size: number): number {
    const start = this.offset;
    this.offset += size;
    if (this.offset > this.view.byteLength) throw damagedShape();
    return start;
  }

  count(): number {
    return this.view.getUint32(this.take(4), true);
  }

  /** Steps over the whole list, but reads it only as far as the last item wanted. */
  list<Item>(
    count: number,
    itemSize: number,
    itemAt: (offset: number) => Item,
    isLast: (item: Item, index: number) => boolean,
  ): Item[] {
    const start = this.take(count * itemSize);
    const items: Item[] = [];
    for (let index = 0; index < count; index++) {
      items.push(itemAt(start + index * itemSize));
      if (isLast(items[index], index)) break;
    }
    return items;
  }
}
