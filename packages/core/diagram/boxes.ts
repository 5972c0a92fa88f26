import type { Box, DiagramTable, Point, Size } from './model';

export const FONT_SIZE = 12;
export const HEADER_HEIGHT = 28;
export const CORNER_RADIUS = 6;
const ROW_HEIGHT = 20;
const PADDING = 10;
/** From the middle of a line of text down to its baseline. */
const BASELINE = 4;
/** Of a monospaced font. */
const CHARACTER_WIDTH = 0.61 * FONT_SIZE;

/** The theme's colours that a diagram uses. */
export type DiagramColors = Record<'surface' | 'outlineMuted' | 'accent' | 'accentSoft' | 'text' | 'textMuted', string>;

/** Placed from its box's corner. */
export interface Label extends Point {
  text: string;
  color: keyof DiagramColors;
  anchor: 'start' | 'end';
}

/** East Asian letters and emoji take about two places. */
const widthOf = (text: string) => text.replace(/[^\0-\u10ff]/gu, '..').length * CHARACTER_WIDTH;

/** What cannot be drawn on one line, or held by XML, shows as the replacement character. */
const printable = (text: string) => text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '\ufffd');

function nameIndent({ columns }: DiagramTable): number {
  return PADDING + Math.max(0, ...columns.map(({ keys }) => keys.length)) * widthOf('PK ');
}

export function sizeOf(table: DiagramTable): Size {
  const widestColumn = Math.max(0, ...table.columns.map(({ name, type }) => widthOf(`${name}  ${type}`)));
  return {
    width: Math.ceil(Math.max(PADDING + widthOf(table.title), nameIndent(table) + widestColumn) + PADDING),
    height: HEADER_HEIGHT + table.columns.length * ROW_HEIGHT + PADDING,
  };
}

/** From the top of a box to the middle of a column's line. */
export function columnMiddle(position: number): number {
  return HEADER_HEIGHT + PADDING / 2 + (position + 0.5) * ROW_HEIGHT;
}

export function titleLabel({ title }: Box): Label {
  return { text: printable(title), x: PADDING, y: HEADER_HEIGHT / 2 + BASELINE, color: 'text', anchor: 'start' };
}

export function columnLabels(box: Box): Label[] {
  const indent = nameIndent(box);
  const labels = box.columns.flatMap(({ name, type, keys }, position): Label[] => {
    const y = columnMiddle(position) + BASELINE;
    return [
      { text: keys.join(' '), x: PADDING, y, color: 'accent', anchor: 'start' },
      { text: printable(name), x: indent, y, color: 'text', anchor: 'start' },
      { text: printable(type), x: box.width - PADDING, y, color: 'textMuted', anchor: 'end' },
    ];
  });
  return labels.filter(({ text }) => text !== '');
}
