import { readBytes } from '@test/network/peers';
import { channelData, channelOpened, channelRefused } from '@test/support/ssh/replies';
import { DATABASE, openScene, settle } from '@test/support/ssh/scene';
import { Msg, message } from '../wire/messages';
import { OpenFailure } from './forwardRefused';
import { ACCEPT_TIMEOUT_MS } from './localPort';

beforeEach(() => jest.useFakeTimers());

const JUST_THE_SSH_SOCKET = 1;

describe('a refused forward', () => {
  it.each([
    ['forbidden', OpenFailure.ADMINISTRATIVELY_PROHIBITED, 'open failed'],
    ['forbidden', OpenFailure.UNKNOWN_CHANNEL_TYPE, ''],
    ['portClosed', OpenFailure.CONNECT_FAILED, 'Connection refused'],
    ['hostNotFound', OpenFailure.CONNECT_FAILED, 'Name or service not known'],
    ['hostNotFound', OpenFailure.CONNECT_FAILED, 'Temporary failure in name resolution'],
    ['unreachable', OpenFailure.CONNECT_FAILED, 'No route to host'],
    ['server', OpenFailure.RESOURCE_SHORTAGE, ''],
  ])('is %s for reason %i and %j, and leaves the tunnel open', async (code, reason, description) => {
    const { tunnel } = await openScene({ onChannel: (id) => channelRefused(id, reason, description) });
    await expect(tunnel.localPort(DATABASE)).rejects.toMatchObject({ stage: 'forward', code });
    expect(tunnel.isOpen).toBe(true);
  });
});

describe('a channel', () => {
  it('sends no more than the server’s window, in pieces of the server’s size', async () => {
    const sizes = [];
    const scene = await openScene({
      onChannel: (id) => channelOpened(id, 250, 100),
      onData: (data) => sizes.push(data.length),
    });
    await (await scene.dial()).write(new Uint8Array(1000));
    await settle();
    await scene.bastion.send(message(Msg.CHANNEL_WINDOW_ADJUST).uint32(0).uint32(30));
    await settle();
    expect(sizes).toEqual([100, 100, 50, 30]);
  });

  it('delivers the last bytes before a close, though a write has failed', async () => {
    const scene = await openScene({ onChannel: (id) => channelOpened(id, 0) });
    const socket = await scene.dial();
    await socket.write(Uint8Array.of(1));
    scene.bastion.send(channelData(0, Buffer.from('last words')));
    scene.bastion.send(message(Msg.CHANNEL_CLOSE).uint32(0));
    expect(String(await readBytes(socket))).toBe('last words');
  });

  it('is closed with its local connection', async () => {
    const scene = await openScene();
    (await scene.dial()).close();
    await settle();
    expect(scene.bastion.receivedOf(Msg.CHANNEL_CLOSE)).toHaveLength(1);
    expect(scene.network.openCount).toBe(JUST_THE_SSH_SOCKET);
  });

  it('is closed when nobody dials its port', async () => {
    const scene = await openScene();
    await scene.tunnel.localPort(DATABASE);
    await jest.advanceTimersByTimeAsync(ACCEPT_TIMEOUT_MS);
    expect(scene.bastion.receivedOf(Msg.CHANNEL_CLOSE)).toHaveLength(1);
    expect(scene.network.openCount).toBe(JUST_THE_SSH_SOCKET);
  });

  it('is closed when it opens after the caller has cancelled', async () => {
    const cancel = new AbortController();
    const scene = await openScene({ before: { channel: () => cancel.abort() } });
    await expect(scene.tunnel.localPort(DATABASE, cancel.signal)).rejects.toMatchObject({ code: 'cancelled' });
    await settle();
    expect(scene.bastion.receivedOf(Msg.CHANNEL_CLOSE)).toHaveLength(1);
    expect(scene.network.openCount).toBe(JUST_THE_SSH_SOCKET);
  });
});

describe('what the server asks for', () => {
  const channelRequest = () => message(Msg.CHANNEL_REQUEST).uint32(0).text('keepalive@openssh.com');

  it.each([
    ['a global request', message(Msg.GLOBAL_REQUEST).text('any').boolean(true), [Msg.REQUEST_FAILURE]],
    ['a global notice', message(Msg.GLOBAL_REQUEST).text('hostkeys-00@openssh.com').boolean(false), []],
    ['a channel request', channelRequest().boolean(true), [Msg.CHANNEL_FAILURE]],
    ['a channel notice', channelRequest().boolean(false), []],
    ['a channel', message(Msg.CHANNEL_OPEN).text('x11').uint32(5).uint32(1).uint32(1), [Msg.CHANNEL_OPEN_FAILURE]],
  ])('is declined when it is %s', async (_name, request, replies) => {
    const scene = await openScene();
    await scene.dial();
    scene.bastion.received.length = 0;
    await scene.bastion.send(request);
    await settle();
    expect(scene.bastion.received.map(({ type }) => type)).toEqual(replies);
    expect(scene.tunnel.isOpen).toBe(true);
  });
});
