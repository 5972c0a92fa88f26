import { expect } from '@playwright/test';
import { test } from './support/preview';
import { enterConnection, fill, tap } from './support/steps';

const SAVED_BY_EXCEL = 'Preisliste;;\r\n;;\r\nNummer;Größe;Preis\r\n007;groß;1.219,95\r\n012;klein;7,5\r\n';

test.beforeEach(async ({ page, ports }) => {
  await enterConnection(page, { host: 'localhost', port: ports.sql });
  await tap(page, 'Save');
  await tap(page, /^Shop/);
  await tap(page, 'Database menu');
  await tap(page, 'Import');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  const buffer = Buffer.from(SAVED_BY_EXCEL, 'latin1');
  await (await chooser).setFiles({ name: 'Preise.csv', mimeType: 'text/csv', buffer });
  await tap(page, /^Größe Western/);
  await tap(page, 'Next');
});

test('imports a spreadsheet’s CSV into a new table, and opens it', async ({ page }) => {
  await tap(page, 'Import 2 rows');
  await expect(page.getByText('2 inserted')).toBeVisible();

  await tap(page, 'Open table');
  for (const name of ['Nummer: 007', 'Größe: groß', 'Preis: 1219.95']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('lists the new table in the tree', async ({ page }) => {
  await tap(page, 'Import 2 rows');
  await tap(page, 'Done');

  await expect(page.getByRole('button', { name: 'Preise' })).toBeVisible();
});

test('asks before it drops a typed table name', async ({ page }) => {
  await fill(page, { 'Table name': 'Prices' });

  await tap(page, 'Back');
  await tap(page, 'Back');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
