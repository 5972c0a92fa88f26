import { demoLogin } from '@dev/logins';
import { expect, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Screens and sheets lie on top of one another, so the last match is the one in sight. */
export function tap(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Fills fields by their labels. */
export async function fill(page: Page, fields: Record<string, string | number>) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).last().fill(String(value));
  }
}

/** Opens the editor, and enters a connection named Shop with the demo login. */
export async function enterConnection(page: Page, { host, port }: { host: string; port: number }) {
  const { database, user, password } = demoLogin;
  await tap(page, 'Add connection');
  await fill(page, { Name: 'Shop', Host: host, Port: port, Database: database, User: user, Password: password });
}

/** In the query editor. */
export async function expectQueryToRun(page: Page) {
  await tap(page, 'Query editor');
  await fill(page, { SQL: 'SELECT 1 AS n' });
  await tap(page, 'Run');
  await expect(page.getByRole('button', { name: 'n: 1' })).toBeVisible();
}
