import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, type Page } from '@playwright/test';
import { test } from './support/preview';
import { enterConnection, fill, tap } from './support/steps';

// These run the real sandbox page, in the preview's frame.

test.beforeEach(async ({ page, ports }) => {
  await enterConnection(page, { host: 'localhost', port: ports.sql });
  await tap(page, 'Save');
  await tap(page, 'Scripts', 'tab');
  await tap(page, 'New script');
  await fill(page, { Name: 'Trial' });
  await tap(page, 'Save');
});

async function run(page: Page, code: string) {
  await fill(page, { JavaScript: code });
  await tap(page, 'Run');
}

const expectLog = (page: Page, text: string | RegExp) => expect(page.getByRole('log')).toContainText(text);

test('Stop ends an endless loop and rolls its transaction back', async ({ page }) => {
  const started = page.waitForEvent('worker');
  await run(page, `await db.query('BEGIN TRAN; DELETE FROM ops.EventLog'); while (true) log('again');`);
  const ended = (await started).waitForEvent('close');
  await expectLog(page, 'only the first 1,000 lines');

  await tap(page, 'Stop');

  await ended;
  await expectLog(page, 'was rolled back');
  await run(page, `log(await db.query('SELECT COUNT(*) AS n FROM ops.EventLog'))`);
  await expectLog(page, '[{"n":300}]');
});

test('no request from a script reaches a server', async ({ page }) => {
  let connections = 0;
  const server = createServer((_, response) => response.writeHead(200, { connection: 'close' }).end());
  server.on('connection', () => connections++);
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;

  await run(
    page,
    `const url = '${url}';
     const outcomeOf = (source) => new Promise((resolve, reject) => {
       source.onload = source.onopen = resolve;
       source.onerror = reject;
     });
     const request = new XMLHttpRequest();
     request.open('GET', url);
     const ways = [
       () => fetch(url, { mode: 'no-cors' }),
       () => (request.send(), outcomeOf(request)),
       () => outcomeOf(new WebSocket(url.replace('http', 'ws'))),
       () => outcomeOf(new EventSource(url)),
       () => importScripts(url),
       () => import(url),
     ];
     const outcomes = await Promise.allSettled(ways.map(async (way) => way()));
     log(outcomes.filter(({ status }) => status === 'rejected').length, 'refused');`,
  );

  await expectLog(page, '6 refused');
  expect(connections).toBe(0);
  // The app's own page can reach it, so the silence was the sandbox's doing.
  await page.evaluate((address) => fetch(address, { mode: 'no-cors' }), url);
  expect(connections).toBeGreaterThan(0);
  server.close();
});

test('a script has no storage, files or page', async ({ page }) => {
  await run(
    page,
    `const ways = [
       () => indexedDB.open('a'), () => caches.keys(), () => navigator.storage.getDirectory(),
       () => localStorage, () => document, () => ReactNativeWebView,
     ];
     const outcomes = await Promise.allSettled(ways.map(async (way) => way()));
     log(outcomes.filter(({ status }) => status === 'rejected').length, 'refused');`,
  );
  await expectLog(page, '6 refused');
});

test('values go to the server and come back exact', async ({ page }) => {
  await run(
    page,
    `const [row] = await db.query('SELECT @big AS big, @sum AS total, @n AS n, @yes AS yes, @raw AS raw, @city AS city', {
       big: 9007199254740993n, sum: { type: 'money', value: '922337203685477.5807' },
       n: 7, yes: true, raw: Uint8Array.of(0, 255), city: '</script>東京',
     });
     log(...Object.values(row).flatMap((value) => [typeof value, value]));`,
  );
  await expectLog(
    page,
    'bigint 9007199254740993 string 922337203685477.5807 number 7 boolean true object 0x00FF string </script>東京',
  );
});

test('each kind of error gives its line', async ({ page }) => {
  const errors = [
    ['const = 1;', /SyntaxError.*Go to line 2$/],
    ['null.length;', /TypeError.*Go to line 2$/],
    ["await db.query('SELECT * FROM Awaited');", /Awaited.*Go to line 2$/],
    ["db.query('SELECT * FROM Forgotten');", /Forgotten.*Go to line 2$/],
    ["await db.query('SELECT @id', { id: undefined });", /id is undefined.*Go to line 2$/],
    ['await new Promise(() => setTimeout(() => later()));', /later is not defined.*Go to line 2$/],
  ];
  for (const [line, expected] of errors) {
    await run(page, `// first\n${line}\n// last`);
    await expectLog(page, expected);
  }
});

test('a failed query that nothing awaits ends the script before its COMMIT', async ({ page }) => {
  await run(page, `db.query('BEGIN TRAN'); db.query('SELECT * FROM Nowhere'); db.query('COMMIT');`);
  await expectLog(page, 'was rolled back');
});

test('Stop cancels a query that is waiting', async ({ page }) => {
  await run(page, `const wait = db.query("WAITFOR DELAY '00:10:00'"); log('sent'); await wait;`);
  await expectLog(page, 'sent');
  await tap(page, 'Stop');
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
});
