import { formatShort } from '../formatNumber';
import type { Box, ChartLayout, Domain, Mark, Position } from '../marks';
import type { ChartPlot } from '../model';
import { fitNames } from '../names';
import { placesOf } from '../plot';
import { spanOf, type Tick, valueAxis } from '../ticks';
import { bandDomain, barMarks } from './bars';
import { type Frame, inset, type LayoutSettings, scaleOf } from './frame';
import { gridLine } from './grid';
import { fittingFootLabels, label, lineHeight, widest } from './labels';
import { targetsOf } from './targets';

// In ems.
const GAP = 0.6;
const USUAL_GUTTER = 4;
const MAX_ROW = 3.6;
const TICK_SPACING = 6;
const MAX_NAME_SHARE = 0.42;
const MAX_VALUE_SHARE = 0.3;

/** Bars lie on their side when their names do not fit beneath them, and each can have a row. */
export function suitsSideways(plot: ChartPlot, box: Box, { axes, fontSize }: LayoutSettings): boolean {
  if (!axes || plot.type !== 'bar' || plot.x.kind !== 'category') return false;
  const names = placesOf(plot).map((place) => place.label);
  const count = plot.x.max - plot.x.min + 1;
  const fitBeneath = count * widest(names, fontSize) <= box.width - USUAL_GUTTER * fontSize;
  return (
    !fitBeneath && count * lineHeight(fontSize) <= box.height - footHeight(valuesOf(plot, box, fontSize), fontSize)
  );
}

/** One series has its values written beside its bars, in place of an axis. */
function valuesOf({ series, format }: ChartPlot, box: Box, fontSize: number): Tick[] {
  if (series.length !== 1) return [];
  const values = series[0].points.map(({ x, exact }) => ({
    at: x,
    label: exact === null ? 'NULL' : formatShort(exact, format),
  }));
  return widthOf(values, fontSize) <= MAX_VALUE_SHARE * box.width ? values : [];
}

function footHeight(values: Tick[], fontSize: number): number {
  return values.length > 0 ? 0 : 1.25 * lineHeight(fontSize);
}

function widthOf(column: { label: string }[], fontSize: number): number {
  return widest(
    column.map((entry) => entry.label),
    fontSize,
  );
}

function turned({ x, y }: Position): Position {
  return { x: y, y: x };
}

export function layOutSideways(plot: ChartPlot, box: Box, settings: LayoutSettings): ChartLayout {
  const { width, height, fontSize, maxShapes } = settings;
  const places = placesOf(plot);
  const values = valuesOf(plot, box, fontSize);
  const nameWidth = Math.min(widthOf(places, fontSize), MAX_NAME_SHARE * width);
  const gap = GAP * fontSize;
  const xDomain = bandDomain(plot);
  const room = inset(box, {
    left: nameWidth + gap,
    right: widthOf(values, fontSize) + gap,
    bottom: footHeight(values, fontSize),
  });
  const spare = values.length > 0 ? Math.max(0, room.height - (xDomain[1] - xDomain[0]) * MAX_ROW * fontSize) : 0;
  const area = inset(room, { top: spare / 2, bottom: spare / 2 });

  const axis = values.length > 0 ? undefined : valueAxis(plot, area.width / (TICK_SPACING * fontSize));
  const yDomain: Domain = axis ? [axis.min, axis.max] : spanOf(plot);
  const frame: Frame = {
    area,
    length: area.height,
    x: scaleOf(xDomain, area.y, area.y + area.height),
    y: scaleOf(yDomain, area.x, area.x + area.width),
  };
  const ticks = axis?.ticks ?? [];
  const everyNth = (count: number) => ticks.filter((_, index) => index % Math.ceil(ticks.length / count) === 0);
  const names = fitNames(
    places.map((place) => place.label),
    nameWidth,
    fontSize,
  );
  const marks: Mark[] = [
    ...(axis?.ticks ?? [{ at: 0 }]).map(({ at }) => gridLine(plot, at, { ...area, x: frame.y(at) - 0.5, width: 1 })),
    ...fittingFootLabels(everyNth, ticks.length, frame.y, settings),
    ...places.map((place, at) => label(names[at], { x: 0, y: frame.x(place.x) }, 'start', fontSize)),
    ...values.map((value) => label(value.label, { x: width, y: frame.x(value.at) }, 'end', fontSize, 'text')),
    ...barMarks(plot, frame, maxShapes).map((bar) => ({
      ...bar,
      ...turned(bar),
      width: bar.height,
      height: bar.width,
    })),
  ];
  const targets = targetsOf(plot, frame, yDomain).map((target) => ({
    ...target,
    ...turned(target),
    foot: target.foot && turned(target.foot),
  }));
  return { width, height, marks, area, xDomain, yDomain, isHorizontal: true, targets, touchBy: 'y' };
}
