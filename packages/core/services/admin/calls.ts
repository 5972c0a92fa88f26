import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import type { Reply } from '@core/results/fetchReply';
import { LIMIT_LOCK_WAIT } from '../catalog/lockTimeout';
import { textParameter } from '../catalog/parameters';

const REFUSAL: SqlParameter = { name: '@refusal', type: { name: 'nvarchar', length: 4000 }, value: null, output: true };

const ENGINE_EDITION = "CAST(SERVERPROPERTY('EngineEdition') AS int)";
export const IS_EXPRESS = `${ENGINE_EDITION} = 4`;
/** Azure SQL Database, Synapse and Fabric. A managed instance, 8, is a whole server with an Agent and logins. */
export const IS_AZURE_DATABASE = `${ENGINE_EDITION} IN (5, 6, 11, 12)`;

export function impatientCall(statements: string[], parameters: SqlParameter[] = []): SqlCall {
  return { sql: [LIMIT_LOCK_WAIT, ...statements].join('\n'), parameters };
}

interface Statements {
  required: string[];
  optional: string[];
  /** The further arguments of `sp_executesql`, if the optional statements use variables. */
  passedOn?: string[];
}

/**
 * The reply is still of use if the server refuses the optional statements, and `refusalIn` then says why it did.
 * They go as a value, because CATCH takes a missing view only from a batch that is compiled apart.
 */
export function partlyOptionalCall(
  { required, optional, passedOn = [] }: Statements,
  parameters: SqlParameter[] = [],
): SqlCall {
  const attempt = `
  BEGIN TRY
    EXEC sys.sp_executesql ${['@optionalSql', ...passedOn].join(', ')};
  END TRY
  BEGIN CATCH
    SET @refusal = ERROR_MESSAGE();
  END CATCH;`;
  const optionalSql = textParameter('@optionalSql', optional.join('\n'));
  return impatientCall([...required, attempt], [...parameters, optionalSql, REFUSAL]);
}

export function refusalIn({ outputs }: Reply): string | undefined {
  return outputs.get(REFUSAL.name)?.toString();
}
