import type { ServerInfo, SqlParameter } from '@core/ports/sqlClient';
import { formatSqlType } from '@core/ports/sqlType';
import satisfies from 'semver/functions/satisfies';
import type { Statement } from './nestedCall';
import { textParameter } from './parameters';

export const SINCE_2016 = '>=13';
/** Azure SQL has the newest catalog, yet signs in with the version of SQL Server 2014. */
const AZURE_OR_2014 = '12';

/** Sends `newer` to Azure SQL and to the versions in `range`, and `older` to the rest. */
export function callByVersion(
  server: ServerInfo,
  { range, newer, older }: { range: string; newer: string; older: string },
  parameters: SqlParameter[],
): Statement {
  if (satisfies(server.version, range)) return { sql: newer, parameters };
  if (satisfies(server.version, AZURE_OR_2014)) return callByEdition({ azure: newer, other: older }, parameters);
  return { sql: older, parameters };
}

/** The server chooses, which costs no round trip. Both texts go as values, since it could not compile the wrong one. */
function callByEdition({ azure, other }: { azure: string; other: string }, parameters: SqlParameter[]): Statement {
  const declarations = parameters.map(({ name, type }) => `${name} ${formatSqlType(type)}`);
  const passedOn = [`N'${declarations.join(', ')}'`, ...parameters.map(({ name }) => name)];
  return {
    sql: `
      IF CAST(SERVERPROPERTY('EngineEdition') AS int) >= 5 SET @sql = @azureSql;
      EXEC sys.sp_executesql @sql, ${passedOn.join(', ')};`,
    parameters: [textParameter('@sql', other), textParameter('@azureSql', azure), ...parameters],
  };
}
