import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { isFigure } from '../spelling/notation';
import { type CsvLayout, ENCODINGS, LAST_HEADER_LINE, NO_HEADER, SEPARATORS } from './layout';
import { type CsvRecord, SEPARATOR_LINE, sampleRecords, usedWidth } from './records';

const SAMPLE_BYTES = 64 * 1024;
const ENCODING_SAMPLE_BYTES = 4 * 1024;
const SAMPLE_RECORDS = 100;
const LAST_ASCII = 0x7f;
/** chardet scores valid UTF-8 with few accents so, and may score a code page higher for the plain words around them. */
const VALID_UTF8_CONFIDENCE = 80;
const YEAR = /^(19|20)\d\d$/;

/** Only the bytes outside ASCII tell encodings apart, so the sample is taken around the first of them. */
export function proposeEncoding(bytes: Uint8Array): CsvLayout['encoding'] {
  const first = bytes.findIndex((byte) => byte > LAST_ASCII);
  if (first < 0) return 'utf-8';
  const sample = bytes.subarray(Math.max(0, first - ENCODING_SAMPLE_BYTES), first + ENCODING_SAMPLE_BYTES);
  const matches = analyse(sample);
  if (matches.some(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE)) return 'utf-8';
  const [likeliest] = matches.flatMap(({ name }) => ENCODINGS.filter((each) => each === normalizeEncoding(name)));
  return likeliest ?? 'windows-1252';
}

export function proposeLayout(bytes: Uint8Array, chosen: Partial<CsvLayout> & Pick<CsvLayout, 'encoding'>): CsvLayout {
  const text = new TextDecoder(chosen.encoding).decode(bytes.subarray(0, SAMPLE_BYTES));
  const separator = chosen.separator ?? SEPARATOR_LINE.exec(text)?.[1] ?? proposeSeparator(text);
  return {
    encoding: chosen.encoding,
    separator,
    headerLine: chosen.headerLine ?? proposeHeaderLine(sampleRecords(text, separator, SAMPLE_RECORDS)),
    // Our own export writes the mark and the guards together.
    removesGuards: chosen.removesGuards ?? getBOMEncoding(bytes) === 'utf-8',
  };
}

/** Papa Parse's answer for the first lines that make an even table, which leaves out any title above it. */
function proposeSeparator(text: string): string {
  const lines = text.split(/[\r\n]+/, SAMPLE_RECORDS).filter((line) => line.trim() !== '');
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

/** The first line that is as wide as the table, unless it already holds values. */
function proposeHeaderLine(sample: CsvRecord[]): number {
  const records = sample.filter((record) => usedWidth(record) > 0);
  const widths = records.map(usedWidth).filter((width) => width > 1);
  if (widths.length < 2) return records[0]?.line ?? 1;

  const usualWidth = widths.sort((one, other) => other - one)[Math.floor(widths.length / 2)];
  const at = records.findIndex((record) => usedWidth(record) >= usualWidth);
  const [above, first, below] = [records[at - 1], records[at], records[at + 1]];
  if (first.line > LAST_HEADER_LINE) return records[0].line;
  if (!holdsValues(first, below ?? first)) return first.line;
  return above?.line ?? NO_HEADER;
}

/** It has numbers or dates just where the row below has them. Years do not count, since they often head columns. */
function holdsValues({ fields }: CsvRecord, below: CsvRecord): boolean {
  const isLikeBelow = (field: string | null, at: number) =>
    !field || !below.fields[at] || isFigure(field) === isFigure(below.fields[at]);
  return fields.some((field) => field && isFigure(field) && !YEAR.test(field)) && fields.every(isLikeBelow);
}
