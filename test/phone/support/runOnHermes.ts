import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformFileSync } from '@swc/core';
import { BUILD, hasHermes, ROOT } from './build';
import { expo } from './expo';

const VM_FOLDERS = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const VM = path.join(ROOT, 'node_modules/hermes-engine-cli', VM_FOLDERS[process.platform], 'hermes');

/** `**` must stay, because Math.pow takes no BigInt. */
const OLD_SYNTAX = { targets: 'ie 11', exclude: ['transform-exponentiation-operator'] };

export const describeOnHermes = hasHermes ? describe : describe.skip;

/** Bundles `vectors/<name>.ts` as the phone's code is bundled, runs it on a Hermes VM, and gives what it reported. */
export function runOnHermes(name: string) {
  const entry = path.join(__dirname, '../vectors', `${name}.ts`);
  const bundle = path.join(BUILD, 'vectors', `${name}.js`);
  const options = ['--platform', 'ios', '--dev', 'false', '--minify', 'false'];
  expo(['export:embed', '--entry-file', entry, '--bundle-output', bundle, ...options]);

  // The only VM that is published by itself is older than the phone's, and has no classes or block scope.
  const lowered = transformFileSync(bundle, { swcrc: false, isModule: false, env: OLD_SYNTAX });
  writeFileSync(bundle, lowered.code);

  const output = execFileSync(VM, ['-w', bundle], { encoding: 'utf8', maxBuffer: Number.POSITIVE_INFINITY });
  const { result, failure } = JSON.parse(output);
  if (failure) throw new Error(`On Hermes: ${failure}`);
  return result;
}
