import type { SqlRow } from '@core/ports/sqlClient';
import { max } from 'd3-array';
import type { ColumnChoice } from '../design';
import type { XAxis } from './track';
import { NoPicture, notes, states } from './words';

// The driver writes `YYYY-MM-DD hh:mm:ss.fffffff +hh:mm`, or the part of it that the type has. Every text is parsed with
// an offset, so the phone's zone never comes into it.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const CLOCK_LENGTH = 'hh:mm:ss'.length;
const OFFSET_LENGTH = '+hh:mm'.length;
const DAY_ZERO = '1970-01-01';

const offsetOf = (text: string) => text.slice(-OFFSET_LENGTH);
const fractionOf = (text: string) => Number(/\.\d+/.exec(text) ?? 0);

/** Drops the zeros that end a time, and no other digit. */
function clockLabel(clock: string): string {
  return clock.replace(/(\.\d*[1-9])0+\b|\.0+\b/, '$1').replace(/^(\d\d:\d\d):00(?!\.)/, '$1');
}

export function dateLabel(text: string): string {
  const [year, month, day] = text.slice(0, DATE_LENGTH).split('-');
  return `${Number(day)} ${MONTHS[Number(month) - 1]} ${year} ${clockLabel(text.slice(DATE_LENGTH + 1))}`.trim();
}

/** Date.parse keeps only milliseconds, so the fraction is added apart. */
function instant(date: string, clock: string, offset: string): number {
  const fraction = clock[CLOCK_LENGTH] === '.' ? Number.parseFloat(clock.slice(CLOCK_LENGTH)) : 0;
  return Date.parse(`${date}T${clock.slice(0, CLOCK_LENGTH)}${offset}`) + 1000 * fraction;
}

function dateTimeInstant(text: string, offset: string): number {
  return instant(text.slice(0, DATE_LENGTH), text.slice(DATE_LENGTH + 1) || '00:00', offset);
}

/** A datetimeoffset's instant in milliseconds, and its fraction of a second, of which those lose the last digits. */
export function momentOf(text: string): [instant: number, fraction: number] {
  return [dateTimeInstant(text, offsetOf(text)), fractionOf(text)];
}

type Clock = Pick<XAxis, 'kind' | 'notes'> & { read(text: string): number };

/** Moments lie in their true order, on the clock of the latest one. */
function offsetClock(texts: string[]): Clock {
  const offset = offsetOf(max(texts) ?? '');
  const shift = instant(DAY_ZERO, '00:00:00', offset);
  return {
    kind: 'dateTime',
    notes: texts.every((text) => text.endsWith(offset)) ? [] : [notes.offsets(offset)],
    read: (text) => dateTimeInstant(text, offsetOf(text)) - shift,
  };
}

function clockOf({ type, index }: ColumnChoice, rows: SqlRow[]): Clock {
  switch (type.name) {
    case 'date':
      // ECMAScript reads a date without a time as UTC.
      return { kind: 'date', notes: [], read: Date.parse };
    case 'time':
      return { kind: 'time', notes: [], read: (text) => instant(DAY_ZERO, text, 'Z') };
    case 'datetimeoffset':
      return offsetClock(rows.map((row) => row[index]).filter((cell) => typeof cell === 'string'));
    default:
      return { kind: 'dateTime', notes: [], read: (text) => dateTimeInstant(text, 'Z') };
  }
}

export function timeAxis(column: ColumnChoice, rows: SqlRow[]): XAxis {
  const { read, ...clock } = clockOf(column, rows);
  return {
    ...clock,
    name: column.label,
    origin: '0',
    place(cell) {
      const place = read(String(cell));
      if (Number.isNaN(place)) throw new NoPicture(states.unusable(column.label, 'not a date or time'));
      return place;
    },
    label: ({ cell }) => (clock.kind === 'time' ? clockLabel(String(cell)) : dateLabel(String(cell))),
    breakTie: (first, second) => fractionOf(first) - fractionOf(second),
  };
}
