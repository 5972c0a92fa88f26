import type { DotMark, Mark, Position } from '../marks';
import type { ChartSeries } from '../model';
import { fitNames } from '../names';
import { textWidth } from '../text';
import type { LayoutSettings } from './frame';
import { label, lineHeight } from './labels';

// In ems.
export const SWATCH_ROOM = 1.1;
const ENTRY_GAP = 0.8;
const SHORTEST_NAME = 4;
/** A legend takes one row for each so many ems of the drawing's height. */
const HEIGHT_PER_ROW = 7;

export function swatch(ink: ChartSeries['ink'], { x, y }: Position, fontSize: number): DotMark {
  const radius = 0.35 * fontSize;
  return { kind: 'dot', x: x + radius, y, radius, opacity: 1, ink };
}

/** Rows of names at the top. Names are shortened to fit, and those that still find no room are counted, as `+3`. */
export function layOutLegend(series: ChartSeries[], settings: LayoutSettings): { marks: Mark[]; height: number } {
  const { width, height, fontSize } = settings;
  const maxRows = Math.round(height / (HEIGHT_PER_ROW * fontSize));
  if (!settings.legend || series.length < 2) return { marks: [], height: 0 };

  const names = series.map(({ name }) => name);
  for (let shown = series.length; shown > 0; shown--) {
    for (let nameWidth = width - SWATCH_ROOM * fontSize; nameWidth >= SHORTEST_NAME * fontSize; nameWidth *= 0.85) {
      const texts = fitNames(names, nameWidth, fontSize);
      const entries: Entry[] = series.slice(0, shown).map(({ ink }, at) => ({ text: texts[at], ink }));
      if (shown < series.length) entries.push({ text: `+${series.length - shown}` });
      const { marks, rows } = flow(entries, settings);
      if (rows <= maxRows) return { marks, height: rows * rowHeight(fontSize) + fontSize / 4 };
    }
  }
  return { marks: [], height: 0 };
}

interface Entry {
  text: string;
  ink?: ChartSeries['ink'];
}

function rowHeight(fontSize: number): number {
  return 1.15 * lineHeight(fontSize);
}

function flow(entries: Entry[], { width, fontSize }: LayoutSettings): { marks: Mark[]; rows: number } {
  const marks: Mark[] = [];
  let [x, row] = [0, 0];
  for (const { text, ink } of entries) {
    const indent = ink === undefined ? 0 : SWATCH_ROOM * fontSize;
    const entryWidth = indent + textWidth(text, fontSize);
    if (x + entryWidth > width) [x, row] = [0, row + 1];
    const y = row * rowHeight(fontSize) + lineHeight(fontSize) / 2;
    if (ink !== undefined) marks.push(swatch(ink, { x, y }, fontSize));
    marks.push(label(text, { x: x + indent, y }, 'start', fontSize));
    x += entryWidth + ENTRY_GAP * fontSize;
  }
  return { marks, rows: row + 1 };
}
