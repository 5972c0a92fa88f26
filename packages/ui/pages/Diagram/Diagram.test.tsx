import * as boxes from '@core/diagram/boxes';
import { fitCamera } from '@core/diagram/camera';
import * as edges from '@core/diagram/edgePath';
import { boundsOf } from '@core/diagram/model';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press } from '@test/support/user';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// A module's exports are read only, so the spies need copies.
jest.mock('@core/diagram/boxes', () => ({ __esModule: true, ...jest.requireActual('@core/diagram/boxes') }));
jest.mock('@core/diagram/edgePath', () => ({ __esModule: true, ...jest.requireActual('@core/diagram/edgePath') }));

const demo = setUpDemoServer();
const SIZE = { width: 390, height: 600 };

const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: SIZE } });

async function openDiagram(extraTables = []) {
  const ports = demo.createPorts();
  const { services } = await renderApp({ ports });
  const { id } = await demo.saveConnection(services);
  const objects = await services.catalog.listObjects(id);
  jest.spyOn(services.catalog, 'listObjects').mockResolvedValue([...objects, ...extraTables]);
  const load = jest.spyOn(services.diagrams, 'load');
  await press(/^Shop/);
  await press('Database menu');
  await press('ER diagram');
  return { ports, load };
}

/** Gives a function that drags the table retail.Stock a little to the right. */
async function openToDragStock() {
  const { load } = await openDiagram();
  layOut(await screen.findByLabelText(/^Diagram of/));
  const diagram = await load.mock.results[0].value;
  const stock = Object.values(diagram.boxes).find(({ title }) => title === 'retail.Stock');
  const { x, y, scale } = fitCamera(boundsOf(diagram), SIZE);
  const touch = { x: x + (stock.x + 20) * scale, y: y + (stock.y + 20) * scale };
  return () =>
    act(() => fireGestureHandler(getByGestureTestId('diagram pan'), [touch, touch, { ...touch, translationX: 10 }]));
}

it('redraws only a dragged table and its edges', async () => {
  const dragStock = await openToDragStock();
  const drawTitle = jest.spyOn(boxes, 'titleLabel');
  const drawEdge = jest.spyOn(edges, 'edgePath');

  dragStock();

  expect(drawTitle.mock.calls.map(([box]) => box.title)).toEqual(['retail.Stock']);
  expect(drawEdge.mock.calls.map(([, , to]) => to.title).sort()).toEqual(['dbo.Products', 'retail.Stores']);
});

it('keeps a dragged table in its place after going back', async () => {
  const dragStock = await openToDragStock();
  const drawTitle = jest.spyOn(boxes, 'titleLabel');
  dragStock();
  const [{ title, x }] = drawTitle.mock.lastCall;

  await press('Back');
  drawTitle.mockClear();
  await press('Database menu');
  await press('ER diagram');
  layOut(await screen.findByLabelText(/^Diagram of/));

  expect(drawTitle).toHaveBeenCalledWith(expect.objectContaining({ title, x: expect.closeTo(x) }));
});

it('asks for a narrower choice past 300 tables', async () => {
  await openDiagram(Array.from({ length: 300 }, (_, at) => ({ schema: 'zoo', name: `Extra${at}`, kind: 'table' })));
  await screen.findByText('Too many tables to draw');

  fireEvent.press(screen.getByText('Choose tables'));
  await fill('Name contains', 'order');
  await press('Draw 2 tables');

  expect(await screen.findByLabelText('Diagram of dbo.Orders, dbo.OrderLines')).toBeOnTheScreen();
});

it('shares a PDF of the diagram', async () => {
  const { ports } = await openDiagram();

  await press('Export');
  await press('PDF');

  const pdf = { name: 'ER diagram.pdf', html: expect.stringContaining('>retail.Stock</text>') };
  await waitFor(() => expect(ports.pdfPrinter.shared).toMatchObject([pdf]));
});

it('shares a PNG once the whole diagram is laid out', async () => {
  const { ports } = await openDiagram();

  await press('Export');
  await press('PNG');
  layOut(screen.getByTestId('whole diagram', { includeHiddenElements: true }));

  await waitFor(() => expect(ports.files.shared).toMatchObject([{ name: 'ER diagram.png' }]));
});
