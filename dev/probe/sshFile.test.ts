import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setUpDemoBastion } from '@test/support/demoBastion';
import { setUpDemoServer } from '@test/support/demoServer';
import { BEHIND_BASTION } from '../addresses';
import { DEMO_FINGERPRINT } from '../demoBastion/hostKey';
import { encryptedDemoKey, plainDemoKey } from '../keys';
import { bastionLogin, demoLogin } from '../logins';
import { LOOPBACK } from '../network/listenOnLoopback';
import { runProbe } from './runProbe';

const startBastion = setUpDemoBastion(setUpDemoServer());
const folder = mkdtempSync(path.join(tmpdir(), 'culvert-probe-'));
const hop = { host: LOOPBACK, user: bastionLogin.user, password: bastionLogin.password, fingerprint: DEMO_FINGERPRINT };
const SUCCESS = { resultSets: [{ rows: [['1']] }] };

beforeAll(() => {
  writeFileSync(path.join(folder, 'plain'), plainDemoKey.text);
  writeFileSync(path.join(folder, 'utf16'), `\uFEFF${plainDemoKey.text}`, 'utf16le');
  copyFileSync(encryptedDemoKey.path, path.join(folder, 'encrypted'));
});
afterAll(() => rmSync(folder, { recursive: true }));

async function queryThrough(ssh) {
  const file = path.join(folder, 'connection.json');
  writeFileSync(file, JSON.stringify({ ...BEHIND_BASTION, ...demoLogin, trustCert: true, ssh }));
  return (await runProbe(['query', file, 'SELECT 1 AS n'])).document;
}

it.each([
  ['a password', {}],
  ['an encrypted key', { password: undefined, keyFile: 'encrypted', passphrase: encryptedDemoKey.passphrase }],
  ['a key that PowerShell saved as UTF-16', { password: undefined, keyFile: 'utf16' }],
  ['a key and a code', { user: bastionLogin.codeUser, keyFile: 'plain', answers: [bastionLogin.code] }],
])('signs in with %s', async (_, ssh) => {
  const { port } = await startBastion();

  expect(await queryThrough({ ...hop, port, ...ssh })).toMatchObject(SUCCESS);
});

it('gives a jump host its own answers', async () => {
  const inner = { host: 'bastion.internal.test', port: 22 };
  const gate = await startBastion({ routes: [{ ...inner, localPort: (await startBastion()).port }] });
  const jump = { ...hop, port: gate.port, user: bastionLogin.codeUser, answers: [bastionLogin.code] };

  expect(await queryThrough({ ...hop, ...inner, jump })).toMatchObject(SUCCESS);
});

it.each([
  ['no fingerprint', { fingerprint: undefined }, 'hostKey', DEMO_FINGERPRINT],
  ['another fingerprint', { fingerprint: 'SHA256:other' }, 'hostKey', `${DEMO_FINGERPRINT}, not SHA256:other`],
  ['a wrong password', { password: 'wrong' }, 'sshSignIn', bastionLogin.user],
  ['no answer', { user: bastionLogin.codeUser }, 'sshSignIn', 'Verification code'],
  ['a missing key file', { keyFile: 'missing' }, 'sshKey', 'missing'],
  ['no passphrase', { keyFile: 'encrypted' }, 'sshKey', '"passphrase"'],
])('names the stage and the cause for %s', async (_, ssh, stage, words) => {
  const { port } = await startBastion();

  expect(await queryThrough({ ...hop, port, ...ssh })).toEqual({
    error: { stage, message: expect.stringContaining(words) },
  });
});
