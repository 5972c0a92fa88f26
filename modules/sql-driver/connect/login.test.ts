import { bytes } from '@test/support/tds/bytes';
import { ANY_LOGIN, MemoryServer } from '@test/support/tds/memoryServer';
import { SESSION_ID } from '@test/support/tds/packets';
import { readLogin } from '@test/support/tds/requests';
import { done, Encryption, error, loginAccepted, loginRefused, preloginReply } from '@test/support/tds/tokens';
import { TdsClient } from '../tdsClient';

/** With no reply, the server stays silent after the login. */
function logIn(reply?: Uint8Array, options = {}) {
  const server = new MemoryServer();
  server.answer(preloginReply(Encryption.NOT_SUP));
  if (reply) server.answer(reply);
  const client = new TdsClient(server.network);
  return { server, client, connecting: client.connect({ ...ANY_LOGIN, ...options }) };
}

async function loginSentWith(options = {}) {
  const { server, connecting } = logIn(loginAccepted(), options);
  await connecting;
  return readLogin(server.received[1]);
}

it('gives the server’s version and the session id', async () => {
  const info = await logIn(loginAccepted()).connecting;
  expect(info).toEqual({ product: 'Microsoft SQL Server', version: '16.0.4135', sessionId: SESSION_ID });
});

it('sends the user, password and database as they were typed', async () => {
  const typed = { user: 'Åsa', password: ' 東京;😀 ', database: 'Old Sales' };
  expect(await loginSentWith(typed)).toMatchObject(typed);
});

it('cuts a long host name to the 128 characters that LOGIN7 allows', async () => {
  const host = `${'region.'.repeat(20)}example.test`;
  expect(await loginSentWith({ host })).toMatchObject({ serverName: host.slice(0, 128) });
});

it('asks for the ANSI session options', async () => {
  expect(await loginSentWith()).toMatchObject({ asksForAnsiDefaults: true });
});

it('asks for UTF-8', async () => {
  expect(await loginSentWith()).toMatchObject({ features: '0a0100000001ff' });
});

it.each([
  ['signInRefused', 'Login failed.', loginRefused('Login failed.')],
  ['signInRefused', 'No database. Login failed.', bytes(error(4060, 'No database.'), loginRefused('Login failed.'))],
  ['server', 'The firewall says no.', bytes(error(40615, 'The firewall says no.'), done())],
  ['server', 'A trigger says no.', loginAccepted(error(17892, 'A trigger says no.'))],
  ['protocol', expect.stringContaining('neither accepts nor refuses'), done()],
])('fails with %s and "%s", and hangs up', async (code, message, reply) => {
  const { server, connecting } = logIn(reply);
  await expect(connecting).rejects.toMatchObject({ stage: 'login', code, message });
  expect(server.isClosedByClient).toBe(true);
});

it('refuses a password that the login cannot hold, before it dials', async () => {
  const { server, connecting } = logIn(loginAccepted(), { password: 'x'.repeat(129) });
  await expect(connecting).rejects.toMatchObject({ stage: 'validate', code: 'invalid' });
  expect(server.received).toEqual([]);
});

it('says so when another kind of server answers', async () => {
  const server = new MemoryServer();
  server.send([Buffer.from('SSH-2.0-OpenSSH_9.2\r\n')]);
  const failure = { stage: 'reach', message: expect.stringContaining('not as SQL Server does') };
  await expect(new TdsClient(server.network).connect(ANY_LOGIN)).rejects.toMatchObject(failure);
});

it.each([
  ['its signal aborts', ({ aborter }) => aborter.abort()],
  ['it is closed', ({ client }) => client.close()],
])('stops waiting for a silent server when %s', async (_, stop) => {
  const aborter = new AbortController();
  const { client, server, connecting } = logIn(undefined, { signal: aborter.signal });
  while (server.received.length < 2) await server.nextMessage();
  stop({ aborter, client });
  await expect(connecting).rejects.toMatchObject({ stage: 'login', code: 'cancelled' });
  expect(server.isClosedByClient).toBe(true);
});

it('ignores its signal once it is connected', async () => {
  const aborter = new AbortController();
  const { client, server, connecting } = logIn(loginAccepted(), { signal: aborter.signal });
  await connecting;
  aborter.abort();
  expect([client.isOpen, server.isClosedByClient]).toEqual([true, false]);
});

it('connects only once', async () => {
  const { client, connecting } = logIn(loginAccepted());
  await connecting;
  await expect(client.connect(ANY_LOGIN)).rejects.toMatchObject({ code: 'invalid' });
});
