import { checkKeyFileSize } from '@core/ports/keyFiles';
import type { SshCrypto } from '../crypto/sshCrypto';
import {
  certificateInstead,
  damaged,
  lookUp,
  notAKey,
  publicKeyInstead,
  unsupportedFormat,
  unsupportedType,
} from './errors';
import { readEncryptedPkcs8 } from './formats/encryptedPkcs8';
import { readOpenSsh } from './formats/openSsh';
import { findPrivateKeyBlock, type PemBlock } from './formats/pem';
import { readPkcs1 } from './formats/pkcs1';
import { readPkcs8 } from './formats/pkcs8';
import { readPutty } from './formats/putty';
import { findPuttyText } from './formats/puttyText';
import { readSec1 } from './formats/sec1';
import { readTraditionalPem } from './formats/traditionalPem';
import type { ParsedFile } from './privateKey';

const PEM_READERS: Record<string, (block: PemBlock, crypto: SshCrypto) => ParsedFile> = {
  'OPENSSH PRIVATE KEY': ({ bytes }, crypto) => readOpenSsh(bytes, crypto),
  'ENCRYPTED PRIVATE KEY': ({ bytes }, crypto) => readEncryptedPkcs8(bytes, crypto),
  'PRIVATE KEY': (block, crypto) => readTraditionalPem(block, (der) => readPkcs8(der, crypto)),
  'RSA PRIVATE KEY': (block) => readTraditionalPem(block, readPkcs1),
  'EC PRIVATE KEY': (block) => readTraditionalPem(block, readSec1),
  'DSA PRIVATE KEY': () => {
    throw unsupportedType('DSA');
  },
};

/** What people bring by mistake. The first that matches is told. */
const MISTAKES: [sign: RegExp, refuse: () => Error][] = [
  [/BEGIN SSH2 ENCRYPTED PRIVATE KEY/, () => unsupportedFormat('ssh.com')],
  [/BEGIN PGP /, () => unsupportedFormat('PGP')],
  [/SSH PRIVATE KEY FILE FORMAT 1/, () => unsupportedFormat('SSH-1')],
  [/PRIVATE KEY|Private-Lines:/, damaged],
  [/-cert-v01@openssh\.com|BEGIN CERTIFICATE/, certificateInstead],
  [/(ssh-|ecdsa-)\S{1,64}\s+AAAA|BEGIN (\w+ )?PUBLIC KEY/, publicKeyInstead],
];

/** Finds the private key in a file or a paste, whatever text is around it. */
export function findKey(text: string, crypto: SshCrypto): ParsedFile & { text: string } {
  checkKeyFileSize(text.length);

  const block = findPrivateKeyBlock(text);
  if (block) return { ...lookUp(PEM_READERS, block.label, unsupportedFormat)(block, crypto), text: block.text };

  const putty = findPuttyText(text);
  if (putty) return { ...readPutty(putty, crypto), text: putty.text };

  const [, refuse = notAKey] = MISTAKES.find(([sign]) => sign.test(text)) ?? [];
  throw refuse();
}
