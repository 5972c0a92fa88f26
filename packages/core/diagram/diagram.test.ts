import { readXml } from '@test/support/exportReaders';
import { madeUpEntities } from '@test/support/madeUpEntities';
import { lightColors } from '@ui/theme/colors';
import { fitCamera, toDiagram, zoomCamera } from './camera';
import { diagramSvg, pictureSize, printedDiagram } from './documents';
import { layOutDiagram } from './layOutDiagram';
import { boundsOf, boxAt, moveBox, overlap } from './model';

const style = { colors: lightColors, fontFamily: 'mono' };
const diagram = layOutDiagram(madeUpEntities(30));
const boxes = Object.values(diagram.boxes);
const spread = moveBox(diagram, '3', { x: -90_000, y: 40_000 });

it('lays no table over another', () => {
  const covered = boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other)));
  expect([boxes.length, covered]).toEqual([30, []]);
});

it('leads long edges between the tables that they pass', () => {
  const lanes = diagram.edges.flatMap(({ via }) =>
    via.flatMap((point, at) => (at % 2 ? [{ ...point, width: via[at - 1].x - point.x, height: 0 }] : [])),
  );
  expect(lanes.length).toBeGreaterThan(0);
  expect(lanes.filter((lane) => lane.width < 0 || boxes.some((box) => overlap(box, lane)))).toEqual([]);
});

it.each([
  ['no keys', ''],
  ['a key to the same table', '00'],
  ['two keys between two tables', '01 01'],
  ['a cycle', '01 10 12 20'],
])('draws an edge for each of %s', (_, keys) => {
  const relations = (keys.match(/\d\d/g) ?? []).map(([from, to], at) => ({
    id: String(at),
    from: { table: from, column: at },
    to: { table: to, column: 0 },
  }));
  const svg = diagramSvg(layOutDiagram({ ...madeUpEntities(3), relations }), style);
  expect(readXml(svg)('path')).toHaveLength(relations.length);
  expect(svg).not.toMatch(/NaN|Infinity/);
});

it('keeps names as text in the markup', () => {
  const table = { id: '1', title: '</text><script>&', columns: [{ name: 'a\u0007<b>', type: '<i>', keys: [] }] };
  const texts = readXml(diagramSvg(layOutDiagram({ tables: [table], relations: [] }), style))('text');
  expect(texts.map(({ text }) => text)).toEqual(['</text><script>&', 'a\ufffd<b>', '<i>']);
});

it('puts a dragged table on top of the one that it covers', () => {
  const [first, second] = boxes;
  const moved = moveBox(diagram, first.id, { x: second.x - first.x, y: second.y - first.y });
  expect(boxAt(moved, second).id).toBe(first.id);
});

it('grows the drawing to hold a table that was dragged far away', () => {
  const [x, y, , height] = readXml(diagramSvg(spread, style))('svg')[0].attributes.viewBox.split(' ').map(Number);
  expect(x).toBeLessThan(spread.boxes[3].x);
  expect(y + height).toBeGreaterThan(spread.boxes[3].y + spread.boxes[3].height);
});

it('shrinks a huge picture to fit a bitmap, and says that it cannot be read', () => {
  const { width, height, isReadable } = pictureSize(spread);
  expect([width <= 8192, width * height * 4 < 100e6, isReadable]).toEqual([true, true, false]);
});

it('keeps a huge PDF within the largest page', () => {
  expect(printedDiagram(spread, style).page.width).toBeLessThanOrEqual(14_400);
});

it('fits every table on the screen', () => {
  const camera = fitCamera(boundsOf(spread), { width: 390, height: 600 });
  const start = toDiagram(camera, { x: 0, y: 0 });
  const end = toDiagram(camera, { x: 390, y: 600 });
  const isOutside = ({ x, y, width, height }) => x < start.x || y < start.y || x + width > end.x || y + height > end.y;
  expect(Object.values(spread.boxes).filter(isOutside)).toEqual([]);
});

it('zooms around the fingers', () => {
  const camera = { x: 40, y: -20, scale: 0.5 };
  const fingers = { x: 100, y: 300 };
  expect(toDiagram(zoomCamera(camera, 2, fingers, 0.1), fingers)).toEqual(toDiagram(camera, fingers));
});
