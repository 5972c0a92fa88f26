import { formatSqlType } from '@core/ports/sqlType';
import { findNamed, sameName, type View } from '../catalog';
import { unsupported } from '../errors';
import { sendRows } from '../request';
import type { Session } from '../session';
import { Cursor } from '../tsql/cursor';
import type { Cell } from '../values/convert';
import type { Handler, SystemView } from './handler';
import { collationOf, maxLengthOf, TYPE_IDS } from './systemTypes';

const COLUMNS = `is_hidden bit, name sysname, system_type_name nvarchar(256), source_server sysname,
  source_database sysname, source_schema sysname, source_table sysname, source_column sysname, is_identity_column bit,
  is_part_of_unique_key bit, is_updateable bit, is_computed_column bit,
  system_type_id int, max_length smallint, precision tinyint, scale tinyint, collation_name sysname`;

/** The view's columns, and then as hidden ones the parts of its base table's key that it leaves out. */
function describe({ columns, baseTable }: View, database: string): Cell[][] {
  const baseColumns = baseTable?.columns ?? [];
  const key = baseColumns.filter(({ name }) => baseTable?.keys[0]?.columns.includes(name));
  const leftOut = key.filter(({ name }) => !findNamed(columns, name));
  return [...columns, ...leftOut].map(({ name, type }, index) => {
    const source = findNamed(baseColumns, name);
    const origin = source ? [database, baseTable?.schema, baseTable?.name, source.name] : [null, null, null, null];
    const isWritable = source && !source.identity && !source.computed && !source.rowversion;
    const traits = [source?.identity, findNamed(key, name), isWritable, source?.computed].map(Boolean);
    const shape = [TYPE_IDS[type.name], maxLengthOf(type), type.precision ?? 0, type.scale ?? 0, collationOf(type)];
    return [index >= columns.length, name, formatSqlType(type), null, ...origin, ...traits, ...shape];
  });
}

function describeQuery(session: Session, [query]: Cell[]): Cell[][] {
  const cursor = new Cursor(String(query));
  const view = cursor.accept('SELECT * FROM') ? session.find(cursor.dottedName()) : undefined;
  if (view?.kind !== 'view' || !cursor.atEnd) throw unsupported('describing anything but all of a view');
  return describe(view, session.database);
}

export const browseMetadataHandler: Handler = {
  takes: 'procedure',
  matches: ({ sql }) => sameName(sql, 'sp_describe_first_result_set'),
  run: (request) => sendRows(request, COLUMNS, describeQuery(request.session, [request.variables[0]?.value])),
};

export const browseMetadataView: SystemView = {
  schema: 'sys',
  name: 'dm_exec_describe_first_result_set',
  columns: COLUMNS,
  rows: describeQuery,
};
