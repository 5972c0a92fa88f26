import { encryptedDemoKey } from '@dev/keys';
import { bastionLogin } from '@dev/logins';

/** A user who trusts every host, and knows the demo passphrase and code. */
export function createAgreeablePrompts() {
  return {
    trustHostKey: jest.fn().mockResolvedValue(true),
    askPassphrase: jest.fn().mockResolvedValue({ passphrase: encryptedDemoKey.passphrase, remember: false }),
    answerChallenge: jest.fn().mockResolvedValue([bastionLogin.code]),
    showBanner: jest.fn().mockResolvedValue(undefined),
  };
}
