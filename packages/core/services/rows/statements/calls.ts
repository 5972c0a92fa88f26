import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import { LIMIT_LOCK_WAIT } from '../../catalog/lockTimeout';
import { nestedCall, type Statement } from '../../catalog/nestedCall';

// A call runs through sp_executesql, so its SET options end with it and never reach the shared session. The statement
// runs one level further in, so that it is compiled under those options too: compiling waits for a schema lock.

/** The output parameter in which a change leaves its own `@@ROWCOUNT`. */
export const ROW_COUNT = '@rowCount';

export function readCall(statement: Statement): SqlCall {
  return nestedCall(
    statement,
    (call) => `
      ${LIMIT_LOCK_WAIT}
      EXEC ${call};`,
  );
}

/**
 * Commits only if the statement changed one row. XACT_ABORT rolls back after a cancel, which skips CATCH, and CATCH
 * after a trigger's RAISERROR, which XACT_ABORT ignores.
 */
export function oneRowCall({ sql, parameters }: Statement): SqlCall {
  const rowCount: SqlParameter = { name: ROW_COUNT, type: { name: 'int' }, value: null, output: true };
  return nestedCall(
    { sql, parameters: [...parameters, rowCount] },
    (call) => `
      SET XACT_ABORT ON;
      ${LIMIT_LOCK_WAIT}
      BEGIN TRY
        BEGIN TRANSACTION;
        EXEC ${call};
        IF ${ROW_COUNT} = 1 COMMIT TRANSACTION;
        ELSE ROLLBACK TRANSACTION;
      END TRY
      BEGIN CATCH
        IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;
        THROW;
      END CATCH;`,
  );
}
