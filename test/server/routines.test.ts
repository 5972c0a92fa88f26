import { parseSqlType } from '@core/ports/values/parseSqlType';
import { callScript } from '@core/services/routines/callScript';
import { DEFAULT } from '@core/services/rows/row';
import { quoteName } from '@core/tsql/quoteName';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('routines');
const itWithCatalog = itExceptOn({ Babelfish: 'has no sys.parameters' });

const input = (name: string, type: string) => ({ name, takes: 'value', type: parseSqlType(type), isOutput: false });
const output = (name: string, type: string) => ({ ...input(name, type), isOutput: true });

/** The description is written out, so that calls are tested on a server without the catalog too. */
async function create(kind: string, name: string, rest: string, parameters = []) {
  await schema.run(`CREATE ${kind === 'procedure' ? 'PROCEDURE' : 'FUNCTION'} ${quoteName(schema.name, name)} ${rest}`);
  return { kind, schema: schema.name, name, parameters };
}

async function withTableType(use: (quoted: string) => Promise<void>) {
  await schema.run(`CREATE TYPE ${schema.quoted}.lines AS TABLE (qty int NULL)`);
  try {
    await use(`${schema.quoted}.lines`);
  } finally {
    await schema.run(`DROP PROCEDURE ${schema.quoted}.counts; DROP TYPE ${schema.quoted}.lines`);
  }
}

const countsRows = (type: string) => `@lines ${type} READONLY AS RETURN (SELECT COUNT(*) FROM @lines)`;

it('gives a procedure’s result sets, messages, exact outputs and return value', async () => {
  const routine = await create(
    'procedure',
    "it's all",
    `@id bigint, @sum decimal(38, 19) OUTPUT AS
     BEGIN SELECT @id AS id; PRINT 'half'; SELECT 2 AS n; SET @sum = -@sum; RETURN 7; END`,
    [input('@id', 'bigint'), output('@sum', 'decimal(38,19)')],
  );
  const sum = '1234567890123456789.0123456789012345678';
  expect(await app.routines.call(app.id, routine, ['9007199254740993', sum])).toMatchObject({
    returnValue: 7,
    outputs: [{ name: '@sum', value: `-${sum}` }],
    run: {
      resultSets: [{ rows: [['9007199254740993']] }, { rows: [['2']] }],
      messages: expect.arrayContaining([expect.objectContaining({ text: 'half' })]),
    },
  });
});

describe.each([
  ['procedure', '@n int = 5 AS SELECT @n AS n'],
  ['scalarFunction', '(@n int = 5) RETURNS int AS BEGIN RETURN @n END'],
  ['tableFunction', '(@n int = 5) RETURNS TABLE AS RETURN SELECT @n AS n'],
])('a %s', (kind, rest) => {
  it.each([
    ['a value', '3', '3'],
    ['NULL', null, null],
    ['its default', DEFAULT, '5'],
  ])('takes %s', async (label, value, expected) => {
    const routine = await create(kind, `${kind} ${label}`, rest, [input('@n', 'int')]);
    const { run } = await app.routines.call(app.id, routine, [value]);
    expect(run).toMatchObject({ resultSets: [{ rows: [[expected]] }] });
  });
});

it('rolls back a transaction that a procedure leaves open', async () => {
  const { quoted } = await createTable('n int');
  const body = `AS BEGIN BEGIN TRANSACTION; INSERT INTO ${quoted} VALUES (1); SELECT COUNT(*) FROM ${quoted}; END`;
  const { run } = await app.routines.call(app.id, await create('procedure', 'careless', body), []);
  expect(run.resultSets[0].rows).toEqual([['1']]);
  expect(await schema.run(`SELECT COUNT(*) FROM ${quoted}`)).toEqual([['0']]);
});

it('writes a script for a table-valued parameter that runs as it is', () =>
  withTableType(async (type) => {
    const tableType = { schema: schema.name, name: 'lines', columns: ['qty'] };
    const routine = await create('procedure', 'counts', countsRows(type), [
      { name: '@lines', takes: 'table', tableType },
    ]);
    expect(await schema.run(callScript(routine))).toEqual([['1']]);
  }));

itWithCatalog('describes a table-valued parameter with its columns', () =>
  withTableType(async (type) => {
    const { parameters } = await app.routines.describe(app.id, await create('procedure', 'counts', countsRows(type)));
    expect(parameters).toMatchObject([{ takes: 'table', tableType: { name: 'lines', columns: ['qty'] } }]);
  }),
);

itWithCatalog('describes parameters with their types, directions and defaults', async () => {
  const routine = await create('procedure', 'Q1.Plan]b', "@a nvarchar(9) = N'x', @b money OUTPUT AS RETURN");
  expect((await app.routines.describe(app.id, routine)).parameters).toMatchObject([
    { name: '@a', type: { name: 'nvarchar', length: 9 }, isOutput: false, default: "N'x'" },
    { name: '@b', type: { name: 'money' }, isOutput: true, hasDefault: false },
  ]);
});

itWithCatalog('says that a definition is encrypted', async () => {
  const routine = await create('procedure', 'sealed', 'WITH ENCRYPTION AS RETURN');
  expect((await app.routines.describe(app.id, routine)).definition).toEqual({ hidden: 'encrypted' });
});
