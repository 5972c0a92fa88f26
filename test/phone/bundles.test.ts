import { readFileSync } from 'node:fs';
import { bundledFiles, bundlePath, hasHermes, PLATFORMS } from './support/build';

const HERMES_MAGIC = 'c61fbc03c103191f';
const itWithHermes = hasHermes ? it : it.skip;

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const files = bundledFiles(platform);

  itWithHermes('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it.each([
    'packages/setup/index.ts',
    'packages/ui/App.tsx',
    'modules/sql-driver/index.ts',
    'modules/device-net/index.ts',
    'modules/secure-chip/index.ts',
    'packages/device/nfcReader.ts',
  ])('holds %s', (file) => {
    expect(files).toContain(file);
  });

  it('holds nothing from dev/ or test/, and no test', () => {
    expect(files.filter((file) => /^(dev|test)\/|\.test\.tsx?$/.test(file))).toEqual([]);
  });

  it.each(['react-native-web', 'selfsigned', 'sql.js', 'ssh2', 'tedious', 'ws'])('does not hold %s', (library) => {
    expect(files.filter((file) => file.startsWith(`node_modules/${library}/`))).toEqual([]);
  });
});
