import { createServices } from '@core/services/createServices';
import { plainDemoKey } from '@dev/keys';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpDemoServer } from '@test/support/demoServer';
import { rowsOf } from '@test/support/tds/events';
import { setUpSshd } from './support/sshd';

const demo = setUpDemoServer();
const startSshd = setUpSshd();

/** A phone with a saved connection that reaches the demo server through OpenSSH, by key. */
async function setUp(config: string[] = []) {
  const sshd = await startSshd({ authorizedKeys: [plainDemoKey.publicKey], config });
  const services = createServices(demo.createPorts());
  const prompts = createAgreeablePrompts();
  services.links.promptWith(prompts);
  const key = await services.sshKeys.importText(plainDemoKey.text);
  const { id } = await demo.saveConnection(services, {
    ssh: { ...sshd.address, user: sshd.user, method: 'keyFile', keyRef: key.id },
  });
  return { ...services, sshd, prompts, id };
}

it('runs more sessions on one sign-in than OpenSSH allows shells', async () => {
  const { links, id, sshd } = await setUp(['MaxSessions 1']);

  const rows = await Promise.all([1, 2, 3].map(async (n) => rowsOf(await links.open(id), `SELECT ${n}`)));

  expect(rows.flat(2)).toEqual(['1', '2', '3']);
  expect(sshd.log().match(/Accepted publickey/g)).toHaveLength(1);
});

it('asks the user for a password that the server wants after the key', async () => {
  const { links, id, sshd, prompts } = await setUp(['AuthenticationMethods publickey,password']);
  prompts.answerChallenge.mockResolvedValue([sshd.password]);

  expect(await rowsOf(await links.open(id), 'SELECT 1')).toEqual([['1']]);
});

it('gives the user both fingerprints, as ssh-keygen prints them, when the server is rebuilt', async () => {
  const { links, id, sshd, prompts } = await setUp();
  (await links.open(id)).close();
  await sshd.stop();
  const rebuilt = await startSshd({ authorizedKeys: [plainDemoKey.publicKey], port: sshd.address.port });

  await links.open(id);

  expect(prompts.trustHostKey.mock.lastCall[0]).toMatchObject({
    hasChanged: true,
    trusted: sshd.hostKeys[0],
    offered: rebuilt.hostKeys[0],
  });
});
