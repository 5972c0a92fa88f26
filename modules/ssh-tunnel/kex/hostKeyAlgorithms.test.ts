import { generateKeyPairSync } from 'node:crypto';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { nobleKeyDerivations } from '@dev/keys/nobleKeyDerivations';
import fc from 'fast-check';
import { createKeyFiles } from '../keys';
import { checkHostProof, type HostProof, hostKeyAlgorithmsFor } from './hostKeyAlgorithms';

describe.each([
  ['ssh-ed25519', 'ed25519', {}],
  ['ecdsa-sha2-nistp256', 'ec', { namedCurve: 'P-256' }],
  ['rsa-sha2-512', 'rsa', { modulusLength: 2048 }],
])('a proof by %s', (name, family, options) => {
  let proof: HostProof;

  beforeAll(async () => {
    const file = generateKeyPairSync(family, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
    const { signer } = await createKeyFiles(nodeCrypto, nobleKeyDerivations).read(file).unlock();
    const algorithm = hostKeyAlgorithmsFor([]).find((candidate) => candidate.name === name);
    const exchangeHash = new Uint8Array(32).fill(7);
    proof = { algorithm, exchangeHash, hostKey: signer.publicKey, signature: await signer.sign(exchangeHash, name) };
  });

  it('is accepted whole', async () => {
    await expect(checkHostProof(nodeCrypto, proof)).resolves.toBeUndefined();
  });

  it.each(['hostKey', 'signature', 'exchangeHash'])('is refused with any bit of its %s flipped', (part) =>
    fc.assert(
      fc.asyncProperty(fc.nat(proof[part].length - 1), fc.nat(7), async (index, bit) => {
        const damaged = { ...proof, [part]: proof[part].with(index, proof[part][index] ^ (1 << bit)) };
        await expect(checkHostProof(nodeCrypto, damaged)).rejects.toThrow('could not prove');
      }),
      { seed: 5656, numRuns: 40 },
    ),
  );
});
