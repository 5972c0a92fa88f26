import { createScene, cut, DATABASE, NOTHING, openScene, settle, stall } from '@test/support/ssh/scene';
import { newSigner } from '@test/support/ssh/signers';
import fc from 'fast-check';
import { Msg, message } from './wire/messages';

beforeEach(() => jest.useFakeTimers());

const TIMEOUT_MS = 5000;

describe.each([
  ['version', 'reach'],
  ['offer', 'hostKey'],
  ['kexReply', 'hostKey'],
  ['newKeys', expect.stringMatching(/hostKey|sshSignIn/)],
  ['serviceAccept', 'sshSignIn'],
  ['verdict', 'sshSignIn'],
  ['channel', 'forward'],
])('before the server’s %s', (step, stage) => {
  const failureOf = (scene, signal?: AbortSignal) =>
    scene
      .open({}, signal)
      .then(() => scene.tunnel.localPort(DATABASE, signal))
      .catch((error) => error);

  it('a cut fails at once, names the hop and leaves nothing behind', async () => {
    const scene = createScene({ before: { [step]: cut } });
    const message = 'The bastion gate.example.test ended the connection.';
    expect(await failureOf(scene)).toMatchObject({ stage, code: 'linkLost', message });
    expect(scene.leftOver()).toEqual(NOTHING);
  });

  it('a stall fails at the caller’s timeout and leaves nothing behind', async () => {
    const scene = createScene({ before: { [step]: stall } });
    const timeout = new AbortController();
    setTimeout(() => timeout.abort(), TIMEOUT_MS);
    const failure = failureOf(scene, timeout.signal);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    expect(await failure).toMatchObject({ stage, code: 'cancelled' });
    if (step === 'channel') scene.tunnel.close(); // other connections may be using it
    expect(scene.leftOver()).toEqual(NOTHING);
  });
});

describe('a tunnel', () => {
  it('reports its stages in order', async () => {
    const stages = [];
    await createScene().open({ onStage: (stage) => stages.push(stage) });
    expect(stages).toEqual(['reach', 'hostKey', 'sshSignIn']);
  });

  it('says that it is the bastion that cannot be reached', async () => {
    await expect(createScene().open({ port: 2222 })).rejects.toMatchObject({
      stage: 'reach',
      code: 'portClosed',
      message: 'There is no connection to the bastion. gate.example.test refused the connection on port 2222.',
    });
  });

  it('dials nothing when it is cancelled already', async () => {
    const scene = createScene();
    await expect(scene.open({}, AbortSignal.abort())).rejects.toMatchObject({ code: 'cancelled' });
    expect(scene.bastion).toBeUndefined();
  });

  it('stops a signer that waits for the user when it is closed', async () => {
    const sign = jest.fn(stall);
    const scene = createScene();
    const opening = scene.open({ signer: { ...newSigner(), sign } });
    await settle();
    scene.tunnel.close();
    await expect(opening).rejects.toMatchObject({ code: 'cancelled' });
    expect(sign).toHaveBeenCalledWith(expect.anything(), 'ssh-ed25519', expect.objectContaining({ aborted: true }));
  });

  it('closes its connections and unused ports with it, and reports no failure', async () => {
    const scene = await openScene();
    const socket = await scene.dial();
    await scene.tunnel.localPort(DATABASE);
    scene.tunnel.close();
    expect(await socket.read()).toBeNull();
    socket.close();
    await settle();
    expect(scene.leftOver()).toEqual(NOTHING);
    expect(await scene.tunnel.ended).toBeUndefined();
  });

  it('gives the reason that it ended to whoever asks for a port later', async () => {
    const { tunnel, bastion } = await openScene();
    cut(bastion);
    const reason = await tunnel.ended;
    await expect(tunnel.localPort(DATABASE)).rejects.toBe(reason);
  });

  it('goes on after any message, or ends with words that name the bastion', () => {
    const bodies = fc.array(fc.oneof(fc.constant(0), fc.nat(255)), { maxLength: 40, size: 'max' });
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.values(Msg)), bodies, async (type, body) => {
        const scene = await openScene();
        await scene.dial();
        await scene.bastion.send(message(type).uint32(0).raw(Uint8Array.from(body)));
        await settle();
        scene.tunnel.close();
        const failure = await scene.tunnel.ended;
        return failure === undefined || failure.message.startsWith('The bastion gate.example.test ');
      }),
      { seed: 4254, numRuns: 100 },
    );
  });
});
