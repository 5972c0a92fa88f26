import { hasCode } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { ConnectionService } from '../connections/ConnectionService';
import type { LinkService } from '../links/LinkService';
import type { SettingsService } from '../settings/SettingsService';
import { RecordStore } from '../storage/RecordStore';
import { Draft, type DraftRecord, draftSchema } from './Draft';
import { EditorSession } from './EditorSession';

interface Needs extends Pick<Ports, 'storage' | 'now'> {
  connections: ConnectionService;
  links: LinkService;
  settings: SettingsService;
}

export class EditorService {
  private readonly drafts: RecordStore<DraftRecord>;

  constructor(private readonly needs: Needs) {
    this.drafts = new RecordStore(needs.storage, { name: 'draft', version: 1, schema: draftSchema });
    needs.connections.onOutdated((id) => this.removeDraftIfOrphaned(id));
  }

  /** It connects with its first run. Close it when the editor closes. */
  openSession(connectionId: string): EditorSession {
    const { links, settings, now } = this.needs;
    return new EditorSession({
      connect: (signal) => links.open(connectionId, { signal }),
      rowLimit: async () => (await settings.get()).rowLimit,
      now,
    });
  }

  /** The text last typed for a connection. One that cannot be read is kept aside, and the editor starts empty. */
  async openDraft(id: string): Promise<Draft> {
    try {
      return new Draft(this.drafts, (await this.drafts.find(id)) ?? { id, text: '' });
    } catch (error) {
      if (!hasCode(error, 'damaged')) throw error;
      const draft = new Draft(this.drafts, { id, text: '' });
      draft.problem.set(error);
      return draft;
    }
  }

  private async removeDraftIfOrphaned(connectionId: string): Promise<void> {
    const { records } = await this.needs.connections.list();
    if (!records.some(({ id }) => id === connectionId)) await this.drafts.remove(connectionId);
  }
}
