import { BEHIND_BASTION } from '@dev/addresses';
import { DEMO_FINGERPRINT } from '@dev/demoBastion/hostKey';
import { encryptedDemoKey } from '@dev/keys';
import { bastionLogin } from '@dev/logins';
import { expect } from '@playwright/test';
import { test } from './support/preview';
import { enterConnection, expectQueryToRun, fill, tap } from './support/steps';

const VERSION = 'Microsoft SQL Server 16.0.4135';

test.describe('a first direct connection', () => {
  test.beforeEach(({ page, ports }) => enterConnection(page, { host: 'localhost', port: ports.sql }));

  test('shows the server’s version on Test', async ({ page }) => {
    await tap(page, 'Test');

    await expect(page.getByText(VERSION)).toBeVisible();
  });

  test('is saved once, and listed, after a double tap on Save', async ({ page }) => {
    await page.getByRole('button', { name: 'Save' }).dblclick();

    await expect(page.getByRole('button', { name: /^Shop/ })).toHaveCount(1);
  });

  test('connects and queries', async ({ page }) => {
    await tap(page, 'Save');
    await tap(page, /^Shop/);

    await expectQueryToRun(page);
  });
});

test.describe('a first connection through the bastion', () => {
  test.beforeEach(async ({ page, ports }) => {
    await enterConnection(page, BEHIND_BASTION);
    await tap(page, 'Use an SSH tunnel', 'switch');
    await fill(page, { 'SSH host': 'localhost', 'SSH port': ports.ssh, 'SSH user': bastionLogin.user });
  });

  test('connects and queries by password', async ({ page }) => {
    await fill(page, { 'SSH password': bastionLogin.password });
    await tap(page, 'Save');
    await tap(page, /^Shop/);
    await page.getByText(DEMO_FINGERPRINT).waitFor();
    await tap(page, 'Trust');

    await expectQueryToRun(page);
  });

  test('connects and queries by an imported encrypted key, after a Test and a restart', async ({ page }) => {
    page.on('filechooser', (chooser) => chooser.setFiles(encryptedDemoKey.path));
    await page.getByLabel('Sign in with', { exact: true }).selectOption('Private key');
    await tap(page, 'SSH key', 'combobox');
    await tap(page, /^Import a file/);
    await tap(page, 'Import');
    await fill(page, { 'Key passphrase': encryptedDemoKey.passphrase });
    await tap(page, 'Test');
    await tap(page, 'Trust');
    await tap(page, 'Done');
    await tap(page, 'Save');
    await page.getByRole('button', { name: /^Shop/ }).waitFor();

    await page.reload();
    await tap(page, /^Shop/);

    await expectQueryToRun(page);
  });
});
