import { type Catalog, type Column, findNamed, type Table, type View } from '../catalog';
import type { SystemView } from './handler';
import { collationOf, maxLengthOf, systemTypeIdOf, TYPE_IDS } from './systemTypes';
import { sysView } from './sysView';

/** Every column of a table or view, with the ids that the catalog knows it by. */
function allColumns(catalog: Catalog) {
  const describe = (owner: Table | View, column: Column, index: number) => ({
    ...column,
    owner,
    id: index + 1,
    typeId: TYPE_IDS[column.rowversion ? 'timestamp' : column.type.name],
    defaultId: column.default ? owner.id * 10_000 + index : 0,
  });
  return [
    ...catalog.tables.flatMap((table) => table.columns.map((column, index) => describe(table, column, index))),
    ...catalog.views.flatMap((view) =>
      view.columns.map(({ name, type }, index) => {
        const nullable = findNamed(view.baseTable?.columns ?? [], name)?.nullable ?? true;
        return describe(view, { name, type, nullable }, index);
      }),
    ),
  ];
}

export const columnViews: SystemView[] = [
  sysView('columns', allColumns, {
    'object_id int': (column) => column.owner.id,
    'name sysname': (column) => column.name,
    'column_id int': (column) => column.id,
    'system_type_id tinyint': (column) => systemTypeIdOf(column.typeId),
    'user_type_id int': (column) => column.typeId,
    'max_length smallint': (column) => maxLengthOf(column.type),
    'precision tinyint': (column) => column.type.precision ?? 0,
    'scale tinyint': (column) => column.type.scale ?? 0,
    'collation_name sysname': (column) => collationOf(column.type),
    'is_nullable bit': (column) => column.nullable,
    'is_identity bit': (column) => Boolean(column.identity),
    'is_computed bit': (column) => Boolean(column.computed),
    'default_object_id int': (column) => column.defaultId,
    'generated_always_type tinyint': () => 0,
    'is_column_set bit': () => false,
    'is_hidden bit': () => false,
    'is_masked bit': () => false,
  }),
  sysView('default_constraints', (catalog) => allColumns(catalog).filter((column) => column.default), {
    'name sysname': (column) => column.default?.name,
    'object_id int': (column) => column.defaultId,
    'parent_object_id int': (column) => column.owner.id,
    'parent_column_id int': (column) => column.id,
    'definition nvarchar(max)': (column) => `(${column.default?.definition})`,
  }),
  {
    ...sysView('COLUMNS', allColumns, {
      'TABLE_SCHEMA sysname': (column) => column.owner.schema,
      'TABLE_NAME sysname': (column) => column.owner.name,
      'COLUMN_NAME sysname': (column) => column.name,
      'ORDINAL_POSITION int': (column) => column.id,
      'IS_NULLABLE varchar(3)': (column) => (column.nullable ? 'YES' : 'NO'),
      'DATA_TYPE sysname': (column) => column.type.name,
    }),
    schema: 'INFORMATION_SCHEMA',
  },
  sysView('types', () => Object.entries(TYPE_IDS), {
    'name sysname': ([name]) => name,
    'system_type_id tinyint': ([, id]) => systemTypeIdOf(id),
    'user_type_id int': ([, id]) => id,
    'is_user_defined bit': ([, id]) => id === TYPE_IDS.udt,
  }),
];
