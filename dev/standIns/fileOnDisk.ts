import { appendFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import type { OutgoingFile } from '@core/ports/files';

/** Stands in for the share sheet: the file gets its path once it is whole, so a failure leaves what was there. */
export function fileOnDisk(path: string): OutgoingFile {
  const partial = `${path}.${process.pid}.partial`;
  writeFileSync(partial, '');
  return {
    write: (bytes) => appendFileSync(partial, bytes),
    share: async () => renameSync(partial, path),
    discard: () => rmSync(partial, { force: true }),
  };
}
