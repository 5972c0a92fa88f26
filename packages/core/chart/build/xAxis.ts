import type { SqlRow } from '@core/ports/sqlClient';
import { isNumeric } from '@core/ports/sqlType';
import { formatCount } from '@core/values/formatCount';
import { extent } from 'd3-array';
import { holdsDateKeys, holdsPeriods, holdsWrittenDates, isPeriodNumber } from '../columnRoles';
import { type ChartType, type ColumnChoice, isTemporal } from '../design';
import { Exact } from '../exact';
import { categoryLabel, numbering } from './categories';
import { areClose, distanceFrom, originAmong, readNumber } from './numbers';
import { timeAxis } from './timeAxis';
import type { XAxis } from './track';
import { notes } from './words';

export function xAxisFor(type: ChartType, column: ColumnChoice | undefined, rows: SqlRow[]): XAxis {
  const takesCategories = type === 'bar' || type === 'pie';
  if (!column) return rowAxis(takesCategories ? 'category' : 'number');
  if (isTemporal(column) && type !== 'pie') return timeAxis(column, rows);
  if (takesCategories || !isNumeric(column.type)) return categoryAxis(column, rows);
  return type !== 'scatter' && holdsDateKeys(rows, column) ? categoryAxis(column, rows) : numberAxis(column, rows);
}

function rowAxis(kind: XAxis['kind']): XAxis {
  const first = kind === 'category' ? 0 : 1;
  return {
    kind,
    name: 'row',
    origin: '0',
    notes: [],
    place: (_, rowIndex) => first + rowIndex,
    label: ({ x }) => `Row ${formatCount(x - first + 1)}`,
    breakTie: () => 0,
  };
}

function categoryAxis(column: ColumnChoice, rows: SqlRow[]): XAxis {
  const { label, type } = column;
  return {
    kind: 'category',
    holdsPeriods: holdsPeriods(rows, column),
    namesPeriods: isPeriodNumber(column) || holdsWrittenDates(rows, column),
    name: label,
    origin: '0',
    notes: [],
    place: numbering(type),
    label: ({ cell }) => categoryLabel(cell, type),
    breakTie: () => 0,
  };
}

function numberAxis({ label, index }: ColumnChoice, rows: SqlRow[]): XAxis {
  const exacts = rows.map((row) => row[index]).filter((cell) => typeof cell === 'string');
  const [min = 0, max = 0] = extent(exacts, (exact) => readNumber(exact, label));
  const origin = areClose(min, max) ? originAmong(exacts) : '0';
  const read = origin === '0' ? Number : (exact: string) => distanceFrom(origin, exact);
  return {
    kind: 'number',
    name: label,
    origin,
    notes: origin === '0' ? [] : [notes.origin(label, origin)],
    place: (cell) => read(String(cell)),
    label: ({ cell }) => String(cell),
    breakTie: (first, second) => new Exact(first).comparedTo(second),
  };
}
