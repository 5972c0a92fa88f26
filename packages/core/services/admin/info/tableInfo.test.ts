import { fakeAdmin, refusal, resultSets } from '@test/support/admin/fakeAdmin';

const DATES = { create_date: '2025-01-02 03:04:05.000', modify_date: '2026-01-02 03:04:05.000' };
const INDEX_COLUMN = {
  name: 'IX_Date',
  type_desc: 'NONCLUSTERED',
  is_primary_key: 0,
  is_unique: 0,
  is_disabled: 0,
  filter_definition: null,
  column_name: 'StoreId',
  is_descending_key: 0,
  is_included_column: 0,
};

function tableInfo({ indexes = [], triggers = [], ending = resultSets([]) }) {
  const { admin } = fakeAdmin([...resultSets([{ type: 'U' }], [DATES], indexes, [], triggers), ...ending]);
  return admin.tableInfo('shop', { schema: 'dbo', name: 'Orders' });
}

it('counts a table’s size in pages of 8 KB', async () => {
  const ending = resultSets([{ row_count: 5_000_000_000, total_pages: 2 ** 27, used_pages: 128 }]);
  expect((await tableInfo({ ending })).storage).toEqual({ rowCount: 5e9, bytes: 2 ** 40, usedBytes: 2 ** 20 });
});

it('tells an index’s keys from its included columns', async () => {
  const indexes = [
    { ...INDEX_COLUMN, column_name: 'Total', is_included_column: 1 },
    INDEX_COLUMN,
    { ...INDEX_COLUMN, column_name: 'OrderDate', is_descending_key: 1 },
  ];
  expect((await tableInfo({ indexes })).indexes).toMatchObject([
    { keys: ['StoreId', 'OrderDate DESC'], included: ['Total'] },
  ]);
});

it('lists a trigger once, with all its events', async () => {
  const trigger = { name: 'Audit', is_disabled: 0, is_instead_of_trigger: 1 };
  const triggers = ['INSERT', 'DELETE'].map((event_name) => ({ ...trigger, event_name }));
  expect((await tableInfo({ triggers })).triggers).toMatchObject([
    { timing: 'INSTEAD OF', events: ['INSERT', 'DELETE'] },
  ]);
});

it('gives the rest when the size is locked', async () => {
  const info = await tableInfo({
    indexes: [INDEX_COLUMN],
    ending: [refusal('Lock request time out period exceeded.')],
  });
  expect(info).toMatchObject({ storageRefusal: expect.stringContaining('Lock'), indexes: [{ name: 'IX_Date' }] });
});
