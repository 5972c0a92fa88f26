import { randomBytes } from 'node:crypto';
import type { SqlClient, SqlConnectOptions, SqlRequest } from '@core/ports/sqlClient';
import { quoteName } from '@core/tsql/quoteName';
import { rowsOf } from '@test/support/tds/events';
import { connectToTestServer } from './testServer';

/** Foreign keys go first and functions last, because tables can depend on both. */
const DROP_STATEMENTS = `
  SELECT CASE
           WHEN o.type = 'F' THEN N'ALTER TABLE ' + QUOTENAME(s.name) + N'.' + QUOTENAME(parent.name)
                                + N' DROP CONSTRAINT '
           WHEN o.type = 'P' THEN N'DROP PROCEDURE ' + QUOTENAME(s.name) + N'.'
           WHEN o.type = 'V' THEN N'DROP VIEW ' + QUOTENAME(s.name) + N'.'
           WHEN o.type = 'U' THEN N'DROP TABLE ' + QUOTENAME(s.name) + N'.'
           ELSE N'DROP FUNCTION ' + QUOTENAME(s.name) + N'.'
         END + QUOTENAME(o.name)
  FROM sys.objects AS o
  JOIN sys.schemas AS s ON s.schema_id = o.schema_id
  LEFT JOIN sys.tables AS parent ON parent.object_id = o.parent_object_id
  WHERE s.name = @schema
    AND o.type IN ('F', 'P', 'V', 'U', 'FN', 'IF', 'TF')
  ORDER BY CASE o.type WHEN 'F' THEN 1 WHEN 'P' THEN 2 WHEN 'V' THEN 3 WHEN 'U' THEN 4 ELSE 5 END, o.object_id DESC`;

async function emptySchema(client: SqlClient, name: string): Promise<void> {
  const parameters = [{ name: '@schema', type: { name: 'nvarchar', length: 128 } as const, value: name }];
  const statements = await rowsOf(client, [{ sql: DROP_STATEMENTS, parameters }]);
  for (const [statement] of statements) await rowsOf(client, String(statement));
}

/** Gives the test file a schema of its own, and drops it with all that it holds at the end. */
export function setUpScratchSchema(prefix = 'culvert') {
  const name = `${prefix}_${randomBytes(5).toString('hex')}`;
  const quoted = quoteName(name);
  const opened: SqlClient[] = [];
  let owner: SqlClient;

  beforeAll(async () => {
    owner = await connectToTestServer();
    await rowsOf(owner, `CREATE SCHEMA ${quoted}`);
  });

  afterEach(() => {
    for (const client of opened.splice(0)) client.close();
  });

  afterAll(async () => {
    try {
      await emptySchema(owner, name);
      await rowsOf(owner, `DROP SCHEMA ${quoted}`);
    } finally {
      owner.close();
    }
  });

  return {
    name,
    quoted,
    /** Runs set-up or checking SQL on a connection of its own. An error from the server is thrown. */
    run: (request: SqlRequest) => rowsOf(owner, request),
    /** A new connection, which is closed after the test. */
    async connect(overrides?: Partial<SqlConnectOptions>): Promise<SqlClient> {
      const client = await connectToTestServer(overrides);
      opened.push(client);
      return client;
    },
  };
}
