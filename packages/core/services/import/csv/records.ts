import { CulvertError } from '@core/ports/errors';
import { formatCount } from '@core/values/formatCount';
import Papa from 'papaparse';
import type { Pause } from '../inSlices';

export interface CsvRecord {
  line: number;
  /** An empty field is NULL, and `""` is empty text. */
  fields: (string | null)[];
}

const CHUNK_CHARACTERS = 256 * 1024;

/** Half a surrogate pair, which no decoded text can hold. */
const EMPTY_TEXT = '\ud800';

/** Excel's way to name the separator. */
export const SEPARATOR_LINE = /^"?sep=([^"\r\n])[^\r\n]*(?:\r\n?|\n)/i;

/** Papa Parse takes one kind of line end, and reads `""` as an empty field. This evens out the one and marks the other. */
function prepare(text: string, separator: string): string {
  const edge = `[\\r\\n${separator.replace(/[\\\]]/, '\\$&')}]`;
  const quotedFieldOrReturn = new RegExp(`(?<=^|${edge}) *("[^"]*(?:""[^"]*)*") *(?=${edge}|$)|\\r\\n?`, 'g');
  return text.replace(quotedFieldOrReturn, (_, quoted = '\n') => (quoted === '""' ? EMPTY_TEXT : quoted));
}

/** Numbers the records of one text, which a quoted field can spread over several lines. */
class RecordList {
  readonly records: CsvRecord[] = [];
  readonly body: string;
  private nextLine: number;

  constructor(text: string, separator: string) {
    this.nextLine = SEPARATOR_LINE.test(text) ? 2 : 1;
    const body = prepare(text.replace(SEPARATOR_LINE, ''), separator);
    this.body = body.endsWith('\n') ? body.slice(0, -1) : body;
  }

  add(rows: string[][]): void {
    for (const row of rows) this.records.push({ line: this.nextLine++, fields: row.map(this.readField) });
  }

  private readonly readField = (field: string): string | null => {
    if (field.includes('\n') || field.includes('\r')) this.nextLine += field.split(/\r\n?|\n/).length - 1;
    return field === EMPTY_TEXT ? '' : field || null;
  };
}

/** The records at the start of a file, however well it is formed. */
export function sampleRecords(text: string, delimiter: string, count: number): CsvRecord[] {
  const list = new RecordList(text, delimiter);
  list.add(Papa.parse<string[]>(list.body, { delimiter, newline: '\n', preview: count }).data);
  return list.records;
}

export function readRecords(text: string, delimiter: string, pause: Pause): Promise<CsvRecord[]> {
  const list = new RecordList(text, delimiter);
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(list.body, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        const before = list.records.length;
        list.add(data);
        const faulty = errors.length > 0 && list.records[before + (errors[0].row ?? 0)];
        if (faulty) reject(openQuote(faulty.line));
        else
          pause()
            .then(() => parser.resume())
            .catch(reject);
      },
      complete: () => resolve(list.records),
    });
  });
}

function openQuote(line: number): CulvertError {
  return new CulvertError(
    'invalid',
    `Line ${formatCount(line)} opens a quote that does not close at the field’s end.`,
    {
      hint: 'Check the separator. A quote inside a quoted field has to be written twice.',
    },
  );
}

/** The number of fields, up to the last that holds anything. */
export function usedWidth({ fields }: CsvRecord): number {
  let width = fields.length;
  while (width > 0 && !fields[width - 1]?.trim()) width--;
  return width;
}
