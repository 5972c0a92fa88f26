import { generateKeyPairSync } from 'node:crypto';
import { keyFiles, passphrase, publicKeyOf, sample, sampleNames } from '@test/support/sampleKeys';
import { findPrivateKeyBlock, writePem } from './formats/pem';

const encryptedNames = sampleNames.filter((name) => name.includes('encrypted'));

const unlock = async (text: string, typed = passphrase) => keyFiles.read(text).unlock(typed);

function keyOfType(type: string, options = {}): string {
  return generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
}

describe.each(sampleNames)('%s', (name) => {
  it.each([
    ['as it was saved', (text) => text],
    ['with Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['with blank space around each line', (text) => text.replaceAll('\n', ' \t\n\u00a0 ')],
    ['with blank lines', (text) => text.replaceAll('\n', '\n\n')],
    ['with its lines joined into one', (text) => text.replaceAll('\n', ' ')],
    ['inside a message', (text) => `Here is the key:\n${text}\nRegards`],
  ])('reads %s', async (_, change) => {
    expect((await unlock(change(sample(name)))).publicKey).toBe(publicKeyOf(name));
  });

  it('says whether it needs a passphrase', () => {
    expect(keyFiles.read(sample(name)).isEncrypted).toBe(name.includes('encrypted'));
  });

  it('keeps nothing of the text around the key', () => {
    expect(keyFiles.read(`Before\n${sample(name)}After`).text).toBe(sample(name).trim());
  });

  it('gives a plain file of the same key', async () => {
    const { plainFile } = await unlock(sample(name));
    expect((await unlock(plainFile, '')).publicKey).toBe(publicKeyOf(name));
  });
});

describe('refusing', () => {
  it.each(
    encryptedNames.flatMap((name) => [
      [name, 'wrong'],
      [name, ''],
    ]),
  )('tells that %s does not open with "%s"', async (name, typed) => {
    await expect(unlock(sample(name), typed)).rejects.toMatchObject({ code: 'wrongPassphrase' });
  });

  it.each([
    ['an OpenSSH public key', sample('ed25519.pub'), 'This is a public key, not a private key.'],
    ['a PuTTY public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA', 'This is a public key, not a private key.'],
    ['a PEM public key', '-----BEGIN PUBLIC KEY-----\nAAAA', 'This is a public key, not a private key.'],
    ['an SSH certificate', sample('ed25519-cert.pub'), 'This is a certificate, not a private key.'],
    ['an X.509 certificate', '-----BEGIN CERTIFICATE-----\nAAAA', 'This is a certificate, not a private key.'],
    ['a PGP key', '-----BEGIN PGP PRIVATE KEY BLOCK-----', 'Keys in the PGP format are not supported.'],
    ['a later PuTTY version', sample('ed25519.ppk3').replace('File-3', 'File-4'), 'the PuTTY 4 format'],
    ['an empty file', '', 'This is not a private key.'],
    ['some other text', 'Host bastion\n  User ops', 'This is not a private key.'],
    ['a key without its first line', sample('ed25519.openssh').slice(20), 'This key is damaged or incomplete.'],
    ['a key without its last line', sample('ed25519.openssh').slice(0, -20), 'This key is damaged or incomplete.'],
    ['a text over 64 KB', sample('ed25519.openssh').padEnd(65_537), 'This is too large to be a private key.'],
  ])('names %s', (_, text, message) => {
    expect(() => keyFiles.read(text)).toThrow(message);
  });

  it.each([
    ['DSA', 'dsa', { modulusLength: 1024 }],
    ['Ed448', 'ed448', {}],
    ['ECDSA secp256k1', 'ec', { namedCurve: 'secp256k1' }],
    ['RSA 512', 'rsa', { modulusLength: 512 }],
  ])('names the unsupported type %s', (name, type, options) => {
    expect(() => keyFiles.read(keyOfType(type, options))).toThrow(`Keys of the type ${name} are not supported.`);
  });

  it('tells an altered PuTTY file from a wrong passphrase', async () => {
    const altered = sample('ed25519.encrypted.ppk3').replace('Comment: sample', 'Comment: other');
    await expect(unlock(altered)).rejects.toMatchObject({ code: 'damaged' });
  });

  it.each([
    ['Argon2-Memory', '256 MB of memory'],
    ['Argon2-Passes', '4 GB of memory over all passes'],
    ['Argon2-Parallelism', 'a parallelism of 64'],
  ])('refuses an absurd %s before asking for the passphrase', (field, limit) => {
    const text = sample('ed25519.encrypted.ppk3').replace(`${field}: `, `${field}: 999999`);
    expect(() => keyFiles.read(text)).toThrow(`The limit is ${limit}.`);
  });

  it('refuses absurd bcrypt rounds before asking for the passphrase', () => {
    const { label, bytes } = findPrivateKeyBlock(sample('ed25519.encrypted.openssh'));
    const highestByteOfRounds = 63;
    bytes[highestByteOfRounds] = 0x7f;
    expect(() => keyFiles.read(writePem(label, bytes))).toThrow('The limit is 1,024 rounds.');
  });
});

it.each([
  ['a JSON secret', (text) => JSON.stringify({ key: text })],
  ['a quoted mail', (text) => text.replace(/^/gm, '> ')],
])('reads a key that was copied from %s', async (_, wrap) => {
  const { plainFile, fingerprint } = await keyFiles.generate();
  expect((await keyFiles.read(wrap(plainFile)).unlock()).fingerprint).toBe(fingerprint);
});

it('never signs with SHA-1', async () => {
  const { signer } = await unlock(sample('rsa.openssh'));
  await expect(signer.sign(Uint8Array.of(1), 'ssh-rsa')).rejects.toThrow('cannot sign as ssh-rsa');
});

it('generates a different key each time', async () => {
  const [first, second] = [await keyFiles.generate(), await keyFiles.generate()];
  expect(first.publicKey).not.toBe(second.publicKey);
});
