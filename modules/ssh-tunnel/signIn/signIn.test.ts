import { randomUUID } from 'node:crypto';
import { CulvertError } from '@core/ports/errors';
import { alsoNeeds, goodbye, questions, refused, signedIn } from '@test/support/ssh/replies';
import { breakLink, createScene, cut, NOTHING, settle, stall } from '@test/support/ssh/scene';
import { newSigner } from '@test/support/ssh/signers';
import { Msg, message } from '../wire/messages';

beforeEach(() => jest.useFakeTimers());

const password = randomUUID();
const signer = newSigner();
const RSA_HASHES = ['rsa-sha2-512', 'rsa-sha2-256'];
const INTERACTIVE = 'keyboard-interactive';

/** Runs a sign-in against these replies, and tells what the server and the user were asked. */
async function signInWith(secrets: object, ...verdicts) {
  const scene = createScene({ verdicts });
  const asked = [];
  const banners = [];
  async function answerChallenge({ prompts }) {
    asked.push(...prompts.map(({ text }) => text));
    return prompts.map(() => 'typed');
  }
  const hop = { answerChallenge, onBanner: (text) => banners.push(text), ...secrets };
  const error = await scene.open(hop).catch((failure) => failure);
  const requests = scene.bastion.receivedOf(Msg.USERAUTH_REQUEST);
  const methods = requests.map(({ body }) => [body.text(), body.text(), body.text()].at(-1));
  const responses = scene.bastion.receivedOf(Msg.USERAUTH_INFO_RESPONSE);
  const answers = responses.map(({ body }) => Array.from({ length: body.uint32() }, () => body.text()));
  return { error, methods, answers, asked, banners, passwordsSent: scene.timesSent(password) };
}

async function hashesSignedWith(script: object): Promise<string[]> {
  const sign = jest.fn(async () => Uint8Array.of(1));
  await createScene(script).open({ signer: { ...signer, algorithms: RSA_HASHES, sign } });
  return sign.mock.calls.map(([, algorithm]) => algorithm);
}

describe('a key', () => {
  it('is sent signed, with no request before it', async () => {
    expect(await signInWith({ signer }, signedIn())).toMatchObject({ error: undefined, methods: ['publickey'] });
  });

  it('signs without waiting for the service to be accepted', async () => {
    const sign = jest.fn(signer.sign);
    createScene({ before: { serviceAccept: stall } }).open({ signer: { ...signer, sign } });
    await settle();
    expect(sign).toHaveBeenCalled();
  });

  it('is reported as refused, and no other method is tried', async () => {
    expect(await signInWith({ signer }, refused('publickey', 'password', INTERACTIVE))).toMatchObject({
      error: { code: 'signInRefused', message: 'The bastion gate.example.test refused the key for ops.' },
      methods: ['publickey'],
    });
  });

  it('is sent again when the server wants a code first', async () => {
    const verdicts = [refused(INTERACTIVE), questions(['Code:']), alsoNeeds('publickey'), signedIn()];
    expect(await signInWith({ signer }, ...verdicts)).toMatchObject({
      error: undefined,
      methods: ['publickey', INTERACTIVE, 'publickey'],
    });
  });

  it('is followed by a question when the server also wants a password', async () => {
    const result = await signInWith({ signer }, alsoNeeds('password'), signedIn());
    expect(result).toMatchObject({ error: undefined, asked: ['Password:'] });
  });

  it('is not offered as a second key too', async () => {
    expect(await signInWith({ signer }, alsoNeeds('publickey'))).toMatchObject({
      error: { message: expect.stringContaining('accepted the first step for ops, but also wants a key') },
      methods: ['publickey'],
    });
  });

  it('gives way to a saved password when it is refused', async () => {
    const both = refused('publickey', 'password');
    expect(await signInWith({ signer, password }, both, both, signedIn())).toMatchObject({
      error: undefined,
      methods: ['none', 'publickey', 'password'],
    });
  });

  it.each([
    ['rsa-sha2-512', ['rsa-sha2-256', 'rsa-sha2-512']],
    ['rsa-sha2-256', ['ssh-rsa', 'rsa-sha2-256']],
    ['rsa-sha2-256', ['ssh-rsa']],
    ['rsa-sha2-256', undefined],
  ])('of RSA signs as %s for a server that lists %j', async (expected, signatureAlgorithms) => {
    expect(await hashesSignedWith({ signatureAlgorithms })).toEqual([expected]);
  });

  it('of RSA tries its other hash when the server lists one that it does not take', async () => {
    const script = { signatureAlgorithms: RSA_HASHES, verdicts: [refused('publickey'), signedIn()] };
    expect(await hashesSignedWith(script)).toEqual(RSA_HASHES);
  });
});

describe('the saved password', () => {
  it('is kept from a server that takes only keys', async () => {
    expect(await signInWith({ password }, refused('publickey'))).toMatchObject({
      error: { message: 'The bastion gate.example.test lets ops sign in only with a key.' },
      passwordsSent: 0,
    });
  });

  it('is not tried by another method once it has been refused', async () => {
    const both = refused('password', INTERACTIVE);
    expect(await signInWith({ password }, both, questions(['Password:']), both)).toMatchObject({
      error: { stage: 'sshSignIn', code: 'signInRefused' },
      passwordsSent: 1,
    });
  });

  it('is sent by itself when keyboard-interactive asks nothing', async () => {
    const both = refused('password', INTERACTIVE);
    expect(await signInWith({ password }, both, both, signedIn())).toMatchObject({
      error: undefined,
      passwordsSent: 1,
    });
  });

  it('reaches a server that lists no methods', async () => {
    const result = await signInWith({ password }, refused(), refused(), signedIn());
    expect(result).toMatchObject({ error: undefined, passwordsSent: 1 });
  });

  it('answers its own prompt in a round of two, and the user the other', async () => {
    const verdicts = [refused(INTERACTIVE), questions(['Code:', 'Password:']), signedIn()];
    const result = await signInWith({ password }, ...verdicts);
    expect(result).toMatchObject({ asked: ['Code:'], answers: [['typed', password]] });
  });

  it('does not answer a second "Password:", which may want a code', async () => {
    const verdicts = [refused('password'), alsoNeeds(INTERACTIVE), questions(['Password:']), signedIn()];
    expect(await signInWith({ password }, ...verdicts)).toMatchObject({ answers: [['typed']], passwordsSent: 1 });
  });

  it('is reported as expired when the server asks to change it', async () => {
    const change = message(Msg.USERAUTH_PASSWD_CHANGEREQ).text('Choose another').text('');
    expect(await signInWith({ password }, refused('password'), change)).toMatchObject({
      error: { code: 'signInRefused', message: expect.stringContaining('the password for ops has expired') },
      passwordsSent: 1,
    });
  });

  it('counts as refused when the server says goodbye to it', async () => {
    const { error } = await signInWith({ password }, refused('password'), goodbye('Too many failures'));
    expect(error).toMatchObject({ code: 'signInRefused', message: expect.stringContaining('Too many failures') });
  });

  it('does not count as refused when the link breaks under it', async () => {
    const verdict = (bastion) => bastion.receivedOf(Msg.USERAUTH_REQUEST).length === 2 && breakLink(bastion);
    const scene = createScene({ verdicts: [refused('password')], before: { verdict } });
    await expect(scene.open({ password })).rejects.toMatchObject({
      code: 'linkLost',
      message: 'The connection to the bastion gate.example.test was lost.',
    });
  });
});

describe('a question', () => {
  it('with no prompt is answered unasked, and its words are shown', async () => {
    const verdicts = [alsoNeeds(INTERACTIVE), questions([], 'Approve the push.'), signedIn()];
    const result = await signInWith({ signer }, ...verdicts);
    expect(result).toMatchObject({ asked: [], answers: [[]], banners: ['Approve the push.'] });
  });

  it('is not asked again after a wrong answer', async () => {
    const verdicts = [alsoNeeds(INTERACTIVE), questions(['Code:']), refused(INTERACTIVE)];
    expect(await signInWith({ signer }, ...verdicts)).toMatchObject({
      error: { code: 'signInRefused', message: 'The bastion gate.example.test refused the answer for ops.' },
      asked: ['Code:'],
    });
  });

  it('that nobody can answer fails in the caller’s words', async () => {
    const answerChallenge = () => Promise.reject(new CulvertError('needsUser', 'Open the app.'));
    const { error } = await signInWith({ signer, answerChallenge }, alsoNeeds(INTERACTIVE), questions(['Code:']));
    expect(error).toMatchObject({ stage: 'sshSignIn', code: 'needsUser', message: 'Open the app.' });
  });

  it('is abandoned as soon as the server hangs up', async () => {
    const scene = createScene({ verdicts: [refused(INTERACTIVE), questions(['Code:'])] });
    const opening = scene.open({ answerChallenge: stall });
    await settle();
    cut(scene.bastion);
    await expect(opening).rejects.toMatchObject({ stage: 'sshSignIn', code: 'linkLost' });
    expect(scene.leftOver()).toEqual(NOTHING);
  });
});
