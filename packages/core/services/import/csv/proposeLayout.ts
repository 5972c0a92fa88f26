import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { isFigure } from '../spelling/notation';
import { type CsvLayout, LAST_HEADER_LINE, NO_HEADER, NO_SEPARATOR, SEPARATORS } from './layout';
import { type CsvRecord, SEPARATOR_LINE, sampleRecords, usedWidth } from './records';

const SAMPLE_BYTES = 64 * 1024;
const SAMPLE_RECORDS = 100;
/** An empty second line, as below a title. */
const SET_APART = /^.+(\r?\n\r?\n|\r\r)/;
/** In a name or a sentence, a space follows. */
const SEPARATING = /[|\t]|[,;](?! )/;
const YEAR = /^(19|20)\d\d$/;

export function proposeLayout(bytes: Uint8Array, chosen: Partial<CsvLayout> & Pick<CsvLayout, 'encoding'>): CsvLayout {
  const text = new TextDecoder(chosen.encoding).decode(bytes.subarray(0, SAMPLE_BYTES));
  const separator = chosen.separator ?? SEPARATOR_LINE.exec(text)?.[1] ?? proposeSeparator(text);
  return {
    ...chosen,
    separator,
    headerLine: chosen.headerLine ?? proposeHeaderLine(sampleRecords(text, separator, SAMPLE_RECORDS)),
    // Our own export writes the mark and the guards together.
    removesGuards: chosen.removesGuards ?? getBOMEncoding(bytes) === 'utf-8',
  };
}

/** Papa Parse's answer for the first lines that make an even table, which leaves out any title above it. */
function proposeSeparator(text: string): string {
  const lines = text.split(/[\r\n]+/, SAMPLE_RECORDS).filter((line) => line.trim() !== '');
  if (isOneColumn(lines, SET_APART.test(text))) return NO_SEPARATOR;
  const guesses = lines.slice(0, LAST_HEADER_LINE).map((_, skipped) =>
    Papa.parse<string[]>(lines.slice(skipped).join('\n'), {
      delimitersToGuess: Object.values(SEPARATORS),
      preview: 10,
    }),
  );
  const even = guesses.find(
    ({ data, errors }) => errors.length === 0 && data.length > 1 && data.every((row) => row.length === data[0].length),
  );
  return (even ?? guesses[0])?.meta.delimiter ?? SEPARATORS.comma;
}

/** A program that separates with one mark saves a single column with none, and leaves the other mark unquoted. */
function isOneColumn([name = '', ...values]: string[], isSetApart: boolean): boolean {
  if (/[,;|\t]/.test(name) || !values.some((value) => /[,;]/.test(value))) return false;
  if (values.every(isFigure)) return true;
  const [first, ...rest] = values.map((value) => value.split(/[,;] /).some(isFigure));
  const startsWithHeader = !first && rest.length > 0 && rest.every(Boolean);
  return !isSetApart && !startsWithHeader && !values.some((value) => SEPARATING.test(value));
}

/** The first line that is as wide as the table, unless it already holds values. */
function proposeHeaderLine(sample: CsvRecord[]): number {
  const records = sample.filter((record) => usedWidth(record) > 0);
  const widths = records.map(usedWidth).filter((width) => width > 1);
  if (widths.length < 2) return records[0]?.line ?? 1;

  const usualWidth = widths.sort((one, other) => other - one)[Math.floor(widths.length / 2)];
  const at = records.findIndex((record) => usedWidth(record) >= usualWidth);
  const [above, first, below] = [records[at - 1], records[at], records[at + 1]];
  if (first.line > LAST_HEADER_LINE) return records[0].line;
  if (!isLike(first, below ?? first)) return first.line;
  if (hasFigures(first)) return above?.line ?? NO_HEADER;
  return at === 1 && lacksOneName(above, first, usualWidth) ? above.line : first.line;
}

/** A title is rarely one field short of the table, unless a spreadsheet padded it to two columns. */
function lacksOneName(record: CsvRecord, next: CsvRecord, width: number): boolean {
  const isPaddedTitle = usedWidth(record) === 1 && record.fields.length > 1;
  return record.line === next.line - 1 && usedWidth(record) === width - 1 && !isPaddedTitle && !hasFigures(record);
}

/** It has numbers or dates just where the other has them. */
function isLike({ fields }: CsvRecord, other: CsvRecord): boolean {
  return fields.every((field, at) => !field || !other.fields[at] || isFigure(field) === isFigure(other.fields[at]));
}

/** Years do not count, since they often head columns. */
function hasFigures({ fields }: CsvRecord): boolean {
  return fields.some((field) => field && isFigure(field) && !YEAR.test(field));
}
