import { type KeyFile, type KeyFiles, SECURITY_KEY_TYPE, type UnlockedKey } from '@core/ports/keyFiles';
import type { NfcReader } from '@core/ports/nfcReader';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { equalBytes } from '@noble/curves/utils.js';
import { encodePublicKey } from '../crypto/publicKey';
import type { SshCrypto } from '../crypto/sshCrypto';
import type { KeyDerivations } from './encryption/derivation';
import { damaged, explain } from './errors';
import { findKey } from './findKey';
import { writeOpenSsh } from './formats/openSsh';
import { createSecurityKeySigner, enrolSecurityKey } from './hardware/securityKey';
import { describePublicKey, ed25519Key, type FileKey } from './privateKey';
import { createSigner } from './signer';

export type { KeyDerivations };

const ED25519_SEED_LENGTH = 32;

export function createKeyFiles(crypto: SshCrypto, derivations: KeyDerivations, nfc: NfcReader): KeyFiles {
  function unlocked(key: FileKey, comment = ''): UnlockedKey {
    const signer = key.type === SECURITY_KEY_TYPE ? createSecurityKeySigner(key, nfc) : createSigner(key, crypto);
    return { ...describePublicKey(key), comment, plainFile: writeOpenSsh(key), signer };
  }

  function read(wholeText: string): KeyFile {
    const { text, isEncrypted, publicKey, open } = findKey(wholeText, crypto);
    return {
      text,
      isEncrypted,
      publicInfo: publicKey && describePublicKey(publicKey),
      async unlock(typed = '', options = {}) {
        const passphrase = utf8fromStringLoose(typed);
        const { key, comment } = await open({ ...options, passphrase, derivations }).catch(explain);
        if (publicKey && !equalBytes(encodePublicKey(publicKey), encodePublicKey(key))) throw damaged();
        return unlocked(key, comment);
      },
    };
  }

  return {
    read(text) {
      try {
        return read(text);
      } catch (error) {
        return explain(error);
      }
    },
    generate: async () => unlocked(ed25519Key(crypto.randomBytes(ED25519_SEED_LENGTH), crypto)),
    enrol: async (signal) => unlocked(await enrolSecurityKey(nfc, crypto, signal)),
  };
}
