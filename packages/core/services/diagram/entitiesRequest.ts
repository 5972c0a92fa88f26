import type { SqlParameter, SqlRequest } from '@core/ports/sqlClient';
import type { ObjectName } from '../catalog/databaseObject';
import { LIMIT_LOCK_WAIT } from '../catalog/lockTimeout';
import { nameParameter } from '../catalog/parameters';

function nameList(prefix: string, names: string[]): SqlParameter[] {
  return [...new Set(names)].map((name, index) => nameParameter(`${prefix}${index}`, name));
}

const listed = (parameters: SqlParameter[]) => parameters.map(({ name }) => name).join(', ');

/** Asks for each of the tables' names in each of their schemas. Its reply is for `readEntities`. */
export function entitiesRequest(tables: ObjectName[]): SqlRequest {
  const schemas = nameList(
    '@schema',
    tables.map(({ schema }) => schema),
  );
  const names = nameList(
    '@name',
    tables.map(({ name }) => name),
  );
  const isChosen = `o.type = 'U' AND s.name IN (${listed(schemas)}) AND o.name IN (${listed(names)})`;
  const sql = `
    ${LIMIT_LOCK_WAIT}

    SELECT o.object_id, s.name AS schema_name, o.name AS table_name,
           c.column_id, c.name, c.max_length, c.precision, c.scale,
           CASE WHEN t.is_user_defined = 0 THEN t.name ELSE TYPE_NAME(c.system_type_id) END AS system_type,
           CASE WHEN t.is_user_defined = 1 THEN t.name END AS user_type
    FROM sys.objects AS o
    JOIN sys.schemas AS s ON s.schema_id = o.schema_id
    JOIN sys.columns AS c ON c.object_id = o.object_id
    LEFT JOIN sys.types AS t ON t.user_type_id = c.user_type_id
    WHERE ${isChosen}
    ORDER BY s.name, o.name, c.column_id;

    SELECT o.object_id, ic.column_id, i.is_primary_key
    FROM sys.objects AS o
    JOIN sys.schemas AS s ON s.schema_id = o.schema_id
    JOIN sys.indexes AS i ON i.object_id = o.object_id
    JOIN sys.index_columns AS ic ON ic.object_id = i.object_id AND ic.index_id = i.index_id
    WHERE ${isChosen}
      AND i.is_unique = 1 AND i.has_filter = 0 AND i.is_disabled = 0 AND i.is_hypothetical = 0
      AND ic.key_ordinal > 0;

    SELECT o.object_id, fc.parent_column_id AS column_id, fc.constraint_object_id,
           fc.referenced_object_id, fc.referenced_column_id
    FROM sys.objects AS o
    JOIN sys.schemas AS s ON s.schema_id = o.schema_id
    JOIN sys.foreign_key_columns AS fc ON fc.parent_object_id = o.object_id
    WHERE ${isChosen}
    ORDER BY fc.constraint_object_id, fc.constraint_column_id;`;
  return [{ sql, parameters: [...schemas, ...names] }];
}
