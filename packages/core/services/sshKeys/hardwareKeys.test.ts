import { SoftwareU2fToken } from '@dev/standIns/SoftwareU2fToken';
import { findPrivateKeyBlock, writePem } from '@modules/ssh-tunnel/keys/formats/pem';
import { createHardware } from '@test/support/hardwareKeys';
import { passphrase, sample } from '@test/support/sampleKeys';
import { SshKeyService } from './SshKeyService';

function setUp() {
  const hardware = createHardware();
  return { ...hardware, library: new SshKeyService(hardware.ports) };
}

describe('a secure-chip key', () => {
  it('is not made at all on a phone without a chip', async () => {
    const { library, chip } = setUp();
    jest.spyOn(chip, 'create').mockResolvedValue(null);

    await expect(library.generateInChip('Mine')).rejects.toThrow('no secure chip');

    expect((await library.list()).records).toEqual([]);
  });

  it('is erased from the chip when it is deleted', async () => {
    const { library, chipStorage } = setUp();
    const { id } = await library.generateInChip('Mine');

    await library.remove(id);

    expect(await chipStorage.getAllKeys()).toEqual([]);
  });

  it('is erased from the chip when its record cannot be saved', async () => {
    const { library, ports, chipStorage } = setUp();
    jest.spyOn(ports.storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));

    await expect(library.generateInChip('Mine')).rejects.toThrow();

    expect(await chipStorage.getAllKeys()).toEqual([]);
  });

  it.each([
    ['the chip has lost it', async () => null, 'notFound'],
    ['the phone is locked', () => Promise.reject(Object.assign(new Error(), { code: 'deviceLocked' })), 'deviceLocked'],
  ])('gives no signer when %s', async (_, answer, code) => {
    const { library, chip } = setUp();
    const { id } = await library.generateInChip('Mine');
    jest.spyOn(chip, 'publicPoint').mockImplementation(answer);

    await expect(library.signer(id)).rejects.toMatchObject({ stage: 'sshKey', code });
  });
});

describe('a security key', () => {
  async function fileWith(original: string, replacement: string) {
    const { plainFile } = await setUp().ports.keyFiles.enrol();
    const content = Buffer.from(findPrivateKeyBlock(plainFile).bytes).toString('latin1');
    return writePem('OPENSSH PRIVATE KEY', Buffer.from(content.replace(original, replacement), 'latin1'));
  }

  it('is known as one when its file is imported', async () => {
    const { library, ports } = setUp();
    const { plainFile } = await ports.keyFiles.enrol();

    expect(await library.importText(plainFile)).toMatchObject({ kind: 'nfcKey', name: 'ECDSA-SK' });
  });

  it.each([
    ['verify-required', 'ssh:\x01', 'ssh:\x05'],
    ['ed25519-sk', '\x22sk-ecdsa-sha2-nistp256@openssh.com', '\x1ask-ssh-ed25519@openssh.com........'],
  ])('is refused when it was made as %s', async (_, original, replacement) => {
    await expect(setUp().library.importText(await fileWith(original, replacement))).rejects.toThrow('only U2F');
  });

  it('does not sign on another token', async () => {
    const { library, nfc } = setUp();
    const signer = await library.signer((await library.enrol('Mine')).id);
    nfc.token = new SoftwareU2fToken('another');

    await expect(signer.sign(Uint8Array.of(1), signer.algorithms[0])).rejects.toThrow('wrong security key');
  });
});

describe('carrying a key to another device', () => {
  it.each(['generateInChip', 'enrol'])('leaves out a key from %s', async (make) => {
    const { library } = setUp();

    expect(await library.carry((await library[make]('Mine')).id)).toBeUndefined();
  });

  it('keeps the passphrase on, even one that is remembered here', async () => {
    const [here, there] = [setUp().library, setUp().library];
    const { id } = await here.importText(sample('ecdsa.encrypted.pkcs8'), { passphrase, remember: true });

    await there.adopt(await here.carry(id));

    await expect(there.signer(id)).rejects.toMatchObject({ code: 'needsUser' });
  });
});
