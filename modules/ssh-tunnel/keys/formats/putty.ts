import { fromHex } from '@exodus/bytes/hex.js';
import { equalBytes } from '@noble/curves/utils.js';
import type { PublicKey } from '../../crypto/publicKey';
import type { SshCrypto } from '../../crypto/sshCrypto';
import { SshReader } from '../../wire/sshReader';
import { SshWriter } from '../../wire/sshWriter';
import { checkSizes } from '../encryption/ciphers';
import { damaged, refusalOf, unsupportedEncryption, wrongPassphrase } from '../errors';
import { ecdsaKey, ed25519Key, type ParsedFile, type PrivateKey, rsaKey } from '../privateKey';
import { PUTTY_CIPHER, readPuttyDerivation } from './puttySecrets';
import type { PuttyText } from './puttyText';
import { readPublicKey } from './readPublicKey';

const UNREADABLE_CHARACTER = '\uFFFD';

/** Appendix C of PuTTY's manual. */
export function readPutty(file: PuttyText, crypto: SshCrypto): ParsedFile {
  const encryption = file.field('Encryption');
  const isEncrypted = encryption !== 'none';
  if (isEncrypted && encryption !== 'aes256-cbc') throw refusalOf(encryption, unsupportedEncryption);
  const deriveSecrets = readPuttyDerivation(file, isEncrypted);
  const publicKey = readPublicKey(file.block('Public-Lines'));
  const stored = file.block('Private-Lines');
  if (isEncrypted) checkSizes(PUTTY_CIPHER, stored);

  return {
    isEncrypted,
    publicKey,
    async open(unlocking) {
      const { cipher, mac } = await deriveSecrets(unlocking);
      const plain = cipher ? PUTTY_CIPHER.decrypt(cipher.key, cipher.iv, stored) : stored;
      // Noise all but never starts with a length that fits. That tells a wrong passphrase from damage; the MAC cannot.
      if (cipher && new SshReader(plain).uint32() > plain.length) throw wrongPassphrase();
      checkMac(file, plain, mac);
      return { key: readKey(publicKey, new SshReader(plain), crypto), comment: file.field('Comment') };
    },
  };
}

function checkMac(file: PuttyText, plain: Uint8Array, mac: (data: Uint8Array) => Uint8Array): void {
  // The MAC covers the comment, whose bytes are lost if Windows wrote it in a code page. Such a file is left to the
  // check that every key gets: that its private half gives its public half.
  if (file.field('Comment').includes(UNREADABLE_CHARACTER)) return;

  const matchesWith = (comment: string) => {
    const covered = new SshWriter().text(file.field(`PuTTY-User-Key-File-${file.version}`));
    covered.text(file.field('Encryption')).text(comment).string(file.block('Public-Lines')).string(plain);
    return equalBytes(mac(covered.finish()), fromHex(file.field('Private-MAC')));
  };
  // Blank space after the comment may be part of it, or have come with a paste.
  if (![file.field('Comment'), file.rawField('Comment')].some(matchesWith)) throw damaged();
}

function readKey(publicKey: PublicKey, reader: SshReader, crypto: SshCrypto): PrivateKey {
  if (publicKey.type === 'ssh-rsa') {
    const [privateExponent, prime1, prime2] = [reader.mpint(), reader.mpint(), reader.mpint()];
    return rsaKey({ ...publicKey, privateExponent, prime1, prime2, coefficient: reader.mpint() });
  }
  if (publicKey.type !== 'ssh-ed25519') return ecdsaKey(publicKey.type, reader.mpint());

  // To PuTTY the seed is a little-endian number, and some releases leave out its last bytes when they are zero.
  const seed = new Uint8Array(publicKey.point.length);
  seed.set(reader.string());
  return ed25519Key(seed, crypto);
}
