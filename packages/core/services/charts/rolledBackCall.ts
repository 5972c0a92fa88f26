import type { SqlCall } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';

/**
 * NOWAIT sends off the end of the call before, which would otherwise sit in the server's buffer while this one runs.
 * The inner `sp_executesql` ends the query's SET options, USE and temporary tables with it. XACT_ABORT makes a cancel
 * roll back. The rest is for procedures, which are not read: implicit transactions hold what one writes after a
 * ROLLBACK of its own, and the second BEGIN outlasts a stray COMMIT.
 */
const RUN_AND_ROLL_BACK = `
RAISERROR (N'', 0, 1) WITH NOWAIT;
SET XACT_ABORT ON;
BEGIN TRANSACTION;
BEGIN TRANSACTION;
SET IMPLICIT_TRANSACTIONS ON;
BEGIN TRY
  EXEC sp_executesql @query;
END TRY
BEGIN CATCH
  SET @failure = ERROR_MESSAGE();
END CATCH;
IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;`;

export const ROLL_BACK = 'IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;';

/** A call that changes nothing. Its one output, which ends its part of a reply, is the server's error or NULL. */
export function rolledBackCall(query: string, database: string): SqlCall {
  return {
    // Not every server that speaks T-SQL ends a USE with its `sp_executesql`.
    sql: `USE ${quoteName(database)};${RUN_AND_ROLL_BACK}`,
    parameters: [
      { name: '@query', type: { name: 'nvarchar', length: 'max' }, value: query },
      { name: '@failure', type: { name: 'nvarchar', length: 4000 }, value: null, output: true },
    ],
  };
}
