import { TaskQueue } from '@core/async/TaskQueue';
import { CulvertError } from '@core/ports/errors';
import { type PublicKeyInfo, SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import type { Ports } from '@core/ports/ports';
import type { SecretAccess } from '@core/ports/secretStore';
import type { Watched } from '@core/ports/watched';
import { z } from 'zod';
import { type HoldsUnreadable, type RecordList, RecordStore } from '../storage/RecordStore';
import { SplitKeychain } from './SplitKeychain';
import { formatKeyType, idOfKey, type KeychainEntry, type KeyKind, type SshKey, sshKeySchema } from './sshKey';

const FORMS = ['plain', 'encrypted'] as const;

type Form = (typeof FORMS)[number];
type KeyTexts = Partial<Record<Form, string>>;
type KeyEntries = Partial<Record<Form, KeychainEntry>>;

/** Keeps each key's record in storage and its private half in the keychain or the secure chip, in step. */
export class SshKeyStore {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly records: RecordStore<SshKey>;
  /** Apart from the records, so that it still holds for a key that is deleted and imported again. */
  private readonly backgroundKeys: RecordStore<{ id: string }>;
  private readonly keychain: SplitKeychain;
  private readonly turns = new TaskQueue();

  constructor(private readonly ports: Pick<Ports, 'storage' | 'secrets' | 'chipKeys' | 'newId' | 'now'>) {
    const { storage } = ports;
    const idOnly = z.object({ id: z.string() });
    this.records = new RecordStore(storage, {
      name: 'sshKey',
      version: 1,
      schema: sshKeySchema,
      secretNames: ({ plain, encrypted, chipAlias }) =>
        [plain?.id, encrypted?.id, chipAlias].flatMap((name) => name ?? []),
      release: async (name) => {
        await ports.chipKeys.remove(name);
        await this.keychain.removeById(name);
      },
    });
    this.backgroundKeys = new RecordStore(storage, { name: 'backgroundSshKey', version: 1, schema: idOnly });
    this.keychain = new SplitKeychain(ports);
    this.revision = this.records.revision;
    this.unreadable = this.records;
  }

  list(): Promise<RecordList<SshKey>> {
    return this.records.list();
  }

  async get(id: string): Promise<SshKey> {
    const key = await this.records.find(id);
    if (key) return key;
    throw new CulvertError('notFound', 'The SSH key is not on this phone.', {
      hint: 'Import it again, or edit the connection and choose another key.',
    });
  }

  /** The key with its file: the plain one if there is one, else the encrypted one. */
  read(id: string): Promise<{ key: SshKey; text: string }> {
    return this.turns.run(async () => {
      const key = await this.get(id);
      const text = await this.textOf(key);
      if (text) return { key, text };
      throw new CulvertError('notFound', `The private half of ${key.name} is not in this phone’s keychain.`, {
        hint: 'Private keys are left out of backups. Import the key again.',
      });
    });
  }

  /** A key that is already here keeps its name. */
  add(info: PublicKeyInfo, name: string, texts: KeyTexts): Promise<SshKey> {
    return this.turns.run(async () => {
      const before = await this.findReadable(idOfKey(info));
      const key = before ?? this.newRecord(info, name, info.type === SECURITY_KEY_TYPE ? 'nfcKey' : 'keyFile');
      const after = await this.write({ ...key, plain: undefined, encrypted: undefined }, texts);
      if (before) await this.removeEntries(before);
      return after;
    });
  }

  async addChipKey(name: string): Promise<SshKey> {
    const chipAlias = this.ports.newId();
    const info = await this.ports.chipKeys.create(chipAlias);
    try {
      return await this.records.put({ ...this.newRecord(info, name, 'secureChip'), chipAlias });
    } catch (error) {
      await Promise.allSettled([this.ports.chipKeys.remove(chipAlias)]);
      throw error;
    }
  }

  /** The key with this public half, if the phone has its private half too. */
  findWhole(info: PublicKeyInfo): Promise<SshKey | undefined> {
    return this.turns.run(async () => {
      const key = await this.findReadable(idOfKey(info));
      return key && (await this.textOf(key)) ? key : undefined;
    });
  }

  /** The key with its file: the encrypted one if there is one, else the plain one. */
  findAsImported(id: string): Promise<{ key: SshKey; text: string } | undefined> {
    return this.turns.run(async () => {
      const key = await this.findReadable(id);
      const entry = key?.encrypted ?? key?.plain;
      const text = entry && (await this.keychain.read(entry));
      return key && text ? { key, text } : undefined;
    });
  }

  addPlain(id: string, plain: string): Promise<void> {
    return this.turns.run(async () => {
      const key = await this.get(id);
      await this.write(key, { plain });
      await this.removeEntries({ plain: key.plain });
    });
  }

  /** Does nothing to a key whose plain form is its only one. */
  removePlain(id: string): Promise<void> {
    return this.turns.run(async () => {
      const { plain, ...key } = await this.get(id);
      if (!key.encrypted) return;
      await this.removeEntries({ plain });
      await this.records.put(key);
    });
  }

  rename(id: string, name: string): Promise<SshKey> {
    return this.turns.run(() => this.records.update(id, (key) => ({ ...key, name })));
  }

  /** The record goes last, so a secret is never left with nothing that points at it. */
  remove(id: string): Promise<void> {
    return this.turns.run(async () => {
      const key = await this.get(id);
      if (key.chipAlias) await this.ports.chipKeys.remove(key.chipAlias);
      await this.removeEntries(key);
      await this.records.remove(id);
    });
  }

  setBackgroundKeys(ids: readonly string[]): Promise<void> {
    return this.turns.run(async () => {
      const current = await this.backgroundKeys.ids();
      for (const id of current.filter((id) => !ids.includes(id))) await this.closeToBackground(id);
      for (const id of ids.filter((id) => !current.includes(id))) await this.openToBackground(id);
    });
  }

  /** The record goes first, so a key is never left open with nothing that says to close it. */
  private async openToBackground(id: string): Promise<void> {
    await this.backgroundKeys.put({ id });
    try {
      await this.setAccess(id, 'afterFirstUnlock');
    } catch (error) {
      await Promise.allSettled([this.closeToBackground(id)]);
      throw error;
    }
  }

  private async closeToBackground(id: string): Promise<void> {
    await this.setAccess(id, 'whenUnlocked');
    await this.backgroundKeys.remove(id);
  }

  private newRecord(info: PublicKeyInfo, name: string, kind: KeyKind): SshKey {
    const createdAt = this.ports.now().toISOString();
    return { ...info, id: idOfKey(info), name: name || formatKeyType(info), kind, createdAt };
  }

  /** A damaged record counts as none, so that importing the key again mends it. */
  private async findReadable(id: string): Promise<SshKey | undefined> {
    return (await this.records.list()).records.find((key) => key.id === id);
  }

  private async setAccess(id: string, access: SecretAccess): Promise<void> {
    const entry = (await this.findReadable(id))?.plain;
    const text = entry && (await this.keychain.read(entry));
    if (text) await this.keychain.write(entry, text, access);
  }

  private async textOf({ plain, encrypted }: SshKey): Promise<string | undefined> {
    return (plain && (await this.keychain.read(plain))) ?? (encrypted && this.keychain.read(encrypted));
  }

  /** Texts go into new entries and the record goes last, so a failure leaves the key as it was. */
  private async write(key: SshKey, texts: KeyTexts): Promise<SshKey> {
    const entries: KeyEntries = {};
    try {
      for (const form of FORMS) {
        const text = texts[form];
        if (text === undefined) continue;
        entries[form] = this.keychain.entryFor(text);
        await this.keychain.write(entries[form], text, await this.accessFor(key.id, form));
      }
      return await this.records.put({ ...key, ...entries });
    } catch (error) {
      // A keychain that refused the write may refuse this too, and the first failure is the one to report.
      await Promise.allSettled([this.removeEntries(entries)]);
      throw error;
    }
  }

  /** Background work cannot ask for a passphrase, so it never needs the encrypted form. */
  private async accessFor(id: string, form: Form): Promise<SecretAccess> {
    return form === 'plain' && (await this.backgroundKeys.ids()).includes(id) ? 'afterFirstUnlock' : 'whenUnlocked';
  }

  private async removeEntries({ plain, encrypted }: KeyEntries): Promise<void> {
    if (plain) await this.keychain.remove(plain);
    if (encrypted) await this.keychain.remove(encrypted);
  }
}
