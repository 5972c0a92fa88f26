import { findPrivateKeyBlock, writePem } from '@modules/ssh-tunnel/keys/formats/pem';
import { keyFiles, passphrase, publicKeyOf, sample, sampleNames } from '@test/support/sampleKeys';
import fc from 'fast-check';

fc.configureGlobal({ seed: 22, numRuns: 60 });

const REFUSALS = ['invalid', 'unsupported', 'tooLarge', 'damaged', 'wrongPassphrase'];
const pemNames = sampleNames.filter((name) => !name.includes('ppk'));

/** The public key that the text gives, or the code that it is refused with. */
async function outcomeOf(text: string, typed = passphrase): Promise<string> {
  try {
    return (await keyFiles.read(text).unlock(typed)).publicKey;
  } catch (error) {
    return error.code;
  }
}

it.each(sampleNames)('never reads %s as another key after an edit to its text', (name) => {
  const text = sample(name);
  return fc.assert(
    fc.asyncProperty(fc.nat(text.length), fc.nat(4), fc.string({ maxLength: 4 }), async (start, removed, added) => {
      const edited = text.slice(0, start) + added + text.slice(start + removed);
      expect([publicKeyOf(name), ...REFUSALS]).toContain(await outcomeOf(edited));
    }),
  );
});

it.each(pemNames)('never reads %s as another key after a bit is flipped', (name) => {
  const text = sample(name);
  const { bytes } = findPrivateKeyBlock(text);
  return fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), async (index, bit) => {
      const flipped = Buffer.from(bytes);
      flipped[index] ^= 1 << bit;
      const edited = text.replace(/(^[\w+/=]+\n)+/m, flipped.toString('base64'));
      expect([publicKeyOf(name), ...REFUSALS]).toContain(await outcomeOf(edited));
    }),
  );
});

it.each(sampleNames)('refuses %s when it is cut short', (name) => {
  const text = sample(name).trim();
  return fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
      expect(['damaged', 'invalid']).toContain(await outcomeOf(text.slice(0, length)));
    }),
  );
});

it.each(['OPENSSH ', 'ENCRYPTED ', 'RSA ', 'EC ', ''])('calls noise in a %sPRIVATE KEY block damaged', (kind) =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 500, size: 'max' }), async (noise) => {
      expect(await outcomeOf(writePem(`${kind}PRIVATE KEY`, noise))).toBe('damaged');
    }),
  ),
);

it.each(sampleNames.filter((name) => name.includes('encrypted')))('calls every other passphrase of %s wrong', (name) =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (typed) => {
      expect(await outcomeOf(sample(name), typed)).toBe('wrongPassphrase');
    }),
  ),
);
