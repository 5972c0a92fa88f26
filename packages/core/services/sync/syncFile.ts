import { CulvertError } from '@core/ports/errors';
import { z } from 'zod';
import { type SharedQuery, sharedQuerySchema } from '../queries/savedQuery';
import { readVersioned } from '../storage/readVersioned';

const FORMAT = 'culvert-queries';
const VERSION = 1;

const fileSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  queries: z.array(sharedQuerySchema),
});

export function formatSyncFile(queries: SharedQuery[]): string {
  // Parsing drops the fields that stay on this phone.
  return `${JSON.stringify(fileSchema.parse({ format: FORMAT, version: VERSION, queries }), null, 2)}\n`;
}

/** A file with nothing in it is unreadable too: it may be half way through a write or a download. */
export function parseSyncFile(text: string): SharedQuery[] {
  const file = readVersioned(text, VERSION, fileSchema);
  if (file === 'newer') {
    throw new CulvertError('unsupported', 'A newer Culvert wrote the sync file.', {
      hint: 'Update Culvert on this phone. Your changes wait here until then.',
    });
  }
  if (file === 'damaged') {
    throw new CulvertError('damaged', 'The file is damaged, or is not a Culvert sync file.', {
      hint: 'It was left as it is. Restore an earlier version in your drive, or remove it and start a new one.',
    });
  }
  return file.queries;
}
