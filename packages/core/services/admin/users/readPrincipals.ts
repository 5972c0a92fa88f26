import { StagedError } from '@core/ports/errors';
import type { Reply } from '@core/results/fetchReply';
import type { ResultSet } from '@core/results/resultSet';
import { type Fields, readRecords } from '@core/services/catalog/readRecords';
import type { Gap } from '../gap';
import type { Permission, PrincipalList, PrincipalName, Privileges, Scope } from './principal';

const STATES: Record<string, Permission['state']> = { G: 'granted', W: 'granted', D: 'denied', R: 'revoked' };
const MISSING_RIGHT: Record<Scope, Gap> = { server: 'noViewAnyDefinition', database: 'noViewDefinition' };

export function readPrincipals({ resultSets }: Reply): Record<Scope, PrincipalList> {
  const [databaseRights, users, serverRights, logins] = resultSets;
  return {
    database: readList('database', databaseRights, users),
    server: logins ? readList('server', serverRights, logins) : { principals: [], gap: 'noLoginsOnAzure' },
  };
}

function readList(scope: Scope, rights: ResultSet, rows: ResultSet): PrincipalList {
  const principals = readRecords(rows, (fields) => ({
    scope,
    name: fields.text('name'),
    type: fields.text('type_desc'),
    isDisabled: fields.flag('is_disabled'),
  }));
  return { principals, gap: readGap(scope, rights) };
}

export function readPrivileges({ scope, name }: PrincipalName, { resultSets }: Reply): Privileges {
  const [rights, principal, roles, permissions] = resultSets;
  const [id] = readRecords(principal, (fields) => fields.optionalNumber('principal_id'));
  if (id === undefined) {
    throw new StagedError('query', 'notFound', `${name} is no longer there.`, {
      hint: 'It may have been renamed or dropped. Go back and refresh the list.',
    });
  }
  return {
    gap: readGap(scope, rights),
    roles: readRecords(roles, (fields) => ({
      name: fields.text('name'),
      isInherited: (fields.optionalNumber('depth') ?? 1) > 1,
    })),
    permissions: readRecords(permissions, (fields) => ({
      name: fields.text('permission_name'),
      state: STATES[fields.text('state')],
      mayGrant: fields.text('state') === 'W',
      securable: readSecurable(fields),
      role: fields.optionalText('role_name'),
    })),
  };
}

function readSecurable(fields: Fields): string | undefined {
  const kind = fields.text('class_desc');
  if (kind === 'SERVER' || kind === 'DATABASE') return undefined;
  const name = fields.optionalText('securable_name') ?? `#${fields.text('major_id')}`;
  const fullName = [fields.optionalText('schema_name'), name].filter(Boolean).join('.');
  if (kind !== 'OBJECT_OR_COLUMN') return `${kind.replaceAll('_', ' ')}::${fullName}`;
  const column = fields.optionalText('column_name');
  return column ? `${fullName} (${column})` : fullName;
}

function readGap(scope: Scope, rights: ResultSet): Gap | undefined {
  const [seesAll] = readRecords(rights, (fields) => fields.flag('sees_all'));
  return seesAll ? undefined : MISSING_RIGHT[scope];
}
