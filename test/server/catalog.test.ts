import { formatSqlType } from '@core/ports/sqlType';
import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('catalog');

async function describeNew(definition: string, thenRun?: (quoted: string) => string) {
  const table = await createTable(definition);
  if (thenRun) await schema.run(thenRun(table.quoted));
  return app.catalog.describe(app.id, table);
}

async function describeView(name: string, select: (table: string) => string) {
  const table = await createTable('a int, b int, price decimal(9,2), twice AS a * 2, PRIMARY KEY (a, b)');
  await schema.run(`CREATE VIEW ${schema.quoted}.${name} AS ${select(table.quoted)}`);
  return app.catalog.describe(app.id, { schema: schema.name, name });
}

describe.each([
  ['table', 'TABLE', '(n int)', it],
  ['view', 'VIEW', 'AS SELECT 1 AS n', it],
  ['scalarFunction', 'FUNCTION', '() RETURNS int AS BEGIN RETURN 1 END', it],
  [
    'tableFunction',
    'FUNCTION',
    '() RETURNS TABLE AS RETURN (SELECT 1 AS n)',
    itExceptOn({ Babelfish: 'calls it scalar' }),
  ],
  ['procedure', 'PROCEDURE', 'AS SELECT 1', it],
])('a %s', (kind, keyword, definition, it) => {
  it('is listed as one', async () => {
    const name = `a_${kind.toLowerCase()}`;
    await schema.run(`CREATE ${keyword} ${schema.quoted}.${name} ${definition}`);
    expect(await app.catalog.listObjects(app.id)).toContainEqual({ schema: schema.name, name, kind });
  });
});

describe('columns', () => {
  it('reads each type with its sizes', async () => {
    const types = `bit tinyint smallint int bigint decimal(38,19) numeric(5,0) smallmoney money real float date
      smalldatetime datetime datetime2(3) datetimeoffset(0) time(5) char(3) varchar(40) varchar(max) text nchar(3)
      nvarchar(40) nvarchar(max) ntext xml binary(8) varbinary(40) varbinary(max) image uniqueidentifier sql_variant
      geometry geography`.split(/\s+/);
    const { columns } = await describeNew(types.map((type, index) => `c${index} ${type}`).join());
    expect(columns.map(({ type }) => formatSqlType(type))).toEqual(types);
  });

  it('reads sysname as the type that it stands for', async () => {
    const { columns } = await describeNew('name sysname');
    expect(columns[0].type).toEqual({ name: 'nvarchar', length: 128 });
  });

  it('reads through an alias type', async () => {
    await schema.run(`CREATE TYPE ${schema.quoted}.phone FROM nvarchar(25)`);
    const table = await createTable(`mobile ${schema.quoted}.phone`);
    try {
      const { columns } = await app.catalog.describe(app.id, table);
      expect(columns).toMatchObject([{ declaredType: 'phone', type: { name: 'nvarchar', length: 25 } }]);
    } finally {
      await schema.run(`DROP TABLE ${table.quoted}; DROP TYPE ${schema.quoted}.phone`);
    }
  });

  it('marks the columns that the server writes', async () => {
    const { columns } = await describeNew('id int IDENTITY PRIMARY KEY, qty int, twice AS qty * 2');
    expect(columns.map(({ generated }) => generated)).toEqual(['identity', undefined, 'computed']);
  });

  itExceptOn({ Babelfish: 'has rowversion turned off' })('marks a rowversion', async () => {
    const { columns } = await describeNew('n int, rv rowversion');
    expect(columns[1]).toMatchObject({ generated: 'rowversion', type: { name: 'binary', length: 8 } });
  });

  it('reads nullability and defaults', async () => {
    const { columns } = await describeNew('a int NOT NULL DEFAULT 7, b int NULL');
    expect(columns).toMatchObject([
      { isNullable: false, hasDefault: true, default: expect.stringContaining('7') },
      { isNullable: true, hasDefault: false, default: undefined },
    ]);
  });

  it('reads the code page of a varchar column', async () => {
    const { columns } = await describeNew('a varchar(9) COLLATE Greek_CI_AS, b nvarchar(9) COLLATE Greek_CI_AS');
    expect(columns.map(({ codePage }) => codePage)).toEqual([1253, undefined]);
  });
});

describe('keys', () => {
  it('edits by the primary key, in its own order', async () => {
    const table = await describeNew('a int, b int, c int NOT NULL UNIQUE, PRIMARY KEY (b, a)');
    expect(table.key).toEqual(['b', 'a']);
  });

  it('edits by a unique index, without its included columns', async () => {
    const table = await describeNew(
      'a int NOT NULL, b int',
      (name) => `CREATE UNIQUE INDEX i ON ${name} (a) INCLUDE (b)`,
    );
    expect(table.key).toEqual(['a']);
  });

  it('never edits by an index that is not unique', async () => {
    expect((await describeNew('a int NOT NULL', (name) => `CREATE INDEX i ON ${name} (a)`)).readOnly).toBe('noKey');
  });

  itExceptOn({ Babelfish: 'reports no index as filtered' })('never edits by a filtered index', async () => {
    const filter = (name: string) => `CREATE UNIQUE INDEX i ON ${name} (a) WHERE a > 0`;
    expect((await describeNew('a int NOT NULL', filter)).readOnly).toBe('noKey');
  });

  itExceptOn({ Babelfish: 'cannot disable an index' })('never edits by a disabled index', async () => {
    const disable = (name: string) => `CREATE UNIQUE INDEX i ON ${name} (a); ALTER INDEX i ON ${name} DISABLE`;
    expect((await describeNew('a int NOT NULL', disable)).readOnly).toBe('noKey');
  });

  it('pairs the columns of a composite foreign key', async () => {
    const parent = await createTable('a int, b int, PRIMARY KEY (b, a)');
    const { foreignKeys } = await describeNew(`x int, y int, FOREIGN KEY (y, x) REFERENCES ${parent.quoted} (b, a)`);
    expect(foreignKeys).toMatchObject([
      { columns: ['y', 'x'], referenced: { schema: schema.name, name: parent.name }, referencedColumns: ['b', 'a'] },
    ]);
  });
});

describe('views', () => {
  const itWithBrowseMetadata = itExceptOn({ Babelfish: 'gives no browse metadata' });

  it('finds a view that groups rows read only', async () => {
    const view = await describeView('totals', (table) => `SELECT SUM(price) AS total FROM ${table}`);
    expect(view).toMatchObject({ kind: 'view', columns: [{ name: 'total' }], readOnly: 'viewWithoutBaseTable' });
  });

  itWithBrowseMetadata('edits a view by its own names for the whole key', async () => {
    const view = await describeView('whole', (table) => `SELECT a AS x, b, price FROM ${table}`);
    expect(view.key).toEqual(['x', 'b']);
  });

  itWithBrowseMetadata('finds a view with part of the key read only', async () => {
    const view = await describeView('part', (table) => `SELECT a, price FROM ${table}`);
    expect(view.readOnly).toBe('viewLacksKey');
  });
});

itExceptOn({ Azure: 'has one database', Babelfish: 'ignores the database of sp_executesql' })(
  'lists another database without moving the shared session there',
  async () => {
    const { name } = await createTable('n int');
    const table = { schema: schema.name, name, kind: 'table' };
    expect(await app.catalog.listObjects(app.id, undefined, 'master')).not.toContainEqual(table);
    expect(await app.catalog.listObjects(app.id)).toContainEqual(table);
  },
);

itExceptOn({ Babelfish: 'never locks its catalog' })('gives up on a catalog that is locked', async () => {
  await rowsOf(await schema.connect(), `BEGIN TRANSACTION; CREATE TABLE ${schema.quoted}.pending (n int)`);
  await expect(app.catalog.listObjects(app.id)).rejects.toThrow('holds a lock');
});
