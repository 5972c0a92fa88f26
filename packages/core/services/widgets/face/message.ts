import type { Box, Mark, RectMark } from '@core/chart/marks';
import { wrapText } from '@core/chart/text';
import { above, fittingSize, lastRows, linesIn } from './lines';
import type { Measures } from './measures';
import type { Message } from './words';

const MAX_HINT_LINES = 3;
/** Of an emblem's side. It is small and grey, so that nobody takes it for data. */
const BAR_HEIGHTS = [0.5, 1, 0.75];

/** Words in place of a chart, at the foot of the box, under an emblem if there is room. */
export function layOutWords({ heading, hint }: Message, box: Box, measures: Measures): Mark[] {
  const hintSize = measures.caption + 1;
  const hintTexts = wrapText(hint, box.width, hintSize, MAX_HINT_LINES);
  const hintLines = linesIn(lastRows(box, hintTexts.length, hintSize), hintTexts, { fontSize: hintSize, ink: 'muted' });

  const fontSize = fittingSize(heading, box.width, measures.title + 3);
  const row = lastRows(above(hintLines, box, 2), 1, fontSize);
  const headingLine = linesIn(row, [heading], { fontSize, ink: 'text', isBold: true });

  const rest = above(headingLine, box, measures.margin / 2);
  const side = 2 * measures.title;
  return [...(rest.height >= side + measures.gap ? emblem(rest, side) : []), ...headingLine, ...hintLines];
}

function emblem({ x, y, height }: Box, side: number): RectMark[] {
  const step = side / BAR_HEIGHTS.length;
  return BAR_HEIGHTS.map((share, index) => ({
    kind: 'rect',
    x: x + index * step,
    y: y + height - share * side,
    width: 0.7 * step,
    height: share * side,
    radius: 2,
    ink: 'other',
  }));
}
