import type { ChartLayout } from '../marks';
import { wrapText } from '../text';
import type { LayoutSettings } from './frame';
import { label, lineHeight } from './labels';

/** Words in the middle of the drawing. */
export function layOutMessage(message: string, { width, height, fontSize }: LayoutSettings): ChartLayout {
  const lines = wrapText(message, width, fontSize, Math.floor(height / lineHeight(fontSize)));
  const marks = lines.map((line, index) => {
    const y = height / 2 + (index - (lines.length - 1) / 2) * lineHeight(fontSize);
    return label(line, { x: width / 2, y }, 'middle', fontSize);
  });
  const area = { x: 0, y: 0, width, height };
  return {
    width,
    height,
    marks,
    area,
    xDomain: [0, 1],
    yDomain: [0, 1],
    isHorizontal: false,
    targets: [],
    touchBy: 'x',
  };
}
