import { execFileSync } from 'node:child_process';
import path from 'node:path';

type Product = 'Babelfish' | 'Azure';

let version: string | undefined;

/** Jest has to know what to skip before any test runs, so another process asks the server meanwhile. */
function serverVersion(): string {
  const script = path.join(__dirname, 'printServerVersion.ts');
  version ??= execFileSync(process.execPath, ['--import', 'tsx', script], { encoding: 'utf8', timeout: 60_000 });
  return version;
}

/**
 * Gives an `it` that skips its test, with the reason, on the products that lack what it needs:
 * `itExceptOn({ Babelfish: 'has no jobs' })('lists the jobs', …)`.
 */
export function itExceptOn(reasons: Partial<Record<Product, string>>) {
  return (name: string, test: () => Promise<void>) => {
    const gap = Object.entries(reasons).find(([product]) => serverVersion().includes(product));
    if (gap) it.skip(`${name} (${gap.join(' ')})`, test);
    else it(name, test);
  };
}
