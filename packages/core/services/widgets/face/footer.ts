import { widest } from '@core/chart/layout/labels';
import type { Box, LabelMark } from '@core/chart/marks';
import { textWidth } from '@core/chart/text';
import { above, lastRows, linesIn } from './lines';

const SEPARATOR = ' · ';

export interface Footer {
  /** Wordings of the time of the fetch, longest first. There are none when it stands elsewhere. */
  times: string[];
  warnings: string[];
}

/** The time at the foot of the box, and the warnings beside or above it. None is ever cut short. */
export function layOutFooter({ times, warnings }: Footer, box: Box, largest: number): LabelMark[] {
  const shortestTime = times.slice(-1);
  const fontSize = Math.min(largest, box.width / widest([...shortestTime, ...warnings], 1));
  const fits = (text: string) => textWidth(text, fontSize) <= box.width;
  const style = { fontSize, ink: 'warning', isBold: true } as const;

  const besideWarnings = times.find((time) => fits([time, ...warnings].join(SEPARATOR)));
  const time = besideWarnings ?? times.find(fits);
  const row = lastRows(box, 1, fontSize);
  const fetched = linesIn(row, time ? [time] : shortestTime, { fontSize, ink: 'muted' });

  const lines: string[] = [];
  for (const warning of warnings) {
    const longer = lines.at(-1)?.concat(SEPARATOR, warning);
    if (longer && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(warning);
  }
  if (besideWarnings) return [...fetched, ...linesIn(row, lines, { ...style, align: 'end' })];
  return [...linesIn(lastRows(above(fetched, box), lines.length, fontSize), lines, style), ...fetched];
}
