import { unsupported } from '../../errors';
import { typeNameOf } from '../../handlers/systemTypes';
import { COLLATION_NAME, DATABASES, EDITION, PRODUCT_NAME, PRODUCT_VERSION, SERVER_NAME, VERSION } from '../../product';
import { Cursor } from '../../tsql/cursor';
import type { Token } from '../../tsql/tokens';
import { DATETIME, decimalType, INT, MAX_PRECISION, NVARCHAR, SYSNAME } from '../../values/types';
import type { Context } from '../scope';
import { computed, constant, type Typed } from '../typed';
import type { ScalarFunction } from './scalars';

const VERSION_TEXT = `${PRODUCT_NAME} 2022 (RTM) - ${PRODUCT_VERSION} (X64)\n\tCulvert's demo server, a stand-in on SQLite`;

const SERVER_PROPERTIES: Record<string, string> = {
  COLLATION: COLLATION_NAME,
  EDITION,
  ENGINEEDITION: '3',
  MACHINENAME: SERVER_NAME,
  PRODUCTLEVEL: 'RTM',
  PRODUCTMAJORVERSION: `${VERSION.major}`,
  PRODUCTVERSION: PRODUCT_VERSION,
  SERVERNAME: SERVER_NAME,
};

const COLLATION_PROPERTIES: Record<string, string> = { CODEPAGE: '1252' };

const lastIdentity = ({ session }: Context) => constant(session.lastIdentity, decimalType(MAX_PRECISION, 0));

const SYSTEM_VALUES: Record<string, (context: Context) => Typed> = {
  '@@VERSION': () => constant(VERSION_TEXT, NVARCHAR),
  '@@SERVERNAME': () => constant(SERVER_NAME, SYSNAME),
  '@@LANGUAGE': () => constant('us_english', SYSNAME),
  '@@SPID': ({ session }) => constant(session.spid, { name: 'smallint' }),
  '@@ROWCOUNT': ({ session }) => constant(session.rowCount, INT),
  '@@TRANCOUNT': ({ session }) => constant(session.transaction?.depth ?? 0, INT),
  '@@LOCK_TIMEOUT': ({ session }) => constant(session.lockTimeoutMs, INT),
  '@@ERROR': ({ session }) => constant(session.lastErrorNumber, INT),
  '@@IDENTITY': lastIdentity,
  CURRENT_TIMESTAMP: () => constant(new Date(), DATETIME),
  CURRENT_USER: () => constant('dbo', SYSNAME),
  SYSTEM_USER: ({ session }) => constant(session.login, SYSNAME),
};

/** The value of a system function that is written without brackets. */
export function systemValue(context: Context, token: Token): Typed | undefined {
  const translate = SYSTEM_VALUES[token.text.toUpperCase()];
  if (!translate && token.text.startsWith('@@')) throw unsupported(token.text).at(token);
  return translate?.(context);
}

export function systemFunctions(context: Context): Record<string, ScalarFunction> {
  const { session, caught } = context;
  const { catalog } = session.server;
  const objectWithId = (id: string) => catalog.objects.find((object) => object.id === Number(id));
  return {
    DB_NAME: (...database) =>
      computed(SYSNAME, database, (id) =>
        id ? DATABASES.find((other) => other.id === Number(id))?.name : session.database,
      ),
    APP_NAME: () => constant(session.program, SYSNAME),
    HOST_NAME: () => constant(session.host, SYSNAME),
    SUSER_NAME: () => constant(session.login, SYSNAME),
    SUSER_SNAME: () => constant(session.login, SYSNAME),
    USER_NAME: () => constant('dbo', SYSNAME),
    SCOPE_IDENTITY: () => lastIdentity(context),
    XACT_STATE: () => constant(session.transaction ? 1 : 0, INT),
    ERROR_NUMBER: () => constant(caught?.number, INT),
    ERROR_MESSAGE: () => constant(caught?.message, NVARCHAR),
    ERROR_SEVERITY: () => constant(caught?.severity, INT),
    ERROR_LINE: () => constant(caught?.line, INT),
    SERVERPROPERTY: (name) => computed({ name: 'sql_variant' }, [name], (key) => SERVER_PROPERTIES[key.toUpperCase()]),
    OBJECT_ID: (name) => computed(INT, [name], (text) => session.find(new Cursor(text).dottedName())?.id),
    OBJECT_NAME: (object) => computed(SYSNAME, [object], (id) => objectWithId(id)?.name),
    OBJECT_SCHEMA_NAME: (object) => computed(SYSNAME, [object], (id) => objectWithId(id)?.schema),
    TYPE_NAME: (type) => computed(SYSNAME, [type], (id) => typeNameOf(Number(id))),
    COLLATIONPROPERTY: (collation, property) =>
      computed({ name: 'sql_variant' }, [collation, property], (_name, key) => COLLATION_PROPERTIES[key.toUpperCase()]),
    SCHEMA_NAME: (...schema) => computed(SYSNAME, schema, (id = '1') => catalog.schemas[Number(id) - 1]),
  };
}
