import { randomBytes } from 'node:crypto';
import { readBytes } from '@test/network/peers';
import { banner, channelData, goodbye, noise, signedIn } from '@test/support/ssh/replies';
import { createScene, cut, NOTHING, openScene, settle, stall } from '@test/support/ssh/scene';
import { STRICT } from '@test/support/ssh/scriptedBastion';
import { newSigner } from '@test/support/ssh/signers';
import { bothWays } from '../kex/offer';
import { Msg, message } from '../wire/messages';
import { uint32Bytes } from '../wire/sshWriter';
import { MAX_PACKET_LENGTH } from './packets';
import { MAX_GREETING_BYTES } from './version';

beforeEach(() => jest.useFakeTimers());

const sends = (outgoing) => (bastion) => bastion.send(outgoing);
const writes = (bytes) => (bastion) => bastion.socket.write(new Uint8Array(Buffer.from(bytes)));
const protocolFault = (words: string) => ({ code: 'protocol', message: expect.stringContaining(words) });

describe('the greeting', () => {
  it('may have other lines before the version', async () => {
    const { tunnel } = await openScene({ before: { version: writes('Authorised use only\r\n\nNot SSH-1.0\n') } });
    expect(tunnel.isOpen).toBe(true);
  });

  it('is quoted when the server hangs up without a version', async () => {
    const version = (bastion) => writes('Exceeded MaxStartups\r\n')(bastion).then(() => cut(bastion));
    await expect(createScene({ before: { version } }).open()).rejects.toMatchObject({
      stage: 'reach',
      message: 'The bastion gate.example.test did not answer as an SSH server. It said: “Exceeded MaxStartups”.',
    });
  });

  it('is given up when it has no end', async () => {
    const scene = createScene({ before: { version: writes('x'.repeat(MAX_GREETING_BYTES)) } });
    await expect(scene.open()).rejects.toMatchObject(protocolFault('did not answer as an SSH server'));
  });

  it('is refused for version 1 of SSH', async () => {
    const scene = createScene({ before: { version: writes('SSH-1.5-Old\n') } });
    await expect(scene.open()).rejects.toMatchObject({ code: 'unsupported' });
  });
});

describe('the first key exchange', () => {
  it('fails on a bad host signature, without asking about the key', async () => {
    const checkHostKey = jest.fn();
    const scene = createScene({ hostKey: { ...newSigner(), sign: newSigner().sign } });
    await expect(scene.open({ checkHostKey })).rejects.toMatchObject(protocolFault('could not prove'));
    expect(checkHostKey).not.toHaveBeenCalled();
    expect(scene.leftOver()).toEqual(NOTHING);
  });

  it('fails on a host key of another type than was agreed', async () => {
    const key = newSigner();
    const hostKey = { ...key, algorithms: ['rsa-sha2-512'], sign: (data) => key.sign(data, 'ssh-ed25519') };
    await expect(createScene({ hostKey }).open()).rejects.toMatchObject(protocolFault('could not prove'));
  });

  it.each([
    ['curve25519-sha256', new Uint8Array(32)],
    ['curve25519-sha256', new Uint8Array(33).fill(9)],
    ['ecdh-sha2-nistp256', new Uint8Array(65).fill(4)],
    ['diffie-hellman-group14-sha256', Uint8Array.of(1)],
  ])('fails on a %s share that is outside the group', async (kex, share) => {
    const reply = message(Msg.KEXDH_REPLY).text('host key').string(share).text('signature');
    const scene = createScene({ offer: { kex: [kex] }, before: { kexReply: sends(reply) } });
    await expect(scene.open()).rejects.toMatchObject(protocolFault('half of the key exchange is not valid'));
  });

  describe.each(['offer', 'kexReply', 'newKeys'])('with a packet slipped in before the %s', (step) => {
    it('fails even on a harmless one when it is strict', async () => {
      const scene = createScene({ before: { [step]: sends(noise()) } });
      await expect(scene.open()).rejects.toMatchObject(protocolFault('out of order'));
      expect(scene.leftOver()).toEqual(NOTHING);
    });

    const lenient = { kex: ['curve25519-sha256'], ciphers: bothWays(['aes128-ctr']) };

    it('passes over a harmless one when it is not strict', async () => {
      const { tunnel } = await openScene({ offer: lenient, before: { [step]: sends(noise()) } });
      expect(tunnel.isOpen).toBe(true);
    });

    it('never takes a sign-in from it', async () => {
      const scene = createScene({ offer: lenient, before: { [step]: sends(signedIn()) } });
      await expect(scene.open()).rejects.toMatchObject(protocolFault('out of order'));
    });
  });

  it('skips the packet that follows a wrong guess', async () => {
    const offer = { kex: ['ecdh-sha2-nistp256', 'curve25519-sha256', STRICT], guesses: true };
    const { tunnel } = await openScene({ offer, before: { kexReply: sends(message(Msg.KEXDH_REPLY)) } });
    expect(tunnel.isOpen).toBe(true);
  });
});

describe('until the host key is accepted', () => {
  it('sends nothing but the key exchange', async () => {
    const scene = createScene();
    scene.open({ password: 'secret', checkHostKey: stall });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(scene.bastion.received.map(({ type }) => type)).toEqual([Msg.KEXINIT, Msg.KEXDH_INIT, Msg.NEWKEYS]);
  });

  it('shows no banner', async () => {
    const onBanner = jest.fn();
    const scene = createScene();
    scene.open({ checkHostKey: stall, onBanner });
    await settle();
    await scene.bastion.send(banner('Our key has changed. Tap Trust.'));
    await settle();
    expect(onBanner).not.toHaveBeenCalled();
  });

  it('takes no success that it did not ask for', async () => {
    const scene = createScene();
    const opening = scene.open({ checkHostKey: stall });
    await settle();
    scene.bastion.send(signedIn());
    await expect(opening).rejects.toMatchObject(protocolFault('out of order'));
  });
});

describe('an open tunnel', () => {
  it.each([
    ['aes256-gcm@openssh.com', 'none'],
    ['aes256-ctr', 'hmac-sha2-256'],
    ['aes256-ctr', 'hmac-sha2-512-etm@openssh.com'],
  ])('ends on a flipped bit under %s and %s, and passes none of the packet on', async (cipher, mac) => {
    const scene = await openScene({ offer: { ciphers: bothWays([cipher]), macs: bothWays([mac]) } });
    const socket = await scene.dial();
    scene.bastion.transmit = (bytes) => scene.bastion.socket.write(bytes.with(100, bytes[100] ^ 1));
    await socket.write(new Uint8Array(500));
    expect(await scene.tunnel.ended).toMatchObject(protocolFault('integrity check'));
    expect(await socket.read()).toBeNull();
  });

  it('ends on an oversized packet without waiting for it', async () => {
    const scene = await openScene();
    await scene.bastion.socket.write(uint32Bytes(MAX_PACKET_LENGTH + 16));
    expect(await scene.tunnel.ended).toMatchObject(protocolFault('larger than 256 KB'));
    expect(scene.leftOver()).toEqual(NOTHING);
  });

  it.each([
    ['new keys with no exchange', message(Msg.NEWKEYS)],
    ['a second sign-in', signedIn()],
    ['data for a channel that it never opened', channelData(7, Uint8Array.of(1))],
  ])('ends on %s', async (_name, outgoing) => {
    const { bastion, tunnel } = await openScene();
    await bastion.send(outgoing);
    expect(await tunnel.ended).toMatchObject(protocolFault('out of order'));
  });

  it('answers an unknown message with its number, and goes on', async () => {
    const { bastion, tunnel } = await openScene();
    await bastion.send(message(200));
    await settle();
    expect(bastion.receivedOf(Msg.UNIMPLEMENTED)[0].body.uint32()).toBe(2);
    expect(tunnel.isOpen).toBe(true);
  });

  it('passes on the reason that the server gives for leaving', async () => {
    const { bastion, tunnel } = await openScene();
    await bastion.send(goodbye('Session limit reached'));
    expect(await tunnel.ended).toMatchObject({
      code: 'linkLost',
      message: 'The bastion gate.example.test ended the connection. It said: “Session limit reached”.',
    });
  });
});

describe('renewing keys', () => {
  it('starts by itself once enough bytes have passed, and loses none', async () => {
    const scene = await openScene({ rekeyAfterBytes: 100_000 });
    const socket = await scene.dial();
    const parts = [1, 2, 3].map(() => new Uint8Array(randomBytes(150_000)));
    const echoed = [];
    for (const part of parts) {
      await socket.write(part);
      echoed.push(await readBytes(socket, part.length));
    }
    expect(Buffer.concat(echoed).equals(Buffer.concat(parts))).toBe(true);
    expect(scene.bastion.receivedOf(Msg.NEWKEYS).length).toBeGreaterThanOrEqual(3);
  });

  it('holds data back until the new keys are in use', async () => {
    const before = {};
    const scene = await openScene({ before });
    const socket = await scene.dial();
    before.kexReply = () => socket.write(Uint8Array.of(1)).then(settle);
    await scene.bastion.offerKeys();
    await socket.read();
    expect(scene.bastion.received.slice(-2).map(({ type }) => type)).toEqual([Msg.NEWKEYS, Msg.CHANNEL_DATA]);
  });

  it('ends the tunnel if the host key is another', async () => {
    const { bastion, tunnel } = await openScene();
    bastion.hostKey = newSigner();
    await bastion.offerKeys();
    expect(await tunnel.ended).toMatchObject({ code: 'hostKeyChanged' });
  });
});
