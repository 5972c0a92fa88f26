import { CulvertError } from '@core/ports/errors';
import { bytes, withLength } from '@test/support/tds/bytes';
import { ANY_LOGIN, MemoryServer } from '@test/support/tds/memoryServer';
import { Encryption, loginAccepted, preloginReply } from '@test/support/tds/tokens';
import { TdsClient } from '../tdsClient';

const describing = (instance: string, protocols: string) =>
  bytes(5, withLength(2, Buffer.from(`ServerName;TCP;InstanceName;${instance};Version;16.0.1000.6;${protocols};;`)));
const LEDGER = describing('LEDGER', 'np;\\\\DB01\\pipe\\sql\\query;tcp;49172');
const SILENCE = new CulvertError('timeout', 'No answer.');

function connectToLedger(exchangeDatagram, options = {}) {
  const server = new MemoryServer();
  server.answer(preloginReply(Encryption.NOT_SUP));
  server.answer(loginAccepted());
  const connect = jest.fn(server.network.connect);
  const client = new TdsClient({ ...server.network, connect, exchangeDatagram });
  return client
    .connect({ ...ANY_LOGIN, host: 'db01', instance: 'Ledger', ...options })
    .then(() => connect.mock.calls[0][0]);
}

it('asks SQL Browser on UDP 1434 for the instance', async () => {
  const browser = jest.fn().mockResolvedValue(LEDGER);
  await connectToLedger(browser);
  const [[address, request]] = browser.mock.calls;
  expect([address, Buffer.from(request).toString()]).toEqual([{ host: 'db01', port: 1434 }, '\x04Ledger\0']);
});

it('dials the port that it is told, also when the first datagram is lost', async () => {
  const browser = jest.fn().mockRejectedValueOnce(SILENCE).mockResolvedValue(LEDGER);
  expect(await connectToLedger(browser)).toEqual({ host: 'db01', port: 49172 });
});

it.each([
  ['a fixed port', { port: 14330 }, 14330],
  ['1433 when there is no instance', { instance: undefined }, 1433],
])('dials %s', async (_, options, port) => {
  expect(await connectToLedger(async () => LEDGER, options)).toEqual({ host: 'db01', port });
});

it.each([
  ['did not answer', () => Promise.reject(SILENCE)],
  ['has no instance "Ledger"', async () => describing('OTHER', 'tcp;1500')],
  ['does not listen on TCP', async () => describing('LEDGER', 'np;pipe')],
  ['is damaged', async () => bytes('00')],
])('fails at the reach stage with "%s"', async (problem, browser) => {
  const failure = { stage: 'reach', message: expect.stringContaining(problem) };
  await expect(connectToLedger(browser)).rejects.toMatchObject(failure);
});

it('sends no datagram around a tunnel', async () => {
  const browser = jest.fn();
  await expect(connectToLedger(browser, { route: jest.fn() })).rejects.toThrow('Dynamic port not supported');
  expect(browser).not.toHaveBeenCalled();
});

it('stops waiting for an answer when it is cancelled', async () => {
  const aborter = new AbortController();
  const connecting = connectToLedger(() => new Promise(() => aborter.abort()), { signal: aborter.signal });
  await expect(connecting).rejects.toMatchObject({ stage: 'reach', code: 'cancelled' });
});
