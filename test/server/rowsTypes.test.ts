import { DEFAULT } from '@core/services/rows/row';
import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

// What the demo server cannot run. rows.test.ts has the rest.

const { create, open, schema, workspace } = setUpScratchTables();

it('reads one row again by its key', async () => {
  const { rows, table, refs, quoted } = await create('id int PRIMARY KEY, n int', '(1, 10), (2, 20)');
  await schema.run(`UPDATE ${quoted} SET n = n + 1`);
  expect((await rows.readRow(table, refs[1])).cells).toEqual(['2', '21']);
});

describe('a key that the server makes', () => {
  it('with a default is found again', async () => {
    const { insert, cells } = await create('id uniqueidentifier PRIMARY KEY DEFAULT NEWID(), n int');
    expect([await insert({ n: '7' })]).toEqual(await cells());
  });

  it('from a sequence is found again, in a table with a trigger', async () => {
    const sequence = `${schema.quoted}.numbers`;
    await schema.run(`CREATE SEQUENCE ${sequence} AS int START WITH 40`);
    const { insert, quoted } = await create(`id int PRIMARY KEY DEFAULT (NEXT VALUE FOR ${sequence}), n int`);
    try {
      await schema.run(`CREATE TRIGGER ${schema.quoted}.counted ON ${quoted} AFTER INSERT AS PRINT 'added'`);
      expect(await insert({ n: '7' })).toEqual(['40', '7']);
    } finally {
      await schema.run(`DROP TABLE ${quoted}; DROP SEQUENCE ${sequence}`);
    }
  });

  it('when an edit sets it to its default is found again', async () => {
    const { update } = await create("id varchar(4) NULL DEFAULT 'none' UNIQUE, n int", "('a', 7)");
    expect(await update(0, { id: DEFAULT })).toEqual(['none', '7']);
  });

  it('from the edited column is found again', async () => {
    const { update } = await create('n int NOT NULL, id AS n * 2 PERSISTED PRIMARY KEY', '(1), (2)');
    expect(await update(0, { n: '7' })).toEqual(['7', '14']);
  });
});

describe('a varchar column with a code page of its own', () => {
  const arabic = () => create('id varchar(4) COLLATE Arabic_CI_AS PRIMARY KEY, n int', "('????', 0), (N'سلام', 0)");

  it('stores text that the database’s code page lacks', async () => {
    expect(await (await arabic()).insert({ id: 'نور' })).toEqual(['نور', null]);
  });

  it('serves as a key', async () => {
    expect(await (await arabic()).update(1, { n: '7' })).toEqual(['سلام', '7']);
  });

  it('refuses text that only the database’s code page has', async () => {
    await expect((await arabic()).insert({ id: 'ñ' })).rejects.toThrow('code page 1256');
  });
});

itExceptOn({ Babelfish: 'loses its variables in this batch' })(
  'edits by a sql_variant key the row of that base type',
  async () => {
    const { quoted, table } = await create('id sql_variant PRIMARY KEY, n int', '(12, 1)');
    await schema.run(`INSERT INTO ${quoted} VALUES (CAST(12 AS float), 2)`);
    const { cells, update } = await open(table.name);
    const [, [, untouched]] = await cells();
    await update(0, { n: '7' });
    expect((await cells()).map(([, n]) => n)).toEqual(['7', untouched]);
  },
);

it('edits a table with a filtered index', async () => {
  const { update, quoted } = await create('id int PRIMARY KEY, n int', '(1, 0)');
  await schema.run(`CREATE INDEX positive ON ${quoted} (n) WHERE n > 0`);
  expect(await update(0, { n: '7' })).toEqual(['1', '7']);
});

it('pages a table of shapes without a key', async () => {
  const { cells } = await create('shape geometry', "(geometry::STGeomFromText('POINT (1 2)', 0))");
  expect(await cells()).toEqual([[expect.any(Uint8Array)]]);
});

itExceptOn({ Babelfish: 'speaks only English' })('saves dates in April under a German session', async () => {
  const { insert } = await create('id int IDENTITY PRIMARY KEY, a datetime, b datetime');
  await rowsOf(await workspace().services.links.client(workspace().connectionId, 'browse'), 'SET LANGUAGE German');
  const saved = await insert({ a: '2026-04-03', b: '2026-04-23' });
  expect(saved).toEqual(['1', '2026-04-03 00:00:00.000', '2026-04-23 00:00:00.000']);
});

itExceptOn({ Babelfish: 'has no hierarchyid' })('edits a hierarchyid key by its path', async () => {
  const { update, quoted } = await create('node hierarchyid PRIMARY KEY', "('/1/')");
  await update(0, { node: '/2/5/' });
  expect(await schema.run(`SELECT node.ToString() FROM ${quoted}`)).toEqual([['/2/5/']]);
});

itExceptOn({ Babelfish: 'gives no browse metadata' })('edits a row through a view', async () => {
  const { quoted } = await create('id int PRIMARY KEY, n int', '(1, 0)');
  await schema.run(`CREATE VIEW ${schema.quoted}.renamed AS SELECT id AS code, n AS amount FROM ${quoted}`);
  expect(await (await open('renamed')).update(0, { amount: '7' })).toEqual(['1', '7']);
});

describe('a blob', () => {
  const blob = new Uint8Array(Buffer.alloc(50 * 1024 * 1024, 'Thirty-one bytes, to not align.'));

  it('of 50 MB goes up and comes back unchanged', async () => {
    const { rows, table, refs, update } = await create('id int PRIMARY KEY, v varbinary(max)', '(1, NULL)');
    await update(0, { v: blob });
    expect(Buffer.compare(await rows.readValue(table, refs[0], 'v'), blob)).toBe(0);
  });

  it('of one byte more is not loaded', async () => {
    const { rows, table, refs, update, quoted } = await create('id int PRIMARY KEY, v varbinary(max)', '(1, NULL)');
    await update(0, { v: blob });
    await schema.run(`UPDATE ${quoted} SET v = v + 0x01`);
    await expect(rows.readValue(table, refs[0], 'v')).rejects.toMatchObject({ code: 'tooLarge' });
  });
});
