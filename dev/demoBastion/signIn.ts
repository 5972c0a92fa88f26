import { bastionLogin } from '@dev/logins';
import { type AuthContext, type KeyboardAuthContext, type PublicKeyAuthContext, utils } from 'ssh2';

/** Makes the judge of one client's requests to sign in. */
export function checkSignIn(): (request: AuthContext) => void {
  let awaitsCode = false;

  return (request) => {
    if (awaitsCode && request.method === 'keyboard-interactive') return askForCode(request);
    if (!hasRightSecret(request)) return request.reject(['publickey', 'password']);

    const onlyOffersKey = request.method === 'publickey' && !request.signature;
    if (request.username === bastionLogin.user || onlyOffersKey) return request.accept();
    awaitsCode = true;
    request.reject(['keyboard-interactive'], true);
  };
}

function hasRightSecret(request: AuthContext): boolean {
  if (![bastionLogin.user, bastionLogin.codeUser].includes(request.username)) return false;
  if (request.method === 'password') return request.password === bastionLogin.password;
  return request.method === 'publickey' && holdsKey(request);
}

/** Any key will do, since the preview's user has no authorized_keys file to add a new one to. */
function holdsKey({ key, blob, signature, hashAlgo }: PublicKeyAuthContext): boolean {
  const offered = utils.parseKey(key.data);
  if (offered instanceof Error) return false;
  return !blob || !signature || offered.verify(blob, signature, hashAlgo) === true;
}

function askForCode(request: KeyboardAuthContext): void {
  request.prompt([{ prompt: 'Verification code: ', echo: false }], (answers) => {
    if (answers[0] !== bastionLogin.code) return request.reject(['keyboard-interactive']);
    // OpenSSH with PAM ends on a round that asks nothing.
    request.prompt([], () => request.accept());
  });
}
