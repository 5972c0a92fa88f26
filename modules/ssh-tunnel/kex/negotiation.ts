import { CIPHERS, MACS, type Suite } from '../ciphers/suites';
import { HopError } from '../errors';
import { printable } from '../wire/printable';
import type { HostKeyAlgorithm } from './hostKeyAlgorithms';
import { KEX_METHODS, type KexMethod } from './methods';
import { bothWays, type Direction, namesOf, type Offer } from './offer';

/** Names in the first offer's list of key exchanges that announce RFC 8308 and OpenSSH's strict key exchange. */
const CLIENT_MARKERS = ['ext-info-c', 'kex-strict-c-v00@openssh.com'];
const STRICT_SERVER = 'kex-strict-s-v00@openssh.com';
const SERVER_MARKERS = ['ext-info-s', STRICT_SERVER];

const COMPRESSION = [{ name: 'none' }];
const MAX_LIST_LENGTH = 1000;

export interface Agreement extends Record<Direction, Suite> {
  kex: KexMethod;
  hostKey: HostKeyAlgorithm;
  /** Means something only in the first exchange. */
  isStrict: boolean;
  /** The server's next packet is for a key exchange that was not chosen. */
  guessedWrong: boolean;
}

export function clientOffer(hostKeys: HostKeyAlgorithm[], isFirst: boolean): Offer {
  return {
    kex: [...namesOf(KEX_METHODS), ...(isFirst ? CLIENT_MARKERS : [])],
    hostKeys: namesOf(hostKeys),
    ciphers: bothWays(namesOf(CIPHERS)),
    macs: bothWays(namesOf(MACS)),
    compression: bothWays(namesOf(COMPRESSION)),
    guesses: false,
  };
}

function choose<Algorithm extends { name: string }>(kind: string, ours: readonly Algorithm[], theirs: string[]) {
  const chosen = ours.find(({ name }) => theirs.includes(name));
  if (chosen) return chosen;

  const names = theirs.filter((name) => !SERVER_MARKERS.includes(name));
  const offered = printable(names.join(', ')).slice(0, MAX_LIST_LENGTH) || 'nothing';
  throw new HopError(
    'unsupported',
    `has no ${kind} in common with Culvert. It offers ${offered}. Culvert offers ${namesOf(ours).join(', ')}.`,
    { hint: 'Ask its administrator to enable one that Culvert offers.' },
  );
}

function chooseSuite(server: Offer, direction: Direction): Suite {
  const cipher = choose('cipher', CIPHERS, server.ciphers[direction]);
  const mac = cipher.needsMac ? choose('MAC', MACS, server.macs[direction]) : undefined;
  choose('compression', COMPRESSION, server.compression[direction]);
  return { cipher, mac };
}

/** RFC 4253 section 7.1: of each kind, the first of ours that the server has too. */
export function negotiate(hostKeys: HostKeyAlgorithm[], server: Offer): Agreement {
  return {
    kex: choose('key exchange', KEX_METHODS, server.kex),
    hostKey: choose('host key type', hostKeys, server.hostKeys),
    toServer: chooseSuite(server, 'toServer'),
    toClient: chooseSuite(server, 'toClient'),
    isStrict: server.kex.includes(STRICT_SERVER),
    guessedWrong: server.guesses && (server.kex[0] !== KEX_METHODS[0].name || server.hostKeys[0] !== hostKeys[0].name),
  };
}
