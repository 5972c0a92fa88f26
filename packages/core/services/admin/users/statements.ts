import type { SqlCall } from '@core/ports/sqlClient';
import { nameParameter, textParameter } from '@core/services/catalog/parameters';
import { IS_AZURE_DATABASE, impatientCall } from '../calls';
import type { PrincipalName, Scope } from './principal';

// The catalog hides rows without a word. Before 2022 the SECURITY rights are unknown, and give NULL.
const SEES_ALL: Record<Scope, string> = {
  server: `
  SELECT CASE WHEN HAS_PERMS_BY_NAME(NULL, NULL, 'VIEW ANY DEFINITION') = 1
                OR HAS_PERMS_BY_NAME(NULL, NULL, 'VIEW ANY SECURITY DEFINITION') = 1
                OR IS_SRVROLEMEMBER('securityadmin') = 1
              THEN 1 ELSE 0 END AS sees_all;`,
  database: `
  SELECT CASE WHEN HAS_PERMS_BY_NAME(QUOTENAME(DB_NAME()), 'DATABASE', 'VIEW DEFINITION') = 1
                OR HAS_PERMS_BY_NAME(QUOTENAME(DB_NAME()), 'DATABASE', 'VIEW SECURITY DEFINITION') = 1
              THEN 1 ELSE 0 END AS sees_all;`,
};

const USERS = `
  SELECT p.name, p.type_desc, 0 AS is_disabled
  FROM sys.database_principals AS p
  WHERE p.type <> 'R'
  ORDER BY p.name;`;

const LOGINS = `
  SELECT p.name, p.type_desc, p.is_disabled
  FROM sys.server_principals AS p
  WHERE p.type <> 'R'
  ORDER BY p.name;`;

export const LIST_PRINCIPALS = impatientCall(
  [SEES_ALL.database, USERS, `IF NOT (${IS_AZURE_DATABASE}) EXEC sys.sp_executesql @sql;`],
  [textParameter('@sql', SEES_ALL.server + LOGINS)],
);

const principalIn = (scope: Scope) => `
  DECLARE @id int;

  SELECT @id = p.principal_id FROM sys.${scope}_principals AS p WHERE p.name = @name;
  SELECT @id AS principal_id;`;

/** The principal at depth 0, its roles at 1, their roles at 2, and so on. */
const holdersIn = (scope: Scope) => `
  WITH holders AS (
    SELECT @id AS principal_id, 0 AS depth
    UNION ALL
    SELECT m.role_principal_id, h.depth + 1
    FROM sys.${scope}_role_members AS m
    JOIN holders AS h ON h.principal_id = m.member_principal_id
  )`;

/** Everyone is in `public`, though no row says so. */
const IS_HOLDER = "(holder.name = 'public' OR holder.principal_id IN (SELECT h.principal_id FROM holders AS h))";

const rolesIn = (scope: Scope) => `
  ${holdersIn(scope)}
  SELECT holder.name, (SELECT MIN(h.depth) FROM holders AS h WHERE h.principal_id = holder.principal_id) AS depth
  FROM sys.${scope}_principals AS holder
  WHERE ${IS_HOLDER} AND holder.principal_id <> @id
  ORDER BY holder.name;`;

// The parts of a name stay apart, because the catalog's columns differ in collation. In a CASE, one COLLATE settles all.
const SECURABLE: Record<Scope, string> = {
  server: `
         NULL AS schema_name, NULL AS column_name,
         CASE p.class
           WHEN 101 THEN (SELECT sp.name FROM sys.server_principals AS sp WHERE sp.principal_id = p.major_id)
           WHEN 105 THEN (SELECT e.name FROM sys.endpoints AS e WHERE e.endpoint_id = p.major_id) COLLATE DATABASE_DEFAULT
         END AS securable_name`,
  database: `
         CASE p.class
           WHEN 1 THEN OBJECT_SCHEMA_NAME(p.major_id) COLLATE DATABASE_DEFAULT
           WHEN 6 THEN (SELECT SCHEMA_NAME(t.schema_id) FROM sys.types AS t WHERE t.user_type_id = p.major_id)
         END AS schema_name,
         CASE WHEN p.class = 1 AND p.minor_id > 0 THEN COL_NAME(p.major_id, p.minor_id) END AS column_name,
         CASE p.class
           WHEN 1 THEN OBJECT_NAME(p.major_id) COLLATE DATABASE_DEFAULT
           WHEN 3 THEN SCHEMA_NAME(p.major_id)
           WHEN 4 THEN USER_NAME(p.major_id)
           WHEN 6 THEN TYPE_NAME(p.major_id)
         END AS securable_name`,
};

// `public` comes with hundreds of grants on system objects, whose ids are negative.
const permissionsIn = (scope: Scope) => `
  ${holdersIn(scope)}
  SELECT p.permission_name, p.state, p.class_desc, p.major_id,
         CASE WHEN holder.principal_id <> @id THEN holder.name END AS role_name,${SECURABLE[scope]}
  FROM sys.${scope}_permissions AS p
  JOIN sys.${scope}_principals AS holder ON holder.principal_id = p.grantee_principal_id
  WHERE ${IS_HOLDER}
    AND NOT (holder.name = 'public' AND p.major_id < 0 AND p.state = 'G')
  ORDER BY role_name, p.class, schema_name, securable_name, p.minor_id, p.permission_name;`;

export function privilegesCall({ scope, name }: PrincipalName): SqlCall {
  const statements = [SEES_ALL[scope], principalIn(scope), rolesIn(scope), permissionsIn(scope)];
  const principal = nameParameter('@name', name);
  if (scope === 'database') return impatientCall(statements, [principal]);
  return impatientCall(
    [`IF NOT (${IS_AZURE_DATABASE}) EXEC sys.sp_executesql @sql, N'@name sysname', @name;`],
    [textParameter('@sql', statements.join('\n')), principal],
  );
}
