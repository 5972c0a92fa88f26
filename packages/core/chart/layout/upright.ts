import { pairs } from 'd3-array';
import type { Box, ChartLayout, Domain, LabelMark, Mark } from '../marks';
import type { ChartPlot } from '../model';
import { fitNames } from '../names';
import { endTicks, spanOf, type Tick, valueAxis, xTicker } from '../ticks';
import { bandDomain, barMarks } from './bars';
import { clamp, type Frame, inset, type LayoutSettings, scaleOf } from './frame';
import { gridLine } from './grid';
import { endLabels, fittingFootLabels, footLabels, label, lineHeight, widest } from './labels';
import { lineMarks, MAX_DOT_RADIUS, scatterMarks } from './lines';
import { targetsOf } from './targets';

// In ems.
const GUTTER_GAP = 0.6;
const NAME_GAP = 0.4;
const SHORTEST_NAME = 4;
const Y_TICK_SPACING = 4;
const X_TICK_SPACING = 4;
const MAX_GUTTER_SHARE = 0.45;

/** A chart with x along its foot, in the box that the legend leaves. */
export function layOutUpright(plot: ChartPlot, box: Box, settings: LayoutSettings): ChartLayout {
  const { width, height, fontSize, axes, maxShapes } = settings;
  const { area, yDomain, yTicks } = axes ? withAxes(plot, box, fontSize) : withoutAxes(plot, box);
  const xDomain = xDomainOf(plot, axes);
  const frame: Frame = {
    area,
    length: area.width,
    x: scaleOf(xDomain, area.x, area.x + area.width),
    y: scaleOf(yDomain, area.y + area.height, area.y),
  };
  const marks = [
    ...yTicks.map(({ at }) => gridLine(plot, at, { x: area.x, y: frame.y(at) - 0.5, width: area.width, height: 1 })),
    ...yLabels(yTicks, frame, fontSize),
    ...(axes ? xLabels(plot, frame, settings) : []),
    ...dataMarks(plot, frame, maxShapes),
  ];
  const touchBy = plot.type === 'scatter' ? 'distance' : 'x';
  return {
    width,
    height,
    marks,
    area,
    xDomain,
    yDomain,
    isHorizontal: false,
    targets: targetsOf(plot, frame, yDomain),
    touchBy,
  };
}

function dataMarks(plot: ChartPlot, frame: Frame, maxShapes: number): Mark[] {
  if (plot.type === 'bar') return barMarks(plot, frame, maxShapes);
  return plot.type === 'scatter' ? scatterMarks(plot, frame, maxShapes) : lineMarks(plot, frame, maxShapes);
}

interface Room {
  area: Box;
  yDomain: Domain;
  yTicks: Tick[];
}

function withoutAxes(plot: ChartPlot, box: Box): Room {
  const edge = MAX_DOT_RADIUS;
  const yTicks = plot.type === 'bar' ? [{ at: 0, label: '' }] : [];
  return { area: inset(box, { left: edge, top: edge, right: edge, bottom: edge }), yDomain: spanOf(plot), yTicks };
}

function withAxes(plot: ChartPlot, box: Box, fontSize: number): Room {
  const line = lineHeight(fontSize);
  const tall = inset(box, { top: Math.max(line / 2, MAX_DOT_RADIUS), bottom: 1.5 * line, right: MAX_DOT_RADIUS });
  const { min, max, ticks } = valueAxis(plot, clamp(tall.height / (Y_TICK_SPACING * fontSize), 2, 5));
  const gutter =
    widest(
      ticks.map((tick) => tick.label),
      fontSize,
    ) +
    GUTTER_GAP * fontSize;
  const hasRoom = gutter <= MAX_GUTTER_SHARE * box.width;
  const yTicks = hasRoom ? ticks : ticks.map(({ at }) => ({ at, label: '' }));
  return { area: inset(tall, { left: hasRoom ? gutter : MAX_DOT_RADIUS }), yDomain: [min, max], yTicks };
}

function xDomainOf(plot: ChartPlot, axes: boolean): Domain {
  const { kind, min, max } = plot.x;
  if (plot.type === 'bar' || (kind === 'category' && axes)) return bandDomain(plot);
  if (min === max) return [min - Math.max(1, Math.abs(min)), max + Math.max(1, Math.abs(max))];
  const margin = plot.type === 'scatter' ? (max - min) / 25 : 0;
  return [min - margin, max + margin];
}

/** Every tick if they are a line apart, or else zero and the ends that are clear of it. */
function yLabels(ticks: Tick[], { area, y }: Frame, fontSize: number): LabelMark[] {
  const areApart = (some: Tick[]) => pairs(some).every(([low, high]) => y(low.at) - y(high.at) >= lineHeight(fontSize));
  const ends = ticks.filter((_, index) => index === 0 || index === ticks.length - 1);
  const isClearOfZero = ({ at }: Tick) => Math.abs(y(at) - y(0)) >= lineHeight(fontSize);
  const hasZero = ticks.some(({ at }) => at === 0);
  const few = hasZero ? ticks.filter((tick) => tick.at === 0 || (ends.includes(tick) && isClearOfZero(tick))) : ends;
  return ([ticks, few].find(areApart) ?? ticks.slice(-1))
    .filter((tick) => tick.label !== '')
    .map((tick) => label(tick.label, { x: area.x - GUTTER_GAP * fontSize, y: y(tick.at) }, 'end', fontSize));
}

function xLabels(plot: ChartPlot, frame: Frame, settings: LayoutSettings): LabelMark[] {
  if (plot.x.kind === 'category') return categoryLabels(plot, frame, settings);
  const most = frame.length / (X_TICK_SPACING * settings.fontSize);
  const round = fittingFootLabels(xTicker(plot), most, frame.x, settings);
  if (round.length > 1) return round;
  // One label alone gives no sense of the span.
  const ends = footLabels(endTicks(plot), frame.x, settings, settings.fontSize / 2);
  return ends.length > 0 ? ends : round;
}

/** Every name, shortened if need be. Where that would leave too little of them, some whole names, or the two ends. */
function categoryLabels(plot: ChartPlot, frame: Frame, settings: LayoutSettings): LabelMark[] {
  const { fontSize } = settings;
  const ticksFor = xTicker(plot);
  const count = plot.x.max - plot.x.min + 1;
  const ticks = ticksFor(count);
  const all = everyName(ticks, frame.length / count, frame, settings);
  if (all.length > 0) return all;

  const some = fittingFootLabels(ticksFor, frame.length / (2 * fontSize), frame.x, settings);
  return some.length > 2 && plot.x.otherAt === undefined ? some : endLabels(ticks, frame.area, settings);
}

function everyName(ticks: Tick[], band: number, frame: Frame, settings: LayoutSettings): LabelMark[] {
  const { fontSize } = settings;
  if (band < fontSize / 2) return [];
  const room = Math.max(band - NAME_GAP * fontSize, SHORTEST_NAME * fontSize);
  const names = fitNames(
    ticks.map((tick) => tick.label),
    room,
    fontSize,
  );
  const shortened = ticks.map(({ at }, index) => ({ at, label: names[index] }));
  return footLabels(shortened, frame.x, settings, (NAME_GAP * fontSize) / 2);
}
