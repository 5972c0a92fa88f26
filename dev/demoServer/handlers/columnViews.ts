import { familyOf } from '@core/ports/sqlType';
import { type Catalog, type Column, findNamed } from '../catalog';
import { COLLATION_NAME } from '../product';
import type { SystemView } from './handler';
import { maxLengthOf, systemTypeIdOf, TYPE_IDS } from './systemTypes';
import { sysView } from './sysView';

/** Every column of a table or view, with the ids that the catalog knows it by. */
function allColumns(catalog: Catalog) {
  const describe = (objectId: number, column: Column, index: number) => ({
    ...column,
    objectId,
    id: index + 1,
    typeId: TYPE_IDS[column.rowversion ? 'timestamp' : column.type.name],
    defaultId: column.default ? objectId * 10_000 + index : 0,
  });
  return [
    ...catalog.tables.flatMap(({ id, columns }) => columns.map((column, index) => describe(id, column, index))),
    ...catalog.views.flatMap(({ id, columns, baseTable }) =>
      columns.map(({ name, type }, index) => {
        const nullable = findNamed(baseTable?.columns ?? [], name)?.nullable ?? true;
        return describe(id, { name, type, nullable }, index);
      }),
    ),
  ];
}

export const columnViews: SystemView[] = [
  sysView('columns', allColumns, {
    'object_id int': (column) => column.objectId,
    'name sysname': (column) => column.name,
    'column_id int': (column) => column.id,
    'system_type_id tinyint': (column) => systemTypeIdOf(column.typeId),
    'user_type_id int': (column) => column.typeId,
    'max_length smallint': (column) => maxLengthOf(column.type),
    'precision tinyint': (column) => column.type.precision ?? 0,
    'scale tinyint': (column) => column.type.scale ?? 0,
    'collation_name sysname': (column) => (familyOf(column.type) === 'text' ? COLLATION_NAME : null),
    'is_nullable bit': (column) => column.nullable,
    'is_identity bit': (column) => Boolean(column.identity),
    'is_computed bit': (column) => Boolean(column.computed),
    'default_object_id int': (column) => column.defaultId,
    'generated_always_type tinyint': () => 0,
    'is_hidden bit': () => false,
    'is_masked bit': () => false,
  }),
  sysView('default_constraints', (catalog) => allColumns(catalog).filter((column) => column.default), {
    'name sysname': (column) => column.default?.name,
    'object_id int': (column) => column.defaultId,
    'parent_object_id int': (column) => column.objectId,
    'parent_column_id int': (column) => column.id,
    'definition nvarchar(max)': (column) => `(${column.default?.definition})`,
  }),
  sysView('types', () => Object.entries(TYPE_IDS), {
    'name sysname': ([name]) => name,
    'system_type_id tinyint': ([, id]) => systemTypeIdOf(id),
    'user_type_id int': ([, id]) => id,
    'is_user_defined bit': ([, id]) => id === TYPE_IDS.udt,
  }),
];
