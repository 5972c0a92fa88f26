import { demoLogin } from '@dev/logins';
import { findNamed } from '../../catalog';
import { parameterValue, type Request, sendRows } from '../../request';
import type { Handler } from '../handler';
import { answers } from './answers';

interface Grant {
  permission: string;
  kind: 'SERVER' | 'DATABASE' | 'SCHEMA' | 'OBJECT_OR_COLUMN';
  state?: 'D' | 'W';
  role?: string;
  schema?: string;
  name?: string;
  column?: string;
}

interface Principal {
  name: string;
  type: string;
  isDisabled?: boolean;
  roles?: string[];
  grants?: Grant[];
}

const LOGINS: Principal[] = [
  { name: demoLogin.user, type: 'SQL_LOGIN', roles: ['sysadmin'] },
  { name: 'pricing', type: 'SQL_LOGIN' },
  { name: 'reports', type: 'SQL_LOGIN', grants: [{ permission: 'VIEW SERVER STATE', kind: 'SERVER' }] },
  { name: 'sa', type: 'SQL_LOGIN', isDisabled: true, roles: ['sysadmin'] },
  { name: 'webshop', type: 'SQL_LOGIN' },
];

const IN_DBO = { kind: 'OBJECT_OR_COLUMN', schema: 'dbo' } as const;

const USERS: Principal[] = [
  { name: 'dbo', type: 'SQL_USER', roles: ['db_owner'] },
  { name: 'pricing', type: 'SQL_USER', grants: [{ ...IN_DBO, permission: 'UPDATE', name: 'Products', state: 'W' }] },
  {
    name: 'reports',
    type: 'SQL_USER',
    roles: ['analysts'],
    grants: [
      { ...IN_DBO, permission: 'SELECT', name: 'Customers', column: 'Email', state: 'D' },
      { permission: 'SELECT', kind: 'SCHEMA', name: 'dbo', role: 'analysts' },
      { permission: 'SELECT', kind: 'SCHEMA', name: 'retail', role: 'analysts' },
    ],
  },
  { name: 'webshop', type: 'SQL_USER', roles: ['db_datareader', 'db_datawriter'] },
];

async function sendPrincipals(request: Request): Promise<void> {
  for (const principals of [USERS, LOGINS]) {
    const rows = principals.map(({ name, type, isDisabled = false }) => [name, type, isDisabled]);
    await sendRows(request, 'sees_all int', [[1]]);
    await sendRows(request, 'name sysname, type_desc nvarchar(60), is_disabled bit', rows);
  }
}

async function sendPrivileges(request: Request, principals: Principal[], connect: Grant): Promise<void> {
  const principal = findNamed(principals, String(parameterValue(request, '@name')));
  const roles = [...(principal?.roles ?? []), 'public'].sort().map((name) => [name, 1]);
  await sendRows(request, 'sees_all int', [[1]]);
  await sendRows(request, 'principal_id int', [[principal && principals.indexOf(principal) + 1]]);
  await sendRows(request, 'name sysname, depth int', roles);
  await sendRows(
    request,
    `permission_name sysname, state char(1), class_desc nvarchar(60), major_id int,
     role_name sysname, schema_name sysname, securable_name sysname, column_name sysname`,
    [connect, ...(principal?.grants ?? [])].map((grant) => {
      const { permission, state = 'G', kind, role, schema, name, column } = grant;
      return [permission, state, kind, 0, role, schema, name, column];
    }),
  );
}

export const userHandlers: Handler[] = [
  answers('batch', /AS sees_all;.*\bsys\.server_permissions\b/s, (request) =>
    sendPrivileges(request, LOGINS, { permission: 'CONNECT SQL', kind: 'SERVER' }),
  ),
  answers('batch', /AS sees_all;.*\bsys\.database_permissions\b/s, (request) =>
    sendPrivileges(request, USERS, { permission: 'CONNECT', kind: 'DATABASE' }),
  ),
  answers('batch', /AS sees_all;.*\bsys\.database_principals\b/s, sendPrincipals),
];
