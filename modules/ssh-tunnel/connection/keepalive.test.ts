import { channelData } from '@test/support/ssh/replies';
import { NOTHING, openScene, stall } from '@test/support/ssh/scene';
import { Msg, message } from '../wire/messages';

beforeEach(() => jest.useFakeTimers());

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const delay = (seconds: number) => new Promise((resolve) => setTimeout(resolve, seconds * 1000));
const suspendFor = (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);

/** A download of one packet that takes minutes, with every reply stuck behind it. */
async function openTricklingScene() {
  const scene = await openScene({ before: { pong: stall } });
  await scene.dial();
  scene.bastion.transmit = async (bytes) => {
    for (const byte of bytes) await delay(1).then(() => scene.bastion.socket.write(Uint8Array.of(byte)));
  };
  scene.bastion.send(channelData(0, new Uint8Array(1000)));
  return scene;
}

describe('keepalives', () => {
  it('go out every 15 seconds on an idle link', async () => {
    const { bastion, tunnel } = await openScene();
    await pass(151);
    expect(bastion.receivedOf(Msg.GLOBAL_REQUEST)).toHaveLength(10);
    expect(tunnel.isOpen).toBe(true);
  });

  it.each([0, 14, 16, 100])('notice within 45 seconds a link that dies after %i', async (seconds) => {
    const scene = await openScene();
    await pass(seconds);
    scene.bastion.transmit = stall;
    await pass(45);
    expect(scene.leftOver()).toEqual(NOTHING);
    expect(await scene.tunnel.ended).toMatchObject({
      code: 'linkLost',
      message: 'The bastion gate.example.test stopped answering.',
    });
  });

  it('notice within 45 seconds a link that dies in mid-download', async () => {
    const scene = await openTricklingScene();
    await pass(20);
    scene.bastion.socket.write = stall;
    await pass(45);
    expect(scene.tunnel.isOpen).toBe(false);
  });

  it('leave a slow download alone', async () => {
    const { tunnel } = await openTricklingScene();
    await pass(300);
    expect(tunnel.isOpen).toBe(true);
  });

  it('leave a slow upload alone, though the server has nothing of its own to say', async () => {
    const scene = await openScene({ onData: () => delay(5) });
    const socket = await scene.dial();
    await socket.write(new Uint8Array(1024 * 1024));
    await pass(150);
    expect(scene.tunnel.isOpen).toBe(true);
  });

  it('are rare within an upload on a fast link', async () => {
    const scene = await openScene({ onData: () => undefined });
    const socket = await scene.dial();
    for (let part = 0; part < 8; part++) await socket.write(new Uint8Array(128 * 1024)).then(() => pass(0));
    expect(scene.timesSent('keepalive@openssh.com')).toBe(1);
  });

  it('wait afresh for a reply that the app was suspended too long to read', async () => {
    const { tunnel } = await openScene({ before: { pong: () => delay(26) } });
    await pass(16);
    suspendFor(240);
    await pass(30);
    expect(tunnel.isOpen).toBe(true);
  });
});

describe('the check on a return to the app', () => {
  it('passes on the reply, without waiting out its time', async () => {
    const { tunnel } = await openScene();
    suspendFor(240);
    expect(await tunnel.checkAlive(5000)).toBe(true);
  });

  it('passes on a server that does not know the request', async () => {
    const pong = (bastion) => bastion.send(message(Msg.UNIMPLEMENTED).uint32(2)).then(stall);
    const { tunnel } = await openScene({ before: { pong } });
    expect(await tunnel.checkAlive(5000)).toBe(true);
  });

  it('passes while a slow download holds the reply up', async () => {
    const { tunnel } = await openTricklingScene();
    const isAlive = tunnel.checkAlive(5000);
    await pass(5);
    expect(await isAlive).toBe(true);
  });

  it('ends a silent tunnel in time, whatever old bytes were waiting', async () => {
    const { tunnel, bastion } = await openScene({ before: { pong: stall } });
    const isAlive = tunnel.checkAlive(5000);
    await bastion.send(message(Msg.IGNORE).text('from before'));
    await pass(5);
    expect(await isAlive).toBe(false);
    expect(await tunnel.ended).toMatchObject({ code: 'linkLost' });
  });
});
