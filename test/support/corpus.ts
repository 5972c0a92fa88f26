import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A path inside the folder of public files that CULVERT_CORPUS names. */
export function corpusPath(...parts: string[]): string {
  const folder = process.env.CULVERT_CORPUS;
  if (!folder) throw new Error('Set CULVERT_CORPUS to the folder that holds the public test files.');
  return path.resolve(folder, ...parts);
}

export function readCorpusJson(...parts: string[]) {
  return JSON.parse(readFileSync(corpusPath(...parts), 'utf8'));
}
