import type { SqlRow } from '@core/ports/sqlClient';
import { familyOf, isNumeric } from '@core/ports/sqlType';
import type { ResultSet } from '@core/results/resultSet';
import { max, pairs } from 'd3-array';
import { calendarPlace, holdsPeriods, isKeyNumber, isPeriodNumber } from './columnRoles';
import {
  type ChartDesign,
  type ChartType,
  type ColumnChoice,
  canBeX,
  columnChoices,
  DEFAULT_DESIGN,
  isSameColumn,
  isTemporal,
  MAX_SERIES,
  takesSeveralSeries,
} from './design';

const SAMPLE_ROWS = 1000;
/** Beside a series this many times larger, another lies flat on the axis. */
const MAX_SIZE_RATIO = 20;

type Result = Pick<ResultSet, 'columns' | 'rows'>;

/** A first design for a result, from its columns' types and names and a sample of its rows. */
export function proposeDesign({ columns, rows }: Result): ChartDesign {
  const choices = columnChoices(columns);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const measures = measuresAmong(choices);
  const others = choices.filter((column) => !measures.includes(column));
  const time =
    others.find(isTemporal) ?? others.find((column) => isPeriodNumber(column) || holdsPeriods(sample, column));
  const categories = others.filter(({ type }) => ['text', 'bit', 'guid', 'variant'].includes(familyOf(type)));
  const x = time ?? categories.at(0) ?? others.find(({ type }) => isNumeric(type));
  const ys = ofLikeSize(measures, sample).map(({ ref }) => ref);
  const sort = x && isCalendarFromAToZ(x, sample) ? 'label' : 'query';
  const design: ChartDesign = { ...DEFAULT_DESIGN, x: x?.ref ?? null, ys, sort };

  if (rows.length === 1) return { ...design, type: 'number', ys: ys.slice(0, 1) };
  if (!x && measures.length > 1) return { ...design, type: 'scatter', x: measures[0].ref, ys: [measures[1].ref] };
  if (!x) return { ...design, type: 'line' };

  const type = time ? 'line' : 'bar';
  const split = repeats(x, sample) && categories.find((column) => column !== x && repeats(column, sample));
  return split ? { ...design, type, ys: ys.slice(0, 1), split: split.ref } : { ...design, type };
}

/** The design as another type, keeping each column that suits it. Only a scatter sets one measure against another. */
export function withType(design: ChartDesign, type: ChartType, result: Result): ChartDesign {
  if (type === design.type) return design;
  const choices = columnChoices(result.columns);
  const x = choices.find(({ ref }) => isSameColumn(ref, design.x));
  const changed = takesSeveralSeries(type) ? { ...design, type } : { ...design, type, ys: design.ys.slice(0, 1) };
  if (design.type === 'scatter' && !design.split && x && measuresAmong(choices).includes(x)) {
    return { ...changed, x: proposeDesign(result).x ?? x.ref };
  }
  if (type !== 'scatter' || (x && canBeX(type, x))) return changed;

  const free = choices.filter(({ ref }) => !isSameColumn(ref, design.ys.at(0) ?? null));
  const newX = measuresAmong(free).at(0) ?? free.find(isTemporal);
  return newX ? { ...changed, x: newX.ref, ys: design.ys.filter((y) => !isSameColumn(y, newX.ref)) } : changed;
}

/** Numbers that measure something, unlike `OrderId` or `Year`. */
function measuresAmong(choices: ColumnChoice[]): ColumnChoice[] {
  const numbers = choices.filter(({ type }) => isNumeric(type));
  const measures = numbers.filter((column) => !isKeyNumber(column) && !isPeriodNumber(column));
  return measures.length > 0 ? measures : numbers.slice(-1);
}

function repeats({ index }: ColumnChoice, rows: SqlRow[]): boolean {
  return new Set(rows.map((row) => row[index])).size < rows.length;
}

/** April, August, December: the order that grouping by a month's name leaves, and that nobody means. */
function isCalendarFromAToZ({ index }: ColumnChoice, rows: SqlRow[]): boolean {
  const names = [...new Set(rows.map((row) => row[index]))].filter((cell) => cell !== null).map(String);
  return names.length > 2 && names.every((name) => calendarPlace(name) >= 0) && pairs(names).every(([a, b]) => a < b);
}

/** The largest measure and those that can share its scale. */
function ofLikeSize(measures: ColumnChoice[], rows: SqlRow[]): ColumnChoice[] {
  const sizes = measures.map(({ index }) => max(rows, (row) => Math.abs(Number(row[index]))) ?? 0);
  const largest = max(sizes) ?? 0;
  return measures.filter((_, at) => sizes[at] * MAX_SIZE_RATIO >= largest).slice(0, MAX_SERIES);
}
