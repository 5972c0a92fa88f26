import type { ChartLayout } from '../marks';
import { fitText, textWidth } from '../text';
import type { LayoutSettings } from './frame';
import { label, lineHeight } from './labels';

/** Words in the middle of the drawing. */
export function layOutMessage(message: string, { width, height, fontSize }: LayoutSettings): ChartLayout {
  const maxLines = Math.floor(height / lineHeight(fontSize));
  const lines: string[] = [];
  for (const word of message.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    const joins = lines.length > 0 && (lines.length >= maxLines || textWidth(longer, fontSize) <= width);
    if (joins) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  const marks = lines.slice(0, maxLines).map((line, index) => {
    const y = height / 2 + (index - (lines.length - 1) / 2) * lineHeight(fontSize);
    return label(fitText(line, width, fontSize), { x: width / 2, y }, 'middle', fontSize);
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
