import { parseSqlType } from '@core/ports/values/parseSqlType';
import { callScript } from '@core/services/routines/callScript';
import { MODIFIED_AT_OF_O } from '@core/services/routines/describeRoutine';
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
  const quoted = quoteName(schema.name, name);
  await schema.run(`CREATE ${kind === 'procedure' ? 'PROCEDURE' : 'FUNCTION'} ${quoted} ${rest}`);
  const id = `OBJECT_ID(N'${quoted.replaceAll("'", "''")}')`;
  const [[modifiedAt]] = await schema.run(`SELECT ${MODIFIED_AT_OF_O} FROM sys.objects AS o WHERE object_id = ${id}`);
  return { kind, schema: schema.name, name, modifiedAt, parameters };
}

/** It waits first, because the catalog times a change only to a few milliseconds. */
async function alter(definition: string) {
  await schema.run("WAITFOR DELAY '00:00:00.020'");
  await schema.run(`ALTER ${definition}`);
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

itWithCatalog('does not call a procedure whose parameter has since lost digits', async () => {
  const { quoted } = await createTable('price decimal(9, 4)');
  const taking = (type: string) => `@price ${type} AS INSERT INTO ${quoted} VALUES (@price)`;
  const routine = await app.routines.describe(app.id, await create('procedure', 'prices', taking('decimal(9, 4)')));
  await alter(`PROCEDURE ${schema.quoted}.prices ${taking('decimal(9, 2)')}`);
  await expect(app.routines.call(app.id, routine, ['1.2345'])).rejects.toMatchObject({ code: 'conflict' });
  expect(await schema.run(`SELECT price FROM ${quoted}`)).toEqual([]);
});

itWithCatalog('calls a function that was altered once it is described again', async () => {
  const taking = (type: string) => `(@text ${type}) RETURNS nvarchar(9) AS BEGIN RETURN @text END`;
  const stale = await app.routines.describe(app.id, await create('scalarFunction', 'echo', taking('nvarchar(9)')));
  await alter(`FUNCTION ${schema.quoted}.echo ${taking('nvarchar(2)')}`);
  await expect(app.routines.call(app.id, stale, ['abc'])).rejects.toMatchObject({ code: 'conflict' });
  const { run } = await app.routines.call(app.id, await app.routines.describe(app.id, stale), ['ab']);
  expect(run.resultSets[0].rows).toEqual([['ab']]);
});

itWithCatalog('says that a definition is encrypted', async () => {
  const routine = await create('procedure', 'sealed', 'WITH ENCRYPTION AS RETURN');
  expect((await app.routines.describe(app.id, routine)).definition).toEqual({ hidden: 'encrypted' });
});
