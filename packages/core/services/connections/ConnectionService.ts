import { RepeatGuard } from '@core/async/RepeatGuard';
import { TaskQueue } from '@core/async/TaskQueue';
import { StagedError } from '@core/ports/errors';
import type { UnlockOptions } from '@core/ports/keyFiles';
import type { Ports } from '@core/ports/ports';
import type { SecretAccess } from '@core/ports/secretStore';
import type { Watched } from '@core/ports/watched';
import { compareNames } from '@core/values/compareNames';
import type { SshKeyService } from '../sshKeys/SshKeyService';
import { nameForCopy } from '../storage/nameForCopy';
import type { HoldsUnreadable, RecordList } from '../storage/RecordStore';
import type { UnlockedConnection } from './ConnectionKeychain';
import { ConnectionStore } from './ConnectionStore';
import { type Connection, type ConnectionSettings, checkSettings, haveSameDestination } from './connection';
import { type HopRole, hopsOf, keyIdsOf } from './hops';
import { arePasswordsAlike, mergePasswords, PASSWORD_KINDS, type PasswordKind, type Passwords } from './passwords';
import { SyncedConnections } from './SyncedConnections';

type Needs = Pick<Ports, 'storage' | 'secrets' | 'newId' | 'now'> & { sshKeys: SshKeyService };

/** A connection as the editor holds it. */
export interface ConnectionDraft {
  /** The saved connection that this changes, if any. */
  id?: string;
  /** That connection as it was when the editor opened. */
  openedAs?: Connection;
  settings: ConnectionSettings;
  /** One that is absent or empty stays as it is saved. */
  passwords: Passwords;
  /** For keys that ask each time. A Test only uses them, and saving makes those keys remembered. */
  passphrases?: Partial<Record<HopRole, string>>;
}

/** Saved connections: their records in storage, and their passwords in the keychain alone. */
export class ConnectionService {
  readonly revision: Watched<number>;
  readonly canSync: boolean;
  readonly unreadable: HoldsUnreadable;
  private readonly store: ConnectionStore;
  private readonly synced: SyncedConnections;
  /** Keeps a record and its passwords in step, for readers too. */
  private readonly turns = new TaskQueue();
  private readonly saves = new RepeatGuard<Connection>();
  private readonly outdatedListeners: ((id: string) => void)[] = [];

  constructor(private readonly needs: Needs) {
    this.store = new ConnectionStore(needs, async (id) => {
      this.announceOutdated(id);
      await this.updateKeyAccess();
    });
    this.synced = new SyncedConnections(needs);
    this.revision = this.store.records.revision;
    this.canSync = needs.secrets.canSync;
    this.unreadable = this.store.records;
  }

  /** Sorted by name. */
  async list(): Promise<RecordList<Connection>> {
    const { records, unreadable } = await this.store.records.list();
    return { records: records.sort((first, second) => compareNames(first.name, second.name)), unreadable };
  }

  get(id: string): Promise<Connection> {
    return this.store.records.get(id);
  }

  /** A connection with its passwords, for the connect path. */
  unlock(id: string): Promise<UnlockedConnection> {
    return this.turns.run(() => this.store.read(id));
  }

  /** Which passwords the keychain holds. No screen is given the passwords themselves. */
  async savedPasswordKinds(id: string): Promise<PasswordKind[]> {
    const { passwords } = await this.unlock(id);
    return PASSWORD_KINDS.filter((kind) => kind in passwords);
  }

  /** The passwords that saving the draft would give it. */
  async passwordsOf({ id, openedAs, settings, passwords }: ConnectionDraft): Promise<Passwords> {
    const saved = id === undefined ? undefined : await this.turns.run(() => this.readUnchanged(id, openedAs));
    return mergePasswords(settings, passwords, saved?.passwords);
  }

  save(draft: ConnectionDraft, unlocking?: UnlockOptions): Promise<Connection> {
    return this.saves.run(draft, () => this.saveDraft(draft, unlocking));
  }

  duplicate(id: string): Promise<Connection> {
    return this.turns.run(async () => {
      const { connection, passwords } = await this.store.read(id);
      const takenNames = (await this.store.records.list()).records.map(({ name }) => name);
      return this.add({ ...connection, name: nameForCopy(connection.name, takenNames) }, passwords);
    });
  }

  /** Changes when the keychain hands this connection's passwords and keys out. */
  setSecretAccess(id: string, secretAccess: SecretAccess): Promise<Connection> {
    return this.turns.run(async () => {
      const before = await this.store.read(id);
      return this.replace(before, { ...before, connection: { ...before.connection, secretAccess } });
    });
  }

  remove(id: string): Promise<void> {
    return this.turns.run(async () => {
      const before = await this.store.read(id);
      await this.synced.share({ id, before }, () => this.erase(before));
      await this.updateKeyAccess();
    });
  }

  /** Follows what other devices have saved and deleted. A connection that fails does not hold up the others. */
  async receiveSynced(): Promise<void> {
    const receipts = (await this.synced.ids()).map((id) => this.turns.run(() => this.receive(id)));
    await Promise.allSettled(receipts);
    await Promise.all(receipts);
  }

  /** Tells when a connection is deleted, or changed so that its open sessions no longer match it. */
  onOutdated(listener: (id: string) => void): void {
    this.outdatedListeners.push(listener);
  }

  private async saveDraft(draft: ConnectionDraft, unlocking?: UnlockOptions): Promise<Connection> {
    const settings = checkSettings(draft.settings);
    if (settings.keychainScope === 'synced' && !this.canSync) {
      throw new StagedError('validate', 'unsupported', 'This phone has no synced keychain.');
    }
    for (const { role, keyRef } of hopsOf(settings)) {
      const passphrase = draft.passphrases?.[role];
      if (keyRef && passphrase) await this.needs.sshKeys.rememberPassphrase(keyRef, passphrase, unlocking);
    }

    return this.turns.run(async () => {
      if (draft.id === undefined) return this.add(settings, mergePasswords(settings, draft.passwords));

      const before = await this.readUnchanged(draft.id, draft.openedAs);
      const { id, secretAccess, createdAt } = before.connection;
      const passwords = mergePasswords(settings, draft.passwords, before.passwords);
      const connection = { ...settings, id, secretAccess, createdAt, editId: this.newEditId(settings) };
      const after = { connection, passwords };
      await this.synced.share({ id, before, after }, () => this.store.write(before, after));
      return this.tidyAfterChange(before, after);
    });
  }

  /** Passwords that arrived since the editor opened may be for another host than the one that it shows. */
  private async readUnchanged(id: string, openedAs?: Connection): Promise<UnlockedConnection> {
    const saved = await this.store.read(id);
    if (!openedAs || openedAs.editId === saved.connection.editId) return saved;
    throw new StagedError('validate', 'conflict', 'This connection was changed on another device meanwhile.', {
      hint: 'Close the editor and open it again to see that change.',
    });
  }

  private async add(settings: ConnectionSettings, passwords: Passwords): Promise<Connection> {
    const createdAt = this.needs.now().toISOString();
    const id = this.needs.newId();
    const editId = this.newEditId(settings);
    const connection: Connection = { ...settings, id, secretAccess: 'whenUnlocked', createdAt, editId };
    const added = { connection, passwords };
    await this.synced.share({ id, after: added }, () => this.store.write(undefined, added));
    return connection;
  }

  private newEditId({ keychainScope }: ConnectionSettings): string | undefined {
    return keychainScope === 'synced' ? this.needs.newId() : undefined;
  }

  private async receive(id: string): Promise<void> {
    const own = await this.store.records.find(id);
    const news = await this.synced.collect(id, own);
    if (news === 'nothingNew') return;
    if (news === 'withdrawn') {
      await this.erase(await this.store.read(id));
      await this.updateKeyAccess();
      return;
    }
    await (own ? this.replace(await this.store.read(id), news) : this.store.write(undefined, news));
  }

  private async replace(before: UnlockedConnection, after: UnlockedConnection): Promise<Connection> {
    await this.store.write(before, after);
    return this.tidyAfterChange(before, after);
  }

  private async tidyAfterChange(before: UnlockedConnection, after: UnlockedConnection): Promise<Connection> {
    if (!signInAlike(before, after)) this.announceOutdated(after.connection.id);
    await this.updateKeyAccess();
    return after.connection;
  }

  /** A key serves many connections, and is readable on a locked phone only while one of them has to be. */
  private async updateKeyAccess(): Promise<void> {
    const { records } = await this.store.records.list();
    const inBackground = records.filter(({ secretAccess }) => secretAccess === 'afterFirstUnlock');
    await this.needs.sshKeys.setBackgroundKeys(inBackground.flatMap(keyIdsOf));
  }

  private async erase(before: UnlockedConnection): Promise<void> {
    await this.store.erase(before);
    this.announceOutdated(before.connection.id);
  }

  private announceOutdated(id: string): void {
    for (const listener of this.outdatedListeners) listener(id);
  }
}

function signInAlike(first: UnlockedConnection, second: UnlockedConnection): boolean {
  return (
    arePasswordsAlike(first.passwords, second.passwords) && haveSameDestination(first.connection, second.connection)
  );
}
