import { authorizedKeysLine } from '@core/services/sshKeys/sshKey';
import { keyFiles, passphrase } from '@test/support/sampleKeys';
import { setUpKeyTools } from './support/keyTools';

const { run, library, importKey, signsIn } = setUpKeyTools();

describe('keys from ssh-keygen', () => {
  const TYPES = ['-t ed25519', '-t ecdsa -b 256', '-t ecdsa -b 384', '-t ecdsa -b 521', '-t rsa -b 3072'];
  const PEM_TYPES = ['-t ecdsa -b 256', '-t ecdsa -b 384', '-t ecdsa -b 521', '-t rsa -b 2048'];
  const FORMATS = [...TYPES, ...PEM_TYPES.flatMap((type) => [`${type} -m PEM`, `${type} -m PKCS8`])];
  const CIPHERS = [
    ...['128', '192', '256'].flatMap((bits) => [`aes${bits}-ctr`, `aes${bits}-cbc`]),
    'aes128-gcm@openssh.com',
    'aes256-gcm@openssh.com',
    'chacha20-poly1305@openssh.com',
    '3des-cbc',
  ];

  it.each(FORMATS)('signs in with %s', async (options) => {
    run(`ssh-keygen -f key -N '' ${options}`);
    expect(await signsIn(await importKey(), run('cat key.pub'))).toBe(true);
  });

  it.each([...FORMATS, '-t ed25519 -a 100', ...CIPHERS.map((cipher) => `-t ed25519 -a 2 -Z ${cipher}`)])(
    'signs in with %s and a passphrase',
    async (options) => {
      run(`ssh-keygen -f key -N "$(cat secret)" ${options}`);
      expect(await signsIn(await importKey(passphrase), run('cat key.pub'))).toBe(true);
    },
  );

  it('takes a passphrase outside ASCII', async () => {
    run(`ssh-keygen -f key -t ed25519 -a 2 -N 'Füße 東京'`);
    expect(await signsIn(await importKey('Füße 東京'), run('cat key.pub'))).toBe(true);
  });

  it.each(['rsa-sha2-256', 'rsa-sha2-512'])('signs in to a server that takes only %s', async (algorithm) => {
    run(`ssh-keygen -f key -N '' -t rsa -b 2048`);
    expect(await signsIn(await importKey(), run('cat key.pub'), [`PubkeyAcceptedAlgorithms ${algorithm}`])).toBe(true);
  });

  it.each(TYPES)('shows the size and fingerprint that ssh-keygen does for %s', async (options) => {
    run(`ssh-keygen -f key -N '' ${options}`);
    const { bits, fingerprint } = await importKey();
    expect(run('ssh-keygen -l -f key.pub')).toContain(`${bits} ${fingerprint} `);
  });

  it.each(TYPES)('keeps %s as a file that ssh-keygen reads', async (options) => {
    run(`ssh-keygen -f key -N '' -C '' ${options}`);
    const { plainFile } = await keyFiles.read(run('cat key')).unlock();
    expect(run('cat > key && ssh-keygen -y -f key', plainFile).trim()).toBe(run('cat key.pub').trim());
  });
});

describe('keys from openssl', () => {
  const RSA = 'genpkey -algorithm RSA';
  const ECDSA = 'genpkey -algorithm EC -pkeyopt ec_paramgen_curve:P-384';
  const ED25519 = 'genpkey -algorithm ED25519';

  const authorizedKey = () => run('ssh-keygen -y -f plain');

  it.each([
    RSA,
    ECDSA,
    'genrsa -traditional 4096',
    'ecparam -genkey -name prime256v1',
    'ecparam -genkey -name prime256v1 -param_enc explicit',
    'ecparam -genkey -name secp521r1 -conv_form compressed',
  ])('signs in with %s', async (command) => {
    run(`openssl ${command} | tee key > plain`);
    expect(await signsIn(await importKey(), authorizedKey())).toBe(true);
  });

  it.each([
    [RSA, 'rsa -traditional -aes128'],
    [RSA, 'rsa -traditional -des3'],
    [ECDSA, 'ec -aes192'],
    [ECDSA, 'ec -aes256'],
    [RSA, 'pkcs8 -topk8'],
    [RSA, 'pkcs8 -topk8 -scrypt'],
    [ECDSA, 'pkcs8 -topk8 -v2 des3'],
    [ECDSA, 'pkcs8 -topk8 -v2 aes128 -v2prf hmacWithSHA1'],
    [ECDSA, 'pkcs8 -topk8 -v2 aes192 -v2prf hmacWithSHA224'],
    [ECDSA, 'pkcs8 -topk8 -v2 aes256 -v2prf hmacWithSHA384'],
    [ECDSA, 'pkcs8 -topk8 -v2 aes256 -v2prf hmacWithSHA512 -iter 70000'],
  ])('signs in with %s, encrypted by %s', async (generate, encrypt) => {
    run(`openssl ${generate} | tee plain | openssl ${encrypt} -passout file:secret > key`);
    expect(await signsIn(await importKey(passphrase), authorizedKey())).toBe(true);
  });

  // Older releases of ssh-keygen cannot read these, so openssl gives the public key.
  it.each([
    ['-nocrypt', false],
    ['-v2 aes256', true],
    ['-scrypt', true],
  ])('signs in with Ed25519 in PKCS#8 %s', async (options, isEncrypted) => {
    run(`openssl ${ED25519} | tee plain | openssl pkcs8 -topk8 ${options} -passout file:secret > key`);
    const point = 'openssl pkey -in plain -pubout -outform DER | tail -c 32';
    const blob = run(String.raw`(printf '\0\0\0\13ssh-ed25519\0\0\0\40'; ${point}) | openssl base64 -A`);
    expect(await signsIn(await importKey(isEncrypted ? passphrase : undefined), `ssh-ed25519 ${blob}`)).toBe(true);
  });

  it('finds the key after a certificate in the same file', async () => {
    run(`openssl ${ECDSA} > plain && openssl req -x509 -key plain -subj /CN=ops | cat - plain > key`);
    expect(await signsIn(await importKey(), authorizedKey())).toBe(true);
  });

  it.each([
    ['pkcs8 -topk8 -v1 PBE-SHA1-3DES', 'Keys protected with PBE-SHA1-3DES are not supported.'],
    ['ec -camellia128', 'Keys protected with CAMELLIA-128-CBC are not supported.'],
    ['pkcs8 -topk8 -iter 10000001', 'The limit is 10 million PBKDF2 iterations.'],
    ['pkcs8 -topk8 -scrypt -scrypt_N 16 -scrypt_p 65', 'The limit is a parallelism of 64.'],
  ])('says why it refuses %s', async (encrypt, message) => {
    run(`openssl ${ECDSA} | openssl ${encrypt} -passout file:secret > key`);
    await expect(importKey()).rejects.toThrow(message);
  });
});

describe('keys from puttygen', () => {
  const TYPES = ['-t ed25519', '-t ecdsa -b 256', '-t ecdsa -b 521', '-t rsa -b 2048'];
  const FORMATS = TYPES.flatMap((type) => [`${type} --ppk-param version=2`, `${type} --ppk-param version=3,passes=2`]);

  const authorizedKey = () => run('puttygen key -L --old-passphrase secret');

  it.each(FORMATS)('signs in with %s', async (options) => {
    run(`puttygen -o key --new-passphrase /dev/null ${options}`);
    expect(await signsIn(await importKey(), authorizedKey())).toBe(true);
  });

  it.each([
    ...FORMATS,
    '-t ed25519',
    '-t ed25519 --ppk-param kdf=argon2d,passes=2',
    '-t ed25519 --ppk-param kdf=argon2i,passes=2,parallelism=4',
    '-t ed25519 -O private-openssh',
    '-t ecdsa -O private-openssh',
    '-t rsa -O private-openssh',
    '-t rsa -O private-openssh-new',
  ])('signs in with %s and a passphrase', async (options) => {
    run(`puttygen -o key --new-passphrase secret ${options}`);
    expect(await signsIn(await importKey(passphrase), authorizedKey())).toBe(true);
  });

  it.each([
    ['is empty', ''],
    ['ends in a space', 'work '],
    ['is in UTF-8', 'clé'],
    ['is in a Windows code page', String.raw`cl\351`],
  ])('signs in with a key whose comment %s', async (_, comment) => {
    run(`puttygen -o key --new-passphrase /dev/null -t ed25519 -C "$(printf '${comment}')"`);
    expect(await signsIn(await importKey(), authorizedKey())).toBe(true);
  });

  it.each([
    ['-t dsa -b 1024', 'Keys of the type DSA are not supported.'],
    ['-t dsa -b 1024 -O private-openssh', 'Keys of the type DSA are not supported.'],
    ['-t ed448', 'Keys of the type ssh-ed448 are not supported.'],
    ['-t rsa -O private-sshcom', 'Keys in the ssh.com format are not supported.'],
    ['-t rsa1', 'Keys in the SSH-1 format are not supported.'],
  ])('says why it refuses %s', async (options, message) => {
    run(`puttygen -o key --new-passphrase secret ${options}`);
    await expect(importKey()).rejects.toThrow(message);
  });
});

it('signs in with a key generated on the phone', async () => {
  const key = await library().generate('My phone');
  expect(await signsIn(key, authorizedKeysLine(key))).toBe(true);
});

it('tells a key that the server refuses from one that cannot be read', async () => {
  const [ours, theirs] = [await library().generate('Ours'), await library().generate('Theirs')];
  const refusal = { stage: 'sshSignIn', code: 'signInRefused' };
  await expect(signsIn(ours, authorizedKeysLine(theirs))).rejects.toMatchObject(refusal);
});
