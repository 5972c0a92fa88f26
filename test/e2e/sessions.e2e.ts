import { BEHIND_BASTION } from '@dev/addresses';
import { bastionLogin } from '@dev/logins';
import { expect } from '@playwright/test';
import { connectStranger } from '@test/support/admin/connectStranger';
import { rowsOf } from '@test/support/tds/events';
import { test } from './support/preview';
import { enterConnection, fill, tap } from './support/steps';

test('finds a blocker through the bastion and kills it, which frees its waiter', async ({ page, ports }) => {
  const holder = await connectStranger({ port: ports.sql });
  const waiter = await connectStranger({ port: ports.sql });
  const { sessionId } = holder.server;
  await rowsOf(holder, 'BEGIN TRAN; DELETE retail.Stock');
  const waiting = rowsOf(waiter, 'UPDATE retail.Stock SET Quantity = 1; SELECT @@ROWCOUNT');

  await enterConnection(page, BEHIND_BASTION);
  await tap(page, 'Use an SSH tunnel', 'switch');
  await fill(page, { 'SSH host': 'localhost', 'SSH port': ports.ssh });
  await fill(page, { 'SSH user': bastionLogin.user, 'SSH password': bastionLogin.password });
  await tap(page, 'Save');
  await tap(page, /^Shop/);
  await tap(page, 'Trust');

  await tap(page, 'Database menu');
  await tap(page, 'Sessions');
  await expect(page.getByText(`Blocked by ${sessionId}`)).toBeVisible();
  await tap(page, new RegExp(`^${sessionId} .*Head blocker`));
  await expect(page.getByText('BEGIN TRAN; DELETE retail.Stock')).toBeVisible();
  await tap(page, 'Kill');
  await tap(page, 'Kill session');

  expect(await waiting).toEqual([['120']]);
  await expect(page.getByText(`Blocked by ${sessionId}`)).toBeHidden();
});
