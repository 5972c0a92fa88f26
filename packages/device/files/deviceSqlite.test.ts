import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServices } from '@core/services/createServices';
import { Paths } from '@test/fakes/expoFileSystem';
import { engineLoaded } from '@test/fakes/expoSqlite';
import { createTestPorts } from '@test/support/testPorts';
import { deviceSqlite } from './deviceSqlite';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => require('@test/fakes/expoSqlite'));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({}));

beforeAll(() => engineLoaded);
beforeEach(() => {
  Paths.cache = mkdtempSync(path.join(tmpdir(), 'culvert-sqlite-'));
});
afterEach(() => rmSync(Paths.cache, { recursive: true }));

async function exportAndOpen(typeName, value) {
  const { exports, files } = createServices(createTestPorts({ sqlite: deviceSqlite }));
  const set = { columns: [{ name: 'v', type: { name: typeName } }], rows: [[value]] };
  await exports.shareRows('t', set, { format: 'sqlite' });
  return deviceSqlite.open(files.shared[0].bytes);
}

it.each([
  ['a huge float', 'float', '1e+300', 'v', 1e300],
  ['text with a U+0000', 'ntext', 'a\0b', 'hex(v)', '610062'],
  ['empty bytes', 'image', new Uint8Array(), 'typeof(v)', 'blob'],
  ['a value of several megabytes', 'image', new Uint8Array(2_500_000), 'length(hex(v))', 5_000_000],
])('keeps %s', async (_, typeName, value, expression, expected) => {
  const database = await exportAndOpen(typeName, value);
  expect(database.select(`SELECT ${expression} FROM t`)).toEqual([[expected]]);
});

it('opens a file read only', async () => {
  const database = await exportAndOpen('int', '1');
  expect(() => database.select('DELETE FROM t')).toThrow('readonly');
});

it('leaves no working copy', async () => {
  (await exportAndOpen('int', '1')).close();
  expect(readdirSync(path.join(Paths.cache, 'outgoing'))).toEqual([]);
});
