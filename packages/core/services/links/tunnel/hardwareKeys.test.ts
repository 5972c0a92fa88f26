import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpFakeLink } from '@test/support/fakeLink';
import { bastion } from '@test/support/saveConnection';

async function setUp(make: 'enrol' | 'generateInChip') {
  const phone = await setUpFakeLink();
  const key = await phone.sshKeys[make]('Mine');
  const settings = { ...phone.connection, ssh: { ...bastion, method: key.kind, keyRef: key.id } };
  await phone.connections.save({ id: phone.id, settings, passwords: {} });
  await phone.hostKeys.verify(bastion, phone.sshServer.hostKey, async () => true);
  const prompts = createAgreeablePrompts();
  phone.links.promptWith(prompts);
  return { ...phone, prompts };
}

afterEach(() => jest.useRealTimers());

it('does not count the wait for a tap towards the timeout', async () => {
  const { links, id, prompts, connection } = await setUp('enrol');
  jest.useFakeTimers();
  prompts.askForTap.mockImplementation(({ tap }, signal) => {
    jest.advanceTimersByTime(2 * connection.timeoutSec * 1000);
    return tap(signal);
  });

  await links.open(id);

  expect(prompts.askForTap).toHaveBeenCalledTimes(1);
});

it('is cancelled when the user declines to tap', async () => {
  const { links, id, prompts } = await setUp('enrol');
  prompts.askForTap.mockResolvedValue(undefined);

  await expect(links.open(id)).rejects.toMatchObject({ stage: 'sshSignIn', code: 'cancelled' });
});

it('neither dials nor asks for a tap unattended, even right after one', async () => {
  const { links, id, sshServer, prompts } = await setUp('enrol');
  const session = await links.open(id);
  sshServer.tunnels[0].loseLink();
  await session.ended;

  await expect(links.open(id, { unattended: true })).rejects.toMatchObject({ code: 'needsUser' });

  expect(sshServer.tunnels).toHaveLength(1);
  expect(prompts.askForTap).toHaveBeenCalledTimes(1);
});

it('signs in unattended by the secure chip, which asks nothing', async () => {
  const { links, id, sshServer } = await setUp('generateInChip');

  await links.open(id, { unattended: true });

  expect(sshServer.signIns).toHaveLength(1);
});
