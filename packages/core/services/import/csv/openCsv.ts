import { CulvertError } from '@core/ports/errors';
import { distinctNames } from '@core/results/distinctNames';
import { formatCount } from '@core/values/formatCount';
import { unguardFormula } from '@core/values/formulaGuard';
import { forEachInSlices, type Pause, pauseFor } from '../inSlices';
import type { Source, SourceTable } from '../source';
import { decode, proposeEncoding, wrongEncoding } from './encoding';
import { type CsvLayout, NO_HEADER } from './layout';
import { proposeLayout } from './proposeLayout';
import { type CsvRecord, readRecords, usedWidth } from './records';

/** As our export writes it. A spreadsheet, whose blank rows look like rows of NULLs, quotes no plain name. */
const LAST_NAME_QUOTED = /^[^\r\n]*,("[^"]*")+\r\n/;

export function openCsv(fileName: string, bytes: Uint8Array): Source {
  const encoding = proposeEncoding(bytes);
  const layoutWith = (chosen: Partial<CsvLayout>) => proposeLayout(bytes, { encoding, ...chosen });
  return {
    fileName,
    tableNames: [fileName.replace(/(?<=.)\.\w+$/, '')],
    layout: layoutWith,
    async read(name, chosen, signal) {
      const layout = layoutWith(chosen);
      return toTable(name, decode(bytes, layout.encoding), layout, pauseFor(signal));
    },
  };
}

async function toTable(name: string, text: string, layout: CsvLayout, pause: Pause): Promise<SourceTable> {
  const records = await readRecords(text, layout.separator, pause);
  const header = headerOf(records, layout);
  const below = records.filter(({ line }) => line > header.line);
  // In a file of one column, an empty line is the only way to write NULL.
  const hasNullRows = header.fields.length === 1 || LAST_NAME_QUOTED.test(text);
  const isNullRow = ({ fields }: CsvRecord) => hasNullRows && fields.length === header.fields.length;
  const body = below.filter((record) => !isBlank(record) || isNullRow(record));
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
    csv: { layout, lines: body.map(({ line }) => line), blankRows: below.length - body.length, hasGuards },
  };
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
    hint: 'Check the separator and the header row, or mend that line in the file.',
  });
}
