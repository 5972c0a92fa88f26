import type { Catalog } from '../catalog';
import { parameterValue, sendRows } from '../request';
import type { Handler, SystemView } from './handler';
import { modifyDateOf, TYPE_CODES } from './objectLists';
import { maxLengthOf, systemTypeIdOf, TYPE_IDS } from './systemTypes';
import { sysView } from './sysView';

function allParameters({ routines }: Catalog) {
  return routines.flatMap(({ id, parameters }) =>
    parameters.map((parameter, index) => ({ ...parameter, objectId: id, id: index + 1 })),
  );
}

export const routineViews: SystemView[] = [
  sysView('parameters', allParameters, {
    'object_id int': (parameter) => parameter.objectId,
    'name sysname': (parameter) => parameter.name,
    'parameter_id int': (parameter) => parameter.id,
    'system_type_id tinyint': ({ type }) => systemTypeIdOf(TYPE_IDS[type.name]),
    'user_type_id int': ({ type }) => TYPE_IDS[type.name],
    'max_length smallint': ({ type }) => maxLengthOf(type),
    'precision tinyint': ({ type }) => type.precision ?? 0,
    'scale tinyint': ({ type }) => type.scale ?? 0,
    'is_output bit': (parameter) => parameter.output,
    'is_readonly bit': () => false,
    'is_cursor_ref bit': () => false,
    'has_default_value bit': () => false,
  }),
  {
    schema: 'sys',
    name: 'table_types',
    columns: 'name sysname, schema_id int, user_type_id int, type_table_object_id int',
    rows: () => [],
  },
];

/** The demo login may view every definition. */
export const routineDefinitionHandler: Handler = {
  takes: 'statement',
  matches: ({ sql }) => sql.includes('sys.sql_modules') && sql.includes('AS may_view'),
  run(request) {
    const id = Number(parameterValue(request, '@id'));
    const found = request.session.server.catalog.routines.filter((routine) => routine.id === id);
    const rows = found.map(({ kind, definition }) => [TYPE_CODES[kind], modifyDateOf(id), definition, 1]);
    return sendRows(request, 'type varchar(2), modify_date datetime, definition nvarchar(max), may_view int', rows);
  },
};
