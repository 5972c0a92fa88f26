import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { PREVIEW_ORIGIN, PREVIEW_PORT } from '../addresses';

export const METRO_ARGUMENTS = ['start', 'dev', '--web', '--localhost', '--port', String(PREVIEW_PORT)];
export const METRO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts the bundler for the preview. `ready` resolves once it has built the page's bundle. */
export function startMetro() {
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...METRO_ARGUMENTS], {
    env: { ...process.env, ...METRO_ENV },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  return { ready: buildBundle(), exited: once(metro, 'exit'), stop: () => metro.kill() };
}

async function buildBundle(): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage())?.[1];
  const bundle = await fetch(`${PREVIEW_ORIGIN}${bundlePath}`);
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The preview did not build: ${text}`);
}

async function waitForPage(): Promise<string> {
  while (true) {
    const page = await fetch(PREVIEW_ORIGIN).catch(() => undefined);
    if (page) return page.text();
    await delay(300);
  }
}
