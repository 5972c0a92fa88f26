import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';
import { WatchedValue } from '@core/ports/watched';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { explainFailures } from './explainFailures';
import { UnreadableRecords } from './UnreadableRecords';

/** Android cannot read back a value much over 2 MB. */
const MAX_RECORD_BYTES = 1_500_000;

export interface RecordFormat<Item> {
  /** Part of each record's key. */
  name: string;
  version: number;
  schema: z.ZodType<Item>;
  /** What the keychain calls a record's secrets, where that is not the record's id. */
  secretNames?(record: Item): string[];
  /** Deletes what belonged to an unreadable record that the user removes, given its id or each of its secret names. */
  release?(name: string): Promise<void>;
}

export interface RecordList<Item> {
  records: Item[];
  /** How many records are damaged or come from a newer release. They stay in storage. */
  unreadable: number;
}

export interface HoldsUnreadable {
  countUnreadable(): Promise<number>;
  removeUnreadable(): Promise<void>;
}

/** Records of one kind, one key each, with a format version. Only the user destroys one that cannot be read. */
export class RecordStore<Item extends { id: string }> implements HoldsUnreadable {
  /** Rises with every write. */
  readonly revision = new WatchedValue(0);
  private readonly writes = new TaskQueue();
  private readonly storage: KeyValueStore;
  private readonly prefix: string;
  private readonly envelope: z.ZodType<{ version: number; record: Item }>;
  private readonly unreadable: UnreadableRecords;

  constructor(
    storage: KeyValueStore,
    private readonly format: RecordFormat<Item>,
  ) {
    this.storage = explainFailures(storage);
    this.prefix = `${format.name}:`;
    this.envelope = z.object({ version: z.literal(format.version), record: format.schema });
    this.unreadable = new UnreadableRecords(this.storage, this.prefix, (text) => this.parse(text) !== undefined);
  }

  /** Those of unreadable records too. */
  async ids(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async list(): Promise<RecordList<Item>> {
    const allKeys = await this.storage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(this.prefix));
    const setAside = allKeys.filter((key) => this.unreadable.isSetAside(key));
    const texts = (await this.storage.multiGet(keys)).flatMap(([, text]) => text ?? []);
    const records = texts.map((text) => this.parse(text)).filter((record) => record !== undefined);
    return { records, unreadable: texts.length - records.length + setAside.length };
  }

  /** Fails with `damaged` when the record is there but cannot be read. */
  async find(id: string): Promise<Item | undefined> {
    const text = await this.storage.getItem(this.prefix + id);
    if (text === null) return undefined;
    const record = this.parse(text);
    if (record) return record;
    throw new CulvertError('damaged', 'This saved item cannot be read.', {
      hint: 'It is still on this phone. If a newer Culvert saved it, update the app.',
    });
  }

  async get(id: string): Promise<Item> {
    const record = await this.find(id);
    if (!record) throw new CulvertError('notFound', 'This item is no longer on this phone.');
    return record;
  }

  put(record: Item): Promise<Item> {
    return this.writes.run(async () => {
      await this.unreadable.setAside(this.prefix + record.id);
      return this.write(record);
    });
  }

  /** Reads, changes and writes a record with no other write in between. */
  update(id: string, change: (record: Item) => Item): Promise<Item> {
    return this.writes.run(async () => this.write(change(await this.get(id))));
  }

  remove(id: string): Promise<void> {
    return this.writes.run(async () => {
      await this.unreadable.setAside(this.prefix + id);
      await this.erase(this.prefix + id);
    });
  }

  async countUnreadable(): Promise<number> {
    return (await this.list()).unreadable;
  }

  /** Each record goes last, so a secret is never left with nothing that points at it. */
  removeUnreadable(): Promise<void> {
    const { secretNames, release } = this.format;
    return this.writes.run(async () => {
      // A record that took the place of an unreadable one may go by the same names.
      const inUse = new Set((await this.list()).records.flatMap((record) => secretNames?.(record) ?? record.id));
      for (const record of await this.unreadable.list()) {
        const names = secretNames ? await this.unreadable.secretNamesOf(record) : [record.id];
        for (const name of names.filter((each) => !inUse.has(each))) await release?.(name);
        await this.erase(record.key);
      }
    });
  }

  private parse(text: string): Item | undefined {
    try {
      return this.envelope.parse(JSON.parse(text)).record;
    } catch {
      return undefined;
    }
  }

  private async write(unchecked: Item): Promise<Item> {
    // Parsing also drops fields that the format does not name, such as a form's password.
    const record = this.format.schema.parse(unchecked);
    const text = JSON.stringify({ version: this.format.version, record });
    if (utf8ToBytes(text).length > MAX_RECORD_BYTES) {
      throw new CulvertError('tooLarge', 'This is too large to save on the phone.', { hint: 'The limit is 1.5 MB.' });
    }
    const key = this.prefix + record.id;
    const save = () => this.storage.setItem(key, text);
    const names = this.format.secretNames?.(record);
    await (names ? this.unreadable.saveWithSecretNames(key, names, save) : save());
    this.announceChange();
    return record;
  }

  private async erase(key: string): Promise<void> {
    if (this.format.secretNames) await this.unreadable.noteSecretNames(key, []);
    await this.storage.removeItem(key);
    this.announceChange();
  }

  private announceChange(): void {
    this.revision.set(this.revision.current() + 1);
  }
}
