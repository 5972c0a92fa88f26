// Draws the icons and splash images from mark.svg. After changing that, run `npx tsx assets/render.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '@test/e2e/support/chromium';

const SIDE = 1024;

/** `scale` is the mark's share of the side. Android's masks spare only the middle 61% of an adaptive icon. */
const PICTURES = [
  { file: 'icon.png', color: '#FFFFFF', background: '#0B6B6B', scale: 0.66 },
  { file: 'adaptive-icon.png', color: '#FFFFFF', background: 'transparent', scale: 0.42 },
  { file: 'splash-light.png', color: '#0B6B6B', background: 'transparent', scale: 1 },
  { file: 'splash-dark.png', color: '#52CFC4', background: 'transparent', scale: 1 },
];

async function render(): Promise<void> {
  const mark = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const { file, color, background, scale } of PICTURES) {
    const margin = Math.round((SIDE * (1 - scale)) / 2);
    await page.setContent(`<body style="margin: ${margin}px; color: ${color}; background: ${background}">${mark}`);
    await page.screenshot({ path: path.join(__dirname, file), omitBackground: background === 'transparent' });
  }
  await browser.close();
}

render();
