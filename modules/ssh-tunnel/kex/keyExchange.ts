import { equalBytes } from '@noble/ciphers/utils.js';
import type { PacketCipher } from '../ciphers/packetCipher';
import { createCipher } from '../ciphers/suites';
import type { KeyShare, SshCrypto } from '../crypto/sshCrypto';
import { HopError } from '../errors';
import { Msg, message } from '../wire/messages';
import { MalformedError, type SshReader } from '../wire/sshReader';
import type { SshWriter } from '../wire/sshWriter';
import { checkHostProof, type HostKeyAlgorithm } from './hostKeyAlgorithms';
import type { Agreement } from './negotiation';
import type { Direction } from './offer';
import { type Contribution, deriveKeys, hashTranscript } from './sessionKeys';

/** What the first key exchange settles for the life of the connection. */
export interface Identity {
  sessionId: Uint8Array;
  hostKey: Uint8Array;
  algorithm: HostKeyAlgorithm;
}

export interface ExchangeSetting {
  agreement: Agreement;
  client: Omit<Contribution, 'publicKey'>;
  server: Omit<Contribution, 'publicKey'>;
  /** Absent in the first exchange. */
  identity?: Identity;
  /** Sends our share, and gives the body of the server's reply. */
  ask(request: SshWriter): Promise<SshReader>;
}

export type NewKeys = Record<Direction, PacketCipher> & { identity: Identity };

function agree(share: KeyShare, serverKey: Uint8Array): Uint8Array {
  try {
    return share.agree(serverKey);
  } catch (error) {
    throw new MalformedError('its half of the key exchange is not valid', error);
  }
}

/** RFC 4253 section 8. It shows that the server holds its host key, not that the key is to be trusted. */
export async function exchangeKeys(crypto: SshCrypto, setting: ExchangeSetting): Promise<NewKeys> {
  const { kex, hostKey: algorithm } = setting.agreement;
  const share = kex.createShare(crypto);
  const reply = await setting.ask(message(Msg.KEXDH_INIT).string(share.publicKey));

  const hostKey = reply.string();
  const client = { ...setting.client, publicKey: share.publicKey };
  const server = { ...setting.server, publicKey: reply.string() };
  const secret = agree(share, server.publicKey);
  const exchangeHash = hashTranscript(kex, { client, server, hostKey, secret });
  await checkHostProof(crypto, { algorithm, hostKey, exchangeHash, signature: reply.string() });

  const identity = setting.identity ?? { sessionId: exchangeHash, hostKey, algorithm };
  if (!equalBytes(identity.hostKey, hostKey)) {
    throw new HopError('hostKeyChanged', 'showed another host key in mid-session.', {
      hint: 'Connect again to see the new key.',
    });
  }

  const material = { secret, exchangeHash, sessionId: identity.sessionId };
  const cipherFor = (direction: Direction) =>
    createCipher(crypto, setting.agreement[direction], deriveKeys(kex, material, direction));
  return { identity, toServer: cipherFor('toServer'), toClient: cipherFor('toClient') };
}
