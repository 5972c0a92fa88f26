import type { Ports } from '@core/ports/ports';
import type { SecretAccess, SecretId } from '@core/ports/secretStore';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import type { KeychainEntry } from './sshKey';

/** Some iOS releases refuse a keychain item over about 2 KB, and an RSA-4096 key takes over 3 KB. */
const PART_LENGTH = 2000;

/** Keeps a text of any length in the keychain, as numbered parts of its base64. */
export class SplitKeychain {
  constructor(private readonly ports: Pick<Ports, 'secrets' | 'newId'>) {}

  /** Names a new entry that fits the text, and writes nothing yet. */
  entryFor(text: string): KeychainEntry {
    return { id: this.ports.newId(), parts: Math.ceil(encode(text).length / PART_LENGTH) };
  }

  async write(entry: KeychainEntry, text: string, access: SecretAccess): Promise<void> {
    const encoded = encode(text);
    for (const [index, item] of itemsOf(entry).entries()) {
      await this.ports.secrets.set(item, encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH), access);
    }
  }

  /** Undefined when the keychain has lost it, as on a phone restored from a backup, or a part is damaged. */
  async read(entry: KeychainEntry): Promise<string | undefined> {
    const parts = await Promise.all(itemsOf(entry).map((item) => this.ports.secrets.get(item)));
    return parts.every(Boolean) ? decode(parts.join('')) : undefined;
  }

  async remove(entry: KeychainEntry): Promise<void> {
    for (const item of itemsOf(entry)) await this.ports.secrets.delete(item);
  }

  /** For an entry whose number of parts is lost. The first part goes last, so a second try finds the rest. */
  async removeById(id: string): Promise<void> {
    let parts = 0;
    while ((await this.ports.secrets.get(itemOf(id, parts))) !== null) parts++;
    for (const item of itemsOf({ id, parts }).reverse()) await this.ports.secrets.delete(item);
  }
}

function encode(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}

function decode(encoded: string): string | undefined {
  try {
    return utf8toString(fromBase64(encoded));
  } catch {
    return undefined;
  }
}

function itemsOf({ id, parts }: KeychainEntry): SecretId[] {
  return Array.from({ length: parts }, (_, index) => itemOf(id, index));
}

function itemOf(id: string, part: number): SecretId {
  return { ownerId: `${id}-${part}`, kind: 'sshKey', scope: 'local' };
}
