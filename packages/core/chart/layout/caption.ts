import { formatShort } from '../formatNumber';
import type { LabelMark, Mark } from '../marks';
import type { ChartPlot } from '../model';
import { barsOf } from '../plot';
import { textWidth } from '../text';
import type { LayoutSettings } from './frame';
import { label, lineHeight } from './labels';

// Longest first.
const MERGED = ['Merged bars: solid to the least, pale to the most', 'Solid: least · Pale: most', 'Merged bars'];
const CUT = ['“Other” is cut short', '“Other” is cut'];

/**
 * A line at the foot, for bars that cannot be read as usual. That depends on the size and on which series show, so it is
 * not one of the model's notes.
 */
export function captionOf(plot: ChartPlot, marks: Mark[], settings: LayoutSettings): LabelMark | undefined {
  const { width, height, fontSize } = settings;
  const text = wordingsFor(plot, marks).find((wording) => textWidth(wording, fontSize) <= width);
  return text ? label(text, { x: 0, y: height - lineHeight(fontSize) / 2 }, 'start', fontSize) : undefined;
}

function wordingsFor(plot: ChartPlot, marks: Mark[]): string[] {
  if (plot.type !== 'bar') return [];
  const cut = barsOf(plot).filter(({ isCut }) => isCut);
  const value = cut.length === 1 && cut[0].point.exact;
  if (value) return [`“Other” is cut short: it reaches ${formatShort(value, plot.format)}`, ...CUT];
  if (cut.length > 0) return CUT;
  return marks.some((mark) => mark.kind === 'rect' && (mark.opacity ?? 1) < 1) ? MERGED : [];
}
