import { readFile } from 'node:fs/promises';
import { BEHIND_BASTION, type DevPorts } from '@dev/addresses';
import { bastionLogin } from '@dev/logins';
import { expect, type Page } from '@playwright/test';
import { test } from './support/preview';
import { enterConnection, fill, tap } from './support/steps';

const READINGS = `CREATE TABLE dbo.Readings (Day date PRIMARY KEY, Litres bigint)
INSERT INTO dbo.Readings VALUES ('2026-02-01', 410), ('2026-02-02', 9007199254740993), ('2026-02-03', 642)
SELECT COUNT(*) AS n FROM dbo.Readings`;

async function connectDirectly(page: Page, ports: DevPorts) {
  await enterConnection(page, { host: 'localhost', port: ports.sql });
  await tap(page, 'Save');
  await tap(page, /^Shop/);
  await tap(page, 'Query editor');
}

async function connectThroughTunnel(page: Page, ports: DevPorts) {
  const { user, password } = bastionLogin;
  await enterConnection(page, BEHIND_BASTION);
  await tap(page, 'Use an SSH tunnel', 'switch');
  await fill(page, { 'SSH host': 'localhost', 'SSH port': ports.ssh, 'SSH user': user, 'SSH password': password });
  await tap(page, 'Save');
  await tap(page, /^Shop/);
  await tap(page, 'Trust');
  await tap(page, 'Query editor');
}

/** Runs SQL in the open editor, and waits for a cell of its result. */
async function run(page: Page, sql: string, cell: string) {
  await fill(page, { SQL: sql });
  await tap(page, 'Run');
  await page.getByRole('button', { name: cell }).waitFor();
}

/** From the editor to the screen of a new chart named Flow. */
async function chartReadings(page: Page) {
  await run(page, READINGS, 'n: 3');
  await run(page, 'SELECT Day, Litres FROM dbo.Readings', 'Litres: 642');
  await tap(page, 'Save');
  await fill(page, { Name: 'Flow' });
  await tap(page, 'Save');
  await tap(page, 'Chart this');
  await tap(page, 'Save chart');
  await page.getByText(/^Data from/).waitFor();
}

const widgetOf = (page: Page) => page.getByRole('link', { name: 'medium widget' });

async function pinAndShowWidgets(page: Page) {
  await tap(page, 'Pin');
  await tap(page, 'Pin chart');
  await tap(page, 'Done');
  await tap(page, 'Widgets');
}

/** From the widget page, through the editor, and back to the Connections tab. */
async function changeLastReading(page: Page) {
  await tap(page, 'Back to the app');
  await tap(page, 'Back');
  await run(page, 'UPDATE dbo.Readings SET Litres = 777 WHERE Litres = 642; SELECT @@ROWCOUNT AS n', 'n: 1');
  await tap(page, 'Back');
  await tap(page, 'Back');
}

test('a pinned chart’s widget shows a changed row after a refresh', async ({ page, ports }) => {
  await connectDirectly(page, ports);
  await chartReadings(page);
  await pinAndShowWidgets(page);
  await expect(widgetOf(page)).toContainText('642');
  await changeLastReading(page);

  await tap(page, 'Charts', 'tab');
  await tap(page, 'Refresh all');
  await tap(page, 'Widgets');

  await expect(widgetOf(page)).toContainText('777');
});

test('after a restart, a tap on the widget refreshes its chart through the tunnel', async ({ page, ports }) => {
  await connectThroughTunnel(page, ports);
  await chartReadings(page);
  await pinAndShowWidgets(page);
  await changeLastReading(page);
  await page.reload();
  await tap(page, 'Widgets');
  await expect(widgetOf(page)).toContainText('642');

  await widgetOf(page).click();

  await expect(page.getByRole('img', { name: '3 Feb 2026: 777' })).toBeVisible();
  await tap(page, 'Widgets');
  await expect(widgetOf(page)).toContainText('777');
});

test.describe('a chart on a small touch screen in Los Angeles', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 }, timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ page, ports }) => {
    await connectDirectly(page, ports);
    await chartReadings(page);
  });

  /** A finger that lands near the chart's right edge. */
  async function swipe(page: Page, { right = 0, down = 0 }) {
    // A screen takes no touches in its first moment.
    await page.getByRole('button', { name: 'Pin', exact: true }).click({ trial: true });
    const { x, y, width, height } = await page.getByRole('img', { name: /^Line chart/ }).boundingBox();
    const fingerAt = (part: number) => [{ x: x + width - 10 + part * right, y: y + height - 40 + part * down }];
    const browser = await page.context().newCDPSession(page);
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingerAt(0) });
    for (const part of [0.1, 0.2, 0.4, 0.6, 0.8, 1]) {
      await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingerAt(part) });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('gives the day and every digit of the value that a sideways drag ends on', async ({ page }) => {
    await swipe(page, { right: -110 });

    await expect(page.getByText('9,007,199,254,740,993', { exact: true })).toBeVisible();
    await expect(page.getByText('2 Feb 2026', { exact: true })).toBeVisible();
  });

  test('leaves a drag upwards to the scroll view', async ({ page }) => {
    await swipe(page, { down: -300 });

    await expect(page.getByRole('button', { name: 'Edit chart' })).toBeInViewport();
    await expect(page.getByText('since 2 Feb 2026')).toBeAttached();
  });

  test('is shared as a PNG', async ({ page }) => {
    const downloading = page.waitForEvent('download');

    await tap(page, 'Share as a picture');
    await tap(page, 'Share PNG');

    const picture = await readFile(await (await downloading).path());
    expect(picture.toString('latin1', 0, 4)).toBe('\x89PNG');
  });
});
