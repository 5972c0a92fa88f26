import { StagedError } from '@core/ports/errors';
import { z } from 'zod';
import { digestOf } from '../storage/digestOf';

/** A version of a query, as all of the user's devices know it. */
export const sharedQuerySchema = z.object({
  id: z.string(),
  title: z.string(),
  sql: z.string(),
  /** It may name a connection that is not on this phone. */
  connectionId: z.string().optional(),
  updatedAt: z.iso.datetime(),
  /** A tombstone, which tells other devices of the deletion. It keeps no title or SQL. */
  deleted: z.boolean(),
  /** The marks of the versions that led to this one. Any other version was written without knowing of it. */
  replaces: z.array(z.string()).default([]),
});

export const savedQuerySchema = sharedQuerySchema.extend({
  /** Whether this version has reached the user's cloud. */
  synced: z.boolean(),
});

export type SharedQuery = z.infer<typeof sharedQuerySchema>;
export type SavedQuery = z.infer<typeof savedQuerySchema>;

export type QueryContent = Pick<SavedQuery, 'title' | 'sql' | 'connectionId'>;

export interface Query extends SavedQuery {
  /** Whether the user has had this SQL, with this connection, before them on this phone. */
  isSeen: boolean;
}

/** Names a version. Its stamp alone would not, since two slow clocks give their edits the same one. */
export function markOf({ updatedAt, title, sql, connectionId, deleted }: SharedQuery): string {
  return digestOf(updatedAt, title, sql, connectionId, deleted).slice(0, 12);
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
