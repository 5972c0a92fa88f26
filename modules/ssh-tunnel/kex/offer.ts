import { Msg, message } from '../wire/messages';
import { SshReader } from '../wire/sshReader';
import type { SshWriter } from '../wire/sshWriter';

export const COOKIE_SIZE = 16;

export type Direction = 'toServer' | 'toClient';

type Lists = Record<Direction, string[]>;

/** The algorithms of a KEXINIT message (RFC 4253 section 7.1). */
export interface Offer {
  kex: string[];
  hostKeys: string[];
  ciphers: Lists;
  macs: Lists;
  compression: Lists;
  /** Whether a packet for a guessed key exchange follows. */
  guesses: boolean;
}

export const namesOf = (algorithms: readonly { name: string }[]) => algorithms.map(({ name }) => name);

export const bothWays = (names: string[]): Lists => ({ toServer: names, toClient: names });

export function writeOffer(offer: Offer, cookie: Uint8Array): SshWriter {
  const writer = message(Msg.KEXINIT).raw(cookie).nameList(offer.kex).nameList(offer.hostKeys);
  const languages = bothWays([]);
  for (const lists of [offer.ciphers, offer.macs, offer.compression, languages]) {
    writer.nameList(lists.toServer).nameList(lists.toClient);
  }
  return writer.boolean(offer.guesses).uint32(0);
}

export function readOffer(payload: Uint8Array): Offer {
  const reader = new SshReader(payload);
  const readLists = (): Lists => ({ toServer: reader.nameList(), toClient: reader.nameList() });
  reader.raw(1 + COOKIE_SIZE);
  const algorithms = {
    kex: reader.nameList(),
    hostKeys: reader.nameList(),
    ciphers: readLists(),
    macs: readLists(),
    compression: readLists(),
  };
  readLists(); // languages
  return { ...algorithms, guesses: reader.boolean() };
}
