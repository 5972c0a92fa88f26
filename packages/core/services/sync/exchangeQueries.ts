import type { CloudFile } from '@core/ports/cloudFile';
import { hasCode } from '@core/ports/errors';
import type { QueryService } from '../queries/QueryService';
import { isSameVersion, mergeQueries } from './mergeQueries';
import { formatSyncFile, parseSyncFile } from './syncFile';

/**
 * Brings the file and the phone to the same queries. All of the phone's are merged, also those that it has sent before,
 * because another device may have written over the file that held them.
 */
export async function exchangeQueries(queries: QueryService, cloudFile: CloudFile, address: string): Promise<void> {
  const text = await cloudFile.read(address);
  const theirs = text === null ? [] : parseSyncFile(text);
  const ours = await queries.listWithTombstones();
  const merged = mergeQueries([...theirs, ...ours]);

  const inFile = byId(theirs);
  if (merged.some((query) => !isSameVersion(query, inFile.get(query.id)))) {
    await cloudFile.write(address, formatSyncFile(merged));
  }

  // New ones go first, so an edit's copy is on the phone before the edit is replaced.
  const onPhone = byId(ours);
  const newFirst = [...merged.filter(({ id }) => !onPhone.has(id)), ...merged.filter(({ id }) => onPhone.has(id))];
  await queries.asOneChange(async () => {
    for (const query of newFirst) {
      const own = onPhone.get(query.id);
      if (own?.synced && isSameVersion(query, own)) continue;
      await queries.receive({ ...query, synced: true }, own).catch(passOverUnreadable);
    }
  });
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** A record that this phone cannot read stays as it is, and the Queries tab reports it. */
function passOverUnreadable(error: unknown): void {
  if (!hasCode(error, 'damaged')) throw error;
}
