import '../support/hermesGlobals';

import { report } from '../support/report';

report(async () => {
  // The VM has no `crypto`, which nobleCrypto looks at as it loads. These sessions need nothing from it.
  globalThis.crypto ??= {};
  // Its timers ignore their delay, so every timeout would fall due at once.
  globalThis.setTimeout = () => undefined;
  const { runSession, SESSIONS } = require('./tunnelSession');
  const results = {};
  for (const session of SESSIONS) results[session.kex] = await runSession(session);
  return results;
});
