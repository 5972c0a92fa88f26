import { StagedError } from '@core/ports/errors';
import { z } from 'zod';

export const savedQuerySchema = z.object({
  id: z.string(),
  title: z.string(),
  sql: z.string(),
  /** It may name a connection that is not on this phone. */
  connectionId: z.string().optional(),
  updatedAt: z.iso.datetime(),
  /** A tombstone, which tells other devices of the deletion. It keeps no title or SQL. */
  deleted: z.boolean(),
  /** Whether this version has reached the user's cloud. */
  synced: z.boolean(),
});

export type SavedQuery = z.infer<typeof savedQuerySchema>;

export type QueryContent = Pick<SavedQuery, 'title' | 'sql' | 'connectionId'>;

export interface Query extends SavedQuery {
  /** Whether the user has had this SQL, with this connection, before them on this phone. */
  isSeen: boolean;
}

export function noConnection(): StagedError {
  return new StagedError('validate', 'needsUser', 'This query has no connection on this phone.', {
    hint: 'Choose one for it in the Queries tab.',
  });
}

/** The queries whose title or SQL holds every word of the search. */
export function searchQueries(queries: Query[], search: string): Query[] {
  const words = search.toLowerCase().split(/\s+/);
  return queries.filter(({ title, sql }) => {
    const text = `${title}\n${sql}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
