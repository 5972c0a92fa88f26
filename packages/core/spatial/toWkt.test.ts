import { fromHex } from '@exodus/bytes/hex.js';
import {
  FIGURE,
  multiPoint,
  PROPERTY,
  polygon,
  SEGMENT,
  SHAPE,
  simple,
  spatialBytes,
} from '@test/support/spatialBytes';
import fc from 'fast-check';
import { decodeSpatial } from './decodeSpatial';
import { outlineOf } from './outline';
import { toWkt } from './toWkt';

fc.configureGlobal({ seed: 1433 });

const decode = (bytes: Uint8Array) => decodeSpatial({ name: 'geometry' }, bytes);
const POINT = simple(SHAPE.point, '1 2');
const HALF_DISC = {
  ...simple(SHAPE.curvePolygon, '0 0, 1 0, 2 0, 1 1, 0 0', FIGURE.compound),
  segments: [SEGMENT.firstLine, SEGMENT.line, SEGMENT.firstArc],
};

it.each([
  ['POINT (0.1 0.30000000000000004)', simple(SHAPE.point, '0.1 0.30000000000000004')],
  ['POINT (1 2 3)', { ...POINT, properties: PROPERTY.z, ordinates: [3] }],
  ['POINT (1 2 NULL 4)', { ...POINT, properties: PROPERTY.m, ordinates: [4] }],
  ['POINT (1 2 3 4)', { ...POINT, properties: PROPERTY.z | PROPERTY.m, ordinates: [3, 4] }],
  ['POLYGON EMPTY', { shapes: [[-1, -1, SHAPE.polygon]] }],
  ['FULLGLOBE', { shapes: [[-1, -1, SHAPE.fullGlobe]] }],
  ['MULTIPOINT ((1 2), (3 4))', multiPoint(['1 2', '3 4'])],
  ['POLYGON ((0 0, 9 0, 0 9, 0 0), (1 1, 1 2, 2 1, 1 1))', polygon('0 0, 9 0, 0 9, 0 0', '1 1, 1 2, 2 1, 1 1')],
  ['CIRCULARSTRING (0 0, 1 1, 2 0)', simple(SHAPE.circularString, '0 0, 1 1, 2 0', FIGURE.arc)],
  ['CURVEPOLYGON (COMPOUNDCURVE ((0 0, 1 0, 2 0), CIRCULARSTRING (2 0, 1 1, 0 0)))', HALF_DISC],
  [
    'GEOMETRYCOLLECTION (LINESTRING EMPTY, POINT (1 2))',
    {
      ...POINT,
      shapes: [
        [-1, 0, SHAPE.collection],
        [0, -1, SHAPE.lineString],
        [0, 0, SHAPE.point],
      ],
    },
  ],
])('writes %s', (wkt, sections) => {
  expect(toWkt(decode(spatialBytes(sections)))).toBe(wkt);
});

it.each([
  ['geometry', 'POINT (60 10.5)'],
  ['geography', 'POINT (10.5 60)'],
])('reads the short form of a %s point as %s', (name, wkt) => {
  const bytes = fromHex('E6100000010C0000000000004E400000000000002540');

  expect(toWkt(decodeSpatial({ name }, bytes))).toBe(wkt);
});

it('reads a value that lies in the middle of a larger buffer', () => {
  const packet = Uint8Array.of(9, ...spatialBytes(POINT), 9);

  expect(toWkt(decode(packet.subarray(1, -1)))).toBe('POINT (1 2)');
});

it('gives the same start as the whole text has', () => {
  const spatial = decode(spatialBytes(multiPoint(Array(100).fill('1 2'))));

  expect(toWkt(spatial, 40)).toBe(toWkt(spatial).slice(0, 40));
});

describe('reading only the first points', () => {
  const COUNT = 60;
  const repeated = (item) => Array.from({ length: COUNT }, (_, index) => item(index));
  const POINTS = repeated((index) => `${index} 0`);

  it.each([
    ['many points', multiPoint(POINTS)],
    ['many rings', polygon(...repeated((index) => `${index} 0, 1 1, 2 0, ${index} 0`))],
    [
      'many collections',
      {
        ...multiPoint(POINTS),
        shapes: [
          [-1, 0, SHAPE.collection],
          ...repeated((index) => [
            [0, index, SHAPE.multiPoint],
            [2 * index + 1, index, SHAPE.point],
          ]).flat(),
        ],
      },
    ],
    [
      'many segments',
      {
        ...simple(SHAPE.compoundCurve, POINTS.join(', '), FIGURE.compound),
        segments: Array(COUNT - 1).fill(SEGMENT.firstLine),
      },
    ],
  ])('gives the start of the text of %s', (_, sections) => {
    const bytes = spatialBytes(sections);
    const whole = toWkt(decode(bytes));

    const starts = repeated((length) => toWkt(decodeSpatial({ name: 'geometry' }, bytes, length), length));

    expect(starts).toEqual(repeated((length) => whole.slice(0, length)));
  });

  it('builds no more parts for a larger shape', () => {
    const partsOf = (count) =>
      decodeSpatial({ name: 'geometry' }, spatialBytes(multiPoint(Array(count).fill('1 2'))), 5).root;

    expect(partsOf(1000)).toEqual(partsOf(10));
  });
});

describe('damaged input', () => {
  const damaged = expect.objectContaining({ code: 'damaged' });

  it.each([
    ['no shape', { shapes: [] }],
    ['an unknown type', simple(12, '1 2')],
    ['a coordinate that is no number', simple(SHAPE.point, 'NaN 2')],
    ['a figure past the last point', { ...POINT, figures: [[FIGURE.line, 5]] }],
    ['points that no shape owns', { ...POINT, shapes: [[-1, -1, SHAPE.point]] }],
    ['a point of two points', simple(SHAPE.point, '1 2, 3 4')],
    ['a line of two figures', { ...polygon('0 0, 1 1', '2 2, 3 3'), shapes: [[-1, 0, SHAPE.lineString]] }],
    [
      'a shape that is its own parent',
      {
        shapes: [
          [-1, -1, SHAPE.collection],
          [1, -1, SHAPE.collection],
        ],
      },
    ],
    ['an arc of two points', simple(SHAPE.circularString, '0 0, 1 1', FIGURE.arc)],
    ['too few segments', { ...HALF_DISC, segments: [SEGMENT.firstLine] }],
    [
      'nesting without end',
      { shapes: Array.from({ length: 20_000 }, (_, index) => [index - 1, -1, SHAPE.collection]) },
    ],
  ])('refuses %s', (_, sections) => {
    expect(() => toWkt(decode(spatialBytes(sections)))).toThrow(damaged);
  });

  it('refuses a value that is cut short at any byte', () => {
    const bytes = spatialBytes(HALF_DISC);

    for (const length of bytes.keys()) expect(() => decode(bytes.subarray(0, length))).toThrow(damaged);
  });

  it('refuses a count of four billion points without reading them', () => {
    expect(() => decode(fromHex('000000000104FFFFFFFF'))).toThrow(damaged);
  });

  it('fails in no other way when any byte changes', () => {
    const whole = spatialBytes(HALF_DISC);
    const survives = fc.property(fc.nat(whole.length - 1), fc.nat(255), (offset, byte) => {
      try {
        const spatial = decode(whole.with(offset, byte));
        toWkt(spatial);
        outlineOf(spatial);
      } catch (error) {
        expect(error).toEqual(damaged);
      }
    });

    fc.assert(survives, { numRuns: 2000 });
  });
});
