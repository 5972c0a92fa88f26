import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../../..');

/** Holds the release's bundles in `export/`, and its generated `ios/` and `android/` projects. */
export const BUILD = path.join(ROOT, '.cache/phone');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Hermes's compiler and VM are not published for Linux on Arm. */
export const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

export function readBuilt(file: string): string {
  return readFileSync(path.join(BUILD, file), 'utf8');
}

export function bundlePath(platform: Platform): string {
  return path.join(BUILD, 'export', JSON.parse(readBuilt('export/metadata.json')).fileMetadata[platform].bundle);
}

/** Every source file in the bundle, from the repository's root. */
export function bundledFiles(platform: Platform): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath(platform)}.map`, 'utf8'));
  return sources.map((source: string) => source.replace(/^\//, ''));
}
