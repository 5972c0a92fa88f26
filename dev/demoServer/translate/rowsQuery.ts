import type { SqlColumn, SqlValue } from '@core/ports/sqlClient';
import { joined, sql } from '../storage/sqlite';
import { storageClass } from '../storage/tables';
import { type Cell, fromCell } from '../values/convert';
import { isBytes, NVARCHAR_MAX } from '../values/types';
import type { Query } from './scope';
import { bound } from './typed';

const asText = (value: SqlValue) =>
  value === null || typeof value === 'string' ? value : Buffer.from(value).toString('hex');

/** Rows from TypeScript as a query. They go in as one JSON value, because SQLite is slow to compile thousands. */
export function rowsQuery(columns: SqlColumn[], rows: Cell[][]): Query {
  const texts = rows.map((row) => columns.map(({ type }, index) => asText(fromCell(row[index], type))));
  const json = bound(JSON.stringify(texts), NVARCHAR_MAX);
  const cells = columns.map(({ type }, index) => {
    const text = `value ->> ${index}`;
    return `CAST(${isBytes(type) ? `unhex(${text})` : text} AS ${storageClass(type)}) AS c${index}`;
  });
  // The OFFSET keeps SQLite from parsing the JSON again for each row of a join.
  return { sql: sql`SELECT ${joined(cells)} FROM json_each(${json.sql}) LIMIT -1 OFFSET 0`, columns };
}
