import { findPasswordPrompt } from './challenge';

const asksForPassword = (text: string, { instruction = '', echo = false } = {}) =>
  findPasswordPrompt({ name: '', instruction, prompts: [{ text, echo }] }, 'Ops') === 0;

it.each([
  'Password: ',
  'password',
  'Password for ops@gate.example.test:',
  "ops@gate's password: ",
  'Enter your LDAP password:',
  'First Factor: ',
  'Mot de passe : ',
  'Welcome to the gate.\nPassword: ',
])('takes %j to ask for the password', (text) => {
  expect(asksForPassword(text)).toBe(true);
});

it.each([
  'Verification code: ',
  "One-time password (OATH) for `ops': ",
  'OTP Password:',
  'Password for OTP:',
  'Password & verification code: ',
  'Enter PASSCODE:',
  'Second Factor: ',
  'New password: ',
  'Retype new password: ',
  'Neues Passwort: ',
  'Password (again):',
  '(current) UNIX password: ',
  'Password for root@gate:',
  'otp-md5 498 ga1234\nPassword: ',
])('does not take %j to ask for the password', (text) => {
  expect(asksForPassword(text)).toBe(false);
});

it.each(['Enter the number on your token.', 'Your password has expired. Choose another.'])(
  'does not take "Password:" at its word after %j',
  (instruction) => {
    expect(asksForPassword('Password:', { instruction })).toBe(false);
  },
);

it('does not take a prompt whose answer would be shown to ask for the password', () => {
  expect(asksForPassword('Password:', { echo: true })).toBe(false);
});
