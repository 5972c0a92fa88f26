import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUILD, hasHermes, PLATFORMS, ROOT } from './build';
import { expo } from './expo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'tsconfig.json', 'index.ts'];
const PREBUILD_FOLDERS = ['assets', 'modules', 'node_modules', 'packages', 'plugins'];

/** Prebuild rewrites the project that it runs in, so it gets a copy. */
function prebuild(): void {
  const copy = mkdtempSync(path.join(tmpdir(), 'culvert-prebuild-'));
  try {
    for (const file of PREBUILD_INPUTS) cpSync(path.join(ROOT, file), path.join(copy, file));
    for (const folder of PREBUILD_FOLDERS) symlinkSync(path.join(ROOT, folder), path.join(copy, folder), 'junction');
    expo(['prebuild', '--no-install'], copy);
    for (const platform of PLATFORMS) {
      rmSync(path.join(BUILD, platform), { recursive: true, force: true });
      cpSync(path.join(copy, platform), path.join(BUILD, platform), { recursive: true });
    }
  } finally {
    rmSync(copy, { recursive: true });
  }
}

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', path.join(BUILD, 'export')];
  expo(['export', ...options, ...(hasHermes ? [] : ['--no-bytecode'])]);
}

/** Builds once for the whole suite. Bundling takes minutes, so CULVERT_KEEP_BUNDLES=1 keeps those of the last run. */
export default function globalSetup(): void {
  prebuild();
  if (!process.env.CULVERT_KEEP_BUNDLES) exportBundles();
}
