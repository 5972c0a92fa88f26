import { randomBytes } from 'node:crypto';
import net from 'node:net';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { readBytes } from '@test/network/peers';
import { hopByPassword, hopTo } from '@test/support/ssh/hops';
import { newSigner, publicLineOf } from '@test/support/ssh/signers';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { NAME_BEHIND_BASTION } from './support/account';
import { setUpSshd } from './support/sshd';

const MEGABYTE = 1024 * 1024;

const { network, create, open, dial, carries, serve, serveEcho } = setUpTunnels();
const startSshd = setUpSshd();

const openWith = async (...config: string[]) => open(hopByPassword(await startSshd({ config })));
const serveBytes = (bytes: Uint8Array | string) => serve(net.createServer((socket) => socket.end(bytes)));

async function closedPort() {
  const server = net.createServer();
  const address = await serve(server);
  server.close();
  return address;
}

describe('forwarding through OpenSSH', () => {
  it('has the bastion resolve the database’s name', async () => {
    const { port } = await serveBytes('hello');
    const socket = await dial(await openWith(), { host: NAME_BEHIND_BASTION, port });
    expect(String(await readBytes(socket))).toBe('hello');
  });

  it('keeps eight channels on one sign-in apart', async () => {
    const tunnel = await openWith();
    const results = await Promise.all(Array.from({ length: 8 }, () => carries(tunnel, randomBytes(MEGABYTE))));
    expect(results).toEqual(Array(8).fill(true));
  });

  it('lets one channel work while another is not read, and loses nothing of either', async () => {
    const tunnel = await openWith();
    const download = randomBytes(30 * MEGABYTE);
    const neglected = await dial(tunnel, await serveBytes(download));
    expect(await carries(tunnel, randomBytes(30 * MEGABYTE))).toBe(true);
    expect((await readBytes(neglected)).equals(download)).toBe(true);
  });

  it('takes one connection on a local port', async () => {
    const tunnel = await openWith();
    const local = { host: LOOPBACK, port: await tunnel.localPort(await serveBytes('hello')) };
    await readBytes(await network.connect(local));
    await expect(network.connect(local)).rejects.toMatchObject({ code: 'portClosed' });
  });

  it.each(['AllowTcpForwarding no', 'PermitOpen none', 'DisableForwarding yes'])(
    'says that policy forbids it under %s',
    async (setting) => {
      await expect((await openWith(setting)).localPort(await serveEcho())).rejects.toMatchObject({
        stage: 'forward',
        code: 'forbidden',
        message: expect.stringContaining('does not allow forwarding'),
      });
    },
  );

  it('says that the database does not answer when its port is closed', async () => {
    await expect((await openWith()).localPort(await closedPort())).rejects.toMatchObject({
      stage: 'forward',
      code: 'portClosed',
      message: expect.stringContaining('allows forwarding, but 127.0.0.1 does not answer'),
    });
  });

  it('gets an answer to its check for life', async () => {
    expect(await (await openWith()).checkAlive(30_000)).toBe(true);
  });
});

describe('50 MB each way arrive byte for byte', () => {
  it.each([
    ['the server', 'aes128-gcm@openssh.com', '1M', undefined],
    ['the client', 'aes256-ctr', 'default', MEGABYTE],
    ['both', 'aes128-ctr', '1M', MEGABYTE],
  ])('while %s renews %s keys', async (_who, cipher, serverLimit, clientLimit) => {
    const sshd = await startSshd({ config: [`Ciphers ${cipher}`, `RekeyLimit ${serverLimit}`, 'LogLevel DEBUG1'] });
    const tunnel = create(nodeCrypto, clientLimit);
    await tunnel.open({ hops: [hopByPassword(sshd)] });
    expect(await carries(tunnel, randomBytes(50 * MEGABYTE))).toBe(true);
    expect(sshd.log().match(/SSH2_MSG_NEWKEYS received/g).length).toBeGreaterThan(10);
  });
});

describe('a jump host', () => {
  const [gateKey, opsKey] = [newSigner(), newSigner()];

  async function startHops(gateConfig: string[] = []) {
    const gate = await startSshd({ user: 'gate', authorizedKeys: [publicLineOf(gateKey)], config: gateConfig });
    const ops = await startSshd({ user: 'ops', authorizedKeys: [publicLineOf(opsKey)], config: ['RekeyLimit 1M'] });
    return {
      gate,
      jump: hopTo(gate, { signer: gateKey }),
      bastion: hopTo(ops, { signer: opsKey, host: NAME_BEHIND_BASTION }),
    };
  }

  it('carries the bastion’s connection, each with its own user, key and renewals', async () => {
    const { jump, bastion } = await startHops(['RekeyLimit 1M']);
    expect(await carries(await open(jump, bastion), randomBytes(10 * MEGABYTE))).toBe(true);
  });

  it.each([
    ['jump', { signer: opsKey }, 'The jump host 127.0.0.1 refused the key for gate.'],
    ['bastion', { signer: gateKey }, `The bastion ${NAME_BEHIND_BASTION} refused the key for ops.`],
    ['jump', { checkHostKey: async () => false }, 'The jump host 127.0.0.1 showed a host key'],
    ['bastion', { checkHostKey: async () => false }, `The bastion ${NAME_BEHIND_BASTION} showed a host key`],
  ])('names the hop that fails (%s, case %#)', async (hop, change, message) => {
    const hops = await startHops();
    Object.assign(hops[hop], change);
    await expect(open(hops.jump, hops.bastion)).rejects.toThrow(message);
  });

  it('is named when it will not forward to the bastion', async () => {
    const { jump, bastion } = await startHops(['AllowTcpForwarding no']);
    await expect(open(jump, bastion)).rejects.toThrow('The jump host 127.0.0.1 does not allow forwarding');
  });

  it('is named when it goes away', async () => {
    const { gate, jump, bastion } = await startHops();
    const tunnel = await open(jump, bastion);
    await gate.stop();
    expect((await tunnel.ended).message).toContain('jump host 127.0.0.1');
  });
});
