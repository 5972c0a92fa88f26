import { CulvertError } from '@core/ports/errors';
import { distinctNames } from '@core/results/distinctNames';
import { formatCount } from '@core/values/formatCount';
import { unguardFormula } from '@core/values/formulaGuard';
import { forEachInSlices, type Pause, pauseFor } from '../inSlices';
import type { Doubts, Source, SourceTable } from '../source';
import { decode, possibleEncodings, wrongEncoding } from './encoding';
import { describeExtraRows, findExtraRows } from './extraRows';
import { type CsvLayout, EXTRA_ROWS, NO_HEADER } from './layout';
import { proposeLayout } from './proposeLayout';
import { type CsvRecord, readRecords, usedWidth } from './records';
import { sampleWords } from './wordSamples';

/** As our export writes it. A spreadsheet, whose blank rows look like rows of NULLs, quotes no plain name. */
const LAST_NAME_QUOTED = /^[^\r\n]*,("[^"]*")+\r\n/;

export function openCsv(fileName: string, bytes: Uint8Array): Source {
  const encodings = possibleEncodings(bytes);
  const wordSamples = encodings.length > 1 ? sampleWords(bytes, encodings) : [];
  const encoding = wordSamples[0]?.encoding ?? encodings[0];
  const layoutWith = (chosen: Partial<CsvLayout>) => proposeLayout(bytes, { encoding, ...chosen });
  return {
    fileName,
    tableNames: [fileName.replace(/(?<=.)\.\w+$/, '')],
    layout: layoutWith,
    wordSamples,
    async read(name, chosen, signal) {
      const layout = layoutWith(chosen);
      const table = await toTable(name, decode(bytes, layout.encoding), layout, pauseFor(signal));
      if (encodings.length > 1 && !chosen.encoding) table.csv.doubts.encoding = 'The file does not name its encoding.';
      return table;
    },
  };
}

async function toTable(name: string, text: string, layout: CsvLayout, pause: Pause): Promise<Required<SourceTable>> {
  const records = await readRecords(text, layout.separator, pause);
  const header = headerOf(records, layout);
  const below = records.filter(({ line }) => line > header.line);
  // In a file of one column, an empty line is the only way to write NULL.
  const hasNullRows = header.fields.length === 1 || LAST_NAME_QUOTED.test(text);
  const isNullRow = ({ fields }: CsvRecord) => hasNullRows && fields.length === header.fields.length;
  const filled = below.filter((record) => !isBlank(record) || isNullRow(record));
  const { body, ...aboutExtraRows } = settleExtraRows(filled, layout);
  checkWidths(header, body);

  const isUsed = (at: number) => header.fields[at]?.trim() || body.some(({ fields }) => fields[at]);
  const places = [...header.fields.keys()].filter(isUsed);
  // Where the header has a space after each separator, that space belongs to the separator.
  const isSpaced = header.fields.every((field, at) => at === 0 || field?.startsWith(' '));
  let hasGuards = false;
  const valuesOf = ({ fields }: CsvRecord) =>
    places.map((at) => {
      const field = isSpaced && at > 0 ? withoutSpace(fields[at]) : (fields[at] ?? null);
      const unguarded = field && unguardFormula(field);
      hasGuards ||= unguarded !== field;
      return layout.removesGuards ? unguarded : field;
    });

  const names = distinctNames(valuesOf(header).map((field) => field?.trim() ?? ''));
  const rows: SourceTable['rows'] = [];
  await forEachInSlices(body, pause, (record) => rows.push(valuesOf(record)));
  return {
    name,
    columns: names.map((column) => ({ name: column })),
    rows,
    unreadable: [],
    csv: {
      layout,
      lines: body.map(({ line }) => line),
      blankRows: below.length - filled.length,
      hasGuards,
      ...aboutExtraRows,
    },
  };
}

/** They stay in, and in doubt, until the user has chosen. */
function settleExtraRows(records: CsvRecord[], layout: CsvLayout) {
  const found = findExtraRows(records);
  const extraRows: Doubts = {};
  const doubts: Doubts = {};
  for (const kind of EXTRA_ROWS.filter((each) => found[each].length > 0)) {
    extraRows[kind] = describeExtraRows(kind, found[kind]);
    if (!layout[kind]) doubts[kind] = extraRows[kind];
  }
  const leftOut = new Set(EXTRA_ROWS.flatMap((kind) => (layout[kind] === 'leaveOut' ? found[kind] : [])));
  return { body: records.filter((record) => !leftOut.has(record)), extraRows, doubts };
}

function withoutSpace(field: string | null = null): string | null {
  return field?.startsWith(' ') ? field.slice(1) || null : field;
}

function isBlank(record: CsvRecord): boolean {
  return usedWidth(record) === 0 && !record.fields.includes('');
}

function headerOf(records: CsvRecord[], { headerLine, encoding }: CsvLayout): CsvRecord {
  const first = records.find((record) => record.line >= headerLine && !isBlank(record));
  if (!first) throw new CulvertError('invalid', `The file holds nothing from line ${headerLine || 1} on.`);
  if (first.fields.some((field) => field?.includes('\0'))) throw wrongEncoding(encoding);
  return headerLine === NO_HEADER ? { line: NO_HEADER, fields: first.fields.map(() => null) } : first;
}

/** The rows may differ from the header only all alike, and only by separators at the line's end. */
function checkWidths(header: CsvRecord, body: CsvRecord[]): void {
  const width = header.fields.length;
  const ragged = body.find(({ fields }) => fields.length !== width);
  if (!ragged) return;
  const found = ragged.fields.length;
  const isAlike = (record: CsvRecord) => record.fields.length === found && usedWidth(record) <= width;
  if (found >= usedWidth(header) && body.every(isAlike)) return;
  const fields = found === 1 ? '1 field' : `${found} fields`;
  throw new CulvertError('invalid', `Line ${formatCount(ragged.line)} has ${fields}, but the table has ${width}.`, {
    hint:
      width === 1
        ? 'If the file has one column, choose None as the separator. If it starts with a title, choose the header row.'
        : 'Check the separator and the header row, or mend that line in the file.',
  });
}
