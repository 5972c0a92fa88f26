import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';

export interface ResultSet {
  columns: SqlColumn[];
  rows: SqlRow[];
  /** The server had more rows than the row limit let through. */
  truncated: boolean;
}
