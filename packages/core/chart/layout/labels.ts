import { max, pairs } from 'd3-array';
import type { Box, Ink, LabelMark, Position } from '../marks';
import { fitNames } from '../names';
import { textWidth } from '../text';
import type { Tick } from '../ticks';
import { clamp, type LayoutSettings, type Scale } from './frame';

const ANCHORS = { start: 0, middle: 0.5, end: 1 };

export function lineHeight(fontSize: number): number {
  return 1.25 * fontSize;
}

export function widest(texts: string[], fontSize: number): number {
  return max(texts, (text) => textWidth(text, fontSize)) ?? 0;
}

/** `y` is the middle of the line. */
export function label(
  text: string,
  { x, y }: Position,
  align: LabelMark['align'],
  fontSize: number,
  ink: Ink = 'muted',
): LabelMark {
  const [width, height] = [textWidth(text, fontSize), lineHeight(fontSize)];
  return { kind: 'label', text, x: x - ANCHORS[align] * width, y: y - height / 2, width, height, fontSize, align, ink };
}

/** The ticks' labels along the foot of the drawing, nudged inside its edges. There are none if they would crowd. */
export function footLabels(
  ticks: Tick[],
  scale: Scale,
  { width, height, fontSize }: LayoutSettings,
  gap: number,
): LabelMark[] {
  const y = height - lineHeight(fontSize) / 2;
  const labels = ticks.map((tick) => {
    const centred = label(tick.label, { x: scale(tick.at), y }, 'middle', fontSize);
    return { ...centred, x: clamp(centred.x, 0, width - centred.width) };
  });
  const areApart = pairs(labels).every(([left, right]) => left.x + left.width + gap <= right.x);
  return areApart && labels.every((mark) => mark.text !== '' && mark.width <= width) ? labels : [];
}

/** As many foot labels as fit, up to about `most`. */
export function fittingFootLabels(
  ticksFor: (count: number) => Tick[],
  most: number,
  scale: Scale,
  settings: LayoutSettings,
): LabelMark[] {
  for (let count = Math.ceil(most); count > 0; count--) {
    const labels = footLabels(ticksFor(count), scale, settings, 1.25 * settings.fontSize);
    if (labels.length > 0) return labels;
  }
  return [];
}

/** The first and the last label, flush with the area's sides. */
export function endLabels(ticks: Tick[], area: Box, { height, fontSize }: LayoutSettings): LabelMark[] {
  if (ticks.length < 2) return [];
  const y = height - lineHeight(fontSize) / 2;
  const ends = [ticks[0].label, ticks[ticks.length - 1].label];
  const [first, last] = fitNames(ends, (area.width - fontSize / 2) / 2, fontSize);
  return [
    label(first, { x: area.x, y }, 'start', fontSize),
    label(last, { x: area.x + area.width, y }, 'end', fontSize),
  ];
}
