import { randomUUID } from 'node:crypto';
import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('admin');
const { admin } = app;

const NO_REQUESTS = { Babelfish: 'has no sys.dm_exec_requests' };

describe('info', () => {
  it('describes the database', async () => {
    const [[name]] = await schema.run('SELECT DB_NAME()');
    expect(await admin.databaseInfo(app.id)).toMatchObject({
      name,
      state: 'ONLINE',
      version: expect.stringMatching(/^\d+\./),
    });
  });

  itExceptOn({ Babelfish: 'lists no files' })('gives the sizes of the data and the log', async () => {
    const { files } = await admin.databaseInfo(app.id);
    expect(files.filter(({ bytes }) => bytes > 0).map(({ type }) => type)).toEqual(
      expect.arrayContaining(['ROWS', 'LOG']),
    );
  });

  it('lists a table’s indexes', async () => {
    const table = await createTable("id int PRIMARY KEY, [it's] int, total int");
    await schema.run(`CREATE INDEX by_its ON ${table.quoted} ([it's]) INCLUDE (total)`);
    expect((await admin.tableInfo(app.id, table)).indexes).toMatchObject([
      { isPrimary: true, keys: ['id'] },
      { name: 'by_its', isUnique: false, keys: ["it's"], included: ['total'] },
    ]);
  });

  it('lists a table’s foreign keys', async () => {
    const parent = await createTable('id int PRIMARY KEY');
    const child = await createTable(`parent_id int REFERENCES ${parent.quoted} (id)`);
    const { foreignKeys } = await admin.tableInfo(app.id, child);
    expect(foreignKeys).toMatchObject([{ columns: ['parent_id'], referenced: { name: parent.name } }]);
  });

  it('lists a table’s triggers', async () => {
    const table = await createTable('id int');
    await schema.run(
      `CREATE TRIGGER ${schema.quoted}.noisy ON ${table.quoted} AFTER INSERT, DELETE AS PRINT 'changed'`,
    );
    const { triggers } = await admin.tableInfo(app.id, table);
    expect(triggers).toEqual([{ name: 'noisy', isDisabled: false, timing: 'AFTER', events: ['INSERT', 'DELETE'] }]);
  });

  itExceptOn({ Babelfish: 'has no sys.allocation_units' })('estimates a table’s rows and size', async () => {
    const table = await createTable('id int PRIMARY KEY, code int UNIQUE, notes nvarchar(max)');
    await schema.run(
      `INSERT ${table.quoted} VALUES (1, 1, REPLICATE(CAST(N'x' AS nvarchar(max)), 50000)), (2, 2, NULL)`,
    );
    const { storage } = await admin.tableInfo(app.id, table);
    expect(storage.rowCount).toBe(2);
    expect(storage.usedBytes).toBeGreaterThan(100_000);
  });
});

describe('sessions', () => {
  const itWithRequests = itExceptOn(NO_REQUESTS);

  async function openSession() {
    const client = await schema.connect();
    const [[id, loginTime]] = await rowsOf(
      client,
      'SELECT session_id, login_time FROM sys.dm_exec_sessions WHERE session_id = @@SPID',
    );
    return { client, id: Number(id), loginTime };
  }

  async function waitUntilBlocking(id) {
    for (;;) {
      const placed = (await admin.listSessions(app.id)).blocking.find(({ session }) => session.id === id);
      if (placed) return placed;
    }
  }

  itWithRequests('finds a head blocker that sleeps in its transaction', async () => {
    const { quoted } = await createTable('id int PRIMARY KEY');
    const [holder, waiter] = [await openSession(), await openSession()];
    await rowsOf(holder.client, `BEGIN TRAN; INSERT ${quoted} VALUES (1)`);
    const waiting = rowsOf(waiter.client, `INSERT ${quoted} VALUES (1)`);
    const placed = await waitUntilBlocking(holder.id);
    await Promise.all([rowsOf(holder.client, 'ROLLBACK'), waiting]);
    expect(placed).toMatchObject({
      role: 'head',
      session: { status: 'sleeping', transactionSeconds: expect.any(Number) },
    });
  });

  itWithRequests('gives the last SQL of a sleeping session', async () => {
    const { sql } = await admin.lastSql(app.id, await openSession());
    expect(sql).toContain('login_time');
  });

  it('kills another session', async () => {
    const session = await openSession();
    await admin.kill(app.id, session);
    await expect(rowsOf(session.client, 'SELECT 1')).rejects.toMatchObject({ code: 'linkLost' });
  });

  it('spares a session that signed in at another time', async () => {
    const { client, id } = await openSession();
    await expect(admin.kill(app.id, { id, loginTime: '2020-01-01 00:00:00.000' })).rejects.toThrow(
      'nothing was killed',
    );
    expect(await rowsOf(client, 'SELECT 1')).toEqual([['1']]);
  });
});

describe('jobs', () => {
  itExceptOn({ Babelfish: 'has no jobs', Azure: 'has no Agent' })('lists a disabled job that never ran', async () => {
    await schema.run(`EXEC msdb.dbo.sp_add_job @job_name = '${schema.name}', @enabled = 0`);
    try {
      const job = (await admin.listJobs(app.id)).jobs.find(({ name }) => name === schema.name);
      expect(job).toMatchObject({ isEnabled: false, lastRun: undefined, runningSince: undefined });
      expect(await admin.jobHistory(app.id, job.id)).toEqual({ runs: [], isCut: false });
    } finally {
      await schema.run(`EXEC msdb.dbo.sp_delete_job @job_name = '${schema.name}'`);
    }
  });
});

describe('database principals', () => {
  const [member, inner, outer] = ['member', 'inner', 'outer'].map((name) => `${schema.name}_${name}`);
  const privileges = () => admin.privileges(app.id, { scope: 'database', name: member });

  beforeAll(async () => {
    await schema.run(`CREATE ROLE ${member}; CREATE ROLE ${inner}; CREATE ROLE ${outer}`);
    await schema.run(`ALTER ROLE ${inner} ADD MEMBER ${member}; ALTER ROLE ${outer} ADD MEMBER ${inner}`);
  });
  afterAll(() => schema.run(`DROP ROLE ${member}; DROP ROLE ${inner}; DROP ROLE ${outer}`));

  it('are listed without the roles', async () => {
    const names = (await admin.listPrincipals(app.id)).database.principals.map(({ name }) => name);
    expect(names.filter((name) => ['dbo', inner].includes(name))).toEqual(['dbo']);
  });

  it('inherit the roles of their roles', async () => {
    expect((await privileges()).roles).toEqual([
      { name: inner, isInherited: false },
      { name: outer, isInherited: true },
      { name: 'public', isInherited: false },
    ]);
  });

  itExceptOn({ Babelfish: 'keeps sys.database_permissions empty' })(
    'have an inherited role’s permissions',
    async () => {
      const table = await createTable('id int');
      await schema.run(`GRANT SELECT ON ${table.quoted} TO ${outer}`);
      const { permissions } = await privileges().finally(() => schema.run(`DROP TABLE ${table.quoted}`));
      const securable = `${table.schema}.${table.name}`;
      expect(permissions).toContainEqual({ name: 'SELECT', state: 'granted', mayGrant: false, securable, role: outer });
    },
  );
});

describe('a login without rights', () => {
  const name = `${schema.name}_login`;

  async function waitUntilSignedOut() {
    const sessions = await schema.run(`SELECT 1 FROM sys.dm_exec_sessions WHERE login_name = '${name}'`);
    if (sessions.length > 0) await waitUntilSignedOut();
  }

  /** Gives the test the id of a connection that signs in with it. */
  async function withLogin(test) {
    const dbPassword = `Aa-${randomUUID()}`;
    const settings = { ...(await app.connections.get(app.id)), user: name, database: 'master' };
    const { id } = await app.connections.save({ settings, passwords: { dbPassword } });
    await schema.run(`CREATE LOGIN ${name} WITH PASSWORD = '${dbPassword}'`);
    try {
      await test(id);
    } finally {
      app.links.disconnect(id);
      await waitUntilSignedOut();
      await schema.run(`DROP LOGIN ${name}`);
    }
  }

  function itWithLogin(title, test, reasons = {}) {
    itExceptOn({ Azure: 'makes logins only in master', ...reasons })(title, () => withLogin(test));
  }

  itWithLogin('is listed', async () => {
    const { principals } = (await admin.listPrincipals(app.id)).server;
    expect(principals).toContainEqual({ scope: 'server', name, type: 'SQL_LOGIN', isDisabled: false });
  });

  itWithLogin('may connect to the server', async () => {
    const { permissions } = await admin.privileges(app.id, { scope: 'server', name });
    expect(permissions).toContainEqual({ name: 'CONNECT SQL', state: 'granted', mayGrant: false });
  });

  itWithLogin('is told that it may not read the jobs', async (id) => {
    expect(await admin.listJobs(id)).toMatchObject({ gap: 'noMsdbAccess' });
  });

  itWithLogin('is told that others are hidden from it', async (id) => {
    expect(await admin.listPrincipals(id)).toMatchObject({
      server: { gap: 'noViewAnyDefinition' },
      database: { gap: 'noViewDefinition' },
    });
  });

  itWithLogin(
    'is told that it sees only its own session',
    async (id) => {
      expect((await admin.listSessions(id)).gap).toMatch(/^noViewServer/);
    },
    NO_REQUESTS,
  );
});
