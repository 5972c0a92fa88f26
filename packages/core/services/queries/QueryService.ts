import { RepeatGuard } from '@core/async/RepeatGuard';
import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import { WatchedValue } from '@core/ports/watched';
import { compareNames } from '@core/values/compareNames';
import { z } from 'zod';
import { digestOf } from '../storage/digestOf';
import { nameForCopy } from '../storage/nameForCopy';
import { type HoldsUnreadable, type RecordList, RecordStore } from '../storage/RecordStore';
import { markOf, type Query, type QueryContent, type SavedQuery, savedQuerySchema } from './savedQuery';

/** `seen` is the digest of the version that the user last saw. It never leaves this phone. */
const storedQuerySchema = savedQuerySchema.extend({ seen: z.string().optional() });

type StoredQuery = z.infer<typeof storedQuerySchema>;

export class QueryService {
  readonly revision = new WatchedValue(0);
  /** Rises with each change that has yet to reach the user's cloud. */
  readonly edits = new WatchedValue(0);
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<StoredQuery>;
  private readonly turns = new TaskQueue();
  private readonly saves = new RepeatGuard<Query>();
  private readonly deletedIds = new Set<string>();
  private readonly deletionListeners: ((id: string) => Promise<void>)[] = [];
  private isHoldingRevision = false;

  constructor(private readonly ports: Pick<Ports, 'storage' | 'newId' | 'now'>) {
    this.store = new RecordStore(ports.storage, {
      name: 'query',
      version: 1,
      schema: storedQuerySchema,
      release: (id) => this.announceDeleted(id),
    });
    this.store.revision.subscribe((revision) => {
      if (!this.isHoldingRevision) this.revision.set(revision);
    });
    this.unreadable = this.store;
  }

  /** Sorted by title, without the tombstones. */
  async list(): Promise<RecordList<Query>> {
    const { records, unreadable } = await this.store.list();
    const queries = records.filter(({ deleted }) => !deleted).map(toQuery);
    return { records: queries.sort((first, second) => compareNames(first.title, second.title)), unreadable };
  }

  /** All that sync has to carry, tombstones too. */
  async listWithTombstones(): Promise<SavedQuery[]> {
    return (await this.store.list()).records;
  }

  async find(id: string): Promise<Query | undefined> {
    const stored = await this.store.find(id);
    return stored && !stored.deleted ? toQuery(stored) : undefined;
  }

  async get(id: string): Promise<Query> {
    const query = await this.find(id);
    if (!query) throw queryDeleted();
    return query;
  }

  /** Saves what the user has before them. That also brings back a query that was deleted meanwhile. */
  async save({ id, title, sql, connectionId }: QueryContent & { id?: string }): Promise<Query> {
    const content = { title: checkTitle(title), sql, connectionId };
    return this.saves.run([id, content], () => {
      const query = { id: id ?? this.ports.newId(), ...content, deleted: false, seen: versionOf(content) };
      return this.write(query.id, (before) => ({ ...query, ...this.stampAfter(before) }));
    });
  }

  async rename(id: string, title: string): Promise<Query> {
    return this.edit(id, () => ({ title: checkTitle(title) }));
  }

  setConnection(id: string, connectionId: string): Promise<Query> {
    return this.edit(id, (before) => {
      const seen = toQuery(before).isSeen ? versionOf({ ...before, connectionId }) : undefined;
      return { connectionId, seen };
    });
  }

  async duplicate(id: string): Promise<Query> {
    const { isSeen, ...original } = await this.get(id);
    const takenTitles = (await this.list()).records.map(({ title }) => title);
    const copy = { ...original, id: this.ports.newId(), title: nameForCopy(original.title, takenTitles) };
    return this.write(copy.id, () => ({ ...copy, ...this.stampAfter(), seen: isSeen ? versionOf(copy) : undefined }));
  }

  async remove(id: string): Promise<void> {
    await this.edit(id, () => ({ title: '', sql: '', connectionId: undefined, seen: undefined, deleted: true }));
  }

  /** Whether the query was deleted since the app started. It reads nothing, so it can be asked at each keystroke. */
  wasJustDeleted(id: string): boolean {
    return this.deletedIds.has(id);
  }

  /** Tells when a query is deleted, on this phone or on another device. */
  onDeleted(listener: (id: string) => Promise<void>): void {
    this.deletionListeners.push(listener);
  }

  /** Takes the version that was on the screen, so that one which arrived since stays unseen. */
  async markSeen(shown: SavedQuery): Promise<void> {
    await this.turns.run(() => this.store.update(shown.id, (stored) => ({ ...stored, seen: versionOf(shown) })));
  }

  /**
   * Stores a version that a sync gave, with its own stamp. `mergedWith` is this phone's version as that sync read it:
   * an edit made since stays, for the next sync to merge.
   */
  receive(query: SavedQuery, mergedWith?: SavedQuery): Promise<Query> {
    return this.write(query.id, (before) => {
      const wasEditedSince = before && mergedWith && before.updatedAt !== mergedWith.updatedAt;
      return wasEditedSince ? before : { ...query, seen: before?.seen };
    });
  }

  /** Raises the revision once for all of `work`, since a screen reads the whole list at each rise. */
  async asOneChange(work: () => Promise<void>): Promise<void> {
    this.isHoldingRevision = true;
    try {
      await work();
    } finally {
      this.isHoldingRevision = false;
      this.revision.set(this.store.revision.current());
    }
  }

  private edit(id: string, change: (before: StoredQuery) => Partial<StoredQuery>): Promise<Query> {
    const stamped = (before: StoredQuery) => {
      const changes = change(before);
      if (before.deleted && !changes.deleted) throw queryDeleted();
      return { ...before, ...changes, ...this.stampAfter(before) };
    };
    return this.turns.run(async () => this.announce(await this.store.update(id, stamped)));
  }

  private write(id: string, build: (before?: StoredQuery) => StoredQuery): Promise<Query> {
    return this.turns.run(async () => this.announce(await this.store.put(build(await this.store.find(id)))));
  }

  private async announce(written: StoredQuery): Promise<Query> {
    if (!written.synced) this.edits.set(this.edits.current() + 1);
    this.deletedIds.delete(written.id);
    if (written.deleted) {
      this.deletedIds.add(written.id);
      await this.announceDeleted(written.id);
    }
    return toQuery(written);
  }

  private async announceDeleted(id: string): Promise<void> {
    for (const listener of this.deletionListeners) await listener(id);
  }

  /** The latest stamp wins a sync, so an edit must be later than the version it changed, whatever the clock says. */
  private stampAfter(before?: SavedQuery): Pick<SavedQuery, 'updatedAt' | 'replaces' | 'synced'> {
    const earliest = before ? Date.parse(before.updatedAt) + 1 : 0;
    return {
      updatedAt: new Date(Math.max(this.ports.now().getTime(), earliest)).toISOString(),
      replaces: before ? [...before.replaces, markOf(before)].sort() : [],
      synced: false,
    };
  }
}

function versionOf({ sql, connectionId }: QueryContent): string {
  return digestOf(sql, connectionId);
}

function toQuery({ seen, ...query }: StoredQuery): Query {
  return { ...query, isSeen: seen === versionOf(query) };
}

function queryDeleted(): CulvertError {
  return new CulvertError('notFound', 'This query has been deleted.');
}

function checkTitle(title: string): string {
  if (title.trim() === '') throw new CulvertError('invalid', 'A query needs a name.');
  return title.trim();
}
