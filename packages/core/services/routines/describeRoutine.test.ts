import { callScript } from './callScript';
import { readRoutine } from './describeRoutine';

const resultSetOf = (records: object[]) => ({
  columns: Object.keys(records[0] ?? {}).map((name) => ({ name })),
  rows: records.map(Object.values),
});

function parameter(name: string, changes = {}) {
  const flags = { is_output: '0', is_readonly: '0', is_cursor_ref: '0', has_default_value: '0' };
  return { name, system_type: 'int', max_length: '4', ...flags, ...changes };
}

function column(name: string, changes = {}) {
  const type = { parameter_name: '@lines', type_schema: 'dbo', type_name: 'Lines' };
  return { ...type, name, is_identity: '0', is_computed: '0', ...changes };
}

function read(object: object, parameters = [], columns = []) {
  const objects = [{ type: 'P ', modify_date: '2026-01-01 00:00:00.000', definition: null, may_view: '1', ...object }];
  return readRoutine({ schema: 'Old Sales', name: 'Add]' }, [objects, parameters, columns].map(resultSetOf));
}

const lines = parameter('@lines', { system_type: 'table type', is_readonly: '1' });

it.each([
  [{ may_view: '1' }, 'encrypted'],
  [{ may_view: '0' }, 'noPermission'],
  [{ type: 'PC' }, 'clr'],
])('takes a missing definition with %j to mean %s', (object, hidden) => {
  expect(read(object).definition).toEqual({ hidden });
});

it('does not claim to know the defaults of a hidden definition', () => {
  expect(read({}, [parameter('@a')]).parameters[0].hasDefault).toBeUndefined();
});

it('writes a script for a procedure that takes a table', () => {
  const routine = read(
    { definition: 'CREATE PROC p @lines dbo.Lines READONLY, @store int = 1, @id int OUTPUT AS RETURN' },
    [lines, parameter('@store'), parameter('@id', { is_output: '1' })],
    [column('n', { is_identity: '1' }), column("it's"), column('qty')],
  );
  expect(callScript(routine)).toBe(`DECLARE @lines [dbo].[Lines];
INSERT INTO @lines ([it's], [qty])
VALUES (NULL, NULL);

DECLARE @id int = NULL;

DECLARE @return_value int;
EXEC @return_value = [Old Sales].[Add]]]
  @lines = @lines,
  @store = DEFAULT,
  @id = @id OUTPUT;
SELECT @return_value AS [Return value], @id AS [@id];`);
});

it('selects from a table function that takes a table', () => {
  const script = callScript(read({ type: 'IF' }, [lines], [column('qty')]));
  expect(script).toContain('SELECT * FROM [Old Sales].[Add]]](@lines);');
});
