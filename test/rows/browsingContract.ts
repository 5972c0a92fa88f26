import type { FilterOperator, RowQuery } from '@core/services/rows/rowQuery';
import { manyValues, type Tables } from './tables';

/** What reading rows must do on any server. */
export function describeBrowsing({ create }: Tables) {
  describe('pages', () => {
    it.each([
      [200, false],
      [201, true],
    ])('of a table of %i rows start with 200, and more to come is %s', async (count, hasMore) => {
      const { rows, table } = await create('id int PRIMARY KEY', manyValues(count, Number));
      const page = await rows.readPage(table);
      expect([page.rows.length, page.hasMore]).toEqual([200, hasMore]);
    });

    it.each(['PRIMARY KEY', 'NULL'])('keep one order through ties, with id int %s', async (key) => {
      const { cells } = await create(
        `kind int, id int ${key}`,
        manyValues(300, (id) => `1, ${(id * 7) % 300}`),
      );
      const query = { sort: { column: 'kind', isDescending: true } };
      const ids = [...(await cells(query, 0)), ...(await cells(query, 1))].map(([, id]) => Number(id));
      expect(ids).toEqual(Array.from({ length: 300 }, (_, index) => 299 - index));
    });

    it.each([
      ['int', '2', '10'],
      ['text', "'a'", "'b'"],
      ['ntext', "N'a'", "N'b'"],
      ['xml', "'<a/>'", "'<b/>'"],
      ['image', '0x01', '0x02'],
    ])('sort by a column of type %s', async (type, low, high) => {
      const { cells } = await create(`id int PRIMARY KEY, v ${type}`, `(1, ${high}), (2, ${low})`);
      expect((await cells({ sort: { column: 'v', isDescending: false } })).map(([id]) => id)).toEqual(['2', '1']);
    });

    it('sort by the key itself', async () => {
      const { cells } = await create('id int PRIMARY KEY', '(1), (2)');
      expect(await cells({ sort: { column: 'id', isDescending: true } })).toEqual([['2'], ['1']]);
    });

    it('come from a table that has no key and no type with an order', async () => {
      const { cells } = await create('a text, b xml', "('z', '<a/>'), ('y', '<b/>')");
      expect((await cells()).map(([a]) => a)).toEqual(['y', 'z']);
    });
  });

  describe('filters', () => {
    it.each<[string, FilterOperator, string, string, string]>([
      ['bigint', 'eq', '9007199254740993', '9007199254740993', '9007199254740992'],
      ['int', 'ne', '5', '6', '5'],
      ['decimal(9,2)', 'lt', '10', '9.99', '10.00'],
      ['date', 'gt', '2026-04-03', "'20260423'", "'20260403'"],
      ['int', 'isNull', '', 'NULL', '0'],
      ['xml', 'notNull', '', "'<a/>'", 'NULL'],
      ['nvarchar(9)', 'eq', '', "N''", 'NULL'],
      ['nvarchar(20)', 'eq', "' OR 1=1 --", "N''' OR 1=1 --'", "N'x'"],
      ['varchar(9)', 'eq', 'café', "N'café'", "N'cafe'"],
      ['varbinary(4)', 'eq', '0x1f2A', '0x1F2A', '0x1F2B'],
      ['text', 'eq', 'a', "'a'", "'b'"],
      ['xml', 'eq', '<a/>', "'<a/>'", "'<b/>'"],
      ['sql_variant', 'eq', '12', '12', '13'],
      ['datetime2(6)', 'eq', '2026-03-08 02:30:00.765432', "'2026-03-08 02:30:00.765432'", "'2026-03-08 02:30:00.765'"],
      ['varchar(2)', 'like', '%a%b%', "'ab'", "'ba'"],
      ['ntext', 'like', '東%', "N'東京'", "N'京東'"],
      ['xml', 'like', '%<b%', "'<b/>'", "'<a/>'"],
      ['int', 'like', '1_3', '123', '1223'],
      ['money', 'like', '%.0049', '7.0049', '7.0048'],
      ['date', 'like', '2026-04-%', "'20260423'", "'20260504'"],
      ['datetime', 'like', '2026-04-% 13:%', "'2026-04-23T13:05:00'", "'2026-04-23T01:05:00'"],
    ])('find %s %s "%s"', async (type, op, value, wanted, other) => {
      const { cells } = await create(`id int PRIMARY KEY, v ${type} NULL`, `(1, ${other}), (2, ${wanted})`);
      expect((await cells({ filters: [{ column: 'v', op, value }] })).map(([id]) => id)).toEqual(['2']);
    });

    it('combine with AND', async () => {
      const { cells } = await create('id int PRIMARY KEY', '(1), (2), (3)');
      const filters: RowQuery['filters'] = [
        { column: 'id', op: 'gt', value: '1' },
        { column: 'id', op: 'lt', value: '3' },
      ];
      expect(await cells({ filters })).toEqual([['2']]);
    });
  });

  describe('a large value', () => {
    const long = `<a>${'x'.repeat(2000)}</a>`;
    const bytes = new Uint8Array(600).fill(0xab);
    const samples = [
      ...['varchar(max)', 'nvarchar(max)', 'text', 'ntext', 'xml'].map((type) => ({
        type,
        sql: `'${long}'`,
        value: long,
      })),
      ...['varbinary(max)', 'image'].map((type) => ({ type, sql: `0x${'AB'.repeat(600)}`, value: bytes })),
    ];

    it.each(samples)('of type $type comes in a page as its start', async ({ type, sql, value }) => {
      const { cells } = await create(`id int PRIMARY KEY, v ${type}`, `(1, ${sql})`);
      expect(await cells()).toMatchObject([['1', { prefix: value.slice(0, 512) }]]);
    });

    it.each(samples)('of type $type loads whole', async ({ type, sql, value }) => {
      const { rows, table, refs } = await create(`id int PRIMARY KEY, v ${type}`, `(1, ${sql})`);
      expect(await rows.readValue(table, refs[0], 'v')).toEqual(value);
    });

    it('is cut, with its size, from 513 bytes on', async () => {
      const values = `(1, 0x${'AB'.repeat(512)}), (2, 0x${'AB'.repeat(513)})`;
      const { cells } = await create('id int PRIMARY KEY, v varbinary(max)', values);
      const prefix = bytes.slice(0, 512);
      expect((await cells()).map(([, v]) => v)).toEqual([prefix, { prefix, size: 513 }]);
    });

    it('loads whole from a table without a key', async () => {
      const { rows, table, refs } = await create('n int, v varchar(max)', `(1, '${long}1'), (2, '${long}2')`);
      expect(await rows.readValue(table, refs[1], 'v')).toBe(`${long}2`);
    });

    it('is not taken from another row that has moved into its place', async () => {
      const { rows, table, refs, run, quoted } = await create('n int, v varchar(max)', `(2, '${long}2')`);
      await run(`INSERT INTO ${quoted} VALUES (1, '${long}1')`);
      await expect(rows.readValue(table, refs[0], 'v')).rejects.toThrow('The rows have changed');
    });
  });
}
