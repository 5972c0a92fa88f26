import { rowsOf } from '@test/support/tds/events';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { app, create, open, schema } = setUpScratchTables('masks');
const LACKS_MASKS = 'has no masks';
const itWithMasks = itExceptOn({ Babelfish: LACKS_MASKS, 'Server 2012': LACKS_MASKS, 'Server 2014': LACKS_MASKS });
const MASKED = "MASKED WITH (FUNCTION = 'default()')";
const REFUSED = { message: expect.stringContaining('masked') };
const clerk = `${schema.name}_clerk`;

/** Makes the rows 0 and 1, and opens a view of them as a user from whom the table is hidden. A masked number reads 0. */
async function throughView(keyDefinition: string, use: (view, stored) => Promise<void>) {
  const { table, quoted } = await create(`id int ${keyDefinition} PRIMARY KEY, n int`, '(0, 10), (1, 11)');
  const name = `${table.name}_view`;
  await schema.run(`CREATE VIEW ${schema.quoted}.${name} AS SELECT id, n FROM ${quoted}`);
  await schema.run(`CREATE USER ${clerk} WITHOUT LOGIN`);
  await schema.run(`GRANT SELECT, UPDATE, DELETE ON ${schema.quoted}.${name} TO ${clerk}`);
  const session = await app.links.client(app.id, 'browse');
  await rowsOf(session, `EXECUTE AS USER = '${clerk}'`);
  try {
    await use(await open(name), async () => (await schema.run(`SELECT n FROM ${quoted} ORDER BY id`)).flat());
  } finally {
    await rowsOf(session, 'REVERT');
    await schema.run(`DROP USER ${clerk}`);
  }
}

describe('a view whose table is hidden from the login', () => {
  itWithMasks('edits no row by a masked key', () =>
    throughView(MASKED, async ({ update }, stored) => {
      const refusal = await update(1, { n: '7' }).catch((error) => error);
      expect([await stored(), refusal]).toMatchObject([['10', '11'], REFUSED]);
    }),
  );

  itWithMasks('deletes no row by a masked key', () =>
    throughView(MASKED, ({ rows, table, refs }) => expect(rows.remove(table, refs[1])).rejects.toMatchObject(REFUSED)),
  );

  itWithMasks('shows no other row’s value by a masked key', () =>
    throughView(MASKED, ({ rows, table, refs }) =>
      expect(rows.readValue(table, refs[1], 'n')).rejects.toMatchObject(REFUSED),
    ),
  );

  itWithMasks('can be edited if its key has no mask', () =>
    throughView('', async ({ update }, stored) => {
      await update(1, { n: '7' });
      expect(await stored()).toEqual(['10', '7']);
    }),
  );
});
