import type { SshCrypto } from '../../crypto/sshCrypto';
import { lookUp, unsupportedType } from '../errors';
import { ed25519Key, type PrivateKey } from '../privateKey';
import { Der } from './der';
import { nameOfOid } from './oidNames';
import { readPkcs1 } from './pkcs1';
import { readSec1 } from './sec1';

const READERS: Record<string, (key: Der, parameters: Der | undefined, crypto: SshCrypto) => PrivateKey> = {
  '1.2.840.113549.1.1.1': readPkcs1,
  '1.2.840.10045.2.1': readSec1,
  '1.3.101.112': (key, _parameters, crypto) => ed25519Key(key.octets(), crypto), // RFC 8410 section 7
};

/** RFC 5958 section 2. */
export function readPkcs8(der: Der, crypto: SshCrypto): PrivateKey {
  const [_version, algorithm, key] = der.items();
  const [algorithmId, parameters] = algorithm.items();
  const read = lookUp(READERS, algorithmId.oid(), (oid) => unsupportedType(nameOfOid(oid)));
  return read(Der.parse(key.octets()), parameters, crypto);
}
