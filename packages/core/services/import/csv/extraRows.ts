import { formatCount } from '@core/values/formatCount';
import { sum } from 'd3-array';
import { isFigure } from '../spelling/notation';
import { DECIMAL_MARKS, respellNumber } from '../spelling/numbers';
import type { ExtraRows } from './layout';
import { type CsvRecord, usedWidth } from './records';

const SAMPLE_ROWS = 100;
const LINES_NAMED = 5;
/** With fewer, a sum is too often chance, as in 1, 2, 3. */
const FEWEST_TERMS = 3;
/** Adding in floating point is this far off at most. */
const TOLERANCE = 1e-9;
const TOTAL = /^(.+ )?(sub-?)?totals?:?$/i;

/** The rows that look like something other than data. Only the user can say whether they are. */
export function findExtraRows(body: CsvRecord[]): Record<ExtraRows, CsvRecord[]> {
  if (body.length < 3) return { units: [], totals: [] };
  const end = body.findLastIndex((record) => usedWidth(record) > 1) + 1;
  const totals = end > 1 ? findTotals(body.slice(0, end)) : [];
  const footnotes = totals.length > 0 ? body.slice(end) : [];
  return { units: isUnits(body[0], body.slice(1, SAMPLE_ROWS)) ? [body[0]] : [], totals: totals.concat(footnotes) };
}

export function describeExtraRows(kind: ExtraRows, rows: CsvRecord[]): string {
  const lines = rows.slice(0, LINES_NAMED).map(({ line }) => formatCount(line));
  if (rows.length === 1) return `Line ${lines[0]} looks like a row of ${kind}.`;
  const last = rows.length > LINES_NAMED ? `${formatCount(rows.length - LINES_NAMED)} more` : lines.pop();
  return `Lines ${lines.join(', ')} and ${last} look like rows of ${kind}.`;
}

/** It has no figure, and words only above columns of figures. */
function isUnits(first: CsvRecord, below: CsvRecord[]): boolean {
  const headsFigures = (at: number) => {
    const values = below.map((record) => cell(record, at)).filter(Boolean);
    return values.length > 1 && values.every(isFigure);
  };
  const filled = filledPlaces(first);
  const isUnit = (at: number) => cell(first, at) === '-' || (headsFigures(at) && !/^\W*\d/.test(cell(first, at)));
  return !first.fields.some((field) => field && isFigure(field)) && filled.every(isUnit) && filled.some(headsFigures);
}

/** The last row, if it is called a total or has gaps and a sum, with the subtotals that are laid out like it. */
function findTotals(body: CsvRecord[]): CsvRecord[] {
  const above = body.slice(0, -1);
  const last = body[above.length];
  const filled = filledPlaces(last);
  if (isCalledTotal(last)) {
    return body.filter((record) => isCalledTotal(record) && String(filledPlaces(record)) === String(filled));
  }
  const isGap = (at: number) => !cell(last, at) && above.every((record) => cell(record, at));
  const isUnlikeData = !isFigure(cell(last, 0)) && [...last.fields.keys()].some(isGap);
  return isUnlikeData && filled.some((at) => isSum(last, above, at)) ? [last] : [];
}

function isCalledTotal(record: CsvRecord): boolean {
  const [label = '', ...values] = filledPlaces(record).map((at) => cell(record, at));
  return TOTAL.test(label) && values.some((value) => /\d/.test(value));
}

function isSum(last: CsvRecord, above: CsvRecord[], at: number): boolean {
  return DECIMAL_MARKS.some((mark) => {
    const numberIn = (record: CsvRecord) => Number(respellNumber(cell(record, at), mark));
    const total = numberIn(last);
    const terms = total ? above.map(numberIn).filter(Boolean) : [];
    return terms.length >= FEWEST_TERMS && Math.abs(sum(terms) / total - 1) < TOLERANCE;
  });
}

function filledPlaces(record: CsvRecord): number[] {
  return [...record.fields.keys()].filter((at) => cell(record, at));
}

function cell({ fields }: CsvRecord, at: number): string {
  return fields[at] === 'NULL' ? '' : (fields[at]?.trim() ?? '');
}
