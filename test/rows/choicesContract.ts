import type { ChoiceQuery } from '@core/services/rows/choices';
import { manyValues, type Tables } from './tables';

/** What the foreign-key picker must list on any server. */
export function describeChoices({ create }: Tables) {
  async function choicesFrom(columns: string, values: string, query?: ChoiceQuery) {
    const { rows, table } = await create(columns, values);
    const referencedColumns = table.uniqueKeys[0].columns;
    return rows.readChoices(table, { name: 'fk', columns: [], referenced: table, referencedColumns }, query);
  }

  describe('a foreign key’s choices', () => {
    const cities = 'id int PRIMARY KEY, country char(2), name nvarchar(30)';
    const cityValues = "(1, 'NO', N'Oslo'), (21, 'JP', N'東京'), (3, 'US', N'New York'), (4, 'US', N'100% [a_b]!')";

    it('have a readable column beside the key', async () => {
      expect((await choicesFrom(cities, cityValues)).choices[0]).toEqual({ values: ['1'], label: 'Oslo' });
    });

    it.each([
      ['sl', ['1']],
      ['京', ['21']],
      ['2', ['21']],
      ['york new', ['3']],
      ['%', ['4']],
      ['_', ['4']],
      ['[a', ['4']],
      ['!', ['4']],
    ])('are searched on the server for %s', async (search, ids) => {
      expect((await choicesFrom(cities, cityValues, { search })).choices.flatMap(({ values }) => values)).toEqual(ids);
    });

    it('come fifty to a page', async () => {
      const { choices, hasMore } = await choicesFrom('id int PRIMARY KEY', manyValues(101, Number), { page: 1 });
      expect([choices[0].values, choices.length, hasMore]).toEqual([['51'], 50, true]);
    });

    it('give every column of a composite key', async () => {
      const { choices } = await choicesFrom('a int, b int, PRIMARY KEY (b, a)', '(1, 40), (2, 40)', { search: '40 2' });
      expect(choices).toEqual([{ values: ['40', '2'] }]);
    });

    it('find a binary key by its hex', async () => {
      const { choices } = await choicesFrom('id varbinary(2) PRIMARY KEY', '(0x01), (0x1F)', { search: '0x1f' });
      expect(choices).toEqual([{ values: ['0x1F'] }]);
    });

    it('leave out a row whose key is NULL', async () => {
      expect((await choicesFrom('id int NULL UNIQUE', '(NULL), (1)')).choices).toEqual([{ values: ['1'] }]);
    });
  });
}
