import type { OpenTable } from '@core/services/rows/RowService';
import { exportReaders } from '@test/support/exportReaders';
import { setUpScratchTables } from './support/scratchTables';

const { schema, app, createTable } = setUpScratchTables('export');
const LONG_TEXT = 'Αθήνα '.repeat(500);
const EXPECTED = [
  ['id', 'amount', 'note'],
  ['9007199254740993', '922337203685477.5807', LONG_TEXT],
];
let table: OpenTable;

const sharedRows = () => exportReaders.csv(app.files.shared.pop().bytes);

beforeAll(async () => {
  const created = await createTable('id bigint PRIMARY KEY, amount money, note nvarchar(max)');
  await schema.run(`INSERT ${created.quoted} VALUES (9007199254740993, 922337203685477.5807, N'${LONG_TEXT}')`);
  table = { ...(await app.catalog.describe(app.id, created)), connectionId: app.id };
});

it('exports a table exactly', async () => {
  await app.exports.shareTable(table, { format: 'csv' });
  expect(sharedRows()).toEqual(EXPECTED);
});

it('exports a page with its large values whole', async () => {
  const { rows } = await app.rows.readPage(table);
  await app.exports.sharePage(table, { query: {}, page: 0, rows }, { format: 'csv' });
  expect(sharedRows()).toEqual(EXPECTED);
});
