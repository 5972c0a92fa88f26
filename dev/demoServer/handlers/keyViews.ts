import { type Catalog, sameName, type Table } from '../catalog';
import type { SystemView } from './handler';
import { sysView } from './sysView';

const columnId = (table: Table, name: string) => table.columns.findIndex((column) => sameName(column.name, name)) + 1;

const allKeys = ({ tables }: Catalog) =>
  tables.flatMap((table) => table.keys.map((key, index) => ({ ...key, table, id: index + 1 })));

const allForeignKeys = ({ tables }: Catalog) =>
  tables.flatMap((table) => table.foreignKeys.map((key, index) => ({ ...key, table, id: table.id * 100 + index })));

function columnsOf<Key extends { columns: string[] }>(keys: Key[]) {
  return keys.flatMap((key) => key.columns.map((name, index) => ({ key, name, index })));
}

export const keyViews: SystemView[] = [
  sysView('indexes', allKeys, {
    'object_id int': (key) => key.table.id,
    'name sysname': (key) => key.name,
    'index_id int': (key) => key.id,
    'is_unique bit': () => true,
    'is_primary_key bit': (key) => key.primary,
    'is_disabled bit': () => false,
    'is_hypothetical bit': () => false,
    'has_filter bit': () => false,
  }),
  sysView('index_columns', (catalog) => columnsOf(allKeys(catalog)), {
    'object_id int': ({ key }) => key.table.id,
    'index_id int': ({ key }) => key.id,
    'column_id int': ({ key, name }) => columnId(key.table, name),
    'key_ordinal tinyint': ({ index }) => index + 1,
  }),
  sysView('foreign_keys', allForeignKeys, {
    'name sysname': (key) => key.name,
    'object_id int': (key) => key.id,
    'parent_object_id int': (key) => key.table.id,
    'referenced_object_id int': (key) => key.referencedTable.id,
  }),
  sysView('foreign_key_columns', (catalog) => columnsOf(allForeignKeys(catalog)), {
    'constraint_object_id int': ({ key }) => key.id,
    'constraint_column_id int': ({ index }) => index + 1,
    'parent_object_id int': ({ key }) => key.table.id,
    'parent_column_id int': ({ key, name }) => columnId(key.table, name),
    'referenced_object_id int': ({ key }) => key.referencedTable.id,
    'referenced_column_id int': ({ key, index }) => columnId(key.referencedTable, key.referencedColumns[index]),
  }),
];
