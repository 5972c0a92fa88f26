import { layOutChart } from '@core/chart/layOutChart';
import { lineHeight } from '@core/chart/layout/labels';
import type { Box, Mark, Position } from '@core/chart/marks';
import type { ChartPlot } from '@core/chart/model';
import { wrapText } from '@core/chart/text';
import type { WidgetContent } from '@core/ports/homeScreen';
import { isStale } from '../widgetContent';
import type { Face, Size } from './face';
import { layOutFooter } from './footer';
import { layOutHeader, layOutTitle } from './header';
import { above, beneath, linesIn } from './lines';
import { type Measures, measuresFor } from './measures';
import { layOutWords } from './message';
import { fetchTime, messageFor, warningsFor } from './words';

/** A smaller widget is laid out with sides of at least this, to be scaled down whole. */
const LEAST_SIDE = 140;
const LEAST_PLOT_HEIGHT = 14;

export interface FaceOptions extends Size {
  now: Date;
  /** About how many segments, bars and dots the renderer can afford. */
  maxShapes?: number;
}

/** What a widget of that size shows at that time. Both phones and the app's preview draw this. */
export function layOutFace(content: WidgetContent, { now, maxShapes, ...wanted }: FaceOptions): Face {
  const zoom = Math.max(1, LEAST_SIDE / wanted.width, LEAST_SIDE / wanted.height);
  const size = { width: zoom * wanted.width, height: zoom * wanted.height };
  const measures = measuresFor(size);
  const { margin, gap } = measures;
  const box = { x: margin, y: margin, width: size.width - 2 * margin, height: size.height - 2 * margin };

  if (content.kind !== 'chart' || !content.data) {
    const title = content.kind === 'chart' ? layOutTitle(content.title, box, measures, 2) : [];
    return {
      ...size,
      frame: [...title, ...layOutWords(messageFor(content), beneath(title, box), measures)],
      values: [],
    };
  }

  const { model, fetchedAt } = content.data;
  const footer = layOutFooter(fetchTime(fetchedAt), warningsFor(content, now), box, measures.caption);
  const body = above(footer, box, gap);
  if (model.kind === 'state') {
    const title = layOutTitle(content.title, body, measures, 1);
    return {
      ...size,
      frame: [...title, ...footer],
      values: layOutState(model.message, beneath(title, body, gap), measures),
    };
  }

  const { title, headline } = layOutHeader(content.title, model, body, measures, isStale(content, now));
  const area = beneath([...title, ...headline], body, gap);
  const isLoneNumber = model.type === 'number' && model.series.every(({ points }) => points.length < 2);
  const values = isLoneNumber
    ? moved(headline, { x: 0, y: Math.max(0, area.height / 2) })
    : [...headline, ...layOutPlot(model, area, measures, maxShapes)];
  return { ...size, frame: [...title, ...footer], values };
}

function layOutState(message: string, box: Box, { title: fontSize }: Measures): Mark[] {
  const maxLines = Math.floor(box.height / lineHeight(fontSize));
  return linesIn(box, wrapText(message, box.width, fontSize, maxLines), { fontSize, ink: 'muted' });
}

function layOutPlot(plot: ChartPlot, area: Box, measures: Measures, maxShapes?: number): Mark[] {
  const { width, height } = area;
  if (height < LEAST_PLOT_HEIGHT) return [];
  const axes = measures.name !== 'small';
  return moved(layOutChart(plot, { width, height, fontSize: measures.chart, axes, maxShapes }).marks, area);
}

function moved(marks: Mark[], by: Position): Mark[] {
  const move = ({ x, y }: Position) => ({ x: x + by.x, y: y + by.y });
  return marks.map((mark) =>
    'points' in mark ? { ...mark, points: mark.points.map(move) } : { ...mark, ...move(mark) },
  );
}
