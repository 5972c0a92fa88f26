import { concatBytes } from '@noble/hashes/utils.js';
import type { KeySource } from '../ciphers/suites';
import { SshWriter } from '../wire/sshWriter';
import type { KexMethod } from './methods';
import type { Direction } from './offer';

/** What one side put into a key exchange. */
export interface Contribution {
  version: Uint8Array;
  offer: Uint8Array;
  publicKey: Uint8Array;
}

export interface Transcript {
  client: Contribution;
  server: Contribution;
  hostKey: Uint8Array;
  secret: Uint8Array;
}

/** H of RFC 4253 section 8, which the server signs. */
export function hashTranscript(kex: KexMethod, { client, server, hostKey, secret }: Transcript): Uint8Array {
  const writer = new SshWriter()
    .string(client.version)
    .string(server.version)
    .string(client.offer)
    .string(server.offer)
    .string(hostKey)
    .string(client.publicKey)
    .string(server.publicKey)
    .mpint(secret);
  return kex.hash(writer.finish());
}

export interface KeyMaterial {
  secret: Uint8Array;
  exchangeHash: Uint8Array;
  sessionId: Uint8Array;
}

const LETTERS = {
  toServer: { iv: 'A', cipher: 'C', mac: 'E' },
  toClient: { iv: 'B', cipher: 'D', mac: 'F' },
};

/** RFC 4253 section 7.2. */
export function deriveKeys(kex: KexMethod, material: KeyMaterial, direction: Direction): KeySource {
  const start = () => new SshWriter().mpint(material.secret).raw(material.exchangeHash);
  return (purpose, size) => {
    const letter = LETTERS[direction][purpose].charCodeAt(0);
    let key = kex.hash(start().byte(letter).raw(material.sessionId).finish());
    while (key.length < size) key = concatBytes(key, kex.hash(start().raw(key).finish()));
    return key.subarray(0, size);
  };
}
