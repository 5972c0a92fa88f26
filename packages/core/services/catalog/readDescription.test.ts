import type { ResultSet } from '@core/results/resultSet';
import { readDescription } from './readDescription';

type Cells = Record<string, string | number | null>;

const SHAPE: Cells = { system_type_id: 56, max_length: 4, precision: 10, scale: 0, collation_name: null };

const COLUMN: Cells = {
  name: 'a',
  ...SHAPE,
  is_column_set: 0,
  is_nullable: 0,
  is_identity: 0,
  is_computed: 0,
  generated_always_type: 0,
  is_hidden: 0,
  is_masked: 0,
  system_type: 'int',
  user_type: null,
  code_page: null,
  default_object_id: 0,
  default_definition: null,
};

const SOURCE: Cells = {
  is_hidden: 0,
  name: 'a',
  system_type_name: 'int',
  ...SHAPE,
  source_server: null,
  source_database: 'shop',
  source_schema: 'dbo',
  source_table: 'Orders',
  source_column: 'id',
  is_identity_column: 0,
  is_part_of_unique_key: 1,
  is_updateable: 1,
  is_computed_column: 0,
};

function resultSet(defaults: Cells, rows: Cells[]): ResultSet {
  return {
    columns: Object.keys(defaults).map((name) => ({ name, type: { name: 'nvarchar' } })),
    rows: rows.map((row) => Object.values({ ...defaults, ...row }).map((cell) => cell?.toString() ?? null)),
    truncated: false,
  };
}

function read({ columns = [{}], keys = [], sources, masked = [] }: Record<string, Cells[]>) {
  return readDescription({ schema: 'dbo', name: 'Sample' }, [
    resultSet({ type: sources ? 'V ' : 'U ' }, [{}]),
    resultSet(COLUMN, columns),
    resultSet({ name: 'first', is_primary_key: 0, column_name: 'a' }, keys),
    resultSet({}, []),
    ...(sources?.length ? [resultSet(SOURCE, sources), resultSet(SOURCE, masked)] : []),
  ]);
}

it.each([
  ['a rowversion', { system_type: 'timestamp' }, { generated: 'rowversion', type: { name: 'binary', length: 8 } }],
  ['a hidden period', { generated_always_type: 1, is_hidden: 1 }, { generated: 'period', isHidden: true }],
  ['a sparse set’s', { system_type: 'xml', is_column_set: 1 }, { generated: 'computed' }],
  ['a CLR', { system_type: null, user_type: 'Point' }, { declaredType: 'Point', type: { name: 'udt' } }],
  ['a json', { system_type: 'json' }, { declaredType: 'json', type: { name: 'nvarchar', length: 'max' } }],
])('reads %s column', (_, cells, column) => {
  expect(read({ columns: [cells] }).columns).toMatchObject([column]);
});

it('knows of a default whose definition the login may not see', () => {
  expect(read({ columns: [{ default_object_id: 9 }] }).columns).toMatchObject([{ hasDefault: true }]);
});

it('fails on a reply that lacks a value that it needs', () => {
  expect(() => read({ columns: [{ max_length: null }] })).toThrow('The server’s reply lacks max_length.');
});

describe('a table’s key', () => {
  const keys = [{}, { name: 'second', column_name: 'b' }];

  it('is the primary key, even where a unique one is shorter', () => {
    const primary = { name: 'second', is_primary_key: 1 };
    const table = read({ columns: [{}, { name: 'b' }], keys: [{}, primary, { ...primary, column_name: 'b' }] });
    expect(table.key).toEqual(['a', 'b']);
  });

  it.each(['is_nullable', 'is_hidden', 'is_masked'])('avoids a column that %s', (flag) => {
    expect(read({ columns: [{ [flag]: 1 }, { name: 'b' }], keys }).key).toEqual(['b']);
  });

  it('is never a masked one, since its stand-in value could name another row', () => {
    expect(read({ columns: [{ is_masked: 1 }], keys: [{ is_primary_key: 1 }] }).readOnly).toBe('maskedKey');
  });
});

describe('a view', () => {
  const columns = [{}, { name: 'b' }];
  const other = { name: 'b', source_column: 'total', is_part_of_unique_key: 0 };

  it('is edited by its own name for the base table’s key', () => {
    expect(read({ columns, sources: [{}, other] }).key).toEqual(['a']);
  });

  it.each([
    ['joins two tables', [{}, { ...other, source_table: 'Stores' }], 'viewOfSeveralTables'],
    ['joins two databases', [{}, { ...other, source_database: 'archive' }], 'viewOfSeveralTables'],
    ['joins a table to itself', [{}, { name: 'b' }], 'viewOfSeveralTables'],
    ['leaves out the key', [other, { is_hidden: 1 }], 'viewLacksKey'],
    ['shows a table with no key', [other], 'noKey'],
    ['cannot be described', [], 'viewWithoutBaseTable'],
  ])('is read only when it %s', (_, sources, reason) => {
    expect(read({ columns, sources }).readOnly).toBe(reason);
  });

  it('is read only when its base table masks the key', () => {
    expect(read({ columns, sources: [{}, other], masked: [{}] }).readOnly).toBe('maskedKey');
  });

  it('does not write text whose code page has changed under it', () => {
    const recoded = { ...other, system_type_name: 'varchar(9)', collation_name: 'Greek_CI_AS' };
    expect(read({ columns, sources: [{}, recoded] }).columns[1].generated).toBe('computed');
  });

  it('has its expressions marked as computed', () => {
    const expression = { ...other, source_table: null, source_column: null, is_updateable: 0 };
    expect(read({ columns, sources: [{}, expression] }).columns[1].generated).toBe('computed');
  });

  it('has the types that its base table has today', () => {
    const view = read({ columns, sources: [{}, { ...other, system_type_name: 'decimal(9,1)' }] });
    expect(view.columns[1].type).toEqual({ name: 'decimal', precision: 9, scale: 1 });
  });
});
