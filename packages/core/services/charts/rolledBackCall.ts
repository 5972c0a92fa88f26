import type { SqlCall } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';

/**
 * NOWAIT sends off the end of the call before, which would otherwise sit in the server's buffer while this one runs.
 * The inner `sp_executesql` ends the query's SET options, USE and temporary tables with it. XACT_ABORT makes a cancel
 * roll back. The rest is for procedures, which are not read: implicit transactions hold what one writes after a
 * ROLLBACK of its own, and the second BEGIN outlasts a stray COMMIT.
 */
const RUN = `
RAISERROR (N'', 0, 1) WITH NOWAIT;
SET XACT_ABORT ON;
SET IMPLICIT_TRANSACTIONS OFF;
BEGIN TRANSACTION culvert_chart;
BEGIN TRANSACTION;
SET IMPLICIT_TRANSACTIONS ON;
BEGIN TRY
  EXEC sp_executesql @query;
END TRY
BEGIN CATCH
  SET @failure = ERROR_MESSAGE();
END CATCH;`;

/** The output that is 1 if a procedure ended the call's transaction. */
export const ESCAPED = '@escaped';

export const ROLL_BACK = 'IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;';

/**
 * Nothing can keep a procedure from ending every open transaction. It may then begin others, so their count proves
 * nothing, but only ours can be rolled back by its name. For that, ours has to begin outside any implicit one.
 */
const ROLL_BACK_OR_TELL = `
BEGIN TRY
  ROLLBACK TRANSACTION culvert_chart;
END TRY
BEGIN CATCH
  ${ROLL_BACK}
  SET ${ESCAPED} = 1;
END CATCH;`;

/**
 * A call that changes nothing, or says that it may have. Its last output, which ends its part of a reply, is the
 * server's error or NULL.
 */
export function rolledBackCall(query: { sql: string; callsProcedure: boolean }, database: string): SqlCall {
  return {
    // Not every server that speaks T-SQL ends a USE with its `sp_executesql`.
    sql: `USE ${quoteName(database)};${RUN}\n${query.callsProcedure ? ROLL_BACK_OR_TELL : ROLL_BACK}`,
    parameters: [
      { name: '@query', type: { name: 'nvarchar', length: 'max' }, value: query.sql },
      { name: ESCAPED, type: { name: 'bit' }, value: '0', output: true },
      { name: '@failure', type: { name: 'nvarchar', length: 4000 }, value: null, output: true },
    ],
  };
}
