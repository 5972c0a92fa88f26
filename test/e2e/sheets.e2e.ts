import { expect } from '@playwright/test';
import { test } from './support/preview';
import { tap } from './support/steps';

test('a full-height sheet keeps its footer in sight as the keyboard comes and goes', async ({ page }) => {
  await tap(page, 'Load demo data');
  await expect(page.getByText('Demo data loaded')).toBeVisible();
  await tap(page, 'Charts', 'tab');
  await tap(page, 'New chart');
  const sheet = page.getByRole('dialog');
  const bottomEdge = () => sheet.evaluate((element) => Math.round(element.getBoundingClientRect().bottom));

  // A browser shows no keyboard, so the window gives up the room instead.
  for (const height of [844, 520, 844]) {
    await page.setViewportSize({ width: 390, height });
    await expect.poll(bottomEdge).toBe(height);
    await sheet.hover(); // waits until the sheet has stopped moving
    await expect.poll(bottomEdge).toBe(height);
  }
});
