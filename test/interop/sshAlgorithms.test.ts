import { randomBytes } from 'node:crypto';
import { nobleCrypto } from '@dev/crypto/nobleCrypto';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { hopByPassword } from '@test/support/ssh/hops';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { type SshdOptions, setUpSshd } from './support/sshd';

const { create, open, carries } = setUpTunnels();
const startSshd = setUpSshd();

const CTR_SUITES = ['aes128-ctr', 'aes192-ctr', 'aes256-ctr'].flatMap((cipher) =>
  ['hmac-sha2-256', 'hmac-sha2-512'].flatMap((mac) => [
    [cipher, mac],
    [cipher, `${mac}-etm@openssh.com`],
  ]),
);

describe.each([
  ['OpenSSL', nodeCrypto],
  ['@noble', nobleCrypto],
])('a tunnel to OpenSSH, on %s', (_name, crypto) => {
  async function worksWith(options: SshdOptions): Promise<boolean> {
    const tunnel = create(crypto);
    await tunnel.open({ hops: [hopByPassword(await startSshd(options))] });
    return carries(tunnel, randomBytes(200_000));
  }

  it.each([
    'curve25519-sha256',
    'curve25519-sha256@libssh.org',
    'ecdh-sha2-nistp256',
    'ecdh-sha2-nistp384',
    'ecdh-sha2-nistp521',
    'diffie-hellman-group14-sha256',
    'diffie-hellman-group16-sha512',
  ])('exchanges keys by %s', async (kex) => {
    expect(await worksWith({ config: [`KexAlgorithms ${kex}`] })).toBe(true);
  });

  it.each([
    ['ssh-ed25519', '-t ed25519'],
    ['ecdsa-sha2-nistp256', '-t ecdsa -b 256'],
    ['ecdsa-sha2-nistp384', '-t ecdsa -b 384'],
    ['ecdsa-sha2-nistp521', '-t ecdsa -b 521'],
    ['rsa-sha2-256', '-t rsa -b 2048'],
    ['rsa-sha2-512', '-t rsa -b 2048'],
  ])('checks a host key by %s', async (algorithm, key) => {
    expect(await worksWith({ config: [`HostKeyAlgorithms ${algorithm}`], hostKeys: [key] })).toBe(true);
  });

  it.each(['aes128-gcm@openssh.com', 'aes256-gcm@openssh.com'])('needs no common MAC for %s', async (cipher) => {
    expect(await worksWith({ config: [`Ciphers ${cipher}`, 'MACs hmac-sha1'] })).toBe(true);
  });

  it.each(CTR_SUITES)('encrypts by %s with %s', async (cipher, mac) => {
    expect(await worksWith({ config: [`Ciphers ${cipher}`, `MACs ${mac}`] })).toBe(true);
  });
});

describe('a server with only unsafe algorithms', () => {
  it.each([
    ['diffie-hellman-group14-sha1', 'curve25519-sha256', { config: ['KexAlgorithms diffie-hellman-group14-sha1'] }],
    ['ssh-rsa', 'ssh-ed25519', { config: ['HostKeyAlgorithms ssh-rsa'], hostKeys: ['-t rsa -b 2048'] }],
    ['aes256-cbc', 'aes128-gcm@openssh.com', { config: ['Ciphers aes256-cbc'] }],
    ['hmac-sha1', 'hmac-sha2-256-etm@openssh.com', { config: ['Ciphers aes128-ctr', 'MACs hmac-sha1'] }],
  ])('is refused for %s, with what each side offers', async (theirs, ours, options) => {
    await expect(open(hopByPassword(await startSshd(options)))).rejects.toMatchObject({
      stage: 'hostKey',
      code: 'unsupported',
      message: expect.stringContaining(`It offers ${theirs}. Culvert offers ${ours}, `),
    });
  });
});
