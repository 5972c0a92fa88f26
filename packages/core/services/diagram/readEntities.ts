import type { DiagramColumn, Entities, KeyEnd } from '@core/diagram/model';
import type { ResultSet } from '@core/results/resultSet';
import { groups } from 'd3-array';
import { readDeclaredType } from '../catalog/readColumn';
import { type Fields, readRecords } from '../catalog/readRecords';

const rowsOf = (resultSet: ResultSet) => readRecords(resultSet, (fields) => fields);

/** Tells a column from those of all other tables. */
const columnId = (fields: Fields, prefix = '') =>
  `${fields.text(`${prefix}object_id`)}.${fields.text(`${prefix}column_id`)}`;

const columnIds = (rows: Fields[]) => new Set(rows.map((fields) => columnId(fields)));

export function readEntities([columns, uniqueKeys, foreignKeys]: ResultSet[]): Entities {
  const uniqueColumns = rowsOf(uniqueKeys);
  const foreignColumns = rowsOf(foreignKeys);
  const keyColumns = {
    PK: columnIds(uniqueColumns.filter((fields) => fields.flag('is_primary_key'))),
    FK: columnIds(foreignColumns),
    UK: columnIds(uniqueColumns.filter((fields) => !fields.flag('is_primary_key'))),
  };
  const readColumn = (fields: Fields): DiagramColumn => ({
    name: fields.text('name'),
    type: readDeclaredType(fields),
    keys: (['PK', 'FK', 'UK'] as const).filter((key) => keyColumns[key].has(columnId(fields))),
  });

  const columnsByTable = groups(rowsOf(columns), (fields) => fields.text('object_id'));
  const tables = columnsByTable.map(([id, rows]) => ({
    id,
    title: `${rows[0].text('schema_name')}.${rows[0].text('table_name')}`,
    columns: rows.map(readColumn),
  }));

  const ends = new Map<string, KeyEnd>(
    columnsByTable.flatMap(([table, rows]) => rows.map((fields, column) => [columnId(fields), { table, column }])),
  );
  const relations = groups(foreignColumns, (fields) => fields.text('constraint_object_id')).flatMap(([id, [first]]) => {
    const from = ends.get(columnId(first));
    const to = ends.get(columnId(first, 'referenced_'));
    return from && to ? [{ id, from, to }] : [];
  });
  return { tables, relations };
}
