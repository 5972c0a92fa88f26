import { expect } from '@playwright/test';
import { test } from './support/preview';
import { enterConnection, fill, tap } from './support/steps';

test('finds a row with a filter, and fixes it in the record editor', async ({ page, ports }) => {
  await enterConnection(page, { host: 'localhost', port: ports.sql });
  await tap(page, 'Save');
  await tap(page, /^Shop/);
  await fill(page, { 'Search the database': 'Customers' });
  await tap(page, 'Customers');
  await tap(page, 'Filter');
  await fill(page, { Value: 42 });
  await tap(page, 'Apply');
  await expect(page.getByText('1 row', { exact: true })).toBeVisible();

  await tap(page, 'More for row 1');
  await tap(page, 'Edit record');
  await fill(page, { Name: 'Harbour Books' });
  await tap(page, 'Save');

  await expect(page.getByRole('button', { name: 'CustomerId: 42' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Name: Harbour Books' })).toBeVisible();
});
