import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { encryptedDemoKey } from '@dev/keys';
import { nobleKeyDerivations } from '@dev/keys/nobleKeyDerivations';
import { SoftwareNfcReader } from '@dev/standIns/SoftwareNfcReader';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';

/** Three keys as ssh-keygen, openssl and puttygen saved them, with low work factors. Named `key[.encrypted].format`. */
const FOLDER = path.join(__dirname, '../../dev/keys/samples');

export const { passphrase } = encryptedDemoKey;
export const keyFiles = createKeyFiles(nodeCrypto, nobleKeyDerivations, new SoftwareNfcReader());
export const sampleNames = readdirSync(FOLDER).filter((name) => !name.endsWith('.pub'));

export function sample(name: string): string {
  return readFileSync(path.join(FOLDER, name), 'utf8');
}

/** The public key of a sample in base64, as ssh-keygen wrote it. */
export function publicKeyOf(name: string): string {
  return sample(`${name.split('.')[0]}.pub`).split(' ')[1];
}
