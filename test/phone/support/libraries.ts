import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './build';

/** Asks Expo's autolinking, as a native build does. */
export function autolinking(command: string, platform: string) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

/** The folder of each library with native code, those that another library brings included. */
export function nativeLibraries(platform: 'ios' | 'android'): string[] {
  const forExpo = Object.values(autolinking('search', platform)).map((library) => library.path);
  const others = Object.values(autolinking('react-native-config', platform).dependencies).map(({ root }) => root);
  return [...forExpo, ...others];
}

/** The text of this file in each of the folders that has it. */
export function readInEach(folders: string[], file: string): string[] {
  const files = folders.map((folder) => path.join(folder, file));
  return files.filter((file) => existsSync(file)).map((file) => readFileSync(file, 'utf8'));
}
