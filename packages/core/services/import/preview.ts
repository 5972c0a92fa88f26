import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { MILLISECOND_DIGITS } from '@core/ports/values/dates';
import { parseBit } from '@core/ports/values/numbers';
import { MONEY_SCALE } from '@core/ports/values/typeSizes';
import Decimal from 'decimal.js';
import type { TableColumn } from '../catalog/tableDescription';
import { fitToColumn } from '../rows/columnValue';
import { type Mapping, mappedColumns, valueFor } from './plan';
import type { Reading } from './reading';
import { type Failure, refusalOf } from './report';
import { respellDate, respellTime } from './spelling/dates';

export interface Preview {
  columns: TableColumn[];
  rows: SqlRow[];
  /** The values that their columns would refuse. They stand in `rows` as they are. */
  refusals: Failure[];
}

/** The first rows as the server will store them. */
export function previewOf(reading: Reading, mapping: Mapping, rowCount: number): Preview {
  const mapped = mappedColumns(mapping);
  const refusals: Failure[] = [];
  const rows = reading.table.rows.slice(0, rowCount).map((values, row) => {
    return mapped.map(({ column, at }) => {
      try {
        return asStored(column.type, fitToColumn(column, valueFor(column, values[at], reading)));
      } catch (error) {
        refusals.push(refusalOf(reading.table, row, error));
        return values[at];
      }
    });
  });
  return { columns: mapped.map(({ column }) => column), rows, refusals };
}

function asStored(type: SqlType, value: SqlValue): SqlValue {
  if (typeof value !== 'string') return value;
  const text = value.trim();
  switch (familyOf(type)) {
    case 'bit':
      return String(parseBit(text));
    case 'integer':
      return new Decimal(text).toFixed();
    case 'decimal':
      return new Decimal(text).toFixed(type.scale ?? MONEY_SCALE);
    case 'float':
      return String(Number(text));
    case 'guid':
      return text.replace(/[{}]/g, '').toUpperCase();
    case 'time':
      return storedTime(type, respellTime(text) ?? text);
    case 'date':
      return storedDate(type, respellDate(text, 'dayFirst') ?? text);
    default:
      return value;
  }
}

function storedDate(type: SqlType, text: string): string {
  const [day, time = '00:00:00', offset = '+00:00'] = text.split(' ');
  if (type.name === 'date') return day;
  return `${day} ${storedTime(type, time)}${type.name === 'datetimeoffset' ? ` ${offset}` : ''}`;
}

function storedTime(type: SqlType, text: string): string {
  const scale = type.name === 'datetime' ? MILLISECOND_DIGITS : (type.scale ?? 0);
  const [clock, fraction = ''] = text.split('.');
  return scale === 0 ? clock : `${clock}.${fraction.padEnd(scale, '0').slice(0, scale)}`;
}
