import type { ServerInfo } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import type { ObjectName } from './databaseObject';
import { LIMIT_LOCK_WAIT } from './lockTimeout';
import type { Statement } from './nestedCall';
import { objectParameters, textParameter } from './parameters';
import { callByVersion, SINCE_2016 } from './versionedCall';

export const OBJECT = `
  DECLARE @id int, @type varchar(2);

  SELECT @id = o.object_id, @type = o.type
  FROM sys.objects AS o
  JOIN sys.schemas AS s ON s.schema_id = o.schema_id
  WHERE s.name = @schema AND o.name = @name AND o.type IN ('U', 'V');

  SELECT @type AS type;`;

// A login may see a table and not its alias types, hence the outer join to sys.types.
const columnsWith = (flags: string) => `
  SELECT c.name, c.system_type_id, c.max_length, c.precision, c.scale,
         c.is_nullable, c.is_identity, c.is_computed, c.is_column_set, ${flags},
         CASE WHEN t.is_user_defined = 0 THEN t.name ELSE TYPE_NAME(c.system_type_id) END AS system_type,
         CASE WHEN t.is_user_defined = 1 THEN t.name END AS user_type,
         c.collation_name,
         CAST(COLLATIONPROPERTY(c.collation_name, 'CodePage') AS int) AS code_page,
         c.default_object_id,
         d.definition AS default_definition
  FROM sys.columns AS c
  LEFT JOIN sys.types AS t ON t.user_type_id = c.user_type_id
  LEFT JOIN sys.default_constraints AS d ON d.object_id = c.default_object_id
  WHERE c.object_id = @id
  ORDER BY c.column_id;`;

const FLAGS_SINCE_2016 = 'c.generated_always_type, c.is_hidden, c.is_masked';
const FLAGS_BEFORE_2016 = '0 AS generated_always_type, 0 AS is_hidden, 0 AS is_masked';

const UNIQUE_KEYS = `
  SELECT i.name, i.is_primary_key, c.name AS column_name
  FROM sys.indexes AS i
  JOIN sys.index_columns AS ic ON ic.object_id = i.object_id AND ic.index_id = i.index_id
  JOIN sys.columns AS c ON c.object_id = ic.object_id AND c.column_id = ic.column_id
  WHERE i.object_id = @id
    AND i.is_unique = 1 AND i.has_filter = 0 AND i.is_disabled = 0 AND i.is_hypothetical = 0
    AND ic.key_ordinal > 0
  ORDER BY i.index_id, ic.key_ordinal;`;

export const FOREIGN_KEYS = `
  SELECT fk.name, c.name AS column_name,
         rs.name AS referenced_schema, ro.name AS referenced_table, rc.name AS referenced_column
  FROM sys.foreign_keys AS fk
  JOIN sys.foreign_key_columns AS fc ON fc.constraint_object_id = fk.object_id
  JOIN sys.columns AS c ON c.object_id = fc.parent_object_id AND c.column_id = fc.parent_column_id
  JOIN sys.columns AS rc ON rc.object_id = fc.referenced_object_id AND rc.column_id = fc.referenced_column_id
  JOIN sys.objects AS ro ON ro.object_id = fk.referenced_object_id
  JOIN sys.schemas AS rs ON rs.schema_id = ro.schema_id
  WHERE fk.parent_object_id = @id
  ORDER BY fk.name, fc.constraint_column_id;`;

// A view shows its base table's masks, which are declared on that table alone.
const MASKED_COLUMNS = `
    SELECT OBJECT_SCHEMA_NAME(c.object_id) AS source_schema, OBJECT_NAME(c.object_id) AS source_table,
           c.name AS source_column
    FROM sys.columns AS c
    WHERE c.is_masked = 1;`;

// Browse mode 1 names each column's base table, and adds as hidden columns the parts of a key that the view leaves out.
// A view that is broken, or that the login may not read, still has columns to list, so its error ends here.
const viewSourcesWith = (masks: string) => `
  IF @type = 'V'
  BEGIN TRY
    EXEC sys.sp_describe_first_result_set @selectAll, NULL, 1;${masks}
  END TRY
  BEGIN CATCH
    PRINT ERROR_MESSAGE();
  END CATCH;`;

const describeWith = (flags: string, masks = '') =>
  [LIMIT_LOCK_WAIT, OBJECT, columnsWith(flags), UNIQUE_KEYS, FOREIGN_KEYS, viewSourcesWith(masks)].join('\n');

/** Its reply is for `readDescription`. */
export function describeRequest(server: ServerInfo, object: ObjectName): Statement {
  const texts = {
    range: SINCE_2016,
    newer: describeWith(FLAGS_SINCE_2016, MASKED_COLUMNS),
    older: describeWith(FLAGS_BEFORE_2016),
  };
  const selectAll = textParameter('@selectAll', `SELECT * FROM ${quoteName(object.schema, object.name)}`);
  return callByVersion(server, texts, [...objectParameters(object), selectAll]);
}
