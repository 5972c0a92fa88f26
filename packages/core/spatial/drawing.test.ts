import {
  FIGURE,
  multiPoint,
  PROPERTY,
  polygon,
  type Sections,
  SHAPE,
  simple,
  spatialBytes,
} from '@test/support/spatialBytes';
import { decodeSpatial } from './decodeSpatial';
import { outlineOf } from './outline';
import { plotOutline } from './plotOutline';
import { regionAround, whyNotOnMap } from './tileMap';

const geometry = (sections: Sections) => decodeSpatial({ name: 'geometry' }, spatialBytes(sections));
const geography = (sections: Sections) =>
  decodeSpatial({ name: 'geography' }, spatialBytes({ srid: 4326, ...sections }));
const arc = (points: string) => simple(SHAPE.circularString, points, FIGURE.arc);
const near = (number: number) => expect.closeTo(number, 2);

describe('an outline', () => {
  it.each([
    ['0 0, 1 1, 2 0', { left: 0, right: 2, bottom: 0, top: near(1) }],
    ['0 0, 1 -1, 2 0', { left: 0, right: 2, bottom: near(-1), top: 0 }],
    ['0 0, 1 1, 1 -1', { left: 0, right: near(2), bottom: -1, top: near(1) }],
  ])('takes the arc %s by way of its middle point', (points, bounds) => {
    expect(outlineOf(geometry(arc(points))).bounds).toEqual(bounds);
  });

  it('keeps every step of an arc on its circle', () => {
    const [line] = outlineOf(geometry(arc('5 0, 3 4, 0 -5'))).lines;

    expect(line.map(({ x, y }) => Math.hypot(x, y))).toEqual(line.map(() => near(5)));
  });

  it('joins an arc’s points with lines when they lie in line', () => {
    expect(outlineOf(geometry(arc('0 0, 1 1, 2 2'))).lines).toMatchObject([[{ x: 0 }, { x: 1 }, { x: 2 }]]);
  });

  it('bends a long geography line towards the pole', () => {
    expect(outlineOf(geography(simple(SHAPE.lineString, '45 -45, 45 45'))).bounds.top).toEqual(near(54.736));
  });

  it('follows a parallel where a geography arc does', () => {
    expect(outlineOf(geography(arc('60 0, 60 40, 60 90'))).bounds).toMatchObject({ bottom: near(60), top: near(60) });
  });

  it.each([
    ['a line', simple(SHAPE.lineString, '0 179, 0 -179')],
    ['two points', multiPoint(['0 179', '0 -179'])],
  ])('keeps %s across the date line together', (_, sections) => {
    expect(outlineOf(geography(sections)).bounds).toMatchObject({ left: 179, right: 181 });
  });

  it.each([
    ['holds a pole', polygon('80 0, 80 120, 80 -120, 80 0')],
    ['is larger than a hemisphere', { ...polygon('0 0, 1 0, 0 1, 0 0'), properties: PROPERTY.largerThanHemisphere }],
  ])('draws only the edge of a polygon that %s', (_, sections) => {
    expect(outlineOf(geography(sections))).toMatchObject({ areas: [], lines: [expect.any(Array)] });
  });

  it('puts the outer ring before a hole that was stored first', () => {
    const [[outer]] = outlineOf(geography(polygon('1 1, 2 1, 1 2, 1 1', '0 0, 0 9, 9 0, 0 0'))).areas;

    expect(outer[0]).toMatchObject({ x: 0, y: 0 });
  });

  it('is refused past 250,000 points', () => {
    const huge = { ...geometry(simple(SHAPE.point, '1 2')), pointCount: 250_001 };

    expect(() => outlineOf(huge)).toThrow('more than 250,000 points');
  });
});

describe('the map', () => {
  it.each([
    [undefined, 4326, '10 60'],
    ['noSrid', 0, '10 60'],
    ['notDegrees', 3857, '10 60'],
    ['notDegrees', 4647, '32500000 5700000'],
    ['notDegrees', 4807, '0 54'],
  ])('has the objection %s to geometry with SRID %i at %s', (reason, srid, point) => {
    const spatial = geometry({ ...simple(SHAPE.point, point), srid });

    expect(whyNotOnMap(spatial, outlineOf(spatial))).toBe(reason);
  });

  it('takes no more than 1,000 parts', () => {
    const spatial = geography(multiPoint(Array(1001).fill('60 10')));

    expect(whyNotOnMap(spatial, outlineOf(spatial))).toBe('tooManyParts');
  });

  it('opens within the world on a shape that spans it', () => {
    const region = regionAround({ left: 10, right: 370, bottom: -90, top: 90 });

    expect(region).toEqual({ latitude: 0, longitude: -170, latitudeDelta: 170, longitudeDelta: 359 });
  });
});

describe('plain axes', () => {
  const plot = (sections: Sections) => plotOutline(outlineOf(geometry(sections)), { width: 300, height: 100 });

  it('draw x and y at one scale, with y upwards', () => {
    expect(plot(simple(SHAPE.lineString, '0 0, 10 10')).lines).toMatch(/^M107 93L193 7h/);
  });

  it('put a lone point in the middle', () => {
    expect(plot(simple(SHAPE.point, '500000 6600000')).dots).toMatch(/^M150 50h/);
  });

  it('label close ticks of large coordinates in full', () => {
    const { xTicks } = plot(simple(SHAPE.point, '500000 6600000'));

    expect(xTicks.map(({ label }) => label)).toEqual(['499999.5', '500000.0', '500000.5']);
  });

  it('cut a hole out whichever way its ring runs', () => {
    const withHole = (hole: string) => plot(polygon('0 0, 9 0, 0 9, 0 0', hole)).areas;

    expect(withHole('1 1, 2 1, 1 2, 1 1')).toBe(withHole('1 1, 1 2, 2 1, 1 1'));
  });
});
