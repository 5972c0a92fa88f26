import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProbe } from './runProbe';

const folder = mkdtempSync(path.join(tmpdir(), 'culvert-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  const file = path.join(folder, 'prices.csv');
  writeFileSync(file, content);
  return runProbe(['read', file]);
}

it('prints what the wizard would insert', async () => {
  const columns = [
    { name: 'sku', sqlType: 'nvarchar(50)' },
    { name: 'price', sqlType: 'decimal(18,2)' },
  ];
  expect(await read('sku;price\nA1;19,95')).toEqual({
    document: { tables: [{ name: 'prices', columns, rows: [['A1', '19.95']] }] },
    exitCode: 0,
  });
});

it('fails where the wizard would ask', async () => {
  expect(await read('sku;sold\nA1;03/04/2026')).toEqual({
    document: { error: { stage: 'validate', message: expect.stringMatching(/^Line 2: 03\/04\/2026 .* date order/) } },
    exitCode: 1,
  });
});

it('reads a Western file, and says that its encoding is a guess', async () => {
  const { document } = await read(Buffer.from('id,name\n1,Søren', 'latin1'));
  expect(document).toMatchObject({
    tables: [{ rows: [['1', 'Søren']] }],
    notes: [expect.stringContaining('a guess: “Søren” in windows-1252')],
  });
});

it('prints no Cyrillic name as Western letters', async () => {
  const { document } = await read(Buffer.from('id,name\n1,Èâàí Ïåòðîâ', 'latin1'));
  expect(document).toHaveProperty('error.message', expect.stringContaining('The encoding is ambiguous'));
});
