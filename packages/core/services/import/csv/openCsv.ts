import { CulvertError } from '@core/ports/errors';
import { formatCount } from '@core/values/formatCount';
import { unguardFormula } from '@core/values/formulaGuard';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { distinctNames } from '../../export/distinctNames';
import { forEachInSlices, type Pause, pauseFor } from '../inSlices';
import type { Source, SourceTable } from '../source';
import { type CsvLayout, NO_HEADER } from './layout';
import { proposeEncoding, proposeLayout } from './proposeLayout';
import { type CsvRecord, readRecords, usedWidth } from './records';

export function openCsv(fileName: string, bytes: Uint8Array): Source {
  const encoding = proposeEncoding(bytes);
  const layoutWith = (chosen: Partial<CsvLayout>) => proposeLayout(bytes, { encoding, ...chosen });
  return {
    fileName,
    tableNames: [fileName.replace(/(?<=.)\.\w+$/, '')],
    layout: layoutWith,
    async read(name, chosen, signal) {
      const layout = layoutWith(chosen);
      const pause = pauseFor(signal);
      return toTable(name, await readRecords(decode(bytes, layout), layout.separator, pause), layout, pause);
    },
  };
}

function decode(bytes: Uint8Array, { encoding }: CsvLayout): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw wrongEncoding(encoding, cause);
  }
}

async function toTable(name: string, records: CsvRecord[], layout: CsvLayout, pause: Pause): Promise<SourceTable> {
  const header = headerOf(records, layout);
  const below = records.filter(({ line }) => line > header.line);
  // In a file of one column, an empty line is the only way to write NULL.
  const body = header.fields.length === 1 ? below : below.filter((record) => !isBlank(record));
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

function wrongEncoding(encoding: string, cause?: unknown): CulvertError {
  return new CulvertError('invalid', `The file is not text in the encoding ${encoding.toUpperCase()}.`, {
    hint: 'Choose the encoding that it was saved in.',
    cause,
  });
}
