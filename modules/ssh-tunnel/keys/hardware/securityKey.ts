import { CulvertError } from '@core/ports/errors';
import { SECURITY_KEY_TYPE } from '@core/ports/keyFiles';
import type { NfcReader } from '@core/ports/nfcReader';
import type { SshSigner } from '@core/ports/sshSigner';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { encodePublicKey, readSecurityPublicKey, type SecurityPublicKey } from '../../crypto/publicKey';
import type { SshCrypto } from '../../crypto/sshCrypto';
import type { SshReader } from '../../wire/sshReader';
import { SshWriter } from '../../wire/sshWriter';
import { authenticate, register } from './u2f';

// PROTOCOL.u2f in OpenSSH's source describes these keys and their signatures.

const APPLICATION = utf8ToBytes('ssh:');
const CHALLENGE_LENGTH = 32;
const MAX_U2F_HANDLE_LENGTH = 255;
const Flag = { USER_PRESENCE_REQUIRED: 0x01, USER_VERIFICATION_REQUIRED: 0x04 };

/** The private half stays on the token, which finds it by the handle. */
export type SecurityKey = SecurityPublicKey & { keyHandle: Uint8Array };

export async function enrolSecurityKey(nfc: NfcReader, crypto: SshCrypto, signal?: AbortSignal): Promise<SecurityKey> {
  const challenge = crypto.randomBytes(CHALLENGE_LENGTH);
  const registration = await nfc.withCard((transceive) => register(transceive, APPLICATION, challenge), signal);
  return { type: SECURITY_KEY_TYPE, application: APPLICATION, ...registration };
}

/** Each signature waits for one tap. */
export function createSecurityKeySigner(key: SecurityKey, nfc: NfcReader): SshSigner {
  return {
    publicKey: encodePublicKey(key),
    algorithms: [key.type],
    async sign(data, _algorithm, signal) {
      const answer = await nfc.withCard((transceive) => authenticate(transceive, key, data), signal);
      return new SshWriter().text(key.type).string(answer.signature).byte(answer.flags).uint32(answer.counter).finish();
    },
  };
}

/** Reads what follows the type in a private key file. */
export function readSecurityKey(reader: SshReader): SecurityKey {
  const publicKey = readSecurityPublicKey(reader);
  const [flags, keyHandle, _reserved] = [reader.byte(), reader.string(), reader.string()];
  if (flags & Flag.USER_VERIFICATION_REQUIRED || keyHandle.length > MAX_U2F_HANDLE_LENGTH) throw needsFido2();
  return { ...publicKey, keyHandle };
}

export function writeSecurityKey(key: SecurityKey): Uint8Array {
  const writer = new SshWriter().raw(encodePublicKey(key));
  return writer.byte(Flag.USER_PRESENCE_REQUIRED).string(key.keyHandle).text('').finish();
}

export function needsFido2(): CulvertError {
  return new CulvertError('unsupported', 'This key needs FIDO2 or a PIN, and Culvert speaks only U2F.', {
    hint: 'Enrol the security key in Culvert, or make a key with “ssh-keygen -t ecdsa-sk” and no “verify-required”.',
  });
}
