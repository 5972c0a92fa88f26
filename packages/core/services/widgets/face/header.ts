import { inset } from '@core/chart/layout/frame';
import { widest } from '@core/chart/layout/labels';
import type { Box, LabelMark } from '@core/chart/marks';
import type { ChartHeadline, ChartPlot } from '@core/chart/model';
import { fitText, textWidth, wrapText } from '@core/chart/text';
import { greatest } from 'd3-array';
import { above, beneath, fittingSize, lastRows, linesIn, type TextStyle } from './lines';
import type { Measures } from './measures';

/** A value shrinks to this share of its size before it is abbreviated. It is never cut short. */
const LEAST_SHRINK = 0.6;
/** Beside the title, the value and its caption may take this share of the width. */
const VALUE_COLUMN = 0.55;
const COLUMN_GAP = 4;

export interface Header {
  title: LabelMark[];
  headline: LabelMark[];
  /** A free row beneath the title, level with the value's caption. */
  spare?: Box;
}

export function layOutTitle(title: string, box: Box, { title: fontSize }: Measures, maxLines: number): LabelMark[] {
  return linesIn(box, wrapText(title, box.width, fontSize, maxLines), { fontSize, ink: 'text', isBold: true });
}

/** The title, the chart's main value, what that value is, and its change. A stale value is greyed. */
export function layOutHeader(title: string, plot: ChartPlot, box: Box, measures: Measures, isStale: boolean): Header {
  const isNumber = plot.type === 'number';
  const fontSize = isNumber ? measures.loneValue : measures.value;
  const style: TextStyle = { fontSize, ink: isStale ? 'muted' : 'text', isBold: true };

  if (measures.name === 'medium' && !isNumber) {
    const headline = besideTitle(plot, inset(box, { left: (1 - VALUE_COLUMN) * box.width }), style, measures);
    const width = Math.min(...headline.map(({ x }) => x)) - COLUMN_GAP - box.x;
    const lines = layOutTitle(title, { ...box, width }, measures, 2);
    if (lines.length > 1) return { title: lines, headline };
    const spare = { ...beneath(headline.slice(0, 1), box), width };
    const row = lastRows({ ...box, width, height: spare.y - box.y - 2 }, 1, measures.title);
    return { title: layOutTitle(title, row, measures, 1), headline, spare };
  }
  const lines = layOutTitle(title, box, measures, measures.name === 'large' ? 2 : 1);
  const layOut = measures.name === 'small' ? inOneColumn : inTwoColumns;
  return { title: lines, headline: layOut(plot, beneath(lines, box), style, measures) };
}

function besideTitle({ headline }: ChartPlot, box: Box, style: TextStyle, { caption }: Measures): LabelMark[] {
  const value = valueIn(box, headline, { ...style, align: 'end' });
  const withChange = [headline.label, ...changeOf(headline)].join(' · ');
  const text = textWidth(withChange, caption) <= box.width ? withChange : headline.label;
  return [...value, ...captionIn(beneath(value, box), text, caption, 'end')];
}

/** The caption says what the value is, so the change gives way to it. */
function inOneColumn(plot: ChartPlot, box: Box, style: TextStyle, { caption }: Measures): LabelMark[] {
  const { headline } = plot;
  const value = valueIn(box, headline, style);
  const row = beneath(value, box);
  const label = captionIn(row, headline.label, caption);
  const changeWidth = widest(changeOf(headline), caption);
  const fitsBeside = label[0].width + COLUMN_GAP + changeWidth <= box.width;
  const fitsBeneath = plot.type === 'number' && changeWidth <= box.width;
  if (!fitsBeside && !fitsBeneath) return [...value, ...label];
  return [
    ...value,
    ...label,
    ...changeIn(fitsBeside ? row : beneath(label, box), plot, caption, fitsBeside ? 'end' : 'start'),
  ];
}

function inTwoColumns(plot: ChartPlot, box: Box, style: TextStyle, measures: Measures): LabelMark[] {
  const { headline } = plot;
  const { caption, title } = measures;
  const changeWidth = widest(changeOf(headline), title);
  const room = (1 - VALUE_COLUMN) * box.width;
  if (!headline.change || changeWidth > room) return inOneColumn(plot, box, style, measures);

  const sinceText = fitText(`since ${headline.change.since}`, room, caption);
  const value = valueIn(inset(box, { right: changeWidth + COLUMN_GAP }), headline, style);
  const row = beneath(value, box);
  const since = captionIn(row, sinceText, caption, 'end');
  return [
    ...value,
    ...captionIn(inset(row, { right: since[0].width + COLUMN_GAP }), headline.label, caption),
    ...changeIn(lastRows(above(since, box), 1, title), plot, title, 'end'),
    ...since,
  ];
}

function valueIn(box: Box, { text, short }: ChartHeadline, style: TextStyle): LabelMark[] {
  const shown = textWidth(text, LEAST_SHRINK * style.fontSize) <= box.width ? text : short;
  return linesIn(box, [shown], { ...style, fontSize: fittingSize(shown, box.width, style.fontSize) });
}

function captionIn(box: Box, text: string, fontSize: number, align?: TextStyle['align']): LabelMark[] {
  return linesIn(box, [fitCaption(text, box.width, fontSize)], { fontSize, ink: 'muted', align });
}

/** Shortens the longest part first, so that a series' long name does not push out the value's date. */
function fitCaption(text: string, width: number, fontSize: number): string {
  const longest = greatest(text.split(' · '), (part) => textWidth(part, fontSize)) ?? text;
  const room = width - textWidth(text, fontSize) + textWidth(longest, fontSize);
  const shortened = fitText(longest, room, fontSize);
  return shortened ? text.replace(longest, () => shortened) : fitText(text, width, fontSize);
}

/** Neither green nor red: a rise is good news of revenue and bad news of errors. */
function changeIn(box: Box, { headline, series }: ChartPlot, fontSize: number, align: TextStyle['align']): LabelMark[] {
  const ink = series.length === 1 ? series[0].ink : 'text';
  return linesIn(box, changeOf(headline), { fontSize, ink, isBold: true, align });
}

function changeOf({ change }: ChartHeadline): string[] {
  if (!change) return [];
  return [change.direction === 'flat' ? 'No change' : (change.percent ?? change.text)];
}
