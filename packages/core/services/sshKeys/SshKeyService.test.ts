import { passphrase, publicKeyOf, sample } from '@test/support/sampleKeys';
import { createTestPorts, type TestPorts } from '@test/support/testPorts';
import { SshKeyService } from './SshKeyService';
import { authorizedKeysLine } from './sshKey';

const plain = sample('ed25519.openssh');
const encrypted = sample('ed25519.encrypted.openssh');
const publicKey = publicKeyOf('ed25519');

let ports: TestPorts;
let keys: SshKeyService;

beforeEach(() => {
  ports = createTestPorts();
  keys = new SshKeyService(ports);
});

/** The public key of the signer that a restarted app gets. */
async function signsAs(id: string, options = {}): Promise<string> {
  const signer = await new SshKeyService(ports).signer(id, options);
  return Buffer.from(signer.publicKey).toString('base64');
}

function answering(...answers) {
  return { askPassphrase: jest.fn(async () => answers.shift()) };
}

describe('importing', () => {
  it('keeps the contents of a picked file, so the key signs after a restart', async () => {
    ports.files.offer('id_ed25519', plain);
    const { file } = await keys.pickFile();
    const { id } = await keys.importText(file.text);
    expect(await signsAs(id)).toBe(publicKey);
  });

  it.each([
    ['a key', plain],
    ['something else', 'notes'],
  ])('deletes the picker’s copy of %s', async (_, text) => {
    ports.files.offer('picked', text);
    await Promise.allSettled([keys.pickFile()]);
    expect(ports.files).toMatchObject({ readNames: ['picked'], leftOver: 0 });
  });

  it('refuses a file over 64 KB without reading it', async () => {
    ports.files.offer('photo.jpg', new Uint8Array(65_537));
    await expect(keys.pickFile()).rejects.toMatchObject({ code: 'tooLarge' });
    expect(ports.files.readNames).toEqual([]);
  });

  it.each(['utf8', 'utf16le'])('reads a file saved as %s with a byte-order mark', async (encoding) => {
    ports.files.offer('key.txt', Buffer.from(`\uFEFF${plain}`, encoding));
    expect((await keys.pickFile()).file.publicInfo.publicKey).toBe(publicKey);
  });

  it.each([
    ['its comment', 'ed25519.openssh', 'sample'],
    ['its type when it has no comment', 'rsa.pkcs1', 'RSA 4096'],
  ])('names a key after %s', async (_, file, name) => {
    expect(await keys.importText(sample(file))).toMatchObject({ name });
  });

  it('keeps only public facts outside the keychain', async () => {
    await keys.importText(encrypted, { passphrase, remember: true });
    const [names, { record }] = [...ports.storage.items.values()].map((text) => JSON.parse(text));
    expect(names).toEqual([record.plain.id, record.encrypted.id]);
    const entry = { id: expect.any(String), parts: 1 };
    expect(record).toEqual({
      id: expect.any(String),
      createdAt: expect.any(String),
      fingerprint: expect.stringMatching(/^SHA256:/),
      kind: 'keyFile',
      name: 'sample',
      type: 'ssh-ed25519',
      bits: 256,
      publicKey,
      plain: entry,
      encrypted: entry,
    });
  });

  it('keeps an RSA-4096 key in keychain items of at most 2 KB', async () => {
    const { id } = await keys.importText(sample('rsa.openssh'));
    const lengths = [...ports.secrets.items.values()].map(({ value }) => value.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(2048);
    expect(await signsAs(id)).toBe(publicKeyOf('rsa'));
  });

  it('keeps one key, under its name, when it is imported again in another format', async () => {
    const { id } = await keys.importText(plain, { name: 'Work' });
    await keys.importText(sample('ed25519.ppk3'), { name: 'key.ppk' });
    expect((await keys.list()).records).toMatchObject([{ id, name: 'Work' }]);
    expect(ports.secrets.items.size).toBe(1);
  });

  it('does not replace a working key with a file that has not been unlocked', async () => {
    const { id } = await keys.importText(plain);
    await keys.importText(encrypted);
    expect(await signsAs(id)).toBe(publicKey);
  });

  it.each([
    ['wrongPassphrase', encrypted, { passphrase: 'wrong' }],
    ['cancelled', encrypted, { passphrase, signal: AbortSignal.abort() }],
    ['cancelled', sample('ed25519.encrypted.ppk3'), { passphrase, signal: AbortSignal.abort() }],
  ])('stores nothing when it fails with %s', async (code, text, options) => {
    await expect(keys.importText(text, options)).rejects.toMatchObject({ code });
    expect([...ports.secrets.items, ...ports.storage.items]).toEqual([]);
  });

  it('leaves nothing in the keychain when the record cannot be saved', async () => {
    ports.storage.isFull = true;
    await expect(keys.importText(plain)).rejects.toMatchObject({ code: 'storage' });
    expect(ports.secrets.items.size).toBe(0);
  });

  it('mends a key whose record is damaged', async () => {
    const { id } = await keys.importText(plain);
    ports.storage.items.set(`sshKey:${id}`, '{');
    await keys.importText(plain);
    expect(await signsAs(id)).toBe(publicKey);
  });

  it('keeps the old key when importing it again fails', async () => {
    const { id } = await keys.importText(plain);
    ports.storage.isFull = true;
    await expect(keys.importText(encrypted, { passphrase })).rejects.toMatchObject({ code: 'storage' });
    expect(await signsAs(id)).toBe(publicKey);
  });
});

describe('a passphrase', () => {
  it.each([
    ['a plain key', plain, {}],
    ['a remembered key', encrypted, { passphrase, remember: true }],
  ])('is neither asked nor derived for %s', async (_, text, choices) => {
    const { id } = await keys.importText(text, choices);
    const called = jest.fn();
    await signsAs(id, { askPassphrase: called, onProgress: called });
    expect(called).not.toHaveBeenCalled();
  });

  it('is asked when connecting if it was left empty, and again after a wrong one', async () => {
    const { id } = await keys.importText(encrypted, { name: 'Work' });
    const user = answering({ passphrase: 'wrong' }, { passphrase });
    expect(await signsAs(id, user)).toBe(publicKey);
    expect(user.askPassphrase.mock.calls.flat()).toEqual([
      { keyName: 'Work', wasWrong: false },
      { keyName: 'Work', wasWrong: true },
    ]);
  });

  it('leaves only the encrypted file in the keychain unless the user asks to remember', async () => {
    const { id } = await keys.importText(encrypted, { passphrase });
    await signsAs(id, answering({ passphrase, remember: false }));
    expect([...ports.secrets.items.values()].map(({ value }) => atob(value))).toEqual([encrypted.trim()]);
  });

  it('can be remembered while connecting', async () => {
    const { id } = await keys.importText(encrypted);
    await signsAs(id, answering({ passphrase, remember: true }));
    expect(await signsAs(id)).toBe(publicKey);
  });

  it('is needed again once it is forgotten', async () => {
    const { id } = await keys.importText(encrypted, { passphrase, remember: true });
    await keys.forgetPassphrase(id);
    await expect(signsAs(id)).rejects.toMatchObject({ stage: 'sshKey', code: 'needsUser' });
    expect(ports.secrets.items.size).toBe(1);
  });

  it('cannot be forgotten for a key that never had one', async () => {
    const { id } = await keys.importText(plain);
    await keys.forgetPassphrase(id);
    expect(await signsAs(id)).toBe(publicKey);
  });

  it('cancels the attempt when the user declines to give it', async () => {
    const { id } = await keys.importText(encrypted);
    await expect(signsAs(id, answering(undefined))).rejects.toMatchObject({ stage: 'sshKey', code: 'cancelled' });
  });
});

describe('on a locked phone', () => {
  function signsWhileLocked(id: string) {
    ports.secrets.state = 'locked';
    return signsAs(id);
  }

  it('keeps a key closed', async () => {
    const { id } = await keys.importText(plain);
    await expect(signsWhileLocked(id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });

  it('opens a key that background refresh uses', async () => {
    const { id } = await keys.importText(plain);
    await keys.setBackgroundKeys([id]);
    expect(await signsWhileLocked(id)).toBe(publicKey);
  });

  it('closes a key again once background refresh stops using it', async () => {
    const { id } = await keys.importText(plain);
    await keys.setBackgroundKeys([id]);
    await keys.setBackgroundKeys([]);
    await expect(signsWhileLocked(id)).rejects.toMatchObject({ code: 'deviceLocked' });
  });

  it('opens a background key whose passphrase was remembered later', async () => {
    const { id } = await keys.importText(encrypted);
    await keys.setBackgroundKeys([id]);
    await keys.rememberPassphrase(id, passphrase);
    expect(await signsWhileLocked(id)).toBe(publicKey);
  });

  it('opens a background key that was deleted and imported again', async () => {
    const { id } = await keys.importText(plain);
    await keys.setBackgroundKeys([id]);
    await keys.remove(id);
    await keys.importText(plain);
    expect(await signsWhileLocked(id)).toBe(publicKey);
  });
});

describe('on a phone restored from a backup', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await keys.importText(encrypted, { name: 'Work' }));
    ports.secrets.items.clear();
  });

  it('says that the private half is missing', async () => {
    await expect(signsAs(id)).rejects.toThrow('The private half of Work is not in this phone’s keychain.');
  });

  it('mends the key when it is imported again', async () => {
    await keys.importText(encrypted);
    expect(await signsAs(id, answering({ passphrase }))).toBe(publicKey);
  });
});

it('leaves nothing of a deleted key', async () => {
  const { id } = await keys.importText(sample('rsa.encrypted.ppk2'), { passphrase, remember: true });
  await keys.remove(id);
  expect([...ports.secrets.items, ...ports.storage.items]).toEqual([]);
});

it('signs with a generated key as its authorized_keys line says', async () => {
  const key = await keys.generate('Phone');
  expect(authorizedKeysLine(key)).toBe(`ssh-ed25519 ${await signsAs(key.id)} Phone`);
});

it('shares one harmless line, whatever the key is named', async () => {
  const { id } = await keys.importText(plain, { name: "Zoë's\n$(key) 2" });
  await keys.sharePublicKey(id);
  expect(Buffer.from(ports.files.shared[0].bytes).toString()).toBe(`ssh-ed25519 ${publicKey} Zoë-s-key-2\n`);
});
