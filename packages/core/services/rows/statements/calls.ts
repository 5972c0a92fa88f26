import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import { formatSqlType } from '@core/ports/sqlType';
import { textParameter } from '../../catalog/parameters';
import type { Statement } from './Parameters';

// A call runs through sp_executesql, so its SET options end with it and never reach the shared session. The statement
// runs one level further in, so that it is compiled under those options too: compiling waits for a schema lock.

/** Every screen of a connection queues behind a request that waits for a lock. */
const LOCK_TIMEOUT_MS = 5000;

/** The output parameter in which a change leaves its own `@@ROWCOUNT`. */
export const ROW_COUNT = '@rowCount';

export function readCall(statement: Statement): SqlCall {
  return around(
    statement,
    (execute) => `
      SET LOCK_TIMEOUT ${LOCK_TIMEOUT_MS};
      ${execute};`,
  );
}

/**
 * Commits only if the statement changed one row. XACT_ABORT rolls back after a cancel, which skips CATCH, and CATCH
 * after a trigger's RAISERROR, which XACT_ABORT ignores.
 */
export function oneRowCall({ sql, parameters }: Statement): SqlCall {
  const rowCount: SqlParameter = { name: ROW_COUNT, type: { name: 'int' }, value: null, output: true };
  return around(
    { sql, parameters: [...parameters, rowCount] },
    (execute) => `
      SET XACT_ABORT ON;
      SET LOCK_TIMEOUT ${LOCK_TIMEOUT_MS};
      BEGIN TRY
        BEGIN TRANSACTION;
        ${execute};
        IF ${ROW_COUNT} = 1 COMMIT TRANSACTION;
        ELSE ROLLBACK TRANSACTION;
      END TRY
      BEGIN CATCH
        IF @@TRANCOUNT > 0 ROLLBACK TRANSACTION;
        THROW;
      END CATCH;`,
  );
}

function around({ sql, parameters }: Statement, batchWith: (execute: string) => string): SqlCall {
  const direction = ({ output }: SqlParameter) => (output ? ' OUTPUT' : '');
  const declarations = parameters.map((each) => `${each.name} ${formatSqlType(each.type)}${direction(each)}`);
  const all = [
    textParameter('@statement', sql),
    textParameter('@declarations', declarations.join(', ')),
    ...parameters,
  ];
  const passedOn = all.map((each) => `${each.name}${direction(each)}`);
  return { sql: batchWith(`EXEC sys.sp_executesql ${passedOn.join(', ')}`), parameters: all };
}
