import { type DevPorts, previewUrl } from '@dev/addresses';
import { startDevServers } from '@dev/servers';
import { test as base, expect } from '@playwright/test';
import { findChromium } from './chromium';

/** Each test opens a freshly installed app with demo servers of its own, and fails on any uncaught error. */
export const test = base.extend<{ ports: DevPorts }>({
  // Not in the config file, which the linter loads on machines that have no Chromium.
  launchOptions: ({ launchOptions }, runTests) => runTests({ ...launchOptions, executablePath: findChromium() }),
  ports: [
    async ({ page }, runTest) => {
      const servers = await startDevServers();
      const uncaught: Error[] = [];
      page.on('pageerror', (error) => uncaught.push(error));
      // Metro would otherwise reload the page in the middle of a test when a file is saved.
      await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      await page.goto(previewUrl(servers.ports));
      await runTest(servers.ports);
      await servers.close();
      expect(uncaught).toEqual([]);
    },
    // The first page waits for the bundle to build.
    { auto: true, timeout: 300_000 },
  ],
});
