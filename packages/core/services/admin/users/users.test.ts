import { fakeAdmin, resultSets } from '@test/support/admin/fakeAdmin';

const SEES_ALL = [{ sees_all: 1 }];
const SEES_SOME = [{ sees_all: 0 }];
const PRINCIPALS = [{ name: 'reports', type_desc: 'SQL_USER', is_disabled: 0 }];
const PERMISSION = {
  permission_name: 'SELECT',
  state: 'G',
  class_desc: 'OBJECT_OR_COLUMN',
  major_id: 256,
  role_name: null,
  schema_name: null,
  securable_name: null,
  column_name: null,
};

const list = (...sets) => fakeAdmin(resultSets(...sets)).admin.listPrincipals('shop');

function privileges({ principal_id = 5, roles = [], permission = {} }) {
  const reply = resultSets(SEES_ALL, [{ principal_id }], roles, [{ ...PERMISSION, ...permission }]);
  return fakeAdmin(reply).admin.privileges('shop', { scope: 'database', name: 'reports' });
}

it('says which right would show the hidden logins and users', async () => {
  expect(await list(SEES_SOME, PRINCIPALS, SEES_SOME, PRINCIPALS)).toMatchObject({
    database: { gap: 'noViewDefinition' },
    server: { gap: 'noViewAnyDefinition' },
  });
});

it('lists the users of an Azure database, and says why it lists no logins', async () => {
  expect(await list(SEES_ALL, PRINCIPALS)).toMatchObject({
    database: { gap: undefined, principals: [{ name: 'reports' }] },
    server: { gap: 'noLoginsOnAzure' },
  });
});

it.each([
  ['its own role', 1, false],
  ['a role of its role', 2, true],
  ['public', null, false],
])('knows whether a user inherits %s', async (name, depth, isInherited) => {
  expect((await privileges({ roles: [{ name, depth }] })).roles).toEqual([{ name, isInherited }]);
});

it.each([
  ['G', { state: 'granted', mayGrant: false }],
  ['W', { state: 'granted', mayGrant: true }],
  ['D', { state: 'denied' }],
  ['R', { state: 'revoked' }],
])('reads the state %s as %j', async (state, expected) => {
  expect((await privileges({ permission: { state } })).permissions).toMatchObject([expected]);
});

it.each([
  [undefined, { class_desc: 'DATABASE' }],
  ['dbo.Orders', { schema_name: 'dbo', securable_name: 'Orders' }],
  ['dbo.Orders (Total)', { schema_name: 'dbo', securable_name: 'Orders', column_name: 'Total' }],
  ['SCHEMA::retail', { class_desc: 'SCHEMA', securable_name: 'retail' }],
  ['SERVICE CONTRACT::#256', { class_desc: 'SERVICE_CONTRACT' }],
])('names the securable %p', async (securable, permission) => {
  expect((await privileges({ permission })).permissions).toMatchObject([{ securable }]);
});

it('does not show a dropped user as one without rights', async () => {
  await expect(privileges({ principal_id: null })).rejects.toMatchObject({ code: 'notFound' });
});
