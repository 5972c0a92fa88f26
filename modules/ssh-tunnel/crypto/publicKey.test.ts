import { CulvertError } from '@core/ports/errors';
import fc from 'fast-check';
import { ECDSA_CURVES, encodePublicKey, parsePublicKey } from './publicKey';

fc.configureGlobal({ seed: 8709, numRuns: 500 });

const number = fc.uint8Array({ minLength: 1 }).filter((bytes) => bytes[0] !== 0);
const keys = fc.oneof(
  fc.record({ type: fc.constantFrom('ssh-ed25519', ...Object.keys(ECDSA_CURVES)), point: fc.uint8Array() }),
  fc.record({ type: fc.constant('ssh-rsa'), exponent: number, modulus: number }),
);

it('reads back every key that it writes', () => {
  fc.assert(fc.property(keys, (key) => expect(parsePublicKey(encodePublicKey(key))).toEqual(key)));
});

it('refuses a key that is cut short anywhere', () => {
  fc.assert(
    fc.property(keys.map(encodePublicKey), fc.nat(), (blob, length) => {
      expect(() => parsePublicKey(blob.subarray(0, length % blob.length))).toThrow(CulvertError);
    }),
  );
});
