export const SHAPE = {
  point: 1,
  lineString: 2,
  polygon: 3,
  multiPoint: 4,
  collection: 7,
  circularString: 8,
  compoundCurve: 9,
  curvePolygon: 10,
  fullGlobe: 11,
};
export const FIGURE = { line: 1, arc: 2, compound: 3 };
export const SEGMENT = { line: 0, arc: 1, firstLine: 2, firstArc: 3 };
export const PROPERTY = { z: 0x01, m: 0x02, largerThanHemisphere: 0x20 };

export interface Sections {
  srid?: number;
  properties?: number;
  /** Such as `1 2, 3 4`, in the order stored: geography has the latitude first. */
  points?: string;
  /** The Z values, then the M values. */
  ordinates?: number[];
  figures?: [attribute: number, firstPoint: number][];
  shapes: [parent: number, firstFigure: number, type: number][];
  segments?: number[];
}

/** Packs the sections of a version 2 value as they are given, whether or not they make sense. */
export function spatialBytes(sections: Sections): Uint8Array {
  const { srid = 0, properties = 0, points, ordinates = [], figures = [], shapes, segments } = sections;
  const pairs = points?.split(', ').map((point) => point.split(' ').map(Number)) ?? [];
  return Uint8Array.from([
    ...int32(srid),
    2,
    properties,
    ...counted(pairs.map(doubles)),
    ...doubles(ordinates),
    ...counted(figures.map(([attribute, firstPoint]) => [attribute, ...int32(firstPoint)])),
    ...counted(shapes.map(([parent, firstFigure, type]) => [...int32(parent), ...int32(firstFigure), type])),
    ...(segments ? counted(segments.map((segment) => [segment])) : []),
  ]);
}

/** The sections of a shape that has one figure. */
export function simple(type: number, points: string, attribute = FIGURE.line): Sections {
  return { points, figures: [[attribute, 0]], shapes: [[-1, 0, type]] };
}

export function multiPoint(points: string[]): Sections {
  return {
    points: points.join(', '),
    figures: points.map((_, index) => [FIGURE.line, index]),
    shapes: [[-1, 0, SHAPE.multiPoint], ...points.map((_, index) => [0, index, SHAPE.point])],
  };
}

export function polygon(...rings: string[]): Sections {
  const pointsBefore = (index: number) => rings.slice(0, index).flatMap((ring) => ring.split(', ')).length;
  return {
    ...simple(SHAPE.polygon, rings.join(', ')),
    figures: rings.map((_, index) => [FIGURE.line, pointsBefore(index)]),
  };
}

const int32 = (number: number) => [...new Uint8Array(Int32Array.of(number).buffer)];
const doubles = (numbers: number[]) => [...new Uint8Array(Float64Array.from(numbers).buffer)];
const counted = (items: number[][]) => [...int32(items.length), ...items.flat()];
