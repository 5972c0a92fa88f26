import { CulvertError } from '@core/ports/errors';
import type { ResultSet } from '@core/results/resultSet';
import type { ObjectName } from '../catalog/databaseObject';
import { KINDS } from '../catalog/listObjects';
import { LIMIT_LOCK_WAIT } from '../catalog/lockTimeout';
import { readType } from '../catalog/readColumn';
import { type Fields, readRecords } from '../catalog/readRecords';
import { readDefaults } from './readDefaults';
import type { Routine, RoutineParameter } from './routine';

const CLR_TYPES = ['PC', 'FS', 'FT'];

export const MODIFIED_AT_OF_O = 'CONVERT(varchar(23), o.modify_date, 121)';

// A login may see a routine and not its parameters' types, hence the outer join to sys.types.
export const DESCRIBE_ROUTINE = `
  ${LIMIT_LOCK_WAIT}
  DECLARE @id int = OBJECT_ID(@quotedName);

  SELECT o.type, ${MODIFIED_AT_OF_O} AS modify_date, m.definition,
         HAS_PERMS_BY_NAME(@quotedName, 'OBJECT', 'VIEW DEFINITION') AS may_view
  FROM sys.objects AS o
  LEFT JOIN sys.sql_modules AS m ON m.object_id = o.object_id
  WHERE o.object_id = @id AND o.type IN ('P', 'PC', 'FN', 'FS', 'IF', 'TF', 'FT');

  SELECT p.name, p.max_length, p.precision, p.scale,
         p.is_output, p.is_readonly, p.is_cursor_ref, p.has_default_value,
         CASE WHEN t.is_user_defined = 0 THEN t.name ELSE TYPE_NAME(p.system_type_id) END AS system_type
  FROM sys.parameters AS p
  LEFT JOIN sys.types AS t ON t.user_type_id = p.user_type_id
  WHERE p.object_id = @id AND p.parameter_id > 0
  ORDER BY p.parameter_id;

  SELECT p.name AS parameter_name, SCHEMA_NAME(tt.schema_id) AS type_schema, tt.name AS type_name,
         c.name, c.is_identity, c.is_computed
  FROM sys.parameters AS p
  JOIN sys.table_types AS tt ON tt.user_type_id = p.user_type_id
  JOIN sys.columns AS c ON c.object_id = tt.type_table_object_id
  WHERE p.object_id = @id
  ORDER BY p.parameter_id, c.column_id;`;

export function readRoutine({ schema, name }: ObjectName, [objects, parameters, columns]: ResultSet[]): Routine {
  const [object] = readRecords(objects, (fields) => fields);
  if (!object) {
    throw new CulvertError('notFound', `${schema}.${name} was not found.`, {
      hint: 'It may have been renamed or dropped, or this login may not see it.',
    });
  }
  const type = object.text('type').trim();
  const definition = readDefinition(object, type);
  const defaults = 'text' in definition ? readDefaults(definition.text) : undefined;
  const tableColumns = readRecords(columns, (fields) => fields);
  return {
    schema,
    name,
    kind: KINDS[type],
    modifiedAt: object.text('modify_date'),
    definition,
    parameters: readRecords(parameters, (fields) => readParameter(fields, tableColumns, defaults)),
  };
}

function readDefinition(object: Fields, type: string): Routine['definition'] {
  const text = object.optionalText('definition');
  if (text !== undefined) return { text };
  if (CLR_TYPES.includes(type)) return { hidden: 'clr' };
  return { hidden: object.flag('may_view') ? 'encrypted' : 'noPermission' };
}

function readParameter(fields: Fields, tableColumns: Fields[], defaults?: Map<string, string>): RoutineParameter {
  const name = fields.text('name');
  return {
    name,
    takes: readTakes(fields),
    type: readType(fields),
    isOutput: fields.flag('is_output'),
    hasDefault: fields.flag('has_default_value') || defaults?.has(name),
    default: defaults?.get(name),
    tableType: readTableType(tableColumns.filter((column) => column.text('parameter_name') === name)),
  };
}

function readTakes(fields: Fields): RoutineParameter['takes'] {
  if (fields.flag('is_cursor_ref')) return 'cursor';
  return fields.flag('is_readonly') ? 'table' : 'value';
}

function readTableType(columns: Fields[]): RoutineParameter['tableType'] {
  if (columns.length === 0) return undefined;
  const written = columns.filter((column) => !column.flag('is_identity') && !column.flag('is_computed'));
  return {
    schema: columns[0].text('type_schema'),
    name: columns[0].text('type_name'),
    columns: written.map((column) => column.text('name')),
  };
}
