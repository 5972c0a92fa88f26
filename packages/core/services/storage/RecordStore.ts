import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';
import { WatchedValue } from '@core/ports/watched';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { digestOf } from './digestOf';

/** Android cannot read back a value much over 2 MB. */
const MAX_RECORD_BYTES = 1_500_000;

export interface RecordFormat<Item> {
  /** Part of each record's key. */
  name: string;
  version: number;
  schema: z.ZodType<Item>;
}

export interface RecordList<Item> {
  records: Item[];
  /** How many records are damaged or come from a newer release. They stay in storage. */
  unreadable: number;
}

/** Records of one kind, one key each, with a format version. A record that cannot be read is never destroyed. */
export class RecordStore<Item extends { id: string }> {
  /** Rises with every write. */
  readonly revision = new WatchedValue(0);
  private readonly writes = new TaskQueue();
  private readonly prefix: string;
  private readonly envelope: z.ZodType<{ version: number; record: Item }>;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly format: RecordFormat<Item>,
  ) {
    this.prefix = `${format.name}:`;
    this.envelope = z.object({ version: z.literal(format.version), record: format.schema });
  }

  /** Those of unreadable records too. */
  async ids(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async list(): Promise<RecordList<Item>> {
    const keys = (await this.ids()).map((id) => this.prefix + id);
    const texts = (await this.storage.multiGet(keys)).flatMap(([, text]) => text ?? []);
    const records = texts.map((text) => this.parse(text)).filter((record) => record !== undefined);
    return { records, unreadable: texts.length - records.length };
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
      await this.setAsideIfUnreadable(record.id);
      return this.write(record);
    });
  }

  /** Reads, changes and writes a record with no other write in between. */
  update(id: string, change: (record: Item) => Item): Promise<Item> {
    return this.writes.run(async () => this.write(change(await this.get(id))));
  }

  remove(id: string): Promise<void> {
    return this.writes.run(async () => {
      await this.storage.removeItem(this.prefix + id).catch(explainFailedWrite);
      this.announceChange();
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
    await this.storage.setItem(this.prefix + record.id, text).catch(explainFailedWrite);
    this.announceChange();
    return record;
  }

  private async setAsideIfUnreadable(id: string): Promise<void> {
    const text = await this.storage.getItem(this.prefix + id);
    if (text === null || this.parse(text)) return;
    await this.storage.setItem(`unreadable:${this.prefix}${id}:${digestOf(text)}`, text).catch(explainFailedWrite);
  }

  private announceChange(): void {
    this.revision.set(this.revision.current() + 1);
  }
}

function explainFailedWrite(cause: unknown): never {
  throw new CulvertError('storage', 'The phone could not save this.', {
    hint: 'Free some storage and try again.',
    cause,
  });
}
