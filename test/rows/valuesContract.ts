import { type Change, DEFAULT } from '@core/services/rows/row';
import type { ItExceptOn, Tables } from './tables';

/** What an edit must store, on any server. */
export function describeValues({ create }: Tables, itExceptOn: ItExceptOn = () => it) {
  describe('a value', () => {
    it.each([
      ['decimal(38,19)', '730450.0000000000000000000'],
      ['decimal(38,19)', '1234567890123456789.0123456789012345678'],
      ['money', '7.0049'],
      ['money', '2.2900'],
      ['money', '922337203685477.5807'],
      ['float', '0.30000000000000004'],
      ['bit', '1'],
      ['datetime', '2026-04-03 00:00:00.000'],
      ['time(3)', '23:59:59.999'],
      ['datetimeoffset(0)', '2026-06-01 09:16:00 +05:45'],
      ['uniqueidentifier', '00112233-4455-6677-8899-AABBCCDDEEFF'],
      ['nvarchar(9)', 'سلام 東京'],
      ['nvarchar(9)', ' NULL '],
      ['varchar(9)', 'é €'],
      ['varchar(5000)', 'a'],
      ['text', "it's"],
      ['ntext', '東京'],
      ['xml', '<a>1</a>'],
      ['varbinary(max)', Uint8Array.of()],
      ['image', Uint8Array.of(0, 255)],
    ])('of type %s is stored as %s', async (type, value) => {
      const { update } = await create(`id int PRIMARY KEY, v ${type} NULL`, '(1, NULL)');
      expect(await update(0, { v: value })).toEqual(['1', value]);
    });

    it.each<[Change['value'], string | null]>([
      [null, null],
      ['', ''],
      [DEFAULT, 'none'],
    ])('can be set to %p', async (value, stored) => {
      const { update } = await create("id int PRIMARY KEY, v varchar(9) NULL DEFAULT 'none'", "(1, 'old')");
      expect(await update(0, { v: value })).toEqual(['1', stored]);
    });

    it.each(['varchar(20)', 'varchar(max)', 'text'])(
      'that %s would spoil is refused, and the old one stays',
      async (type) => {
        const { update, cells } = await create(
          `id int PRIMARY KEY, v ${type} COLLATE Latin1_General_CI_AS`,
          "(1, 'old')",
        );
        await expect(update(0, { v: 'سلام 東京' })).rejects.toMatchObject({ column: 'v' });
        expect(await cells()).toEqual([['1', 'old']]);
      },
    );

    it.each([
      ['int', '12', '13'],
      ['numeric', 'CAST(1.50 AS numeric(3,2))', '2.25'],
      ['date', "CAST('20260403' AS date)", '2026-04-23'],
    ])('in a sql_variant keeps the base type %s', async (baseType, old, value) => {
      expect(await editVariant(old, value)).toEqual([[value, baseType]]);
    });

    for (const baseType of ['varchar', 'nvarchar']) {
      const name = `in a sql_variant keeps the base type ${baseType}, and may grow`;
      itExceptOn({ Babelfish: 'loses its variables after COLLATIONPROPERTY' })(name, async () => {
        expect(await editVariant(`CAST('abc' AS ${baseType}(3))`, 'longer')).toEqual([['longer', baseType]]);
      });
    }
  });

  async function editVariant(old: string, value: string) {
    const { update, run, quoted } = await create('id int PRIMARY KEY, v sql_variant', `(1, ${old})`);
    await update(0, { v: value });
    return run(`SELECT v, SQL_VARIANT_PROPERTY(v, 'BaseType') FROM ${quoted}`);
  }
}
