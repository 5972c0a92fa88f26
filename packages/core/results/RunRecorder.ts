import type { SqlColumn, SqlEvent, SqlRow } from '@core/ports/sqlClient';
import type { Run, RunMessage, RunProgress, RunSet } from './run';

export const MAX_RESULT_SETS = 1000;
/** Of each kind, so that a flood of PRINTs cannot push out an error. */
export const MAX_MESSAGES = 10_000;
const MAX_MESSAGE_CHARACTERS = 4_000_000;
const MAX_ROW_BYTES = 256 * 2 ** 20;
/** About what the engine spends on a value besides its content. */
const BYTES_PER_CELL = 24;

/** `skipped` is a reply that was stopped because its other rows would not be kept. */
type Ending = 'whole' | 'skipped' | 'brokenOff';

/** Gathers replies into a `Run`, in bounded memory however much the server sends. */
export class RunRecorder {
  private readonly resultSets: RunSet[] = [];
  private readonly messages: RunMessage[] = [];
  private readonly leftOut = { resultSets: 0, messages: 0 };
  private readonly messageCounts = { info: 0, error: 0, rowCount: 0 };
  private readonly messageCharacters = { info: 0, error: 0, rowCount: 0 };
  private rowBytes = 0;
  private rowsRead = 0;
  private latestMessage?: string;
  private reading?: { set: RunSet; rowsRead: number; isOver: boolean };

  constructor(private readonly rowLimit: number) {}

  get progress(): RunProgress {
    return { rowsRead: this.rowsRead, latestMessage: this.latestMessage };
  }

  /** Whether the set that is arriving has more rows than can be kept. */
  get isDroppingRows(): boolean {
    return this.reading?.set.truncated ?? false;
  }

  record(event: SqlEvent): void {
    if (event.kind === 'columns') this.startSet(event.columns);
    if (event.kind === 'rows') this.addRows(event.rows);
    if (event.kind === 'rowCount') {
      const returned = this.reading?.isOver === false;
      this.endSet('whole');
      this.addMessage({ ...event, returned }, '');
    }
    if (event.kind === 'uncountedEnd') this.endSet(event.whole ? 'whole' : 'brokenOff');
    if (event.kind === 'message') {
      if (event.message.kind === 'error') this.endSet('brokenOff');
      this.latestMessage = event.message.text;
      this.addMessage(event.message, event.message.text);
    }
  }

  endReply(ending: Ending): void {
    this.endSet(ending);
    this.reading = undefined;
  }

  toRun(outcome: Pick<Run, 'durationMs' | 'failure'>): Run {
    return { resultSets: this.resultSets, messages: this.messages, leftOut: this.leftOut, ...outcome };
  }

  private startSet(columns: SqlColumn[]): void {
    this.endReply('whole');
    const isLeftOut = this.resultSets.length === MAX_RESULT_SETS;
    const set = { columns, rows: [], truncated: isLeftOut, incomplete: false };
    if (isLeftOut) this.leftOut.resultSets += 1;
    else this.resultSets.push(set);
    this.reading = { set, rowsRead: 0, isOver: false };
  }

  private addRows(rows: SqlRow[]): void {
    this.rowsRead += rows.length;
    if (!this.reading) return;
    this.reading.rowsRead += rows.length;
    const { set } = this.reading;
    for (const row of rows) {
      const rowBytes = this.rowBytes + bytesOf(row);
      set.truncated ||= set.rows.length === this.rowLimit || rowBytes > MAX_ROW_BYTES;
      if (set.truncated) return;
      set.rows.push(row);
      this.rowBytes = rowBytes;
    }
  }

  private endSet(ending: Ending): void {
    if (!this.reading || this.reading.isOver) return;
    this.reading.isOver = true;
    if (ending === 'whole') this.reading.set.totalRows = this.reading.rowsRead;
    if (ending === 'brokenOff') this.reading.set.incomplete = true;
  }

  private addMessage(message: RunMessage, text: string): void {
    const { kind } = message;
    this.messageCounts[kind] += 1;
    this.messageCharacters[kind] += text.length;
    const fits = this.messageCounts[kind] <= MAX_MESSAGES && this.messageCharacters[kind] <= MAX_MESSAGE_CHARACTERS;
    if (fits) this.messages.push(message);
    else this.leftOut.messages += 1;
  }
}

function bytesOf(row: SqlRow): number {
  let bytes = row.length * BYTES_PER_CELL;
  for (const value of row) {
    if (value !== null) bytes += typeof value === 'string' ? 2 * value.length : value.length;
  }
  return bytes;
}
