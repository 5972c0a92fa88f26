import { execFileSync } from 'node:child_process';
import { hopByPassword, hopTo } from '@test/support/ssh/hops';
import { newSigner, publicLineOf } from '@test/support/ssh/signers';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import type { Account } from './support/account';
import { setUpSshd } from './support/sshd';

const { open, carries, serveEcho } = setUpTunnels();
const startSshd = setUpSshd();

const signer = newSigner();
const authorizedKeys = [publicLineOf(signer)];

/** The secret of RFC 4226 appendix D, and its first code. */
const OATH_SECRET = Buffer.from('12345678901234567890').toString('hex');
const FIRST_CODE = '755224';
const CODE_PROMPT = "One-time password (OATH) for `ops': ";

const [PAM_MATRIX] = execFileSync('dpkg', ['-L', 'libpam-wrapper'], { encoding: 'utf8' }).match(/.*pam_matrix\.so/);
const passwordModule = ({ write, password }: Account) =>
  `${PAM_MATRIX} passdb=${write('passdb', [`ops:${password}:sshd`])}`;
const codeModule = ({ write }: Account) => `pam_oath.so usersfile=${write('oath', [`HOTP ops - ${OATH_SECRET}`])}`;

function pamAsking(...modules: ((account: Account) => string)[]) {
  return (account: Account) => [
    ...modules.map((module) => `auth [success=ok cred_err=ignore default=bad] ${module(account)}`),
    'auth required pam_permit.so',
    'account required pam_permit.so',
    'session required pam_permit.so',
  ];
}

/** A user who gives these answers in turn. */
function userAnswering(...answers: string[]) {
  const asked: string[] = [];
  async function answerChallenge({ prompts }) {
    asked.push(...prompts.map(({ text }) => text));
    return answers.splice(0, prompts.length);
  }
  return { asked, answerChallenge };
}

describe.each([1, 2, 6])('OpenSSH with MaxAuthTries %i', (tries) => {
  const config = [`MaxAuthTries ${tries}`];
  const refusal = (what: string) => ({
    stage: 'sshSignIn',
    code: 'signInRefused',
    message: expect.stringContaining(`refused the ${what} for ops.`),
  });

  it('takes a password', async () => {
    expect(await carries(await open(hopByPassword(await startSshd({ config }))))).toBe(true);
  });

  it('takes a key', async () => {
    expect(await carries(await open(hopTo(await startSshd({ config, authorizedKeys }), { signer })))).toBe(true);
  });

  it('takes the saved password by keyboard-interactive alone, with no question', async () => {
    const sshd = await startSshd({ config: [...config, 'PasswordAuthentication no'], pam: pamAsking(passwordModule) });
    expect(await carries(await open(hopByPassword(sshd)))).toBe(true);
  });

  it('takes a key and then a one-time code, with one question', async () => {
    const methods = 'AuthenticationMethods publickey,keyboard-interactive';
    const sshd = await startSshd({ config: [...config, methods], authorizedKeys, pam: pamAsking(codeModule) });
    const { asked, answerChallenge } = userAnswering(FIRST_CODE);
    expect(await carries(await open(hopTo(sshd, { signer, answerChallenge })))).toBe(true);
    expect(asked).toEqual([CODE_PROMPT]);
  });

  it('takes the saved password and then a one-time code, with one question', async () => {
    const sshd = await startSshd({ config, pam: pamAsking(passwordModule, codeModule) });
    const { asked, answerChallenge } = userAnswering(FIRST_CODE);
    expect(await carries(await open(hopByPassword(sshd, { answerChallenge })))).toBe(true);
    expect(asked).toEqual([CODE_PROMPT]);
  });

  it.each(['publickey,password', 'password,publickey'])('takes the chain %s', async (chain) => {
    const sshd = await startSshd({ config: [...config, `AuthenticationMethods ${chain}`], authorizedKeys });
    expect(await carries(await open(hopByPassword(sshd, { signer })))).toBe(true);
  });

  it('refuses a wrong password', async () => {
    const hop = hopTo(await startSshd({ config }), { password: 'wrong' });
    await expect(open(hop)).rejects.toMatchObject(refusal('password'));
  });

  it('refuses an unknown key', async () => {
    await expect(open(hopTo(await startSshd({ config }), { signer }))).rejects.toMatchObject(refusal('key'));
  });
});

describe('OpenSSH', () => {
  it('takes a one-time code and then a key', async () => {
    const config = ['AuthenticationMethods keyboard-interactive,publickey', 'MaxAuthTries 2'];
    const sshd = await startSshd({ config, authorizedKeys, pam: pamAsking(codeModule) });
    const { answerChallenge } = userAnswering(FIRST_CODE);
    expect(await carries(await open(hopTo(sshd, { signer, answerChallenge })))).toBe(true);
  });

  it('has its banner shown', async () => {
    const onBanner = jest.fn();
    await open(hopByPassword(await startSshd({ banner: 'Authorised use only.\r\nZugriff geprüft.' }), { onBanner }));
    expect(onBanner.mock.calls).toEqual([['Authorised use only.\nZugriff geprüft.']]);
  });
});

describe('an expired password', () => {
  it('is named as a cause when OpenSSH signs in but will not forward', async () => {
    const tunnel = await open(hopByPassword(await startSshd({ passwordExpired: true })));
    await expect(tunnel.localPort(await serveEcho())).rejects.toMatchObject({
      code: 'forbidden',
      hint: expect.stringContaining('expired password'),
    });
  });

  it('leaves every prompt of PAM’s change to the user', async () => {
    const sshd = await startSshd({
      pam: (account) => [
        `auth required ${passwordModule(account)}`,
        'account required pam_debug.so acct=new_authtok_reqd',
        `password required ${passwordModule(account)}`,
        'session required pam_permit.so',
      ],
    });
    const { asked, answerChallenge } = userAnswering(sshd.password, 'another', 'another');
    await open(hopByPassword(sshd, { answerChallenge }));
    expect(asked).toEqual([/old password/i, /new password/i, /verify/i].map((text) => expect.stringMatching(text)));
  });
});
