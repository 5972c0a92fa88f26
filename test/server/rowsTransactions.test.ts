import { oneRowCall, ROW_COUNT } from '@core/services/rows/statements/calls';
import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { create, open, schema, workspace } = setUpScratchTables();

const sharedSession = () => workspace().services.links.client(workspace().connectionId, 'browse');

/** A table with the row (1, 0), and a trigger whose body is given the table's name. */
async function withTrigger(when: string, body: (table: string) => string) {
  const opened = await create('id int IDENTITY PRIMARY KEY, n int', '(0)');
  const { quoted, table } = opened;
  await schema.run(`CREATE TRIGGER ${schema.quoted}.on_${table.name} ON ${quoted} ${when} AS ${body(quoted)}`);
  return opened;
}

describe('under a trigger', () => {
  it.each(['OFF', 'ON'])('that writes two audit rows, an edit commits with NOCOUNT %s', async (nocount) => {
    const audit = await create('n int');
    const { update } = await withTrigger('AFTER UPDATE', () => `INSERT INTO ${audit.quoted} VALUES (1), (2)`);
    await rowsOf(await sharedSession(), `SET NOCOUNT ${nocount}`);
    await update(0, { n: '7' });
    expect(await schema.run(`SELECT COUNT(*) FROM ${audit.quoted}`)).toEqual([['2']]);
  });

  it('a new row comes back as the trigger left it', async () => {
    const { insert } = await withTrigger('AFTER INSERT', (table) => `UPDATE ${table} SET n = n + 1`);
    expect(await insert({ n: '7' })).toEqual(['2', '8']);
  });

  it('a new row is not taken for the one with an audit row’s identity', async () => {
    const audit = await create('id int IDENTITY, n int');
    const { insert } = await withTrigger('AFTER INSERT', () => `INSERT INTO ${audit.quoted} VALUES (0)`);
    expect(await insert({ n: '7' })).toEqual(['2', '7']);
  });

  it('the trigger’s own result set is not taken for the row', async () => {
    const { update } = await withTrigger('AFTER UPDATE', () => 'SELECT 98, 99');
    expect(await update(0, { n: '7' })).toEqual(['1', '7']);
  });

  it('that raises an error and carries on, the edit is rolled back', async () => {
    const { update, cells } = await withTrigger('AFTER UPDATE', () => "RAISERROR('The books are closed.', 16, 1)");
    await expect(update(0, { n: '7' })).rejects.toThrow('The books are closed.');
    expect(await cells()).toEqual([['1', '0']]);
  });

  it('that stands in for an edit, the row shows what the trigger stored', async () => {
    const { update } = await withTrigger('INSTEAD OF UPDATE', (table) => `UPDATE ${table} SET n = -1`);
    expect(await update(0, { n: '7' })).toEqual(['1', '-1']);
  });

  it('that only marks a row as deleted, the row comes back', async () => {
    const { rows, table, refs } = await withTrigger('INSTEAD OF DELETE', (name) => `UPDATE ${name} SET n = -1`);
    expect((await rows.remove(table, refs[0]))?.cells).toEqual(['1', '-1']);
  });
});

describe('after a column was altered', () => {
  it.each([
    ['decimal(9,4)', 'decimal(9,2)', '1.2345'],
    ['datetime2(3)', 'datetime2(0)', '2026-04-03 09:15:00.600'],
    ['nvarchar(9)', 'varchar(18)', 'Łódź'],
  ])('from %s to %s, %s is not stored', async (before, after, value) => {
    const { update, quoted, run } = await create(`id int PRIMARY KEY, v ${before}`, '(1, NULL)');
    await run(`ALTER TABLE ${quoted} ALTER COLUMN v ${after}`);
    await expect(update(0, { v: value })).rejects.toThrow('was altered after');
    expect(await run(`SELECT v FROM ${quoted}`)).toEqual([[null]]);
  });

  itExceptOn({ Babelfish: 'gives no browse metadata' })('under a view, a value is not rounded', async () => {
    const { quoted, run } = await create('id int PRIMARY KEY, v decimal(9,4)', '(1, NULL)');
    await run(`CREATE VIEW ${schema.quoted}.outdated AS SELECT id, v FROM ${quoted}`);
    const { update } = await open('outdated');
    await run(`ALTER TABLE ${quoted} ALTER COLUMN v decimal(9,2)`);
    await expect(update(0, { v: '1.2345' })).rejects.toThrow('was altered after');
  });

  it('the other columns can still be edited', async () => {
    const { update, quoted, run } = await create('id int PRIMARY KEY, n int, v int', '(1, 0, 0)');
    await run(`ALTER TABLE ${quoted} ALTER COLUMN v bigint`);
    expect(await update(0, { n: '7' })).toEqual(['1', '7', '0']);
  });
});

describe('behind another session’s lock', () => {
  async function withLockedRow() {
    const opened = await create('id int PRIMARY KEY, n int', '(1, 0), (2, 0)');
    await rowsOf(await schema.connect(), `BEGIN TRANSACTION; UPDATE ${opened.quoted} SET n = 1 WHERE id = 1`);
    return opened;
  }

  it('an edit gives up, and the one queued behind it commits', async () => {
    const { update, quoted } = await withLockedRow();
    const [first] = await Promise.allSettled([update(0, { n: '7' }), update(1, { n: '8' })]);
    expect(first).toMatchObject({ reason: { message: expect.stringMatching(/lock/) } });
    expect(await schema.run(`SELECT n FROM ${quoted} WHERE id = 2`)).toEqual([['8']]);
  });

  it('a page gives up on a table whose structure is being changed', async () => {
    const { cells, quoted } = await create('id int PRIMARY KEY');
    await rowsOf(await schema.connect(), `BEGIN TRANSACTION; ALTER TABLE ${quoted} ADD n int`);
    await expect(cells()).rejects.toThrow(/lock/);
  });

  it('a change that is cancelled halfway holds no lock and is undone', async () => {
    const { quoted } = await withLockedRow();
    const sql = `
      UPDATE ${quoted} SET n = 7 WHERE id = 2;
      SET ${ROW_COUNT} = @@ROWCOUNT;
      RAISERROR('Halfway', 0, 1) WITH NOWAIT;
      UPDATE ${quoted} SET n = 7 WHERE id = 1;`;
    const controller = new AbortController();
    const change = (await sharedSession()).query([oneRowCall({ sql, parameters: [] })], {
      signal: controller.signal,
      onEvent: ({ kind }) => (kind === 'message' ? controller.abort() : undefined),
    });

    await expect(change).rejects.toMatchObject({ code: 'cancelled' });
    await rowsOf(await schema.connect(), `SET LOCK_TIMEOUT 1000; UPDATE ${quoted} SET n = n + 1 WHERE id = 2`);
    expect(await schema.run(`SELECT n FROM ${quoted} WHERE id = 2`)).toEqual([['1']]);
  });
});
