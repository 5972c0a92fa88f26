import { label, lineHeight } from '@core/chart/layout/labels';
import type { Box, Ink, LabelMark } from '@core/chart/marks';
import { textWidth } from '@core/chart/text';

export interface TextStyle {
  fontSize: number;
  ink: Ink;
  isBold?: boolean;
  align?: 'start' | 'end';
}

/** Lines of text, downwards from the top of the box. */
export function linesIn(box: Box, texts: string[], { fontSize, ink, isBold, align = 'start' }: TextStyle): LabelMark[] {
  const x = align === 'start' ? box.x : box.x + box.width;
  return texts.map((text, row) => {
    const y = box.y + (row + 0.5) * lineHeight(fontSize);
    return { ...label(text, { x, y }, align, fontSize, ink), isBold };
  });
}

/** For text that must not be cut short: the size, up to `largest`, at which all of it fits. */
export function fittingSize(text: string, width: number, largest: number): number {
  return Math.min(largest, width / textWidth(text, 1));
}

/** What is left of the box beneath the lines. */
export function beneath(lines: LabelMark[], box: Box, gap = 0): Box {
  const y = Math.max(box.y, ...lines.map((line) => line.y + line.height + gap));
  return { ...box, y, height: box.y + box.height - y };
}

/** What is left of the box above the lines. */
export function above(lines: LabelMark[], box: Box, gap = 0): Box {
  return { ...box, height: Math.min(box.height, ...lines.map((line) => line.y - gap - box.y)) };
}

/** The lowest part of the box, just high enough for that many lines. */
export function lastRows(box: Box, count: number, fontSize: number): Box {
  const height = count * lineHeight(fontSize);
  return { ...box, y: box.y + box.height - height, height };
}
