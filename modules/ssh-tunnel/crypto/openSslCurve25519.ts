import { abytes, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { writePem } from '../keys/formats/pem';
import { plainBytes } from './plainBytes';
import type { SshCrypto } from './sshCrypto';

const KEY_LENGTH = 32;

/** RFC 8410 sections 4 and 7: in DER, a key is a fixed header followed by its bytes. */
const DER_HEADERS = {
  x25519: { 'PUBLIC KEY': '302a300506032b656e032100', 'PRIVATE KEY': '302e020100300506032b656e04220420' },
  ed25519: { 'PUBLIC KEY': '302a300506032b6570032100', 'PRIVATE KEY': '302e020100300506032b657004220420' },
};

type Curve = keyof typeof DER_HEADERS;

export interface KeyObject {
  export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

export interface Curve25519Library<PrivateKey, PublicKey extends KeyObject> {
  createPrivateKey(pem: string): PrivateKey;
  createPublicKey(key: string | NoInfer<PrivateKey>): PublicKey;
  diffieHellman(keys: NoInfer<{ privateKey: PrivateKey; publicKey: PublicKey }>): unknown;
  sign(hash: null, data: Uint8Array, key: NoInfer<PrivateKey>): Uint8Array;
  verify(hash: null, data: Uint8Array, key: NoInfer<PublicKey>, signature: Uint8Array): boolean;
}

function toPem(curve: Curve, label: 'PUBLIC KEY' | 'PRIVATE KEY', bytes: Uint8Array): string {
  return writePem(label, concatBytes(hexToBytes(DER_HEADERS[curve][label]), abytes(bytes, KEY_LENGTH)));
}

export function openSslCurve25519<PrivateKey, PublicKey extends KeyObject>(
  library: Curve25519Library<PrivateKey, PublicKey>,
): Pick<SshCrypto, 'x25519' | 'ed25519'> {
  const privateKeyOf = (curve: Curve, secret: Uint8Array) =>
    library.createPrivateKey(toPem(curve, 'PRIVATE KEY', secret));
  const publicKeyOf = (curve: Curve, point: Uint8Array) => library.createPublicKey(toPem(curve, 'PUBLIC KEY', point));
  const pointOf = (key: PrivateKey) =>
    plainBytes(library.createPublicKey(key).export({ format: 'der', type: 'spki' })).subarray(-KEY_LENGTH);

  return {
    x25519(secret) {
      const privateKey = privateKeyOf('x25519', secret);
      return {
        publicKey: pointOf(privateKey),
        agree: (peerKey) =>
          plainBytes(library.diffieHellman({ privateKey, publicKey: publicKeyOf('x25519', peerKey) })),
      };
    },
    ed25519: {
      getPublicKey: (seed) => pointOf(privateKeyOf('ed25519', seed)),
      sign: (data, seed) => plainBytes(library.sign(null, data, privateKeyOf('ed25519', seed))),
      verify: (signature, data, point) => library.verify(null, data, publicKeyOf('ed25519', point), signature),
    },
  };
}
