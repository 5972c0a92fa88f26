const NAMES: Record<string, string> = {
  '1.2.840.10040.4.1': 'DSA',
  '1.2.840.113549.1.1.10': 'RSA-PSS',
  '1.3.101.110': 'X25519',
  '1.3.101.111': 'X448',
  '1.3.101.113': 'Ed448',
  '1.3.132.0.10': 'secp256k1',
  '1.3.132.0.33': 'P-224',
  '1.2.840.113549.1.5.3': 'PBE-MD5-DES',
  '1.2.840.113549.1.12.1.3': 'PBE-SHA1-3DES',
};

/** For the message that refuses an algorithm. */
export function nameOfOid(oid: string): string {
  return NAMES[oid] ?? `OID ${oid}`;
}
