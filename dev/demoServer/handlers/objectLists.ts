import type { CatalogObject } from '../catalog';
import { DATABASES, SHOP } from '../product';
import type { SystemView } from './handler';

export const TYPE_CODES: Record<CatalogObject['kind'], string> = {
  table: 'U',
  view: 'V',
  procedure: 'P',
  scalarFunction: 'FN',
  tableFunction: 'IF',
};

/** Made up. An object that is dropped and created again has a new id, and so a later date. */
export function modifyDateOf(objectId: number): Date {
  return new Date(Date.UTC(2026, 0, 1, 0, 0, objectId));
}

function objectView(viewName: string, onlyKind?: CatalogObject['kind']): SystemView {
  return {
    schema: 'sys',
    name: viewName,
    columns: 'name sysname, object_id int, schema_id int, type varchar(2), is_ms_shipped bit, modify_date datetime',
    rows: ({ database, server: { catalog } }) =>
      catalog.objects
        .filter(({ kind }) => database === SHOP && (!onlyKind || kind === onlyKind))
        .map(({ name, id, schema, kind }) => [
          name,
          id,
          catalog.schemas.indexOf(schema) + 1,
          TYPE_CODES[kind],
          false,
          modifyDateOf(id),
        ]),
  };
}

/** The views that a newcomer reads to see what the server holds. */
export const objectListViews: SystemView[] = [
  {
    schema: 'sys',
    name: 'databases',
    columns: 'name sysname, database_id int',
    rows: () => DATABASES.map(({ name, id }) => [name, id]),
  },
  {
    schema: 'sys',
    name: 'schemas',
    columns: 'name sysname, schema_id int',
    rows: ({ server: { catalog } }) => catalog.schemas.map((name, index) => [name, index + 1]),
  },
  objectView('objects'),
  objectView('tables', 'table'),
  objectView('views', 'view'),
  objectView('procedures', 'procedure'),
  {
    schema: 'INFORMATION_SCHEMA',
    name: 'TABLES',
    columns: 'TABLE_CATALOG sysname, TABLE_SCHEMA sysname, TABLE_NAME sysname, TABLE_TYPE varchar(10)',
    rows: ({ server: { catalog } }) => [
      ...catalog.tables.map(({ schema, name }) => [SHOP, schema, name, 'BASE TABLE']),
      ...catalog.views.map(({ schema, name }) => [SHOP, schema, name, 'VIEW']),
    ],
  },
];
