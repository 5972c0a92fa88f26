import { quoteName } from '@core/tsql/quoteName';
import type { Statement } from '../../catalog/nestedCall';
import type { TableDescription } from '../../catalog/tableDescription';
import { columnNamed } from '../columns';
import { MAX_VALUE_BYTES } from '../columnValue';
import type { Row, RowRef } from '../row';
import { PAGE_SIZE, type RowQuery } from '../rowQuery';
import { isLarge, sizeOf, whereAll } from './expressions';
import { filterCondition } from './filter';
import { keyOf, whereKey } from './key';
import { orderBy } from './order';
import { Parameters } from './Parameters';
import { RowLayout } from './RowLayout';

/** One row more than a page, which tells whether another page follows without counting the table. */
export function selectPage(table: TableDescription, query: RowQuery, page: number): Statement {
  return selectRange(table, new RowLayout(table).selectList, query, { skip: page * PAGE_SIZE, take: PAGE_SIZE + 1 });
}

/** For each of a page's rows, these columns whole and then the row itself. Edits never move rows without a key. */
export function selectWholeValues(table: TableDescription, rows: Row[], columnNames: string[]): Statement[] {
  const selectList = [...columnNames.map((name) => quoteName(name)), new RowLayout(table).selectList].join(', ');
  const first = rows[0].ref;
  if ('key' in first) return rows.map(({ ref }) => selectByKey(table, selectList, ref));
  return [selectRange(table, selectList, first.place, { skip: first.place.position, take: rows.length })];
}

/** A value's size, then the value unless it is over the limit. For a row without a key, the row itself follows. */
export function selectValue(table: TableDescription, ref: RowRef, columnName: string): Statement {
  const column = columnNamed(table, columnName);
  const size = isLarge(column) ? sizeOf(column) : '0';
  const sizeAndValue = `${size}, CASE WHEN ${size} <= ${MAX_VALUE_BYTES} THEN ${quoteName(columnName)} END`;
  if ('key' in ref) return selectByKey(table, sizeAndValue, ref);
  const selectList = `${sizeAndValue}, ${new RowLayout(table).selectList}`;
  return selectRange(table, selectList, ref.place, { skip: ref.place.position, take: 1 });
}

export function selectRow(table: TableDescription, ref: RowRef): Statement {
  return selectByKey(table, new RowLayout(table).selectList, ref);
}

/** A second row shows that the key no longer holds. */
function selectByKey(table: TableDescription, selectList: string, ref: RowRef): Statement {
  const parameters = new Parameters();
  const sql = `
    SELECT TOP (2) ${selectList}
    FROM ${quoteName(table.schema, table.name)}
    ${whereKey(keyOf(table, ref, parameters))};`;
  return { sql, parameters: parameters.list };
}

interface Range {
  skip: number;
  take: number;
}

export function offsetFetch({ skip, take }: Range, parameters: Parameters): string {
  return `OFFSET ${parameters.add({ name: 'bigint' }, String(skip))} ROWS FETCH NEXT ${take} ROWS ONLY`;
}

function selectRange(table: TableDescription, selectList: string, query: RowQuery, range: Range): Statement {
  const { filters = [], sort } = query;
  const parameters = new Parameters();
  const sql = `
    SELECT ${selectList}
    FROM ${quoteName(table.schema, table.name)}
    ${whereAll(filters.map((rule) => filterCondition(table, rule, parameters)))}
    ${orderBy(table, sort)}
    ${offsetFetch(range, parameters)};`;
  return { sql, parameters: parameters.list };
}
