import type { SqlValue } from '@core/ports/sqlClient';
import { checkValue } from '@core/ports/values/checkValue';
import type { ResultSet } from '@core/results/resultSet';
import type { Reading } from './reading';
import type { ImportReport } from './report';
import { respell } from './spelling/notation';

/** The source's rows that failed, whole and in their order, with numbers and dates spelled so that they read one way. */
export function failedRows({ table, columns, notation }: Reading, { failures }: ImportReport): ResultSet {
  const failed = new Set(failures.flatMap(({ rows }) => rows));
  const plain = (value: SqlValue, at: number) => respell(columns[at].type, value, notation) ?? null;
  const rows = table.rows.filter((_, row) => failed.has(row)).map((values) => values.map(plain));
  return {
    // SQLite lets any text into any column, and only a text column's values are guarded against running as formulas.
    columns: columns.map(({ name, type }, at) => ({
      name,
      type: rows.some((row) => checkValue(type, row[at])) ? { name: 'nvarchar' } : type,
    })),
    rows,
    truncated: false,
  };
}
