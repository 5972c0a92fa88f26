import { layOutChart } from '@core/chart/layOutChart';
import { lineHeight } from '@core/chart/layout/labels';
import type { Box, Drawing, Mark, Position } from '@core/chart/marks';
import type { ChartModel, ChartPlot } from '@core/chart/model';
import { textWidth, wrapText } from '@core/chart/text';
import type { WidgetContent } from '@core/ports/homeScreen';
import { isStale } from '../widgetContent';
import type { Face, Size } from './face';
import { type Footer, layOutFooter } from './footer';
import { layOutHeader, layOutTitle } from './header';
import { above, beneath, linesIn } from './lines';
import { type Measures, measuresFor } from './measures';
import { layOutWords } from './message';
import { fetchTimes, messageFor, warningsFor } from './words';

/** A smaller widget is laid out with sides of at least this, to be scaled down whole. */
const LEAST_SIDE = 140;
const LEAST_PLOT_HEIGHT = 14;

export interface FaceOptions extends Size {
  now: Date;
  /** About how many segments, bars and dots the renderer can afford. */
  maxShapes?: number;
}

interface Room extends Pick<FaceOptions, 'maxShapes'> {
  /** Inside the margins. */
  box: Box;
  measures: Measures;
}

type Parts = Pick<Face, 'frame' | 'values'>;

/** What a widget of that size shows at that time. Both phones and the app's preview draw this. */
export function layOutFace(content: WidgetContent, { now, maxShapes, ...wanted }: FaceOptions): Face {
  const zoom = Math.max(1, LEAST_SIDE / wanted.width, LEAST_SIDE / wanted.height);
  const size = { width: zoom * wanted.width, height: zoom * wanted.height };
  const room = { ...roomIn(size), maxShapes };
  if (content.kind !== 'chart' || !content.data) return { ...size, ...withoutData(content, room) };

  const { title, data } = content;
  const footer = { times: fetchTimes(data.fetchedAt), warnings: warningsFor(content, now) };
  if (data.model.kind === 'state') return { ...size, ...withState(title, data.model.message, footer, room) };

  const { frame, values, area } = aroundPlot(title, data.model, footer, room, isStale(content, now));
  if (isLoneNumber(data.model))
    return { ...size, frame, values: moved(values, { x: 0, y: Math.max(0, area.height / 2) }) };
  const plot = area.height < LEAST_PLOT_HEIGHT ? [] : layOutPlot(data.model, area, room).marks;
  return { ...size, frame, values: [...values, ...moved(plot, area)] };
}

/** The plot of a fresh widget with a short title, without the words around it. */
export function layOutPlotAlone(model: ChartModel, size: Size): Drawing {
  const room = roomIn(size);
  const area = model.kind === 'state' ? room.box : aroundPlot('', model, { times: [], warnings: [] }, room, false).area;
  return layOutPlot(model, area, room);
}

function roomIn({ width, height }: Size): Room {
  const measures = measuresFor({ width, height });
  const { margin } = measures;
  return { measures, box: { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin } };
}

function withoutData(content: WidgetContent, { box, measures }: Room): Parts {
  const title = content.kind === 'chart' ? layOutTitle(content.title, box, measures, 2) : [];
  return { frame: [...title, ...layOutWords(messageFor(content), beneath(title, box), measures)], values: [] };
}

function withState(title: string, message: string, footer: Footer, { box, measures }: Room): Parts {
  const { title: fontSize, gap } = measures;
  const top = layOutTitle(title, box, measures, 1);
  const foot = layOutFooter(footer, box, measures.caption);
  const middle = beneath(top, above(foot, box, gap), gap);
  const lines = wrapText(message, middle.width, fontSize, Math.floor(middle.height / lineHeight(fontSize)));
  return { frame: [...top, ...foot], values: linesIn(middle, lines, { fontSize, ink: 'muted' }) };
}

/** The words of a widget that has a plot, and the area that they leave for it. */
function aroundPlot(title: string, plot: ChartPlot, footer: Footer, { box, measures }: Room, isOld: boolean) {
  const { caption: fontSize, gap } = measures;
  const header = layOutHeader(title, plot, box, measures, isOld);
  const { spare } = header;
  // Where the header has a row for the time, the plot gets the footer's.
  const raisedTime = spare && footer.times.find((time) => textWidth(time, fontSize) <= spare.width);
  const top = [...header.title, ...(raisedTime ? linesIn(spare, [raisedTime], { fontSize, ink: 'muted' }) : [])];
  const foot = layOutFooter(raisedTime ? { ...footer, times: [] } : footer, box, fontSize);
  const area = beneath([...top, ...header.headline], above(foot, box, gap), gap);
  return { frame: [...top, ...foot], values: header.headline, area };
}

function isLoneNumber({ type, series }: ChartPlot): boolean {
  return type === 'number' && series.every(({ points }) => points.length < 2);
}

function layOutPlot(model: ChartModel, { width, height }: Size, { measures, maxShapes }: Room): Drawing {
  return layOutChart(model, { width, height, fontSize: measures.chart, axes: measures.name !== 'small', maxShapes });
}

function moved(marks: Mark[], by: Position): Mark[] {
  const move = ({ x, y }: Position) => ({ x: x + by.x, y: y + by.y });
  return marks.map((mark) =>
    'points' in mark ? { ...mark, points: mark.points.map(move) } : { ...mark, ...move(mark) },
  );
}
