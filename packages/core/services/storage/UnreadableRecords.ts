import type { KeyValueStore } from '@core/ports/keyValueStore';
import { digestOf } from './digestOf';

const ASIDE = 'unreadable:';
const SECRET_NAMES = 'secretNames:';

/** Finds a name in JSON of any version, even if it is cut short. */
const QUOTED_NAME = /(?<=")[\w-]+(?=")/g;

interface UnreadableRecord {
  key: string;
  id: string;
  text: string;
}

/** The records of one kind that are damaged or come from a newer release. Its store lets one write run at a time. */
export class UnreadableRecords {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly canRead: (text: string) => boolean,
  ) {}

  isSetAside(key: string): boolean {
    return key.startsWith(ASIDE + this.prefix);
  }

  async list(): Promise<UnreadableRecord[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix) || this.isSetAside(key));
    return (await this.storage.multiGet(keys)).flatMap(([key, text]) => {
      if (text === null) return [];
      if (this.isSetAside(key)) return { key, text, id: key.slice((ASIDE + this.prefix).length, key.lastIndexOf(':')) };
      return this.canRead(text) ? [] : { key, text, id: key.slice(this.prefix.length) };
    });
  }

  /** Copies what the key holds out of harm's way, if it cannot be read. */
  async setAside(key: string): Promise<void> {
    const text = await this.storage.getItem(key);
    if (text === null || this.canRead(text)) return;
    const asideKey = `${ASIDE}${key}:${digestOf(text)}`;
    await this.storage.setItem(asideKey, text);
    await this.noteSecretNames(asideKey, await this.notedNames(key));
  }

  /** The keychain cannot be listed, so a record's secrets are also named beside it, where its damage does not reach. */
  async noteSecretNames(key: string, names: string[]): Promise<void> {
    const noteKey = SECRET_NAMES + key;
    await (names.length > 0 ? this.storage.setItem(noteKey, JSON.stringify(names)) : this.storage.removeItem(noteKey));
  }

  /** Notes the names first, so that no record is saved without them, and takes them back if `save` fails. */
  async saveWithSecretNames(key: string, names: string[], save: () => Promise<void>): Promise<void> {
    const before = await this.notedNames(key);
    await this.noteSecretNames(key, names);
    try {
      await save();
    } catch (error) {
      await Promise.allSettled([this.noteSecretNames(key, before)]);
      throw error;
    }
  }

  /** Every name that the record's secrets may have. */
  async secretNamesOf({ key, text }: UnreadableRecord): Promise<string[]> {
    return [...new Set([...(await this.notedNames(key)), ...(text.match(QUOTED_NAME) ?? [])])];
  }

  private async notedNames(key: string): Promise<string[]> {
    return (await this.storage.getItem(SECRET_NAMES + key))?.match(QUOTED_NAME) ?? [];
  }
}
