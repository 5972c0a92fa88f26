import { hopByPassword } from '@test/support/ssh/hops';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { setUpSshd } from './support/sshd';

const { open } = setUpTunnels();
const startSshd = setUpSshd();

describe('OpenSSH with several host keys', () => {
  it.each([
    [[], 'ssh-ed25519'],
    [['ecdsa-sha2-nistp256'], 'ecdsa-sha2-nistp256'],
    [['ssh-rsa'], 'ssh-rsa'],
  ])('shows, when %j is trusted, the %s key as ssh-keygen prints it', async (trustedKeyTypes, type) => {
    const sshd = await startSshd({ hostKeys: ['-t rsa -b 2048', '-t ecdsa', '-t ed25519'] });
    const checkHostKey = jest.fn(async () => true);
    await open(hopByPassword(sshd, { trustedKeyTypes, checkHostKey }));
    expect(checkHostKey.mock.calls).toEqual([[sshd.hostKeys.find((key) => key.type === type)]]);
  });
});

describe('OpenSSH that comes back with another host key', () => {
  it('is told neither the password nor the user', async () => {
    const first = await startSshd();
    const trusting = hopByPassword(first);
    await open(trusting);
    await first.stop();
    const second = await startSshd({ port: first.address.port, config: ['LogLevel DEBUG1'] });

    await expect(open(trusting)).rejects.toMatchObject({
      stage: 'hostKey',
      message: expect.stringContaining(second.hostKeys[0].fingerprint),
    });

    await second.idle();
    expect(second.log()).toContain('SSH2_MSG_KEXINIT received');
    expect(second.log()).not.toMatch(/userauth|\bops\b/);
  });
});
