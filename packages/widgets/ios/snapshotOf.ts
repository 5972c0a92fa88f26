import type { Box, LineMark, Mark, SliceMark } from '@core/chart/marks';
import { rounded } from '@core/chart/paths';
import type { WidgetContent } from '@core/ports/homeScreen';
import type { Size } from '@core/services/widgets/face/face';
import { layOutFace } from '@core/services/widgets/face/layOutFace';
import { linkOf } from '@core/services/widgets/widgetContent';
import { darkWidgetColors, lightWidgetColors, tintedWidgetColors, type WidgetColors } from '@ui/theme/widgetColors';
import { pairs } from 'd3-array';
import {
  type Block,
  type Family,
  type Picture,
  type Place,
  type Ring,
  type Shape,
  SNAPSHOT_VERSION,
  type Snapshot,
} from './snapshot';

/** Each shape is a SwiftUI view, and iOS ends an extension that takes more than about 30 MB. */
const MAX_SHAPES = 150;
const ALIGNMENTS = { start: 'leading', middle: 'center', end: 'trailing' } as const;

/** What a slot shows at that time, in every size and theme, as JSON. */
export function snapshotOf(content: WidgetContent, sizes: Record<Family, Size>, now: Date): string {
  const pictures = Object.entries(sizes).map(([family, size]) => [family, pictureOf(content, size, now)]);
  const snapshot: Snapshot = {
    version: SNAPSHOT_VERSION,
    link: linkOf(content),
    summary: content.kind === 'chart' && content.data ? content.data.model.summary : '',
    palettes: {
      light: paletteOf(lightWidgetColors),
      dark: paletteOf(darkWidgetColors),
      tinted: paletteOf(tintedWidgetColors),
    },
    pictures: Object.fromEntries(pictures),
  };
  return JSON.stringify(snapshot, (_, value) => (typeof value === 'number' ? rounded(value) : value));
}

function paletteOf({ series, ...named }: WidgetColors): Record<string, string> {
  return { ...named, ...Object.fromEntries(series.entries()) };
}

function pictureOf(content: WidgetContent, size: Size, now: Date): Picture {
  const { width, height, frame, values } = layOutFace(content, { ...size, now, maxShapes: MAX_SHAPES });
  const fromMiddle = (marks: Mark[]) =>
    [...ringOf(marks.filter((mark) => mark.kind === 'slice')), ...marks.flatMap(shapesOf)].map((shape) => ({
      ...shape,
      x: shape.x - width / 2,
      y: shape.y - height / 2,
    }));
  return { frame: fromMiddle(frame), values: fromMiddle(values) };
}

function shapesOf(mark: Mark): Shape[] {
  const ink = String(mark.ink);
  switch (mark.kind) {
    case 'rect':
      return [{ kind: 'block', ...placeOf(mark), radius: mark.radius, opacity: mark.opacity, ink }];
    case 'dot': {
      const { x, y, radius, opacity } = mark;
      return [{ kind: 'block', x, y, width: 2 * radius, height: 2 * radius, radius, opacity, ink }];
    }
    case 'line':
      return segmentsOf(mark);
    case 'label': {
      const { text, fontSize, isBold, align } = mark;
      const weight = isBold ? 'semibold' : 'regular';
      return [{ kind: 'words', ...placeOf(mark), text, fontSize, weight, alignment: ALIGNMENTS[align], ink }];
    }
    case 'area': // needs a path, and tells nothing
    case 'slice': // part of the ring
      return [];
  }
}

function placeOf({ x, y, width, height }: Box): Place {
  return { x: x + width / 2, y: y + height / 2, width, height };
}

function segmentsOf({ points, thickness, ink }: LineMark): Block[] {
  return pairs(points, (from, to) => ({
    kind: 'block',
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    width: Math.hypot(to.x - from.x, to.y - from.y) + thickness,
    height: thickness,
    radius: thickness / 2,
    degrees: (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI,
    ink: String(ink),
  }));
}

function ringOf(marks: SliceMark[]): Ring[] {
  const slices = marks.map(({ start, end, ink }) => ({
    start: 100 * start,
    percent: 100 * (end - start),
    ink: String(ink),
  }));
  return marks.slice(0, 1).map(({ x, y, radius, innerRadius }) => ({
    kind: 'ring',
    x,
    y,
    width: 2 * radius,
    height: 2 * radius,
    hole: innerRadius / radius,
    slices,
  }));
}
