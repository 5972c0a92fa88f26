import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import type { ObjectName } from '../catalog/databaseObject';
import { LIMIT_LOCK_WAIT } from '../catalog/lockTimeout';
import { nameParameter, objectParameters, textParameter } from '../catalog/parameters';

function change(sql: string, parameters: SqlParameter[] = []): SqlCall {
  return { sql: `${LIMIT_LOCK_WAIT}\nSET XACT_ABORT ON;\n${sql}`, parameters };
}

/** `sp_rename` parses the old name, so that one is quoted. It takes the new one as it is, brackets and all. */
function rename(kind: 'OBJECT' | 'COLUMN', oldName: string[], newName: string): SqlCall {
  return change(`EXEC sys.sp_rename @oldName, @newName, '${kind}';`, [
    textParameter('@oldName', quoteName(...oldName)),
    nameParameter('@newName', newName),
  ]);
}

export function renameTable({ schema, name }: ObjectName, newName: string): SqlCall {
  return rename('OBJECT', [schema, name], newName);
}

export function renameColumn({ schema, name }: ObjectName, column: string, newName: string): SqlCall {
  return rename('COLUMN', [schema, name, column], newName);
}

export function dropTable({ schema, name }: ObjectName): SqlCall {
  return change(`DROP TABLE ${quoteName(schema, name)};`);
}

/** A default would block the drop, so it goes first, and comes back if anything else holds the column. */
export function dropColumn(table: ObjectName, column: string): SqlCall {
  const quotedTable = quoteName(table.schema, table.name);
  const sql = `
    DECLARE @dropDefault nvarchar(max);

    SELECT @dropDefault = N'ALTER TABLE ' + @quotedTable + N' DROP CONSTRAINT ' + QUOTENAME(d.name)
    FROM sys.default_constraints AS d
    JOIN sys.columns AS c ON c.object_id = d.parent_object_id AND c.column_id = d.parent_column_id
    JOIN sys.objects AS o ON o.object_id = c.object_id
    JOIN sys.schemas AS s ON s.schema_id = o.schema_id
    WHERE s.name = @schema AND o.name = @name AND c.name = @column;

    BEGIN TRY
      BEGIN TRANSACTION;
      IF @dropDefault IS NOT NULL EXEC sys.sp_executesql @dropDefault;
      ALTER TABLE ${quotedTable} DROP COLUMN ${quoteName(column)};
      COMMIT TRANSACTION;
    END TRY
    BEGIN CATCH
      IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;
      THROW;
    END CATCH;`;
  return change(sql, [
    ...objectParameters(table),
    nameParameter('@column', column),
    textParameter('@quotedTable', quotedTable),
  ]);
}
