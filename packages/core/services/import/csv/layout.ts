/** By their names in the WHATWG Encoding Standard. */
export const CODE_PAGES = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'iso-8859-2',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;
export const ENCODINGS = ['utf-8', 'utf-16le', 'utf-16be', ...CODE_PAGES] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** The first wins a tie, since commas are the likeliest to be part of the values. */
export const SEPARATORS = { tab: '\t', semicolon: ';', bar: '|', comma: ',' } as const;
/** For a file of one column. It is a control character, which no typed text holds. */
export const NO_SEPARATOR = '\x1f';

/** How far down the header is looked for. */
export const LAST_HEADER_LINE = 30;
export const NO_HEADER = 0;

/** Rows that spreadsheets often have around their data. */
export const EXTRA_ROWS = ['units', 'totals'] as const;
export type ExtraRows = (typeof EXTRA_ROWS)[number];
export const EXTRA_ROW_CHOICES = ['leaveOut', 'import'] as const;

export interface CsvLayout extends Partial<Record<ExtraRows, (typeof EXTRA_ROW_CHOICES)[number]>> {
  encoding: Encoding;
  separator: string;
  /** Counted from 1. The lines above it are left out. */
  headerLine: number;
  /** Takes off the apostrophe that keeps a spreadsheet from running text as a formula. */
  removesGuards: boolean;
}
