import { encryptedDemoKey } from '@dev/keys';
import { bastionLogin } from '@dev/logins';

/** A user who trusts every host, has the security key, and knows the demo passphrase and code. */
export function createAgreeablePrompts() {
  return {
    trustHostKey: jest.fn().mockResolvedValue(true),
    askPassphrase: jest.fn().mockResolvedValue({ passphrase: encryptedDemoKey.passphrase, remember: false }),
    askForTap: jest.fn(({ tap }, signal) => tap(signal)),
    answerChallenge: jest.fn().mockResolvedValue([bastionLogin.code]),
    showBanner: jest.fn().mockResolvedValue(undefined),
  };
}
