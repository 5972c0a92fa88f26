import { widest } from '@core/chart/layout/labels';
import type { Box, LabelMark } from '@core/chart/marks';
import { textWidth } from '@core/chart/text';
import { above, lastRows, linesIn } from './lines';

const SEPARATOR = ' · ';

/** The time of the fetch at the foot of the box, and the warnings beside or above it. None is ever cut short. */
export function layOutFooter(time: string, warnings: string[], box: Box, largest: number): LabelMark[] {
  const fontSize = Math.min(largest, box.width / widest([time, ...warnings], 1));
  const fits = (text: string) => textWidth(text, fontSize) <= box.width;
  const style = { fontSize, ink: 'warning', isBold: true } as const;

  const wordings = [`Fetched ${time}`, time];
  const besideWarnings = wordings.find((wording) => fits([wording, ...warnings].join(SEPARATOR)));
  const row = lastRows(box, 1, fontSize);
  const fetched = linesIn(row, [besideWarnings ?? wordings.find(fits) ?? time], { fontSize, ink: 'muted' });

  const lines: string[] = [];
  for (const warning of warnings) {
    const longer = lines.at(-1)?.concat(SEPARATOR, warning);
    if (longer && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(warning);
  }
  if (besideWarnings) return [...fetched, ...linesIn(row, lines, { ...style, align: 'end' })];
  return [...linesIn(lastRows(above(fetched, box), lines.length, fontSize), lines, style), ...fetched];
}
