import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import type { Reply } from '@core/results/fetchReply';

const LOCK_WAIT_MS = 5000;
const REFUSAL: SqlParameter = { name: '@refusal', type: { name: 'nvarchar', length: 4000 }, value: null, output: true };

const ENGINE_EDITION = "CAST(SERVERPROPERTY('EngineEdition') AS int)";
export const IS_EXPRESS = `${ENGINE_EDITION} = 4`;
/** Azure SQL Database, Synapse and Fabric. A managed instance, 8, is a whole server with an Agent and logins. */
export const IS_AZURE_DATABASE = `${ENGINE_EDITION} IN (5, 6, 11, 12)`;

/** Even the catalog can be locked, and other screens queue behind this call, so it gives up on a lock. */
export function impatientCall(statements: string[], parameters: SqlParameter[] = []): SqlCall {
  return { sql: [`SET LOCK_TIMEOUT ${LOCK_WAIT_MS};`, ...statements].join('\n'), parameters };
}

/** The reply is still of use if the server refuses the optional statements. `refusalIn` then says why it did. */
export function partlyOptionalCall(
  { required, optional }: { required: string[]; optional: string[] },
  parameters: SqlParameter[] = [],
): SqlCall {
  const attempt = `
  BEGIN TRY
  ${optional.join('\n')}
  END TRY
  BEGIN CATCH
    SET @refusal = ERROR_MESSAGE();
  END CATCH;`;
  return impatientCall([...required, attempt], [...parameters, REFUSAL]);
}

export function refusalIn({ outputs }: Reply): string | undefined {
  return outputs.get(REFUSAL.name)?.toString();
}
