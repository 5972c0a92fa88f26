import type { HashName, RsaJwk, SshCrypto } from './sshCrypto';

const NAME = 'RSASSA-PKCS1-v1_5';
const HASHES = { sha256: 'SHA-256', sha512: 'SHA-512' } as const;

type Usage = 'sign' | 'verify';
type Bytes = Uint8Array<ArrayBuffer>;

/** The part of WebCrypto that a browser, Node and quick-crypto share. Each has a key type of its own. */
export interface RsaSubtle<Key> {
  importKey(
    format: 'jwk',
    key: RsaJwk & { kty: 'RSA' },
    algorithm: { name: typeof NAME; hash: (typeof HASHES)[HashName] },
    extractable: boolean,
    usages: Usage[],
  ): Promise<Key>;
  sign(algorithm: { name: typeof NAME }, key: Key, data: Bytes): Promise<ArrayBuffer>;
  verify(algorithm: { name: typeof NAME }, key: Key, signature: Bytes, data: Bytes): Promise<boolean>;
}

export function subtleRsa<Key>(subtle: RsaSubtle<Key>): Pick<SshCrypto, 'signRsa' | 'verifyRsa'> {
  const importKey = (key: RsaJwk, hash: HashName, usage: Usage) =>
    subtle.importKey('jwk', { ...key, kty: 'RSA' }, { name: NAME, hash: HASHES[hash] }, false, [usage]);

  return {
    async signRsa(jwk, hash, data) {
      const key = await importKey(jwk, hash, 'sign');
      return new Uint8Array(await subtle.sign({ name: NAME }, key, new Uint8Array(data)));
    },
    async verifyRsa(jwk, hash, data, signature) {
      const key = await importKey(jwk, hash, 'verify');
      return subtle.verify({ name: NAME }, key, new Uint8Array(signature), new Uint8Array(data));
    },
  };
}
