import { hasCode } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { ConnectionService } from '../connections/ConnectionService';
import type { LinkService } from '../links/LinkService';
import type { QueryService } from '../queries/QueryService';
import { noConnection } from '../queries/savedQuery';
import type { SettingsService } from '../settings/SettingsService';
import { digestOf } from '../storage/digestOf';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import { Draft, type DraftRecord, draftOf, draftSchema } from './Draft';
import { EditorSession } from './EditorSession';

const NEW_QUERY_DRAFT = 'new';

interface Needs extends Pick<Ports, 'storage' | 'now'> {
  connections: ConnectionService;
  links: LinkService;
  queries: QueryService;
  settings: SettingsService;
}

/** A saved query, or a connection's scratch text, or with neither the query that is not saved yet. */
export interface DraftTarget {
  queryId?: string;
  connectionId?: string;
  /** A ready script for the connection. It has a draft of its own, so the scratch text stays. */
  sql?: string;
}

export class EditorService {
  readonly unreadable: HoldsUnreadable;
  private readonly drafts: RecordStore<DraftRecord>;

  constructor(private readonly needs: Needs) {
    this.drafts = new RecordStore(needs.storage, { name: 'draft', version: 1, schema: draftSchema });
    needs.connections.onOutdated((id) => Promise.allSettled([this.removeDraftIfOrphaned(id)]));
    needs.queries.onDeleted((id) => this.drafts.remove(id));
    this.unreadable = this.drafts;
  }

  /** It connects with its first run. Close it when the editor closes. */
  openSession(connectionId: string | undefined): EditorSession {
    const { links, settings, now } = this.needs;
    return new EditorSession({
      connect: (signal) => (connectionId ? links.open(connectionId, { signal }) : Promise.reject(noConnection())),
      rowLimit: async () => (await settings.get()).rowLimit,
      now,
    });
  }

  /** The text last typed. One that cannot be read is kept aside, and the editor starts without it. */
  async openDraft({ queryId, ...unsaved }: DraftTarget): Promise<Draft> {
    const needs = { drafts: this.drafts, queries: this.needs.queries };
    const query = queryId === undefined ? undefined : await needs.queries.get(queryId);
    const fresh = query ? draftOf(query) : unsavedDraft(unsaved);
    try {
      return new Draft(needs, (await this.drafts.find(fresh.id)) ?? fresh, query);
    } catch (error) {
      if (!hasCode(error, 'damaged')) throw error;
      const draft = new Draft(needs, fresh, query);
      draft.problem.set(error);
      return draft;
    }
  }

  private async removeDraftIfOrphaned(connectionId: string): Promise<void> {
    const { records } = await this.needs.connections.list();
    if (records.some(({ id }) => id === connectionId)) return;
    await this.drafts.remove(connectionId);
    const scripts = (await this.drafts.list()).records.filter(({ id }) => id.startsWith(`${connectionId}.`));
    for (const { id } of scripts) await this.drafts.remove(id);
  }
}

function unsavedDraft({ connectionId, sql }: DraftTarget): DraftRecord {
  const id = connectionId ?? NEW_QUERY_DRAFT;
  return { id: sql ? `${id}.${digestOf(sql)}` : id, text: sql ?? '', connectionId };
}
