import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import { familyOf, formatSqlType, isNumeric } from '@core/ports/sqlType';
import { shortenName } from '@ui/components/shortenName';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { textStyles } from '@ui/theme/typography';
import { cellText, MAX_CELL_CHARACTERS, type WordCell } from './cellText';

export const CELL_PADDING = space.sm + 2;
export const SMALL_FONT_SIZE = 11;

/** Every letter of the mono font is 0.6 em wide. Some screens round that up to a whole pixel. */
const letterWidth = (fontSize: number) => Math.ceil(0.6 * fontSize);
/** Prose and bytes give way sooner than numbers and dates, so that the next column stays in sight. */
const MAX_PROSE_CHARACTERS = 28;
const PROSE_FAMILIES = ['text', 'xml', 'binary', 'spatial', 'clr'];
/** A wider heading would push its right-aligned numbers off a small phone's screen. */
export const MAX_HEADING_CHARACTERS = 26;
const SORT_MARK_CHARACTERS = 2;
const CELLS_TO_MEASURE = 10_000;
/** Hangul, CJK and full-width forms, which take about two letters' room. */
const WIDE_CHARACTERS = /[\u1100-\u115F\u2E80-\uD7A3\uF900-\uFAFF\uFF00-\uFF60]/g;

export interface PlacedColumn {
  column: SqlColumn;
  index: number;
  left: number;
  width: number;
  alignRight: boolean;
}

interface Options {
  fontScale: number;
  sortable?: boolean;
  wordCell?: WordCell;
  /** What the header shows for a column without a name. */
  noName: string;
}

/** Fits each column to its header and to rows taken evenly from the whole result. */
export function placeColumns(columns: SqlColumn[], rows: SqlRow[], options: Options): PlacedColumn[] {
  const sample = spreadIndexes(rows.length, Math.ceil(CELLS_TO_MEASURE / columns.length));
  let left = 0;
  return columns.map((column, columnIndex) => {
    const texts = sample.map((rowIndex) =>
      cellText({ value: rows[rowIndex][columnIndex], column, rowIndex, columnIndex }, options.wordCell),
    );
    const isProse = columns.length > 1 && PROSE_FAMILIES.includes(familyOf(column.type));
    const width = widthOf(column, texts, isProse ? MAX_PROSE_CHARACTERS : MAX_CELL_CHARACTERS, options);
    const placed = { column, index: columnIndex, left, width, alignRight: isNumeric(column.type) };
    left += width;
    return placed;
  });
}

export function columnsBetween(columns: PlacedColumn[], from: number, to: number): PlacedColumn[] {
  return columns.filter(({ left, width }) => left + width > from && left < to);
}

export function smallTextWidth(text: string, fontScale: number): number {
  return text.length * letterWidth(SMALL_FONT_SIZE * fontScale);
}

function widthOf(column: SqlColumn, texts: string[], most: number, { fontScale, sortable, noName }: Options): number {
  const heading =
    lettersIn(shortenName(column.name || noName, MAX_HEADING_CHARACTERS)) + (sortable ? SORT_MARK_CHARACTERS : 0);
  const letters = texts.reduce((widest, text) => Math.max(widest, lettersIn(text)), heading);
  const content = Math.max(
    Math.min(letters, most) * letterWidth(textStyles.mono.fontSize * fontScale),
    smallTextWidth(formatSqlType(column.type), fontScale),
  );
  return Math.max(TOUCH_TARGET, content + 2 * CELL_PADDING + 1);
}

function lettersIn(text: string): number {
  return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

/** Up to `most` indexes below `count`, the first and the last among them. */
function spreadIndexes(count: number, most: number): number[] {
  const length = Math.min(count, most);
  const step = (count - 1) / Math.max(1, length - 1);
  return Array.from({ length }, (_, at) => Math.round(at * step));
}
