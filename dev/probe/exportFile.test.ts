import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpDemoServer } from '@test/support/demoServer';
import { exportReaders } from '@test/support/exportReaders';
import { demoLogin } from '../logins';
import { LOOPBACK } from '../network/listenOnLoopback';
import { runProbe } from './runProbe';

const demo = setUpDemoServer();
let folder: string;
const inFolder = (name: string) => path.join(folder, name);
const exportTo = (name: string, sql: string) => runProbe(['export', inFolder('shop.json'), sql, inFolder(name)]);

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'culvert-export-'));
  const connection = { host: LOOPBACK, port: demo.port, trustCert: true, rowLimit: 2, ...demoLogin };
  writeFileSync(inFolder('shop.json'), JSON.stringify(connection));
});
afterEach(() => rmSync(folder, { recursive: true }));

it.each(Object.keys(exportReaders))('writes every row to a .%s file', async (extension) => {
  const outcome = await exportTo(`out.${extension}`, 'SELECT TOP 3 Name FROM dbo.Products');

  expect(outcome).toEqual({ document: { rows: 3 }, exitCode: 0 });
  expect(await exportReaders[extension](readFileSync(inFolder(`out.${extension}`)))).toHaveLength(4);
});

it.each([
  ['out.csv', 'SELECT * FROM dbo.Missing', 'query'],
  ['out.doc', 'SELECT 1', 'validate'],
])('leaves no %s when %s fails at %s', async (name, sql, stage) => {
  expect(await exportTo(name, sql)).toMatchObject({ document: { error: { stage } }, exitCode: 1 });
  expect(readdirSync(folder)).toEqual(['shop.json']);
});
