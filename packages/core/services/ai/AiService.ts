import { type AiEndpoint, RegionRefusal } from '@core/ports/aiClient';
import { CulvertError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { SecretId } from '@core/ports/secretStore';
import type { Watched } from '@core/ports/watched';
import type { LinkService } from '../links/LinkService';
import { noNetwork } from '../links/linkErrors';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import {
  AI_OFF,
  type AiForm,
  type AiSettings,
  addressOf,
  aiFormSchema,
  aiSettingsSchema,
  hasKeyFor,
  keyRefOf,
} from './aiSettings';
import { readSchemaNames } from './readSchemaNames';

interface Needs extends Pick<Ports, 'storage' | 'secrets' | 'networkId' | 'createAiClient'> {
  links: LinkService;
}

const secretId = (keyRef: string): SecretId => ({ ownerId: keyRef, kind: 'aiKey', scope: 'local' });

export class AiService {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<AiSettings>;

  constructor(private readonly needs: Needs) {
    this.store = new RecordStore(needs.storage, {
      name: 'ai',
      version: 1,
      schema: aiSettingsSchema,
      secretNames: ({ keyRef }) => (keyRef ? [keyRef] : []),
      release: (keyRef) => needs.secrets.delete(secretId(keyRef)),
    });
    this.revision = this.store.revision;
    this.unreadable = this.store;
  }

  /** Settings that cannot be read leave the assistant off. */
  async settings(): Promise<AiSettings & { unreadable: number }> {
    const { records, unreadable } = await this.store.list();
    return { ...(records[0] ?? AI_OFF), unreadable };
  }

  /** A new address drops the old one's key. Turning the assistant off changes nothing else. */
  async save(form: AiForm): Promise<void> {
    if (form.provider === 'none') return this.turnOff();
    const checked = aiFormSchema.safeParse(form);
    if (!checked.success) throw new CulvertError('invalid', checked.error.issues[0].message);
    const { key, ...chosen } = checked.data;
    const before = await this.settings();
    const keyRef = key || hasKeyFor(chosen, before) ? keyRefOf(chosen) : undefined;
    const saveSettings = () => this.store.put({ ...before, ...chosen, keyRef });
    await (keyRef && key ? this.saveKey(secretId(keyRef), key, saveSettings) : saveSettings());
    if (before.keyRef && before.keyRef !== keyRef) await this.needs.secrets.delete(secretId(before.keyRef));
  }

  async removeKey(): Promise<void> {
    const { keyRef, ...rest } = await this.settings();
    if (keyRef) await this.needs.secrets.delete(secretId(keyRef));
    await this.store.put(rest);
  }

  /** Sends the prompt and the names in the connection's database, and gives SQL that nothing has run. */
  async suggest(prompt: string, connectionId?: string, signal?: AbortSignal): Promise<string> {
    const { links, networkId, createAiClient } = this.needs;
    const client = createAiClient(await this.endpoint());
    if (networkId.current() === null) throw noNetwork();
    const session = connectionId ? await links.client(connectionId, 'browse', signal) : undefined;
    const schemaNames = session ? await readSchemaNames(session, prompt, signal) : [];
    try {
      return await client.suggest(prompt, schemaNames, signal);
    } catch (error) {
      if (error instanceof RegionRefusal) await this.turnOff();
      throw error;
    }
  }

  /** If the settings cannot be saved, the keychain is put back, so it holds no key that nothing points at. */
  private async saveKey(item: SecretId, key: string, saveSettings: () => Promise<unknown>): Promise<void> {
    const { secrets } = this.needs;
    const before = await secrets.get(item);
    await secrets.set(item, key, 'whenUnlocked');
    try {
      await saveSettings();
    } catch (error) {
      await Promise.allSettled([before === null ? secrets.delete(item) : secrets.set(item, before, 'whenUnlocked')]);
      throw error;
    }
  }

  private async turnOff(): Promise<void> {
    await this.store.put({ ...(await this.settings()), provider: 'none' });
  }

  private async endpoint(): Promise<AiEndpoint> {
    const settings = await this.settings();
    const url = addressOf(settings);
    if (!url)
      throw new CulvertError('needsUser', 'The assistant is off.', { hint: 'Choose a provider in its settings.' });
    const keyRef = hasKeyFor(settings, settings) && settings.keyRef;
    const key = keyRef ? await this.needs.secrets.get(secretId(keyRef)) : null;
    if (!key && settings.provider === 'hosted') {
      throw new CulvertError('needsUser', 'OpenAI needs an API key.', {
        hint: 'Enter yours in the assistant’s settings.',
      });
    }
    return { url, model: settings.model, key: key ?? undefined };
  }
}
