import { newColumn } from '@core/services/import/plan';
import type { ItExceptOn, Tables } from '@test/rows/tables';
import { csvOf, intoNewTable, intoTable, readingOf } from '@test/support/importing';

export function importsIn({ create, workspace }: Tables) {
  const run = (plan, options?) => workspace().services.imports.run(workspace().connectionId, plan, options);

  /** A new table, the plan that imports the file into it, and a way to count its rows. */
  async function prepare(columns: string, file: string | Uint8Array) {
    const made = await create(columns);
    const count = async () => Number(await made.run(`SELECT COUNT(*) FROM ${made.quoted}`));
    return { ...made, plan: intoTable(await readingOf(file), made.table), count };
  }

  async function exported(table, options): Promise<Uint8Array> {
    const { exports, files } = workspace().services;
    await exports.shareTable(table, options);
    return files.shared.at(-1).bytes;
  }

  return { run, prepare, exported };
}

/** What an import must do, on any server. */
export function describeImporting(tables: Tables, itExceptOn: ItExceptOn = () => it) {
  const { create, open, workspace } = tables;
  const { run, prepare, exported } = importsIn(tables);

  function wideTable(width: number, rowCount: number, idOf = (number: number) => number) {
    const names = Array.from({ length: width - 1 }, (_, at) => `c${at}`);
    const file = csvOf(['id', ...names].join(), rowCount, (number) => [idOf(number), ...names].join());
    return prepare(`id int PRIMARY KEY, ${names.map((name) => `${name} nvarchar(9)`)}`, file);
  }

  describe('a batch', () => {
    it.each([5, 20])('of 500 rows of %i columns goes in', async (width) => {
      const { plan, count } = await wideTable(width, 500);
      expect(await run(plan)).toMatchObject({ inserted: 500, failed: 0, notTried: 0 });
      expect(await count()).toBe(500);
    });

    it.each([
      ['first', 501],
      ['last', 1000],
    ])('whose %s statement fails leaves no row, and the next goes in', async (_, repeating) => {
      const { plan, count } = await wideTable(5, 1001, (number) => (number === repeating ? 1 : number));
      expect(await run(plan)).toMatchObject({
        inserted: 501,
        failed: 500,
        failures: [{ place: 'Lines 502–1,001', message: expect.stringMatching(/duplicate key/) }],
      });
      expect(await count()).toBe(501);
    });
  });

  it.each([
    ['varchar(9) COLLATE Latin1_General_CI_AS', '東京', 'code page 1252'],
    ['nvarchar(2)', 'oak', 'too long'],
    ['decimal(5,1)', '1.25', 'Too many digits'],
    ['int', 'seven', 'cannot be read as int'],
    ['int NOT NULL', '', 'cannot be NULL'],
  ])('a row fails alone when %s would not hold %j', async (type, value, problem) => {
    const { plan, cells } = await prepare(`id int PRIMARY KEY, v ${type}`, `id,v\n1,${value}\n2,7`);
    expect((await run(plan)).failures).toMatchObject([{ place: 'Line 2', message: expect.stringContaining(problem) }]);
    expect((await cells()).map(([id]) => id)).toEqual(['2']);
  });

  describe('an identity column', () => {
    const numbered = () => prepare('id int IDENTITY PRIMARY KEY, Qty int, twice AS Qty * 2', 'id, QTY ,twice\n40,3,0');

    it('is left to the server, like a computed one', async () => {
      const { plan, cells } = await numbered();
      await run(plan);
      expect(await cells()).toEqual([['1', '3', '6']]);
    });

    it('is filled when the user maps it', async () => {
      const { plan, table, cells } = await numbered();
      expect((await run({ ...plan, mapping: table.columns.slice(0, 2) })).failures).toEqual([]);
      expect(await cells()).toEqual([['40', '3', '6']]);
    });
  });

  describe('a new table', () => {
    itExceptOn({ Babelfish: 'cannot parse ]] in a name' })(
      'takes awkward names, and leaves out a skipped column',
      async () => {
        const plan = intoNewTable(await readingOf("a,it's],b\n1,007,2026-04-03"), {
          schema: workspace().schema,
          name: 'Q1.Plan]b',
        });
        await run({ ...plan, mapping: [undefined, ...plan.mapping.slice(1)] });
        expect(await (await open('Q1.Plan]b')).cells()).toEqual([['007', '2026-04-03']]);
      },
    );

    it('refuses text that its varchar column would spoil', async () => {
      const plan = intoNewTable(await readingOf('\ufeffcity\n東京'), { schema: workspace().schema, name: 'Narrow' });
      const mapping = [newColumn({ name: 'city', type: { name: 'varchar', length: 20 } })];
      expect(await run({ ...plan, mapping })).toMatchObject({ inserted: 0, failed: 1 });
    });
  });

  describe.each([
    ['raw CSV', { format: 'csv', raw: true }],
    ['default CSV', { format: 'csv' }],
    ['SQLite', { format: 'sqlite' }],
  ])('a table exported as %s', (_, options) => {
    it('comes back with its NULLs and awkward text', async () => {
      const texts = ['', 'NULL', 'a,"b"\r\nc', ' 007 ', '=1+1', "'=1+1", '+47 1234', '-5', "'-5", '東京'];
      const original = await create('id int IDENTITY PRIMARY KEY, v nvarchar(20) NULL');
      for (const v of [null, ...texts]) await original.insert({ v });

      const copy = await prepare('id int PRIMARY KEY, v nvarchar(20) NULL', await exported(original.table, options));
      await run(copy.plan);

      expect((await copy.cells()).map(([, v]) => v)).toEqual([null, ...texts]);
    });
  });
}
