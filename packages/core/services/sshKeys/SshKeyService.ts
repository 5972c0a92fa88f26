import { RepeatGuard } from '@core/async/RepeatGuard';
import { shareFile } from '@core/files/shareFile';
import { atStage, CulvertError, hasCode } from '@core/ports/errors';
import {
  checkKeyFileSize,
  type KeyFile,
  type PublicKeyInfo,
  type UnlockOptions,
  unlockCancelled,
} from '@core/ports/keyFiles';
import type { Ports } from '@core/ports/ports';
import type { SshSigner } from '@core/ports/sshSigner';
import type { Watched } from '@core/ports/watched';
import { compareNames } from '@core/values/compareNames';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { HoldsUnreadable, RecordList } from '../storage/RecordStore';
import { SshKeyStore } from './SshKeyStore';
import { authorizedKeysLine, type PassphraseAnswer, type PassphraseQuestion, type SshKey } from './sshKey';

export interface ImportOptions extends UnlockOptions {
  /** The key's comment or its type, if left out. */
  name?: string;
  /** If left out, it is asked when connecting. That takes a file that shows its public key. */
  passphrase?: string;
  remember?: boolean;
}

export interface SignerOptions extends UnlockOptions {
  /** Resolves with undefined when the user declines. Unattended work leaves it out. */
  askPassphrase?(question: PassphraseQuestion): Promise<PassphraseAnswer | undefined>;
}

/** A key file on its way to the user's other devices. */
export type CarriedKey = PublicKeyInfo & { name: string; text: string };

/** The key library. To remember a passphrase is to keep the unlocked key: the passphrase itself is never stored. */
export class SshKeyService {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: SshKeyStore;
  private readonly generations = new RepeatGuard<SshKey>();

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'secrets' | 'keyFiles' | 'chipKeys' | 'files' | 'newId' | 'now'>,
  ) {
    this.store = new SshKeyStore(ports);
    this.revision = this.store.revision;
    this.unreadable = this.store.unreadable;
  }

  /** Sorted by name. */
  async list(): Promise<RecordList<SshKey>> {
    const { records, unreadable } = await this.store.list();
    return { records: records.sort((first, second) => compareNames(first.name, second.name)), unreadable };
  }

  get(id: string): Promise<SshKey> {
    return this.store.get(id);
  }

  /** Tells what a text holds, or why it cannot be imported. It stores nothing. */
  inspect(text: string): KeyFile {
    return this.ports.keyFiles.read(text);
  }

  /** Lets the user pick a file, and inspects it. */
  async pickFile(): Promise<{ name: string; file: KeyFile } | undefined> {
    const picked = await this.ports.files.pick();
    if (!picked) return undefined;
    try {
      checkKeyFileSize(picked.size);
      // It follows a byte-order mark, which Notepad and PowerShell write.
      return { name: picked.name, file: this.inspect(legacyHookDecode(await picked.read())) };
    } finally {
      picked.discard();
    }
  }

  async importText(text: string, { name = '', passphrase, remember, ...options }: ImportOptions = {}): Promise<SshKey> {
    const file = this.inspect(text);
    const { publicInfo } = file;
    if (file.isEncrypted && !passphrase && publicInfo) {
      // Nothing shows that this file can be unlocked, so it never replaces a key that is here.
      const known = await this.store.findWhole(publicInfo);
      return known ?? this.store.add(publicInfo, name, { encrypted: file.text });
    }

    const { plainFile, comment, signer: _signer, ...info } = await file.unlock(passphrase, options);
    return this.store.add(info, name || comment, {
      plain: remember || !file.isEncrypted ? plainFile : undefined,
      encrypted: file.isEncrypted ? file.text : undefined,
    });
  }

  generate(name: string): Promise<SshKey> {
    return this.generations.run(['keyFile', name], async () => {
      const { plainFile } = await this.ports.keyFiles.generate();
      return this.importText(plainFile, { name });
    });
  }

  generateInChip(name: string): Promise<SshKey> {
    return this.generations.run(['secureChip', name], () => this.store.addChipKey(name));
  }

  /** Makes a key on the security key that is tapped next. */
  async enrol(name: string, signal?: AbortSignal): Promise<SshKey> {
    const { plainFile } = await this.ports.keyFiles.enrol(signal);
    return this.importText(plainFile, { name });
  }

  /** The signer for a connect attempt. Every failure has the stage `sshKey`. */
  async signer(id: string, options: SignerOptions = {}): Promise<SshSigner> {
    try {
      const { chipAlias } = await this.get(id);
      if (chipAlias) return await this.ports.chipKeys.signer(chipAlias);
      const { key, text } = await this.store.read(id);
      const file = this.inspect(text);
      return file.isEncrypted ? await this.askAndUnlock(key, file, options) : (await file.unlock()).signer;
    } catch (error) {
      throw atStage('sshKey', error);
    }
  }

  async rememberPassphrase(id: string, passphrase: string, options?: UnlockOptions): Promise<void> {
    const { text } = await this.store.read(id);
    const { plainFile } = await this.inspect(text).unlock(passphrase, options);
    await this.store.addPlain(id, plainFile);
  }

  forgetPassphrase(id: string): Promise<void> {
    return this.store.removePlain(id);
  }

  /** Makes these keys, and no others, readable while the phone is locked. */
  setBackgroundKeys(ids: readonly string[]): Promise<void> {
    return this.store.setBackgroundKeys(ids);
  }

  /** The key as it was imported, so with its passphrase still on. Undefined for a hardware key, or one that is gone. */
  async carry(id: string): Promise<CarriedKey | undefined> {
    const found = await this.store.findAsImported(id);
    if (found?.key.kind !== 'keyFile') return undefined;
    const { type, bits, publicKey, fingerprint, name } = found.key;
    return { type, bits, publicKey, fingerprint, name, text: found.text };
  }

  /** Takes in a key from another device, unless this one has it. */
  async adopt({ name, text, ...info }: CarriedKey): Promise<void> {
    if (await this.store.findWhole(info)) return;
    await this.store.add(info, name, this.inspect(text).isEncrypted ? { encrypted: text } : { plain: text });
  }

  async sharePublicKey(id: string): Promise<void> {
    const key = await this.get(id);
    await shareFile(this.ports.files, `${key.name}.pub`, 'text/plain', utf8ToBytes(`${authorizedKeysLine(key)}\n`));
  }

  rename(id: string, name: string): Promise<SshKey> {
    return this.store.rename(id, name);
  }

  remove(id: string): Promise<void> {
    return this.store.remove(id);
  }

  private async askAndUnlock(key: SshKey, file: KeyFile, options: SignerOptions): Promise<SshSigner> {
    const { askPassphrase, ...unlockOptions } = options;
    if (!askPassphrase) {
      throw new CulvertError('needsUser', `The key ${key.name} needs its passphrase.`, {
        hint: 'Connect in Culvert and enter it. To connect unasked, have Culvert remember it.',
      });
    }
    for (let wasWrong = false; ; wasWrong = true) {
      const answer = await askPassphrase({ keyName: key.name, wasWrong });
      if (!answer) throw unlockCancelled();
      try {
        const { signer, plainFile } = await file.unlock(answer.passphrase, unlockOptions);
        if (answer.remember) await this.store.addPlain(key.id, plainFile);
        return signer;
      } catch (error) {
        if (!hasCode(error, 'wrongPassphrase')) throw error;
      }
    }
  }
}
