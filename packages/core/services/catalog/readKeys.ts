import type { ResultSet } from '@core/results/resultSet';
import { group } from 'd3-array';
import { type Fields, readRecords } from './readRecords';
import type { ForeignKey, UniqueKey } from './tableDescription';

export function readUniqueKeys(resultSet: ResultSet): UniqueKey[] {
  return rowsOfEachName(resultSet).map((rows) => ({
    name: rows[0].text('name'),
    isPrimary: rows[0].flag('is_primary_key'),
    columns: rows.map((fields) => fields.text('column_name')),
  }));
}

export function readForeignKeys(resultSet: ResultSet): ForeignKey[] {
  return rowsOfEachName(resultSet).map((rows) => ({
    name: rows[0].text('name'),
    columns: rows.map((fields) => fields.text('column_name')),
    referenced: { schema: rows[0].text('referenced_schema'), name: rows[0].text('referenced_table') },
    referencedColumns: rows.map((fields) => fields.text('referenced_column')),
  }));
}

/** A key has one row for each of its columns. */
export function rowsOfEachName(resultSet: ResultSet): Fields[][] {
  const rows = readRecords(resultSet, (fields) => fields);
  return [...group(rows, (fields) => fields.text('name')).values()];
}
